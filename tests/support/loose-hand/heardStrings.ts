import { noop } from "es-toolkit";
import { BEND_GLIDE_MS, type Fingering, type Strings } from "@/lib/playing/strings";

/** In cents above MIDI note 0. */
export interface Pitch {
  /** With its bend, as far as that has glided. */
  note: number;
  vibrato: number;
}

/** The last thing that a string was told, and how far it was bent then. */
interface Plan extends Fingering {
  midi: number;
  fromMs: number;
  fromCents: number;
}

const glide = (from: number, to: number, ms: number): number =>
  to + (from - to) * Math.exp(-ms / BEND_GLIDE_MS);

function bendAt({ fromMs, fromCents, passing, bendCents }: Plan, nowMs: number): number {
  const ms = nowMs - fromMs;
  if (!passing) return glide(fromCents, bendCents, ms);
  const passingMs = Math.min(ms, passing.forMs);
  return glide(glide(fromCents, passing.cents, passingMs), bendCents, ms - passingMs);
}

/** Strings that only tell their pitch, light enough for thousands of licks. They never die away. */
export class HeardStrings implements Strings {
  readonly plucks: { stringIndex: number; midi: number }[] = [];
  /** Every note that was fretted, for however short a time. */
  readonly midis = new Set<number>();
  readonly anticipate = noop;
  readonly mute = this.noteOff;
  private readonly plans = new Map<number, Plan>();

  constructor(private readonly nowMs: () => number) {}

  /** By string index, at this moment. */
  get ringing(): Map<number, Pitch> {
    const pitches = new Map<number, Pitch>();
    for (const [stringIndex, plan] of this.plans) {
      const note = 100 * plan.midi + bendAt(plan, this.nowMs());
      pitches.set(stringIndex, { note, vibrato: plan.vibratoCents ?? 0 });
    }
    return pitches;
  }

  now(): number {
    return this.nowMs() / 1000;
  }

  noteOn(stringIndex: number, midi: number, fingering: Fingering): void {
    this.plucks.push({ stringIndex, midi });
    this.sound(stringIndex, midi, { ...fingering, passing: undefined }, fingering.bendCents);
  }

  retune(stringIndex: number, midi: number, fingering: Fingering): void {
    const plan = this.plans.get(stringIndex);
    if (!plan) return;
    const jumps = midi !== plan.midi && fingering.bendCents !== plan.bendCents;
    const fromCents = jumps ? fingering.bendCents : bendAt(plan, this.nowMs());
    this.sound(stringIndex, midi, fingering, fromCents);
  }

  noteOff(stringIndex: number): void {
    this.plans.delete(stringIndex);
  }

  isRinging(stringIndex: number): boolean {
    return this.plans.has(stringIndex);
  }

  releaseAll(): void {
    this.plans.clear();
  }

  private sound(stringIndex: number, midi: number, fingering: Fingering, fromCents: number): void {
    this.midis.add(midi);
    this.plans.set(stringIndex, { ...fingering, midi, fromMs: this.nowMs(), fromCents });
  }
}
