import type { AudioEngine } from "@/audio/types";
import { type InstrumentSetup, openNote } from "@/lib/instrument/instrument";
import { TAP_STRENGTH } from "@/lib/playing/playedString";

/** A3, E4 and A4: low enough for fuzz to growl, and high enough for a phone's speaker. */
const POWER_CHORD = [57, 64, 69];
const STRUM_GAP_SECONDS = 0.015;
const HOLD_SECONDS = 0.12;

/** The sounds that buttons make: Try and Test. */
export class Previews {
  constructor(private readonly engine: AudioEngine) {}

  /** A short stab, which leaves room for repeats and tails. */
  playPowerChord(): void {
    this.wake();
    const now = this.engine.now();
    POWER_CHORD.forEach((midi, i) => {
      this.engine.noteOn(i, midi, { strength: TAP_STRENGTH, at: now + i * STRUM_GAP_SECONDS });
      this.engine.noteOff(i, now + HOLD_SECONDS);
    });
  }

  /** An open string of an instrument that need not be active, or saved. */
  playOpenString(draft: InstrumentSetup, stringIndex: number): void {
    this.wake();
    const { midi } = openNote(draft, stringIndex);
    this.engine.noteOn(stringIndex, midi, { sound: draft.sound, strength: TAP_STRENGTH });
  }

  silence(): void {
    this.engine.releaseAll();
  }

  /** A button is a finished gesture, so an output that stays silent now has failed. */
  private wake(): void {
    if (!this.engine.isRunning()) void this.engine.start();
  }
}
