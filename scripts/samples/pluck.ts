import type { Sound } from "../../src/lib/instrument/sounds";
import { decibels } from "../../tests/support/signal";
import { type Note, noteOf } from "../../tests/support/timbre/note";
import { bodyModes, type Mode, stringModes } from "./modes";
import { seededRandom } from "./random";
import { gainOf, SAMPLE_RATE } from "./units";
import { intendedAttackMs, register, type Voicing } from "./voicing";

/** Relative to the string, and well under the last bit of a levelled 16-bit sample. */
const SILENCE_DB = -100;
/** An exponential rise reaches 90 % after 2.3 time constants; the decay takes off a little. */
const TIME_CONSTANTS_PER_ATTACK = 2.5;
const NOISE_HIGH_PASS_HZ = 500;

export interface Pluck {
  sound: Sound;
  voicing: Voicing;
  midi: number;
  /** Selects the random phases and noise. */
  take: number;
}

export function modesOf({ sound, voicing, midi, take }: Pluck): Mode[] {
  const random = seededRandom(`${sound} ${midi} ${take}`);
  return [...stringModes(sound, voicing, midi, random), ...bodyModes(sound, voicing, random)];
}

function addMode(mix: Float64Array, { hz, amplitude, decayDbPerSecond, phase }: Mode): void {
  const audibleSeconds = (decibels(amplitude) - SILENCE_DB) / decayDbPerSecond;
  const frames = Math.min(mix.length, audibleSeconds * SAMPLE_RATE);
  const step = (2 * Math.PI * hz) / SAMPLE_RATE;
  const damping = gainOf(-decayDbPerSecond / SAMPLE_RATE);
  const feedback1 = 2 * damping * Math.cos(step);
  const feedback2 = damping ** 2;
  // A two-pole resonator gives the exact decaying sine without a sine call per frame.
  let previous = (amplitude * Math.sin(phase - step)) / damping;
  let current = amplitude * Math.sin(phase);
  for (let frame = 0; frame < frames; frame++) {
    mix[frame] += current;
    const next = feedback1 * current - feedback2 * previous;
    previous = current;
    current = next;
  }
}

function onePoleLowPass(cutoffHz: number): (input: number) => number {
  const share = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let output = 0;
  return (input) => (output += share * (input - output));
}

function addPickNoise(mix: Float64Array, { sound, voicing, midi, take }: Pluck): void {
  const random = seededRandom(`${sound} ${midi} ${take} noise`);
  const levelDb = voicing.noiseDb + voicing.noiseSlope * register(sound, midi);
  const dbPerFrame = voicing.noiseDecayDbPerSecond / SAMPLE_RATE;
  const frames = Math.min(mix.length, (levelDb - SILENCE_DB) / dbPerFrame);
  const soften = onePoleLowPass(voicing.noiseCutoffHz);
  const softenAgain = onePoleLowPass(voicing.noiseCutoffHz);
  const rumble = onePoleLowPass(NOISE_HIGH_PASS_HZ);
  const damping = gainOf(-dbPerFrame);
  let gain = gainOf(levelDb);
  for (let frame = 0; frame < frames; frame++) {
    const noise = softenAgain(soften(2 * random() - 1));
    mix[frame] += gain * (noise - rumble(noise));
    gain *= damping;
  }
}

function shapeAttack(mix: Float64Array, attackMs: number): void {
  const timeConstantFrames = (attackMs * SAMPLE_RATE) / 1000 / TIME_CONSTANTS_PER_ATTACK;
  const frames = Math.min(mix.length, 20 * timeConstantFrames);
  for (let frame = 0; frame < frames; frame++) {
    mix[frame] *= 1 - Math.exp(-frame / timeConstantFrames);
  }
}

/** One plucked note at an arbitrary gain. A shorter render is the start of a longer one. */
export function synthesizePluck(pluck: Pluck, seconds: number): Note {
  const mix = new Float64Array(Math.round(seconds * SAMPLE_RATE));
  for (const mode of modesOf(pluck)) addMode(mix, mode);
  shapeAttack(mix, intendedAttackMs(pluck.sound, pluck.midi));
  addPickNoise(mix, pluck);
  return noteOf(new Float32Array(mix), SAMPLE_RATE);
}
