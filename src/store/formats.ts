import { attempt, isEqual, isPlainObject, mapValues, uniqBy } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import {
  DEFAULT_SESSION,
  type Session,
  sessionSchema,
  storedInstrumentSchema,
} from "@/lib/instrument/schemas";

export interface Parsed<T> {
  value: T;
  /** Some of the text did not make it into the value. */
  damaged: boolean;
}

export interface StoredFormat<T> {
  key: string;
  parse(text: string): Parsed<T>;
  /** Joins what a late read found with what the player has done meanwhile. */
  merge(stored: T, current: T): T;
}

const parseJson = (text: string): unknown => attempt(() => JSON.parse(text))[1];

/** The entries that end before the cut. */
function parseCutOffList(text: string): unknown[] {
  for (let end = text.lastIndexOf("}"); end > 0; end = text.lastIndexOf("}", end - 1)) {
    const list = parseJson(`${text.slice(0, end + 1)}]`);
    if (Array.isArray(list)) return list;
  }
  return [];
}

const distinct = (instruments: Instrument[]): Instrument[] => uniqBy(instruments, ({ id }) => id);

export const INSTRUMENTS_FORMAT: StoredFormat<Instrument[]> = {
  key: "configurable-guitar:v1:instruments",
  parse(text) {
    const json = parseJson(text);
    const entries: unknown[] = Array.isArray(json) ? json : parseCutOffList(text);
    const value = distinct(
      entries.flatMap((entry) => storedInstrumentSchema.safeParse(entry).data ?? []),
    );
    return { value, damaged: entries !== json || value.length < entries.length };
  },
  merge: (stored, current) => distinct([...stored, ...current]),
};

/** Each field of `current` that differs from its default, and otherwise that of `stored`. */
function keepChanges<T extends object>(stored: T, current: T, defaults: T): T {
  return mapValues(current, (value, key) =>
    isEqual(value, defaults[key]) ? stored[key] : value,
  ) as T;
}

export const SESSION_FORMAT: StoredFormat<Session> = {
  key: "configurable-guitar:v1:session",
  parse(text) {
    const json = parseJson(text);
    if (!isPlainObject(json)) return { value: DEFAULT_SESSION, damaged: true };
    const value = sessionSchema.parse(json);
    const reset = Object.entries(value).some(
      ([key, field]) => key in json && !isEqual(json[key], field),
    );
    return { value, damaged: reset };
  },
  merge: (stored, current) => ({
    ...keepChanges(stored, current, DEFAULT_SESSION),
    effects: keepChanges(stored.effects, current.effects, DEFAULT_SESSION.effects),
  }),
};
