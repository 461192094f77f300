import { range } from "es-toolkit";
import type { AudioEngine } from "@/audio/types";
import { MAX_VOICES } from "@/audio/voices/voicePool";
import { frequencyHz } from "@/lib/theory/pitch";
import { between, decibels, peak } from "../signal";
import { samplesOf } from "./perform";

/** Two sample roots. The second is silent, to crowd the pool unheard. */
export const [SINE, SILENT] = [58, 90];
/** Of a sine that rings alone. */
export const LEVEL = 0.25;
const ONSET_SECONDS = 0.0003;

/** Steady sines in place of the guitar, each in tune and with a phase of its own. */
export const sines = samplesOf((time, root) => {
  const onset = 1 - Math.exp(-((time / ONSET_SECONDS) ** 2));
  const wave = Math.sin(2 * Math.PI * frequencyHz(root) * time + (root - SINE) ** 2);
  return root === SILENT ? 0 : LEVEL * onset * wave;
});

/** Silent notes on strings 1 to 5; by default enough to steal a voice from string 0. */
export function crowd(engine: AudioEngine, count = MAX_VOICES): void {
  for (const i of range(count)) engine.noteOn(1 + (i % 5), SILENT);
}

/** The quietest and the loudest that a sine gets, in dB of its own level. */
export function swingDb(
  samples: Float32Array,
  from: number,
  to: number,
  sampleRate = 48000,
): number {
  const peaks = range(from * 1000, to * 1000 - 10, 2).map((ms) =>
    decibels(peak(between(samples, sampleRate, ms / 1000, (ms + 10) / 1000)) / LEVEL),
  );
  return Math.max(...peaks.map(Math.abs));
}
