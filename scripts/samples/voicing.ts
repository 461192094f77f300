import { clamp } from "es-toolkit";

import type { Sound } from "../../src/lib/instrument/sounds";
import { REFERENCE_GUITARS } from "../../tests/support/timbre/reference";
import fitted from "./voicings.json";

/**
 * One guitar's fitted parameters. Values hold at middle C; a `...Slope` is their change per octave
 * of the note: in dB for a level, as an exponent of 2 for a rate. A `...Step` is their change from
 * the wound strings to the plain ones, in the same units.
 */
export interface Voicing {
  /** A fixed EQ for the body or pickup, relative to 640 Hz. */
  eq80Db: number;
  eq160Db: number;
  eq320Db: number;
  eq1280Db: number;
  eq2560Db: number;
  eq5120Db: number;
  eq10240Db: number;
  /** The partials' fall per doubling of their number. */
  rolloffDb: number;
  /** Higher notes have a stronger fundamental, and more treble for their partials' numbers. */
  fundamentalSlope: number;
  trebleSlope: number;
  /** Extra fall for the notes of the G string, which in nylon is thick, unwound and dull. */
  thirdStringRolloffDb: number;
  /** The decay that all partials share. */
  decayDbPerSecond: number;
  decaySlope: number;
  decayStep: number;
  /** The extra decay of a partial at 1 kHz, which grows with frequency by the exponent. */
  trebleDecayDbPerSecond: number;
  trebleDecayExponent: number;
  trebleDecaySlope: number;
  trebleDecayStep: number;
  /** The extra decay of a partial near the top's main resonances, which drain it. */
  drainDbPerSecond: number;
  /** The quickly fading part of an overtone, relative to its lasting part. */
  promptDb: number;
  /** Pick noise, body resonances and knock are relative to the string. */
  noiseDb: number;
  noiseSlope: number;
  noiseDecayDbPerSecond: number;
  noiseCutoffHz: number;
  bodyDb: number;
  knockDb: number;
}

/** What is set from the instrument and the recordings' attack times rather than fitted. */
export interface Build {
  /** The pick's distance from the bridge at middle C, as a share of the sounding length. */
  pluckPosition: number;
  /** The open note of the lowest plain string. */
  firstPlainMidi: number;
  attackMs: number;
  attackSlope: number;
}

export const VOICINGS: Record<Sound, Voicing> = fitted;

export const BUILDS: Record<Sound, Build> = {
  acoustic: { pluckPosition: 0.18, firstPlainMidi: 59, attackMs: 9, attackSlope: -0.5 },
  classical: { pluckPosition: 0.22, firstPlainMidi: 55, attackMs: 12.5, attackSlope: -0.7 },
  electric: { pluckPosition: 0.2, firstPlainMidi: 55, attackMs: 0.28, attackSlope: -0.4 },
};

const MIDDLE_C = 60;

/** Trends stop where a guitar's recordings do, which keeps the extreme notes sane. */
export function withinRecorded(sound: Sound, midi: number): number {
  const { notes } = REFERENCE_GUITARS[sound];
  return clamp(midi, notes[0].midi, notes[notes.length - 1].midi);
}

/** Octaves above middle C. */
export function register(sound: Sound, midi: number): number {
  return (withinRecorded(sound, midi) - MIDDLE_C) / 12;
}

/** From -0.5 on the wound strings to 0.5 on the plain ones, over a few semitones. */
export function plainness(sound: Sound, midi: number): number {
  return Math.tanh((midi - BUILDS[sound].firstPlainMidi) / 2) / 2;
}

export function intendedAttackMs(sound: Sound, midi: number): number {
  const { attackMs, attackSlope } = BUILDS[sound];
  return attackMs * 2 ** (attackSlope * register(sound, midi));
}
