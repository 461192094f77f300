// Listen has a fuzz of its own.
import { test } from "node:test";
import { range } from "es-toolkit";
import { melodyLift } from "@/audio/effects/fuzz";
import { PARTS } from "@/audio/parts";
import { PRESETS, STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { listenRoute } from "@/lib/playing/listenRoute";
import { TAP_STRENGTH } from "@/lib/playing/playedString";
import { findOverlay } from "@/lib/theory/overlay";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { sines } from "../support/phone-engine/sines";
import { between, decibels, difference, peak } from "../support/signal";
import { listen, PENTATONIC, restDb, together } from "./support/band";
import { DRIVES, fuzz, playWith, RATE, ROOT } from "./support/effects";

const BALALAIKA = PRESETS.find(({ name }) => name === "Balalaika");

/** String 1, fret 8. Listen's third beat comes 0.3 s later, and it reaches this pitch after 5 s. */
const holdNote = (engine, at) =>
  at(0.76, () => engine.noteOn(5, 72, { fretFromCapo: 8, strength: TAP_STRENGTH }));

for (const sound of SOUNDS) {
  test(`a fuzzed ${sound} note over Listen is the sum of both, with nothing lost or added`, async (t) => {
    for (const fuzzDrive of [0, 50, 100]) {
      const setup = { seconds: 4, sound, effects: fuzz(fuzzDrive) };
      const both = await together(setup, holdNote, listen(PENTATONIC));
      const parts = [await together(setup, holdNote), await together(setup, listen(PENTATONIC))];
      assertWithin(t, `drive ${fuzzDrive}, dB`, restDb(both, ...parts), -Infinity, -60);
    }
  });

  test(`${sound} Listen is as loud with fuzz as without, at every drive`, async (t) => {
    const changes = [];
    // Fuzz adds the least to low notes that ring on, and the most to high ones that do not.
    for (const [overlay, instrument] of [
      [findOverlay("chord", 5, "major"), STANDARD_GUITAR],
      [PENTATONIC, STANDARD_GUITAR],
      [findOverlay("scale", 0, "major"), BALALAIKA],
    ]) {
      const seconds = listenRoute(instrument, overlay).length / 2 + 1;
      const hear = async (effects) =>
        lufs(await together({ seconds, sound, effects }, listen(overlay, instrument)));
      const clean = await hear({});
      for (const fuzzDrive of DRIVES) changes.push((await hear(fuzz(fuzzDrive))) - clean);
    }
    assertAllWithin(t, "LU over clean", changes, -2, 2);
  });
}

const CLEAN = { fuzzOn: false };

/** Listen's note at `time`, and before it a short one at each of the `earlier` times. */
async function noteAt(time, { effects, changes = [], earlier = [], staleSeconds = 0 }) {
  const setup = { seconds: time + 0.2, chord: [], samples: sines, effects, staleSeconds };
  const { left } = await playWith(setup, changes, (engine, at) => {
    for (const start of earlier) {
      at(start, () => engine.listen.noteOn(0, ROOT));
      at(start + 0.1, () => engine.listen.releaseAll());
    }
    at(time, () => engine.listen.noteOn(0, ROOT));
  });
  return between(left, RATE, time, time + 0.2);
}

/** The same note from the player, whose lane is always open, at Listen's level. */
async function expectedNote(effects) {
  const { left } = await playWith({ seconds: 0.2, samples: sines, effects });
  const trim = effects.fuzzOn ? melodyLift(effects.fuzzDrive) ** PARTS.listen.fuzzTrim : 1;
  return left.map((sample) => trim * sample);
}

const errorDb = (heard, expected) => decibels(peak(difference(heard, expected)) / peak(expected));

for (const [name, before, after] of [
  ["fuzz came on", CLEAN, fuzz(80)],
  ["fuzz went off", fuzz(80), CLEAN],
  ["the drive moved", fuzz(0), fuzz(80)],
]) {
  test(`Listen's first note is right at once, if ${name} while it was off`, async (t) => {
    const expected = await expectedNote(after);
    // More changes than a parameter can queue while it is not rendered.
    const changes = [...range(200).map((i) => [2 + i / 40, fuzz(i % 100)]), [7.97, after]];
    for (const earlier of [[], [0]]) {
      const heard = await noteAt(8, { effects: before, changes, earlier });
      assertWithin(t, "dB", errorDb(heard, expected), -Infinity, -80);
    }
  });
}

test("Listen's note is whole at any moment while its lane closes", async (t) => {
  const errors = [];
  for (const effects of [CLEAN, fuzz(80)]) {
    const expected = await expectedNote(effects);
    for (const staleSeconds of [0, 0.02]) {
      // It starts to fade at 0.5 s, and is disconnected at 2.7 s.
      for (const time of [...range(496, 600, 8), ...range(2688, 2736, 16)].map((ms) => ms / 1000)) {
        const heard = await noteAt(time, { effects, staleSeconds, earlier: [0] });
        errors.push(errorDb(heard, expected));
      }
    }
  }
  assertWithin(t, "dB", Math.max(...errors), -Infinity, -80);
});
