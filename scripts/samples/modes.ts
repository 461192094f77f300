import { clamp, range, sumBy } from "es-toolkit";

import { frequencyHz } from "../../src/lib/theory/pitch";
import type { Sound } from "../../src/lib/instrument/sounds";
import { REFERENCE_GUITARS } from "../../tests/support/timbre/reference";
import type { Random } from "./random";
import { gainOf } from "./units";
import { BUILDS, plainness, register, type Voicing, withinRecorded } from "./voicing";

/** One decaying sine. */
export interface Mode {
  hz: number;
  amplitude: number;
  decayDbPerSecond: number;
  phase: number;
}

const HIGHEST_HARMONIC_HZ = 10500;
/** Less than a real string's, because stretched overtones make a note sound sharp. */
const INHARMONICITY = 3e-6;
/** Fretting shortens the string, so the pick sits further along it. */
const PLUCK_POSITION_SLOPE = 0.2;
/** A pick has width, so the partials with a node under it are weak but not absent. */
const COMB_FLOOR = 0.5;
/** Of the whole string. Any weaker, and a low note may be heard an octave up. */
const WEAKEST_FUNDAMENTAL_DB = -16;
const PROMPT_DECAY_RATIO = 4;
/** An overtone's two planes of vibration differ by up to this, and so beat slowly. */
const PLANE_MISTUNING = 0.0005;
/** The body's many damped low modes, which together make the knock. */
const KNOCK = {
  modes: [
    { hz: 95, db: -3 },
    { hz: 135, db: -1 },
    { hz: 190, db: 0 },
    { hz: 269, db: -1 },
    { hz: 380, db: -4 },
    { hz: 538, db: -8 },
  ],
  decayDbPerSecond: 300,
};
const DRAIN = { hz: 250, spreadOctaves: 0.3 };
const THIRD_STRING = { midi: 57.5, spreadSemitones: 2 };

const bell = (spreads: number): number => Math.exp(-0.5 * spreads ** 2);

function eqDb(voicing: Voicing, hz: number): number {
  const { eq80Db, eq160Db, eq320Db, eq1280Db, eq2560Db, eq5120Db, eq10240Db } = voicing;
  const points = [eq80Db, eq160Db, eq320Db, 0, eq1280Db, eq2560Db, eq5120Db, eq10240Db];
  const position = clamp(Math.log2(hz / 80), 0, points.length - 1);
  const below = Math.min(Math.floor(position), points.length - 2);
  return points[below] + (position - below) * (points[below + 1] - points[below]);
}

function partialAmplitude(sound: Sound, voicing: Voicing, midi: number, partial: number): number {
  const octaves = register(sound, midi);
  const position = BUILDS[sound].pluckPosition * 2 ** (PLUCK_POSITION_SLOPE * octaves);
  const comb = Math.hypot(Math.sin(Math.PI * partial * position), COMB_FLOOR);
  const onThirdString = bell((midi - THIRD_STRING.midi) / THIRD_STRING.spreadSemitones);
  const rolloffDb = voicing.rolloffDb + voicing.thirdStringRolloffDb * onThirdString;
  const hz = partial * frequencyHz(midi);
  const slopeDb =
    voicing.trebleSlope * Math.log2(1 + hz / 1000) + (partial === 1 ? voicing.fundamentalSlope : 0);
  return comb * gainOf(eqDb(voicing, hz) - rolloffDb * Math.log2(partial) + slopeDb * octaves);
}

function partialDecayDbPerSecond(
  sound: Sound,
  voicing: Voicing,
  midi: number,
  partial: number,
): number {
  const octaves = register(sound, midi);
  // Above the recordings the trend would leave a mere tick, so those notes last like the highest.
  const hz = partial * frequencyHz(Math.min(midi, withinRecorded(sound, midi)));
  const plain = plainness(sound, midi);
  const treble = voicing.trebleDecayDbPerSecond * (hz / 1000) ** voicing.trebleDecayExponent;
  return (
    voicing.decayDbPerSecond * 2 ** (voicing.decaySlope * octaves + voicing.decayStep * plain) +
    treble * 2 ** (voicing.trebleDecaySlope * octaves + voicing.trebleDecayStep * plain) +
    voicing.drainDbPerSecond * bell(Math.log2(hz / DRAIN.hz) / DRAIN.spreadOctaves)
  );
}

/** The string's partials, whose squared amplitudes add up to about 1 at the pluck. */
export function stringModes(sound: Sound, voicing: Voicing, midi: number, random: Random): Mode[] {
  const fundamentalHz = frequencyHz(midi);
  const partials = range(1, Math.floor(HIGHEST_HARMONIC_HZ / fundamentalHz) + 1).map((partial) => ({
    hz: partial * fundamentalHz * Math.sqrt(1 + INHARMONICITY * (partial ** 2 - 1)),
    amplitude: partialAmplitude(sound, voicing, midi, partial),
    decayDbPerSecond: partialDecayDbPerSecond(sound, voicing, midi, partial),
    phase: 2 * Math.PI * random(),
  }));
  const total = Math.sqrt(sumBy(partials, ({ amplitude }) => amplitude ** 2));
  const [fundamental, ...overtones] = partials.map((mode) => ({
    ...mode,
    amplitude: mode.amplitude / total,
  }));
  fundamental.amplitude = Math.max(fundamental.amplitude, gainOf(WEAKEST_FUNDAMENTAL_DB));
  const lastingShare = 1 / (1 + gainOf(voicing.promptDb));
  // The fundamental stays a single sine, so that nothing can pull its pitch.
  return [fundamental, ...overtones.flatMap((mode) => inTwoPlanes(mode, lastingShare, random))];
}

function inTwoPlanes(overtone: Mode, lastingShare: number, random: Random): Mode[] {
  const lasting = { ...overtone, amplitude: overtone.amplitude * lastingShare };
  const prompt = {
    hz: overtone.hz * (1 + PLANE_MISTUNING * (2 * random() - 1)),
    amplitude: overtone.amplitude - lasting.amplitude,
    decayDbPerSecond: overtone.decayDbPerSecond * PROMPT_DECAY_RATIO,
    phase: overtone.phase,
  };
  return [lasting, prompt];
}

/** The body's answer to the pluck: a short knock and the recorded guitar's resonances. */
export function bodyModes(sound: Sound, voicing: Voicing, random: Random): Mode[] {
  const resonances = REFERENCE_GUITARS[sound].bodyResonances.map(({ hz, db, t60 }) => ({
    hz,
    amplitude: gainOf(db + voicing.bodyDb),
    decayDbPerSecond: 60 / t60,
  }));
  const knock = KNOCK.modes.map(({ hz, db }) => ({
    hz,
    amplitude: gainOf(db + voicing.knockDb),
    decayDbPerSecond: KNOCK.decayDbPerSecond,
  }));
  return [...resonances, ...knock].map((mode) => ({ ...mode, phase: 2 * Math.PI * random() }));
}
