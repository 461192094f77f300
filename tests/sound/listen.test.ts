import assert from "node:assert/strict";
import { test } from "node:test";
import { playRoute } from "@/player/playRoute";
import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { frequencyHz } from "@/lib/theory/pitch";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SCALES } from "@/lib/theory/scales";
import { SOUNDS } from "@/lib/instrument/sounds";
import { perform, renderNote } from "../support/phone-engine/perform";
import { between, cents, highPass, peak, peakHz, spectrum } from "../support/signal";

const RATE = 48000;

const SEARCH_FRAMES = 480;
/** Most of the last note's tail lies below this. */
const PLUCK_HZ = 1000;

/**
 * The frame near `around` that best matches silence and then a lone pluck.
 * The silence tells the pluck's first period from its second.
 */
function findPluck(samples, pluck, around) {
  let best = { frame: 0, match: -Infinity };
  for (let frame = around - SEARCH_FRAMES; frame <= around + SEARCH_FRAMES; frame++) {
    let [product, energy] = [0, 1e-12];
    for (let i = -SEARCH_FRAMES; i < pluck.length; i++) {
      if (i >= 0) product += pluck[i] * samples[frame + i];
      energy += samples[frame + i] ** 2;
    }
    const match = product / Math.sqrt(energy);
    if (match > best.match) best = { frame, match };
  }
  return best.frame;
}

SCALES.forEach((scale, index) => {
  const [root, sound] = [index % 12, SOUNDS[index % 3]];
  test(`Listen plays the ${scale.name} scale in tune, a note each 500 ms`, async (t) => {
    const route = listenRoute(STANDARD_GUITAR, findOverlay("scale", root, scale.id));
    let ended = false;
    const { left } = await perform({ seconds: route.length / 2 + 0.6, sound }, async (engine) => {
      playRoute(engine, route, { ringOn: false, onEnd: () => (ended = true) });
      await engine.start();
    });
    const first = left.findIndex((sample) => sample !== 0);
    const highs = highPass(left, RATE, PLUCK_HZ);
    const offsetsMs = [];
    for (const [i, { midi }] of route.entries()) {
      assert.ok(scale.intervals.includes((midi - root) % 12));
      const due = first + (i * RATE) / 2;
      const heard = spectrum(left.subarray(due + 0.15 * RATE, due + RATE / 2), RATE);
      const error = cents(peakHz(heard, frequencyHz(midi)), frequencyHz(midi));
      assert.ok(Math.abs(error) < 3, `note ${i} is ${error} cents off`);
      const pluck = await renderNote(sound, midi, { seconds: 0.04 });
      offsetsMs.push(
        ((findPluck(highs, highPass(pluck, RATE, PLUCK_HZ), due) - due) / RATE) * 1000,
      );
    }
    const spreadMs = Math.max(...offsetsMs) - Math.min(...offsetsMs);
    t.diagnostic(`${route.length} notes within ${spreadMs.toFixed(2)} ms of the beat`);
    assert.ok(spreadMs <= 1, `offsets from the beat: ${offsetsMs}`);
    assert.ok(ended);
    assert.equal(peak(between(left, RATE, route.length / 2 + 0.4, Infinity)), 0);
  });
});
