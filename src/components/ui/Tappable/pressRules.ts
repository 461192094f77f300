import type { Point } from "@/lib/playing/neckGeometry";

const MAX_DRIFT_POINTS = 12;
/** Beside other fingers, one that stays longer is resting, not tapping. */
const MAX_TAP_MS = 1000;
/** Where a barre may stray, a finger that stays longer is a barre, even if it is alone. */
const MAX_TAP_BY_BARRES_MS = 300;

export const SHIELD_MS = 400;
/** Short of the middle of the next control. */
export const SHIELD_REACH_POINTS = 24;

/** Where and when a finger came down. */
export interface Landing extends Point {
  timeMs: number;
  /** How many there had been by then. */
  interruptions: number;
}

interface Shield {
  centre: Point;
  isExpired: boolean;
  isTouched: boolean;
}

/**
 * Decides whether a press on a control counts. Hands lie all over a guitar, so many do not.
 *
 * A finger must first make a tap: see `isLoneTap` and `isExtraTap`, of which at most one holds.
 * Then `admit` has the last word on it, as on a click or a key.
 */
export class PressRules {
  /** A barre that lands too high may lie on a control from this y down. */
  private barresFromY = Infinity;
  private interruptions = 0;
  private fingersOnScreen = 0;
  private latest?: Landing & { isAlone: boolean };
  private shield?: Shield;

  /** `onShield` is told where the shield is to be drawn, if anywhere. */
  constructor(private readonly onShield: (centre?: Point) => void) {}

  /** Returns a function that ends it. */
  expectBarresFrom(y: number): () => void {
    this.barresFromY = y;
    return () => void (this.barresFromY = Infinity);
  }

  /** The fingers that are down now press nothing: they hold a chord, or their screen is going. */
  interrupt(): void {
    this.interruptions++;
  }

  landingAt({ x, y }: Point, timeMs: number): Landing {
    return { x, y, timeMs, interruptions: this.interruptions };
  }

  /**
   * Takes the number of fingers in a touch event, and returns how many are down in all.
   * An event that `omitsScreenBeneath` comes from a sheet, and holds only the sheet's own.
   */
  countFingers(inEvent: number, omitsScreenBeneath: boolean): number {
    if (omitsScreenBeneath) return inEvent + this.fingersOnScreen;
    this.fingersOnScreen = inEvent;
    return inEvent;
  }

  /** For every finger, wherever it lands. */
  fingerDown(place: Point, fingersInAll: number, timeMs: number): void {
    this.latest = { ...this.landingAt(place, timeMs), isAlone: fingersInAll <= 1 };
  }

  /** Whether the finger that lifts now was alone, and taps. The platform judges its drift. */
  isLoneTap(timeMs: number): boolean {
    const { latest } = this;
    return !latest || (latest.isAlone && this.isMeant(latest, timeMs));
  }

  /** Whether a finger that lifts now had company, and taps. The platform misses or misplaces those. */
  isExtraTap(landing: Landing, lift: Point, timeMs: number): boolean {
    return (
      this.latest?.isAlone === false &&
      this.isMeant(landing, timeMs) &&
      timeMs - landing.timeMs <= MAX_TAP_MS &&
      Math.hypot(lift.x - landing.x, lift.y - landing.y) < MAX_DRIFT_POINTS
    );
  }

  /**
   * Whether a press acts. Unless it is `repeatable` it may change the screen, so it shields its
   * place and spoils the taps under way. A press by keyboard or screen reader has no place.
   *
   * @example
   * rules.admit({ x: 100, y: 20 }, false); // true
   * rules.admit({ x: 105, y: 22 }, false); // false: the second half of a double tap
   */
  admit(place: Point | undefined, repeatable: boolean): boolean {
    if (place && this.isShielded(place)) return false;
    if (repeatable) return true;
    this.interrupt();
    if (place) this.setShield({ centre: place, isExpired: false, isTouched: false });
    return true;
  }

  /** Once the shield has been on the screen for `SHIELD_MS`. */
  expireShield(): void {
    if (this.shield) this.setShield({ ...this.shield, isExpired: true });
  }

  touchShield(isTouched: boolean): void {
    if (this.shield) this.setShield({ ...this.shield, isTouched });
  }

  private isMeant(landing: Landing, timeMs: number): boolean {
    const isBarre = landing.y >= this.barresFromY && timeMs - landing.timeMs > MAX_TAP_BY_BARRES_MS;
    return !isBarre && landing.interruptions === this.interruptions;
  }

  /** A busy phone can aim a second tap at the old control, before the shield is drawn. */
  private isShielded({ x, y }: Point): boolean {
    if (!this.shield) return false;
    const { centre } = this.shield;
    return Math.max(Math.abs(x - centre.x), Math.abs(y - centre.y)) <= SHIELD_REACH_POINTS;
  }

  /** It outlasts a finger on it: a browser would click whatever lay there at the lift. */
  private setShield(shield: Shield): void {
    this.shield = shield.isExpired && !shield.isTouched ? undefined : shield;
    this.onShield(this.shield?.centre);
  }
}
