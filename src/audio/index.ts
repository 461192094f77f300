import { Asset } from "expo-asset";
import { AudioContext } from "react-native-audio-api";
import { createContextOutput } from "./output/contextOutput";
import { GuitarEngine } from "./engine";
import { SampleBank } from "./samples/sampleBank";
import { activateSession } from "./output/session";
import type { AudioEngine } from "./types";

// By path, never by asset id: browsers reject an id, and Android would decode it in JavaScript.
const samples = new SampleBank(async (context, sound, root) => {
  const assetIdOf = require.context("../../assets/samples", false, /\.flac$/);
  const [asset] = await Asset.loadAsync(assetIdOf<number>(`./${sound}-${root}.flac`));
  return context.decodeAudioData(asset.localUri!);
});

export const engine: AudioEngine = new GuitarEngine(async () => {
  // First, since the session decides the sample rate that the context takes.
  await activateSession();
  return createContextOutput(new AudioContext(), samples);
});
