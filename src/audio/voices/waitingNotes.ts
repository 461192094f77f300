import { remove } from "es-toolkit";
import type { Fingering, Note } from "../types";
import { isSameString, type StringId } from "./stringId";

interface WaitingNote {
  note: Note;
  released: boolean;
  touchedAtMs: number;
}

/** Later than this, a note would come as a surprise rather than as an answer. */
const PATIENCE_MS = 1500;

/** The latest note of each string, played while the output was waking or its sample decoding. */
export class WaitingNotes {
  private notes: WaitingNote[] = [];

  get all(): Note[] {
    return this.notes.map(({ note }) => note);
  }

  add(note: Note): void {
    this.drop(note);
    this.notes.push({ note, released: false, touchedAtMs: Date.now() });
  }

  /** Keeps the note. Where the lift `unlocks` a browser's audio, the wait starts only now. */
  release(string: StringId, unlocks: boolean): void {
    const waiting = this.on(string);
    if (!waiting) return;
    waiting.released = true;
    if (unlocks) waiting.touchedAtMs = Date.now();
  }

  retune(string: StringId, pitch: Fingering & { midi: number }): void {
    const waiting = this.on(string);
    if (waiting) waiting.note = { ...waiting.note, ...pitch };
  }

  isRinging(string: StringId): boolean {
    return this.on(string)?.released === false;
  }

  drop(string: StringId): void {
    this.clear((note) => isSameString(note, string));
  }

  clear(isMeant: (note: Note) => boolean = () => true): void {
    remove(this.notes, ({ note }) => isMeant(note));
  }

  /** Takes out the notes that can sound now, and drops those that have waited too long. */
  takeReady(isReady: (note: Note) => boolean): WaitingNote[] {
    remove(this.notes, ({ touchedAtMs }) => Date.now() - touchedAtMs > PATIENCE_MS);
    return remove(this.notes, ({ note }) => isReady(note));
  }

  private on(string: StringId): WaitingNote | undefined {
    return this.notes.find(({ note }) => isSameString(note, string));
  }
}
