import type { AudioEngine } from "@/audio/types";
import { type InstrumentSetup, openNote } from "@/lib/instrument/instrument";
import { OPEN_STRING_MIDI } from "@/lib/instrument/limits";
import { TAP_STRENGTH } from "@/lib/playing/playingRules";
import { activeInstrument, useSaved } from "@/store/saved";
import { handStringsTo } from "@/store/live";

/** Root, fifth and octave. */
const POWER_CHORD = [0, 7, 12];
const STRUM_GAP_SECONDS = 0.015;

/** The sounds that buttons make: Try and Test. */
export class Previews {
  constructor(private readonly engine: AudioEngine) {}

  /** On the active instrument's lowest open note, however many strings it has. */
  playPowerChord(): void {
    handStringsTo("player");
    const instrument = activeInstrument(useSaved.getState());
    const lowest = instrument.tuning.indexOf(Math.min(...instrument.tuning));
    // Kept within the samples' range, which ends an octave above the highest open string.
    const root = Math.min(openNote(instrument, lowest).midi, OPEN_STRING_MIDI.max);
    const now = this.engine.now();
    POWER_CHORD.forEach((interval, i) =>
      this.engine.noteOn(i, root + interval, {
        strength: TAP_STRENGTH,
        at: now + i * STRUM_GAP_SECONDS,
      }),
    );
  }

  /** An open string of an instrument that need not be active, or saved. */
  playOpenString(draft: InstrumentSetup, stringIndex: number): void {
    const { midi } = openNote(draft, stringIndex);
    this.engine.noteOn(stringIndex, midi, { sound: draft.sound, strength: TAP_STRENGTH });
  }

  silence(): void {
    this.engine.releaseAll();
  }
}
