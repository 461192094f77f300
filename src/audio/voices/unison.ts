// Strings at one pitch can cancel. Within a quarter of a cycle of each other they cannot.
import { clamp, sumBy } from "es-toolkit";
import type { Sample } from "../samples/sample";
import { restingCentsOf } from "./pitchCurve";
import type { SampledVoice } from "./sampledVoice";
import type { Note } from "../types";

/** The sum loses 3 dB only at 0.375, which leaves room for the tone shelves and a late block. */
const MOST_CYCLES_APART = 0.25;
/** Any further apart, strings beat, and so cancel only in passing. */
const UNISON_CENTS = 1;

/** The voices that will rest on this pitch, and have not been let go by `at`. */
export const restingOn = (voices: SampledVoice[], cents: number, at: number): SampledVoice[] =>
  voices.filter(
    (voice) => Math.abs(voice.pitch.restingCents - cents) < UNISON_CENTS && !voice.hasFadedBy(at),
  );

/**
 * The least part of a cycle that a string must gain, or lose if negative, so as not to cancel the
 * sum of these voices. `phase` is its own resting phase at `at`.
 * @example cyclesToJoin([voice], voice.restingPhaseAt(at) - 0.4 * 2 * Math.PI, at) // 0.15
 */
export function cyclesToJoin(unisons: SampledVoice[], phase: number, at: number): number {
  const [across, along] = [Math.sin, Math.cos].map((part) =>
    sumBy(unisons, (voice) => voice.amplitudeAt(at) * part(voice.restingPhaseAt(at) - phase)),
  );
  const behind = Math.atan2(across, along) / (2 * Math.PI);
  return behind - clamp(behind, -MOST_CYCLES_APART, MOST_CYCLES_APART);
}

/** A pluck that would cancel other strings is inverted, which moves it by half a cycle. */
export function polarityBeside(
  others: SampledVoice[],
  note: Note,
  sample: Sample,
  at: number,
): number {
  const unisons = restingOn(others, restingCentsOf(note), at);
  return unisons.length > 0 && cyclesToJoin(unisons, sample.phaseAt(0), at) !== 0 ? -1 : 1;
}
