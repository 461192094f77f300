import assert from "node:assert/strict";
import { test } from "node:test";
import { mean, range, sumBy } from "es-toolkit";
import {
  bandPower,
  between,
  decibels,
  difference,
  highPass,
  peak,
  powerDb,
  rms,
  spectrum,
} from "../support/signal";
import { peakDb, RATE, SILENT_DB } from "./support/effects";
import { blip, impulseResponse, throughRack } from "./support/rack";

const SIZES = range(0, 101, 10);
const THIRD_OCTAVES_HZ = range(-10, 5).map((step) => 1000 * 2 ** (step / 3));
const reverb = (reverbSize) => ({ reverbOn: true, reverbSize, reverbMix: 100 });
const spread = (values) => Math.max(...values) - Math.min(...values);

/** Twice the time that the remaining energy takes from -5 to -35 dB. */
function reverbSeconds(response) {
  let remaining = 0;
  const energy = Float64Array.from(response)
    .reverse()
    .map((v) => (remaining += v * v))
    .reverse();
  const frameAt = (db) => energy.findIndex((left) => left < energy[0] * 10 ** (db / 10));
  return (2 * (frameAt(-35) - frameAt(-5))) / RATE;
}

function thirdOctavesDb(channels, sampleRate) {
  const spectra = channels.map((side) => spectrum(side, sampleRate, { window: () => 1 }));
  return THIRD_OCTAVES_HZ.map((hz) => {
    const power = sumBy(spectra, (heard) => bandPower(heard, hz / 2 ** (1 / 6), hz * 2 ** (1 / 6)));
    return powerDb(power / hz);
  });
}

test("reverb time grows steadily with size, and highs die sooner", async (t) => {
  const times = [];
  for (const size of SIZES) {
    const [left] = await impulseResponse(reverb(size), 3);
    const lows = left.map((_, i) => mean([...left.subarray(i, i + 24)]));
    times.push(reverbSeconds(lows));
    assert.ok(reverbSeconds(highPass(left, RATE, 6000)) < 0.9 * times.at(-1), `size ${size}`);
  }
  t.diagnostic(times.map((seconds) => seconds.toFixed(2)).join(" "));
  times.slice(1).forEach((time, i) => assert.ok(time > 1.15 * times[i] && time < 1.35 * times[i]));
  assert.ok(Math.abs(times[0] / 0.4 - 1) < 0.1 && Math.abs(times.at(-1) / 3.5 - 1) < 0.1);
});

for (const sampleRate of [44100, 48000]) {
  test(`the spectrum is flat within 2.5 dB, in stereo and in mono, at ${sampleRate} Hz`, async (t) => {
    const [stereo, mono] = [[], []];
    for (const size of SIZES) {
      const [left, right] = await impulseResponse(reverb(size), 3, sampleRate);
      stereo.push(spread(thirdOctavesDb([left, right], sampleRate)));
      mono.push(spread(thirdOctavesDb([left.map((v, i) => v + right[i])], sampleRate)));
    }
    t.diagnostic(`stereo ${peak(stereo).toFixed(1)} dB, mono ${peak(mono).toFixed(1)} dB`);
    assert.ok(peak(stereo) <= 2.5 && peak(mono) <= 2.5);
  });
}

test("the tail is wide, balanced and smooth, with no separate echo", async (t) => {
  const [left, right] = await impulseResponse(reverb(100), 3);
  const correlation = mean(Array.from(left, (v, i) => v * right[i])) / (rms(left) * rms(right));
  assert.ok(Math.abs(correlation) < 0.1);
  assert.ok(Math.abs(decibels(rms(left) / rms(right))) < 0.5);
  const levelsDb = range(2, 125).map((i) =>
    decibels(rms(between(left, RATE, i / 50, (i + 1) / 50))),
  );
  const risesDb = levelsDb.slice(1).map((db, i) => db - Math.min(...levelsDb.slice(0, i + 1)));
  t.diagnostic(`correlation ${correlation.toFixed(2)}, rise ${Math.max(...risesDb).toFixed(1)} dB`);
  assert.ok(Math.max(...risesDb) < 2.5);
});

for (const [name, size, changes] of [
  ["growing", 0, [[0.8, { reverbSize: 100 }]]],
  ["shrinking", 100, [[0.2, { reverbSize: 0 }]]],
  [
    "shrinking and growing",
    100,
    [
      [0.2, { reverbSize: 0 }],
      [0.9, { reverbSize: 100 }],
    ],
  ],
]) {
  test(`${name} the room brings back no sound that had died`, async () => {
    const heard = await throughRack({ seconds: 4, wave: blip, effects: reverb(size) }, changes);
    assert.ok(peakDb(heard, 0.1, 0.2) > -40);
    assert.ok(peakDb(heard, 0.8) < SILENT_DB);
  });
}

test("a path that a small room left out comes back empty, and carries the next note", async () => {
  const tone = (s) => (s < 3 ? blip(s % 0.1) : 0);
  const play = (wave, changes) => throughRack({ seconds: 9, wave, effects: reverb(100) }, changes);
  const heard = await play(
    (s) => tone(s) + blip(s - 6),
    [
      [0.2, { reverbSize: 0 }],
      [4, { reverbSize: 100 }],
    ],
  );
  assert.ok(peakDb(heard, 4, 6) < SILENT_DB);
  const fresh = await play((s) => blip(s - 6));
  const [tail, expected] = [heard, fresh].map(({ left }) => between(left, RATE, 7.5, 9));
  assert.ok(decibels(rms(difference(tail, expected)) / rms(expected)) < -60);
});
