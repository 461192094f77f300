import type { Point } from "../neckGeometry";
import type { PlayedNeck } from "../playedNeck";
import type { Stop } from "../playedString";
import type { Finger } from "./finger";

/** Stops every string. Only its place along the neck counts, so it may drift off its number. */
export class BarreFinger implements Finger {
  barre?: Stop;

  constructor(private readonly neck: PlayedNeck) {}

  moveTo({ x }: Point): void {
    const { neck, barre } = this;
    const fret = barre ? neck.columnFrom(barre.fret, x) : neck.geometry.columnAt(x);
    if (!neck.isPlayable(fret)) return this.lift();
    if (barre) {
      barre.fret = fret;
      for (const string of neck.strings) string.follow(barre);
    } else {
      this.barre = { fret, bendCents: 0, vibratoCents: 0 };
      for (const string of neck.strings) string.press(this.barre);
    }
  }

  lift(): void {
    const { barre } = this;
    this.barre = undefined;
    if (barre) for (const string of this.neck.strings) string.lift(barre);
  }
}
