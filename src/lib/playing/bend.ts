import { clamp } from "es-toolkit";

const REST_MS = 120;
/** In points across the string. A finger may drift this far and stay in tune. */
const SLACK = 10;
const SEMITONE = { from: 25, to: 35 };
const WHOLE_TONE = 50;

const progress = (value: number, from: number, to: number): number =>
  clamp((value - from) / (to - from), 0, 1);

/** Follows one finger across its string, from where it came to rest. */
export class Bend {
  /** Points from the resting place; down the screen is positive. */
  private offset = 0;
  private hasRested = false;
  private hasBent = false;

  constructor(
    private restY: number,
    private restFromMs: number,
  ) {}

  get cents(): number {
    const points = Math.abs(this.offset);
    return (
      100 * (progress(points, SLACK, SEMITONE.from) + progress(points, SEMITONE.to, WHOLE_TONE))
    );
  }

  /** How far the string is drawn aside, in points. */
  get push(): number {
    return Math.sign(this.offset) * WHOLE_TONE * progress(Math.abs(this.offset), SLACK, WHOLE_TONE);
  }

  /** Whether the finger stays on its string, however far across it goes. */
  get keepsString(): boolean {
    return this.hasRested || this.hasBent;
  }

  moveTo(y: number, timeMs: number): void {
    if (timeMs - this.restFromMs >= REST_MS) {
      this.hasRested = true;
      this.offset = y - this.restY;
      this.hasBent ||= this.cents > 0;
    } else if (Math.abs(y - this.restY) > SLACK) {
      this.restY = y;
      // A finger that is still on its way across the strings has not begun to rest.
      if (!this.hasRested) this.restFromMs = timeMs;
    }
  }

  /** At a new fret. */
  restart(y: number, timeMs: number): void {
    this.restY = y;
    this.restFromMs = timeMs;
    this.offset = 0;
  }

  /** While nothing may bend: the count will start from wherever the finger is then. */
  holdStill(y = this.restY + this.offset): void {
    this.restY = y;
    this.offset = 0;
    this.hasRested = false;
  }
}
