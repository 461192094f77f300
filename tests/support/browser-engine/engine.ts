// Runs in the page.
import { type AudioContext, OfflineAudioContext } from "react-native-audio-api";
import { createContextOutput } from "@/audio/output/contextOutput";
import { GuitarEngine } from "@/audio/engine";
import { SampleBank } from "@/audio/samples/sampleBank";
import type { AudioEngine } from "@/audio/types";
import type { Sound } from "@/lib/instrument/sounds";
import { startForScore } from "../startForScore";
import type { Score } from "./score";

export const fetchSample = async (sound: Sound, root: number): Promise<ArrayBuffer> =>
  (await fetch(`/${sound}-${root}.flac`)).arrayBuffer();

export const samples = new SampleBank(async (context, sound, root) =>
  context.decodeAudioData(await fetchSample(sound, root)),
);

/** An offline context can be played only while it pauses, which the engine would take for a stop. */
export function createOfflineContext({ seconds, sampleRate }: Score): OfflineAudioContext {
  const context = new OfflineAudioContext(2, seconds * sampleRate, sampleRate);
  return Object.defineProperty(context, "state", { value: "running" });
}

/** The app's real engine, ready to play the score on a context that the caller runs. */
export async function startEngine(
  context: AudioContext | OfflineAudioContext,
  score: Score,
): Promise<AudioEngine> {
  const engine = new GuitarEngine(async () => ({
    ...createContextOutput(context as AudioContext, samples),
    resume: async () => {},
    close: async () => {},
  }));
  await startForScore(engine, score);
  return engine;
}
