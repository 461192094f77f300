/** Each has strings of its own. All share the 16 voices. */
export type Performer = "player" | "listen" | "drone";

export interface StringId {
  performer: Performer;
  stringIndex: number;
}

export const isSameString = (a: StringId, b: StringId): boolean =>
  a.stringIndex === b.stringIndex && a.performer === b.performer;
