import type { Cell } from "@/lib/instrument/instrument";
import { Band } from "./band";
import { Bend } from "./bend";
import type { Point } from "./neckGeometry";
import type { PlayedNeck } from "./playedNeck";
import type { Stop } from "./playedString";
import type { Fingering } from "./strings";
import { StrummedChord } from "./strummedChord";
import { Vibrato } from "./vibrato";

/** How far a fingertip rolls from its anchor without meaning anything by it. */
const ROLL_POINTS = 14;
/** This far outside the band, the string slips from under the finger. */
const SLIP_POINTS = 90;

/** One finger on one string. Its fret, bend and vibrato follow from where it is. */
export class Press implements Stop, Cell {
  readonly stringIndex: number;
  fret: number;
  readonly chord: StrummedChord;
  private y: number;
  private readonly band: Band;
  private readonly bend: Bend;
  private readonly vibrato: Vibrato;

  constructor(
    private readonly neck: PlayedNeck,
    cell: Cell,
    /** Where it landed or entered its fret. A slide draws it along. */
    public anchor: Point,
    onVibratoEnd: () => void,
  ) {
    this.stringIndex = cell.stringIndex;
    this.fret = cell.fret;
    this.y = anchor.y;
    this.chord = new StrummedChord(neck);
    this.band = new Band(neck.geometry.cellRect(cell));
    this.band.takeIn(anchor.y, ROLL_POINTS);
    this.bend = new Bend(this.band, anchor.y);
    this.vibrato = new Vibrato(this.bend, anchor, neck.later, () => {
      this.bend.steadyAt(this.y);
      onVibratoEnd();
    });
  }

  get bendCents(): number {
    return this.bend.cents;
  }

  get passing(): Fingering["passing"] {
    return this.bend.passing;
  }

  get vibratoCents(): number {
    const { cents } = this.vibrato;
    return cents === 0 || this.isOpen || this.chord.isJustStrummed ? 0 : cents;
  }

  /** The string follows the finger, but not onto the top bar. */
  get push(): number {
    return this.band.pushAt(Math.max(this.y, 0));
  }

  get isOpen(): boolean {
    return this.fret === this.neck.geometry.instrument.capo;
  }

  slipsAt(y: number): boolean {
    return this.band.pointsOutside(y) >= SLIP_POINTS;
  }

  moveTo(point: Point, timeMs: number, mayBend: boolean): void {
    if (!mayBend) this.band.takeIn(point.y, 0);
    this.slideTo(point);
    this.y = point.y;
    this.vibrato.moveTo(point, timeMs);
    const { swing } = this.vibrato;
    if (swing) this.bend.rockIn(swing);
    else this.bend.moveTo(point.y, timeMs, this.neck.bentStringCount < 2);
  }

  /** The string leaves the finger, and is straight again. */
  slipBack(): void {
    this.y = this.anchor.y;
    this.bend.steadyAt(this.y);
    this.vibrato.stop();
  }

  private slideTo(point: Point): void {
    const dx = point.x - this.anchor.x;
    const dy = point.y - this.anchor.y;
    if (Math.abs(dx) <= Math.max(ROLL_POINTS, Math.abs(dy))) return;
    const fret = this.neck.columnFrom(this.fret, point.x);
    if (fret !== this.fret) {
      this.fret = fret;
      this.anchor = point;
      this.vibrato.restartAt(point.x);
    } else if (this.band.pointsOutside(this.y) <= 0) {
      // So a climb stays in tune on a wide fret, and a bend's lean counts from where the slide ends.
      const behind = ROLL_POINTS / Math.abs(dx);
      this.anchor = { x: point.x - dx * behind, y: point.y - dy * behind };
    }
    this.band.takeIn(this.anchor.y, ROLL_POINTS);
  }
}
