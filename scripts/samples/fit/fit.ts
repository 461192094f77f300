// Fits voicings.json to the reference figures. With `--cross-validate <sound>` it writes nothing,
// and reports each recorded note's distance from a sample that was fitted without it.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { mapValues, mean, without } from "es-toolkit";
import { z } from "zod";

import { sampleRootFor } from "../../../src/audio/samples/sampleRoots";
import { type Sound, SOUNDS } from "../../../src/lib/instrument/sounds";
import { timbreDistanceDb } from "../../../tests/support/timbre/distance";
import { REFERENCE_GUITARS, type ReferenceNote } from "../../../tests/support/timbre/reference";
import { makeSample } from "../sample";
import type { Voicing } from "../voicing";
import { errorsDb } from "./errors";
import { minimizeErrors } from "./leastSquares";
import { playedAt } from "./playback";
import { PARAMETER_COUNT, voicingAt } from "./priors";

function fitVoicing(sound: Sound, references: ReferenceNote[]): Voicing {
  const errorsAt = (point: number[]): number[] =>
    references.flatMap((reference) => errorsDb(sound, voicingAt(sound, point), reference));
  const voicing = voicingAt(sound, minimizeErrors(errorsAt, PARAMETER_COUNT));
  return mapValues(voicing, (value) => Number(value.toPrecision(3)));
}

/** Prints the distance at each recorded note, of the voicing given for it. */
function report(sound: Sound, voicingFor: (reference: ReferenceNote) => Voicing): void {
  const distancesDb = REFERENCE_GUITARS[sound].notes.map((reference) => {
    const sample = makeSample(sound, voicingFor(reference), sampleRootFor(reference.midi));
    return timbreDistanceDb(playedAt(reference.midi, sample), reference);
  });
  const each = distancesDb.map((db) => db.toFixed(1)).join(" ");
  console.log(`${sound}: mean ${mean(distancesDb).toFixed(2)} dB; from the lowest note: ${each}`);
}

function crossValidate(sound: Sound): void {
  report(sound, (leftOut) => fitVoicing(sound, without(REFERENCE_GUITARS[sound].notes, leftOut)));
}

function fitAll(): void {
  const voicings = SOUNDS.map((sound) => {
    const voicing = fitVoicing(sound, REFERENCE_GUITARS[sound].notes);
    report(sound, () => voicing);
    return [sound, voicing];
  });
  const json = JSON.stringify(Object.fromEntries(voicings), null, 2);
  writeFileSync(path.join(__dirname, "../voicings.json"), `${json}\n`);
}

const { values: flags } = parseArgs({ options: { "cross-validate": { type: "string" } } });
const soundToValidate = flags["cross-validate"];
if (soundToValidate === undefined) fitAll();
else crossValidate(z.enum(SOUNDS).parse(soundToValidate));
