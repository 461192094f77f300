// The engine's side of a bend: the glide that follows each fingering, on the audio clock.
import assert from "node:assert/strict";
import { test } from "node:test";
import { chunk, mean, range } from "es-toolkit";
import { BLOCK_FRAMES } from "@/audio/effects/nodes";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { perform } from "../support/phone-engine/perform";
import { LEVEL, SILENT, SINE, sines, swingDb } from "../support/phone-engine/sines";
import { largestChange, sinePitchTrack } from "../support/pitchTrack";
import { between, clickDb } from "../support/signal";
import { RATE } from "./support/effects";
import { countSources, offPitch } from "./support/legato";

const BLOCK_MS = (1000 * BLOCK_FRAMES) / RATE;
const KEPT_PER_BLOCK = Math.exp(-BLOCK_MS / 40);

/** Plucks a sine, and retunes it by each [seconds, semitones up, fingering]. */
async function played(moves, { pluck, from = SINE, ...setup } = {}) {
  const { left } = await perform({ seconds: 1, samples: sines, ...setup }, ({ player }, at) => {
    at(0.04, () => player.noteOn(0, from, pluck));
    for (const [seconds, semitones, fingering] of moves) {
      at(seconds, () => player.retune(0, from + semitones, fingering));
    }
  });
  return left;
}

const trackOf = (sound, from, to = 1) =>
  sinePitchTrack(between(sound, RATE, from, to), RATE, frequencyHz(SINE));

/** The bend in each block, if it heads for each of these goals for one block. */
function glideThrough(goals, cents) {
  return goals.map((goal) => {
    const heard = cents;
    cents = goal + (cents - goal) * KEPT_PER_BLOCK;
    return heard;
  });
}

const heldFor = (ms, cents) => Array(Math.round(ms / BLOCK_MS)).fill(cents);

/** Over three blocks at a time, which evens out the noise of the resampling. */
function largestError(track, wanted) {
  const errors = wanted.map((cents, block) => track[block] - cents);
  return Math.max(...chunk(errors, 3).map((three) => Math.abs(mean(three))));
}

test("a bend glides to where it passes, and from there to where it rests", async (t) => {
  const sound = await played([[0.2, 0, { bendCents: 100, passing: { cents: 160, forMs: 80 } }]]);
  const wanted = glideThrough([...heldFor(80, 160), ...heldFor(600, 100)], 0);
  assertWithin(t, "error, cents", largestError(trackOf(sound, 0.2), wanted), 0, 0.1);
});

test("the next fingering replaces that plan, from wherever the bend is", async (t) => {
  const sound = await played([
    [0.2, 0, { bendCents: 200, passing: { cents: 160, forMs: 120 } }],
    [0.24, 0, { bendCents: 30 }],
  ]);
  const wanted = glideThrough([...heldFor(40, 160), ...heldFor(600, 30)], 0);
  assertWithin(t, "error, cents", largestError(trackOf(sound, 0.2), wanted), 0, 0.1);
});

test("a slide and a vibrato are heard at once, while the bend glides on", async (t) => {
  const sound = await played([
    [0.2, 0, { bendCents: 200 }],
    [0.224, -2, { bendCents: 200 }],
    [0.248, -2, { bendCents: 200, vibratoCents: 30 }],
  ]);
  const atOnce = [...heldFor(24, 0), ...heldFor(24, -200), ...heldFor(552, -170)];
  const wanted = glideThrough(heldFor(600, 200), 0).map((cents, block) => cents + atOnce[block]);
  assertWithin(t, "error, cents", largestError(trackOf(sound, 0.2), wanted), 0, 0.1);
});

test("a hammer-on or a pull-off between a bent and a straight finger is in tune at once", async (t) => {
  for (const [before, semitones, after] of [
    [200, 2, 0],
    [200, -2, 0],
    [0, -3, 200],
  ]) {
    const sound = await played([
      [0.12, 0, { bendCents: before }],
      [0.2, semitones, { bendCents: after }],
    ]);
    const wanted = heldFor(600, 100 * semitones + after);
    assertWithin(t, "error, cents", largestError(trackOf(sound, 0.2), wanted), 0, 0.1);
  }
});

test("a pluck starts where its bend rests, even if the bend came while it was queued", async (t) => {
  const bent = { bendCents: 200, passing: { cents: 150, forMs: 400 } };
  for (const sound of [
    await played([], { pluck: { ...bent, at: 0.2 } }),
    await played([[0.1, 0, bent]], { pluck: { at: 0.2 } }),
  ]) {
    const afterOnset = trackOf(sound, 0.2).slice(1);
    assertWithin(t, "error, cents", largestError(afterOnset, heldFor(600, 200)), 0, 0.1);
  }
});

/** A whole bend in 250 ms, reported at 60 Hz. */
const PUSH = range(1, 16).map((step) => [0.2 + step / 60, 0, { bendCents: (200 * step) / 15 }]);

test("the reports of a moving finger leave no steps in the pitch", async (t) => {
  // An even rise would take 2.1 cents a block. Each report brings 13.
  assertWithin(t, "largest step, cents", largestChange(trackOf(await played(PUSH), 0.2), 1), 2, 3);
});

