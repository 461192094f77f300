import { clamp, range } from "es-toolkit";

const LOWEST_ROOT = 30;
const HIGHEST_ROOT = 102;
const ROOT_SPACING = 4;

/** The MIDI notes that have a sample of their own. */
export const SAMPLE_ROOTS: number[] = range(LOWEST_ROOT, HIGHEST_ROOT + 1, ROOT_SPACING);

/** The sample that plays a note: it is shifted by -2 to +1 semitones. */
export function sampleRootFor(midi: number): number {
  const steps = Math.round((midi - LOWEST_ROOT) / ROOT_SPACING);
  return clamp(LOWEST_ROOT + steps * ROOT_SPACING, LOWEST_ROOT, HIGHEST_ROOT);
}

/** Shifted up any further, a sample runs out before its note ends. */
export const HIGHEST_SHIFT = 2;

/** The two samples that take turns when a note is repeated, the nearest first. */
export function takesFor(midi: number): number[] {
  const nearest = sampleRootFor(midi);
  const below = nearest - ROOT_SPACING;
  const isBelowFit = below >= LOWEST_ROOT && midi - below <= HIGHEST_SHIFT;
  return [nearest, isBelowFit || nearest === HIGHEST_ROOT ? below : nearest + ROOT_SPACING];
}
