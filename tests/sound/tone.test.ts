import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { ALL_MIDIS, perform } from "../support/phone-engine/perform";
import {
  bandPower,
  between,
  correlation,
  difference,
  peak,
  powerDb,
  spectrum,
} from "../support/signal";

const RATE = 48000;
/** Whole blocks, so that the notes of a row line up. */
const NOTE_SECONDS = 0.6;
const HEARD_SECONDS = 0.5;
/** Up to the 24th fret of a guitar. Higher fundamentals near 2 kHz themselves. */
const GUITAR_MIDIS = range(28, 89);

/** Plays each [midi, options] by itself, one after the other. */
async function playInTurn(sound, notes) {
  const { left } = await perform({ seconds: notes.length * NOTE_SECONDS, sound }, (engine, at) =>
    notes.forEach(([midi, options], i) => {
      at(i * NOTE_SECONDS, () => engine.noteOn(0, midi, options));
      at(i * NOTE_SECONDS + HEARD_SECONDS, () => engine.player.mute(0));
    }),
  );
  return notes.map((_, i) =>
    between(left, RATE, i * NOTE_SECONDS, i * NOTE_SECONDS + HEARD_SECONDS),
  );
}

const loudness = (note) => lufs({ left: note, right: note, sampleRate: RATE });

function trebleShareDb(note) {
  const heard = spectrum(note, RATE, { window: (position) => 1 - position ** 2, padding: 1 });
  return powerDb(bandPower(heard, 2000, RATE / 2) / bandPower(heard, 0, RATE / 2));
}

/** How much less treble, for its level, each note has when it is played the second way. */
async function darkeningsDb(sound, midis, ways) {
  const [first, second] = [[], []];
  for (const [i, notes] of [first, second].entries()) {
    notes.push(
      ...(await playInTurn(
        sound,
        midis.map((midi) => [midi, ways[i]]),
      )),
    );
  }
  return first.map((note, i) => trebleShareDb(note) - trebleShareDb(second[i]));
}

for (const sound of SOUNDS) {
  test(`the same ${sound} note twice is another pluck, as loud`, async (t) => {
    const notes = await playInTurn(
      sound,
      ALL_MIDIS.flatMap((midi) => range(2).map(() => [midi, { strength: 0.8 }])),
    );
    const pairs = ALL_MIDIS.map((_, i) => notes.slice(2 * i, 2 * i + 2));
    const likeness = pairs.map(([a, b]) => Math.abs(correlation(a, b)));
    const stepsDb = pairs.map(([a, b]) => Math.abs(loudness(a) - loudness(b)));
    assertWithin(t, "highest correlation", Math.max(...likeness), 0, 0.9);
    assertWithin(t, "largest step, dB", Math.max(...stepsDb), 0, 1.5);
  });

  test(`the softest ${sound} pluck has 4 dB less treble than the hardest`, async (t) => {
    const darker = await darkeningsDb(sound, GUITAR_MIDIS, [{ strength: 1 }, { strength: 0.5 }]);
    assertWithin(t, "least, dB", Math.min(...darker), 4, 12);
  });

  test(`the softest ${sound} pluck is 6 dB quieter, give or take 3, at every pitch`, async (t) => {
    const play = (way) =>
      playInTurn(
        sound,
        ALL_MIDIS.map((midi) => [midi, way]),
      );
    const [hard, soft] = [
      await play({ fretFromCapo: 13 }),
      await play({ fretFromCapo: 13, strength: 0.5 }),
    ];
    const fallsDb = hard.map((note, i) => loudness(note) - loudness(soft[i]));
    assertWithin(t, "least, dB", Math.min(...fallsDb), 3, 9);
    assertWithin(t, "most, dB", Math.max(...fallsDb), 3, 9);
    assertWithin(t, "highest peak", Math.max(...[...hard, ...soft].map(peak)), 0.4, 0.8);
  });

  test(`one ${sound} pitch is darker on the next lower string`, async (t) => {
    for (const frets of [
      [0, 4],
      [0, 5],
      [5, 10],
      [8, 13],
    ]) {
      const ways = frets.map((fret) => ({ fretFromCapo: fret, strength: 0.8 }));
      const darker = await darkeningsDb(sound, [45, 50, 55, 59, 64, 69, 72], ways);
      assertWithin(t, `frets ${frets.join(" and ")}, least, dB`, Math.min(...darker), 1, 3);
    }
  });

  test(`two ${sound} strings in unison, 0 to 20 ms apart, keep their fundamental`, async (t) => {
    const gapsMs = range(0, 81).map((step) => step / 4);
    let worst = Infinity;
    for (const midi of [45, 64, 69, 76]) {
      const seconds = (gapsMs.length + 1) * NOTE_SECONDS;
      const { left } = await perform({ seconds, sound }, (engine, at) => {
        for (const [i, gapMs] of [undefined, ...gapsMs].entries()) {
          at(i * NOTE_SECONDS, () => engine.noteOn(0, midi, { strength: 0.8 }));
          at(i * NOTE_SECONDS + HEARD_SECONDS, () => engine.releaseAll());
          if (gapMs === undefined) continue;
          // Some come as a touch does, between blocks; the others are timed to the frame.
          const second = i * NOTE_SECONDS + gapMs / 1000;
          const options = { strength: 0.8, at: second };
          at(i % 4 ? i * NOTE_SECONDS : second, () => engine.noteOn(1, midi, options));
        }
      });
      const [alone, ...pairs] = range(gapsMs.length + 1).map((i) => {
        const heard = between(
          left,
          RATE,
          i * NOTE_SECONDS + 0.05,
          i * NOTE_SECONDS + HEARD_SECONDS,
        );
        const hz = frequencyHz(midi);
        return powerDb(bandPower(spectrum(heard, RATE, { padding: 1 }), hz - 5, hz + 5));
      });
      worst = Math.min(worst, Math.min(...pairs) - alone);
    }
    assertWithin(t, "weakest, dB of one string's", worst, -3, 6);
  });
}

test("no pluck starts later for being soft, high up the neck or repeated", async () => {
  const ways = [{}, { strength: 0.5 }, { fretFromCapo: 13 }, { strength: 0.5, fretFromCapo: 13 }];
  const notes = await playInTurn(
    "electric",
    ways.map((way) => [64, way]),
  );
  for (const note of notes) assert.ok(peak(between(note, RATE, 0, 0.001)) > peak(note) / 10);
});

test("a note that was made ready sounds just as one that was not", async () => {
  const play = (anticipated) =>
    perform({ seconds: 1 }, (engine, at) => {
      for (const [i, midi] of [52, 52, 53, 64].entries()) {
        if (anticipated) at(0.2 * i, () => engine.player.anticipate(0, anticipated[i]));
        at(0.2 * i + 0.1, () => engine.noteOn(0, midi, { strength: 0.7, fretFromCapo: 3 }));
      }
    });
  const { left } = await play();
  assert.ok(peak(left) > 0.1);
  // The third is near enough for its sample, and the fourth is wrong.
  assert.equal(peak(difference((await play([52, 52, 54, 70])).left, left)), 0);
});
