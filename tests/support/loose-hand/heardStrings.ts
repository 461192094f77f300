import { noop } from "es-toolkit";
import type { Fingering, Strings } from "@/lib/playing/strings";

/** In cents above MIDI note 0. */
export interface Pitch {
  /** With its bend. */
  note: number;
  vibrato: number;
}

/** Strings that only tell their pitch, light enough for thousands of licks. They never die away. */
export class HeardStrings implements Strings {
  readonly ringing = new Map<number, Pitch>();
  readonly plucks: { stringIndex: number; midi: number }[] = [];
  /** Every note that was fretted, for however short a time. */
  readonly midis = new Set<number>();
  readonly anticipate = noop;
  readonly mute = this.noteOff;

  constructor(readonly now: () => number) {}

  noteOn(stringIndex: number, midi: number, fingering: Fingering): void {
    this.plucks.push({ stringIndex, midi });
    this.sound(stringIndex, midi, fingering);
  }

  retune(stringIndex: number, midi: number, fingering: Fingering): void {
    if (this.isRinging(stringIndex)) this.sound(stringIndex, midi, fingering);
  }

  noteOff(stringIndex: number): void {
    this.ringing.delete(stringIndex);
  }

  isRinging(stringIndex: number): boolean {
    return this.ringing.has(stringIndex);
  }

  releaseAll(): void {
    this.ringing.clear();
  }

  private sound(
    stringIndex: number,
    midi: number,
    { bendCents, vibratoCents = 0 }: Fingering,
  ): void {
    this.midis.add(midi);
    this.ringing.set(stringIndex, { note: 100 * midi + bendCents, vibrato: vibratoCents });
  }
}
