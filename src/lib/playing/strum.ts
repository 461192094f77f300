import { clamp } from "es-toolkit";

export interface Crossing {
  /** Can lie outside the instrument. */
  stringIndex: number;
  /** After the first crossing of the same move. */
  delayMs: number;
  /** From 0 for a slow stroke to 1 for a fast one. */
  speed: number;
}

/** In rows: how near a string counts as reaching it, and how far back counts as turning. */
const QUARTER_ROW = 0.25;
const SLOW_ROWS_PER_SECOND = 6;
const FAST_ROWS_PER_SECOND = 120;
/** A longer gap between moves means that the finger rested first. */
const LONGEST_MOVE_MS = 50;

/** Follows one strumming finger, in rows: string `i` lies at `i + 0.5`. */
export class Strum {
  private direction = 0;
  private lowest: number;
  private highest: number;

  constructor(
    /** The string that the finger will pluck next, if it keeps its direction. At first, the one tapped. */
    private next: number,
    private rows: number,
    private timeMs: number,
  ) {
    this.lowest = this.highest = rows;
  }

  moveTo(rows: number, timeMs: number): Crossing[] {
    const from = this.rows;
    const durationMs = clamp(timeMs - this.timeMs, 1, LONGEST_MOVE_MS);
    const heading = Math.sign(rows - from);
    this.rows = rows;
    this.timeMs = timeMs;
    this.lowest = Math.min(this.lowest, rows);
    this.highest = Math.max(this.highest, rows);
    if (heading === 0 || !this.turnTo(heading)) return [];

    const distance = Math.abs(rows - from);
    const speed =
      Math.log((1000 * distance) / durationMs / SLOW_ROWS_PER_SECOND) /
      Math.log(FAST_ROWS_PER_SECOND / SLOW_ROWS_PER_SECOND);
    const crossings: Crossing[] = [];
    for (; (rows - this.next - 0.5) * heading >= -QUARTER_ROW; this.next += heading) {
      const delayMs = (crossings.length * durationMs) / distance;
      crossings.push({ stringIndex: this.next, delayMs, speed: clamp(speed, 0, 1) });
    }
    return crossings;
  }

  /** False until the finger has gone far enough to count as heading that way. */
  private turnTo(heading: number): boolean {
    if (heading === this.direction) return true;
    const turningPoint = heading > 0 ? this.lowest : this.highest;
    if (Math.abs(this.rows - turningPoint) < QUARTER_ROW) return false;
    // On landing this skips the string just tapped; on a turn it goes back to the last one plucked.
    this.next += heading;
    this.direction = heading;
    this.lowest = this.highest = this.rows;
    return true;
  }
}
