import { isEqual, pickBy } from "es-toolkit";
import type { Instrument } from "./instrument";
import { capoLimits } from "./limits";
import { freeCopyName, isNameTaken, namesBesides } from "./names";

const byId = (list: Instrument[]): Map<string, Instrument> =>
  new Map(list.map((entry) => [entry.id, entry]));

function mergeFields(before: Instrument, after: Instrument, onto: Instrument): Instrument {
  const mixed = { ...onto, ...pickBy(after, (value, field) => !isEqual(value, before[field])) };
  const capo = Math.min(mixed.capo, capoLimits(mixed.fretCount).max);
  return { ...mixed, capo, stringCount: mixed.tuning.length };
}

/** Lays only what differs between two lists over a third, which may have changes of its own. */
export function mergeInstruments(
  before: Instrument[],
  after: Instrument[],
  onto: Instrument[],
): Instrument[] {
  const [old, edited, merged] = [before, after, onto].map(byId);
  for (const { id } of before) if (!edited.has(id)) merged.delete(id);
  for (const [id, edit] of edited) {
    const [was, found] = [old.get(id), merged.get(id)];
    if (!isEqual(was, edit)) merged.set(id, was && found ? mergeFields(was, edit, found) : edit);
  }
  const holders = byId(onto);
  for (const [id, entry] of merged) {
    if (entry.name === holders.get(id)?.name) continue;
    const taken = namesBesides([...merged.values()], id);
    if (isNameTaken(entry.name, taken))
      merged.set(id, { ...entry, name: freeCopyName(entry.name, taken) });
  }
  return [...merged.values()];
}
