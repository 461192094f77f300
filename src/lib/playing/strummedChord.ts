import type { Strings } from "./strings";

/** So many strings, struck within this time, are a chord. A note picked after them is not. */
const CHORD = { strings: 3, seconds: 0.25 };
/** Longer than the gap between the strokes of a rhythm, which shake the phone under the fingers. */
const SHAKY_SECONDS = 0.5;

/** Tells whether a chord has just been strummed over one finger. What came before it landed does not count. */
export class StrummedChord {
  /** By string index, on the audio clock. */
  private readonly struckAt: number[] = [];
  private shakyUntil = -Infinity;

  constructor(private readonly clock: Pick<Strings, "now">) {}

  get isJustStrummed(): boolean {
    return this.clock.now() < this.shakyUntil;
  }

  add(stringIndex: number): void {
    const now = this.clock.now();
    this.struckAt[stringIndex] = now;
    const recent = this.struckAt.filter((at) => now - at < CHORD.seconds);
    if (recent.length >= CHORD.strings) this.shakyUntil = now + SHAKY_SECONDS;
  }
}
