import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { PARTS } from "@/audio/parts";
import { EFFECT_LIMITS } from "@/lib/instrument/limits";
import { assertWithin } from "../support/assertWithin";
import { between, clickDb, decibels, difference, peak, rms } from "../support/signal";
import { ALL_ON, drag, peakDb, RATE, SILENT_DB } from "./support/effects";
import { blip, lowChord, throughRack } from "./support/rack";

const LOUD = { echoTimeMs: 120, echoFeedback: 60, echoMix: 100, reverbSize: 80, reverbMix: 100 };
const ALL_OFF = { fuzzOn: false, echoOn: false, reverbOn: false };
const toggleOf = (slider) => `${slider.match(/^[a-z]+/)[0]}On`;

async function assertNoClick(t, effects, changes, { level = 1, part = PARTS.player } = {}) {
  const wave = (s) => level * lowChord(s);
  for (const staleSeconds of [0, 0.02]) {
    const { left } = await throughRack(
      { seconds: 5.5, wave, effects, part, staleSeconds },
      changes,
    );
    // The chord itself stops abruptly.
    const click = clickDb(between(left, RATE, 0, 5.4), RATE, peak(left));
    assertWithin(t, `clock ${staleSeconds} s stale, dB`, click, -Infinity, -58);
  }
}

/** To the top and back in a second, as a finger drags it, and then in jumps. */
function sweep(slider) {
  const { min, max } = EFFECT_LIMITS[slider];
  return [
    ...drag(slider, [min, max], { start: 1, seconds: 0.5 }),
    ...drag(slider, [max, min], { start: 1.5, seconds: 0.5 }),
    ...[max, min, max, min].map((value, i) => [2.3 + i * 0.31, { [slider]: value }]),
  ];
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
    // At full drive a louder chord would have highs of its own.
    const level = name === "sweeping fuzzDrive" ? 0.03 : 1;
    // Only the fuzz differs from guitar to guitar.
    for (const part of toggle === "fuzzOn" ? Object.values(PARTS) : [PARTS.player]) {
      await assertNoClick(t, effects, changes, { level, part });
    }
  });

  test(`${name} brings back no sound that had died`, async () => {
    const effects = { ...ALL_ON, ...LOUD, echoTimeMs: 50, echoFeedback: 10, reverbSize: 0 };
    const wave = (s) => blip(s) + blip(s - 7);
    const heard = await throughRack({ seconds: 7.3, wave, effects }, changes);
    assert.ok(peakDb(heard, 0.1, 0.2) > -40, "there was a tail");
    assert.ok(peakDb(heard, 0.95, 7) < SILENT_DB);
    assert.ok(peakDb(heard, 7.1) > -40, "the next note has one too");
  });
}

test("moving the echo's time, feedback and mix at once makes no click", async (t) => {
  const changes = ["echoTimeMs", "echoFeedback", "echoMix"].flatMap(sweep);
  const effects = { ...LOUD, echoOn: true };
  await assertNoClick(t, effects, changes);
});

for (const [from, to] of [
  [1000, 50],
  [1000, 300],
  [300, 1000],
]) {
  test(`a new note has all its repeats when the time goes from ${from} to ${to} ms around a switch-off`, async () => {
    const play = (echoTimeMs, changes) => {
      const effects = { ...LOUD, echoOn: true, echoTimeMs };
      return throughRack({ seconds: 6, wave: (s) => blip(s - 1.5), effects }, changes);
    };
    const expected = await play(to, []);
    assert.ok(peakDb(expected, 1.7) > -30);
    for (const movedAt of [1.05, 1.35]) {
      const heard = await play(from, [
        [movedAt, { echoTimeMs: to }],
        [1.25, { echoOn: false }],
        [1.45, { echoOn: true }],
      ]);
      assert.ok(peak(difference(heard.left, expected.left)) < 0.002);
    }
  });
}

// As on a pedal, an echo that is off only briefly still holds some of its tail.
for (const [offSeconds, echoOn] of [
  [0.15, false],
  [0.7, false],
  [1.6, false],
  [2.1, true],
  [2.5, true],
]) {
  test(`no old sound of ${echoOn ? "any effect" : "fuzz or reverb"} returns after ${offSeconds} s off`, async () => {
    const effects = { ...ALL_ON, ...LOUD, echoTimeMs: 1000, echoFeedback: 90, reverbSize: 100 };
    const changes = [
      [2.05, ALL_OFF],
      [2.05 + offSeconds, { ...ALL_ON, echoOn }],
    ];
    const heard = await throughRack({ seconds: 9, wave: blip, effects }, changes);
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
      throughRack({ seconds: 12, wave: (s) => blip(s - 10), effects }, changes);
    const moved = await play(ALL_ON, [[0.2, during], ...moves, [moves.at(-1)[0], last]]);
    const [heard, expected] = [moved, await play(last, [])].map(({ left }) =>
      between(left, RATE, 10, 12),
    );
    assert.ok(decibels(rms(difference(heard, expected)) / rms(expected)) < -80);
  });
}
