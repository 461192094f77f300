import type { AudioEngine } from "@/audio/types";
import { OCTAVE, pitchClass } from "@/lib/theory/pitch";
import { schedule } from "./schedule";

/** E2: the lower of the two strings lies within an octave of it. */
const LOWEST_MIDI = 40;
/** The strings take turns, so that one is fresh while the other fades. */
const TURN_SECONDS = 1;

/**
 * Keeps a pitch class sounding in two low octaves, on the drone's guitar, until the output is
 * lost. Returns a function that stops it.
 */
export function holdRoot(engine: AudioEngine, root: number, onLost?: () => void): () => void {
  const guitar = engine.drone;
  const lowMidi = LOWEST_MIDI + pitchClass(root - LOWEST_MIDI);
  const midis = [lowMidi, lowMidi + OCTAVE];

  function playBeat(beat: number, at: number): number {
    const strings = beat === 0 ? [1, 0] : [beat % 2];
    for (const string of strings) guitar.noteOn(string, midis[string], { at });
    return TURN_SECONDS;
  }

  return schedule(engine, guitar, {
    midis,
    beatCount: Infinity,
    leadSeconds: 0,
    playBeat,
    onEnd: onLost,
  });
}
