import type { Instrument } from "@/lib/instrument/instrument";
import type { Settings } from "@/lib/instrument/schemas";

/** What the player did, in a form that can be done again to what storage holds. */
export interface Change<T> {
  /** What it sets. Only the newest change to a subject needs storing. */
  subject: string;
  apply(value: T): T;
}

export interface ChangeListener {
  /** The subject is the instrument's id. */
  instruments(change: Change<Instrument[]>): void;
  settings(change: Change<Settings>): void;
}

export const changeListeners = new Set<ChangeListener>();
