import { type AudioNode, type BaseAudioContext, GainNode } from "react-native-audio-api";
import type { EffectSettings } from "@/lib/effectSettings";

export interface Rack {
  /** The mono sum of all voices. */
  input: AudioNode;
  apply(settings: EffectSettings): void;
}

export function createRack(context: BaseAudioContext): Rack {
  const input = new GainNode(context, { channelCount: 1, channelCountMode: "explicit" });
  input.connect(context.destination);
  return { input, apply() {} };
}
