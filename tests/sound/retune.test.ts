import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { AudioContext } from "react-native-audio-api";
import { SampleBank } from "@/audio/samples/sampleBank";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { loadBundledSample, perform, renderNote } from "../support/phone-engine/perform";
import { crowd, LEVEL, SINE, sines, swingDb } from "../support/phone-engine/sines";
import { between, centsOff, clickDb, decibels, peak, rms } from "../support/signal";

const RATE = 48000;
const STEPS = range(1, 14).flatMap((frets) => [frets, -frets]);
const OPEN_STRINGS = [40, 45, 50, 55, 59, 64];

const levelDb = (samples, from, seconds = 0.05) =>
  decibels(rms(between(samples, RATE, from, from + seconds)));
const offPitch = (samples, from, to, midi) =>
  Math.abs(centsOff(between(samples, RATE, from, to), RATE, frequencyHz(midi)));

function countSources(t) {
  const { mock } = t.mock.method(AudioContext.prototype, "createBufferSource");
  return () => mock.callCount();
}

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

  test(`${sound} bends hold the semitone and the whole tone, and return`, async (t) => {
    const errors = [];
    for (const midi of [45, 55, 56, 62, 67]) {
      const holds = [0, 100, 200, 0];
      const { left } = await perform({ seconds: 2.4, sound }, (engine, at) => {
        engine.noteOn(0, midi);
        for (const hold of [1, 2, 3]) {
          for (const step of range(1, 11)) {
            const bendCents = holds[hold - 1] + ((holds[hold] - holds[hold - 1]) * step) / 10;
            at(0.6 * hold + step / 120, () => engine.player.retune(0, midi, { bendCents }));
          }
        }
      });
      for (const hold of [1, 2, 3]) {
        errors.push(offPitch(left, 0.6 * hold + 0.1, 0.6 * hold + 0.6, midi + holds[hold] / 100));
      }
    }
    assertWithin(t, "largest error, cents", Math.max(...errors), 0, 1);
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

test("a bend ends in tune after a second of moves arrives at once", async (t) => {
  const { left } = await withSines(0.8, (engine, at) => {
    engine.noteOn(0, SINE);
    at(0.2, () =>
      range(81, 201).forEach((bendCents) => engine.player.retune(0, SINE, { bendCents })),
    );
  });
  assertWithin(t, "error, cents", offPitch(left, 0.3, 0.8, SINE + 2), 0, 0.1);
});

test("a note can be plucked already bent", async (t) => {
  const { left } = await withSines(0.5, (engine) => engine.noteOn(0, SINE, { bendCents: 150 }));
  assertWithin(t, "error, cents", offPitch(left, 0, 0.5, SINE + 1.5), 0, 0.1);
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
    assertWithin(t, "0.1 s after a mute, dB", (await end((e) => e.mute(0)))(0.3), -Infinity, -90);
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

test("ten minutes of vibrato at 120 steps a second drop no step, and change no sample", async (t) => {
  const [NOTE_SECONDS, NOTES, STEP_RATE] = [5, 120, 120];
  const sources = countSources(t);
  const steps = [];
  const setup = { seconds: NOTES * NOTE_SECONDS, samples: sines, sound: "electric" };
  const { left } = await perform(setup, (engine, at) => {
    for (const step of range(NOTES * NOTE_SECONDS * STEP_RATE)) {
      const bendCents = 100 + 100 * Math.sin(step / 3);
      at(step / STEP_RATE, () => {
        const isPluck = step % (NOTE_SECONDS * STEP_RATE) === 0;
        if (isPluck) engine.noteOn(0, SINE, { bendCents });
        else engine.player.retune(0, SINE, { bendCents });
        steps.push({
          bendCents,
          frame: Math.round(engine.now() * RATE),
          age: (step / STEP_RATE) % NOTE_SECONDS,
        });
      });
    }
  });
  let worst = 0;
  // After a pluck, the last note is still fading.
  for (const { bendCents, frame } of steps.filter(({ age }) => age > 0.1)) {
    // For a sine, x[n - lag] + x[n + lag] = 2 cos(lag * step) x[n].
    let [product, power, lag] = [0, 0, 48];
    for (let n = frame + lag; n < frame + 384 - lag; n++) {
      product += left[n] * (left[n - lag] + left[n + lag]);
      power += 2 * left[n] ** 2;
    }
    const hz = (Math.acos(product / power) / lag / 2 / Math.PI) * RATE;
    worst = Math.max(worst, Math.abs(1200 * Math.log2(hz / frequencyHz(SINE)) - bendCents));
  }
  assertWithin(t, "largest error of a step, cents", worst, 0, 0.1);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -43);
  assert.equal(sources(), NOTES);
});
