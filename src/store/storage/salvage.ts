// Finds what is intact in text that is no longer JSON. Nothing is repaired: a guess can be wrong.
import { attempt } from "es-toolkit";
import type { Damage } from "./format";

/** Before `{"a` and after `a"}`, which no JSON string can hold. Either one parts two entries. */
const ENTRY_EDGE = /,?(?=\{\s*"\w)|(?<=\w"\s*\}),?/;
const OUTER_BRACKETS = /^\[|]$/g;
/** A name with a word, a whole number or a boolean, and the mark that shows where that ends. */
const INTACT_FIELD = /"\w+":(?:"[\w-]*"|0|[1-9]\d*|true|false)(?=[,}])/g;

/** Null if the text is not JSON. */
export const parseJson = (text: string): unknown => attempt(() => JSON.parse(text))[1];

export const damageOf = (unreadText: string): Damage =>
  unreadText ? { kind: "content", text: unreadText } : { kind: "punctuation" };

/**
 * Cuts a broken list into pieces, so that each intact entry is a piece by itself.
 *
 * @example
 * splitEntries('[{"id":"a"},{"id:"b"}{"id":"c"}'); // => ['{"id":"a"}', '{"id:"b"}', '{"id":"c"}']
 */
export const splitEntries = (text: string): string[] =>
  text.replace(OUTER_BRACKETS, "").split(ENTRY_EDGE);

/**
 * The whole fields of a broken object, from every depth, side by side.
 *
 * @example
 * intactFields('{"hands":"two","effects":{"fuzzOn":true,"fuzzDrive":1');
 * // => { hands: "two", fuzzOn: true }
 */
export function intactFields(text: string): Record<string, unknown> {
  const fields = text.match(INTACT_FIELD) ?? [];
  return JSON.parse(`{${fields.join(",")}}`);
}
