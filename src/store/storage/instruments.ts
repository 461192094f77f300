import { isEqual } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import { storedInstrumentSchema } from "@/lib/instrument/schemas";
import type { ListEdit } from "../changes";
import { useSaved } from "../saved";
import type { Parsed, StoredFormat } from "./format";
import { damageOf, parseJson, splitEntries } from "./salvage";
import type { Merged, Unsaved } from "./storedKey";

/** No instrument fits in less. Junk can come in very many pieces, and each failed parse is slow. */
const SHORTEST_ENTRY = 80;

const printEntries = (list: unknown[]): string[] => list.map((entry) => JSON.stringify(entry));

function parseEntry(entry: string): Instrument | undefined {
  if (entry.length < SHORTEST_ENTRY) return undefined;
  return storedInstrumentSchema.safeParse(parseJson(entry)).data;
}

/** Of two entries with one id, the second stays unread. */
function parseEntries(entries: string[]): { instruments: Instrument[]; unread: string[] } {
  const byId = new Map<string, Instrument>();
  const unread: string[] = [];
  for (const entry of entries) {
    const instrument = parseEntry(entry);
    if (instrument && !byId.has(instrument.id)) byId.set(instrument.id, instrument);
    else unread.push(entry);
  }
  return { instruments: [...byId.values()], unread };
}

function parseList(list: unknown[]): Parsed<Instrument[]> {
  const { instruments, unread } = parseEntries(printEntries(list));
  if (unread.length === 0) return { value: instruments, damage: { kind: "none" } };
  return { value: instruments, damage: damageOf(unread.join(",")) };
}

function salvageList(text: string): Parsed<Instrument[]> {
  const { instruments, unread } = parseEntries(splitEntries(text));
  return { value: instruments, damage: damageOf(unread.join("")) };
}

export const INSTRUMENTS_FORMAT: StoredFormat<Instrument[]> = {
  key: "configurable-guitar:v1:instruments",
  damageNotice: "instrumentsUnreadable",
  parse(text = "[]") {
    const json = parseJson(text);
    return Array.isArray(json) ? parseList(json) : salvageList(text);
  },
  print(instruments, damagedText) {
    const entries = printEntries(instruments).concat(damagedText ?? []);
    return `[${entries.join(",")}]`;
  },
};

/** The saves and deletions that are not stored yet, the oldest first. */
export class UnsavedEdits implements Unsaved<Instrument[]> {
  private readonly edits: ListEdit[] = [];

  add(edit: ListEdit): void {
    this.edits.push(edit);
  }

  isEmpty(): boolean {
    return this.edits.length === 0;
  }

  concern(instrumentId: string): boolean {
    return this.edits.some(({ id }) => id === instrumentId);
  }

  layOver(stored: Instrument[]): Merged<Instrument[]> {
    const count = this.edits.length;
    return {
      value: this.edits.reduce((list, edit) => edit.applyTo(list), stored),
      markSaved: () => this.edits.splice(0, count),
    };
  }
}

/**
 * Brings the list up to date. The instrument in hand follows only while this tab is saving it, so
 * that it ends as it is stored, and another tab's edit never changes what is being played.
 */
export function showInstruments(instruments: Instrument[], unsaved: UnsavedEdits): void {
  const { instruments: shown, inHand } = useSaved.getState();
  if (!isEqual(instruments, shown)) useSaved.setState({ instruments });

  const listed = instruments.find(({ id }) => id === inHand?.id);
  if (listed && unsaved.concern(listed.id) && !isEqual(listed, inHand)) {
    useSaved.setState({ inHand: listed });
  }
}
