import { clamp } from "es-toolkit";
import type { Limits } from "@/lib/instrument/limits";

/** On a narrower stretch of track, a finger misses its value or rolls off it as it lifts. */
const POINTS_PER_STEP = 8;
/** The thumb's centre stops this far from the two ends together. */
const THUMB_POINTS = 28;

/** The finest of `steps` that a finger can hit on this width, or else the coarsest. */
export function fingerStep(steps: number[], { min, max }: Limits, width: number): number {
  const finest = ((max - min) * POINTS_PER_STEP) / Math.max(0, width - THUMB_POINTS);
  return Math.min(...steps.filter((step) => step >= finest), Math.max(...steps));
}

/** The nearest multiple of `step` in that direction, also from a value between two. */
export function stepped(value: number, step: number, direction: 1 | -1, limits: Limits): number {
  const next = direction * (Math.floor((direction * value) / step) + 1) * step;
  return clamp(next, limits.min, limits.max);
}
