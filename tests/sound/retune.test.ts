import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { SampleBank } from "@/audio/samples/sampleBank";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { assertWithin } from "../support/assertWithin";
import { loadBundledSample, perform, renderNote } from "../support/phone-engine/perform";
import { crowd, LEVEL, SINE, sines, swingDb } from "../support/phone-engine/sines";
import { between, clickDb, decibels, peak, rms } from "../support/signal";
import { countSources, offPitch } from "./support/legato";

const RATE = 48000;
const STEPS = range(1, 14).flatMap((frets) => [frets, -frets]);
const OPEN_STRINGS = [40, 45, 50, 55, 59, 64];

const levelDb = (samples, from, seconds = 0.05) =>
  decibels(rms(between(samples, RATE, from, from + seconds)));

for (const sound of SOUNDS) {
  const ring = RING_SECONDS[sound];

  test(`${sound} legato of 1 to 13 frets, at any age, keeps its level and lands in tune`, async (t) => {
    const [changesDb, errors] = [[], []];
    for (const [a, age] of [0.02, 0.15, 0.6, 1.5, ring - 0.8].entries()) {
      for (const [s, step] of STEPS.entries()) {
        const open = OPEN_STRINGS[(a + (s >> 1)) % OPEN_STRINGS.length];
        const [from, to] = step > 0 ? [0, step] : [13, 13 + step];
        const pluck = { fretFromCapo: from, strength: [0.8, 0.5, 1][s % 3] };
        const seconds = Math.min(age + 0.9, ring - 0.3);
        const plain = await renderNote(sound, open + from, { seconds: age + 0.15, ...pluck });
        // The highest electric notes have died away before their end.
        if (levelDb(plain, age) < -90 && open + from > 70) continue;
        const { left } = await perform({ seconds, sound }, (engine, at) => {
          engine.noteOn(0, open + from, pluck);
          at(age, () => engine.player.retune(0, open + to, { fretFromCapo: to }));
        });
        // Through the change of sample and after it, against the note left alone.
        for (const time of [age - 0.015, age, age + 0.02, age + 0.05]) {
          changesDb.push(Math.abs(levelDb(left, time) - levelDb(plain, time)));
        }
        errors.push(offPitch(left, age + 0.1, seconds, open + to));
      }
    }
    assertWithin(t, "largest change of level, dB", Math.max(...changesDb), 0, 3);
    assertWithin(t, "largest error, cents", Math.max(...errors), 0, 1);
  });

  test(`${sound} notes that are slid or bent up ring to their end`, async (t) => {
    for (const [midi, bendCents] of [
      [43, 200],
      [44, 200],
      [45, 0],
      [53, 0],
    ]) {
      const { left } = await perform({ seconds: ring + 0.1, sound }, (engine, at) => {
        engine.noteOn(0, 43);
        at(0.05, () => engine.player.retune(0, midi, { bendCents }));
      });
      const fallDb = levelDb(left, ring - 1.4) - levelDb(left, ring - 0.4);
      assertWithin(t, `MIDI ${midi}, fall in the last second, dB`, fallDb, 0, 12);
      assert.equal(peak(between(left, RATE, ring + 0.01, ring + 0.1)), 0);
    }
  });
}

const withSines = (seconds, play) => perform({ seconds, samples: sines }, play);

test("legato neither clicks nor dips, at any phase of the wave", async (t) => {
  const [clicks, swings] = [[], []];
  for (const [s, step] of STEPS.entries()) {
    for (const age of [0.003, 0.1 + 0.0027 * s, 1.5]) {
      const { left } = await withSines(age + 0.2, (engine, at) => {
        engine.noteOn(0, SINE);
        at(age, () => engine.player.retune(0, SINE + step));
      });
      clicks.push(clickDb(left, RATE, LEVEL));
      swings.push(swingDb(left, 0, age + 0.2));
    }
  }
  assertWithin(t, "worst click, dB", Math.max(...clicks), -100, -35);
  assertWithin(t, "largest swing, dB", Math.max(...swings), 0, 0.5);
});

