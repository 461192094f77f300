// A real driver takes several blocks at once, so the audio clock jumps.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import fc from "fast-check";
import { AudioContext } from "react-native-audio-api";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { playRoute } from "@/player/playRoute";
import { assertWithin } from "../support/assertWithin";
import { perform, samplesOf } from "../support/phone-engine/perform";
import { crowd, LEVEL, SILENT, SINE, sines } from "../support/phone-engine/sines";
import { between, clickDb, decibels, peak } from "../support/signal";

const RATE = 48000;

/** A step that lasts as long as the note. Its height tells the sample. */
const steps = samplesOf((_, root) => root / 1000);
/** Half a millisecond of sound, which marks a note's start. */
const ticks = samplesOf((time) => (time < 0.0005 ? LEVEL : 0));

/** The frames at which sound starts after 2 ms of quiet. */
function onsets(sound) {
  const loud = range(sound.length).filter((frame) => Math.abs(sound[frame]) > LEVEL / 20);
  return loud.filter((frame, i) => i === 0 || frame - loud[i - 1] > 0.002 * RATE);
}

/** Lets the driver in right after an action's first look at the clock, which is then out of date. */
function overtake(action, pull) {
  Object.defineProperty(AudioContext.prototype, "currentTime", {
    configurable: true,
    get() {
      delete AudioContext.prototype.currentTime;
      const { currentTime } = this;
      pull();
      return currentTime;
    },
  });
  action();
  assert.ok(!Object.hasOwn(AudioContext.prototype, "currentTime"), "the clock was never read");
}

for (const pullFrames of [256, 1024]) {
  const named = (name) => `at ${pullFrames} frames a pull, ${name}`;

  for (const isOvertaken of [false, true]) {
    const when = isOvertaken ? ", even if a pull overtakes it" : "";
    const run = isOvertaken ? overtake : (action) => action();

    test(named(`a stolen voice is below -60 dB within 10 ms${when}`), async (t) => {
      let stolenAt;
      const { left } = await perform(
        { seconds: 0.5, samples: sines, pullFrames },
        (engine, at, pull) => {
          engine.noteOn(0, SINE);
          at(0.2, () => {
            crowd(engine, 15);
            run(() => crowd(engine, 1), pull);
            stolenAt = engine.now();
          });
        },
      );
      assert.ok(peak(between(left, RATE, stolenAt - 0.005, stolenAt)) > LEVEL / 3);
      const afterDb = decibels(peak(between(left, RATE, stolenAt + 0.01, 0.5)) / LEVEL);
      assertWithin(t, "dB", afterDb, -Infinity, -60);
      assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -40);
    });

    test(named(`nothing clicks${when}`), async (t) => {
      const acts = {
        "re-pluck": (engine) => engine.noteOn(0, SINE),
        slide: (engine) => engine.player.retune(0, SINE + 3),
        bend: (engine) => engine.player.retune(0, SINE, { bendCents: 40 }),
        release: (engine) => engine.noteOff(0),
        mute: (engine) => engine.player.mute(0),
        chord: (engine) => crowd(engine, 5),
      };
      for (const [name, act] of Object.entries(acts)) {
        // Each round meets the wave at another phase.
        const { left } = await perform(
          { seconds: 5, samples: sines, pullFrames },
          (engine, at, pull) => {
            for (const round of range(8)) {
              at(0.6 * round, () => engine.noteOn(0, SINE));
              at(0.6 * round + 0.02 * (round + 1), () => run(() => act(engine), pull));
              at(0.6 * round + 0.5, () => engine.releaseAll());
            }
          },
        );
        assert.ok(peak(left) > 0.99 * LEVEL);
        assertWithin(t, `${name}, dB`, clickDb(left, RATE, LEVEL), -100, -50);
      }
    });
  }

  test(
    named("a note that has begun unseen is turned down or cancelled with no click"),
    async (t) => {
      const { left } = await perform(
        { seconds: 1, samples: sines, pullFrames },
        (engine, at, pull) => {
          at(0.1, () => {
            engine.noteOn(0, SINE);
            crowd(engine, 5);
            pull();
          });
          at(0.3, () => engine.releaseAll());
          at(0.6, () => {
            engine.noteOn(0, SINE, { at: engine.now() + 0.002 });
            overtake(() => engine.player.mute(0), pull);
          });
        },
      );
      assert.ok(peak(between(left, RATE, 0.6, 0.7)) > LEVEL / 2);
      assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -50);
    },
  );

  test(named("a strum that is timed within one pull keeps its order and spacing"), async () => {
    let struckAt;
    const { left } = await perform({ seconds: 0.3, samples: ticks, pullFrames }, (engine, at) =>
      at(0.1, () => {
        struckAt = engine.now();
        for (const string of range(6))
          engine.noteOn(string, SINE, { at: struckAt + 0.003 * string });
      }),
    );
    const ms = onsets(left).map((frame) => Math.round(1000 * (frame / RATE - struckAt)));
    assert.deepEqual(ms, [0, 3, 6, 9, 12, 15]);
  });

  test(named("strings that are touched in turn start in turn, each in the next pull"), async () => {
    const roots = [42, 46, 50, 54, 62, 66];
    const touchedAt = [];
    const { left } = await perform({ seconds: 0.4, samples: steps, pullFrames }, (engine, at) =>
      roots.forEach((root, string) =>
        at(0.1 + 0.025 * string, () => {
          touchedAt.push(Math.round(engine.now() * RATE));
          engine.noteOn(string, root);
        }),
      ),
    );
    const rises = range(1, left.length).filter((frame) => left[frame] - left[frame - 1] > 0.01);
    assert.deepEqual(rises, touchedAt);
  });

  test(named("Listen keeps its beat"), async (t) => {
    const route = listenRoute(STANDARD_GUITAR, findOverlay("scale", 9, "pentatonic"));
    const setup = { seconds: route.length / 2 + 1, samples: ticks, pullFrames };
    const { left } = await perform(setup, (engine) => {
      playRoute(engine, route, { ringOn: false, onEnd() {} });
      return engine.start();
    });
    const offsets = onsets(left).map((frame, beat) => frame - (beat * RATE) / 2);
    assert.equal(offsets.length, route.length);
    const spreadMs = (1000 * (Math.max(...offsets) - Math.min(...offsets))) / RATE;
    assertWithin(t, "spread, ms", spreadMs, 0, 0.05);
  });
}

