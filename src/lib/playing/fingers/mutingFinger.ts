import { clamp } from "es-toolkit";
import type { Point } from "../neckGeometry";
import type { PlayedNeck } from "../playedNeck";
import type { Finger } from "./finger";

/** Damps its string and all below. Only its place across the neck counts, and it cannot fall off. */
export class MutingFinger implements Finger {
  private stringIndex?: number;

  constructor(private readonly neck: PlayedNeck) {}

  moveTo({ y }: Point): void {
    const { neck, stringIndex = neck.geometry.stringAt(y) } = this;
    this.stringIndex = clamp(neck.stringFrom(stringIndex, y), 0, neck.strings.length - 1);
    this.muteUpTo(this.stringIndex);
  }

  lift(): void {
    this.muteUpTo(-1);
  }

  private muteUpTo(top: number): void {
    this.neck.strings.forEach((string, index) => string.setMutedBy(this, index <= top));
  }
}
