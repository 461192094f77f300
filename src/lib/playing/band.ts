import { clamp } from "es-toolkit";
import type { Rect } from "./neckGeometry";

/** In points outside the band: a bend rises for one step, is level for one, and rises for one. */
const STEP = 10;

const rise = (points: number): number => clamp(points / STEP, 0, 1);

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

  semitonesAt(y: number): number {
    const points = this.pointsOutside(y);
    return rise(points) + rise(points - 2 * STEP);
  }

  /** How far the string is drawn aside. It has caught up with the finger by the semitone. */
  pushAt(y: number): number {
    return (y - this.stringY) * rise(this.pointsOutside(y));
  }
}
