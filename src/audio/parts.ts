import type { Sound } from "@/lib/instrument/sounds";
import { DRONE_GAINS, gainAmong } from "./voices/headroom";

/** A guitar's place among the others. */
export interface Part {
  /** When all voices are busy, the earliest of the lowest rank is stolen. */
  rank: number;
  /** Its way into the rack. */
  input: "input" | "afterFuzz";
  /** The gain of a pluck, while this many fresh plucks' worth of its own strings ring. */
  gainAmong(plucks: number, sound: Sound): number;
}

export const PARTS = {
  player: { rank: 0, input: "input", gainAmong },
  previews: { rank: 1, input: "input", gainAmong },
  listen: { rank: 2, input: "input", gainAmong },
  drone: { rank: 2, input: "afterFuzz", gainAmong: (_, sound) => DRONE_GAINS[sound] },
} satisfies Record<string, Part>;

export type Performer = keyof typeof PARTS;
