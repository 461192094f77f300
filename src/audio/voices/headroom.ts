// The phone engine has no compressor, so levels are set from what is known to be ringing.

/** The gain of a note that rings alone. The hardest pluck then peaks at about -4.5 dBFS. */
export const SOLO_GAIN = 2.4;
/** The drone's is fixed, and takes nothing from the strings, or a melody would dip at each pluck. */
export const DRONE_GAINS = { acoustic: 0.54, classical: 0.54, electric: 0.63 };
/** What all strings may have together, counted in samples played at a gain of 1. */
const TOTAL_POWER = 7;
/** The most that a pluck starts with while the strings just before it cannot yet be turned down. */
export const STRUM_GAIN = 1.1;
/** A string's power halves in about this time. */
const HALF_LIFE_SECONDS = 0.4;

/** How much of a fresh pluck's power is left at this age. */
export const powerLeft = (ageSeconds: number): number => 0.5 ** (ageSeconds / HALF_LIFE_SECONDS);

/** The gain that a string may have while this many fresh plucks' worth of power rings. */
export const gainAmong = (plucks: number): number =>
  Math.min(SOLO_GAIN, Math.sqrt(TOTAL_POWER / plucks));
