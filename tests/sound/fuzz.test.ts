import assert from "node:assert/strict";
import { test } from "node:test";
import { mean, range, sumBy } from "es-toolkit";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { bandPower, between, decibels, powerDb, rms, spectrum } from "../support/signal";
import { fuzz, peakDb, playWith, RATE } from "./support/effects";
import { blip, throughRack } from "./support/rack";

const sine = (hz, level) => (s) => level * Math.sin(2 * Math.PI * hz * s);
const steadyPart = ({ left }) => spectrum(between(left, RATE, 0.2, 1.2), RATE);

for (const sampleRate of [44100, 48000]) {
  test(`E5 at full drive aliases by -50 dB or less at ${sampleRate} Hz`, async (t) => {
    // The loudest pure E5, since a string's own partials lie off the harmonics too.
    const hz = frequencyHz(76);
    const wave = sine(hz, 0.6);
    const { left } = await throughRack({ seconds: 1.2, sampleRate, wave, effects: fuzz(100) });
    const heard = spectrum(between(left, sampleRate, 0.2, 1.2), sampleRate);
    const harmonics = sumBy(range(1, 33), (n) => bandPower(heard, n * hz - 10, n * hz + 10));
    const aliasingDb = powerDb(bandPower(heard, 0, sampleRate / 2) / harmonics - 1);
    t.diagnostic(`${aliasingDb.toFixed(1)} dB`);
    assert.ok(aliasingDb <= -50);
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
  const highsDb = (sound) =>
    powerDb(bandPower(steadyPart(sound), 8000, 16000) / bandPower(steadyPart(sound), 2000, 4000));
  assertWithin(t, "highs of a square wave, dB", highsDb(heard), -Infinity, -35);
  const rounder = await throughRack({ seconds: 1.2, wave, effects: fuzz(40) });
  assertWithin(t, "highs at drive 40, dB", highsDb(rounder), -Infinity, -52);
});
