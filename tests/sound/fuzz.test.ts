import assert from "node:assert/strict";
import { test } from "node:test";
import { mean, range, sumBy } from "es-toolkit";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { bandPower, between, decibels, powerDb, rms, spectrum } from "../support/signal";
import { peakDb, playWith, RATE } from "./support/effects";
import { blip, throughRack } from "./support/rack";

const DRIVES = range(0, 101, 10);
const fuzz = (fuzzDrive) => ({ fuzzOn: true, fuzzDrive });
const sine = (hz, level) => (s) => level * Math.sin(2 * Math.PI * hz * s);
const steadyPart = ({ left }) => spectrum(between(left, RATE, 0.2, 1.2), RATE);

test("each step of drive adds harmonics, from a light crunch to a square wave", async (t) => {
  // A note that has rung for a while: a harder one is square before the slider ends.
  const wave = sine(220, 0.08);
  const harmonicsDb = [];
  for (const drive of DRIVES) {
    const heard = steadyPart(await throughRack({ seconds: 1.2, wave, effects: fuzz(drive) }));
    harmonicsDb.push(powerDb(bandPower(heard, 330, RATE / 2) / bandPower(heard, 110, 330)));
  }
  t.diagnostic(harmonicsDb.map((db) => db.toFixed(1)).join(" "));
  harmonicsDb.slice(1).forEach((db, i) => {
    const step = db - harmonicsDb[i];
    assert.ok(step > 1 && step < 6, `drive ${DRIVES[i + 1]} adds ${step} dB`);
  });
  assert.ok(harmonicsDb.at(-1) > -12);
});

for (const sampleRate of [44100, 48000]) {
  test(`E5 at full drive aliases by -40 dB or less at ${sampleRate} Hz`, async (t) => {
    // The loudest pure E5, since a string's own partials lie off the harmonics too.
    const hz = frequencyHz(76);
    const wave = sine(hz, 0.6);
    const { left } = await throughRack({ seconds: 1.2, sampleRate, wave, effects: fuzz(100) });
    const heard = spectrum(between(left, sampleRate, 0.2, 1.2), sampleRate);
    const harmonics = sumBy(range(1, 33), (n) => bandPower(heard, n * hz - 10, n * hz + 10));
    const aliasingDb = powerDb(bandPower(heard, 0, sampleRate / 2) / harmonics - 1);
    t.diagnostic(`${aliasingDb.toFixed(1)} dB`);
    assert.ok(aliasingDb <= -40);
  });
}

test("full drive adds no delay", async (t) => {
  const onsetMs = async (effects) => {
    const { left } = await playWith({ seconds: 0.1, midis: [52], effects });
    return (left.findIndex((sample) => Math.abs(sample) > 0.01) / RATE) * 1000;
  };
  const [clean, fuzzed] = [await onsetMs({}), await onsetMs(fuzz(100))];
  t.diagnostic(`${(fuzzed - clean).toFixed(2)} ms`);
  assert.ok(clean >= 0 && fuzzed >= 0 && fuzzed - clean < 0.25);
});

test("full drive adds no hiss", async () => {
  const heard = await throughRack({ seconds: 1.5, wave: blip, effects: fuzz(100) });
  assert.ok(peakDb(heard, 0, 0.1) > -30);
  assert.ok(peakDb(heard, 0.5) < -120);
});

test("a lopsided wave leaves no DC, and the highs fall as a speaker's do", async (t) => {
  const wave = (s) => 0.1 * (Math.cos(2 * Math.PI * 200 * s) + Math.cos(2 * Math.PI * 400 * s));
  const heard = await throughRack({ seconds: 1.2, wave, effects: fuzz(100) });
  const steady = between(heard.left, RATE, 0.2, 1.2);
  assertWithin(t, "DC, dB", decibels(Math.abs(mean([...steady])) / rms(steady)), -Infinity, -65);
  // Unfiltered, a square wave falls by 6 dB over these two octaves.
  const octave = (lowHz) => bandPower(steadyPart(heard), lowHz, 2 * lowHz);
  assertWithin(t, "highs, dB", powerDb(octave(8000) / octave(2000)), -Infinity, -52);
});
