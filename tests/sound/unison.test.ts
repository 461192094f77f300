// Two strings that arrive at one pitch, in every way that fingers can bring them there.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { BLOCK_FRAMES } from "@/audio/effects/nodes";
import { SampleSource } from "@/audio/voices/sampleSource";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { seededRandom } from "../../scripts/samples/random";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { fingersOn } from "../support/fingers";
import { stroke } from "../support/loose-hand/motions";
import { perform, samplesOf } from "../support/phone-engine/perform";
import { LEVEL, SINE, sines } from "../support/phone-engine/sines";
import { sinePitchTrack } from "../support/pitchTrack";
import {
  bandPower,
  between,
  clickDb,
  decibels,
  peak,
  powerDb,
  rms,
  spectrum,
} from "../support/signal";
import { RATE } from "./support/effects";
import { offPitch } from "./support/legato";

/** From a bass's low A to the top of a ukulele. */
const PITCHES = [33, 45, 50, 55, 59, 64, 69, 76, 81];
const HEARD_SECONDS = 0.45;
/** A strength. */
const UNHEARD = 1e-6;

/** A finger's reports in the 200 ms before time 0. */
const bendOn = (string, midi, from, to) =>
  range(1, 13).map((step) => {
    const cents = from + ((to - from) * step) / 12;
    const bend = { bendCents: 100 * Math.round(cents / 100), passing: { cents, forMs: 40 } };
    return [(step - 12) / 60, "retune", string, midi, bend];
  });

/** String 0 goes by these frets to the pitch of string 1. */
const legato =
  (...frets) =>
  (midi, own, other) => [
    [other, "noteOn", 1, midi],
    [own, "noteOn", 0, midi + frets[0]],
    ...frets.slice(1).map((fret, i) => [0.03 * (i + 2 - frets.length), "retune", 0, midi + fret]),
  ];

/** Each gives [seconds, call, string, MIDI note, fingering] for two times before the arrival at 0. */
const WAYS = {
  slide: legato(-2, -1, 0),
  "slide to another sample": legato(-7, -5, -4, -3, -2, -1, 0),
  "hammer-on": legato(-5, 0),
  "pull-off": legato(3, 0),
  "pull-off to another sample": legato(9, 0),
  bend: (midi, own, other) => [...legato(-2)(midi, own, other), ...bendOn(0, midi - 2, 0, 200)],
  "bend's release": (midi, own, other) => [
    [other, "noteOn", 1, midi],
    [own, "noteOn", 0, midi, { bendCents: 200 }],
    ...bendOn(0, midi, 200, 0),
  ],
  barre: (midi, own, other) => [
    [other, "noteOn", 1, midi - 4],
    [own, "noteOn", 0, midi - 2],
    ...[0, 1].map((string) => [0, "retune", string, midi]),
  ],
  "pluck beside a bend": (midi, own) => [
    [own, "noteOn", 0, midi - 2],
    ...bendOn(0, midi - 2, 0, 200),
    [0, "noteOn", 1, midi],
  ],
  "pre-bent pluck": (midi, _, other) => [
    [other, "noteOn", 1, midi],
    [0, "noteOn", 0, midi - 2, { bendCents: 200 }],
  ],
};

/** One try after another, each with its own pitch, ages, strengths and frets. */
function triesOf(way, sound) {
  const random = seededRandom(`${way} ${sound}`);
  let arrival = 0;
  return PITCHES.map((midi) => {
    // The highest notes have died away before their end.
    const oldest = midi > 70 ? 2 : RING_SECONDS[sound] - 0.9;
    const age = 0.3 + (oldest - 0.3) * random() ** 3;
    // Strings that are equally old and loud cancel best.
    const steps = WAYS[way](midi, -age, -age + 0.1 * (random() - 0.5));
    const strength = 0.5 + 0.5 * random();
    const plucks = [0, 1].map(() => ({ strength, fretFromCapo: Math.floor(13 * random()) }));
    arrival += HEARD_SECONDS + age + 0.15;
    return { midi, arrival, steps, plucks };
  });
}

