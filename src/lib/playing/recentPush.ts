/** Long enough to bridge the first swing of a vibrato, and to outlast an overshoot. */
const RECENT_MS = 100;
/** A finger that has come back this far is letting its bend down, which must not be late. */
const LET_DOWN_POINTS = 21;

/** How far a finger has lately been past the edge of its band, in points. Inside is negative. */
export class RecentPush {
  points = 0;
  /** Since the last restart. */
  private furthest = 0;
  /** Where it was before, and until when each place counts. */
  private before: { points: number; untilMs: number }[] = [];

  get most(): number {
    return Math.max(...this.places);
  }

  get least(): number {
    return Math.min(...this.places);
  }

  /** How much longer `most` lasts if the finger stays, or 0 if the finger is there itself. */
  msLeftAt(timeMs: number): number {
    const { most } = this;
    if (most === this.points) return 0;
    return this.before.findLast(({ points }) => points === most)!.untilMs - timeMs;
  }

  waitUntil(timeMs: number): void {
    this.before = this.before.filter(({ untilMs }) => untilMs > timeMs);
  }

  moveTo(points: number, timeMs: number): void {
    this.before.push({ points: this.points, untilMs: timeMs + RECENT_MS });
    this.points = points;
    this.furthest = Math.max(this.furthest, points);
    if (points <= this.furthest - LET_DOWN_POINTS) this.before = [];
  }

  restartAt(points: number): void {
    this.points = this.furthest = points;
    this.before = [];
  }

  private get places(): number[] {
    return [this.points, ...this.before.map(({ points }) => points)];
  }
}
