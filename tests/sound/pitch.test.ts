import assert from "node:assert/strict";
import { test } from "node:test";
import { frequencyHz } from "@/lib/theory/pitch";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { between, cents, decibels, peak, peakHz, spectrum } from "../support/signal";
import { ALL_MIDIS, renderNote } from "../support/phone-engine/perform";

for (const sampleRate of [44100, 48000]) {
  for (const sound of SOUNDS) {
    test(`every ${sound} note is within 1 cent at ${sampleRate} Hz`, async (t) => {
      let worst = 0;
      for (const midi of ALL_MIDIS) {
        const samples = await renderNote(sound, midi, { seconds: 1.1, sampleRate });
        const heard = spectrum(between(samples, sampleRate, 0.1, 1.1), sampleRate);
        const error = cents(peakHz(heard, frequencyHz(midi)), frequencyHz(midi));
        assert.ok(Math.abs(error) <= 1, `MIDI ${midi} is ${error} cents off`);
        worst = Math.max(worst, Math.abs(error));
      }
      t.diagnostic(`worst: ${worst.toFixed(3)} cents`);
    });
  }
}

for (const sound of SOUNDS) {
  const ring = RING_SECONDS[sound];
  test(`${sound} notes ring for ${ring} s, shifted up or down`, async () => {
    for (const midi of [40, 43]) {
      const samples = await renderNote(sound, midi, { seconds: ring + 0.5 });
      assert.ok(decibels(peak(between(samples, 48000, ring - 0.4, ring - 0.3))) > -70);
      assert.ok(peak(between(samples, 48000, ring + 0.01, ring + 0.5)) < 1e-6);
    }
  });
}
