import { mean, range } from "es-toolkit";
import { between, cents, peakHz, spectrum } from "./signal";

const STEP_SECONDS = 0.004;
/** Several waves of a lead note, and a small part of a vibrato's cycle. */
const WINDOW_SECONDS = 0.03;
/** Not imported, since the browser tests use this file and cannot load the audio library. */
const BLOCK_FRAMES = 128;
const LAG_FRAMES = 32;

/** How far the pitch lies from `hz` as time goes on, in cents. */
export const pitchTrack = (samples: Float32Array, sampleRate: number, hz: number): number[] =>
  range(Math.floor((samples.length / sampleRate - WINDOW_SECONDS) / STEP_SECONDS)).map((step) => {
    const from = step * STEP_SECONDS;
    const part = between(samples, sampleRate, from, from + WINDOW_SECONDS);
    return cents(peakHz(spectrum(part, sampleRate, { padding: 4 }), hz), hz);
  });

/**
 * The same for a lone sine of a few hundred hertz, in each block of the engines' rendering. Their
 * pitch is steady within a block, so this shows every step.
 */
export function sinePitchTrack(samples: Float32Array, sampleRate: number, hz: number): number[] {
  return range(0, samples.length - BLOCK_FRAMES + 1, BLOCK_FRAMES).map((first) => {
    // For a sine, x[n - lag] + x[n + lag] = 2 cos(lag * step) x[n].
    let [product, power] = [0, 0];
    for (let n = first + LAG_FRAMES; n < first + BLOCK_FRAMES - LAG_FRAMES; n++) {
      product += samples[n] * (samples[n - LAG_FRAMES] + samples[n + LAG_FRAMES]);
      power += 2 * samples[n] ** 2;
    }
    return cents((Math.acos(product / power) / LAG_FRAMES / 2 / Math.PI) * sampleRate, hz);
  });
}

/** The most that a pitch track rises or falls within so many of its steps. */
export const largestChange = (track: number[], steps: number): number =>
  Math.max(...track.slice(steps).map((later, i) => Math.abs(later - track[i])));

/** The rate of a pitch track's vibrato, and its width from lowest to highest. */
export function wobbleOf(track: number[]): { hz: number; widthCents: number } {
  const middle = mean(track);
  const rises = range(1, track.length).filter((i) => track[i - 1] < middle && track[i] >= middle);
  return {
    hz: (rises.length - 1) / ((rises.at(-1)! - rises[0]) * STEP_SECONDS),
    widthCents: Math.max(...track) - Math.min(...track),
  };
}
