import { remove } from "es-toolkit";
import type { Note, Pitch } from "../types";

interface WaitingNote {
  note: Note;
  isReleased: boolean;
  sinceMs: number;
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
    this.notes.push({ note, isReleased: false, sinceMs: Date.now() });
  }

  /** Keeps the note, as a short tap. */
  release(stringIndex: number): void {
    const waiting = this.on(stringIndex);
    if (waiting) waiting.isReleased = true;
  }

  /** Returns the note if it is now another one, which may need another sample. */
  retune(stringIndex: number, pitch: Pitch): Note | undefined {
    const waiting = this.on(stringIndex);
    if (!waiting) return;
    const { midi } = waiting.note;
    waiting.note = { ...waiting.note, ...pitch };
    return pitch.midi === midi ? undefined : waiting.note;
  }

  isRinging(stringIndex: number): boolean {
    return this.on(stringIndex)?.isReleased === false;
  }

  drop(stringIndex: number): void {
    remove(this.notes, ({ note }) => note.stringIndex === stringIndex);
  }

  dropReleased(): void {
    remove(this.notes, ({ isReleased }) => isReleased);
  }

  clear(): void {
    this.notes = [];
  }

  restartWait(): void {
    for (const waiting of this.notes) waiting.sinceMs = Date.now();
  }

  /** Takes out the notes that can sound now, and drops those that have waited too long. */
  takeReady(isReady: (note: Note) => boolean): WaitingNote[] {
    remove(this.notes, ({ sinceMs }) => Date.now() - sinceMs > PATIENCE_MS);
    return remove(this.notes, ({ note }) => isReady(note));
  }

  private on(stringIndex: number): WaitingNote | undefined {
    return this.notes.find(({ note }) => note.stringIndex === stringIndex);
  }
}
