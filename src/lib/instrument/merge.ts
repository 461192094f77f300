import { isEqual, pickBy } from "es-toolkit";
import type { Instrument } from "./instrument";
import { capoLimits } from "./limits";
import { freeCopyName, isNameTaken, namesBesides } from "./names";
import { resizeTuning } from "./presets";

const byId = (list: Instrument[]): Map<string, Instrument> =>
  new Map(list.map((entry) => [entry.id, entry]));

/** A string that was added, and left at the note that it came with, counts as not retuned. */
function mergeTuning(before: number[], after: number[], onto: number[], count: number): number[] {
  return resizeTuning(before, count).map((untouched, index) => {
    const edited = after[index] ?? untouched;
    return edited === untouched ? (onto[index] ?? untouched) : edited;
  });
}

function mergeFields(before: Instrument, after: Instrument, onto: Instrument): Instrument {
  const changedFields = pickBy(after, (value, field) => !isEqual(value, before[field]));
  const merged = { ...onto, ...changedFields };
  return {
    ...merged,
    capo: Math.min(merged.capo, capoLimits(merged.fretCount).max),
    tuning: mergeTuning(before.tuning, after.tuning, onto.tuning, merged.stringCount),
  };
}

/**
 * Lays only what differs between two lists over a third, which may have changes of its own.
 * Each field counts by itself, and so does each string. A new name that is taken there gives way.
 *
 * @example
 * // The editor opened Tenor and lowered string 1. Meanwhile another tab lowered string 4.
 * mergeInstruments(
 *   [{ ...tenor, tuning: [50, 55, 59, 64] }],
 *   [{ ...tenor, tuning: [50, 55, 59, 62] }],
 *   [{ ...tenor, tuning: [48, 55, 59, 64] }, bass],
 * );
 * // => [{ ...tenor, tuning: [48, 55, 59, 62] }, bass]
 */
export function mergeInstruments(
  before: Instrument[],
  after: Instrument[],
  onto: Instrument[],
): Instrument[] {
  const [originals, edits, merged] = [before, after, onto].map(byId);
  for (const id of originals.keys()) {
    if (!edits.has(id)) merged.delete(id);
  }
  for (const [id, edited] of edits) {
    const original = originals.get(id);
    if (isEqual(original, edited)) continue;
    const found = merged.get(id);
    const entry = original && found ? mergeFields(original, edited, found) : edited;
    const taken = namesBesides([...merged.values()], id);
    const givesWay = entry.name !== found?.name && isNameTaken(entry.name, taken);
    merged.set(id, givesWay ? { ...entry, name: freeCopyName(entry.name, taken) } : entry);
  }
  return [...merged.values()];
}