/** An unheard string is still plucked, or the other would get another of its two samples. */
async function played(tries, setup, unheardString) {
  const seconds = tries.at(-1).arrival + HEARD_SECONDS;
  const { left } = await perform({ seconds, pullFrames: 256, ...setup }, ({ player }, at) => {
    for (const { arrival, steps, plucks } of tries) {
      for (const [time, call, string, midi, fingering] of steps) {
        const options = { ...(call === "noteOn" && plucks[string]), ...fingering };
        if (string === unheardString) options.strength = UNHEARD;
        at(arrival + time, () => player[call](string, midi, options));
      }
      at(arrival + HEARD_SECONDS, () => player.releaseAll());
    }
  });
  return left;
}

function fundamentalDb(sound, { midi, arrival }) {
  const heard = spectrum(between(sound, RATE, arrival + 0.1, arrival + 0.35), RATE);
  return powerDb(bandPower(heard, frequencyHz(midi) - 8, frequencyHz(midi) + 8));
}

/** For each try, the fundamental against that of the louder string alone, and the error of pitch. */
async function measured(tries, setup) {
  const both = await played(tries, setup);
  const alone = [await played(tries, setup, 0), await played(tries, setup, 1)];
  return tries.map((one) => ({
    db: fundamentalDb(both, one) - Math.max(...alone.map((string) => fundamentalDb(string, one))),
    cents: offPitch(both, one.arrival + 0.2, one.arrival + HEARD_SECONDS, one.midi),
  }));
}

function assertKept(t, results) {
  const levelsDb = results.map(({ db }) => db);
  assertWithin(t, "weakest, dB of the louder string", Math.min(...levelsDb), -3, 6);
  assertWithin(t, "strongest, dB", Math.max(...levelsDb), 2, 6.1);
  assertWithin(t, "largest error, cents", Math.max(...results.map(({ cents }) => cents)), 0, 1);
}

for (const way of Object.keys(WAYS)) {
  test(`a unison by a ${way} keeps the fundamental, and is in tune`, async (t) => {
    const results = [];
    for (const sound of SOUNDS) results.push(...(await measured(triesOf(way, sound), { sound })));
    assertKept(t, results);
  });

  test(`a unison by a ${way} makes no click`, async (t) => {
    // Higher sines reach the band in which clicks are measured.
    const tries = triesOf(way, "classical").filter(({ midi }) => midi <= 64);
    const sound = await played(tries, { samples: sines });
    assertWithin(t, "dB", clickDb(sound, RATE, LEVEL), -100, -43);
  });
}

test("a change of sample keeps a unison, even where the overtones decide the fit", async (t) => {
  const samples = samplesOf((seconds, root) => {
    const angle = 2 * Math.PI * frequencyHz(root) * seconds;
    return 0.02 * Math.sin(angle + root ** 2) + 0.1 * (Math.sin(2 * angle) + Math.cos(3 * angle));
  });
  const tries = triesOf("pull-off to another sample", "acoustic");
  assertKept(t, await measured(tries, { samples }));
});

test("a slide keeps its unison with a string whose pluck the driver overtook", async (t) => {
  const { start } = SampleSource.prototype;
  for (const blocks of [1, 2, 4, 8]) {
    for (const slideAt of [0.2, 0.208, 0.216, 0.224, 0.232]) {
      const { left } = await perform({ seconds: 0.4, samples: sines }, ({ player }, at, pull) => {
        function lateStart(...args) {
          range(blocks).forEach(pull);
          start.apply(this, args);
        }
        t.mock.method(SampleSource.prototype, "start", lateStart, { times: 1 });
        player.noteOn(1, SINE);
        at(0.04, () => player.noteOn(0, SINE - 2));
        at(slideAt, () => player.retune(0, SINE));
      });
      assert.ok(peak(between(left, RATE, 0.3, 0.4)) > LEVEL, `${blocks} blocks late`);
    }
  }
});

test("a pluck does not cancel a string under vibrato", async (t) => {
  const levelsDb = [];
  for (const pluckMs of range(200, 400, 11)) {
    const { left } = await perform({ seconds: 1, samples: sines }, ({ player }, at) => {
      player.noteOn(0, SINE);
      for (const report of range(6, 60)) {
        const vibratoCents = 15 * Math.sin((Math.PI * (report + 0.5)) / 5);
        at(report / 60, () => player.retune(0, SINE, { vibratoCents }));
      }
      at(pluckMs / 1000, () => player.noteOn(1, SINE));
    });
    levelsDb.push(decibels(rms(between(left, RATE, 0.5, 1)) / rms(between(left, RATE, 0, 0.1))));
  }
  assertAllWithin(t, "level, dB of one string alone", levelsDb, -3, 6);
});

