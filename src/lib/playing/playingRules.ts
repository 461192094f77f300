import { noop, range } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import { FrettingHand, type Held } from "./frettingHand";
import type { NeckGeometry, Point } from "./neckGeometry";
import { PlayedString, TAP_STRENGTH } from "./playedString";
import type { Later, Strings } from "./strings";
import { Strum } from "./strum";

export interface Touch extends Point {
  id: number;
}

const SLOWEST_STRUM_STRENGTH = 0.5;
/** Keeps a strum in order when its moves arrive bunched. */
const MIN_PLUCK_GAP_SECONDS = 0.002;

interface Strummer {
  strum: Strum;
  lastPluckAt: number;
}

/** Where a finger lands decides what it does until it lifts. */
type Role = "frets" | "barre" | "mute" | Strummer;

/** Turns touches into what happens to the strings. */
export class PlayingRules {
  /** Whether a swipe has crossed a string while two or more were held. */
  hasStrummedChord = false;
  private readonly played: PlayedString[];
  private readonly hand: FrettingHand;
  private readonly roles = new Map<number, Role>();

  constructor(
    private readonly geometry: NeckGeometry,
    private readonly strings: Strings,
    later: Later,
    private readonly hands: Hands = "one",
    /** Called for each string that a finger in the strum zone strikes, muted or not. */
    private readonly onStrum: () => void = noop,
  ) {
    const { instrument } = geometry;
    this.played = range(instrument.stringCount).map(
      (index) => new PlayedString(instrument, index, strings, later, hands),
    );
    this.hand = new FrettingHand(geometry, this.played, later, hands);
  }

  get held(): Held {
    return this.hand.held;
  }

  isDown({ id }: Touch): boolean {
    return this.roles.has(id);
  }

  down(touch: Touch, timeMs: number): void {
    this.forget(touch);
    // iOS gives every finger beyond its twelfth the same id.
    if (touch.id < 0 || !this.geometry.isWithinReach(touch)) return;
    if (this.geometry.columnAt(touch.x) < this.geometry.strumColumn) {
      this.roles.set(touch.id, this.roleOnNeck(touch));
      return this.move(touch, timeMs);
    }
    const rows = this.geometry.rowsAt(touch.y);
    const strummer = { strum: new Strum(rows, timeMs), lastPluckAt: -Infinity };
    this.roles.set(touch.id, strummer);
    this.pluck(strummer, Math.floor(rows), TAP_STRENGTH, this.strings.now());
  }

  move(touch: Touch, timeMs: number): void {
    const role = this.roles.get(touch.id);
    if (role === "frets") this.hand.placeFinger(touch.id, touch, timeMs);
    else if (role === "barre") this.hand.placeBarre(touch.id, touch.x);
    else if (role === "mute") this.hand.placeMute(touch.id, touch.y);
    else if (role) this.swipe(role, touch.y, timeMs);
  }

  up(touch: Touch, timeMs: number): void {
    // Browsers drop the move that leaves the window.
    this.move(touch, timeMs);
    this.forget(touch);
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
    for (const string of this.played) string.anticipateStrum();
  }

  private roleOnNeck(point: Point): Role {
    if (this.hands === "one") return "frets";
    if (this.geometry.isByOpenColumn(point)) return "mute";
    return this.geometry.isOnRuler(point.y) ? "barre" : "frets";
  }

  private letGo(): void {
    this.roles.clear();
    this.hand.letGo();
  }

  private forget({ id }: Touch): void {
    this.roles.delete(id);
    this.hand.lift(id);
  }

  private swipe(strummer: Strummer, y: number, timeMs: number): void {
    const crossings = strummer.strum
      .moveTo(this.geometry.rowsAt(y), timeMs)
      .filter(({ stringIndex }) => this.played[stringIndex]);
    if (crossings.length === 0) return;
    const now = this.strings.now();
    for (const { stringIndex, delayMs, speed } of crossings) {
      const strength = SLOWEST_STRUM_STRENGTH + (1 - SLOWEST_STRUM_STRENGTH) * speed;
      this.pluck(strummer, stringIndex, strength, now + (delayMs - crossings[0].delayMs) / 1000);
    }
    this.hasStrummedChord ||= this.played.filter(({ isHeld }) => isHeld).length > 1;
  }

  private pluck(strummer: Strummer, stringIndex: number, strength: number, at: number): void {
    const string = this.played[stringIndex];
    if (!string) return;
    this.onStrum();
    this.hand.addToChord(string);
    strummer.lastPluckAt = Math.max(at, strummer.lastPluckAt + MIN_PLUCK_GAP_SECONDS);
    string.strum(strength, strummer.lastPluckAt);
  }
}
