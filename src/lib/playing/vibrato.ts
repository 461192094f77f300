import type { Bend, Swing } from "./bend";
import type { Point } from "./neckGeometry";
import { Rocking } from "./rocking";
import type { Later } from "./strings";

const CENTS_PER_POINT = 3;
const WIDEST_CENTS = 60;
/** Wider swings that change the note are quick bends. */
const WIDEST_POINTS = 30;

/** A finger's rocking, along or across its string. */
export class Vibrato {
  private readonly along: Rocking;
  private readonly across: Rocking;
  /** The axis that the pitch follows. It stays, or a diagonal vibrato would jump between the two. */
  private lead?: Rocking;

  constructor(
    private readonly bend: Bend,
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

  /** What the finger covers across the neck, while it rocks either way. */
  get swing(): Swing | undefined {
    if (!this.lead?.width) return;
    const { middle, place, width } = this.across;
    return { middle: width > 0 ? middle : place, width };
  }

  moveTo({ x, y }: Point, timeMs: number): void {
    const { along, across } = this;
    along.moveTo(x, timeMs);
    across.moveTo(y, timeMs);
    if (across.width > WIDEST_POINTS && this.bend.changesNoteIn(across)) across.stop();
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
}
