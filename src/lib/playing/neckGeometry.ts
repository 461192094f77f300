import { clamp } from "es-toolkit";
import type { Cell, InstrumentSetup } from "@/lib/instrument/instrument";

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** The fret numbers above the board, which a finger must be able to hold. */
export const RULER_HEIGHT = 36;
/** A finger may land this far beside or below the board. Further out are the fingers that hold the phone. */
const SIDE_REACH = 16;
/** Further apart than this, strings are too far to strum. */
const MAX_ROW_HEIGHT = 88;
const MIN_STRUM_SHARE = 0.16;

/**
 * Where the neck lies in its area, for both drawing and touch.
 * Column 0 is the open strings, 1 to `fretCount` are the frets, and the next is the strum zone.
 */
export class NeckGeometry {
  readonly strumColumn: number;
  readonly rowHeight: number;
  readonly fretWidth: number;
  readonly top: number;
  readonly boardHeight: number;
  private readonly openWidth: number;

  constructor(
    readonly instrument: InstrumentSetup,
    readonly size: Size,
  ) {
    const { stringCount, fretCount } = instrument;
    const { width, height } = size;
    this.strumColumn = fretCount + 1;
    this.rowHeight = Math.min((height - RULER_HEIGHT) / stringCount, MAX_ROW_HEIGHT);
    this.boardHeight = this.rowHeight * stringCount;
    this.top = RULER_HEIGHT + (height - RULER_HEIGHT - this.boardHeight) / 2;
    this.openWidth = clamp(width * 0.055, 34, 72);
    const neckWidth = width - this.openWidth;
    const strumWidth = Math.max(width * MIN_STRUM_SHARE, neckWidth / this.strumColumn);
    this.fretWidth = (neckWidth - strumWidth) / fretCount;
  }

  /** The x of a column's edge on the nut's side. */
  edgeX(column: number): number {
    if (column > this.strumColumn) return this.mirror(this.size.width);
    return this.mirror(column === 0 ? 0 : this.openWidth + (column - 1) * this.fretWidth);
  }

  /** Whole columns, from `first` to `last`, over the height of the board. */
  columnsRect(first: number, last = first): Rect {
    const [from, to] = [this.edgeX(first), this.edgeX(last + 1)];
    return {
      x: Math.min(from, to),
      y: this.top,
      width: Math.abs(to - from),
      height: this.boardHeight,
    };
  }

  cellRect({ stringIndex, fret }: Cell): Rect {
    const y = this.top + this.boardHeight - (stringIndex + 1) * this.rowHeight;
    return { ...this.columnsRect(fret), y, height: this.rowHeight };
  }

  rulerRect(column: number): Rect {
    return { ...this.columnsRect(column), y: this.top - RULER_HEIGHT, height: RULER_HEIGHT };
  }

  isOnRuler(y: number): boolean {
    return y < this.top && y >= this.top - RULER_HEIGHT;
  }

  /** Whether a finger that lands here plays. Above the area lies the top bar. */
  isWithinReach({ x, y }: Point): boolean {
    return y >= 0 && x >= -SIDE_REACH && x <= this.size.width + SIDE_REACH;
  }

  /** In the open column (with a capo, the capo's own) or just outside it, or on its label, but not on a fret. */
  isByOpenColumn({ x, y }: Point): boolean {
    const { capo } = this.instrument;
    const isBeside = y >= this.top - RULER_HEIGHT && y <= this.top + this.boardHeight + SIDE_REACH;
    return isBeside && this.columnAt(x) <= capo && this.columnNear(x, capo, SIDE_REACH) === capo;
  }

  /** The column at `x`, or the `held` one until `x` is more than `slack` points outside it. */
  columnNear(x: number, held: number, slack: number): number {
    const isNear = held === this.columnAt(x - slack) || held === this.columnAt(x + slack);
    return isNear ? held : this.columnAt(x);
  }

  /** Negative before the open column; the strum zone has no far end. */
  columnAt(x: number): number {
    const fromHead = this.mirror(x);
    if (fromHead < this.openWidth) return fromHead < 0 ? -1 : 0;
    return Math.min(1 + Math.floor((fromHead - this.openWidth) / this.fretWidth), this.strumColumn);
  }

  /** The index of the string at `y`, or the `held` one until `y` is more than `slack` points off it. */
  stringNear(y: number, held: number, slack: number): number {
    const isNear = held === this.stringAt(y - slack) || held === this.stringAt(y + slack);
    return isNear ? held : this.stringAt(y);
  }

  /** Off the board it is the index of no string, but the bottom one reaches a little below it. */
  stringAt(y: number): number {
    const rows = this.rowsAt(y);
    return rows < 0 && this.rowsAt(y - SIDE_REACH) >= 0 ? 0 : Math.floor(rows);
  }

  /** In rows up from the board's lower edge: string `i` lies at `i + 0.5`. */
  rowsAt(y: number): number {
    return (this.top + this.boardHeight - y) / this.rowHeight;
  }

  /** The only place that knows about left-handed play. */
  private mirror(x: number): number {
    return this.instrument.leftHanded ? this.size.width - x : x;
  }
}

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const inset = ({ x, y, width, height }: Rect, by: number): Rect => ({
  x: x + by,
  y: y + by,
  width: width - 2 * by,
  height: height - 2 * by,
});
