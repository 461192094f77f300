import { memoize } from "es-toolkit";
import type { AudioNode } from "react-native-audio-api";
import { frequencyHz } from "@/lib/theory/pitch";
import { createFilter, MONO } from "../effects/nodes";
import type { Note } from "../types";

const SHELF_HZ = 1700;
const SOFT_PLUCK = { strength: 0.5, cutDb: 12 };
/** Keeps ordinary plucks nearly as bright as the hardest. */
const SOFTNESS_EXPONENT = 2;
/** The same pitch at a higher fret lies on a thicker string. */
const CUT_DB_PER_FRET = 0.4;
/** Making up for more would lift the body's knock, which lies below the shelf, over the note. */
const MOST_FROM_FUNDAMENTAL_DB = 3.3;

/** Far below 1 for a fundamental that the shelf leaves alone. */
const reachOf = (midi: number): number => (frequencyHz(midi) / SHELF_HZ) ** 4;

/** How much treble a pluck lacks, in whole decibels, so that voices can share filters. */
export function trebleCutDb({ midi, strength, fretFromCapo = 0 }: Note): number {
  const softness = Math.min(1, Math.max(0, 1 - strength) / (1 - SOFT_PLUCK.strength));
  const cutDb = SOFT_PLUCK.cutDb * softness ** SOFTNESS_EXPONENT + CUT_DB_PER_FRET * fretFromCapo;
  return Math.round(Math.min(cutDb, MOST_FROM_FUNDAMENTAL_DB * (1 + 1 / reachOf(midi))));
}

/** Gives back what the shelf takes from the fundamental, or high notes would also be quieter. */
export function makeUpGain(cutDb: number, midi: number): number {
  const floor = 10 ** (-cutDb / 20);
  const reach = reachOf(midi);
  return Math.sqrt((floor + reach) / (floor * (1 + floor * reach)));
}

/** The ways into a bus, by treble cut. Each is built on first use, and costs nothing while idle. */
export const createToneInputs = (bus: AudioNode): ((cutDb: number) => AudioNode) =>
  memoize((cutDb: number) => {
    if (cutDb === 0) return bus;
    const options = { ...MONO, type: "highshelf", frequency: SHELF_HZ, gain: -cutDb } as const;
    const shelf = createFilter(bus.context, options);
    shelf.connect(bus);
    return shelf;
  });
