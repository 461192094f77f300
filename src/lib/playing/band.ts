import type { Rect } from "./neckGeometry";

/** This far outside the band, the drawn string has caught up with the finger. */
const CATCH_UP_POINTS = 10;

/** Where across the neck a finger is in tune. It starts as the string's row, and only widens. */
export class Band {
  private top: number;
  private bottom: number;
  private readonly stringY: number;

  constructor({ y, height }: Rect) {
    this.top = y;
    this.bottom = y + height;
    this.stringY = y + height / 2;
  }

  takeIn(y: number, margin: number): void {
    this.top = Math.min(this.top, y - margin);
    this.bottom = Math.max(this.bottom, y + margin);
  }

  pointsOutside(y: number): number {
    return Math.max(this.top - y, y - this.bottom, 0);
  }

  /** How far the string is drawn aside. */
  pushAt(y: number): number {
    return (y - this.stringY) * Math.min(this.pointsOutside(y) / CATCH_UP_POINTS, 1);
  }
}
