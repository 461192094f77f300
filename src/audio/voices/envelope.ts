import type { Fade } from "../types";

/** How long a voice reports the attack state. */
export const ATTACK_SECONDS = 0.02;

export const FADES = {
  /** A lifted finger, or the end of a note's life. */
  release: { timeConstant: 0.04, seconds: 0.3 },
  /** A new note on the same string, or everything stopping: -30 dB after about 30 ms. */
  replace: { timeConstant: 0.008, seconds: 0.08 },
  /** Below -60 dB within 10 ms. */
  steal: { timeConstant: 0.0009, seconds: 0.02 },
} as const satisfies Record<string, Fade>;
