import type { Guitar } from "@/audio/types";
import { OCTAVE, pitchClass } from "@/lib/theory/pitch";
import { later } from "./later";

/** E2: the lower of the two strings lies within an octave of it. */
const LOWEST_MIDI = 40;
const PLUCK_EVERY_MS = 2000;

/** Keeps a pitch class sounding in two low octaves. Returns a function that stops it. */
export function holdRoot(guitar: Guitar, root: number): () => void {
  const lowMidi = LOWEST_MIDI + pitchClass(root - LOWEST_MIDI);
  const pluck = (string: number): void => guitar.noteOn(string, lowMidi + string * OCTAVE);
  let callOff: () => void;
  // The strings take turns, so that one is fresh while the other fades.
  function pluckInTurn(string: number): void {
    pluck(string);
    callOff = later(() => pluckInTurn(1 - string), PLUCK_EVERY_MS / 2);
  }
  pluck(1);
  pluckInTurn(0);
  return () => {
    callOff();
    guitar.releaseAll();
  };
}
