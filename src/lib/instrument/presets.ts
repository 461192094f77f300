import type { Instrument } from "./instrument";
import type { Sound } from "./sounds";

const EPOCH = new Date(0).toISOString();

const preset = (id: string, name: string, sound: Sound, tuning: number[]): Instrument => ({
  id,
  name,
  sound,
  stringCount: tuning.length,
  fretCount: 12,
  capo: 0,
  leftHanded: false,
  tuning,
  builtIn: true,
  createdAt: EPOCH,
  updatedAt: EPOCH,
});

export const STANDARD_GUITAR = preset(
  "standard",
  "Standard guitar",
  "acoustic",
  [40, 45, 50, 55, 59, 64],
);

export const PRESETS: Instrument[] = [
  STANDARD_GUITAR,
  preset("cross-note", "Cross Note tuning", "acoustic", [40, 47, 52, 55, 59, 64]),
  preset("fourths", "Fourths tuning", "electric", [40, 45, 50, 55, 60, 65]),
  preset("balalaika", "Balalaika", "acoustic", [64, 64, 69]),
  preset("ukulele", "Ukulele", "classical", [67, 60, 64, 69]),
];

/** Drops strings from the end, or adds Standard guitar's note for each new place. */
export const resizeTuning = (tuning: number[], stringCount: number): number[] =>
  STANDARD_GUITAR.tuning.slice(0, stringCount).map((standard, i) => tuning[i] ?? standard);
