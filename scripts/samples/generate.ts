// Writes every bundled sample. Needs the `flac` command.
import { execFileSync } from "node:child_process";
import { mkdirSync, statSync } from "node:fs";
import path from "node:path";

import { SAMPLE_ROOTS } from "../../src/audio/samples/sampleRoots";
import { type Sound, SOUNDS } from "../../src/lib/instrument/sounds";
import { makeSample, type SampleSet } from "./sample";
import { SAMPLE_RATE } from "./units";
import { VOICINGS } from "./voicing";

const PROJECT = path.resolve(__dirname, "../..");
const SAMPLE_FOLDER = "assets/samples";
const FLAC_OPTIONS = [
  "--silent",
  "--force",
  "--best",
  "--no-padding",
  "--no-seektable",
  "--force-raw-format",
  "--endian=little",
  "--sign=signed",
  "--channels=1",
  "--bps=16",
  `--sample-rate=${SAMPLE_RATE}`,
];

function samplePath(sound: Sound, root: number): string {
  return `${SAMPLE_FOLDER}/${sound}-${root}.flac`;
}

function writeFlac(file: string, samples: Float32Array): void {
  const pcm = Buffer.alloc(2 * samples.length);
  samples.forEach((value, frame) => pcm.writeInt16LE(Math.round(value * 2 ** 15), 2 * frame));
  const options = [...FLAC_OPTIONS, `--input-size=${pcm.length}`, `--output-name=${file}`];
  execFileSync("flac", [...options, "-"], { input: pcm });
}

mkdirSync(path.join(PROJECT, SAMPLE_FOLDER), { recursive: true });
for (const sound of SOUNDS) {
  const made: SampleSet = new Map();
  let bytes = 0;
  for (const root of SAMPLE_ROOTS) {
    const file = path.join(PROJECT, samplePath(sound, root));
    const sample = makeSample(sound, VOICINGS[sound], root, made);
    made.set(root, sample);
    writeFlac(file, sample);
    bytes += statSync(file).size;
  }
  console.log(`${sound}: ${SAMPLE_ROOTS.length} files, ${bytes} bytes`);
}
