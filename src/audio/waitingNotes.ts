import type { Fingering, Note } from "./types";

interface WaitingNote {
  note: Note;
  released: boolean;
  touchedAtMs: number;
}

/** Later than this, a note would come as a surprise rather than as an answer. */
const PATIENCE_MS = 1500;

/** The latest note of each string, played while the output was waking or its sample decoding. */
export class WaitingNotes {
  private readonly byString = new Map<number, WaitingNote>();

  add(note: Note): void {
    this.byString.set(note.stringIndex, { note, released: false, touchedAtMs: Date.now() });
  }

  /** Keeps the note: browsers unlock audio only when the first finger lifts. */
  release(stringIndex: number): void {
    const waiting = this.byString.get(stringIndex);
    if (waiting) Object.assign(waiting, { released: true, touchedAtMs: Date.now() });
  }

  retune(stringIndex: number, pitch: Fingering & { midi: number }): void {
    const waiting = this.byString.get(stringIndex);
    if (waiting) waiting.note = { ...waiting.note, ...pitch };
  }

  isRinging(stringIndex: number): boolean {
    return this.byString.get(stringIndex)?.released === false;
  }

  drop(stringIndex: number): void {
    this.byString.delete(stringIndex);
  }

  clear(): void {
    this.byString.clear();
  }

  take(): WaitingNote[] {
    const notes = [...this.byString.values()];
    this.clear();
    return notes.filter(({ touchedAtMs }) => Date.now() - touchedAtMs <= PATIENCE_MS);
  }
}
