import { maxBy } from "es-toolkit";
import { type Neck, noteAt } from "@/lib/instrument/instrument";
import type { Fingering, Later, Strings } from "./strings";

/** Where a finger or a barre presses. Its owner changes it, and then tells the string. */
export interface Stop {
  /** Counted from the nut. */
  fret: number;
  bendCents: number;
}

export const TAP_STRENGTH = 0.8;
/** Fingers that lift together do so within this time, and make no pull-off. */
const PULL_OFF_DELAY_MS = 30;

/**
 * A string is at rest or ringing, and one held fret stops it. A pluck gives it energy and damping
 * takes that away; all else changes the pitch of the vibration that is there.
 */
export class PlayedString {
  isMuted = false;
  /** Oldest first. */
  private stops: Stop[] = [];
  /** After a tap on a cell the newest finger stops the string; otherwise the highest does. */
  private wasTapped = false;
  private sounding?: Fingering;
  private callOffPullOff?: () => void;

  constructor(
    private readonly neck: Neck,
    private readonly index: number,
    private readonly strings: Strings,
    private readonly later: Later,
  ) {}

  get stopper(): Stop | undefined {
    return this.wasTapped ? this.stops.at(-1) : this.highest;
  }

  get isRinging(): boolean {
    return this.strings.isRinging(this.index);
  }

  /** Silent at rest, and a hammer-on while the string rings. */
  press(stop: Stop): void {
    this.stops.push(stop);
    this.follow();
  }

  /** Presses and plucks in one. */
  tap(stop: Stop): void {
    this.stops = [...this.stops.filter((other) => other !== stop), stop];
    this.wasTapped = true;
    this.pluck(TAP_STRENGTH);
  }

  strum(strength: number, at: number): void {
    this.wasTapped = false;
    if (!this.isMuted) this.pluck(strength, at);
  }

  /** Brings the pitch into line with the fingers, after one has slid or bent. */
  follow(): void {
    if (!this.sounding || this.callOffPullOff) return;
    const [midi, fingering] = this.noteUnder(this.stopper);
    const { fret, bendCents } = this.sounding;
    if (fingering.fret === fret && fingering.bendCents === bendCents) return;
    this.sounding = fingering;
    this.strings.retune(this.index, midi, fingering);
  }

  lift(stop: Stop): void {
    const wasStopper = stop === this.stopper;
    this.stops = this.stops.filter((other) => other !== stop);
    if (!wasStopper) return;
    this.forgetPullOff();
    if (this.stops.length === 0) {
      this.sounding = undefined;
      this.strings.noteOff(this.index);
      return;
    }
    // The string keeps its level meanwhile, so that a pull-off has no dip.
    this.callOffPullOff = this.later(() => {
      this.forgetPullOff();
      this.follow();
    }, PULL_OFF_DELAY_MS);
  }

  setMuted(isMuted: boolean): void {
    if (isMuted && !this.isMuted) this.strings.mute(this.index);
    this.isMuted = isMuted;
  }

  anticipateStrum(): void {
    this.strings.anticipate(this.index, ...this.noteUnder(this.highest));
  }

  /** Forgets the fingers, without a sound. */
  clear(): void {
    this.forgetPullOff();
    this.stops = [];
    this.sounding = undefined;
    this.isMuted = false;
  }

  /** Of two on one fret, the one that bends. */
  private get highest(): Stop | undefined {
    return maxBy(this.stops, ({ fret, bendCents }) => fret + (bendCents > 0 ? 0.5 : 0));
  }

  private pluck(strength: number, at?: number): void {
    const [midi, fingering] = this.noteUnder(this.stopper);
    this.strings.noteOn(this.index, midi, { ...fingering, strength, at });
    this.sounding = fingering;
    this.forgetPullOff();
  }

  private noteUnder(stop: Stop | undefined): [midi: number, fingering: Fingering] {
    const cell = { stringIndex: this.index, fret: stop?.fret ?? this.neck.capo };
    const { midi, fretFromCapo } = noteAt(this.neck, cell)!;
    return [midi, { fret: fretFromCapo, bendCents: stop?.bendCents ?? 0 }];
  }

  private forgetPullOff(): void {
    this.callOffPullOff?.();
    this.callOffPullOff = undefined;
  }
}
