import { noop } from "es-toolkit";
import type { Point } from "../neckGeometry";
import type { PlayedNeck } from "../playedNeck";
import { TAP_STRENGTH } from "../playedString";
import { Strum } from "../strum";
import type { Finger } from "./finger";

const SLOWEST_STRUM_STRENGTH = 0.5;
/** Keeps a strum in order when its moves arrive bunched. */
const MIN_PLUCK_GAP_SECONDS = 0.002;

export type Strike = "tap" | "swipe";

/** Plucks the string that it lands on in the strum zone, and each that it then crosses. */
export class StrummingFinger implements Finger {
  /** What it has plucked rings on. */
  readonly lift = noop;
  private strum?: Strum;
  private lastPluckAt = -Infinity;

  constructor(
    private readonly neck: PlayedNeck,
    private readonly onStrike: (stringIndex: number, strike: Strike) => void,
  ) {}

  moveTo({ y }: Point, timeMs: number): void {
    if (this.strum) this.swipe(this.strum, y, timeMs);
    else this.land(y, timeMs);
  }

  private land(y: number, timeMs: number): void {
    const { geometry } = this.neck;
    const stringIndex = geometry.stringAt(y);
    this.strum = new Strum(stringIndex, geometry.rowsAt(y), timeMs);
    this.pluck(stringIndex, "tap", TAP_STRENGTH, this.neck.now());
  }

  private swipe(strum: Strum, y: number, timeMs: number): void {
    const { neck } = this;
    const crossings = strum
      .moveTo(neck.geometry.rowsAt(y), timeMs)
      .filter(({ stringIndex }) => neck.strings[stringIndex]);
    if (crossings.length === 0) return;
    const now = neck.now();
    for (const { stringIndex, delayMs, speed } of crossings) {
      const strength = SLOWEST_STRUM_STRENGTH + (1 - SLOWEST_STRUM_STRENGTH) * speed;
      this.pluck(stringIndex, "swipe", strength, now + (delayMs - crossings[0].delayMs) / 1000);
    }
  }

  private pluck(stringIndex: number, strike: Strike, strength: number, at: number): void {
    const string = this.neck.strings[stringIndex];
    if (!string) return;
    this.onStrike(stringIndex, strike);
    this.lastPluckAt = Math.max(at, this.lastPluckAt + MIN_PLUCK_GAP_SECONDS);
    string.strum(strength, this.lastPluckAt);
  }
}
