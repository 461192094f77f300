import { peak, type Spectrum, spectrum } from "../signal";

const ONSET_SHARE_OF_PEAK = 0.1;
const ZERO_PADDING = 4;

/** One mono note, at any gain. */
export interface Note {
  samples: Float32Array;
  sampleRate: number;
  /** The frame from which all times are counted. */
  onset: number;
}

export function noteOf(samples: Float32Array, sampleRate: number): Note {
  const top = peak(samples);
  if (!(top > 0 && Number.isFinite(top))) throw new RangeError("The note is silent or not finite");
  const onset = samples.findIndex((value) => Math.abs(value) >= ONSET_SHARE_OF_PEAK * top);
  return { samples, sampleRate, onset };
}

/** A stretch of the note, timed from its onset, with silence where the note does not reach. */
export function excerpt(note: Note, fromMs: number, toMs: number): Float32Array {
  const framesIn = (ms: number): number => Math.round((ms * note.sampleRate) / 1000);
  const start = note.onset + framesIn(fromMs);
  const stretch = new Float32Array(framesIn(toMs - fromMs));
  const heard = note.samples.subarray(Math.max(start, 0), start + stretch.length);
  stretch.set(heard, Math.max(-start, 0));
  return stretch;
}

export function spectrumOf(note: Note, fromMs: number, toMs: number): Spectrum {
  return spectrum(excerpt(note, fromMs, toMs), note.sampleRate, { padding: ZERO_PADDING });
}