test("a new note that is turned down for a queued string, and then for a chord, stays down", async (t) => {
  const { left } = await perform({ seconds: 0.3, samples: sines }, (engine, at) => {
    at(0.1, () => engine.noteOn(0, SINE));
    at(0.1, () => engine.noteOn(1, SILENT, { at: engine.now() + 0.002 }));
    at(0.1, () => crowd(engine, 5));
  });
  const [first, later] = [0.1, 0.2].map((from) => peak(between(left, RATE, from, from + 0.02)));
  assertWithin(t, "change of level, dB", decibels(later / first), -8, 0);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -50);
});

const ACTIONS = {
  pluck: (engine, { semitones }) =>
    engine.noteOn(0, SINE + semitones, { strength: 0.8, fretFromCapo: 5 }),
  queue: (engine, { semitones, later }) => engine.noteOn(0, SINE + semitones, { at: later }),
  slide: (engine, { semitones }) => engine.player.retune(0, SINE + semitones),
  bend: (engine, { semitones }) =>
    engine.player.retune(0, SINE, { bendCents: 100 + 14 * semitones }),
  bendPast: (engine, { semitones }) =>
    engine.player.retune(0, SINE, {
      bendCents: 100,
      passing: { cents: 100 + 14 * semitones, forMs: 40 },
    }),
  unheardUnisons: (engine, { semitones }) =>
    [0, 1, 3, semitones].forEach((step, i) =>
      engine.noteOn(i + 1, SINE + step, { strength: 1e-6 }),
    ),
  lift: (engine) => engine.noteOff(0),
  liftLater: (engine, { later }) => engine.noteOff(0, later),
  mute: (engine) => engine.player.mute(0),
  chord: (engine) => crowd(engine, 5),
  queueOther: (engine, { later }) => engine.noteOn(1, SILENT, { at: later }),
};
const move = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), "slide", "slide"),
  semitones: fc.integer({ min: -7, max: 7 }),
  afterMs: fc.constantFrom(0, 3, 10, 25, 60),
  aheadMs: fc.constantFrom(2, 10, 40, 150),
});

test("no order of plucks, slides, bends, lifts and chords clicks, swells or leaves a note sounding", async (t) => {
  const clicks = [];
  const scores = fc.array(move, { minLength: 4, maxLength: 25 });
  const property = fc.asyncProperty(
    scores,
    fc.constantFrom(128, 256, 1024),
    async (moves, pullFrames) => {
      const { left } = await perform({ seconds: 2, samples: sines, pullFrames }, (engine, at) => {
        engine.noteOn(0, SINE);
        let seconds = 0.03;
        for (const { name, semitones, afterMs, aheadMs } of moves) {
          seconds += afterMs / 1000;
          at(seconds, () =>
            ACTIONS[name](engine, { semitones, later: engine.now() + aheadMs / 1000 }),
          );
        }
        at(1.75, () => engine.releaseAll());
      });
      clicks.push(clickDb(left, RATE, LEVEL));
      assert.ok(clicks.at(-1) <= -35, `a click of ${clicks.at(-1)} dB`);
      assert.ok(peak(left) > 0.99 * LEVEL);
      assert.ok(peak(between(left, RATE, 1.7, 1.75)) < 1.1 * LEVEL);
      assert.equal(peak(between(left, RATE, 1.9, 2)), 0);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
  t.diagnostic(`worst click: ${Math.max(...clicks).toFixed(1)} dB`);
});
