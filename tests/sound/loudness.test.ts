import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { listenRoute } from "@/lib/playing/listenRoute";
import { assertWithin } from "../support/assertWithin";
import { SONG } from "../support/chordShapes";
import { lufs } from "../support/lufs";
import { perform, quarterLevelSamples } from "../support/phone-engine/perform";
import { LEVEL, SILENT, SINE, sines } from "../support/phone-engine/sines";
import { between, decibels, difference, peak, rms } from "../support/signal";
import { listen, PENTATONIC, strumSong, together } from "./support/band";
import { MELODY, tapMelody } from "./support/melody";

const RATE = 48000;

test("the meter reads a 1 kHz tone at -23 dBFS as -23 LUFS, and gates out its quiet part", () => {
  const tone = Float32Array.from({ length: 30 * RATE }, (_, i) => {
    const db = i < 20 * RATE ? -23 : -45;
    return 10 ** (db / 20) * Math.sin((2 * Math.PI * 1000 * i) / RATE);
  });
  assert.ok(Math.abs(lufs({ left: tone, right: tone, sampleRate: RATE }) + 23) < 0.1);
});

for (const sound of SOUNDS) {
  test(`a tapped ${sound} melody is at -19 LUFS or louder`, async (t) => {
    const heard = await perform({ seconds: MELODY.length / 2, sound }, tapMelody);
    assertWithin(t, "LUFS", lufs(heard), -19, -13);
  });

  test(`Listen is at -19 LUFS or louder on the ${sound} guitar`, async (t) => {
    const route = listenRoute(STANDARD_GUITAR, PENTATONIC);
    const heard = await together({ seconds: route.length / 2 + 1, sound }, listen(PENTATONIC));
    assertWithin(t, "LUFS", lufs(heard), -19, -13);
  });

  test(`a strummed ${sound} song is at -17 to -13 LUFS, and clean`, async (t) => {
    for (const [strokes, strengths] of [
      [4, [0.9, 0.7]],
      [6, [1, 0.7, 0.85, 0.7]],
      [2, [1]],
    ]) {
      const play = (samples) =>
        perform({ seconds: 2 * SONG.length, sound, samples }, strumSong(strokes, strengths));
      const heard = await play();
      const linear = (await play(quarterLevelSamples)).left.map((sample) => 4 * sample);
      const distortionDb = decibels(rms(difference(heard.left, linear)) / rms(linear));
      const name = `${strokes} strokes a bar at ${strengths}`;
      assertWithin(t, `${name}, LUFS`, lufs(heard), -17, -13);
      assertWithin(t, `${name}, distortion, dB`, distortionDb, -Infinity, -70);
    }
  });
}

test("nothing pumps: a ringing note drops once, under a chord's attack, and never swells", async (t) => {
  const { left } = await perform({ seconds: 3.5, samples: sines }, (engine, at) => {
    engine.noteOn(0, SINE);
    // Three strums and then a melody, none of which is heard.
    for (const time of [0.2, 0.7, 1.2]) {
      for (const string of range(1, 6))
        at(time + 0.008 * string, () => engine.noteOn(string, SILENT));
    }
    for (const note of range(6)) at(1.7 + 0.25 * note, () => engine.noteOn(5, SILENT));
  });
  const levelsDb = range(30, 350).map((step) =>
    decibels(peak(between(left, RATE, step / 100, (step + 1) / 100)) / LEVEL),
  );
  assertWithin(t, "level in the chord, dB", levelsDb[0], -7, -5);
  assertWithin(t, "swing from then on, dB", Math.max(...levelsDb) - Math.min(...levelsDb), 0, 0.1);
});

test("a note tapped after a chord was damped has its full level at once", async (t) => {
  const { left } = await perform({ seconds: 0.4, samples: sines }, (engine, at) => {
    for (const string of range(6)) engine.noteOn(string, SILENT);
    at(0.2, () => {
      engine.releaseAll();
      engine.noteOn(0, SINE);
    });
  });
  assertWithin(t, "dB", decibels(peak(between(left, RATE, 0.2, 0.21)) / LEVEL), -0.1, 0.1);
});
