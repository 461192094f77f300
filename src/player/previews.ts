import type { AudioEngine } from "@/audio/types";
import { type InstrumentSetup, openNote } from "@/lib/instrument/instrument";
import { TAP_STRENGTH } from "@/lib/playing/playedString";
import { schedule } from "./schedule";

/** A3, E4 and A4: low enough for fuzz to growl, and high enough for a phone's speaker. */
const POWER_CHORD = [57, 64, 69];
const STRUM_GAP_SECONDS = 0.015;
const HOLD_SECONDS = 0.12;

/** The sounds that buttons make, Try and Test, on a guitar of their own. */
export class Previews {
  private stopChord?: () => void;

  constructor(private readonly engine: AudioEngine) {}

  /** A short stab, which leaves room for repeats and tails. */
  playPowerChord(): void {
    const guitar = this.engine.previews;
    this.stopChord?.();
    this.stopChord = schedule(this.engine, guitar, {
      midis: POWER_CHORD,
      beatCount: 1,
      leadSeconds: 0,
      playBeat(_, at) {
        POWER_CHORD.forEach((midi, i) => {
          guitar.noteOn(i, midi, { strength: TAP_STRENGTH, at: at + i * STRUM_GAP_SECONDS });
          guitar.noteOff(i, at + HOLD_SECONDS);
        });
        return HOLD_SECONDS;
      },
    });
  }

  /** An open string of an instrument that need not be active, or saved. */
  playOpenString(draft: InstrumentSetup, stringIndex: number): void {
    // A button is a finished gesture, so an output that stays silent now has failed.
    void this.engine.start();
    const { midi } = openNote(draft, stringIndex);
    this.engine.previews.noteOn(stringIndex, midi, { sound: draft.sound, strength: TAP_STRENGTH });
  }

  /** For a screen that is left: nothing of its buttons sounds on, or is waited for. */
  silence(): void {
    this.stopChord?.();
    this.engine.previews.releaseAll();
  }
}
