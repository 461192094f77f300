import type { Notice } from "../notices";

export type Damage =
  | { kind: "none" }
  /** Only a bracket or a comma was wrong, so all that the text held has been read. */
  | { kind: "punctuation" }
  /** `text` is what could not be read. It must never be thrown away. */
  | { kind: "content"; text: string };

export interface Parsed<Value> {
  /** All that was intact. */
  value: Value;
  damage: Damage;
}

/** How one storage key's value is turned into text, and back. */
export interface StoredFormat<Value> {
  key: string;
  damageNotice: Notice;
  /** Takes any text, and never throws. A key that was never written has no text. */
  parse(text?: string): Parsed<Value>;
  /** With `damagedText`, gives a text in which `parse` finds that again. */
  print(value: Value, damagedText?: string): string;
}
