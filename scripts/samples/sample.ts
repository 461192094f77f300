import { range, sortBy } from "es-toolkit";

import { CLOSING_FADE_SECONDS } from "../../src/audio/samples/sampleRoots";
import { RING_SECONDS, type Sound } from "../../src/lib/instrument/sounds";
import { between, correlation, decibels, peak } from "../../tests/support/signal";
import { attackMs } from "../../tests/support/timbre/features";
import { loudnessDb } from "../../tests/support/timbre/loudness";
import { type Pluck, synthesizePluck } from "./pluck";
import { gainOf, SAMPLE_RATE } from "./units";
import { intendedAttackMs, type Voicing } from "./voicing";

/** A sample that is shifted up runs out sooner. */
const LENGTH_PER_RING = 1.12;
/** Resampling moves a peak a little, so this leaves a margin under -12 dBFS. */
const PEAK_DBFS = -12.2;
const LOUDNESS_DBFS = -26.3;
const TAKES = 120;
const AUDITION_SECONDS = 0.4;
/** A take with twice or half the intended attack counts as badly as this much extra peak. */
const DB_PER_ATTACK_DOUBLING = 4;
/** A peak over the limit costs the note loudness, which is heard more than a low peak. */
const OVER_LIMIT_WEIGHT = 3;
/** A take that is not this near its peak this early would feel slow under the finger. */
const ONSET = { seconds: 0.0025, db: -18 };
/** Neighbours take turns at one pitch, where their waves must differ. */
const NEIGHBOUR = { semitones: 4, highestCorrelation: 0.85 };

/** Samples by their MIDI note. */
export type SampleSet = Map<number, Float32Array>;

/** Random phases decide a note's onset, attack and peak, so each take is judged on those. */
function flawsDb(pluck: Pluck): number {
  const note = synthesizePluck(pluck, AUDITION_SECONDS);
  const crestDb = decibels(peak(note.samples)) - loudnessDb(note);
  const overLimitDb = LOUDNESS_DBFS + crestDb - PEAK_DBFS;
  const attackDoublings = Math.log2(attackMs(note) / intendedAttackMs(pluck.sound, pluck.midi));
  const start = between(note.samples, SAMPLE_RATE, 0, ONSET.seconds);
  const onsetDb = decibels(peak(start) / peak(note.samples));
  return (
    Math.max(0, ONSET.db - onsetDb) +
    Math.max(-overLimitDb, OVER_LIMIT_WEIGHT * overLimitDb) +
    DB_PER_ATTACK_DOUBLING * Math.abs(attackDoublings)
  );
}

function isUnlikeNeighbours(pluck: Pluck, others: SampleSet): boolean {
  const { samples } = synthesizePluck(pluck, AUDITION_SECONDS);
  return [...others].every(([midi, other]) => {
    if (Math.abs(midi - pluck.midi) > NEIGHBOUR.semitones) return true;
    const rate = 2 ** ((pluck.midi - midi) / 12);
    const shifted = samples.map((_, frame) => other[Math.round(frame * rate)]);
    return Math.abs(correlation(samples, shifted)) <= NEIGHBOUR.highestCorrelation;
  });
}

function closingFade(framesLeft: number): number {
  const progress = Math.min(1, framesLeft / (CLOSING_FADE_SECONDS * SAMPLE_RATE));
  return 0.5 - 0.5 * Math.cos(Math.PI * progress);
}

/** The best take of a note, at the common loudness unless that would exceed the peak limit. */
export function makeSample(
  sound: Sound,
  voicing: Voicing,
  midi: number,
  others: SampleSet = new Map(),
): Float32Array {
  const takes = range(TAKES).map((take) => ({ sound, voicing, midi, take }));
  const judged = takes.map((pluck) => ({ pluck, flawsDb: flawsDb(pluck) }));
  const best = sortBy(judged, ["flawsDb"]).find(({ pluck }) => isUnlikeNeighbours(pluck, others));
  if (!best) throw new Error(`Every take of ${sound} ${midi} is too like a neighbour`);
  const note = synthesizePluck(best.pluck, RING_SECONDS[sound] * LENGTH_PER_RING);
  const gain = Math.min(
    gainOf(LOUDNESS_DBFS - loudnessDb(note)),
    gainOf(PEAK_DBFS) / peak(note.samples),
  );
  const lastFrame = note.samples.length - 1;
  return note.samples.map((value, frame) => value * gain * closingFade(lastFrame - frame));
}
