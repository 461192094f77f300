import assert from "node:assert/strict";
import { test } from "node:test";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { bandPower, between, decibels, rms, spectrum } from "../support/signal";
import { restDb, together, tryAt } from "./support/band";
import { ALL_ON, fuzz, RATE, strum } from "./support/effects";

/** It has none of Try's pitches, whose plucks could then be inverted. */
const F_MINOR = [41, 48, 53, 56, 60, 65];

const tryWith = async (sound, effects) =>
  (await together({ seconds: 1, sound, midis: [57, 64, 69], effects }, tryAt(0))).left;
const levelDb = (samples, from, to) => decibels(rms(between(samples, RATE, from, to)));

for (const sound of SOUNDS) {
  test(`Try is a short ${sound} chord in mid-range`, async () => {
    const left = await tryWith(sound, {});
    assert.ok(levelDb(left, 0, 0.1) > -26);
    assert.ok(levelDb(left, 0.25, 1) < levelDb(left, 0, 0.1) - 30);
    const heard = spectrum(between(left, RATE, 0, 0.25), RATE);
    const share = (lowHz, highHz) => bandPower(heard, lowHz, highHz) / bandPower(heard, 0, RATE);
    for (const hz of [57, 64, 69].map(frequencyHz)) assert.ok(share(hz - 15, hz + 15) > 0.01);
    assert.ok(share(0, 190) < 0.05);
  });

  test(`the default echo and reverb stand clear of Try's ${sound} chord`, async () => {
    const dryDb = levelDb(await tryWith(sound, {}), 0.35, 0.45);
    for (const effects of [{ echoOn: true }, { reverbOn: true }]) {
      const wetDb = levelDb(await tryWith(sound, effects), 0.35, 0.45);
      assert.ok(wetDb > -55 && wetDb > dryDb + 20);
    }
  });

  test(`Try and a ringing ${sound} chord leave each other as they are`, async (t) => {
    function strumAndSlide(engine, at) {
      strum(engine, F_MINOR);
      at(0.55, () => engine.player.retune(0, 43));
    }
    for (const effects of [{}, fuzz(0), fuzz(100)]) {
      const hear = (...performers) => together({ seconds: 1.5, sound, effects }, ...performers);
      const both = await hear(strumAndSlide, tryAt(0.5));
      const parts = [await hear(strumAndSlide), await hear(tryAt(0.5))];
      assertWithin(t, "dB", restDb(both, ...parts), -Infinity, -60);
    }
  });

  test(`Try sounds as the player's own ${sound} guitar would`, async (t) => {
    const tryAsPlayer = (engine, at) =>
      tryAt(0.2)(Object.create(engine, { previews: { value: engine.player } }), at);
    for (const effects of [{}, fuzz(0), fuzz(100), ALL_ON]) {
      const hear = (play) => together({ seconds: 1.5, sound, effects }, play);
      assertWithin(
        t,
        "dB",
        restDb(await hear(tryAt(0.2)), await hear(tryAsPlayer)),
        -Infinity,
        -80,
      );
    }
  });
}
