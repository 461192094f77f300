// The audio thread may have rendered past the time that the app reads.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { Sample } from "@/audio/samples/sample";
import { assertWithin } from "../support/assertWithin";
import { perform } from "../support/phone-engine/perform";
import { crowd, LEVEL, SINE, sines, swingDb } from "../support/phone-engine/sines";
import { between, clickDb, decibels, peak } from "../support/signal";
import { RATE } from "./support/effects";

const ACTS = {
  lift: (engine) => engine.noteOff(0),
  mute: (engine) => engine.player.mute(0),
  "re-pluck": (engine) => engine.noteOn(0, SINE),
  "change of sample": (engine) => engine.player.retune(0, SINE + 3),
  chord: (engine) => crowd(engine, 5),
  steal: crowd,
};

for (const staleSeconds of [0.01, 0.02]) {
  const named = (name) => `with a clock ${1000 * staleSeconds} ms stale, ${name}`;
  const play = async (actAt, act, queuedSeconds = 0) => {
    const { left } = await perform({ seconds: 0.6, samples: sines, staleSeconds }, (engine, at) => {
      at(0.08, () => engine.noteOn(0, SINE, { at: engine.now() + queuedSeconds }));
      at(actAt, () => act(engine));
    });
    assert.ok(peak(left) > LEVEL / 2);
    return left;
  };

  for (const [name, act] of Object.entries(ACTS)) {
    test(named(`a ${name} makes no click`), async (t) => {
      const clicks = [];
      for (const round of range(8)) {
        clicks.push(clickDb(await play(0.085 + 0.019 * round, act), RATE, LEVEL));
      }
      // By the clock, this note has yet to begin.
      clicks.push(clickDb(await play(0.2, act, 0.115 + staleSeconds), RATE, LEVEL));
      assertWithin(t, "dB", Math.max(...clicks), -100, -50);
    });
  }

  test(named("a note starts at once, and a steal takes 10 ms"), async (t) => {
    const heard = await play(0.2, crowd);
    assert.ok(peak(between(heard, RATE, 0.08, 0.0805)) > LEVEL / 10);
    const leftOver = peak(between(heard, RATE, 0.21, 0.6));
    assertWithin(t, "dB", decibels(leftOver / LEVEL), -Infinity, -60);
  });

  test(named("two samples cross in step"), async (t) => {
    const heard = await play(0.2, ACTS["change of sample"]);
    assertWithin(t, "swing, dB", swingDb(heard, 0.1, 0.6), 0, 0.5);
  });
}

test("two samples cross in step, however long the search for a match takes", async (t) => {
  const { fit } = Sample.prototype;
  for (const blocks of [1, 2, 3, 7, 20]) {
    const { left } = await perform({ seconds: 0.5, samples: sines }, (engine, at, pull) => {
      function slowFit(...args) {
        range(blocks).forEach(pull);
        return fit.apply(this, args);
      }
      const { mock } = t.mock.method(Sample.prototype, "fit", slowFit, { times: 1 });
      engine.noteOn(0, SINE);
      at(0.2, () => ACTS["change of sample"](engine));
      at(0.4, () => assert.equal(mock.callCount(), 1));
    });
    assertWithin(t, "swing, dB", swingDb(left, 0.1, 0.5), 0, 0.5);
    assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -50);
  }
});
