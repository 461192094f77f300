import { omit } from "es-toolkit";
import type { AudioEngine, Fingering } from "@/audio/types";
import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import type { At } from "../phone-engine/render";

export type Step = { seconds: number } & (
  | { stringIndex: number; midi: number }
  | ({ stringIndex: number; retune: number } & Fingering)
  | { stringIndex: number; midi?: undefined }
  | { effects: Partial<EffectSettings> }
);

/** A performance as plain data, so that it can be sent to a page. */
export interface Score {
  seconds: number;
  sampleRate: number;
  sound: Sound;
  /** The notes to decode beforehand. */
  midis: number[];
  effects: Partial<EffectSettings>;
  /** A step with a string and nothing else lets that string go. */
  steps: Step[];
}

export function playScore(score: Score, engine: AudioEngine, at: At): void {
  let settings = { ...DEFAULT_EFFECTS, ...score.effects };
  for (const step of score.steps) {
    at(step.seconds, () => {
      if ("effects" in step) engine.setEffects((settings = { ...settings, ...step.effects }));
      else if ("retune" in step)
        engine.player.retune(
          step.stringIndex,
          step.retune,
          omit(step, ["seconds", "stringIndex", "retune"]),
        );
      else if (step.midi === undefined) engine.noteOff(step.stringIndex);
      else engine.noteOn(step.stringIndex, step.midi);
    });
  }
}
