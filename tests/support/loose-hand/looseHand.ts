import { createClock, type NodeClock } from "@sinonjs/fake-timers";
import { mapValues, sumBy } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import { centreOf, type NeckGeometry, type Point, type Rect } from "@/lib/playing/neckGeometry";
import { PlayingRules } from "@/lib/playing/playingRules";
import type { Later } from "@/lib/playing/strings";
import { HeardStrings, type Pitch } from "./heardStrings";
import { type Between, MM, type Motion, normal, scaled, scatter, stroke, tremor } from "./motions";

// Standard deviations.
const LANDING_POINTS = 7;
const AIM_SHARE = 0.08;
const LEAN_DEGREES = 12;

const MOST_OVERSHOOT_SHARE = 0.12;

interface Finger {
  reported: Point;
  motions: { motion: Motion; fromMs: number }[];
}

/** Plays the rules with fingers that roll, curve, overshoot and tremble, a frame at a time. */
export class LooseHand {
  readonly strings = new HeardStrings(() => this.nowMs);
  readonly rules: PlayingRules;
  /** What rang after each frame. */
  readonly frames: { ms: number; ringing: Map<number, Pitch> }[] = [];
  private readonly clock = createClock() as NodeClock;
  private readonly fingers = new Map<number, Finger>();
  private lastId = 0;

  constructor(
    readonly geometry: NeckGeometry,
    readonly hands: Hands,
    private readonly reportHz: number,
    readonly between: Between,
  ) {
    const later: Later = (action, delayMs) => {
      const timer = this.clock.setTimeout(action, delayMs);
      return () => this.clock.clearTimeout(timer);
    };
    this.rules = new PlayingRules(geometry, this.strings, later, hands);
  }

  get nowMs(): number {
    return this.clock.now;
  }

  placeOf(id: number): Point {
    return this.fingers.get(id)!.reported;
  }

  /** In radians: how far a stroke leans from the way that it is meant to go. */
  anyLean(): number {
    return (normal(this.between, LEAN_DEGREES) * Math.PI) / 180;
  }

  /** How far a finger goes that means to go `points`, with no mark there to aim at. */
  byEye(points: number): number {
    return points * (1 + normal(this.between, AIM_SHARE));
  }

  /** Returns the finger's id. */
  land(area: Rect): number {
    const id = ++this.lastId;
    const point = mapValues(centreOf(area), (aim) => aim + normal(this.between, LANDING_POINTS));
    this.fingers.set(id, { reported: point, motions: [] });
    this.begin(id, () => point);
    this.begin(id, tremor(this.between));
    // The middle of the contact shifts as the fingertip flattens.
    this.begin(id, stroke(scatter(this.between, 0.6), 60));
    this.rules.down({ id, ...point }, this.nowMs);
    return id;
  }

  lift(id: number): void {
    this.rules.up({ id, ...this.placeOf(id) }, this.nowMs);
    this.fingers.delete(id);
  }

  begin(id: number, motion: Motion, afterMs = 0): void {
    this.fingers.get(id)!.motions.push({ motion, fromMs: this.nowMs + afterMs });
  }

  /** Returns as the stroke ends, while its overshoot is still being taken back. */
  reach(ids: number[], by: Point, durationMs = this.anyDurationOf(by)): void {
    const { between } = this;
    const overshoot = between(0, MOST_OVERSHOOT_SHARE);
    for (const id of ids) {
      this.begin(id, stroke(scaled(by, 1 + overshoot), durationMs, between(0.9, 1.1)));
      this.begin(id, stroke(scaled(by, -overshoot), between(80, 140)), 0.9 * durationMs);
    }
    this.wait(durationMs);
  }

  wait(ms: number): void {
    for (const untilMs = this.nowMs + ms; this.nowMs < untilMs;) {
      this.clock.tick(1000 / this.reportHz);
      for (const [id, finger] of this.fingers) {
        const moves = finger.motions.map(({ motion, fromMs }) => motion(this.nowMs - fromMs));
        finger.reported = { x: sumBy(moves, ({ x }) => x), y: sumBy(moves, ({ y }) => y) };
        this.rules.move({ id, ...finger.reported }, this.nowMs);
      }
      this.frames.push({ ms: this.nowMs, ringing: this.strings.ringing });
    }
  }

  /** By Fitts's law: each doubling of the way adds the same time. */
  private anyDurationOf({ x, y }: Point): number {
    return this.between(0.7, 1.6) * (70 + 55 * Math.log2(1 + Math.hypot(x, y) / (3 * MM)));
  }
}
