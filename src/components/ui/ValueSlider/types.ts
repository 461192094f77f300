import type { Limits } from "@/lib/instrument/limits";

export interface SliderValue {
  name: string;
  value: number;
  valueText: string;
  limits: Limits;
  /** Keys take the finest, and fingers the finest that the width allows. Each divides the limits. */
  steps: number[];
  onChange(value: number): void;
}

/** `step` is a finger's. */
export type TrackProps = SliderValue & { step: number; color: string };
