import type { BaseAudioContext, GainNode } from "react-native-audio-api";
import { blockSeconds, type Channels, createGain, LEAD_SECONDS } from "./nodes";

/** When a change is made. */
export interface Moment {
  /** Seconds on the audio clock. */
  now: number;
  /** Nothing sounds yet, so there is nothing to fade. */
  isFirst: boolean;
  /** Gains go to their level by way of a short silence. Earlier fades must have ended. */
  dips?: boolean;
}

const TIME_CONSTANT_SECONDS = 0.006;
/** This long after its start, a fade is within -72 dB of its level. */
export const FADE_SECONDS = 0.05;
const DIP_SLOPE_SECONDS = 0.01;
/** From then on a dip is silent for one block. */
export const DIP_BOTTOM_SECONDS = LEAD_SECONDS + DIP_SLOPE_SECONDS;

/** A gain that starts silent and moves without a click. */
export class Fader {
  readonly node: GainNode;
  private level = 0;
  private landsAt = Infinity;

  constructor(context: BaseAudioContext, channels?: Channels) {
    this.node = createGain(context, 0, channels);
  }

  /** Meant to be called on every update: an unchanged level costs nothing. */
  set(level: number, { now, isFirst, dips }: Moment): void {
    if (dips) {
      this.dip(level, now);
    } else if (level !== this.level) {
      this.level = level;
      if (isFirst) return this.jump(level, now);
      this.node.gain.setTargetAtTime(level, now + LEAD_SECONDS, TIME_CONSTANT_SECONDS);
      this.landsAt = now + LEAD_SECONDS + FADE_SECONDS;
    } else if (now >= this.landsAt) {
      // Phones never end a fade by themselves, and would compute its curve for every sample.
      this.node.gain.setValueAtTime(level, now + LEAD_SECONDS);
      this.landsAt = Infinity;
    }
  }

  /** The fade that closed a lane may be yet to start, and would undo this. */
  private jump(level: number, now: number): void {
    this.node.gain.cancelScheduledValues(now);
    this.node.gain.setValueAtTime(level, now);
    this.landsAt = Infinity;
  }

  /** Ramps are shorter than an approach that clicks as little, but must know where they start. */
  private dip(level: number, now: number): void {
    const { gain, context } = this.node;
    const risesAt = now + DIP_BOTTOM_SECONDS + blockSeconds(context);
    gain.setValueAtTime(this.level, now + LEAD_SECONDS);
    gain.linearRampToValueAtTime(0, now + DIP_BOTTOM_SECONDS);
    gain.linearRampToValueAtTime(0, risesAt);
    gain.linearRampToValueAtTime(level, risesAt + DIP_SLOPE_SECONDS);
    this.level = level;
    this.landsAt = Infinity;
  }
}
