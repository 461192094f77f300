import { median } from "es-toolkit";

import { bandPower, binsBetween, peak, powerDb } from "../signal";
import { excerpt, type Note, spectrumOf } from "./note";

const LOWEST_HZ = 60;
const HIGHEST_HZ = 10240;
const ATTACK_WITHIN_MS = 100;
const CENTROID_FRAME_MS = 40;
const PLUCK_MS = 120;
const PLUCK_NOISE_FROM_HZ = 1000;

/** The times of a reference note's `centroidHz`. */
export const CENTROID_TIMES_MS = [20, 100, 500, 1500];

/** Time from the onset to 90 % of the early peak. */
export function attackMs(note: Note): number {
  const start = excerpt(note, 0, ATTACK_WITHIN_MS);
  const threshold = 0.9 * peak(start);
  return (1000 * start.findIndex((value) => Math.abs(value) >= threshold)) / note.sampleRate;
}

/** Brightness: the power-weighted mean frequency around a time after the onset. */
export function centroidHz(note: Note, atMs: number): number {
  const spectrum = spectrumOf(note, atMs - CENTROID_FRAME_MS / 2, atMs + CENTROID_FRAME_MS / 2);
  const firstBin = Math.ceil(LOWEST_HZ / spectrum.binHz);
  const moment = binsBetween(spectrum, LOWEST_HZ, HIGHEST_HZ).reduce(
    (total, power, i) => total + power * (firstBin + i) * spectrum.binHz,
    0,
  );
  return moment / bandPower(spectrum, LOWEST_HZ, HIGHEST_HZ);
}

/** The power between the partials above 1 kHz during the pluck, relative to the whole. */
export function pluckNoiseDb(note: Note, fundamentalHz: number): number {
  const spectrum = spectrumOf(note, 0, PLUCK_MS);
  let noise = 0;
  for (let hz = PLUCK_NOISE_FROM_HZ; hz + fundamentalHz <= HIGHEST_HZ; hz += fundamentalHz) {
    const slice = [...binsBetween(spectrum, hz, hz + fundamentalHz)];
    noise += median(slice) * slice.length;
  }
  return powerDb(noise / bandPower(spectrum, LOWEST_HZ, HIGHEST_HZ));
}
