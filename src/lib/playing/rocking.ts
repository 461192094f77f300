import { clamp, inRange } from "es-toolkit";
import type { Later } from "./strings";

/** Going back by less than this is no turn. */
const TURN_POINTS = 3;
/** From turn to turn. Tremor spans under 6 points, and the smallest vibrato 10. */
const LEAST_SWING_POINTS = 7;
/** Of a swing at 8 to 4 rocks a second, give or take two frames. */
const SWING_MS = { least: 30, most: 160 };
/** The first stroke from rest is half a swing. A much shorter one was a twitch before a move. */
const LEAST_RUN_UP = 0.25;
/** The last stroke, back to rest, is half a swing too. */
const LEAST_FOLLOW_UP = 0.6;
/** A finger that neither turns nor nears its next turn for this long has stopped. */
const STOPPED_MS = 140;

/** Tells whether a finger rocks to and fro on one axis. */
export class Rocking {
  /** The length of the last swing in points, or 0 while the finger does not rock. */
  width = 0;
  middle = 0;
  private heading = 0;
  private runUp = 0;
  private turn: number;
  private turnMs = 0;
  private furthest: number;
  private furthestMs = 0;
  private callOffStop?: () => void;

  constructor(
    public place: number,
    private readonly later: Later,
    private readonly onStopped: () => void,
  ) {
    this.turn = this.furthest = place;
  }

  /** Where the finger is in its swing, from -1 to 1. */
  get reach(): number {
    return clamp((2 * (this.place - this.middle)) / this.width, -1, 1);
  }

  moveTo(place: number, timeMs: number): void {
    this.place = place;
    if (Math.abs(place - this.middle) > this.width + TURN_POINTS) this.stop();
    const step = place - this.furthest;
    if (step * this.heading > 0) {
      const lateInSwing = this.middle + (this.heading * this.width) / 4;
      if (place < lateInSwing !== this.furthest < lateInSwing) this.keepGoing();
    } else if (Math.abs(step) >= TURN_POINTS) {
      this.heading = Math.sign(step);
      this.turnRound();
    } else return;
    this.furthest = place;
    this.furthestMs = timeMs;
  }

  stop(): void {
    this.width = 0;
    this.callOffStop?.();
    this.callOffStop = undefined;
  }

  restartAt(place: number): void {
    this.stop();
    this.heading = 0;
    this.turn = this.furthest = place;
  }

  private turnRound(): void {
    const stroke = Math.abs(this.furthest - this.turn);
    const ms = this.furthestMs - this.turnMs;
    const isSwing =
      inRange(ms, SWING_MS.least, SWING_MS.most) &&
      stroke >= Math.max(LEAST_SWING_POINTS, LEAST_FOLLOW_UP * this.width) &&
      this.runUp >= LEAST_RUN_UP * stroke;
    if (isSwing) {
      this.width = stroke;
      this.middle = (this.turn + this.furthest) / 2;
      this.keepGoing();
    } else this.stop();
    this.runUp = stroke;
    this.turn = this.furthest;
    this.turnMs = this.furthestMs;
  }

  /** A finger that stops sends no event, so it takes a timer to notice. */
  private keepGoing(): void {
    if (this.width === 0) return;
    this.callOffStop?.();
    this.callOffStop = this.later(() => {
      this.stop();
      this.onStopped();
    }, STOPPED_MS);
  }
}
