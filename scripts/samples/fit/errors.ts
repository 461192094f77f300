import { groupBy, range, sumBy } from "es-toolkit";

import { sampleRootFor } from "../../../src/audio/samples/sampleRoots";
import { frequencyHz } from "../../../src/lib/theory/pitch";
import type { Sound } from "../../../src/lib/instrument/sounds";
import { hann } from "../../../tests/support/signal";
import { bandCells, bandPowers } from "../../../tests/support/timbre/distance";
import {
  CENTROID_TIMES_MS,
  centroidHz,
  pluckNoiseDb,
} from "../../../tests/support/timbre/features";
import {
  BAND_EDGES_HZ,
  type ReferenceNote,
  WINDOWS_MS,
} from "../../../tests/support/timbre/reference";
import type { Mode } from "../modes";
import { modesOf, synthesizePluck } from "../pluck";
import { gainOf } from "../units";
import type { Voicing } from "../voicing";
import { playedAt, playbackRate } from "./playback";

/** Once the noise has died away, band powers follow from the modes, far faster than by FFT. */
const RENDERED_WINDOWS = 2;
const RENDERED_SECONDS = 0.19;
const WINDOW_POINTS = range(1, 8).map((i) => ({ position: i / 8, weight: hann(i / 8) ** 2 }));
const TOTAL_WEIGHT = sumBy(WINDOW_POINTS, ({ weight }) => weight);
/** These weigh a note's few single figures against its 42 band levels. */
const PLUCK_NOISE_WEIGHT = 1.5;
const DB_PER_CENTROID_OCTAVE = 12;

function powerAt(planes: Mode[], seconds: number): number {
  let real = 0;
  let imaginary = 0;
  for (const { hz, amplitude, decayDbPerSecond } of planes) {
    const level = amplitude * gainOf(-decayDbPerSecond * seconds);
    real += level * Math.cos(2 * Math.PI * hz * seconds);
    imaginary += level * Math.sin(2 * Math.PI * hz * seconds);
  }
  return (real ** 2 + imaginary ** 2) / 2;
}

function predictedBandPowers(partials: Mode[][], [fromMs, toMs]: number[]): number[] {
  const meanPower = (planes: Mode[]): number =>
    sumBy(
      WINDOW_POINTS,
      ({ position, weight }) =>
        weight * powerAt(planes, (fromMs + position * (toMs - fromMs)) / 1000),
    ) / TOTAL_WEIGHT;
  return BAND_EDGES_HZ.slice(1).map((highHz, band) =>
    sumBy(
      partials.filter(([{ hz }]) => hz >= BAND_EDGES_HZ[band] && hz < highHz),
      meanPower,
    ),
  );
}

/** How a note played from its sample differs from a recording: band levels, brightness and noise. */
export function errorsDb(sound: Sound, voicing: Voicing, reference: ReferenceNote): number[] {
  const { midi } = reference;
  const pluck = { sound, voicing, midi: sampleRootFor(midi), take: 0 };
  const start = playedAt(midi, synthesizePluck(pluck, RENDERED_SECONDS).samples);
  const modes = modesOf(pluck).map((mode) => ({
    ...mode,
    hz: mode.hz * playbackRate(midi),
    decayDbPerSecond: mode.decayDbPerSecond * playbackRate(midi),
  }));
  // The two planes of one partial start in the same phase.
  const partials = Object.values(groupBy(modes, ({ phase }) => phase));
  const powers = WINDOWS_MS.map((windowMs, i) =>
    i < RENDERED_WINDOWS ? bandPowers(start, windowMs) : predictedBandPowers(partials, windowMs),
  );
  const centroidOctaves = CENTROID_TIMES_MS.slice(0, 2).map((ms, i) =>
    Math.log2(centroidHz(start, ms) / reference.centroidHz[i]!),
  );
  const noiseErrorDb = pluckNoiseDb(start, frequencyHz(midi)) - reference.pluckNoiseDb;
  return [
    ...bandCells(powers, reference).map(({ levelDb, referenceDb }) => levelDb - referenceDb),
    ...centroidOctaves.map((octaves) => DB_PER_CENTROID_OCTAVE * octaves),
    PLUCK_NOISE_WEIGHT * noiseErrorDb,
  ];
}
