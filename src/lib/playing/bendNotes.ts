// The notes that a bend settles on, in cents, and the pushes that reach them, in points past the band.
import { clamp } from "es-toolkit";

export const CENTS_PER_POINT = 5;
export const WHOLE_TONE = 200;
export const FULL_PUSH_POINTS = WHOLE_TONE / CENTS_PER_POINT;
/** More than half a semitone, so that a finger between two notes does not flutter. */
export const NOTE_REACH_CENTS = 65;
/** A push that ends beyond this meant a whole tone, since long reaches miss by more than short. */
export const SHORT_WHOLE_TONE_POINTS = (WHOLE_TONE - NOTE_REACH_CENTS) / CENTS_PER_POINT;

/** The bend before it is drawn to any note. */
export const centsAt = (points: number): number => clamp(CENTS_PER_POINT * points, 0, WHOLE_TONE);

/**
 * Keeps a note while the push is within its reach, or else takes the next one that is.
 * @example noteAfter(100, 32) // 100
 * @example noteAfter(200, 32) // 200
 * @example noteAfter(200, 20) // 100
 */
export function noteAfter(note: number, points: number): number {
  const near = [0, 100, WHOLE_TONE].filter(
    (cents) => Math.abs(cents - centsAt(points)) <= NOTE_REACH_CENTS,
  );
  return clamp(note, near[0], near.at(-1)!);
}
