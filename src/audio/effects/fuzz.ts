import type { AudioNode } from "react-native-audio-api";
import { alongSlider, type Effect, type LevelOf } from "./effect";
import { Fader } from "./fader";
import { createFilter, createShaper } from "./nodes";

/** Of all stages. The lowest rounds off the pluck; the highest keeps a note square for seconds. */
const GAIN = { lowest: 6, highest: 900 };
/** Of the second and of the third stage. The drive sets the first. */
const STAGE_GAIN = 5;
/** tanh is flat from here on. */
const RANGE = 8;
/** Clipping makes notes and chords equally loud, so it is set for the hardest clean power chords. */
const CLIPPED_LEVEL = 0.222;
/** A chord that is less than square needs more, by this much over the gain. */
const LIGHT_DRIVE_LIFT = 0.65;
/** Fitted to tapped melodies. What is missing to the highest halves with each `halvesIn` of drive. */
const MELODY_LIFT = { lowestDb: 3.3, highestDb: 7.3, halvesIn: 17 };

/**
 * The gain that fuzz adds to a melody, whose notes it brings up to the level of a chord.
 * @example melodyLift(0) // 1.46, which is 3.3 dB
 * @example melodyLift(50) // 2.18, which is 6.8 dB
 */
export function melodyLift(fuzzDrive: number): number {
  const { lowestDb, highestDb, halvesIn } = MELODY_LIFT;
  return 10 ** ((highestDb - (highestDb - lowestDb) * 0.5 ** (fuzzDrive / halvesIn)) / 20);
}

/** Three gentle clippers with a low-pass after each: one with all that gain would alias. */
export function createFuzz(source: AudioNode, levelOf: LevelOf): Effect {
  const { context } = source;
  const drive = new Fader(context);
  const level = new Fader(context);
  const clipper = (gain: number): AudioNode => createShaper(context, gain, Math.tanh);
  // Web Audio takes the Q of these filters in decibels.
  const lowPass = (frequency: number, Q = -3): AudioNode =>
    createFilter(context, { type: "lowpass", frequency, Q });
  source
    .connect(drive.node)
    .connect(clipper(RANGE))
    .connect(lowPass(3000))
    .connect(clipper(STAGE_GAIN))
    .connect(lowPass(3000))
    .connect(clipper(STAGE_GAIN))
    // A fourth-order Butterworth, as steep as a guitar speaker.
    .connect(lowPass(4500, -5.3))
    .connect(lowPass(4500, 2.3))
    // Clipping a lopsided wave leaves DC.
    .connect(createFilter(context, { type: "highpass", frequency: 25, Q: -3 }))
    .connect(level.node);

  return {
    output: level.node,
    update(settings, isOn, moment) {
      const gain = alongSlider(settings.fuzzDrive, GAIN.lowest, GAIN.highest);
      drive.set(isOn ? gain / STAGE_GAIN ** 2 / RANGE : 0, moment);
      level.set(isOn ? (CLIPPED_LEVEL + LIGHT_DRIVE_LIFT / gain) * levelOf(settings) : 0, moment);
    },
  };
}
