// What a player means to do, played many times by modelled fingers. See docs/gestures.md.
import { range, unzip } from "es-toolkit";
import { guitar } from "@/lib/instrument/__tests__/support";
import { seededRandom } from "../../../../../scripts/samples/random";
import { SIZE } from "../../../../../tests/support/fingers";
import { LooseHand } from "../../../../../tests/support/loose-hand/looseHand";
import { NeckGeometry } from "../../neckGeometry";
import { BENDS, steepestOfBend } from "./bends";
import { CHORDS } from "./chords";
import { Miss } from "./ear";
import { oneOf } from "./moves";
import { SLIDES } from "./slides";
import { SWEEPS } from "./sweeps";
import { VIBRATOS } from "./vibratos";

export const LICKS = { ...BENDS, ...VIBRATOS, ...CHORDS, ...SLIDES, ...SWEEPS };

/** The neck on each screen: a notched phone, the smallest phone and a tablet. */
export const NECKS = {
  "844x390": SIZE,
  "568x320": { width: 552, height: 248 },
  "1180x820": { width: 1164, height: 748 },
};

export function anyHand(screen, seed) {
  const random = seededRandom(`${seed} ${screen}`);
  const between = (low, high) => low + (high - low) * random();
  const any = (...choices) => oneOf({ between }, choices);
  const instrument = guitar({
    leftHanded: any(false, true),
    capo: any(0, 0, 2, 5),
    fretCount: any(12, 13),
  });
  const geometry = new NeckGeometry(instrument, NECKS[screen]);
  return new LooseHand(geometry, any("one", "two"), any(60, 120), between);
}

/** The share of runs that came out right, and what went wrong first in each of the others. */
export function tryLick(name, screen, seed, runs) {
  const misses = range(runs).flatMap((run) => {
    try {
      LICKS[name](anyHand(screen, `${seed} ${name} ${run}`));
      return [];
    } catch (error) {
      if (!(error instanceof Miss)) throw error;
      return [error.message];
    }
  });
  return { percent: 100 - (100 * misses.length) / runs, misses };
}

/** The steepest change of each bend, in two lists: up and down. A missed string has none. */
export const steepestOfBends = (screen, seed, runs) =>
  unzip(range(runs).map((run) => steepestOfBend(anyHand(screen, `${seed} ${run}`)))).map(
    (changes) => changes.filter(Number.isFinite),
  );
