// How the four guitars share the level under the ceiling.
import { test } from "node:test";
import { range } from "es-toolkit";
import { SampleBank } from "@/audio/samples/sampleBank";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { TAP_STRENGTH } from "@/lib/playing/playedString";
import { findOverlay } from "@/lib/theory/overlay";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { loadBundledSample, quarterLevelSamples } from "../support/phone-engine/perform";
import { between, decibels, difference, peak, rms } from "../support/signal";
import {
  drone,
  listen,
  MINOR_7,
  PENTATONIC,
  restDb,
  strumSong,
  together,
  tryAt,
} from "./support/band";
import { fuzz, RATE } from "./support/effects";
import { tapMelody } from "./support/melody";

const seconds = 7;
const beatAt = (beat) => 0.06 + beat / 2;
/** The worst timing for the ceiling: Listen plucks in the middle of a stroke. */
const ON_THE_BEAT = { from: beatAt(0) - 0.02 };
const BACKING = [listen(MINOR_7), drone(9)];
const HARD_STRUMS = strumSong(8, [1], ON_THE_BEAT);
const TRIES = tryAt(1.06, 2.2, 3.3, 4.56, 5.9);

/** A guitar with this tuning takes its part of the level, but is not heard on `lowSamplesOnly`. */
const UNHEARD = { ...STANDARD_GUITAR, tuning: [88, 88, 88, 88, 88, 88] };
const lowSamplesOnly = new SampleBank(async (context, sound, root) => {
  const buffer = await loadBundledSample(context, sound, root);
  if (root > 82) buffer.copyToChannel(new Float32Array(buffer.length), 0);
  return buffer;
});

async function distortionDb(sound, ...performers) {
  const heard = await together({ seconds, sound }, ...performers);
  const { left } = await together({ seconds, sound, samples: quarterLevelSamples }, ...performers);
  return restDb(heard, { left: left.map((sample) => 4 * sample) });
}

for (const sound of SOUNDS) {
  const hear = (...performers) =>
    together({ seconds, sound, samples: lowSamplesOnly }, ...performers);

  test(`under four hard strums a second, ${sound} Listen gives way by 3 dB at most`, async (t) => {
    const alone = await hear(listen(MINOR_7));
    const along = await hear(listen(MINOR_7), strumSong(8, [1], UNHEARD));
    const levelDb = ({ left }, beat) =>
      decibels(rms(between(left, RATE, beatAt(beat), beatAt(beat + 1))));
    const losses = range(13).map((beat) => levelDb(alone, beat) - levelDb(along, beat));
    assertWithin(t, "the weakest beat, dB", Math.max(...losses), 0, 3);
    assertWithin(t, "all of it, LU", lufs(alone) - lufs(along), 0, 1.5);
  });

  test(`over Listen, ${sound} strums give way by 3 LU at most`, async (t) => {
    for (const [strokes, strengths, most] of [
      [8, [1], 3],
      [4, [0.9, 0.7], 1.5],
    ]) {
      const song = strumSong(strokes, strengths);
      const loss =
        lufs(await hear(song)) -
        lufs(await hear(song, listen(findOverlay("scale", 4, "diminished"), UNHEARD)));
      assertWithin(t, `at ${strengths}, LU`, loss, 0, most);
    }
  });

  test(`${sound} taps are as loud just before or after Listen's beat as they are alone`, async (t) => {
    const play = (...performers) => together({ seconds: 2.8, sound }, ...performers);
    const backing = await play(listen(PENTATONIC), drone(9));
    const changes = [];
    // The second of these beats is a root, which is plucked harder.
    for (const time of [1, 5].flatMap((beat) => [beatAt(beat) - 0.01, beatAt(beat) + 0.01])) {
      const tap = (engine, at) => at(time, () => engine.noteOn(5, 72, { strength: TAP_STRENGTH }));
      const along = difference((await play(listen(PENTATONIC), drone(9), tap)).left, backing.left);
      const { left: alone } = await play(tap);
      for (const length of [0.02, 0.2]) {
        const level = (samples) => rms(between(samples, RATE, time, time + length));
        changes.push(decibels(level(along) / level(alone)));
      }
    }
    assertAllWithin(t, "dB", changes, -0.1, 0.1);
  });

  test(`${sound} guitars that play together distort no more than a hard chord alone may`, async (t) => {
    for (const [name, performers, mostDb] of [
      ["a melody", [tapMelody], -70],
      ["a song", [strumSong(4, [0.9, 0.7], ON_THE_BEAT)], -50],
      ["hard strums", [HARD_STRUMS], -50],
      ["hard strums and Try", [HARD_STRUMS, TRIES], -50],
    ]) {
      const distortion = await distortionDb(sound, ...BACKING, ...performers);
      assertWithin(t, `${name}, dB`, distortion, -Infinity, mostDb);
    }
  });

  test(`with fuzz, three ${sound} guitars stay below the ceiling's knee, and four only graze it`, async (t) => {
    for (const effects of [fuzz(0), fuzz(100)]) {
      const peakOf = async (...performers) =>
        peak((await together({ seconds, sound, effects }, ...BACKING, ...performers)).left);
      assertWithin(t, "three", await peakOf(HARD_STRUMS), 0.5, 0.8);
      assertWithin(t, "four", await peakOf(HARD_STRUMS, TRIES), 0.5, 0.95);
    }
  });
}
