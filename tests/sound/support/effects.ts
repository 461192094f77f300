import { range } from "es-toolkit";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { perform } from "../../support/phone-engine/perform";
import { between, decibels, peak, rms } from "../../support/signal";

export const RATE = 48000;
/** A sample's root, so that made-up waveforms play unshifted. */
export const ROOT = 42;
export const SILENT_DB = -90;
export const OPEN_E_MAJOR = [40, 47, 52, 56, 59, 64];
export const ALL_ON = { fuzzOn: true, echoOn: true, reverbOn: true };
export const DRIVES = [0, 25, 50, 75, 100];

export const fuzz = (fuzzDrive) => ({ fuzzOn: true, fuzzDrive });

export const strum = (engine, midis) =>
  midis.forEach((midi, string) => engine.noteOn(string, midi));

export const peakDb = ({ left, right, sampleRate }, from, to = Infinity) =>
  decibels(Math.max(...[left, right].map((side) => peak(between(side, sampleRate, from, to)))));

/** Plays `chord`, or all `midis`, at the start, and makes each [seconds, change] in turn. */
export function playWith(setup, changes = [], more = (_engine, _at) => {}) {
  const { midis = [ROOT], chord = midis, sound = "electric" } = setup;
  return perform({ ...setup, midis, sound }, (engine, at) => {
    let settings = { ...DEFAULT_EFFECTS, ...setup.effects };
    strum(engine, chord);
    for (const [seconds, change] of changes) {
      at(seconds, () => engine.setEffects((settings = { ...settings, ...change })));
    }
    more(engine, at);
  });
}

/** The changes of a finger that drags a slider, seen 120 times a second. */
export const drag = (slider, [from, to], { start, seconds, step = 1 }) =>
  range(seconds * 120 + 1).map((i) => [
    start + i / 120,
    { [slider]: Math.round((from + ((to - from) * i) / (seconds * 120)) / step) * step },
  ]);

/** The longest that the sound stays 30 dB below its own level. */
export function longestGapMs(samples) {
  const floor = rms(samples) * 10 ** (-30 / 20);
  let [gap, longest] = [0, 0];
  for (const sample of samples) {
    gap = Math.abs(sample) > floor ? 0 : gap + 1;
    longest = Math.max(longest, gap);
  }
  return (longest / RATE) * 1000;
}
