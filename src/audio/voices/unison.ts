// Strings at one pitch can cancel. Within a quarter of a cycle of each other they cannot.
import { clamp, sumBy } from "es-toolkit";
import type { Sample } from "../samples/sample";
import { bentCents } from "./pitchCurve";
import type { SampledVoice } from "./sampledVoice";
import type { Note } from "../types";

/** The sum loses 3 dB only at 0.375, which leaves room for the tone shelves and a late block. */
const MOST_CYCLES_APART = 0.25;
/** Any further apart, strings beat, and so cancel only in passing. */
const UNISON_CENTS = 1;

/** The voices that will rest on a note's pitch, or rock around it, and are not let go by `at`. */
const restingOn = (note: Note, voices: SampledVoice[], at: number): SampledVoice[] =>
  voices.filter(
    (voice) =>
      Math.abs(bentCents(voice.note) - bentCents(note)) < UNISON_CENTS && !voice.hasFadedBy(at),
  );

/** The others that will ring at a voice's pitch while it does. */
export function unisonsOf(own: SampledVoice, voices: SampledVoice[], now: number): SampledVoice[] {
  const at = Math.max(now, own.startedAt);
  return restingOn(own.note, voices, at).filter(
    (voice) => voice !== own && !own.hasFadedBy(Math.max(at, voice.startedAt)),
  );
}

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
  const unisons = restingOn(note, others, at);
  return unisons.length > 0 && cyclesToJoin(unisons, sample.phaseAt(0), at) !== 0 ? -1 : 1;
}
