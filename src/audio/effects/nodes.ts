import {
  type AudioNode,
  type BaseAudioContext,
  BiquadFilterNode,
  DelayNode,
  GainNode,
} from "react-native-audio-api";

// On phones only an "explicit" node has a buffer of its own. Any other works in its source's
// buffer, and so spoils the sound for the source's other outputs.
export const MONO = { channelCount: 1, channelCountMode: "explicit" } as const;
export const STEREO = { ...MONO, channelCount: 2 } as const;
/** Spares a copy, for a node with one output whose only source feeds nothing else. */
export const IN_LINE = { channelCount: 1, channelCountMode: "max" } as const;
export type Channels = typeof MONO | typeof STEREO | typeof IN_LINE;

export const BLOCK_FRAMES = 128;
/** The audio thread may be 20 ms ahead of the clock, and a fade that starts in its past jumps. */
export const LEAD_SECONDS = 0.022;
const CURVE_STEPS = 1024;

/** Both engines render this much at a time. */
export const blockSeconds = ({ sampleRate }: BaseAudioContext): number => BLOCK_FRAMES / sampleRate;

export const createGain = (
  context: BaseAudioContext,
  gain = 1,
  channels: Channels = MONO,
): GainNode => new GainNode(context, { ...channels, gain });

/**
 * Phones truncate a delay to whole frames and browsers interpolate. They agree on a time that is
 * past a whole frame by just more than single precision can lose.
 */
export const onWholeFrame = ({ sampleRate }: BaseAudioContext, seconds: number): number =>
  (Math.round(seconds * sampleRate) * (1 + 2e-7)) / sampleRate;

export function createDelay(
  context: BaseAudioContext,
  longestSeconds: number,
  channels: Channels = MONO,
): DelayNode {
  const delay = new DelayNode(context, {
    ...channels,
    delayTime: onWholeFrame(context, longestSeconds),
    // Phones write a whole block ahead of the delay, into a buffer of just this length.
    maxDelayTime: longestSeconds + 2 * blockSeconds(context),
  });
  // On web, `param` is the browser's own. Like a phone, it then reads the time once per block.
  const { param } = delay.delayTime as { param?: AudioParam };
  if (param) param.automationRate = "k-rate";
  return delay;
}

export const createFilter = (
  context: BaseAudioContext,
  options: ConstructorParameters<typeof BiquadFilterNode>[1],
): AudioNode => new BiquadFilterNode(context, { ...IN_LINE, ...options });

/** Applies `shape` from -range to range. Its input must come divided by `range`. */
export function createShaper(
  context: BaseAudioContext,
  range: number,
  shape: (sample: number) => number,
): AudioNode {
  const shaper = context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: CURVE_STEPS + 1 }, (_, step) =>
    shape(((2 * step) / CURVE_STEPS - 1) * range),
  );
  return shaper;
}
