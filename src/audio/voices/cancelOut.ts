import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import { createFilter, createGain } from "../effects/nodes";

/** Rounds off a step, with no overshoot, to within -80 dB in 10 ms. */
const SLOPE = { type: "lowpass", frequency: 200, Q: -6 } as const;

const steadyOnes = new WeakMap<BaseAudioContext, AudioNode>();

/**
 * One for the whole context. Phones free a source only once it has ended, and one that feeds a
 * sample's gain never ends if the sample does so first, since nothing renders it any more.
 */
function steadyOneOf(context: BaseAudioContext): AudioNode {
  if (!steadyOnes.has(context)) {
    const one = context.createConstantSource();
    one.start();
    steadyOnes.set(context, one);
  }
  return steadyOnes.get(context)!;
}

/**
 * Silences what `source` sends to `output`, by an inverted copy that rises from `at` on. Unlike a
 * fade, that is smooth however late it starts. Returns the function that lets its nodes go.
 */
export function cancelOut(source: AudioNode, output: AudioNode, at: number): () => void {
  // In browsers the library's buffer source does not know its context.
  const { context } = output;
  const one = steadyOneOf(context);
  const step = createGain(context, 0);
  const slope = createFilter(context, SLOPE);
  const copy = createGain(context, 0);
  step.gain.setValueAtTime(-1, at);
  // This also holds the slope: on phones a parameter goes on reading an input that has been freed.
  one.connect(step).connect(slope).connect(copy.gain);
  source.connect(copy).connect(output);
  return () => one.disconnect(step);
}
