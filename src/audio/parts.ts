import type { Sound } from "@/lib/instrument/sounds";
import type { Routing } from "./effects/lane";
import { DUET_POWER, gainAmong, TOTAL_POWER } from "./voices/headroom";

/** A guitar's place among the others. */
export interface Part extends Routing {
  /** When all voices are busy, the earliest of the lowest rank is stolen. */
  rank: number;
  /** The gain of a pluck, while this many fresh plucks' worth of its own strings ring. */
  gainAmong(plucks: number, sound: Sound): number;
  /** Its plucks give way to what the other guitars have ringing, but never below this power. */
  leastPower: number;
}

/** Each keeps the drone about 10 LU under a melody. */
const DRONE_GAINS = { acoustic: 0.54, classical: 0.54, electric: 0.63 };

export const PARTS = {
  player: {
    rank: 0,
    gainAmong,
    leastPower: DUET_POWER,
    hasFuzz: true,
    fuzzTrim: 0,
    staysOpen: true,
  },
  previews: {
    rank: 1,
    gainAmong,
    leastPower: TOTAL_POWER,
    hasFuzz: true,
    fuzzTrim: 0,
  },
  listen: {
    rank: 2,
    gainAmong,
    leastPower: DUET_POWER,
    hasFuzz: true,
    // Its notes are longer and its roots harder than a tapped melody's, so fuzz adds a little less.
    fuzzTrim: -0.88,
  },
  drone: {
    rank: 2,
    gainAmong: (_, sound) => DRONE_GAINS[sound],
    leastPower: TOTAL_POWER,
    hasFuzz: false,
    fuzzTrim: 1,
  },
} satisfies Record<string, Part>;

export type Performer = keyof typeof PARTS;