for (const clock of [{ pullFrames: 1024 }, { staleSeconds: 0.01 }, { staleSeconds: 0.02 }]) {
  test(`a bend with a slide in it makes no click and ends in tune: ${JSON.stringify(clock)}`, async (t) => {
    const [clicks, errors] = [[], []];
    for (const slideAt of range(1, 15, 2)) {
      const moves = PUSH.map(([seconds, , { bendCents: cents }], step) => [
        seconds,
        step < slideAt ? 0 : 3,
        { bendCents: 200, passing: { cents: cents - 10, forMs: 15 } },
      ]);
      const sound = await played(moves, clock);
      clicks.push(clickDb(sound, RATE, LEVEL));
      errors.push(offPitch(sound, 0.7, 1, SINE + 5));
    }
    assertWithin(t, "worst click, dB", Math.max(...clicks), -100, -48);
    assertWithin(t, "largest error, cents", Math.max(...errors), 0, 0.1);
  });
}

test("two samples cross in step at any moment of a glide, and after many", async (t) => {
  const swings = [];
  for (const from of [46, SINE, 82]) {
    for (const afterMs of [0, 8, 24, 56, 120, 400]) {
      for (const count of [1, 2, 9]) {
        const bends = range(count).map((turn) => [
          0.1 + 0.09 * turn,
          0,
          { bendCents: turn % 2 ? 0 : 200, passing: { cents: 130, forMs: 30 } },
        ]);
        const [lastAt, , { bendCents }] = bends.at(-1);
        const slide = [lastAt + afterMs / 1000, 3, { bendCents }];
        swings.push(swingDb(await played([...bends, slide], { from, seconds: 1.4 }), 0.1, 1.4));
      }
    }
  }
  assertWithin(t, "largest swing, dB", Math.max(...swings), 0, 0.1);
});

test("a glide that ends on its sample's own pitch makes no click, from either side", async (t) => {
  const clicks = [];
  for (const seconds of range(200, 224, 3).map((ms) => ms / 1000)) {
    for (const sound of [
      await played([[seconds, 0, { bendCents: 200 }]], { from: SINE - 2 }),
      await played([[seconds, 0, { bendCents: 0 }]], { pluck: { bendCents: 200 } }),
    ]) {
      clicks.push(clickDb(sound, RATE, LEVEL));
    }
  }
  assertWithin(t, "worst click, dB", Math.max(...clicks), -100, -55);
});

test("a bend ends in tune after a second of two fingers' moves arrives at once", async (t) => {
  const { left } = await perform({ seconds: 1, samples: sines }, ({ player }, at) => {
    player.noteOn(0, SINE);
    player.noteOn(1, SILENT);
    at(0.2, () => {
      for (const bendCents of range(81, 201)) {
        const fingering = { bendCents, passing: { cents: bendCents - 20, forMs: 40 } };
        player.retune(1, SILENT, fingering);
        player.retune(0, SINE, fingering);
      }
    });
  });
  assertWithin(t, "error, cents", offPitch(left, 0.5, 1, SINE + 2), 0, 0.1);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -55);
});

for (const sound of SOUNDS) {
  test(`${sound} bends hold the semitone and the whole tone, and return`, async (t) => {
    const [errors, settledErrors] = [[], []];
    for (const from of [45, 55, 56, 62, 67]) {
      const holds = [0, 100, 200, 0];
      const moves = [1, 2, 3].flatMap((hold) =>
        range(1, 11).map((step) => {
          const bendCents = holds[hold - 1] + ((holds[hold] - holds[hold - 1]) * step) / 10;
          return [0.6 * hold + step / 120, 0, { bendCents }];
        }),
      );
      const heard = await played(moves, { seconds: 2.4, sound, from, samples: undefined });
      for (const hold of [1, 2, 3]) {
        const [end, midi] = [0.6 * hold + 0.6, from + holds[hold] / 100];
        errors.push(offPitch(heard, end - 0.5, end, midi));
        settledErrors.push(offPitch(heard, end - 0.25, end, midi));
      }
    }
    assertWithin(t, "largest error, cents", Math.max(...errors), 0, 1);
    assertWithin(t, "once settled, cents", Math.max(...settledErrors), 0, 0.5);
  });
}

test("ten minutes of bends and vibrato at 125 steps a second drop no step, and change no sample", async (t) => {
  const [NOTES, NOTE_SECONDS, STEP_MS] = [120, 5, 8];
  const sources = countSources(t);
  // Each note ends with a second on the whole tone.
  const fingerings = range((1000 * NOTE_SECONDS) / STEP_MS).map((step) =>
    step < 500
      ? { bendCents: 100 + 100 * Math.sin(step / 11), vibratoCents: 30 * Math.sin(step / 3) }
      : { bendCents: 200, vibratoCents: 0 },
  );
  const setup = { seconds: NOTES * NOTE_SECONDS, samples: sines, sound: "electric" };
  const { left } = await perform(setup, ({ player }, at) => {
    for (const note of range(NOTES)) {
      fingerings.forEach((fingering, step) =>
        at(note * NOTE_SECONDS + (step * STEP_MS) / 1000, () =>
          player[step === 0 ? "noteOn" : "retune"](0, SINE, fingering),
        ),
      );
    }
  });
  const [bends, vibratos] = ["bendCents", "vibratoCents"].map((part) =>
    fingerings.flatMap((fingering) => heldFor(STEP_MS, fingering[part])),
  );
  // After a pluck, the last note is still fading.
  const wanted = glideThrough(bends, bends[0])
    .map((cents, block) => cents + vibratos[block])
    .slice(Math.round(120 / BLOCK_MS));
  const errors = range(0, NOTES * NOTE_SECONDS, NOTE_SECONDS).map((from) =>
    largestError(trackOf(left, from + 0.12, from + NOTE_SECONDS), wanted),
  );
  assertWithin(t, "largest error of a step, cents", Math.max(...errors), 0, 0.1);
  assertWithin(t, "click, dB", clickDb(left, RATE, LEVEL), -100, -43);
  assert.equal(sources(), NOTES);
});
