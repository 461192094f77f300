import { noop } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import { BarreFinger } from "./fingers/barreFinger";
import type { Finger } from "./fingers/finger";
import { FrettingFinger } from "./fingers/frettingFinger";
import { MutingFinger } from "./fingers/mutingFinger";
import { type Strike, StrummingFinger } from "./fingers/strummingFinger";
import { type Held, heldBy } from "./frettingHand";
import type { NeckGeometry, Point } from "./neckGeometry";
import { PlayedNeck } from "./playedNeck";
import type { Later, Strings } from "./strings";

export interface Touch extends Point {
  id: number;
}

/** Turns touches into what happens to the strings. */
export class PlayingRules {
  /** Whether a swipe has crossed a string while two or more were held. */
  hasStrummedChord = false;
  private readonly neck: PlayedNeck;
  /** By the id of the touch. */
  private readonly fingers = new Map<number, Finger>();

  constructor(
    geometry: NeckGeometry,
    private readonly strings: Strings,
    later: Later,
    hands: Hands = "one",
    /** Called for each string that a finger in the strum zone strikes, muted or not. */
    private readonly onStrum: () => void = noop,
  ) {
    this.neck = new PlayedNeck(geometry, strings, later, hands);
  }

  get held(): Held {
    return heldBy([...this.fingers.values()], this.neck.strings);
  }

  isDown({ id }: Touch): boolean {
    return this.fingers.has(id);
  }

  down(touch: Touch, timeMs: number): void {
    this.lift(touch);
    // iOS gives every finger beyond its twelfth the same id.
    if (touch.id < 0 || !this.neck.geometry.isWithinReach(touch)) return;
    this.fingers.set(touch.id, this.fingerLandingAt(touch));
    this.move(touch, timeMs);
  }

  move(touch: Touch, timeMs: number): void {
    this.fingers.get(touch.id)?.moveTo(touch, timeMs);
  }

  up(touch: Touch, timeMs: number): void {
    // Browsers drop the move that leaves the window.
    this.move(touch, timeMs);
    this.lift(touch);
  }

  /** A cancel also follows the last lift, and must not damp a strum that rings on. */
  cancel(touch: Touch): void {
    if (this.isDown(touch)) this.letGo();
  }

  reset(): void {
    this.letGo();
    this.strings.releaseAll();
  }

  /** Lets the engine make ready what a strum would pluck now. */
  anticipateStrum(): void {
    for (const string of this.neck.strings) string.anticipateStrum();
  }

  private fingerLandingAt(point: Point): Finger {
    const { neck } = this;
    const { geometry, hands } = neck;
    if (geometry.columnAt(point.x) === geometry.strumColumn) {
      return new StrummingFinger(neck, (...strike) => this.noteStrike(...strike));
    }
    if (hands === "two" && geometry.isByOpenColumn(point)) return new MutingFinger(neck);
    if (hands === "two" && geometry.isOnRuler(point.y)) return new BarreFinger(neck);
    return new FrettingFinger(neck);
  }

  private noteStrike(stringIndex: number, strike: Strike): void {
    const { strings } = this.neck;
    this.onStrum();
    this.hasStrummedChord ||=
      strike === "swipe" && strings.filter(({ isHeld }) => isHeld).length > 1;
    if (strings[stringIndex].isMuted) return;
    for (const { press } of this.fingers.values()) press?.chord.add(stringIndex);
  }

  private lift({ id }: Touch): void {
    this.fingers.get(id)?.lift();
    this.fingers.delete(id);
  }

  /** Takes every finger away at once, so that none pulls off. */
  private letGo(): void {
    this.fingers.clear();
    for (const string of this.neck.strings) string.letGo();
  }
}
