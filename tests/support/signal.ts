// Measurements of rendered sound, shared by the tests and the benchmarks.
import FFT from "fft.js";

export const decibels = (amplitude: number): number => 20 * Math.log10(amplitude);

export const powerDb = (power: number): number => 10 * Math.log10(power);

export const cents = (hz: number, referenceHz: number): number =>
  1200 * Math.log2(hz / referenceHz);

export const peak = (samples: Float32Array): number =>
  samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);

export const rms = (samples: Float32Array): number =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

export const between = (
  samples: Float32Array,
  sampleRate: number,
  fromSeconds: number,
  toSeconds: number,
): Float32Array =>
  samples.subarray(Math.round(fromSeconds * sampleRate), Math.round(toSeconds * sampleRate));

export const difference = (a: Float32Array, b: Float32Array): Float32Array =>
  a.map((sample, i) => sample - b[i]);

/** From -1 to 1, over the length of the first. */
export const correlation = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, sample, i) => sum + sample * b[i], 0) /
  (a.length * rms(a) * rms(b.subarray(0, a.length)));

export interface Spectrum {
  power: Float64Array;
  binHz: number;
}

export const hann = (position: number): number => 0.5 - 0.5 * Math.cos(2 * Math.PI * position);

/** The power spectrum, zero-padded to at least `padding` times the length. */
export function spectrum(
  samples: Float32Array,
  sampleRate: number,
  { window = hann, padding = 2 }: { window?: (position: number) => number; padding?: number } = {},
): Spectrum {
  const size = 2 ** Math.ceil(Math.log2(samples.length * padding));
  const input = new Float64Array(size);
  samples.forEach((sample, i) => (input[i] = sample * window(i / samples.length)));
  const output = new Float64Array(2 * size);
  new FFT(size).realTransform(output, input);
  const power = new Float64Array(size / 2).map(
    (_, bin) => output[2 * bin] ** 2 + output[2 * bin + 1] ** 2,
  );
  return { power, binHz: sampleRate / size };
}

export function binsBetween(
  { power, binHz }: Spectrum,
  lowHz: number,
  highHz: number,
): Float64Array {
  return power.subarray(Math.ceil(lowHz / binHz), Math.ceil(highHz / binHz));
}

export function bandPower(heard: Spectrum, lowHz: number, highHz: number): number {
  return binsBetween(heard, lowHz, highHz).reduce((sum, bin) => sum + bin, 0);
}

/** The strongest frequency within `semitones` of `nearHz`, interpolated between bins. */
export function peakHz({ power, binHz }: Spectrum, nearHz: number, semitones = 3): number {
  const spread = 2 ** (semitones / 12);
  let top = Math.floor(nearHz / spread / binHz);
  for (let bin = top; bin <= (nearHz * spread) / binHz; bin++) {
    if (power[bin] > power[top]) top = bin;
  }
  const [below, at, above] = [top - 1, top, top + 1].map((bin) => Math.log(power[bin]));
  return (top + (0.5 * (below - above)) / (below - 2 * at + above)) * binHz;
}

/** A second-order filter, whose coefficients are already divided by a0. */
export function biquad(
  samples: Float32Array,
  { forward: [b0, b1, b2], back: [a1, a2] }: { forward: number[]; back: number[] },
): Float32Array {
  const output = new Float32Array(samples.length);
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  for (let i = 0; i < samples.length; i++) {
    const y = b0 * samples[i] + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2;
    x2 = x1;
    x1 = samples[i];
    y2 = y1;
    output[i] = y1 = y;
  }
  return output;
}

/** An eighth-order Butterworth high-pass: what is left of a low tone above it is a click. */
export function highPass(samples: Float32Array, sampleRate: number, hz: number): Float32Array {
  const angle = (2 * Math.PI * hz) / sampleRate;
  const cosine = Math.cos(angle);
  return [1, 3, 5, 7].reduce((input, pole) => {
    const alpha = Math.sin(angle) * Math.cos((pole * Math.PI) / 16);
    const gain = (1 + cosine) / 2 / (1 + alpha);
    return biquad(input, {
      forward: [gain, -2 * gain, gain],
      back: [(-2 * cosine) / (1 + alpha), (1 - alpha) / (1 + alpha)],
    });
  }, samples);
}

/** How far the strongest frequency near `hz` lies from it. NaN for silence. */
export const centsOff = (samples: Float32Array, sampleRate: number, hz: number): number =>
  cents(peakHz(spectrum(samples, sampleRate), hz), hz);

/** The peak above 4 kHz, in dB of `level`. For sounds made of low sines, it is their clicks. */
export const clickDb = (samples: Float32Array, sampleRate: number, level: number): number =>
  decibels(peak(highPass(samples, sampleRate, 4000)) / level);
