import { EFFECT_LIMITS } from "@/lib/instrument/limits";

/** The length of an echo's delay, in echo times. */
export type Span = 1 | 2;

export const longestEchoSeconds = (span: Span): number =>
  (span * EFFECT_LIMITS.echoTimeMs.max) / 1000;

/**
 * Their sums cover the tail evenly, and the last two part left from right. The lengths and their
 * order were searched for a flat spectrum and a smooth decay; exact doubling would flutter.
 */
export const REVERB_PATHS_MS = [
  1.33, 0.78, 1.96, 3.98, 6.87, 25.09, 83.17, 110.74, 182.74, 346.89, 702.03, 1394.86, 51.1, 14.04,
];

export const LONGEST_DELAY_SECONDS = Math.max(
  longestEchoSeconds(2),
  ...REVERB_PATHS_MS.map((ms) => ms / 1000),
);
