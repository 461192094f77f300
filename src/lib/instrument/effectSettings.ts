import type { EFFECT_LIMITS } from "./limits";

export type EffectToggle = "fuzzOn" | "echoOn" | "reverbOn";
export type EffectAmount = keyof typeof EFFECT_LIMITS;
export type EffectSettings = Record<EffectToggle, boolean> & Record<EffectAmount, number>;

export const DEFAULT_EFFECTS: EffectSettings = {
  fuzzOn: false,
  fuzzDrive: 55,
  echoOn: false,
  echoTimeMs: 350,
  echoFeedback: 35,
  echoMix: 30,
  reverbOn: false,
  reverbSize: 45,
  reverbMix: 25,
};
