// Integrated loudness, after ITU-R BS.1770-4.
import { mean, range } from "es-toolkit";
import type { Recording } from "./phone-engine/render";
import { between, biquad, powerDb, rms } from "./signal";

/** The standard gives its two filters for this rate. */
const SAMPLE_RATE = 48000;
const K_WEIGHTING = [
  {
    forward: [1.53512485958697, -2.69169618940638, 1.19839281085285],
    back: [-1.69065929318241, 0.73248077421585],
  },
  { forward: [1, -2, 1], back: [-1.99004745483398, 0.99007225036621] },
];
const BLOCK = { seconds: 0.4, everySeconds: 0.1 };
const GATE = { absoluteLufs: -70, relativeDb: -10 };

const toLufs = (power: number): number => powerDb(power) - 0.691;

/** The gated loudness of both channels, in LUFS; -Infinity for silence. */
export function lufs({ left, right, sampleRate }: Recording): number {
  if (sampleRate !== SAMPLE_RATE) throw new RangeError(`Loudness needs ${SAMPLE_RATE} Hz`);
  const sides = [left, right].map((side) => K_WEIGHTING.reduce(biquad, side));
  const lastStart = left.length / sampleRate - BLOCK.seconds;
  if (lastStart < 0) throw new RangeError(`Loudness needs ${BLOCK.seconds} s of sound`);
  const audible = range(Math.floor(lastStart / BLOCK.everySeconds) + 1)
    .map((block) => block * BLOCK.everySeconds)
    .map((from) => sides.map((side) => rms(between(side, sampleRate, from, from + BLOCK.seconds))))
    .map(([leftRms, rightRms]) => leftRms ** 2 + rightRms ** 2)
    .filter((power) => toLufs(power) > GATE.absoluteLufs);
  if (audible.length === 0) return -Infinity;
  const gate = toLufs(mean(audible)) + GATE.relativeDb;
  return toLufs(mean(audible.filter((power) => toLufs(power) > gate)));
}
