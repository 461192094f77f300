/** A vibrato is known only from its second turn. This bridges the dip of its first swing. */
const HOLD_MS = 100;
/** A finger that has come back this far is letting its bend down, which must not be late. */
const LET_DOWN_POINTS = 22;

/** Keeps the furthest that a finger has lately been outside its band, in points. */
export class PeakHold {
  private points = 0;
  /** Since the finger last rested, or was in its band. */
  private furthest = 0;
  /** Where it was before, and until when each place is kept. */
  private kept: { points: number; untilMs: number }[] = [];

  get peak(): number {
    return Math.max(this.points, ...this.kept.map(({ points }) => points));
  }

  /** How much longer the peak is kept, or 0 if the finger is there itself. */
  msLeftAt(timeMs: number): number {
    const { peak } = this;
    if (peak === this.points) return 0;
    return this.kept.findLast(({ points }) => points === peak)!.untilMs - timeMs;
  }

  waitUntil(timeMs: number): void {
    this.kept = this.kept.filter(({ untilMs }) => untilMs > timeMs);
  }

  moveTo(points: number, timeMs: number): void {
    this.kept.push({ points: this.points, untilMs: timeMs + HOLD_MS });
    this.points = points;
    this.furthest = points === 0 ? 0 : Math.max(this.furthest, points);
    if (points === 0 || points <= this.furthest - LET_DOWN_POINTS) this.kept = [];
  }

  restAt(points: number): void {
    this.points = this.furthest = points;
    this.kept = [];
  }
}
