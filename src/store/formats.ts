import { isEqual, isPlainObject } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import {
  DEFAULT_SESSION,
  type Session,
  sessionSchema,
  storedInstrumentSchema,
} from "@/lib/instrument/schemas";
import { parseJson, repairObject, splitEntries } from "./damagedJson";
import type { Notice } from "./notices";

export interface Parsed<T> {
  value: T;
  /** Of a damaged text, at least all that may not have made it into the value. */
  unread?: string;
}

export interface StoredFormat<T> {
  key: string;
  /** What a missing key means. */
  empty: T;
  unreadable: Notice;
  parse(text: string): Parsed<T>;
}

/** A longer list is not kept twice, which could fill the storage. */
const LONGEST_WHOLE_COPY = 100_000;

/** No instrument fits in less. Junk can come in very many pieces, and each failed parse is slow. */
const SHORTEST_ENTRY = 80;

function readEntry(entry: string): { instrument?: Instrument; intact?: boolean } {
  if (entry.length < SHORTEST_ENTRY) return {};
  const json = parseJson(entry);
  const instrument = storedInstrumentSchema.safeParse(json ?? repairObject(entry)).data;
  return { instrument, intact: json !== null };
}

export const INSTRUMENTS_FORMAT: StoredFormat<Instrument[]> = {
  key: "configurable-guitar:v1:instruments",
  empty: [],
  unreadable: "instrumentsUnreadable",
  parse(text) {
    const json = parseJson(text);
    const isList = Array.isArray(json);
    const entries = isList ? json.map((entry) => JSON.stringify(entry)) : splitEntries(text);
    const byId = new Map<string, Instrument>();
    const unread: string[] = [];
    for (const entry of entries) {
      const { instrument, intact } = readEntry(entry);
      const loads = instrument && !byId.has(instrument.id);
      if (loads) byId.set(instrument.id, instrument);
      if (!loads || !intact) unread.push(entry);
    }
    const value = [...byId.values()];
    if (isList && unread.length === 0) return { value };
    return { value, unread: text.length > LONGEST_WHOLE_COPY ? unread.join("") : text };
  },
};

export const SESSION_FORMAT: StoredFormat<Session> = {
  key: "configurable-guitar:v1:session",
  empty: DEFAULT_SESSION,
  unreadable: "sessionUnreadable",
  parse(text) {
    const intact = parseJson(text);
    const json = intact ?? repairObject(text);
    if (!isPlainObject(json)) return { value: DEFAULT_SESSION, unread: text };
    const value = sessionSchema.parse(json);
    const reset = Object.entries(value).some(
      ([key, field]) => key in json && !isEqual(json[key], field),
    );
    return intact && !reset ? { value } : { value, unread: text };
  },
};
