// Real notes decay, so steady sines cannot tell whether the fuzz bites.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range, sumBy } from "es-toolkit";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { RING_SECONDS, SOUNDS } from "@/lib/instrument/sounds";
import { TAP_STRENGTH } from "@/lib/playing/playedString";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { perform } from "../support/phone-engine/perform";
import {
  bandPower,
  between,
  decibels,
  highPass,
  peak,
  powerDb,
  rms,
  spectrum,
} from "../support/signal";
import { RATE, SILENT_DB } from "./support/effects";

const NECK = STANDARD_GUITAR.tuning.flatMap((open) =>
  [0, 3, 5, 7, 10, 13].map((fret) => ({ midi: open + fret, fret })),
);
const [LOW, MIDDLE, HIGH] = [NECK[0], NECK[21], NECK.at(-1)];

async function tap(
  { midi, fret },
  { sound, seconds, fuzzDrive = 100 },
  more = (_engine, _at) => {},
) {
  const effects = { fuzzOn: true, fuzzDrive };
  const { left } = await perform({ seconds, sound, effects }, (engine, at) => {
    engine.noteOn(0, midi, { fretFromCapo: fret, strength: TAP_STRENGTH });
    more(engine, at);
  });
  return left;
}

const windowAt = (heard, from) => between(heard, RATE, from, from + 0.08);
const levelDb = (heard, from) => decibels(rms(windowAt(heard, from)));
const peakDb = (heard, from, to) => decibels(peak(between(heard, RATE, from, to)));

/** Harmonics 3 to 14 against 1 to 14. A square wave has -7 dB. */
function shareDb(heard, from, { midi }) {
  const [bins, hz] = [spectrum(windowAt(heard, from), RATE), frequencyHz(midi)];
  return powerDb(bandPower(bins, 2.5 * hz, 14.5 * hz) / bandPower(bins, 0.5 * hz, 14.5 * hz));
}

/** In dBFS, from the half of the spectrum that lies furthest from the harmonics. */
function hissDb(heard, from, midi) {
  const [bins, hz] = [spectrum(windowAt(heard, from), RATE), frequencyHz(midi)];
  const noise = sumBy(range(14), (n) => 2 * bandPower(bins, (n + 0.25) * hz, (n + 0.75) * hz));
  return noise ? levelDb(heard, from) + powerDb(noise / bandPower(bins, 0, RATE)) : -Infinity;
}

/** How far the peaks of the whole, and of the highs, rise after a moment above those before it. */
const risesDb = (heard, moment) =>
  [heard, highPass(heard, RATE, 4000)].map(
    (band) => peakDb(band, moment, Infinity) - peakDb(band, moment - 0.2, moment),
  );

const ENDINGS = {
  lift: { seconds: 0.3, act: (engine) => engine.noteOff(0) },
  mute: { seconds: 0.08, act: (engine) => engine.player.mute(0) },
  steal: {
    seconds: 0.04,
    act: (engine) => range(16).forEach((i) => engine.noteOn(1 + (i % 5), 60, { strength: 0 })),
  },
};

