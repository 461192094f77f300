import { sampleRootFor } from "../../../src/audio/samples/sampleRoots";
import { frequencyHz } from "../../../src/lib/theory/pitch";
import { type Note, noteOf } from "../../../tests/support/timbre/note";
import { SAMPLE_RATE } from "../units";

export const playbackRate = (midi: number): number =>
  frequencyHz(midi) / frequencyHz(sampleRootFor(midi));

/** A note made from its root's sample. Reading that at another rate is an ideal pitch shift. */
export const playedAt = (midi: number, sample: Float32Array): Note =>
  noteOf(sample, SAMPLE_RATE * playbackRate(midi));
