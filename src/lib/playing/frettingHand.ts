import { type Cell, type Neck, noteAt } from "@/lib/instrument/instrument";

export interface PlayedNote {
  fret: number;
  strength: number;
  legato: boolean;
  at?: number;
}

/** The part of the audio engine that the playing rules use. */
export interface Strings {
  now(): number;
  noteOn(stringIndex: number, midi: number, options: PlayedNote): void;
  noteOff(stringIndex: number): void;
  releaseAll(): void;
}

/** Runs an action after a delay. Returns a function that calls it off. */
export type Later = (action: () => void, delayMs: number) => () => void;

interface Sounding {
  fret: number;
  strength: number;
}

/** Fingers that lift together do so within this time, and make no pull-off. */
const PULL_OFF_DELAY_MS = 30;

/** Knows which cells are held and which of them each string sounds. */
export class FrettingHand {
  private readonly held = new Map<number, Cell>();
  private readonly sounding = new Map<number, Sounding>();
  private readonly pullOffs = new Map<number, () => void>();

  constructor(
    private readonly neck: Neck,
    private readonly strings: Strings,
    private readonly later: Later,
  ) {}

  get cells(): Cell[] {
    return [...this.held.values()];
  }

  cellOf(finger: number): Cell | undefined {
    return this.held.get(finger);
  }

  press(finger: number, cell: Cell, strength: number): void {
    this.held.set(finger, cell);
    this.sound(cell, strength, false);
  }

  /** To another fret of the same string. */
  slide(finger: number, to: Cell): void {
    const sounding = this.soundingUnder(this.held.get(finger)!);
    this.held.set(finger, to);
    if (sounding) this.sound(to, sounding.strength, true);
  }

  lift(finger: number): void {
    const cell = this.held.get(finger);
    if (!cell) return;
    this.held.delete(finger);
    const { stringIndex, fret } = cell;
    const sounding = this.soundingUnder(cell);
    if (!sounding || this.heldFrets(stringIndex).includes(fret)) return;

    this.sounding.delete(stringIndex);
    this.strings.noteOff(stringIndex);
    const pullOff = (): void => {
      const lower = this.heldFrets(stringIndex).filter((other) => other < fret);
      if (lower.length)
        this.sound({ stringIndex, fret: Math.max(...lower) }, sounding.strength, true);
    };
    this.pullOffs.set(stringIndex, this.later(pullOff, PULL_OFF_DELAY_MS));
  }

  /** Sounds the string at its highest held fret, or open. */
  pluck(stringIndex: number, strength: number, at?: number): void {
    const fret = Math.max(this.neck.capo, ...this.heldFrets(stringIndex));
    this.sound({ stringIndex, fret }, strength, false, at);
  }

  letGo(): void {
    for (const callOff of this.pullOffs.values()) callOff();
    this.held.clear();
    this.sounding.clear();
    this.strings.releaseAll();
  }

  private heldFrets(stringIndex: number): number[] {
    return this.cells.filter((cell) => cell.stringIndex === stringIndex).map(({ fret }) => fret);
  }

  private soundingUnder({ stringIndex, fret }: Cell): Sounding | undefined {
    const sounding = this.sounding.get(stringIndex);
    return sounding?.fret === fret ? sounding : undefined;
  }

  private sound(cell: Cell, strength: number, legato: boolean, at?: number): void {
    const { midi, fretFromCapo } = noteAt(this.neck, cell)!;
    this.strings.noteOn(cell.stringIndex, midi, { fret: fretFromCapo, strength, legato, at });
    this.sounding.set(cell.stringIndex, { fret: cell.fret, strength });
    this.pullOffs.get(cell.stringIndex)?.();
  }
}
