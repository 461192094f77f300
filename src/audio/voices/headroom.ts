// The phone engine has no compressor, so levels are set from what is known to be ringing.
// Power is counted in fresh samples played at a gain of 1.
import { sumBy } from "es-toolkit";
import type { SampledVoice } from "./sampledVoice";

/** The gain of a note that rings alone. The hardest pluck then peaks at about -4.5 dBFS. */
export const SOLO_GAIN = 2.4;
/** What all strings may have together. */
export const TOTAL_POWER = 7;
/** About half of that, and just enough for a tap at the solo gain, so that no melody gives way. */
export const DUET_POWER = 3.7;
/** Of each string in a full chord, and a little more. */
const STRUM_GAIN = 1.1;
/** A string's power halves in about this time. */
const HALF_LIFE_SECONDS = 0.4;

/** How much of a fresh pluck's power is left at this age. */
export const powerLeft = (ageSeconds: number): number => 0.5 ** (ageSeconds / HALF_LIFE_SECONDS);

/** The gain that a string may have while this many fresh plucks' worth of power rings. */
export const gainAmong = (plucks: number): number =>
  Math.min(SOLO_GAIN, Math.sqrt(TOTAL_POWER / plucks));

/** The power that these voices leave over, at their loudest: now, or as one that is queued starts. */
export function powerBeside(voices: SampledVoice[], now: number): number {
  const powerAt = (time: number): number =>
    sumBy(voices, (voice) => voice.powerAt(time) * (voice.share * voice.note.strength) ** 2);
  const starts = voices.map(({ startedAt }) => startedAt).filter((time) => time > now);
  return TOTAL_POWER - Math.max(...[now, ...starts].map(powerAt));
}

/**
 * The most that a pluck starts with while the strings just before it cannot yet be turned down, on
 * a guitar that may have this power.
 */
export const strumGain = (power: number): number => STRUM_GAIN * Math.sqrt(power / TOTAL_POWER);
