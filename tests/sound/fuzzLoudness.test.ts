import { test } from "node:test";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { perform } from "../support/phone-engine/perform";
import { decibels, rms } from "../support/signal";
import { DRIVES, fuzz, playWith } from "./support/effects";

const { tuning } = STANDARD_GUITAR;
const RIFF_FRETS = [0, 0, 3, 5, 0, 3, 6, 5];

/** Root, fifth and octave, or the first `strings` of them, from the string `lowest` up. */
function riff({ lowest, strings, strength, beat, held = beat }) {
  const play = (engine, at) =>
    RIFF_FRETS.forEach((root, index) =>
      [root, root + 2, root + 2].slice(0, strings).forEach((fret, order) => {
        const string = lowest + order;
        at(index * beat + order * 0.008, () =>
          engine.noteOn(string, tuning[string] + fret, { fretFromCapo: fret, strength }),
        );
        if (held < beat) at(index * beat + held, () => engine.noteOff(string));
      }),
    );
  return { seconds: RIFF_FRETS.length * beat, play };
}

const RIFFS = [
  riff({ lowest: 0, strings: 3, strength: 1, beat: 0.25 }),
  riff({ lowest: 1, strings: 3, strength: 1, beat: 0.125 }),
  riff({ lowest: 1, strings: 3, strength: 0.8, beat: 0.5 }),
  riff({ lowest: 0, strings: 2, strength: 0.8, beat: 0.4, held: 0.2 }),
  riff({ lowest: 0, strings: 2, strength: 0.5, beat: 0.5 }),
];
const MELODIES = [0, 3, 5].map((lowest) => riff({ lowest, strings: 1, strength: 0.8, beat: 0.4 }));

/** The loudness of each piece: clean, and at each drive. */
async function measure(sound, pieces) {
  const measured = [];
  for (const { seconds, play } of pieces) {
    const hear = async (effects) => lufs(await perform({ seconds, sound, effects }, play));
    const clean = await hear({});
    for (const fuzzDrive of DRIVES) {
      const fuzzed = await hear(fuzz(fuzzDrive));
      measured.push({ fuzzed, gain: fuzzed - clean });
    }
  }
  return measured;
}

for (const sound of SOUNDS) {
  for (const [name, pieces, mostGain] of [
    ["power chords are at -17 LUFS or louder, and never quieter than clean", RIFFS, 10],
    ["single notes are no louder than hard chords", MELODIES, 8],
  ]) {
    test(`with fuzz, ${sound} ${name}`, async (t) => {
      const measured = await measure(sound, pieces);
      assertAllWithin(
        t,
        "LUFS",
        measured.map(({ fuzzed }) => fuzzed),
        -17,
        -10,
      );
      assertAllWithin(
        t,
        "dB over clean",
        measured.map(({ gain }) => gain),
        0,
        mostGain,
      );
    });
  }
}

for (const sound of SOUNDS) {
  test(`with fuzz, ${sound} notes from MIDI 28 to 101 are at most 6 dB over clean, and even once square`, async (t) => {
    const levelsDb = async (effects) => {
      const levels = [];
      for (const midi of [28, 40, 52, 64, 76, 88, 101]) {
        const { left } = await playWith({ seconds: 0.5, sound, midis: [midi], effects });
        levels.push(decibels(rms(left)));
      }
      return levels;
    };
    const clean = await levelsDb({});
    const [gains, spreads] = [[], []];
    for (const fuzzDrive of DRIVES) {
      const fuzzed = await levelsDb(fuzz(fuzzDrive));
      gains.push(...fuzzed.map((db, note) => db - clean[note]));
      if (fuzzDrive >= 50) spreads.push(Math.max(...fuzzed) - Math.min(...fuzzed));
    }
    assertAllWithin(t, "dB over clean", gains, -1, 6);
    assertWithin(t, "loudest against quietest, dB", Math.max(...spreads), 0, 3);
  });
}
