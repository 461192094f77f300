import { engine } from "@/audio";
import { type InstrumentSetup, openNote } from "@/lib/instrument";
import { OPEN_STRING_MIDI } from "@/lib/limits";
import { TAP_STRENGTH } from "@/lib/playingRules";
import { activeInstrument, useSaved } from "@/store/saved";
import { stopListening } from "./listening";

/** Root, fifth and octave. */
const POWER_CHORD = [0, 7, 12];
const STRUM_GAP_SECONDS = 0.015;

/** On the active instrument's lowest open note, however many strings it has. */
export function playPowerChord(): void {
  stopListening();
  const instrument = activeInstrument(useSaved.getState());
  const lowest = instrument.tuning.indexOf(Math.min(...instrument.tuning));
  // Kept within the samples' range, which ends an octave above the highest open string.
  const root = Math.min(openNote(instrument, lowest).midi, OPEN_STRING_MIDI.max);
  const now = engine.now();
  POWER_CHORD.forEach((interval, i) =>
    engine.noteOn(i, root + interval, { strength: TAP_STRENGTH, at: now + i * STRUM_GAP_SECONDS }),
  );
}

/** An open string of an instrument that need not be active, or saved. */
export function playOpenString(draft: InstrumentSetup, stringIndex: number): void {
  const { midi } = openNote(draft, stringIndex);
  engine.noteOn(stringIndex, midi, { sound: draft.sound, strength: TAP_STRENGTH });
}
