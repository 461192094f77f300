import { decibels, powerDb, rms, spectrum } from "../signal";
import { excerpt, type Note } from "./note";

const LOUDNESS_MS = 400;
const SPEAKER_CUTOFF_HZ = 300;

/** The share of the power that a phone's speaker gives, taken as a second-order high-pass. */
function speakerShare(samples: Float32Array, sampleRate: number): number {
  const { power, binHz } = spectrum(samples, sampleRate, { window: () => 1, padding: 1 });
  let total = 0;
  let given = 0;
  power.forEach((binPower, bin) => {
    total += binPower;
    given += binPower / (1 + (SPEAKER_CUTOFF_HZ / (bin * binHz)) ** 4);
  });
  return given / total;
}

/** The early level in dBFS, midway between headphones and a phone's speaker. */
export function loudnessDb(note: Note): number {
  const start = excerpt(note, 0, LOUDNESS_MS);
  return decibels(rms(start)) + powerDb(speakerShare(start, note.sampleRate)) / 2;
}
