import type { AudioEngine } from "@/audio/types";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import type { Score } from "./browser-engine/score";

/** Starts an engine with its samples decoded and its effects set, or throws what made it fail. */
export async function startForScore(
  engine: AudioEngine,
  { sound, midis, effects }: Pick<Score, "sound" | "midis" | "effects">,
): Promise<void> {
  engine.prepare(sound, midis);
  engine.setEffects({ ...DEFAULT_EFFECTS, ...effects });
  let failure: unknown;
  engine.onError((error) => (failure = error));
  if (!(await engine.start())) throw failure;
}
