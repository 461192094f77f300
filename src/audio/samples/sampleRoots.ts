import { clamp, memoize, minBy, range, without } from "es-toolkit";

const LOWEST_ROOT = 30;
const HIGHEST_ROOT = 102;
const ROOT_SPACING = 4;
/** For repeats only: here wound strings give way to plain, and neighbours differ too much. */
const BRIDGING_ROOT = 56;
/** In semitones. Any higher, a sample would run out before its note ends. */
const SHIFT = { lowest: -6, highest: 2 };

/** Each sample ends in a fade of this length. */
export const CLOSING_FADE_SECONDS = 0.3;

/** The MIDI notes that have a sample of their own. */
export const SAMPLE_ROOTS: number[] = [
  ...range(LOWEST_ROOT, HIGHEST_ROOT + 1, ROOT_SPACING),
  BRIDGING_ROOT,
];

/** The sample that plays a note: it is shifted by -2 to +1 semitones. */
export function sampleRootFor(midi: number): number {
  const steps = Math.round((midi - LOWEST_ROOT) / ROOT_SPACING);
  return clamp(LOWEST_ROOT + steps * ROOT_SPACING, LOWEST_ROOT, HIGHEST_ROOT);
}

/** Whether a sample may play a note. */
export const suits = (root: number, midi: number): boolean =>
  midi - root >= SHIFT.lowest && midi - root <= SHIFT.highest;

/** The two samples that take turns when a note is repeated, the nearest first. */
export const takesFor = memoize((midi: number): number[] => {
  const nearest = sampleRootFor(midi);
  const others = without(SAMPLE_ROOTS, nearest);
  const distance = (root: number): number => Math.abs(midi - root) + (suits(root, midi) ? 0 : 12);
  return [nearest, minBy(others, distance)!];
});
