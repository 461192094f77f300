import { Asset } from "expo-asset";
import type { Sound } from "@/lib/instrument/sounds";

export function sampleAsset(sound: Sound, root: number): Asset {
  const assetIdOf = require.context("../../../assets/samples", false, /\.flac$/);
  return Asset.fromModule(assetIdOf<number>(`./${sound}-${root}.flac`));
}
