import type { Holding } from "../frettingHand";
import type { Point } from "../neckGeometry";

/** One touch. Where it lands decides which kind it is until it lifts. */
export interface Finger extends Holding {
  moveTo(point: Point, timeMs: number): void;
  lift(): void;
}
