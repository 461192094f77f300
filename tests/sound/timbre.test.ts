import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { mean, median, memoize, minBy, windowed } from "es-toolkit";
import { SAMPLE_ROOTS } from "@/audio/samples/sampleRoots";
import { frequencyHz } from "@/lib/theory/pitch";
import { SOUNDS } from "@/lib/instrument/sounds";
import { assertWithin } from "../support/assertWithin";
import { ALL_MIDIS, renderNote } from "../support/phone-engine/perform";
import { bandPower, decibels, peak, powerDb } from "../support/signal";
import { timbreDistanceDb } from "../support/timbre/distance";
import { attackMs, CENTROID_TIMES_MS, centroidHz, pluckNoiseDb } from "../support/timbre/features";
import { loudnessDb } from "../support/timbre/loudness";
import { noteOf, spectrumOf } from "../support/timbre/note";
import { REFERENCE_GUITARS } from "../support/timbre/reference";

const SAMPLE_RATE = 48000;

const notesOf = memoize(async (sound) => {
  const notes = new Map();
  for (const midi of ALL_MIDIS) {
    const samples = await renderNote(sound, midi, { seconds: 2.6, sampleRate: SAMPLE_RATE });
    notes.set(midi, noteOf(samples, SAMPLE_RATE));
  }
  return notes;
});

/** Measures a sound's note at each pitch at which a guitar was recorded. */
async function compare(sound, measure, guitar = sound) {
  const notes = await notesOf(sound);
  return REFERENCE_GUITARS[guitar].notes.map((real) => measure(notes.get(real.midi), real));
}

async function measureAll(sound, measure) {
  return [...(await notesOf(sound))].map(([midi, note]) => measure(note, midi));
}

const geometricMean = (ratios) => Math.exp(mean(ratios.map(Math.log)));

for (const sound of SOUNDS) {
  test(`${sound} is close to the recorded guitar`, async (t) => {
    const distances = await compare(sound, timbreDistanceDb);
    assertWithin(t, "mean distance, dB", mean(distances), 0, 5);
    assertWithin(t, "worst distance, dB", Math.max(...distances), 0, 10);
  });

  test(`a repeated ${sound} note is close to the recorded guitar too`, async (t) => {
    const distances = [];
    for (const real of REFERENCE_GUITARS[sound].notes) {
      const samples = await renderNote(sound, real.midi, { seconds: 2.6, take: 1 });
      distances.push(timbreDistanceDb(noteOf(samples, SAMPLE_RATE), real));
    }
    assertWithin(t, "mean distance, dB", mean(distances), 0, 5);
    assertWithin(t, "worst distance, dB", Math.max(...distances), 0, 10);
  });

  test(`${sound} is nearer its own guitar than the others`, async (t) => {
    const guitars = [];
    for (const guitar of SOUNDS) {
      guitars.push({ guitar, db: mean(await compare(sound, timbreDistanceDb, guitar)) });
    }
    t.diagnostic(guitars.map(({ guitar, db }) => `${guitar} ${db.toFixed(2)} dB`).join(", "));
    assert.equal(minBy(guitars, ({ db }) => db).guitar, sound);
  });

  test(`${sound} starts as bright as the recorded guitar`, async (t) => {
    for (const [i, ms] of CENTROID_TIMES_MS.slice(0, 2).entries()) {
      const ratios = await compare(
        sound,
        (note, real) => centroidHz(note, ms) / real.centroidHz[i],
      );
      assertWithin(t, `centroid ratio at ${ms} ms`, geometricMean(ratios), 0.85, 1.15);
    }
  });

  test(`${sound} has the recorded guitar's attack time`, async (t) => {
    const ours = median(await compare(sound, attackMs));
    const real = median(REFERENCE_GUITARS[sound].notes.map((note) => note.attackMs));
    assertWithin(t, `median attack (recorded ${real}), ms`, ours, 0.75 * real, 1.25 * real);
  });

  test(`${sound} has the recorded guitar's pick noise`, async (t) => {
    const errors = await compare(
      sound,
      (note, real) => pluckNoiseDb(note, frequencyHz(real.midi)) - real.pluckNoiseDb,
    );
    assertWithin(t, "mean error, dB", mean(errors), -2, 2);
    assertWithin(t, "worst error, dB", Math.max(...errors.map(Math.abs)), 0, 8);
  });

  test(`every ${sound} note starts at once and has a clear fundamental`, async (t) => {
    const onsetsMs = await measureAll(sound, (note) => (1000 * note.onset) / SAMPLE_RATE);
    assertWithin(t, "latest onset, ms", Math.max(...onsetsMs), 0, 3);
    const shares = await measureAll(sound, (note, midi) => {
      const heard = spectrumOf(note, 100, 1100);
      const hz = frequencyHz(midi);
      return powerDb(bandPower(heard, hz - 3, hz + 3) / bandPower(heard, 20, 20000));
    });
    assertWithin(t, "weakest fundamental, dB of the whole", Math.min(...shares), -18, 0);
  });

  test(`neighbouring ${sound} notes are within 2 dB in loudness`, async (t) => {
    const steps = windowed(await measureAll(sound, loudnessDb), 2).map(([a, b]) => Math.abs(a - b));
    assertWithin(t, "largest step, dB", Math.max(...steps), 0, 2);
  });

  test(`the hardest ${sound} pluck peaks at about -4.5 dBFS`, async (t) => {
    const peaks = await measureAll(sound, (note) => decibels(peak(note.samples)));
    assertWithin(t, "highest peak, dBFS", Math.max(...peaks), -4.7, -4.4);
  });
}

test("the three sounds are about equally loud", async (t) => {
  const levels = [];
  for (const sound of SOUNDS) levels.push(mean(await measureAll(sound, loudnessDb)));
  t.diagnostic(`mean loudness, dBFS: ${levels.map((db) => db.toFixed(1)).join(", ")}`);
  assertWithin(t, "spread, dB", Math.max(...levels) - Math.min(...levels), 0, 1);
});

test("there is one sample per sound and root, 3.5 MB or less in all", (t) => {
  const folder = path.join(__dirname, "../../assets/samples");
  const files = readdirSync(folder);
  const expected = SOUNDS.flatMap((sound) => SAMPLE_ROOTS.map((root) => `${sound}-${root}.flac`));
  assert.deepEqual(files.toSorted(), expected.toSorted());
  const bytes = files.reduce((total, file) => total + statSync(path.join(folder, file)).size, 0);
  assertWithin(t, "size, MB", bytes / 1e6, 0, 3.5);
});
