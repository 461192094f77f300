// Two strings that arrive at one pitch, in every way that fingers can bring them there.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { BLOCK_FRAMES } from "@/audio/effects/nodes";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { seededRandom } from "../../scripts/samples/random";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { perform } from "../support/phone-engine/perform";
import { LEVEL, SINE, sines } from "../support/phone-engine/sines";
import { sinePitchTrack } from "../support/pitchTrack";
import { bandPower, between, clickDb, decibels, peak, powerDb, spectrum } from "../support/signal";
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

for (const way of Object.keys(WAYS)) {
  test(`a ${way} into a unison keeps the fundamental, and is in tune`, async (t) => {
    const [levelsDb, errors] = [[], []];
    for (const sound of SOUNDS) {
      const tries = triesOf(way, sound);
      const both = await played(tries, { sound });
      const alone = [await played(tries, { sound }, 0), await played(tries, { sound }, 1)];
      for (const one of tries) {
        const louderDb = Math.max(...alone.map((string) => fundamentalDb(string, one)));
        levelsDb.push(fundamentalDb(both, one) - louderDb);
        errors.push(offPitch(both, one.arrival + 0.2, one.arrival + HEARD_SECONDS, one.midi));
      }
    }
    assertWithin(t, "weakest, dB of the louder string alone", Math.min(...levelsDb), -3, 6);
    assertWithin(t, "strongest, dB", Math.max(...levelsDb), 2, 6.1);
    assertWithin(t, "largest error, cents", Math.max(...errors), 0, 1);
  });

  test(`a ${way} into a unison makes no click`, async (t) => {
    // Higher sines reach the band in which clicks are measured.
    const tries = triesOf(way, "classical").filter(({ midi }) => midi <= 64);
    const sound = await played(tries, { samples: sines });
    assertWithin(t, "dB", clickDb(sound, RATE, LEVEL), -100, -43);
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
