import { meanBy, sum } from "es-toolkit";

import { bandPower, powerDb } from "../signal";
import { type Note, spectrumOf } from "./note";
import { BAND_EDGES_HZ, FLOOR_DB, type ReferenceNote, WINDOWS_MS } from "./reference";

const LEVEL_WINDOWS = 3;
const HANN_MEAN_SQUARE = 3 / 8;

/** A note's mean square in each octave band during one of `WINDOWS_MS`. */
export function bandPowers(note: Note, [fromMs, toMs]: number[]): number[] {
  const spectrum = spectrumOf(note, fromMs, toMs);
  const fftSize = note.sampleRate / spectrum.binHz;
  const windowEnergy = (HANN_MEAN_SQUARE * note.sampleRate * (toMs - fromMs)) / 1000;
  return BAND_EDGES_HZ.slice(1).map(
    (highHz, band) =>
      (2 * bandPower(spectrum, BAND_EDGES_HZ[band], highHz)) / (fftSize * windowEnergy),
  );
}

/** Turns powers, [window][band], into levels beside the recording's, for each cell it covers. */
export function bandCells(
  powers: number[][],
  reference: ReferenceNote,
): { levelDb: number; referenceDb: number }[] {
  const level = sum(powers.slice(0, LEVEL_WINDOWS).flat()) / LEVEL_WINDOWS;
  return reference.bandsDb.flatMap((row, window) =>
    (row ?? []).map((referenceDb, band) => ({
      levelDb: Math.max(powerDb(powers[window][band] / level), FLOOR_DB),
      referenceDb,
    })),
  );
}

/** Mean absolute error in dB against a recording of the same pitch; lower is closer. */
export function timbreDistanceDb(note: Note, reference: ReferenceNote): number {
  const powers = WINDOWS_MS.map((windowMs) => bandPowers(note, windowMs));
  const audible = bandCells(powers, reference).filter(
    ({ levelDb, referenceDb }) => Math.max(levelDb, referenceDb) > FLOOR_DB,
  );
  return meanBy(audible, ({ levelDb, referenceDb }) => Math.abs(levelDb - referenceDb));
}
