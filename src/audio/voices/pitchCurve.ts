import { BEND_GLIDE_MS } from "@/lib/playing/strings";
import { frequencyHz } from "@/lib/theory/pitch";
import type { Note } from "../types";

export const BEND_TIME_CONSTANT = BEND_GLIDE_MS / 1000;
/** A glide with less than this to go is over. */
const ARRIVED_CENTS = 0.01;
/** Short enough to be over when a bend has settled. */
const DETOUR_SECONDS = 0.06;

type Pitch = Pick<Note, "midi" | "bendCents" | "passing" | "vibratoCents">;

/** From `at` on, the pitch nears `toCents` with the bend's time constant. */
export interface Glide {
  at: number;
  fromCents: number;
  toCents: number;
  /** How often the string has swung between its pluck and `at`. */
  cycles: number;
}

/** Without the vibrato. Cents count from MIDI note 0. */
export const bentCents = ({ midi, bendCents = 0 }: Pitch): number => 100 * midi + bendCents;

const unbentCents = ({ midi, vibratoCents = 0 }: Pitch): number => 100 * midi + vibratoCents;

const hzOf = (cents: number): number => frequencyHz(cents / 100);

function centsLeft({ at, fromCents, toCents }: Glide, time: number): number {
  const cents = (fromCents - toCents) * Math.exp(Math.min(0, at - time) / BEND_TIME_CONSTANT);
  return Math.abs(cents) < ARRIVED_CENTS ? 0 : cents;
}

/**
 * How far a string that is `cents` above its goal will get ahead of one that is there already, in
 * seconds. The series is the integral of the surplus rate. Engines hold each rate for a block,
 * which makes the whole glide half a block late.
 * @example secondsGained(-200, 0) // -0.0045
 */
function secondsGained(cents: number, blockSeconds: number): number {
  const x = (Math.LN2 * cents) / 1200;
  return BEND_TIME_CONSTANT * (x + x ** 2 / 4 + x ** 3 / 18) + (blockSeconds / 2) * Math.expm1(x);
}

/**
 * The pitch of one vibration, from its last retuning on. It also counts the string's cycles, since
 * no engine tells where in its sample a source is.
 */
export class PitchCurve {
  private glides: Glide[] = [];

  constructor(
    private pitch: Pitch,
    private readonly pluckedAt: number,
    private readonly blockSeconds: number,
  ) {
    this.retune(pitch, -Infinity);
  }

  get restingHz(): number {
    return hzOf(this.restingCents);
  }

  /** The fret and the vibrato change at once, and the bend glides. A pluck starts at rest. */
  retune(pitch: Pitch, now: number): void {
    const before = this.pitch;
    this.pitch = pitch;
    const { restingCents } = this;
    if (now < this.pluckedAt) {
      const at = this.pluckedAt;
      this.glides = [{ at, fromCents: restingCents, toCents: restingCents, cycles: 0 }];
      return;
    }
    // Gliding would start a hammer-on from a whole bend a whole tone above the hammered fret.
    const isOtherFinger = pitch.midi !== before.midi && pitch.bendCents !== before.bendCents;
    const fromCents = isOtherFinger
      ? restingCents
      : this.centsAt(now) - unbentCents(before) + unbentCents(pitch);
    const { passing } = pitch;
    const toCents = passing ? unbentCents(pitch) + passing.cents : restingCents;
    this.glides = [{ at: now, fromCents, toCents, cycles: this.cyclesAt(now) }];
    if (passing) this.headFor(restingCents, now + passing.forMs / 1000);
  }

  /** Gains `cycles`, or loses them if negative, by heading beside the resting pitch for a while. */
  detour(cycles: number, now: number): void {
    const at = Math.max(now, this.glideAt(Infinity).at);
    const cents = 1200 * Math.log2(1 + cycles / (this.restingHz * DETOUR_SECONDS));
    this.headFor(this.restingCents + cents, at);
    this.headFor(this.restingCents, at + DETOUR_SECONDS);
  }

  /** What is left of the curve at `time`. */
  glidesFrom(time: number): Glide[] {
    const [first, ...later] = this.glides.slice(this.glides.indexOf(this.glideAt(time)));
    return [time > first.at ? this.glideFrom(time, first.toCents) : first, ...later];
  }

  cyclesAt(time: number): number {
    const glide = this.glideAt(time);
    return this.cyclesOn(glide, time, centsLeft(glide, time));
  }

  /** The cycles at `time` of a steady string, with which this one will be in step once it rests. */
  restingCyclesAt(time: number): number {
    return this.cyclesOn(this.glideAt(Infinity), time, 0);
  }

  private get restingCents(): number {
    return unbentCents(this.pitch) + (this.pitch.bendCents ?? 0);
  }

  private centsAt(time: number): number {
    const glide = this.glideAt(time);
    return glide.toCents + centsLeft(glide, time);
  }

  private cyclesOn({ at, fromCents, toCents, cycles }: Glide, time: number, left: number): number {
    const { blockSeconds } = this;
    const gained =
      secondsGained(fromCents - toCents, blockSeconds) - secondsGained(left, blockSeconds);
    return cycles + hzOf(toCents) * (time - at + gained);
  }

  private glideAt(time: number): Glide {
    return this.glides.findLast(({ at }) => at <= time) ?? this.glides[0];
  }

  private glideFrom(at: number, toCents: number): Glide {
    return { at, fromCents: this.centsAt(at), toCents, cycles: this.cyclesAt(at) };
  }

  private headFor(cents: number, at: number): void {
    this.glides = [...this.glides.filter((glide) => glide.at < at), this.glideFrom(at, cents)];
  }
}
