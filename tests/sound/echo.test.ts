import assert from "node:assert/strict";
import { test } from "node:test";
import { between, decibels, peak, rms } from "../support/signal";
import { peakDb, playWith, RATE, SILENT_DB } from "./support/effects";
import { blip, impulseResponse, throughRack } from "./support/rack";

const ECHO = { echoOn: true, echoMix: 100 };

for (const sampleRate of [44100, 48000]) {
  for (const [echoTimeMs, echoFeedback, count] of [
    [50, 90, 24],
    [137, 35, 7],
    [500, 50, 10],
    [1000, 70, 8],
  ]) {
    test(`${count} repeats at ${echoTimeMs} ms and ${echoFeedback} %, ${sampleRate} Hz`, async (t) => {
      const time = echoTimeMs / 1000;
      const effects = { ...ECHO, echoTimeMs, echoFeedback };
      const [response] = await impulseResponse(effects, (count + 0.5) * time, sampleRate);
      const repeats = [...response.entries()].filter(([, level]) => Math.abs(level) > 1e-4);
      assert.equal(repeats.length, count);
      const lateMs = repeats.map(([frame], i) => (frame / sampleRate - (i + 1) * time) * 1000);
      const offDb = repeats.map(([, level], i) => decibels(level / (echoFeedback / 100) ** i));
      t.diagnostic(`off by ${peak(lateMs).toFixed(3)} ms and ${peak(offDb).toFixed(3)} dB`);
      assert.ok(peak(lateMs) <= 0.05);
      assert.ok(peak(offDb) <= 0.02);
    });
  }
}

test("at 90 % feedback the repeats die away, and only the last eight fall faster", async (t) => {
  const [response] = await impulseResponse({ ...ECHO, echoTimeMs: 50, echoFeedback: 90 }, 2.5);
  const repeatsDb = Array.from(
    response.filter((level) => Math.abs(level) > 1e-5),
    decibels,
  );
  t.diagnostic(repeatsDb.slice(23).map(Math.round).join(" "));
  assert.equal(repeatsDb.length, 32);
  assert.ok(repeatsDb.at(-1) < -60);
  const fallsDb = repeatsDb.slice(1).map((db, i) => repeatsDb[i] - db);
  assert.ok(fallsDb.every((fall) => fall > 0.9 && fall < 14));
});

test("spec check 9: echo switched on at 500 ms and 50 % repeats a note every half second", async () => {
  const change = { echoOn: true, echoTimeMs: 500, echoFeedback: 50 };
  const { left } = await playWith({ seconds: 3, midis: [] }, [[0.1, change]], (engine, at) => {
    engine.prepare("acoustic", [57]);
    at(0.2, () => new Promise((resolve) => setImmediate(resolve)).then(() => engine.start()));
    at(0.5, () => engine.noteOn(0, 57));
    at(0.55, () => engine.noteOff(0));
  });
  const levelDb = (from) => decibels(rms(between(left, RATE, from, from + 0.08)));
  [0.3, 0.15, 0.075].forEach((share, i) => {
    assert.ok(Math.abs(levelDb(1 + i / 2) - levelDb(0.5) - decibels(share)) <= 0.5);
    assert.ok(levelDb(0.9 + i / 2) < levelDb(1 + i / 2) - 30, "a gap comes before each repeat");
  });
});

test("without feedback there is one repeat, at the level of the mix", async () => {
  const [response] = await impulseResponse({ ...ECHO, echoFeedback: 0, echoMix: 40 }, 2);
  const repeats = response.filter((level) => Math.abs(level) > 1e-4);
  assert.equal(repeats.length, 1);
  assert.ok(Math.abs(repeats[0] - 0.4) < 0.001);
});

test("feedback and mix apply to repeats that are under way", async () => {
  const effects = { ...ECHO, echoTimeMs: 200, echoFeedback: 30 };
  const change = { echoFeedback: 90, echoMix: 50 };
  const heard = await throughRack({ seconds: 4, effects, wave: blip }, [[0.11, change]]);
  const expectedDb = peakDb(heard, 0, 0.1) + decibels(0.5 * 0.9 ** 14);
  assert.ok(Math.abs(peakDb(heard, 3, 3.1) - expectedDb) <= 0.5);
});

test("raising the feedback does not revive repeats that have ended", async () => {
  const effects = { ...ECHO, echoTimeMs: 1000, echoFeedback: 0 };
  const heard = await throughRack({ seconds: 5, effects, wave: blip }, [
    [1.2, { echoFeedback: 90 }],
  ]);
  assert.ok(peakDb(heard, 1, 1.1) > -13);
  assert.ok(peakDb(heard, 1.11) < SILENT_DB);
});
