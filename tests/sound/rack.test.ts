import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { melodyLift } from "@/audio/effects/fuzz";
import { PARTS } from "@/audio/parts";
import { SOUNDS } from "@/lib/instrument/sounds";
import { assertWithin } from "../support/assertWithin";
import { perform, quarterLevelSamples } from "../support/phone-engine/perform";
import { decibels, difference, peak, rms } from "../support/signal";
import { ALL_ON, OPEN_E_MAJOR, peakDb, playWith, SILENT_DB, strum } from "./support/effects";
import { blip, throughRack } from "./support/rack";

const MAXIMUM = {
  ...ALL_ON,
  fuzzDrive: 100,
  echoTimeMs: 1000,
  echoFeedback: 90,
  echoMix: 100,
  reverbSize: 100,
  reverbMix: 100,
};
const CHORDS = [
  OPEN_E_MAJOR,
  [40, 45, 50, 55, 59, 64],
  [43, 47, 50, 55, 59, 67],
  [41, 48, 53, 57, 60, 65],
  [45, 52, 57, 60, 64, 69],
  [52, 57, 62, 67, 71, 76],
];

for (const sound of SOUNDS) {
  test(`hard ${sound} chords distort by -50 dB or less with effects off`, async (t) => {
    const distortionsDb = [];
    for (const midis of CHORDS) {
      const play = (samples) =>
        perform({ seconds: 0.5, sound, midis, samples }, (engine) => strum(engine, midis));
      const linear = (await play(quarterLevelSamples)).left.map((sample) => 4 * sample);
      distortionsDb.push(decibels(rms(difference((await play()).left, linear)) / rms(linear)));
    }
    assertWithin(t, "worst, dB", Math.max(...distortionsDb), -Infinity, -50);
  });
}

test("an effect that is off, or at mix 0, leaves the sound unchanged", async () => {
  const play = (effects, changes) =>
    playWith({ seconds: 1.5, midis: OPEN_E_MAJOR, effects }, changes);
  const clean = await play({});
  assert.ok(peakDb(clean, 0.4) > -30);
  for (const [from, heard] of [
    [0, await play({ ...MAXIMUM, fuzzOn: false, echoOn: false, reverbOn: false })],
    [0, await play({ ...MAXIMUM, fuzzOn: false, echoMix: 0, reverbMix: 0 })],
    [0.4, await play(MAXIMUM, [[0.2, { fuzzOn: false, echoOn: false, reverbOn: false }]])],
    [0.4, await play(MAXIMUM, [[0.2, { fuzzOn: false, echoMix: 0, reverbMix: 0 }]])],
  ]) {
    const [left, right] = [heard.left, heard.right].map((side) => difference(side, clean.left));
    assert.ok(peakDb({ ...heard, left, right }, from) < -120);
  }
});

for (const [name, effects, seconds] of [
  ["everything at its maximum", MAXIMUM, 42],
  ["the loudest clean sound", { ...MAXIMUM, fuzzOn: false, echoTimeMs: 50 }, 12],
]) {
  test(`16 voices with ${name} stay under 1 and die away`, async (t) => {
    const heard = await playWith({ seconds, midis: range(40, 56), effects });
    t.diagnostic(`peak ${Math.max(peak(heard.left), peak(heard.right)).toFixed(3)}`);
    assert.ok(heard.left.every(Number.isFinite) && heard.right.every(Number.isFinite));
    // A block that the engine had to rescale would peak at 1.
    assert.ok(peakDb(heard, 0) > -12 && peakDb(heard, 0) < decibels(0.99));
    assert.ok(peakDb(heard, seconds - 1) < SILENT_DB);
  });
}

test("going to the background leaves no tail, and the effects work on return", async () => {
  const setup = { seconds: 5, midis: OPEN_E_MAJOR, effects: { ...MAXIMUM, echoTimeMs: 300 } };
  const heard = await playWith(setup, [], (engine, at) => {
    at(1, () => {
      engine.stop();
      return engine.start();
    });
    at(3.5, () => engine.noteOn(0, 40));
    at(3.6, () => engine.noteOff(0));
  });
  assert.ok(peakDb(heard, 0.9, 1) > -30);
  assert.ok(peakDb(heard, 1, 3.5) < SILENT_DB);
  assert.ok(peakDb(heard, 4.5) > -40);
});

test("sound that joins after the fuzz is only lifted by it, and has its tail", async () => {
  const effects = { ...ALL_ON, fuzzDrive: 50 };
  for (const fuzzOn of [false, true]) {
    // Fuzz is switched between the second blip and the third.
    const lifted = (s) => blip(s % 1) * (fuzzOn === s < 2 ? melodyLift(50) : 1);
    const clean = { ...effects, fuzzOn: false };
    const expected = await throughRack({ seconds: 5, wave: lifted, effects: clean });
    assert.ok(peakDb(expected, 0.3, 0.5) > -30);
    const heard = await throughRack(
      { seconds: 5, wave: (s) => blip(s % 1), part: PARTS.drone, effects: { ...effects, fuzzOn } },
      [[1.5, { fuzzOn: !fuzzOn }]],
    );
    assert.ok(peak(difference(heard.left, expected.left)) < 1e-6);
  }
});
