import { maxBy } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import { type Neck, noteAt } from "@/lib/instrument/instrument";
import type { Fingering, Later, Strings } from "./strings";

/** Where a finger or a barre presses. Its owner changes it, and then tells the string. */
export interface Stop {
  /** Counted from the nut. */
  fret: number;
  readonly bendCents: number;
  /** Holds only at the moment of a move. */
  readonly passing?: Fingering["passing"];
  readonly vibratoCents: number;
}

export const TAP_STRENGTH = 0.8;
/** Fingers that lift together do so within this time, and make no pull-off. */
const PULL_OFF_DELAY_MS = 30;
/** A pull-off this soon after another is part of a trill, which the delay would make uneven. */
const TRILL_SECONDS = 0.25;
/** In Two hands, a finger that lands this soon after the last one left finds the string ringing. */
const TAKE_OVER_MS = 60;

/**
 * A string is at rest or ringing, and one held fret stops it. A pluck gives it energy and damping
 * takes that away; all else changes the pitch of the vibration that is there.
 */
export class PlayedString {
  private readonly mutes = new Set<object>();
  /** Oldest first. */
  private stops: Stop[] = [];
  /** After a tap on a cell the newest finger stops the string; otherwise the highest does. */
  private wasTapped = false;
  private sounding?: Fingering;
  /** Plucked with no finger on it, and neither slid nor bent since. */
  private goesOnOpen = false;
  /** On the audio clock. */
  private pulledOffAt = -Infinity;
  /** Set just after a lift, while the string keeps its pitch and level to see what follows. */
  private callOffWait?: () => void;

  constructor(
    private readonly neck: Neck,
    private readonly index: number,
    private readonly strings: Strings,
    private readonly later: Later,
    private readonly hands: Hands,
  ) {}

  get stopper(): Stop | undefined {
    return this.wasTapped ? this.stops.at(-1) : this.highest;
  }

  get isHeld(): boolean {
    return this.stops.length > 0;
  }

  get isMuted(): boolean {
    return this.mutes.size > 0;
  }

  get isRinging(): boolean {
    return this.strings.isRinging(this.index);
  }

  /** Silent at rest, and a hammer-on while the string rings. */
  press(stop: Stop): void {
    this.stops.push(stop);
    if (stop === this.stopper) this.passToStopper();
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

  /** Brings the pitch into line with the fingers, after one has moved. */
  follow(moved: Stop): void {
    const before = this.sounding;
    if (!before || this.callOffWait) return;
    const { fretFromCapo, bendCents } = this.retune(before, moved);
    if (fretFromCapo !== before.fretFromCapo || bendCents > 0) this.goesOnOpen = false;
  }

  lift(stop: Stop): void {
    const wasStopper = stop === this.stopper;
    this.stops = this.stops.filter((other) => other !== stop);
    if (!wasStopper) return;
    if (this.isHeld || this.goesOnOpen) this.pullOffSoon();
    else if (this.hands === "two") this.wait(TAKE_OVER_MS, () => this.release());
    else this.release();
  }

  setMutedBy(finger: object, isMuted: boolean): void {
    if (!isMuted) return void this.mutes.delete(finger);
    if (!this.isMuted) this.strings.mute(this.index);
    this.sounding = undefined;
    this.mutes.add(finger);
  }

  anticipateStrum(): void {
    this.strings.anticipate(this.index, ...this.noteUnder(this.highest));
  }

  /** Forgets the fingers, and releases their note. An open string rings on. */
  letGo(): void {
    if (this.isHeld || this.callOffWait) this.release();
    this.stops = [];
    this.mutes.clear();
  }

  /** Of two on one fret, the one that bends. */
  private get highest(): Stop | undefined {
    return maxBy(this.stops, ({ fret, bendCents }) => fret + (bendCents > 0 ? 0.5 : 0));
  }

  private pluck(strength: number, at?: number): void {
    const [midi, fingering] = this.noteUnder(this.stopper);
    this.strings.noteOn(this.index, midi, { ...fingering, strength, at });
    this.sounding = fingering;
    this.goesOnOpen = !this.isHeld;
    this.endWait();
  }

  private pullOffSoon(): void {
    const pullOff = (): void => {
      this.pulledOffAt = this.strings.now();
      this.passToStopper();
    };
    if (this.strings.now() - this.pulledOffAt <= TRILL_SECONDS) pullOff();
    else this.wait(PULL_OFF_DELAY_MS, pullOff);
  }

  private passToStopper(): void {
    this.endWait();
    if (this.sounding) this.retune(this.sounding);
  }

  /** Only a move of the stopping finger replaces the way of its bend. */
  private retune(from: Fingering, moved?: Stop): Fingering {
    const { stopper } = this;
    const [midi, to] = this.noteUnder(stopper);
    const hasMoved = moved !== undefined && moved === stopper;
    if (hasMoved) to.passing = moved.passing;
    const isSame =
      (!hasMoved || to.passing === from.passing) &&
      to.fretFromCapo === from.fretFromCapo &&
      to.bendCents === from.bendCents &&
      to.vibratoCents === from.vibratoCents;
    if (isSame) return from;
    this.sounding = to;
    this.strings.retune(this.index, midi, to);
    return to;
  }

  private release(): void {
    this.endWait();
    this.sounding = undefined;
    this.strings.noteOff(this.index);
  }

  private noteUnder(stop: Stop | undefined): [midi: number, fingering: Fingering] {
    const cell = { stringIndex: this.index, fret: stop?.fret ?? this.neck.capo };
    const { midi, fretFromCapo } = noteAt(this.neck, cell)!;
    const { bendCents = 0, vibratoCents = 0 } = stop ?? {};
    return [midi, { fretFromCapo, bendCents, vibratoCents }];
  }

  private wait(delayMs: number, then: () => void): void {
    this.endWait();
    this.callOffWait = this.later(then, delayMs);
  }

  private endWait(): void {
    this.callOffWait?.();
    this.callOffWait = undefined;
  }
}
