import { memoize } from "es-toolkit";
import FFT from "fft.js";

const ONSET_SHARE_OF_PEAK = 0.1;
const ZERO_PADDING = 4;

/** One mono note, at any gain. */
export interface Note {
  samples: Float32Array;
  sampleRate: number;
}

export interface PowerSpectrum {
  /** Scaled so that the bins add up to the stretch's mean square. */
  powers: Float64Array;
  binHz: number;
}

const fftOfSize = memoize((size: number) => new FFT(size));

export const peak = (s: Float32Array): number => s.reduce((a, v) => Math.max(a, Math.abs(v)), 0);
export const powerDb = (power: number): number => 10 * Math.log10(power);

export function framesIn(ms: number, sampleRate: number): number {
  return Math.round((ms * sampleRate) / 1000);
}

/** The frame from which all times are counted. */
export function onsetFrame(samples: Float32Array): number {
  const top = peak(samples);
  if (!(top > 0 && Number.isFinite(top))) throw new RangeError("The note is silent or not finite");
  return samples.findIndex((value) => Math.abs(value) >= ONSET_SHARE_OF_PEAK * top);
}

/** The Hann spectrum of a stretch, with silence assumed outside the note. */
export function spectrumAfterOnset(note: Note, fromMs: number, toMs: number): PowerSpectrum {
  const start = onsetFrame(note.samples) + framesIn(fromMs, note.sampleRate);
  const length = framesIn(toMs - fromMs, note.sampleRate);
  const size = 2 ** Math.ceil(Math.log2(ZERO_PADDING * length));
  const windowed = new Float64Array(size);
  let windowEnergy = 0;
  for (let i = 0; i < length; i++) {
    const weight = 0.5 - 0.5 * Math.cos((2 * Math.PI * i) / length);
    windowed[i] = weight * (note.samples[start + i] ?? 0);
    windowEnergy += weight ** 2;
  }
  const complex = new Float64Array(2 * size);
  fftOfSize(size).realTransform(complex, windowed);
  const powers = new Float64Array(size / 2 + 1);
  for (let bin = 0; bin < powers.length; bin++) {
    powers[bin] = (2 * (complex[2 * bin] ** 2 + complex[2 * bin + 1] ** 2)) / (size * windowEnergy);
  }
  return { powers, binHz: note.sampleRate / size };
}

export function binsBetween(spectrum: PowerSpectrum, lowHz: number, highHz: number): Float64Array {
  const { powers, binHz } = spectrum;
  return powers.subarray(Math.ceil(lowHz / binHz), Math.ceil(highHz / binHz));
}

export function powerBetween(spectrum: PowerSpectrum, lowHz: number, highHz: number): number {
  let total = 0;
  for (const power of binsBetween(spectrum, lowHz, highHz)) total += power;
  return total;
}
