import assert from "node:assert/strict";
import { test } from "node:test";
import { frequencyHz } from "@/lib/theory/pitch";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { between, centsOff, decibels, peak } from "../support/signal";
import { ALL_MIDIS, perform, renderNote } from "../support/phone-engine/perform";

for (const sampleRate of [44100, 48000]) {
  for (const sound of SOUNDS) {
    test(`every ${sound} note is within 1 cent at ${sampleRate} Hz`, async (t) => {
      let worst = 0;
      for (const midi of ALL_MIDIS) {
        // The hardest pluck, and then the softest on the other sample.
        const { left } = await perform({ seconds: 2.2, sampleRate, sound }, (engine, at) => {
          engine.noteOn(0, midi);
          at(1.1, () => engine.noteOn(0, midi, { strength: 0.5, fretFromCapo: 13 }));
        });
        for (const from of [0.1, 1.2]) {
          const heard = between(left, sampleRate, from, from + 1);
          const error = centsOff(heard, sampleRate, frequencyHz(midi));
          assert.ok(Math.abs(error) <= 1, `MIDI ${midi} is ${error} cents off`);
          worst = Math.max(worst, Math.abs(error));
        }
      }
      t.diagnostic(`worst: ${worst.toFixed(3)} cents`);
    });
  }
}

for (const sound of SOUNDS) {
  const ring = RING_SECONDS[sound];
  test(`${sound} notes ring for ${ring} s, shifted up or down`, async () => {
    for (const [midi, take] of [
      [40, 0],
      [43, 0],
      [40, 1],
      [41, 1],
    ]) {
      const samples = await renderNote(sound, midi, { seconds: ring + 0.5, take });
      assert.ok(decibels(peak(between(samples, 48000, ring - 0.4, ring - 0.3))) > -70);
      assert.ok(peak(between(samples, 48000, ring + 0.01, ring + 0.5)) < 1e-6);
    }
  });
}
