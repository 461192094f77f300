import { test } from "node:test";
import { range, sum } from "es-toolkit";
import { SampleBank } from "@/audio/samples/sampleBank";
import { takesFor } from "@/audio/samples/sampleRoots";
import { SAMPLE_RATE as FILES_SAMPLE_RATE } from "../../../scripts/samples/units";
import { assertWithin } from "../../support/assertWithin";
import { inChromium } from "../../support/browser-engine/open";
import { playScore } from "../../support/browser-engine/score";
import { perform } from "../../support/phone-engine/perform";
import { between, decibels, difference, powerDb, rms, spectrum } from "../../support/signal";
import { ALL_ON } from "../support/effects";
import { fromBase64, RECORDING_PAGE } from "../support/recordingPage";

const CHORD = [40, 47, 52, 56, 59, 64];
const MELODY = [67, 69, 71, 76];
const NOTES = [
  ...CHORD.map((midi, stringIndex) => ({ seconds: stringIndex * 0.02, stringIndex, midi })),
  ...MELODY.map((midi, index) => ({ seconds: 1 + index * 0.25, stringIndex: 5, midi })),
  ...CHORD.map((_, stringIndex) => ({ seconds: 2.5, stringIndex })),
];

/** The lower string is pushed, rocked, half let down, and slid to another sample while it glides. */
const UNISON_BEND = [
  { seconds: 0, stringIndex: 1, midi: 64 },
  { seconds: 0.02, stringIndex: 0, midi: 62 },
  ...[
    ...range(1, 16).map((step) => ({
      seconds: 0.1 + step / 60,
      bendCents: 100 * Math.round(step / 7.5),
      passing: { cents: 12 * step, forMs: 40 },
    })),
    ...range(1, 21).map((step) => ({
      seconds: 0.8 + step / 60,
      bendCents: 200,
      vibratoCents: Math.round(30 * Math.sin((Math.PI * step) / 5)),
    })),
    { seconds: 1.4, bendCents: 100 },
    { seconds: 1.42, bendCents: 100, retune: 69 },
  ].map((step) => ({ stringIndex: 0, retune: 62, ...step })),
];

const CASES = {
  "no effect": { effects: {} },
  "stolen voices": {
    effects: {},
    // One to a block, since only the browser would take two for a chord.
    changes: range(18).map((i) => ({
      seconds: 0.5 + i / 250,
      stringIndex: i % 3,
      midi: CHORD[i % 6],
    })),
  },
  fuzz: { effects: { fuzzOn: true, fuzzDrive: 100 } },
  echo: { effects: { echoOn: true, echoTimeMs: 83, echoFeedback: 90, echoMix: 100 } },
  reverb: { effects: { reverbOn: true, reverbSize: 100, reverbMix: 100 } },
  "all effects": { effects: ALL_ON },
  "effects that change": {
    effects: {},
    changes: [
      { seconds: 0.3, effects: { ...ALL_ON, echoTimeMs: 100, echoMix: 80, reverbMix: 80 } },
      { seconds: 0.9, effects: { echoFeedback: 70, fuzzDrive: 10, reverbSize: 90 } },
      // The engines differ in how a delay plays on at a new time, so it changes once empty.
      { seconds: 1.3, effects: { echoOn: false, reverbSize: 30 } },
      { seconds: 1.85, effects: { echoOn: true, echoTimeMs: 200 } },
      { seconds: 2.2, effects: { fuzzOn: false, reverbOn: false } },
      { seconds: 2.4, effects: { reverbOn: true } },
    ],
  },
};

/**
 * The two decoders resample differently (the phone's output comes 0.05 ms later), so at any rate
 * but the files' own, both engines play what the browser decoded.
 */
async function decodedInBrowser(page, score) {
  const decoded = new Map();
  for (const root of new Set(score.midis.flatMap(takesFor))) {
    decoded.set(root, fromBase64(await page.call("decode", score, root)));
  }
  return new SampleBank(async (context, _, root) => {
    const buffer = context.createBuffer(1, decoded.get(root).length, score.sampleRate);
    buffer.copyToChannel(decoded.get(root), 0);
    return buffer;
  });
}

/** The left and the right channel, each as [phone, browser]. */
async function playOnBoth(score) {
  const [browser, samples] = await inChromium(RECORDING_PAGE, async (page) => [
    await page.call("record", score),
    score.sampleRate === FILES_SAMPLE_RATE ? undefined : await decodedInBrowser(page, score),
  ]);
  const phone = await perform({ ...score, samples }, (engine, at) => playScore(score, engine, at));
  return [phone.left, phone.right].map((heard, channel) => [heard, fromBase64(browser[channel])]);
}

for (const sampleRate of [FILES_SAMPLE_RATE, 48000]) {
  for (const [name, { effects, changes = [] }] of Object.entries(CASES)) {
    test(`phone engine and Chromium agree at ${sampleRate} Hz with ${name}`, async (t) => {
      const sides = await playOnBoth({
        seconds: 4,
        sampleRate,
        sound: "electric",
        midis: [...CHORD, ...MELODY],
        effects,
        steps: [...NOTES, ...changes],
      });
      const apart = sides.map(([phone, browser]) => rms(difference(phone, browser)) / rms(phone));
      assertWithin(t, "apart, dB", decibels(Math.max(...apart)), -Infinity, -60);
    });
  }

  // An engine may take up a new pitch one block later, which shifts the phase for good.
  test(`their spectra agree at ${sampleRate} Hz through a slide and a bend`, async (t) => {
    const frets = [53, 54, 55, 56, 57];
    const steps = [
      { stringIndex: 0, midi: 52 },
      ...frets.map((retune) => ({ stringIndex: 0, retune })),
      ...[50, 100, 150, 200, 100, 0].map((bendCents) => ({
        stringIndex: 0,
        retune: 57,
        bendCents,
      })),
    ].map((step, i) => ({ ...step, seconds: i * 0.15 }));
    const score = { seconds: 2.1, sampleRate, sound: "electric", effects: {}, steps };
    const [left] = await playOnBoth({ ...score, midis: [52, ...frets] });
    const apartDb = range(20).map((tenth) => {
      const [phone, browser] = left.map(
        (heard) =>
          spectrum(between(heard, sampleRate, tenth / 10, (tenth + 1) / 10), sampleRate).power,
      );
      const misses = phone.map((power, bin) => (Math.sqrt(power) - Math.sqrt(browser[bin])) ** 2);
      return powerDb(sum(misses) / sum(phone));
    });
    assertWithin(t, "apart in the worst 0.1 s, dB", Math.max(...apartDb), -Infinity, -20);
  });

  // They differ in a glide that starts within a block, which leaves the phase a few degrees apart.
  test(`their waves agree at ${sampleRate} Hz through a unison bend, its vibrato and a slide`, async (t) => {
    const score = { seconds: 2, sampleRate, sound: "electric", effects: {}, steps: UNISON_BEND };
    const [[phone, browser]] = await playOnBoth({ ...score, midis: [62, 64, 69] });
    const apartDb = range(20).map((tenth) => {
      const part = (heard) => between(heard, sampleRate, tenth / 10, (tenth + 1) / 10);
      return decibels(rms(difference(part(phone), part(browser))) / rms(part(phone)));
    });
    assertWithin(t, "apart in the worst 0.1 s, dB", Math.max(...apartDb), -Infinity, -14);
  });
}
