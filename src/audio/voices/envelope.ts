import type { Fade } from "../types";

/** How long a voice reports the attack state. */
export const ATTACK_SECONDS = 0.02;

export const FADES = {
  /** A lifted finger, or the end of a note's life. */
  release: { timeConstant: 0.04, seconds: 0.3 },
  /** A new note on the same string, or everything stopping: -25 dB after 30 ms, with the lead. */
  replace: { timeConstant: 0.0027, seconds: 0.08 },
  /** Below -60 dB within 10 ms. */
  steal: { timeConstant: 0.0009, seconds: 0.04 },
} as const satisfies Record<string, Fade>;

/** How a slower fade ends. Fuzz lifts -60 dB to full level, where stopping would click. */
export const CLOSING: Fade = { timeConstant: 0.012, seconds: 0.12 };
