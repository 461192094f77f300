import { clamp } from "es-toolkit";
import type { Band } from "./band";
import {
  CENTS_PER_POINT,
  centsAt,
  FULL_PUSH_POINTS,
  NOTE_REACH_CENTS,
  noteAfter,
  SHORT_WHOLE_TONE_POINTS,
  WHOLE_TONE,
} from "./bendNotes";
import { RecentPush } from "./recentPush";
import type { Fingering } from "./strings";

/** The time constant with which a bend is drawn to its note. */
const CORRECTION_MS = 40;
/** A finger that stays within this only trembles. */
const TREMOR_POINTS = 3;
/** Longer than a slow swing lingers at its turn. */
const RESTED_MS = 180;
/** How near a vibrato must come back to where the finger rested, to keep the bend that it had. */
const NEAR_REST_POINTS = 7;

/** The stretch across the neck that a rocking finger covers. */
export interface Swing {
  middle: number;
  width: number;
}

/** One finger's bend. It follows a moving finger, and comes to rest on a note or as a curl. */
export class Bend {
  /** Where it comes to rest if the finger stays. */
  cents = 0;
  /** Where it heads first, counted from the last move. */
  passing: Fingering["passing"];
  /** Nothing is drawn to the note 0, so that a small push stays a curl. */
  private note = 0;
  private correction = 0;
  /** Until the finger first rests or rocks, a push a little short of the whole tone counts as one. */
  private mayFallShort = true;
  private movedAtMs = -Infinity;
  private readonly push = new RecentPush();
  /** Where the finger last rested, and where it may be resting now. */
  private rest?: { y: number; note: number };
  private stay?: { y: number; fromMs: number };

  constructor(
    private readonly band: Band,
    private y: number,
  ) {
    this.rest = { y, note: 0 };
  }

  moveTo(y: number, timeMs: number, bendsAlone: boolean): void {
    const { push } = this;
    this.waitUntil(timeMs);
    this.watchForRest(y, timeMs);
    this.y = y;
    push.moveTo(this.pointsAt(y), timeMs);
    this.note = noteAfter(this.note, push.most);
    if (this.note === 0) {
      this.mayFallShort = true;
      // Only a note is held up. A curl, or a swing that strays from the band, follows at once.
      push.restartAt(push.points);
    }
    // Two strings together are seldom bent a whole tone, and the second finger is not aimed.
    this.mayFallShort &&= bendsAlone;
    this.cents = this.noteFor(push.points, push.points) || Math.round(centsAt(push.points));
    this.passing = push.most <= 0 ? undefined : this.passingAt(timeMs);
  }

  /** Under a vibrato the bend is steady, as it was before, while the swings come back to there. */
  rockIn(swing: Swing): void {
    const { rest } = this;
    if (rest && Math.abs(rest.y - swing.middle) <= swing.width / 2 + NEAR_REST_POINTS) {
      // A slide may have widened the band since.
      return this.steadyAt(rest.y, noteAfter(rest.note, this.pointsAt(rest.y)));
    }
    this.rest = undefined;
    // The swing's far end keeps a note, but it takes its middle to reach a higher one.
    const kept = Math.min(this.note, noteAfter(this.note, Math.max(...this.pointsOver(swing))));
    this.steadyAt(swing.middle, Math.max(kept, noteAfter(0, this.pointsAt(swing.middle))));
  }

  changesNoteIn(swing: Swing): boolean {
    const cents = this.pointsOver(swing).map(centsAt);
    return Math.max(...cents) - Math.min(...cents) > NOTE_REACH_CENTS;
  }

  /** Makes it the bend of a finger that has long been at `y`. */
  steadyAt(y: number, note = noteAfter(this.note, this.pointsAt(y))): void {
    this.y = y;
    this.note = note;
    this.push.restartAt(this.pointsAt(y));
    this.correction = this.fullCorrection;
    this.cents = note || Math.round(centsAt(this.push.points));
    this.passing = this.stay = undefined;
    this.mayFallShort = note === 0;
  }

  private get fullCorrection(): number {
    return this.note === 0 ? 0 : this.note - centsAt(this.push.most);
  }

  /** The note of a finger that has lately stayed between two pushes. */
  private noteFor(least: number, most: number): number {
    const fellShort = this.mayFallShort && least > SHORT_WHOLE_TONE_POINTS;
    return fellShort ? WHOLE_TONE : noteAfter(this.note, most);
  }

  private passingAt(timeMs: number): Fingering["passing"] {
    const cents = Math.round(clamp(centsAt(this.push.most) + this.correction, 0, WHOLE_TONE));
    if (Math.abs(cents - this.cents) < TREMOR_POINTS * CENTS_PER_POINT) return;
    // If no move follows, one time constant at this pitch stands for the rest of the correction.
    return { cents, forMs: this.push.msLeftAt(timeMs) + CORRECTION_MS };
  }

  /** Catches up with what has happened since the last move, while the finger stayed. */
  private waitUntil(timeMs: number): void {
    const { push, note } = this;
    push.waitUntil(timeMs);
    this.note = this.noteFor(push.least, push.most);
    // A note that had to be waited for is late already.
    const eased = this.note === note ? 1 - Math.exp((this.movedAtMs - timeMs) / CORRECTION_MS) : 1;
    this.correction += (this.fullCorrection - this.correction) * eased;
    this.movedAtMs = timeMs;
  }

  private watchForRest(nextY: number, timeMs: number): void {
    const { stay } = this;
    const hasRested = stay && timeMs - stay.fromMs >= RESTED_MS;
    if (hasRested) {
      this.rest = { y: this.y, note: this.note };
      this.steadyAt(this.y, this.note);
    }
    if (!this.stay || Math.abs(nextY - this.stay.y) >= TREMOR_POINTS) {
      this.stay = { y: nextY, fromMs: timeMs };
    }
  }

  private pointsOver({ middle, width }: Swing): number[] {
    return [-0.5, 0, 0.5].map((part) => this.pointsAt(middle + part * width));
  }

  private pointsAt(y: number): number {
    return Math.min(this.band.pointsBentAt(y), FULL_PUSH_POINTS);
  }
}
