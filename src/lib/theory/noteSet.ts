import { NATURAL_SEMITONES, OCTAVE } from "./pitch";

export interface Degree {
  /** Such as "♭3" or "11". */
  label: string;
  /** Letters above the root's letter. */
  steps: number;
  semitones: number;
}

/** A scale type or a chord type. */
export interface NoteSet {
  id: string;
  /** As written after a root: "A minor pentatonic", "D Dorian". */
  name: string;
  /** A scale's better-known name, or a chord's symbol. */
  alias?: string;
  degrees: Degree[];
  /** Semitones from the root. */
  intervals: number[];
}

function parseDegree(label: string): Degree {
  const alteration = { "♭": -1, "♯": 1 }[label[0]] ?? 0;
  const steps = Number(alteration ? label.slice(1) : label) - 1;
  const letters = NATURAL_SEMITONES.length;
  const natural = NATURAL_SEMITONES[steps % letters] + OCTAVE * Math.floor(steps / letters);
  return { label, steps, semitones: natural + alteration };
}

export function noteSet(id: string, name: string, formula: string, alias?: string): NoteSet {
  const degrees = formula.split(" ").map(parseDegree);
  return { id, name, alias, degrees, intervals: degrees.map((degree) => degree.semitones) };
}
