import { clamp } from "es-toolkit";
import type { Band } from "./band";
import { PeakHold } from "./peakHold";
import type { Fingering } from "./strings";

const CENTS_PER_POINT = 5;
const WHOLE_TONE_CENTS = 200;
/** More than half a semitone, so that a finger between two notes does not flutter. */
const NOTE_REACH_CENTS = 65;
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

/**
 * The note that a bend belongs to, given the one that it had, all in cents.
 * @example noteAfter(100, 160) // 100
 * @example noteAfter(200, 160) // 200
 */
function noteAfter(note: number, cents: number): number {
  const lowest = 100 * Math.ceil((cents - NOTE_REACH_CENTS) / 100);
  const highest = 100 * Math.floor((cents + NOTE_REACH_CENTS) / 100);
  return clamp(note, lowest, highest);
}

/** One finger's bend. It follows a moving finger, and comes to rest on a note or as a curl. */
export class Bend {
  /** Where it comes to rest if the finger stays. */
  cents = 0;
  /** Where it heads first, counted from the last move. */
  passing: Fingering["passing"];
  /** 0, 100 or 200 cents. Nothing is drawn to 0, so that a small push stays a curl. */
  private note = 0;
  private correction = 0;
  private movedAtMs = -Infinity;
  private readonly hold = new PeakHold();
  /** Where the finger last rested, and where it may be resting now. */
  private rest?: { y: number; note: number };
  private stay?: { y: number; fromMs: number };

  constructor(
    private readonly band: Band,
    private y: number,
  ) {
    this.rest = { y, note: 0 };
  }

  moveTo(y: number, timeMs: number): void {
    this.waitUntil(timeMs);
    this.watchForRest(y, timeMs);
    this.y = y;
    this.hold.moveTo(this.pointsAt(y), timeMs);
    this.note = noteAfter(this.note, this.heldCents);
    this.cents = this.restingCentsAt(y);

    const cents = Math.round(clamp(this.heldCents + this.correction, 0, WHOLE_TONE_CENTS));
    const isSettled = Math.abs(cents - this.cents) < TREMOR_POINTS * CENTS_PER_POINT;
    // If no move follows, one time constant at this pitch stands for the rest of the correction.
    const forMs = this.hold.msLeftAt(timeMs) + CORRECTION_MS;
    this.passing = isSettled || this.cents === 0 ? undefined : { cents, forMs };
  }

  /** Under a vibrato the bend is steady: as it last rested, or else as at the swing's middle. */
  rockIn(swing: Swing): void {
    const { rest } = this;
    if (rest && Math.abs(rest.y - swing.middle) <= swing.width / 2 + NEAR_REST_POINTS) {
      this.note = rest.note;
      return this.settleAt(rest.y);
    }
    this.rest = undefined;
    // As a bend that overshot would, it keeps the note of the swing's far end if it can.
    this.note = noteAfter(this.note, Math.max(...this.centsOver(swing)));
    this.settleAt(swing.middle);
  }

  changesNoteIn(swing: Swing): boolean {
    const cents = this.centsOver(swing);
    return Math.max(...cents) - Math.min(...cents) > NOTE_REACH_CENTS;
  }

  /** Makes it the bend of a finger that has long been at `y`. */
  settleAt(y: number): void {
    this.y = y;
    this.stay = undefined;
    this.hold.restAt(this.pointsAt(y));
    this.note = noteAfter(this.note, this.heldCents);
    this.correction = this.fullCorrection;
    this.cents = this.restingCentsAt(y);
    this.passing = undefined;
  }

  private get heldCents(): number {
    return CENTS_PER_POINT * this.hold.peak;
  }

  private get fullCorrection(): number {
    return this.note === 0 ? 0 : this.note - this.heldCents;
  }

  /** Catches up with what has happened since the last move, while the finger stayed. */
  private waitUntil(timeMs: number): void {
    this.hold.waitUntil(timeMs);
    this.note = noteAfter(this.note, this.heldCents);
    const eased = 1 - Math.exp((this.movedAtMs - timeMs) / CORRECTION_MS);
    this.correction += (this.fullCorrection - this.correction) * eased;
    this.movedAtMs = timeMs;
  }

  private watchForRest(nextY: number, timeMs: number): void {
    const { stay } = this;
    const hasRested = stay && timeMs - stay.fromMs >= RESTED_MS;
    if (hasRested) {
      this.rest = { y: this.y, note: this.note };
      this.hold.restAt(this.pointsAt(this.y));
    }
    if (!stay || hasRested || Math.abs(nextY - stay.y) >= TREMOR_POINTS) {
      this.stay = { y: nextY, fromMs: timeMs };
    }
  }

  private restingCentsAt(y: number): number {
    const cents = this.centsAt(y);
    return noteAfter(this.note, cents) || Math.round(cents);
  }

  private centsOver({ middle, width }: Swing): number[] {
    return [-0.5, 0, 0.5].map((part) => this.centsAt(middle + part * width));
  }

  private centsAt(y: number): number {
    return CENTS_PER_POINT * this.pointsAt(y);
  }

  private pointsAt(y: number): number {
    return Math.min(this.band.pointsOutside(y), WHOLE_TONE_CENTS / CENTS_PER_POINT);
  }
}
