import { sumBy } from "es-toolkit";
import type { Sample } from "../samples/sample";
import type { SampledVoice } from "./sampledVoice";
import type { Note } from "../types";

/** Strings at one pitch can cancel. Inverting the newcomer keeps it within 90 degrees of them. */
export function polarityBeside(
  others: SampledVoice[],
  note: Note,
  sample: Sample,
  at: number,
): number {
  const agreement = sumBy(
    others.filter((voice) => voice.note.midi === note.midi),
    (voice) => voice.powerAt(at) * Math.cos(voice.phaseAt(at) - sample.phaseAt(0)),
  );
  return agreement < 0 ? -1 : 1;
}
