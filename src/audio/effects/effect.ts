import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { Branch } from "./branch";
import type { Moment } from "./fader";

/** The wet path of one effect. */
export interface Effect {
  output: AudioNode;
  /** Called over and over until the rack has settled, so that it can act as time passes. */
  update(settings: EffectSettings, isOn: boolean, moment: Moment): void;
}

export type CreateEffect = (context: BaseAudioContext, source: AudioNode) => Effect;

/** A gain that depends on the settings. */
export type LevelOf = (settings: EffectSettings) => number;

/** Puts an effect between two nodes. It is built when first switched on, and only once. */
export function createSlot(
  create: CreateEffect,
  source: AudioNode,
  target: AudioNode,
): Effect["update"] {
  let effect: Effect | undefined;
  let branch: Branch | undefined;
  return (settings, isOn, moment) => {
    // A parameter that is not rendered would only queue its changes, and drop the last ones.
    if (!isOn && !branch?.isConnected) return;
    effect ??= create(source.context, source);
    branch ??= new Branch(effect.output, target);
    effect.update(settings, isOn, moment);
    branch.update(isOn, moment.now);
  };
}

/** A slider from 0 to 100 on which equal steps multiply by equal factors. */
export const alongSlider = (percent: number, from: number, to: number): number =>
  from * (to / from) ** (percent / 100);
