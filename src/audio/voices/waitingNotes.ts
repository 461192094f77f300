import { remove } from "es-toolkit";
import type { Fingering, Note } from "../types";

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
    this.drop(note.stringIndex);
    this.notes.push({ note, released: false, touchedAtMs: Date.now() });
  }

  /** Keeps the note. Where the lift `unlocks` a browser's audio, the wait starts only now. */
  release(stringIndex: number, unlocks: boolean): void {
    const waiting = this.on(stringIndex);
    if (!waiting) return;
    waiting.released = true;
    if (unlocks) waiting.touchedAtMs = Date.now();
  }

  retune(stringIndex: number, pitch: Fingering & { midi: number }): void {
    const waiting = this.on(stringIndex);
    if (waiting) waiting.note = { ...waiting.note, ...pitch };
  }

  isRinging(stringIndex: number): boolean {
    return this.on(stringIndex)?.released === false;
  }

  drop(stringIndex: number): void {
    remove(this.notes, ({ note }) => note.stringIndex === stringIndex);
  }

  clear(): void {
    this.notes = [];
  }

  /** Takes out the notes that can sound now, and drops those that have waited too long. */
  takeReady(isReady: (note: Note) => boolean): WaitingNote[] {
    remove(this.notes, ({ touchedAtMs }) => Date.now() - touchedAtMs > PATIENCE_MS);
    return remove(this.notes, ({ note }) => isReady(note));
  }

  private on(stringIndex: number): WaitingNote | undefined {
    return this.notes.find(({ note }) => note.stringIndex === stringIndex);
  }
}
