import type { Band } from "./band";
import type { Point } from "./neckGeometry";
import { Rocking } from "./rocking";
import type { Later } from "./strings";

const CENTS_PER_POINT = 3;
const WIDEST_CENTS = 60;
/** Wider swings that change the note are quick bends. */
const WIDEST_POINTS = 30;
/** Longer than a slow swing stays away from its note. */
const SETTLED_MS = 180;
/** In semitones: how near its note a swing must come back. */
const NEAR = 0.35;

/** A finger's rocking, along or across its string, and the note that it rocks around. */
export class Vibrato {
  /** In whole semitones of bend: where the finger last settled, and where it is nearest to now. */
  private home = 0;
  private nearest = 0;
  private nearestFromMs = -Infinity;
  private readonly along: Rocking;
  private readonly across: Rocking;
  /** The axis that the pitch follows. It stays, or a diagonal vibrato would jump between the two. */
  private lead?: Rocking;

  constructor(
    private readonly band: Band,
    { x, y }: Point,
    later: Later,
    onStopped: () => void,
  ) {
    this.along = new Rocking(x, later, onStopped);
    this.across = new Rocking(y, later, onStopped);
  }

  get cents(): number {
    if (!this.lead?.width) return 0;
    const width = CENTS_PER_POINT * Math.max(this.along.width, this.across.width);
    return Math.round((this.lead.reach * Math.min(width, WIDEST_CENTS)) / 2);
  }

  /** While the finger rocks, the bend stays here, even if the swings reach off it. */
  get heldSemitones(): number | undefined {
    return this.lead?.width ? this.home : undefined;
  }

  moveTo({ x, y }: Point, timeMs: number): void {
    const { along, across } = this;
    this.noteWhereItSettles(y, timeMs);
    along.moveTo(x, timeMs);
    across.moveTo(y, timeMs);
    if (across.width > 0) this.keepHomeInReach();
    else if (along.width > 0) this.home = this.nearest;
    if (this.lead?.width) return;
    const wider = across.width > along.width ? across : along;
    this.lead = wider.width > 0 ? wider : undefined;
  }

  /** After a slide, whose way was no swing. */
  restartAt(x: number): void {
    this.along.restartAt(x);
  }

  stop(): void {
    this.along.stop();
    this.across.stop();
  }

  private noteWhereItSettles(y: number, timeMs: number): void {
    const hasSettled = timeMs - this.nearestFromMs >= SETTLED_MS;
    if (hasSettled && !this.lead?.width) this.home = this.nearest;
    const nearest = Math.round(this.band.semitonesAt(y));
    if (nearest !== this.nearest) this.nearestFromMs = timeMs;
    this.nearest = nearest;
  }

  private keepHomeInReach(): void {
    const { middle, width } = this.across;
    const bends = [0, -0.5, 0.5].map((part) => this.band.semitonesAt(middle + part * width));
    const least = Math.min(...bends);
    const most = Math.max(...bends);
    if (width > WIDEST_POINTS && most - least >= 1) this.across.stop();
    else if (this.home < least - NEAR || this.home > most + NEAR) this.home = Math.round(bends[0]);
  }
}
