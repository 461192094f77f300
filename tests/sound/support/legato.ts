import type { TestContext } from "node:test";
import { AudioContext } from "react-native-audio-api";
import { frequencyHz } from "@/lib/theory/pitch";
import { between, centsOff } from "../../support/signal";
import { RATE } from "./effects";

/** In cents, either way. */
export const offPitch = (samples: Float32Array, from: number, to: number, midi: number): number =>
  Math.abs(centsOff(between(samples, RATE, from, to), RATE, frequencyHz(midi)));

/** Returns a function that tells how many samples have been set up to play since. */
export function countSources(t: TestContext): () => number {
  const { mock } = t.mock.method(AudioContext.prototype, "createBufferSource");
  return () => mock.callCount();
}
