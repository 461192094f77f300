import { clamp } from "es-toolkit";
import type { Rect } from "./neckGeometry";

/** This far outside the band, the drawn string has caught up with the finger. */
const CATCH_UP_POINTS = 10;
/** A finger this little outside may only have drifted, so nothing is made up yet. */
const DRIFT_POINTS = 4;
/** More would leave too little room for the semitone. */
const MOST_MADE_UP_POINTS = 7;

/** Where across the neck a finger is in tune. It starts as the string's row, and only widens. */
export class Band {
  private top: number;
  private bottom: number;
  private readonly halfRow: number;
  private readonly stringY: number;

  constructor({ y, height }: Rect) {
    this.top = y;
    this.bottom = y + height;
    this.halfRow = height / 2;
    this.stringY = y + this.halfRow;
  }

  takeIn(y: number, margin: number): void {
    this.top = Math.min(this.top, y - margin);
    this.bottom = Math.max(this.bottom, y + margin);
  }

  /** Negative inside. */
  pointsOutside(y: number): number {
    return Math.max(this.top - y, y - this.bottom);
  }

  /**
   * How far the string is bent. It makes up for a widened band, so that a bend's notes lie about
   * as far from the string wherever the finger landed.
   */
  pointsBentAt(y: number): number {
    const points = this.pointsOutside(y);
    const widenedBy = Math.abs(y - this.stringY) - this.halfRow - points;
    return points + clamp(points - DRIFT_POINTS, 0, Math.min(widenedBy, MOST_MADE_UP_POINTS));
  }

  /** How far the string is drawn aside. */
  pushAt(y: number): number {
    return (y - this.stringY) * clamp(this.pointsOutside(y) / CATCH_UP_POINTS, 0, 1);
  }
}
