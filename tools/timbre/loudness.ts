import { framesIn, type Note, powerDb } from "./note";

const LOUDNESS_MS = 400;
const SPEAKER_CUTOFF_HZ = 300;

const meanSquare = (s: Float32Array): number => s.reduce((a, v) => a + v * v, 0) / s.length;

/** A second-order Butterworth high-pass, standing in for a phone's speaker. */
function throughSpeaker(samples: Float32Array, sampleRate: number): Float32Array {
  const k = Math.tan((Math.PI * SPEAKER_CUTOFF_HZ) / sampleRate);
  const gain = 1 / (1 + Math.SQRT2 * k + k * k);
  const feedback1 = 2 * (k * k - 1) * gain;
  const feedback2 = (1 - Math.SQRT2 * k + k * k) * gain;
  let state1 = 0;
  let state2 = 0;
  return samples.map((input) => {
    const output = gain * input + state1;
    state1 = -2 * gain * input - feedback1 * output + state2;
    state2 = gain * input - feedback2 * output;
    return output;
  });
}

/** The level of the first 0.4 s in dBFS, midway between headphones and a phone's speaker. */
export function loudnessDb({ samples, sampleRate }: Note): number {
  const start = samples.subarray(0, framesIn(LOUDNESS_MS, sampleRate));
  return (powerDb(meanSquare(start)) + powerDb(meanSquare(throughSpeaker(start, sampleRate)))) / 2;
}
