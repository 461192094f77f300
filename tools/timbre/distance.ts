import { meanBy, sum } from "es-toolkit";

import { type Note, powerBetween, powerDb, spectrumAfterOnset } from "./note";
import { BAND_EDGES_HZ, FLOOR_DB, type ReferenceNote, WINDOWS_MS } from "./reference";

const LEVEL_WINDOWS = 3;

/** Levels in dB, [window][band]: the same table as a reference note's `bandsDb`. */
export function bandLevelsDb(note: Note): number[][] {
  const powers = WINDOWS_MS.map(([fromMs, toMs]) => {
    const spectrum = spectrumAfterOnset(note, fromMs, toMs);
    return BAND_EDGES_HZ.slice(1).map((highHz, band) =>
      powerBetween(spectrum, BAND_EDGES_HZ[band], highHz),
    );
  });
  const level = sum(powers.slice(0, LEVEL_WINDOWS).flat()) / LEVEL_WINDOWS;
  return powers.map((row) => row.map((power) => Math.max(powerDb(power / level), FLOOR_DB)));
}

/** The note's level beside the recording's, for every cell that the recording covers. */
export function bandCells(
  note: Note,
  reference: ReferenceNote,
): { levelDb: number; referenceDb: number }[] {
  const levelsDb = bandLevelsDb(note);
  return reference.bandsDb.flatMap((row, window) =>
    (row ?? []).map((referenceDb, band) => ({ levelDb: levelsDb[window][band], referenceDb })),
  );
}

/** Mean absolute error in dB against a recording of the same pitch; lower is closer. */
export function timbreDistanceDb(note: Note, reference: ReferenceNote): number {
  const audible = bandCells(note, reference).filter(
    ({ levelDb, referenceDb }) => Math.max(levelDb, referenceDb) > FLOOR_DB,
  );
  return meanBy(audible, ({ levelDb, referenceDb }) => Math.abs(levelDb - referenceDb));
}