test("a slide over 12 frets in 150 ms is one smooth voice on few samples", async (t) => {
  const sources = countSources(t);
  const voices = [];
  const { left } = await withSines(1, (engine, at) => {
    engine.player.onVoice((voice) => voices.push(voice));
    engine.noteOn(0, 50, { fretFromCapo: 0 });
    for (const fret of range(1, 13))
      at(0.2 + fret / 80, () => engine.player.retune(0, 50 + fret, { fretFromCapo: fret }));
  });
  assert.deepEqual([...new Set(voices.map(({ midi }) => midi))], range(50, 63));
  assert.equal(new Set(voices.map(({ id, startedAt }) => `${id} ${startedAt}`)).size, 1);
  assertWithin(t, "sources", sources(), 2, 5);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -43);
  assertWithin(t, "swing, dB", swingDb(left, 0.1, 1), 0, 0.5);
  assertWithin(t, "error, cents", offPitch(left, 0.4, 1, 62), 0, 0.1);
});

test("a note that is retuned while queued starts on time, at its new pitch", async (t) => {
  const { left } = await withSines(0.8, (engine, at) => {
    engine.noteOn(0, SINE, { at: 0.25 });
    at(0.1, () => engine.player.retune(0, SINE + 9));
  });
  assert.equal(peak(between(left, RATE, 0, 0.25)), 0);
  assertWithin(t, "swing, dB", swingDb(left, 0.25, 0.8), 0, 0.5);
  assertWithin(t, "error at the start, cents", offPitch(left, 0.25, 0.3, SINE + 9), 0, 3);
});

for (const fails of [false, true]) {
  test(`a slide to a sample that ${fails ? "cannot be" : "is not yet"} decoded plays on in tune`, async (t) => {
    const sources = countSources(t);
    const loads = [];
    const samples = new SampleBank((context, sound, root) => {
      if (root !== 62) return loadBundledSample(context, sound, root);
      loads.push(
        fails ? Promise.reject(new Error("No file")) : loadBundledSample(context, sound, root),
      );
      return loads.at(-1);
    });
    const { left } = await perform({ seconds: 1, samples, midis: [50] }, (engine, at) => {
      engine.noteOn(0, 50);
      at(0.2, () => engine.player.retune(0, 62));
      at(0.3, () => Promise.allSettled(loads));
    });
    assert.deepEqual([loads.length, sources()], [1, fails ? 1 : 2]);
    assertWithin(t, "error, cents", offPitch(left, 0.22, 1, 62), 0, 1);
  });
}

test("a lift, a mute or a steal just after a change of sample ends the note as ever", async (t) => {
  for (const wait of [0.003, 0.006, 0.012]) {
    const end = async (act) => {
      const { left } = await withSines(0.6, (engine, at) => {
        engine.noteOn(0, SINE);
        at(0.2 - wait, () => engine.player.retune(0, SINE + 7));
        at(0.2, () => act(engine));
      });
      assert.ok(clickDb(left, RATE, LEVEL) < -35);
      return (from) => decibels(peak(between(left, RATE, from, 0.6)) / LEVEL);
    };
    assertWithin(t, "60 ms after a lift, dB", (await end((e) => e.noteOff(0)))(0.26), -10, -4);
    assertWithin(
      t,
      "0.1 s after a mute, dB",
      (await end((e) => e.player.mute(0)))(0.3),
      -Infinity,
      -90,
    );
    assertWithin(t, "10 ms after a steal, dB", (await end(crowd))(0.21), -Infinity, -60);
  }
});

test("a release that was planned before a slide still comes", async (t) => {
  const { left } = await withSines(1, (engine, at) => {
    engine.noteOn(0, SINE);
    engine.noteOff(0, 0.5);
    at(0.2, () => engine.player.retune(0, SINE + 7));
  });
  assertWithin(t, "swing before it, dB", swingDb(left, 0.1, 0.5), 0, 0.5);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -43);
  assert.equal(peak(between(left, RATE, 0.81, 1)), 0);
});

test("mute damps a held or a released string within 0.1 s, and drops its queued note", async () => {
  for (const released of [false, true]) {
    const { left } = await withSines(0.6, (engine, at) => {
      engine.noteOn(0, SINE);
      engine.noteOn(0, SINE, { at: 0.4 });
      if (released) at(0.19, () => engine.noteOff(0));
      at(0.2, () => engine.player.mute(0));
    });
    assert.ok(peak(between(left, RATE, 0.195, 0.2)) > LEVEL / 2);
    assert.equal(peak(between(left, RATE, 0.3, 0.6)), 0);
  }
});
