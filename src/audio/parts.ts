import type { Sound } from "@/lib/instrument/sounds";
import type { Routing } from "./effects/lane";
import { DRONE_GAINS, gainAmong } from "./voices/headroom";

/** A guitar's place among the others. */
export interface Part extends Routing {
  /** When all voices are busy, the earliest of the lowest rank is stolen. */
  rank: number;
  /** The gain of a pluck, while this many fresh plucks' worth of its own strings ring. */
  gainAmong(plucks: number, sound: Sound): number;
}

export const PARTS = {
  player: { rank: 0, hasFuzz: true, fuzzTrim: 0, staysOpen: true, gainAmong },
  previews: { rank: 1, hasFuzz: true, fuzzTrim: 0, gainAmong },
  listen: { rank: 2, hasFuzz: true, fuzzTrim: -0.9, gainAmong },
  drone: { rank: 2, hasFuzz: false, fuzzTrim: 1, gainAmong: (_, sound) => DRONE_GAINS[sound] },
} satisfies Record<string, Part>;

export type Performer = keyof typeof PARTS;
