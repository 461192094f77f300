import { range } from "es-toolkit";
import type { Hands } from "@/lib/instrument/hands";
import type { Cell } from "@/lib/instrument/instrument";
import { Bend } from "./bend";
import type { NeckGeometry, Point } from "./neckGeometry";
import type { PlayedString, Stop } from "./playedString";

export interface StringBend {
  /** Counted from the nut. */
  fret: number;
  cents: number;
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

type Press = Stop & Cell & { kind: "press"; bend: Bend };
type Mute = Cell & { kind: "mute" };
type Barre = Stop & { kind: "barre" };
type Grip = Press | Mute | Barre;

/** How far past a fret wire a finger must go, so that resting on one does not flutter. */
const FRET_SLACK_POINTS = 6;
/** A bending finger moves in an arc. */
const BENT_FRET_SLACK_POINTS = 12;
const STRING_SLACK_ROWS = 0.25;
/** This many fingers on the frets are a chord, which must stay in tune. */
const CHORD_FINGERS = 3;

/** Turns the places of the fingers on the neck into presses, bends, barres and mutes. */
export class FrettingHand {
  private readonly grips = new Map<number, Grip>();

  constructor(
    private readonly geometry: NeckGeometry,
    private readonly strings: PlayedString[],
    private readonly hands: Hands,
  ) {}

  get held(): Held {
    const grips = [...this.grips.values()];
    const presses = grips.filter((grip) => grip.kind === "press");
    const bent = presses.filter(
      (press) => press.bendCents > 0 && this.strings[press.stringIndex].stopper === press,
    );
    return {
      cells: presses.map(({ stringIndex, fret }) => ({ stringIndex, fret })),
      barreFrets: grips.filter(({ kind }) => kind === "barre").map(({ fret }) => fret),
      mutedStrings: range(this.strings.length).filter((index) => this.strings[index].isMuted),
      bends: Object.fromEntries(
        bent.map(({ stringIndex, fret, bend }) => [
          stringIndex,
          { fret, cents: bend.cents, push: bend.push },
        ]),
      ),
    };
  }

  /** For a finger that lands or moves anywhere but on the fret numbers. */
  placeFinger(finger: number, point: Point, timeMs: number): void {
    const from = this.grips.get(finger) as Press | Mute | undefined;
    if (from?.kind === "press") {
      if (this.canBend(from)) from.bend.moveTo(point.y, timeMs);
      else from.bend.holdStill(point.y);
    }
    const to = this.cellUnder(point, from);
    if (!to) return this.lift(finger);
    if (this.hands === "two" && to.fret === this.geometry.instrument.capo) {
      return this.mute(finger, to);
    }
    if (from?.kind !== "press" || from.stringIndex !== to.stringIndex) {
      return this.press(finger, {
        ...to,
        kind: "press",
        bendCents: 0,
        bend: new Bend(point.y, timeMs),
      });
    }
    const string = this.strings[to.stringIndex];
    const isNewFret = to.fret !== from.fret;
    if (isNewFret) from.bend.restart(point.y, timeMs);
    from.fret = to.fret;
    from.bendCents = from.bend.cents;
    if (isNewFret && this.hands === "one" && !string.isRinging) string.tap(from);
    else string.follow();
  }

  /** Only the place along the neck counts, so that the finger may drift off its number. */
  placeBarre(finger: number, x: number): void {
    const from = this.grips.get(finger);
    const fret = this.geometry.columnNear(x, from?.fret, FRET_SLACK_POINTS);
    const { capo, fretCount } = this.geometry.instrument;
    if (fret <= capo || fret > fretCount) return this.lift(finger);
    if (!from) return this.press(finger, { kind: "barre", fret, bendCents: 0 });
    from.fret = fret;
    for (const string of this.strings) string.follow();
  }

  lift(finger: number): void {
    const grip = this.grips.get(finger);
    if (!grip) return;
    this.grips.delete(finger);
    if (grip.kind === "mute") this.applyMutes();
    else for (const string of this.stringsUnder(grip)) string.lift(grip);
  }

  /** Forgets the fingers, without a sound. */
  clear(): void {
    this.grips.clear();
    for (const string of this.strings) string.clear();
  }

  private press(finger: number, grip: Press | Barre): void {
    this.lift(finger);
    this.grips.set(finger, grip);
    for (const string of this.stringsUnder(grip)) {
      if (this.hands === "one") string.tap(grip);
      else string.press(grip);
    }
    for (const other of this.grips.values()) {
      if (other.kind !== "press" || this.canBend(other)) continue;
      other.bend.holdStill();
      other.bendCents = 0;
      this.strings[other.stringIndex].follow();
    }
  }

  private mute(finger: number, cell: Cell): void {
    if (this.grips.get(finger)?.kind !== "mute") this.lift(finger);
    this.grips.set(finger, { ...cell, kind: "mute" });
    this.applyMutes();
  }

  private applyMutes(): void {
    const mutes = [...this.grips.values()].filter((grip) => grip.kind === "mute");
    this.strings.forEach((string, index) =>
      string.setMuted(mutes.some(({ stringIndex }) => index <= stringIndex)),
    );
  }

  private stringsUnder(grip: Press | Barre): PlayedString[] {
    return grip.kind === "barre" ? this.strings : [this.strings[grip.stringIndex]];
  }

  private canBend(press: Press): boolean {
    const isOnFrets = ({ fret }: Grip): boolean => fret > this.geometry.instrument.capo;
    return isOnFrets(press) && [...this.grips.values()].filter(isOnFrets).length < CHORD_FINGERS;
  }

  /** A finger keeps its string and its fret until it is clearly past their edges. */
  private cellUnder({ x, y }: Point, held?: Press | Mute): Cell | undefined {
    const { geometry } = this;
    const bend = held?.kind === "press" ? held.bend : undefined;
    const rows = geometry.rowsAt(y);
    const keepsString =
      held &&
      (bend?.keepsString || Math.abs(rows - held.stringIndex - 0.5) < 0.5 + STRING_SLACK_ROWS);
    const stringIndex = keepsString ? held.stringIndex : Math.floor(rows);
    const fret = geometry.columnNear(
      x,
      held?.fret,
      bend?.cents ? BENT_FRET_SLACK_POINTS : FRET_SLACK_POINTS,
    );
    const { capo, fretCount } = geometry.instrument;
    return this.strings[stringIndex] && fret >= capo && fret <= fretCount
      ? { stringIndex, fret }
      : undefined;
  }
}
