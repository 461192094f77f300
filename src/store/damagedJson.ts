import { attempt } from "es-toolkit";
import { jsonrepair } from "jsonrepair";

/** Several times an instrument or a session. A repair's time can grow with the square of this. */
const LONGEST_REPAIR = 2000;

/**
 * Before `{"a` and after `a"}`, which no JSON string can hold. Either is enough to part two
 * entries, so one of them may be damaged.
 */
const ENTRY_EDGE = /(?=\{\s*"\w)|(?<=\w"\s*\})/;

export const parseJson = (text: string): unknown => attempt(() => JSON.parse(text))[1];

/** The first object in the text, as far as it can be made out. */
export function repairObject(text: string): unknown {
  const start = text.indexOf("{");
  if (start < 0) return null;
  return attempt(() => JSON.parse(jsonrepair(text.slice(start, start + LONGEST_REPAIR))))[1];
}

/** Cuts a list of flat objects apart, so that an entry beyond repair takes no other with it. */
export const splitEntries = (text: string): string[] =>
  text.split(ENTRY_EDGE).filter((piece) => piece !== ",");
