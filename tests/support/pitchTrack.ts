import { mean, range } from "es-toolkit";
import { between, cents, peakHz, spectrum } from "./signal";

const STEP_SECONDS = 0.004;
/** Several waves of a lead note, and a small part of a vibrato's cycle. */
const WINDOW_SECONDS = 0.03;

/** How far the pitch lies from `hz` as time goes on, in cents. */
export const pitchTrack = (samples: Float32Array, sampleRate: number, hz: number): number[] =>
  range(Math.floor((samples.length / sampleRate - WINDOW_SECONDS) / STEP_SECONDS)).map((step) => {
    const from = step * STEP_SECONDS;
    const part = between(samples, sampleRate, from, from + WINDOW_SECONDS);
    return cents(peakHz(spectrum(part, sampleRate, { padding: 4 }), hz), hz);
  });

/** The rate of a pitch track's vibrato, and its width from lowest to highest. */
export function wobbleOf(track: number[]): { hz: number; widthCents: number } {
  const middle = mean(track);
  const rises = range(1, track.length).filter((i) => track[i - 1] < middle && track[i] >= middle);
  return {
    hz: (rises.length - 1) / ((rises.at(-1)! - rises[0]) * STEP_SECONDS),
    widthCents: Math.max(...track) - Math.min(...track),
  };
}
