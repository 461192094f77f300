import { clamp, range } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import type { Cell } from "@/lib/instrument/instrument";
import type { NeckGeometry, Point } from "./neckGeometry";
import type { PlayedString, Stop } from "./playedString";
import { type Hand, Press } from "./press";
import type { Later } from "./strings";

export interface StringBend {
  /** Counted from the nut. */
  fret: number;
  /** In points; down the screen is positive. */
  push: number;
}

/** What the screen shows of the hand. */
export interface Held {
  cells: Cell[];
  barreFrets: number[];
  mutedStrings: number[];
  /** By string index. */
  bends: Partial<Record<number, StringBend>>;
}

export const NOTHING_HELD: Held = { cells: [], barreFrets: [], mutedStrings: [], bends: {} };

/** How far past a fret wire a finger must go, so that resting on one does not flutter. */
const FRET_SLACK_POINTS = 6;
const STRING_SLACK_ROWS = 0.25;
const CHORD_STRINGS = 3;

/** Turns the places of the fingers on the neck into presses, barres and mutes, each by its id. */
export class FrettingHand implements Hand {
  private readonly presses = new Map<number, Press>();
  private readonly barres = new Map<number, Stop>();
  /** The index of the top string that each damps. */
  private readonly mutes = new Map<number, number>();
  /** Fingers that have changed string, and so bend no more. */
  private readonly sweepers = new Set<number>();
  /** Since a finger last landed. They are part of its chord, unlike those left ringing before. */
  private readonly strummed = new Set<PlayedString>();
  /** In Two hands the open column is for mutes. */
  private readonly lowestFret: number;

  constructor(
    readonly geometry: NeckGeometry,
    private readonly strings: PlayedString[],
    readonly later: Later,
    private readonly hands: Hands,
  ) {
    this.lowestFret = geometry.instrument.capo + (hands === "two" ? 1 : 0);
  }

  get held(): Held {
    const presses = [...this.presses.values()];
    const bent = presses.filter(
      (press) => press.push !== 0 && this.strings[press.stringIndex].stopper === press,
    );
    return {
      cells: presses.map(({ stringIndex, fret }) => ({ stringIndex, fret })),
      barreFrets: [...this.barres.values()].map(({ fret }) => fret),
      mutedStrings: range(this.strings.length).filter((index) => this.strings[index].isMuted),
      bends: Object.fromEntries(
        bent.map(({ stringIndex, fret, push }) => [stringIndex, { fret, push }]),
      ),
    };
  }

  holdsChord(): boolean {
    const inChord = (string: PlayedString): boolean =>
      string.isHeld || (this.strummed.has(string) && string.isRinging);
    return this.strings.filter(inChord).length >= CHORD_STRINGS;
  }

  addToChord(strummed: PlayedString): void {
    this.strummed.add(strummed);
  }

  columnFrom(fret: number, x: number): number {
    const column = this.geometry.columnNear(x, fret, FRET_SLACK_POINTS);
    return this.hands === "two" ? Math.max(column, this.lowestFret) : column;
  }

  placeFinger(id: number, point: Point, timeMs: number): void {
    const { geometry } = this;
    const press = this.presses.get(id);
    if (!press) {
      const stringIndex = Math.floor(geometry.rowsAt(point.y));
      return this.land(id, { stringIndex, fret: geometry.columnAt(point.x) }, point);
    }
    const { stringIndex, fret } = press;
    const sweeps = press.isOpen || this.sweepers.has(id);
    if (sweeps ? this.stringFrom(stringIndex, point.y) !== stringIndex : press.slipsAt(point.y)) {
      this.sweepOneString(id, press, point);
      return this.placeFinger(id, point, timeMs);
    }
    press.moveTo(point, timeMs, !sweeps);
    const string = this.strings[stringIndex];
    if (!this.isPlayable(press.fret)) this.liftPress(id);
    else if (press.fret !== fret && this.hands === "one" && !string.isRinging) string.tap(press);
    else string.follow(press);
  }

  /** Only the place along the neck counts, so that the finger may drift off its number. */
  placeBarre(id: number, x: number): void {
    const held = this.barres.get(id);
    const fret = held ? this.columnFrom(held.fret, x) : this.geometry.columnAt(x);
    if (!this.isPlayable(fret)) return this.lift(id);
    if (held) {
      held.fret = fret;
      for (const string of this.strings) string.follow(held);
    } else {
      const barre = { fret, bendCents: 0, vibratoCents: 0 };
      this.barres.set(id, barre);
      for (const string of this.strings) string.press(barre);
    }
  }

  /** Only the place across the neck counts, and the finger cannot fall off the board. */
  placeMute(id: number, y: number): void {
    this.mutes.set(id, clamp(this.stringFrom(this.mutes.get(id), y), 0, this.strings.length - 1));
    this.applyMutes();
  }

  lift(id: number): void {
    this.liftPress(id);
    this.sweepers.delete(id);
    const barre = this.barres.get(id);
    this.barres.delete(id);
    if (barre) for (const string of this.strings) string.lift(barre);
    if (this.mutes.delete(id)) this.applyMutes();
  }

  /** Takes every finger away at once, so that none pulls off. */
  letGo(): void {
    for (const press of this.presses.values()) press.endVibrato();
    for (const fingers of [this.presses, this.barres, this.mutes, this.sweepers]) fingers.clear();
    for (const string of this.strings) string.letGo();
  }

  private land(id: number, cell: Cell, point: Point): void {
    const string = this.strings[cell.stringIndex];
    if (!string || !this.isPlayable(cell.fret)) return;
    const press: Press = new Press(this, cell, point, () => string.follow(press));
    this.presses.set(id, press);
    this.strummed.clear();
    if (this.hands === "one") string.tap(press);
    else string.press(press);
  }

  private liftPress(id: number): void {
    const press = this.presses.get(id);
    if (!press) return;
    this.presses.delete(id);
    press.endVibrato();
    this.strings[press.stringIndex].lift(press);
  }

  /** The finger lands where its way to `to` crosses the next string. */
  private sweepOneString(id: number, press: Press, to: Point): void {
    const { anchor } = press;
    const [fromRows, toRows] = [this.geometry.rowsAt(anchor.y), this.geometry.rowsAt(to.y)];
    const stringIndex = press.stringIndex + Math.sign(toRows - press.stringIndex);
    const part = clamp((stringIndex + 0.5 - fromRows) / (toRows - fromRows) || 0, 0, 1);
    const point = {
      x: anchor.x + (to.x - anchor.x) * part,
      y: anchor.y + (to.y - anchor.y) * part,
    };
    press.slipBack();
    this.strings[press.stringIndex].follow(press);
    this.liftPress(id);
    this.sweepers.add(id);
    this.land(id, { stringIndex, fret: this.columnFrom(press.fret, point.x) }, point);
  }

  private applyMutes(): void {
    const top = Math.max(...this.mutes.values());
    this.strings.forEach((string, index) => string.setMuted(index <= top));
  }

  private isPlayable(fret: number): boolean {
    return fret >= this.lowestFret && fret <= this.geometry.instrument.fretCount;
  }

  /** The string at `y`, or the `held` one until the finger is clearly in another's row. */
  private stringFrom(held: number | undefined, y: number): number {
    const rows = this.geometry.rowsAt(y);
    const isNear = held !== undefined && Math.abs(rows - held - 0.5) < 0.5 + STRING_SLACK_ROWS;
    return isNear ? held : Math.floor(rows);
  }
}
