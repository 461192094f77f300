import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { EFFECT_LIMITS } from "@/lib/instrument/limits";
import { samplesOf } from "../support/phone-engine/perform";
import { between, decibels, difference, highPass, peak, rms } from "../support/signal";
import { ALL_ON, blip, peakDb, playWith, RATE, ROOT, SILENT_DB } from "./support/effects";

const LOUD = { echoTimeMs: 120, echoFeedback: 60, echoMix: 100, reverbSize: 80, reverbMix: 100 };
const ALL_OFF = { fuzzOn: false, echoOn: false, reverbOn: false };
const toggleOf = (slider) => `${slider.match(/^[a-z]+/)[0]}On`;

/** A chord with nothing above 250 Hz, soft enough for fuzz to leave the highs empty too. */
const lowChord = samplesOf((s) => {
  const partials = [110, 165, 220].map((hz) => Math.sin(2 * Math.PI * hz * s));
  return (
    0.01 *
    Math.min(1, (s / 0.2) ** 2 * (3 - 2 * Math.min(1, s / 0.2))) *
    partials.reduce((a, b) => a + b)
  );
});

/** To the top and back in a second, as a finger drags it, and then in jumps. */
function sweep(slider) {
  const { min, max } = EFFECT_LIMITS[slider];
  const drag = range(121).map((i) => [
    1 + i / 120,
    Math.round(max - (max - min) * Math.abs(i / 60 - 1)),
  ]);
  const jumps = [max, min, max, min].map((value, i) => [2.3 + i * 0.31, value]);
  return [...drag, ...jumps].map(([seconds, value]) => [seconds, { [slider]: value }]);
}

const flips = (toggle) =>
  [1, 1.01, 1.04, 1.1, 1.3, 1.8, 2, 4.5].map((seconds, i) => [seconds, { [toggle]: i % 2 === 1 }]);

const MOVES = [
  ...Object.keys(EFFECT_LIMITS).map((slider) => [
    `sweeping ${slider}`,
    toggleOf(slider),
    sweep(slider),
  ]),
  ...Object.keys(ALL_ON).map((toggle) => [`flipping ${toggle}`, toggle, flips(toggle)]),
];

for (const [name, toggle, changes] of MOVES) {
  test(`${name} under a ringing chord makes no click`, async (t) => {
    const effects = { ...LOUD, fuzzDrive: 0, [toggle]: true };
    const { left } = await playWith({ seconds: 5.5, samples: lowChord, effects }, changes);
    const clicks = between(highPass(left, RATE, 6000), RATE, 0.9, 5.5);
    const clickDb = decibels(peak(clicks) / peak(left));
    t.diagnostic(`${clickDb.toFixed(1)} dB`);
    assert.ok(clickDb < -50);
  });

  test(`${name} brings back no sound that had died`, async () => {
    const effects = { ...ALL_ON, ...LOUD, echoTimeMs: 50, echoFeedback: 10, reverbSize: 0 };
    const heard = await playWith({ seconds: 7, samples: blip, effects }, changes);
    assert.ok(peakDb(heard, 0.95) < SILENT_DB);
  });
}

for (const offSeconds of [0.15, 0.7, 1.6, 2.5]) {
  test(`no old sound returns after ${offSeconds} s off`, async () => {
    const effects = { ...ALL_ON, ...LOUD, echoTimeMs: 1000, echoFeedback: 90, reverbSize: 100 };
    const changes = [
      [2.05, ALL_OFF],
      [2.05 + offSeconds, ALL_ON],
    ];
    const heard = await playWith({ seconds: 9, samples: blip, effects }, changes);
    assert.ok(peakDb(heard, 2, 2.05) > -40);
    assert.ok(peakDb(heard, 2.15) < SILENT_DB);
  });
}

for (const [name, during, secondsApart] of [
  ["in one go, with the effects on", ALL_ON, 0],
  ["one by one, with the effects on", ALL_ON, 0.008],
  ["in one go, with the effects off", ALL_OFF, 0],
  ["one by one, with the effects off", ALL_OFF, 0.008],
]) {
  test(`500 moves ${name}, end on the last value`, async () => {
    const last = { ...ALL_ON, ...LOUD, fuzzDrive: 30, echoMix: 70, reverbMix: 40 };
    const moves = range(500).map((i) => {
      const values = Object.entries(EFFECT_LIMITS).map(([slider, { min, max }], k) => [
        slider,
        min + ((i * 37 + k * 11) % (max - min + 1)),
      ]);
      return [3 + i * secondsApart, Object.fromEntries(values)];
    });
    const play = (effects, changes) =>
      playWith({ seconds: 12, samples: blip, effects }, changes, (engine, at) =>
        at(10, () => engine.noteOn(0, ROOT)),
      );
    const moved = await play(ALL_ON, [[0.2, during], ...moves, [moves.at(-1)[0], last]]);
    const [heard, expected] = [moved, await play(last, [])].map(({ left }) =>
      between(left, RATE, 10, 12),
    );
    assert.ok(decibels(rms(difference(heard, expected)) / rms(expected)) < -80);
  });
}
