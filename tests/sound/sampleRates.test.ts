import assert from "node:assert/strict";
import { test } from "node:test";
import { bandPower, between, decibels, powerDb, spectrum } from "../support/signal";
import { ALL_ON, OPEN_E_MAJOR, peakDb, playWith } from "./support/effects";
import { impulseResponse, throughRack } from "./support/rack";

/** The lowest are those of a Bluetooth headset in a call. */
for (const sampleRate of [8000, 11025, 16000, 22050, 88200, 96000]) {
  test(`fuzz adds harmonics at ${sampleRate} Hz`, async () => {
    const wave = (s) => 0.25 * Math.sin(2 * Math.PI * 220 * s);
    const effects = { fuzzOn: true, fuzzDrive: 100 };
    const { left } = await throughRack({ seconds: 0.5, sampleRate, wave, effects });
    const heard = spectrum(left, sampleRate);
    const thirdDb = powerDb(bandPower(heard, 600, 720) / bandPower(heard, 160, 280));
    assert.ok(Math.abs(thirdDb - decibels(1 / 3)) < 1);
  });

  test(`the echo repeats on time at ${sampleRate} Hz, also after a move to its longest`, async () => {
    for (const echoTimeMs of [50, 1000]) {
      const time = echoTimeMs / 1000;
      const { left } = await throughRack(
        {
          seconds: 0.6 + 4 * time,
          sampleRate,
          wave: (s) => (Math.round(s * sampleRate) === Math.round(sampleRate / 2) ? 0.5 : 0),
          effects: { echoOn: true, echoFeedback: 50, echoMix: 100 },
        },
        [[0.1, { echoTimeMs }]],
      );
      const heard = [...left.entries()].filter(([, level]) => Math.abs(level) > 1e-3);
      for (const repeat of [1, 2, 3, 4]) {
        const [frame, level] = heard[repeat];
        assert.ok(Math.abs(frame / sampleRate - 0.5 - repeat * time) < 0.0005);
        assert.ok(Math.abs(decibels(level / 0.5 ** repeat)) < 0.02);
      }
    }
  });

  test(`the reverb returns a note's energy, and decays, at ${sampleRate} Hz`, async () => {
    const effects = { reverbOn: true, reverbSize: 100, reverbMix: 100 };
    const [left] = await impulseResponse(effects, 3, sampleRate);
    const lowsDb = (samples) =>
      powerDb(bandPower(spectrum(samples, sampleRate, { window: () => 1 }), 200, 2000));
    const impulse = new Float32Array(left.length).fill(1, 0, 1);
    assert.ok(Math.abs(lowsDb(left) - lowsDb(impulse)) < 1);
    const [early, late] = [0.2, 1.2].map((from) => between(left, sampleRate, from, from + 0.5));
    // 60 dB in 3.5 s.
    assert.ok(Math.abs(lowsDb(early) - lowsDb(late) - 17.1) < 2);
  });

  test(`a chord rings on through all effects at ${sampleRate} Hz`, async () => {
    const setup = { seconds: 1.2, sampleRate, midis: OPEN_E_MAJOR, effects: ALL_ON };
    const heard = await playWith(setup, [], (engine, at) => at(0.3, () => engine.releaseAll()));
    assert.ok(heard.left.every(Number.isFinite));
    assert.ok(peakDb(heard, 0.8) > -40 && peakDb(heard, 0) < 0);
  });
}
