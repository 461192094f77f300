import { clamp } from "es-toolkit";
import type { Cell } from "@/lib/instrument/instrument";
import type { Point } from "../neckGeometry";
import type { PlayedNeck } from "../playedNeck";
import { Press } from "../press";
import type { Finger } from "./finger";

/** Presses one string at a time, or none while it is off the frets. */
export class FrettingFinger implements Finger {
  press?: Press;
  /** Once it has changed string, it bends no more. */
  private hasSwept = false;

  constructor(private readonly neck: PlayedNeck) {}

  moveTo(point: Point, timeMs: number): void {
    const { neck, press } = this;
    if (!press) {
      const stringIndex = neck.geometry.stringAt(point.y);
      return this.land({ stringIndex, fret: neck.geometry.columnAt(point.x) }, point);
    }
    const { stringIndex, fret } = press;
    const sweeps = press.isOpen || this.hasSwept;
    if (sweeps ? neck.stringFrom(stringIndex, point.y) !== stringIndex : press.slipsAt(point.y)) {
      this.sweepOneString(press, point);
      return this.moveTo(point, timeMs);
    }
    press.moveTo(point, timeMs, !sweeps);
    const string = neck.strings[stringIndex];
    if (!neck.isPlayable(press.fret)) this.lift();
    else if (press.fret !== fret && neck.hands === "one" && !string.isRinging) string.tap(press);
    else string.follow(press);
  }

  lift(): void {
    const { press } = this;
    this.press = undefined;
    if (press) this.neck.strings[press.stringIndex].lift(press);
  }

  private land(cell: Cell, point: Point): void {
    const { neck } = this;
    const string = neck.strings[cell.stringIndex];
    if (!string || !neck.isPlayable(cell.fret)) return;
    const press: Press = new Press(neck, cell, point, () => string.follow(press));
    this.press = press;
    if (neck.hands === "one") string.tap(press);
    else string.press(press);
  }

  /** The finger lands where its way to `to` crosses the next string. */
  private sweepOneString(press: Press, to: Point): void {
    const { neck } = this;
    const { anchor } = press;
    const [fromRows, toRows] = [neck.geometry.rowsAt(anchor.y), neck.geometry.rowsAt(to.y)];
    const stringIndex = press.stringIndex + Math.sign(toRows - press.stringIndex);
    const part = clamp((stringIndex + 0.5 - fromRows) / (toRows - fromRows) || 0, 0, 1);
    const point = {
      x: anchor.x + (to.x - anchor.x) * part,
      y: anchor.y + (to.y - anchor.y) * part,
    };
    press.slipBack();
    neck.strings[press.stringIndex].follow(press);
    this.lift();
    this.hasSwept = true;
    this.land({ stringIndex, fret: neck.columnFrom(press.fret, point.x) }, point);
  }
}
