import { isPlainObject, isString, toMerged } from "es-toolkit";
import { type LastNote, type Session, sessionSchema } from "@/lib/instrument/schemas";
import type { Choice } from "../changes";
import type { Damage, StoredFormat } from "./format";
import { damageOf, intactFields, parseJson } from "./salvage";
import type { Merged, Unsaved } from "./storedKey";

/** Whether a stored field was replaced by its default. One that is merely missing was not. */
const wasReset = (stored: unknown, read: unknown): boolean =>
  isPlainObject(stored) && isPlainObject(read)
    ? Object.keys(read).some((field) => wasReset(stored[field], read[field]))
    : stored !== undefined && stored !== read;

/** Earlier damage that is still waiting for room to be copied aside. */
const carriedDamage = ({ unreadable }: Record<string, unknown>): Damage =>
  isString(unreadable) ? damageOf(unreadable) : { kind: "none" };

/** No two fields share a name, at any depth, so each part can pick its own from all that are found. */
function salvageSession(text: string): Session {
  const fields = intactFields(text);
  return sessionSchema.parse({ ...fields, effects: fields, lastNote: fields });
}

export const SESSION_FORMAT: StoredFormat<Session> = {
  key: "configurable-guitar:v1:session",
  damageNotice: "sessionUnreadable",
  parse(text = "{}") {
    const json = parseJson(text);
    if (!isPlainObject(json)) return { value: salvageSession(text), damage: damageOf(text) };
    const value = sessionSchema.parse(json);
    return { value, damage: wasReset(json, value) ? damageOf(text) : carriedDamage(json) };
  },
  print: (session, damagedText) => JSON.stringify({ ...session, unreadable: damagedText }),
};

/** The session's fields that were set here and are not stored yet, each at its newest value. */
export class UnsavedFields implements Unsaved<Session> {
  private fields?: Choice & { lastNote?: LastNote | null };

  /** Choosing an instrument clears the stored note, which may be another tab's. */
  addChoice(choice: Choice): void {
    const clearedNote = choice.activeInstrumentId ? { lastNote: null } : {};
    this.fields = { ...toMerged(this.fields ?? {}, choice), ...clearedNote };
  }

  /** A note is stored with its instrument, since another tab may have stored another. */
  addNote(lastNote: LastNote, activeInstrumentId: string): void {
    this.fields = { ...this.fields, lastNote, activeInstrumentId };
  }

  isEmpty(): boolean {
    return this.fields === undefined;
  }

  layOver(stored: Session): Merged<Session> {
    const { fields } = this;
    return {
      value: toMerged(stored, fields ?? {}),
      markSaved: () => {
        if (this.fields === fields) this.fields = undefined;
      },
    };
  }
}
