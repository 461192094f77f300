import { mapValues } from "es-toolkit";

import type { Sound } from "../../../src/lib/instrument/sounds";
import type { Voicing } from "../voicing";

/** Turns a distance from the typical value, in plausible spreads, into a value. */
type Prior = (spreads: number) => number;

function around(typical: number, spread: number): Prior {
  return (spreads) => typical + spread * spreads;
}

function positive(typical: number, factor: number): Prior {
  return (spreads) => typical * factor ** spreads;
}

const PRIORS: Record<keyof Voicing, Prior> = {
  eq80Db: around(-6, 3),
  eq160Db: around(0, 3),
  eq320Db: around(0, 3),
  eq1280Db: around(0, 3),
  eq2560Db: around(0, 4),
  eq5120Db: around(-4, 6),
  eq10240Db: around(-14, 6),
  rolloffDb: around(6, 1),
  fundamentalSlope: around(0, 2),
  trebleSlope: around(0, 2),
  thirdStringRolloffDb: around(0, 0.6),
  decayDbPerSecond: positive(7, 1.3),
  decaySlope: around(0.4, 0.2),
  decayStep: around(0, 0.5),
  trebleDecayDbPerSecond: positive(14, 1.4),
  trebleDecayExponent: positive(1, 1.2),
  trebleDecaySlope: around(0, 0.2),
  trebleDecayStep: around(0, 0.7),
  drainDbPerSecond: positive(4, 2.5),
  promptDb: around(-3, 3),
  noiseDb: around(-15, 6),
  noiseSlope: around(0, 3),
  noiseDecayDbPerSecond: positive(300, 1.15),
  noiseCutoffHz: positive(2500, 1.4),
  bodyDb: around(0, 3),
  knockDb: around(-20, 6),
};

/** The steel guitar's recordings are short and uneven, and a fit that follows them predicts worse. */
const SPREAD_SCALES: Record<Sound, number> = { acoustic: 0.35, classical: 1, electric: 1 };

const NAMES = Object.keys(PRIORS);
export const PARAMETER_COUNT = NAMES.length;

export function voicingAt(sound: Sound, point: number[]): Voicing {
  return mapValues(PRIORS, (prior, name) =>
    prior(SPREAD_SCALES[sound] * point[NAMES.indexOf(name)]),
  );
}
