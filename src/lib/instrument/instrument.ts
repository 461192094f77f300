import { range } from "es-toolkit";
import type { Sound } from "./sounds";

/** What decides which note each cell sounds. */
export interface Neck {
  stringCount: number;
  fretCount: number;
  capo: number;
  /** MIDI notes in physical order, never sorted. The last entry is string 1. */
  tuning: number[];
}

/** What the editor changes. */
export interface InstrumentSetup extends Neck {
  name: string;
  sound: Sound;
  leftHanded: boolean;
}

export interface Instrument extends InstrumentSetup {
  id: string;
  builtIn: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface Cell {
  /** An index into the tuning. */
  stringIndex: number;
  /** Counted from the nut; 0 is the open column. */
  fret: number;
}

export interface CellNote {
  cell: Cell;
  midi: number;
  fretFromCapo: number;
}

/** What a cell sounds, or null behind the capo. Touch, dots and Listen all ask here. */
export function noteAt({ tuning, capo }: Neck, cell: Cell): CellNote | null {
  const fretFromCapo = cell.fret - capo;
  if (fretFromCapo < 0) return null;
  return { cell, fretFromCapo, midi: tuning[cell.stringIndex] + capo + fretFromCapo };
}

export const openNote = (neck: Neck, stringIndex: number): CellNote =>
  noteAt(neck, { stringIndex, fret: neck.capo })!;

const allCells = ({ stringCount, fretCount }: Neck): Cell[] =>
  range(stringCount).flatMap((stringIndex) =>
    range(fretCount + 1).map((fret) => ({ stringIndex, fret })),
  );

export const playableNotes = (neck: Neck): CellNote[] =>
  allCells(neck).flatMap((cell) => noteAt(neck, cell) ?? []);

export const cellsOfPitch = (neck: Neck, midi: number): Cell[] =>
  playableNotes(neck).flatMap((note) => (note.midi === midi ? [note.cell] : []));

/** The number that players use: string 1 is drawn on top. */
export const stringNumber = (neck: Pick<Neck, "stringCount">, stringIndex: number): number =>
  neck.stringCount - stringIndex;

/** Such as "6-3" for string 6 at the third fret from the nut. */
export const cellTag = (neck: Neck, { stringIndex, fret }: Cell): string =>
  `${stringNumber(neck, stringIndex)}-${fret}`;