/** After E4 on open string 1, a finger on string 2 leaves fret 3 at `from`, and rests within 1 s. */
const LICKS = {
  "slide to fret 5": (hand, at, from) =>
    [4, 5].forEach((fret, step) => at(from + 0.04 * step, () => hand.move(1, 2, fret))),
  "whole bend with vibrato": (hand, at, from) => {
    for (const ms of range(61).map((report) => (1000 * report) / 60)) {
      const rock = 6 * Math.sin((2 * Math.PI * Math.max(0, ms - 500)) / 167);
      const points = stroke({ x: 0, y: 63 }, 250)(ms).y + rock;
      at(from + ms / 1000, () => hand.move(1, 2, 3, -points / hand.geometry.rowHeight));
    }
  },
};

for (const [name, lick] of Object.entries(LICKS)) {
  test(`a finger's ${name} does not cancel the open string above`, async (t) => {
    const levelsDb = [];
    for (const fromMs of range(200, 260, 3)) {
      const { left } = await perform({ seconds: 2, samples: sines }, ({ player }, at) => {
        const hand = fingersOn(player, STANDARD_GUITAR, "one", () => player.now() * 1000);
        hand.down(0, 1, 0);
        at(0.1, () => hand.down(1, 2, 3));
        lick(hand, at, fromMs / 1000);
      });
      levelsDb.push(
        decibels(peak(between(left, RATE, 1.7, 2)) / peak(between(left, RATE, 0, 0.1))),
      );
    }
    assertAllWithin(t, "level, dB of the open string alone", levelsDb, -3, 6);
  });
}

/** String 0 from when `arrive` takes it up a tone to an unheard string 1, at many phases. */
async function arrivalsAt(midi, arrive) {
  const sounds = [];
  for (const seconds of range(200, 296, 8).map((ms) => ms / 1000)) {
    const { left } = await perform({ seconds: 0.7, samples: sines }, ({ player }, at) => {
      player.noteOn(1, midi, { strength: UNHEARD });
      player.noteOn(0, midi - 2);
      at(seconds, () => arrive(player));
    });
    sounds.push(between(left, RATE, seconds, seconds + 0.4));
  }
  return sounds;
}

test("a change of fret into a unison is in tune and at its level within 50 ms", async (t) => {
  const sounds = await arrivalsAt(SINE, (player) => player.retune(0, SINE));
  const levelDb = (sound, from) => decibels(peak(between(sound, RATE, from, from + 0.005)));
  const errors = sounds.map((sound) => offPitch(sound, 0.05, 0.15, SINE));
  const lossesDb = sounds.map((sound) => levelDb(sound, 0) - levelDb(sound, 0.045));
  assertWithin(t, "largest error, cents", Math.max(...errors), 0, 0.1);
  assertWithin(t, "largest loss, dB", Math.max(...lossesDb), -0.1, 0.1);
});

test("a bend into a unison leaves its glide only a little, and only if it must", async (t) => {
  for (const [midi, mostCents] of [
    [69, 14],
    [64, 18],
    [55, 30],
  ]) {
    const bend = (player) => player.retune(0, midi - 2, { bendCents: 200 });
    const detours = (await arrivalsAt(midi, bend)).map((sound) => {
      const track = sinePitchTrack(sound, RATE, frequencyHz(midi));
      const glide = (block) => -200 * Math.exp((-block * BLOCK_FRAMES) / RATE / 0.04);
      return Math.max(...track.map((cents, block) => Math.abs(cents - glide(block))));
    });
    assertWithin(t, `MIDI ${midi}, furthest, cents`, Math.max(...detours), 5, mostCents);
    assert.ok(detours.filter((cents) => cents < 1).length >= detours.length / 3);
  }
});

test("a barre disturbs no string for a unison that it ends in the same touch", async (t) => {
  const sounds = await arrivalsAt(SINE, (player) => {
    player.retune(0, SINE);
    player.retune(1, SINE + 2);
  });
  const errors = sounds.flatMap((sound) => sinePitchTrack(sound, RATE, frequencyHz(SINE)));
  assertAllWithin(t, "error, cents", errors, -0.2, 0.2);
});
