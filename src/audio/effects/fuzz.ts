import { alongSlider, type CreateEffect } from "./effect";
import { Fader } from "./fader";
import { createFilter, createShaper } from "./nodes";

/** Into tanh. The lowest just rounds off the hardest pluck; the highest squares its whole ring. */
const GAIN = { lowest: 5.5, highest: 48 };
/** tanh is flat from here on. */
const RANGE = 8;
/** Clipping makes notes and chords equally loud, so it is set for the hardest clean power chords. */
const CLIPPED_LEVEL = 0.222;
/** A chord that is less than square needs more, by this much over the gain. */
const LIGHT_DRIVE_LIFT = 0.65;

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
      level.set(isOn ? CLIPPED_LEVEL + LIGHT_DRIVE_LIFT / gain : 0, moment);
    },
  };
};
