import assert from "node:assert/strict";
import { test } from "node:test";
import { promisify } from "node:util";
import { range, remove } from "es-toolkit";
import { AudioContext } from "react-native-audio-api";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { perform } from "../support/phone-engine/perform";
import { between, centsOff, decibels, highPass, rms } from "../support/signal";
import { drone, restDb, together } from "./support/band";
import { DRIVES, fuzz } from "./support/effects";
import { MELODY, tapMelody } from "./support/melody";

// Taken now, in real time: while rendering, timers follow the audio clock.
const sleep = promisify(setTimeout);

const RATE = 48000;
const seconds = MELODY.length / 2;

function onSpeaker({ left }) {
  const heard = highPass(left, RATE, 400);
  return lufs({ left: heard, right: heard, sampleRate: RATE });
}

for (const sound of SOUNDS) {
  test(`the ${sound} drone is in tune, unbroken and under a melody, on every root`, async (t) => {
    const melody = await perform({ seconds, sound }, tapMelody);
    const [under, underOnSpeaker, dips, errors] = [[], [], [], []];
    for (const midi of range(40, 52)) {
      const heard = await perform({ seconds, sound }, drone(midi % 12));
      under.push(lufs(melody) - lufs(heard));
      underOnSpeaker.push(onSpeaker(melody) - onSpeaker(heard));
      const levels = range(20 * seconds).map((i) =>
        rms(between(heard.left, RATE, i / 20, (i + 1) / 20)),
      );
      dips.push(decibels(Math.min(...levels) / rms(heard.left)));
      errors.push(
        centsOff(between(heard.left, RATE, 2.1, 3), RATE, frequencyHz(midi)),
        centsOff(between(heard.left, RATE, 3.1, 4), RATE, frequencyHz(midi + 12)),
      );
    }
    assertAllWithin(t, "LU under the melody", under, 8, 12);
    assertAllWithin(t, "LU under it above 400 Hz", underOnSpeaker, 6, 18);
    assertAllWithin(t, "quietest 50 ms, dB", dips, -12, 0);
    assertAllWithin(t, "cents", errors, -1, 1);
  });

  test(`the ${sound} drone is as far under a fuzzed melody as under a clean one`, async (t) => {
    async function measureUnder(effects) {
      const melody = await perform({ seconds, sound, effects }, tapMelody);
      const heard = await perform({ seconds, sound, effects }, drone(9));
      return { whole: lufs(melody) - lufs(heard), onSpeaker: onSpeaker(melody) - onSpeaker(heard) };
    }
    const clean = await measureUnder({});
    const [further, furtherOnSpeaker] = [[], []];
    for (const fuzzDrive of DRIVES) {
      const under = await measureUnder(fuzz(fuzzDrive));
      further.push(under.whole - clean.whole);
      furtherOnSpeaker.push(under.onSpeaker - clean.onSpeaker);
    }
    assertAllWithin(t, "LU further under", further, -2, 2);
    assertAllWithin(t, "LU further under above 400 Hz", furtherOnSpeaker, -2, 2);
  });
}

test("the drone leaves a melody as it is, clean or fuzzed", async (t) => {
  for (const effects of [{}, fuzz(100)]) {
    const hear = (...performers) => together({ seconds, effects }, ...performers);
    const both = await hear(drone(9), tapMelody);
    assertWithin(
      t,
      "dB",
      restDb(both, await hear(tapMelody), await hear(drone(9))),
      -Infinity,
      -60,
    );
  }
});

test("fuzz leaves the drone clean", async (t) => {
  const { left: clean } = await perform({ seconds }, drone(9));
  const fuzzed = await perform({ seconds, effects: fuzz(100) }, drone(9));
  const lift = rms(fuzzed.left) / rms(clean);
  const lifted = { left: clean.map((sample) => lift * sample) };
  assertWithin(t, "dB", restDb(fuzzed, lifted), -Infinity, -60);
});

test("the drone rings on under 16 of the player's notes", async () => {
  const alone = await perform({ seconds: 1 }, drone(9));
  const { left } = await perform({ seconds: 1 }, (engine, at) => {
    drone(9)(engine);
    at(0.2, () => range(16).forEach((string) => engine.noteOn(string, 70)));
    at(0.3, () => engine.releaseAll());
  });
  const levelDb = (sound) => decibels(rms(between(sound, RATE, 0.5, 0.9)));
  assert.ok(Math.abs(levelDb(left) - levelDb(alone.left)) < 0.1);
});

test("ten minutes of drone grow no memory", async (t) => {
  const sources = [];
  const { createBufferSource } = AudioContext.prototype;
  AudioContext.prototype.createBufferSource = function () {
    sources.push(createBufferSource.call(this));
    return sources.at(-1);
  };
  t.after(() => delete AudioContext.prototype.createBufferSource);
  function countKept() {
    remove(sources, ({ buffer }) => !buffer);
    return sources.length;
  }
  const megabytes = [];
  const { left } = await perform({ seconds: 630 }, (engine, at) => {
    drone(9)(engine);
    for (const time of range(29.5, 630, 30)) {
      at(time, async () => {
        // The library reports a source's end from a thread of its own, in real time.
        for (let tries = 0; countKept() > 2 && tries < 1000; tries++) await sleep(10);
        assert.equal(countKept(), 2);
        gc();
        // Node frees what the collected objects held only on its next turn.
        await new Promise(setImmediate);
        megabytes.push(process.memoryUsage.rss() / 1e6);
      });
    }
  });
  assert.ok(decibels(rms(between(left, RATE, 628, 630))) > -40);
  // One kept copy of a sample is about 1 MB, and there are 600 plucks.
  assertWithin(t, "growth, MB", megabytes.at(-1) - megabytes[0], -Infinity, 20);
});
