import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { perform, samplesOf } from "../../support/phone-engine/perform";
import { between, decibels, peak } from "../../support/signal";

export const RATE = 48000;
/** A sample's root, so that made-up waveforms play unshifted. */
export const ROOT = 42;
export const SILENT_DB = -90;
export const OPEN_E_MAJOR = [40, 47, 52, 56, 59, 64];
export const ALL_ON = { fuzzOn: true, echoOn: true, reverbOn: true };

/** The impulse comes after the voice has faded in. */
export const IMPULSE = { seconds: 0.01, level: 0.25 };
export const impulse = samplesOf((s) => (s === IMPULSE.seconds ? IMPULSE.level : 0));

/** A tenth of a second of tone, which starts and ends smoothly. */
export const blip = samplesOf((s) =>
  s < 0.1 ? 0.25 * Math.sin(10 * Math.PI * s) ** 2 * Math.sin(2 * Math.PI * 440 * s) : 0,
);

export const strum = (engine, midis) =>
  midis.forEach((midi, string) => engine.noteOn(string, midi));

export const peakDb = ({ left, right, sampleRate }, from, to = Infinity) =>
  decibels(Math.max(...[left, right].map((side) => peak(between(side, sampleRate, from, to)))));

/** Plays `midis` at the start, and makes each [seconds, change] to the settings in turn. */
export function playWith(setup, changes = [], more = (_engine, _at) => {}) {
  const { midis = [ROOT], sound = "electric" } = setup;
  return perform({ ...setup, midis, sound }, (engine, at) => {
    let settings = { ...DEFAULT_EFFECTS, ...setup.effects };
    strum(engine, midis);
    for (const [seconds, change] of changes) {
      at(seconds, () => engine.setEffects((settings = { ...settings, ...change })));
    }
    more(engine, at);
  });
}

/** What the effects add to an impulse, from the impulse on. */
export async function impulseResponse(effects, seconds, sampleRate = RATE) {
  const { left, right } = await playWith({ seconds, sampleRate, effects, samples: impulse });
  return [left, right].map((side) => {
    const response = between(side, sampleRate, IMPULSE.seconds, seconds).map(
      (v) => v / IMPULSE.level,
    );
    response[0] -= 1;
    return response;
  });
}
