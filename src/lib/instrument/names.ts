import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { Instrument } from "./instrument";
import { NAME_LENGTH } from "./limits";

/** As a reader counts them: an accented letter or an emoji is one. */
export const characters = (text: string): string[] => [...splitGraphemes(text)];

/** These take room but draw nothing: fillers, and blank braille, hieroglyphs and note heads. */
const BLANKS = /[\s\u115f\u1160\u2800\ufffc\u{13441}\u{13442}\u{1d159}]+/gu;
/** These take no room. After a black flag, tags do show: they choose the region's flag. */
const INVISIBLE_MARKS =
  /(\u{1f3f4}[\u{e0020}-\u{e007f}]+)|[\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}]|\u{16fe4}/gu;

/** The same for names that differ only in case, Unicode form, spacing or invisible marks. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .toUpperCase()
    .replace(BLANKS, " ")
    .replace(INVISIBLE_MARKS, "$1")
    .replace(/ +/g, " ")
    .trim();

export const namesBesides = (list: Instrument[], id?: string): string[] =>
  list.filter((instrument) => instrument.id !== id).map(({ name }) => name);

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
