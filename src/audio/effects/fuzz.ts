import { alongSlider, type CreateEffect } from "./effect";
import { Fader } from "./fader";
import { createFilter, createShaper } from "./nodes";

/** Into tanh. The lowest just rounds off the hardest pluck; the highest squares its whole ring. */
const GAIN = { lowest: 6, highest: 100 };
/** tanh is flat from here on. */
const RANGE = 8;
/** A note of this level is as loud with fuzz as without. */
const TYPICAL_NOTE_RMS = 0.065;

/** Web Audio takes the Q of these filters in decibels. */
const FILTERS = [
  // Clipping a lopsided wave leaves DC.
  { type: "highpass", frequency: 25, Q: -3 },
  // A fourth-order Butterworth, as steep as a guitar speaker.
  { type: "lowpass", frequency: 4500, Q: -5.3 },
  { type: "lowpass", frequency: 4500, Q: 2.3 },
] as const;

export const createFuzz: CreateEffect = (context, source) => {
  const drive = new Fader(context);
  const level = new Fader(context);
  const clipped = source.connect(drive.node).connect(createShaper(context, RANGE, Math.tanh));
  FILTERS.reduce((node, filter) => node.connect(createFilter(context, filter)), clipped).connect(
    level.node,
  );

  return {
    output: level.node,
    update({ fuzzDrive }, isOn, moment) {
      const gain = alongSlider(fuzzDrive, GAIN.lowest, GAIN.highest);
      drive.set(isOn ? gain / RANGE : 0, moment);
      // Undoes the gain while the note is hardly clipped, and is its level once it is square.
      level.set(isOn ? Math.hypot(1 / gain, TYPICAL_NOTE_RMS) : 0, moment);
    },
  };
};
