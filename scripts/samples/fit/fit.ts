// Fits voicings.json to the reference figures. With `--cross-validate <sound>` it writes nothing,
// and reports the distance at notes that were left out of the fit.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { mapValues, mean, partition, range } from "es-toolkit";
import { z } from "zod";

import { type Sound, SOUNDS } from "../../../src/lib/sounds";
import { timbreDistanceDb } from "../../../tools/timbre/distance";
import { REFERENCE_GUITARS, type ReferenceNote } from "../../../tools/timbre/reference";
import { synthesizePluck } from "../pluck";
import type { Voicing } from "../voicing";
import { errorsDb } from "./errors";
import { minimizeErrors } from "./leastSquares";
import { PARAMETER_COUNT, voicingAt } from "./priors";

const MEASURED_SECONDS = 2.55;
const FOLDS = 5;

function fitVoicing(sound: Sound, references: ReferenceNote[]): Voicing {
  const errorsAt = (point: number[]): number[] =>
    references.flatMap((reference) =>
      errorsDb({ sound, voicing: voicingAt(point), midi: reference.midi, take: 0 }, reference),
    );
  const voicing = voicingAt(minimizeErrors(errorsAt, PARAMETER_COUNT));
  return mapValues(voicing, (value) => Number(value.toPrecision(3)));
}

function report(sound: Sound, distancesDb: number[]): void {
  const [meanDb, worstDb] = [mean(distancesDb), Math.max(...distancesDb)];
  console.log(`${sound}: mean ${meanDb.toFixed(2)} dB, worst ${worstDb.toFixed(2)} dB`);
}

function distancesDb(sound: Sound, voicing: Voicing, references: ReferenceNote[]): number[] {
  return references.map((reference) => {
    const note = synthesizePluck(
      { sound, voicing, midi: reference.midi, take: 0 },
      MEASURED_SECONDS,
    );
    return timbreDistanceDb(note, reference);
  });
}

function crossValidate(sound: Sound): void {
  const { notes } = REFERENCE_GUITARS[sound];
  const leftOutDistancesDb = range(FOLDS).flatMap((fold) => {
    const [leftOut, kept] = partition(notes, (note) => notes.indexOf(note) % FOLDS === fold);
    return distancesDb(sound, fitVoicing(sound, kept), leftOut);
  });
  report(sound, leftOutDistancesDb);
}

function fitAll(): void {
  const voicings = SOUNDS.map((sound) => {
    const { notes } = REFERENCE_GUITARS[sound];
    const voicing = fitVoicing(sound, notes);
    report(sound, distancesDb(sound, voicing, notes));
    return [sound, voicing];
  });
  const json = JSON.stringify(Object.fromEntries(voicings), null, 2);
  writeFileSync(path.join(__dirname, "../voicings.json"), `${json}\n`);
}

const { values: flags } = parseArgs({ options: { "cross-validate": { type: "string" } } });
const soundToValidate = flags["cross-validate"];
if (soundToValidate === undefined) fitAll();
else crossValidate(z.enum(SOUNDS).parse(soundToValidate));
