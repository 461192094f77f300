import { attempt, isPlainObject } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import { type Session, sessionSchema, storedInstrumentSchema } from "@/lib/instrument/schemas";
import type { Notice } from "./notices";

export interface StoredFormat<T> {
  key: string;
  unreadable: Notice;
  /** `damaged` is the text that has to be kept. It is empty if only punctuation was lost. */
  parse(text?: string): { value: T; damaged?: string };
  /** With `damaged`, a text in which `parse` finds it again. */
  print(value: T, damaged?: string): string;
}

/** Before `{"a` and after `a"}`, which no JSON string can hold. Either one parts two entries. */
const ENTRY_EDGE = /,?(?=\{\s*"\w)|(?<=\w"\s*\}),?/;
/** No instrument fits in less. Junk can come in very many pieces, and each failed parse is slow. */
const SHORTEST_ENTRY = 80;
const INTACT_FIELD = /"\w+":(?:"[\w-]*"|0|[1-9]\d*|true|false)(?=[,}])/g;

const parseJson = (text: string): unknown => attempt(() => JSON.parse(text))[1];
const entriesOf = (list: unknown[]): string[] => list.map((entry) => JSON.stringify(entry));

export const INSTRUMENTS_FORMAT: StoredFormat<Instrument[]> = {
  key: "configurable-guitar:v1:instruments",
  unreadable: "instrumentsUnreadable",
  parse(text = "[]") {
    const json = parseJson(text);
    const isList = Array.isArray(json);
    const byId = new Map<string, Instrument>();
    const unread: string[] = [];
    for (const entry of isList ? entriesOf(json) : text.replace(/^\[|]$/g, "").split(ENTRY_EDGE)) {
      const found =
        entry.length >= SHORTEST_ENTRY && storedInstrumentSchema.safeParse(parseJson(entry)).data;
      if (found && !byId.has(found.id)) byId.set(found.id, found);
      else unread.push(entry);
    }
    const damaged = isList ? unread.join() || undefined : unread.join("");
    return { value: [...byId.values()], damaged };
  },
  print: (list, damaged) => `[${entriesOf(list).concat(damaged || [])}]`,
};

const wasReset = (stored: unknown, read: unknown): boolean =>
  isPlainObject(stored) && isPlainObject(read)
    ? Object.keys(read).some((field) => wasReset(stored[field], read[field]))
    : stored !== undefined && stored !== read;

export const SESSION_FORMAT: StoredFormat<Session> = {
  key: "configurable-guitar:v1:session",
  unreadable: "sessionUnreadable",
  parse(text = "{}") {
    const json = parseJson(text);
    if (isPlainObject(json)) {
      const value = sessionSchema.parse(json);
      return { value, damaged: wasReset(json, value) ? text : json.unreadable };
    }
    const fields = JSON.parse(`{${text.match(INTACT_FIELD) ?? ""}}`);
    const value = sessionSchema.parse({ ...fields, effects: fields, lastNote: fields });
    return { value, damaged: text };
  },
  print: (session, damaged) => JSON.stringify({ ...session, unreadable: damaged }),
};
