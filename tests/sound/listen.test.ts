import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { maxBy, range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { frequencyHz } from "@/lib/theory/pitch";
import { SCALES } from "@/lib/theory/scales";
import { playRoute } from "@/player/playRoute";
import { perform } from "../support/phone-engine/perform";
import { between, cents, decibels, highPass, peak, peakHz, rms, spectrum } from "../support/signal";

const RATE = 48000;
const BEAT = RATE / 2;
const frames = (ms) => Math.round((ms * RATE) / 1000);

/** Most of the previous note's tail lies below this. */
const PLUCK_HZ = 2000;
const PLUCK_FRAMES = frames(35);
const SEARCH_FRAMES = frames(8);
/** A whole number of blocks, in which a lone pluck is muted and dies. */
const LONE_SECONDS = 0.2;

const treble = (sound, from, to) => highPass(sound.subarray(from, to), RATE, PLUCK_HZ);

/**
 * The start of each note, with silence around it. The calls are Listen's own, in its order, so that
 * each pluck has the same sample and tone.
 */
async function lonePlucks(calls, sound) {
  const { left } = await perform({ seconds: calls.length * LONE_SECONDS, sound }, (engine, at) =>
    calls.forEach(({ arguments: [stringIndex, midi, options] }, i) => {
      at(i * LONE_SECONDS, () => engine.noteOn(stringIndex, midi, { ...options, at: 0 }));
      at(i * LONE_SECONDS + 0.04, () => engine.releaseAll());
    }),
  );
  return calls.map((_, i) => {
    const from = Math.round(i * LONE_SECONDS * RATE);
    return treble(left, from, from + PLUCK_FRAMES);
  });
}

/**
 * The pluck's lateness in frames: where taking the lone pluck away leaves least of the sound
 * around `due`. `explained` is the share of energy that goes.
 */
function findPluck(sound, pluck, due) {
  const end = due - SEARCH_FRAMES + pluck.length;
  // The filter needs a run-up.
  const heard = treble(sound, due - 4 * SEARCH_FRAMES, end).subarray(-pluck.length);
  function energyTaken(late) {
    const start = SEARCH_FRAMES + late;
    let [product, energy] = [0, 0];
    for (let i = 0; start + i < heard.length; i++) {
      product += pluck[i] * heard[start + i];
      energy += pluck[i] * pluck[i];
    }
    // The engine may invert a pluck.
    return 2 * Math.abs(product) - energy;
  }
  const late = maxBy(range(-SEARCH_FRAMES, SEARCH_FRAMES), energyTaken);
  return { late, explained: energyTaken(late) / (heard.length * rms(heard) ** 2) };
}

/** Checks each note's beat and pitch, and the end. Returns how far apart the beats' errors lie. */
function checkRoute(sound, { midis, plucks }) {
  const first = sound.findIndex((sample) => sample !== 0);
  assert.ok(first >= 0, "nothing sounds");
  const offsetsMs = midis.map((midi, i) => {
    const due = first + i * BEAT;
    const { late, explained } = findPluck(sound, plucks[i], due);
    assert.ok(explained > 0.4, `note ${i} is not plucked near its beat`);
    const heard = spectrum(sound.subarray(due + frames(150), due + BEAT), RATE);
    const error = cents(peakHz(heard, frequencyHz(midi)), frequencyHz(midi));
    assert.ok(Math.abs(error) < 3, `note ${i} is ${error} cents off`);
    return (late / RATE) * 1000;
  });
  const spreadMs = Math.max(...offsetsMs) - Math.min(...offsetsMs);
  assert.ok(spreadMs <= 1, `uneven beat, in ms: ${offsetsMs}`);

  const last = sound.subarray(first + (midis.length - 1) * BEAT);
  const levelDb = (from, to) => decibels(rms(between(last, RATE, from, to)));
  assert.ok(levelDb(0.9, 1) > levelDb(0.4, 0.5) - 20, "the last note does not ring for two beats");
  assert.equal(peak(between(last, RATE, 1.35, Infinity)), 0);
  return spreadMs;
}

async function listen(overlay, sound) {
  const route = listenRoute(STANDARD_GUITAR, overlay);
  const midis = route.map(({ midi }) => midi);
  let ended = false;
  let noteOn;
  const { left } = await perform({ seconds: route.length / 2 + 1.4, sound }, (engine, at) => {
    noteOn = mock.method(engine.listen, "noteOn");
    // The search for the first pluck needs some silence before it.
    at(0.25, () => {
      playRoute(engine, route, { ringOn: false, onEnd: () => (ended = true) });
      return engine.start();
    });
  });
  assert.ok(ended);
  return { left, midis, plucks: await lonePlucks(noteOn.mock.calls, sound) };
}

SCALES.forEach((scale, index) => {
  const [root, sound] = [index % 12, SOUNDS[index % 3]];
  test(`Listen plays the ${scale.name} scale in tune, a note each 500 ms`, async (t) => {
    const { left, midis, plucks } = await listen(findOverlay("scale", root, scale.id), sound);
    const spreadMs = checkRoute(left, { midis, plucks });
    const falls = midis.some((midi, i) => midi < midis[i - 1]);
    t.diagnostic(
      `${midis.length} notes${falls ? ", with a fall," : ""} within ${spreadMs.toFixed(2)} ms of the beat`,
    );
  });
});

test("the check fails on silence, a late fall, a missing note and a short last note", async () => {
  const { left, midis, plucks } = await listen(findOverlay("scale", 9, "pentatonic"), "acoustic");
  checkRoute(left, { midis, plucks });
  const beat = (i) => left.findIndex((sample) => sample !== 0) + i * BEAT;
  const fall = beat(midis.indexOf(40));
  const faults = [
    [/nothing sounds/, (sound) => sound.fill(0)],
    [/uneven beat/, (sound) => sound.copyWithin(fall + frames(2), fall - frames(1))],
    [/note 14 is not plucked/, (sound) => sound.fill(0, fall, fall + BEAT)],
    [/two beats/, (sound) => sound.fill(0, beat(midis.length) + frames(300))],
  ];
  for (const [message, damage] of faults) {
    assert.throws(() => checkRoute(damage(left.slice()), { midis, plucks }), message);
  }
});
