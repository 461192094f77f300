import { sampleAsset } from "./sampleAssets";
import type { SampleLoader } from "./sampleBank";

/** By path, never by asset id, which Android would unpack in JavaScript. */
export const decodeSample: SampleLoader = async (context, sound, root) => {
  const { localUri } = await sampleAsset(sound, root).downloadAsync();
  return context.decodeAudioData(localUri!);
};

/** A phone has every sample already; see the web twin. */
export function fetchOtherSamples(): void {}
