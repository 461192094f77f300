import assert from "node:assert/strict";
import { test } from "node:test";
import { mean, range, sumBy } from "es-toolkit";
import { bandPower, between, spectrum } from "../support/signal";
import { RATE } from "./support/effects";
import { impulseResponse } from "./support/rack";

const BANDS_HZ = [500, 1000, 2000, 3000];
const STEP_SECONDS = 0.002;
const WINDOW_SECONDS = 0.01;

/** How a band's level flickers around the decay, scaled to a variance of 1. */
function flicker(spectra, hz) {
  const levels = spectra.map((frame) => Math.sqrt(bandPower(frame, 0.9 * hz, 1.1 * hz)));
  const deviations = range(50, levels.length - 50).map(
    (i) => levels[i] / mean(levels.slice(i - 50, i + 51)) - 1,
  );
  const scale = Math.sqrt(mean(deviations.map((deviation) => deviation ** 2)));
  return deviations.map((deviation) => deviation / scale);
}

const similarity = (values, lag) => mean(values.slice(lag).map((value, i) => value * values[i]));

test("the tail does not flutter: its flicker repeats at no period from 20 to 700 ms", async (t) => {
  for (const side of await impulseResponse(
    { reverbOn: true, reverbSize: 100, reverbMix: 100 },
    2.2,
  )) {
    const spectra = range(1000).map((i) =>
      spectrum(between(side, RATE, i * STEP_SECONDS, i * STEP_SECONDS + WINDOW_SECONDS), RATE),
    );
    const bands = BANDS_HZ.map((hz) => flicker(spectra, hz));
    const flutter = Math.max(
      ...range(10, 350).map((lag) => sumBy(bands, (band) => similarity(band, lag)) / bands.length),
    );
    t.diagnostic(`correlation ${flutter.toFixed(2)}`);
    assert.ok(flutter < 0.25);
  }
});