for (const sound of SOUNDS) {
  const ring = RING_SECONDS[sound];

  test(`at the default drive every ${sound} note is still distorted after 0.5 s`, async (t) => {
    const setup = { sound, seconds: 0.6, fuzzDrive: DEFAULT_EFFECTS.fuzzDrive };
    const shares = [];
    for (const note of NECK) shares.push(shareDb(await tap(note, setup), 0.5, note));
    assertWithin(t, "lowest share, dB", Math.min(...shares), -12, 0);
  });

  test(`from a light crunch, each quarter of the drive clips ${sound} notes for longer`, async (t) => {
    for (const note of [MIDDLE, HIGH]) {
      const lengths = [];
      for (const fuzzDrive of [0, 25, 50, 75, 100]) {
        const heard = await tap(note, { sound, seconds: ring, fuzzDrive });
        const hasFallen = (step) => levelDb(heard, step / 50) < levelDb(heard, 0) - 3;
        lengths.push(range(50 * ring).find(hasFallen) / 50);
        if (fuzzDrive === 0 && note === HIGH) assert.ok(shareDb(heard, 0.1, note) < -12);
      }
      t.diagnostic(`MIDI ${note.midi} is within 3 dB for ${lengths.join(", ")} s`);
      assert.ok(lengths.slice(1).every((seconds, before) => seconds >= lengths[before] + 0.2));
    }
  });

  for (const [name, { seconds, act }] of Object.entries(ENDINGS)) {
    test(`at full drive a ${name} fades ${sound} notes out, into silence`, async (t) => {
      for (const note of [LOW, MIDDLE, HIGH]) {
        const heard = await tap(note, { sound, seconds: 1 }, (engine, at) =>
          at(0.4, () => act(engine)),
        );
        const end = 0.4 + seconds;
        assertWithin(t, "swell or click, dB", Math.max(...risesDb(heard, 0.4)), -Infinity, 1);
        // The filter against DC settles for a little longer, far below any note.
        const cutOffDb = peakDb(highPass(heard, RATE, 400), end - 0.003, Infinity);
        assertWithin(t, "as the sample stops, dBFS", cutOffDb, -Infinity, -70);
        assert.ok(peakDb(heard, end + 0.1, Infinity) < SILENT_DB);
      }
    });
  }

  test(`at full drive ${sound} notes die away with no hiss or swell, also after a late slide`, async (t) => {
    const [hisses, swells] = [[], []];
    for (const [midi, to] of [
      [64, 64],
      [77, 77],
      [59, 72],
      [64, 77],
      [77, 64],
    ]) {
      for (const slidAt of [ring - 2, ring - 1]) {
        const heard = await tap({ midi }, { sound, seconds: ring + 0.2 }, (engine, at) =>
          at(slidAt, () => engine.player.retune(0, to)),
        );
        const times = range(10 * slidAt - 1, 10 * ring).map((tenth) => tenth / 10);
        hisses.push(...times.slice(2).map((time) => hissDb(heard, time, to)));
        swells.push(
          ...times.slice(1).map((time) => levelDb(heard, time) - levelDb(heard, times[0])),
        );
        assert.ok(peakDb(heard, ring - 0.003, Infinity) < SILENT_DB);
      }
    }
    assertWithin(t, "hiss, dBFS", Math.max(...hisses), -Infinity, -52);
    assertWithin(t, "swell, dB", Math.max(...swells), -Infinity, 1);
  });

  test(`switching full drive on or off under a ringing ${sound} note neither swells nor clicks`, async (t) => {
    for (const note of [LOW, MIDDLE, HIGH]) {
      const setup = { sound, seconds: 1.2 };
      const steady = await tap(note, setup);
      const switched = await tap(note, setup, (engine, at) => {
        for (const [seconds, fuzzOn] of [
          [0.4, false],
          [0.8, true],
        ]) {
          at(seconds, () => engine.setEffects({ ...DEFAULT_EFFECTS, fuzzDrive: 100, fuzzOn }));
        }
      });
      assert.ok(levelDb(switched, 0.7) < levelDb(steady, 0.7) - 3);
      assertWithin(t, "swell or click, dB", Math.max(...risesDb(switched, 0.4)), -Infinity, 1);
    }
  });
}

test("at full drive every electric note stays square and level for 2 s", async (t) => {
  const [shares, changes] = [[], []];
  for (const note of NECK) {
    const heard = await tap(note, { sound: "electric", seconds: 2.1 });
    for (const time of [0, 0.5, 1, 1.5, 2]) {
      shares.push(shareDb(heard, time, note));
      changes.push(levelDb(heard, time) - levelDb(heard, 0));
    }
  }
  assertWithin(t, "lowest share, dB", Math.min(...shares), -12, 0);
  assertWithin(t, "largest change of level, dB", peak(changes), 0, 3);
});
