import { FrettingHand, type Later, type Strings } from "./frettingHand";
import { type Cell, noteAt } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry, type Point } from "./neckGeometry";
import { Strum } from "./strum";

export interface Touch extends Point {
  id: number;
}

export const TAP_STRENGTH = 0.8;
const SLOWEST_STRUM_STRENGTH = 0.5;
/** 12 dB down, so that chord changes between strums don't clatter. */
const HAMMER_ON_STRENGTH = TAP_STRENGTH / 4;
const HAMMER_ON_WINDOW_MS = 1500;
/** How far past a fret wire a finger must go, so that resting on one does not flutter. */
const FRET_SLACK_POINTS = 6;
const STRING_SLACK_ROWS = 0.25;
/** Keeps a strum in order when its moves arrive bunched. */
const MIN_PLUCK_GAP_SECONDS = 0.002;

interface Finger {
  /** Only for a finger that landed in the strum zone; it strums until it lifts. */
  strum?: Strum;
  lastPluckAt: number;
}

/** Turns touches into notes. */
export class PlayingRules {
  private readonly hand: FrettingHand;
  private readonly fingers = new Map<number, Finger>();
  private lastStrumMs = -Infinity;

  constructor(
    private readonly geometry: NeckGeometry,
    private readonly strings: Strings,
    later: Later,
  ) {
    this.hand = new FrettingHand(geometry.instrument, strings, later);
  }

  get heldCells(): Cell[] {
    return this.hand.cells;
  }

  down(touch: Touch, timeMs: number): void {
    // iOS gives every finger beyond its twelfth the same id.
    if (touch.id < 0) return;
    this.hand.lift(touch.id);
    const finger: Finger = { lastPluckAt: -Infinity };
    this.fingers.set(touch.id, finger);
    if (this.geometry.columnAt(touch.x) < this.geometry.strumColumn) {
      return this.fret(touch, timeMs);
    }
    const rows = this.geometry.rowsAt(touch.y);
    finger.strum = new Strum(rows, timeMs);
    this.pluck(finger, Math.floor(rows), TAP_STRENGTH, 0, timeMs);
  }

  move(touch: Touch, timeMs: number): void {
    const finger = this.fingers.get(touch.id);
    if (!finger) return;
    if (!finger.strum) return this.fret(touch, timeMs);
    const crossings = finger.strum
      .moveTo(this.geometry.rowsAt(touch.y), timeMs)
      .filter(({ stringIndex }) => this.hasString(stringIndex));
    const now = this.strings.now();
    for (const { stringIndex, delayMs, speed } of crossings) {
      const strength = SLOWEST_STRUM_STRENGTH + (1 - SLOWEST_STRUM_STRENGTH) * speed;
      const at = now + (delayMs - crossings[0].delayMs) / 1000;
      this.pluck(finger, stringIndex, strength, at, timeMs);
    }
  }

  up(touch: Touch, timeMs: number): void {
    // Browsers drop the move that leaves the board.
    this.move(touch, timeMs);
    this.fingers.delete(touch.id);
    this.hand.lift(touch.id);
  }

  /** A cancel also follows the last lift, and must not damp a strum that rings on. */
  cancel(touch: Touch): void {
    if (this.fingers.has(touch.id)) this.reset();
  }

  reset(): void {
    this.fingers.clear();
    this.lastStrumMs = -Infinity;
    this.hand.letGo();
  }

  private hasString(stringIndex: number): boolean {
    return stringIndex >= 0 && stringIndex < this.geometry.instrument.stringCount;
  }

  private pluck(
    finger: Finger,
    stringIndex: number,
    strength: number,
    at: number,
    timeMs: number,
  ): void {
    if (!this.hasString(stringIndex)) return;
    finger.lastPluckAt = Math.max(
      at,
      this.strings.now(),
      finger.lastPluckAt + MIN_PLUCK_GAP_SECONDS,
    );
    this.hand.pluck(stringIndex, strength, finger.lastPluckAt);
    this.lastStrumMs = timeMs;
  }

  private fret(touch: Touch, timeMs: number): void {
    const from = this.hand.cellOf(touch.id);
    const to = this.cellUnder(touch, from);
    if (from && to && from.stringIndex === to.stringIndex) {
      if (from.fret !== to.fret) this.hand.slide(touch.id, to);
      return;
    }
    this.hand.lift(touch.id);
    const strumming = timeMs - this.lastStrumMs < HAMMER_ON_WINDOW_MS;
    if (to) this.hand.press(touch.id, to, strumming ? HAMMER_ON_STRENGTH : TAP_STRENGTH);
  }

  /** A finger keeps its string and its fret until it is clearly past their edges. */
  private cellUnder({ x, y }: Point, held?: Cell): Cell | undefined {
    const { geometry } = this;
    const cell = { stringIndex: Math.floor(geometry.rowsAt(y)), fret: geometry.columnAt(x) };
    if (held) {
      const rect = geometry.cellRect(held);
      const centre = centreOf(rect);
      if (Math.abs(x - centre.x) < rect.width / 2 + FRET_SLACK_POINTS) cell.fret = held.fret;
      if (Math.abs(y - centre.y) < rect.height * (0.5 + STRING_SLACK_ROWS)) {
        cell.stringIndex = held.stringIndex;
      }
    }
    const onFrets = this.hasString(cell.stringIndex) && cell.fret < geometry.strumColumn;
    return onFrets && noteAt(geometry.instrument, cell) ? cell : undefined;
  }
}
