import type { Sample } from "../samples/sample";

/** With any more, fuzz would lift a faint sample's last bits into hearing. */
const CLEAN_BOOST = 1.5;
/** For a note too young to step back. */
const MAX_BOOST = 4;
const STEP_BACK_SECONDS = 0.25;
/** Past the noise of the pick. */
const EARLIEST_STEP_BACK = 0.1;

/** A place in a sample, and the gain that it plays with there; negative if it is inverted. */
export interface Place {
  sample: Sample;
  position: number;
  gain: number;
}

/**
 * Where another sample can take over unheard: as loud, and in step, so that the two do not cancel
 * while they cross. That is near `position`, or earlier if the sample is too faint by then.
 */
export function findHandOver(from: Place, sample: Sample, position: number): Place {
  const level = Math.abs(from.gain) * from.sample.rmsAt(from.position);
  let near = position;
  let rms = sample.rmsAt(near);
  while (level > CLEAN_BOOST * rms && near - STEP_BACK_SECONDS >= EARLIEST_STEP_BACK) {
    near -= STEP_BACK_SECONDS;
    rms = sample.rmsAt(near);
  }
  const fit = sample.fit(from.sample.cycleAt(from.position), near);
  const boost = level < MAX_BOOST * rms ? level / rms : MAX_BOOST;
  return { sample, position: fit.position, gain: Math.sign(from.gain) * fit.polarity * boost };
}

/** Of the fundamental, in radians. */
export const phaseOf = ({ sample, position, gain }: Place): number =>
  sample.phaseAt(position) + (gain < 0 ? Math.PI : 0);

/**
 * Moves a hand-over on, by less than a period, to where the fundamental carries on exactly. The
 * best fit of the whole wave can turn it by any angle, and then it might cancel a unison.
 */
export function keepFundamental(from: Place, to: Place): Place {
  const cycles = (phaseOf(from) - phaseOf(to)) / (2 * Math.PI);
  return { ...to, position: to.position + (cycles - Math.floor(cycles)) / to.sample.hz };
}
