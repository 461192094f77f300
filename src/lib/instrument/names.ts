import { splitGraphemes } from "unicode-segmenter/grapheme";
import { NAME_LENGTH } from "./limits";

/** As a reader counts them: an accented letter or an emoji is one. */
export const characters = (text: string): string[] => [...splitGraphemes(text)];

/** The same for names that differ only in case, Unicode form, spacing or invisible marks. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .toUpperCase()
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, "")
    .replace(/\s+/g, " ")
    .trim();

export function isNameTaken(name: string, takenNames: string[]): boolean {
  const key = nameKey(name);
  return takenNames.some((taken) => nameKey(taken) === key);
}

/** "Tenor copy", then "Tenor copy 2", shortened to fit. */
export function freeCopyName(name: string, takenNames: string[]): string {
  const original = characters(name.replace(/ copy( \d+)?$/, ""));
  const takenKeys = new Set(takenNames.map(nameKey));
  for (let count = 1; ; count++) {
    const suffix = count === 1 ? " copy" : ` copy ${count}`;
    const stem = original.slice(0, NAME_LENGTH.max - suffix.length).join("");
    const candidate = stem.trimEnd() + suffix;
    if (!takenKeys.has(nameKey(candidate))) return candidate;
  }
}
