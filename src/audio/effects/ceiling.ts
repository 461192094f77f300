import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import { createGain, createShaper, STEREO } from "./nodes";

const LINEAR_UP_TO = 0.8;
const HIGHEST = 0.98;
/** The curve is flat well before this level. */
const RANGE = 2;

function soften(sample: number): number {
  const excess = Math.abs(sample) - LINEAR_UP_TO;
  if (excess <= 0) return sample;
  const room = HIGHEST - LINEAR_UP_TO;
  return Math.sign(sample) * (LINEAR_UP_TO + room * Math.tanh(excess / room));
}

/** The way to the speakers. Phones rescale each block that peaks above 1, which crackles. */
export function createCeiling(context: BaseAudioContext): AudioNode {
  const input = createGain(context, 1 / RANGE, STEREO);
  input.connect(createShaper(context, RANGE, soften)).connect(context.destination);
  return input;
}
