import { AudioContext } from "react-native-audio-api";
import { createContextOutput } from "./output/contextOutput";
import { GuitarEngine } from "./engine";
import { SampleBank } from "./samples/sampleBank";
import { decodeSample, fetchOtherSamples } from "./samples/sampleFiles";
import { activateSession } from "./output/session";
import type { AudioEngine } from "./types";

const samples = new SampleBank(decodeSample);

export const engine: AudioEngine = new GuitarEngine(async () => {
  // First, since the session decides the sample rate that the context takes.
  await activateSession();
  const output = createContextOutput(new AudioContext(), samples);
  return {
    ...output,
    // The instrument's own samples come first, so that the first note waits for no other.
    keepOnly: (sound, midis) => output.keepOnly(sound, midis).finally(fetchOtherSamples),
  };
});
