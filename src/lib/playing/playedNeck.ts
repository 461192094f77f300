import { range } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import type { NeckGeometry } from "./neckGeometry";
import { PlayedString } from "./playedString";
import type { Later, Strings } from "./strings";

/** How far past a fret wire a finger must go, so that resting on one does not flutter. */
const FRET_SLACK_POINTS = 6;
const STRING_SLACK_ROWS = 0.25;

/** What all fingers share: the strings, and where they can be held in this way of playing. */
export class PlayedNeck {
  readonly strings: PlayedString[];
  /** In Two hands the open column is for mutes. */
  private readonly lowestFret: number;

  constructor(
    readonly geometry: NeckGeometry,
    private readonly engine: Strings,
    readonly later: Later,
    readonly hands: Hands,
  ) {
    const { instrument } = geometry;
    this.strings = range(instrument.stringCount).map(
      (index) => new PlayedString(instrument, index, engine, later, hands),
    );
    this.lowestFret = instrument.capo + (hands === "two" ? 1 : 0);
  }

  get bentStringCount(): number {
    return this.strings.filter(({ stopper }) => stopper?.bendCents).length;
  }

  /** Seconds on the audio clock. */
  now(): number {
    return this.engine.now();
  }

  isPlayable(fret: number): boolean {
    return fret >= this.lowestFret && fret <= this.geometry.instrument.fretCount;
  }

  /** The column at `x`, for a finger that holds `fret`. */
  columnFrom(fret: number, x: number): number {
    const column = this.geometry.columnNear(x, fret, FRET_SLACK_POINTS);
    return this.hands === "two" ? Math.max(column, this.lowestFret) : column;
  }

  /** The string at `y`, for a finger that is on `stringIndex`. */
  stringFrom(stringIndex: number, y: number): number {
    return this.geometry.stringNear(y, stringIndex, STRING_SLACK_ROWS * this.geometry.rowHeight);
  }
}
