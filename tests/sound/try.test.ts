import assert from "node:assert/strict";
import { test } from "node:test";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { Previews } from "@/player/previews";
import { perform } from "../support/phone-engine/perform";
import { bandPower, between, decibels, rms, spectrum } from "../support/signal";
import { RATE } from "./support/effects";

const tryWith = async (sound, effects) =>
  (
    await perform({ seconds: 1, sound, midis: [57, 64, 69], effects }, (engine) =>
      new Previews(engine).playPowerChord(),
    )
  ).left;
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
}
