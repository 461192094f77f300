import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioNode,
  type BaseAudioContext,
  GainNode,
} from "react-native-audio-api";
import { sampleRootFor } from "./sampleRoots";
import type { Note, Playback } from "./types";

/** The audio thread may render a block while a fade is on its way; starting it late would click. */
const LEAD_SECONDS = 0.003;

const SETTLE_TIME_CONSTANTS = 15;

const ONSETS = {
  pluck: { delay: 0, skip: 0, timeConstant: 0.0001 },
  /** Skips the sample's pick noise, and rises as the note that it replaces falls. */
  legato: { delay: LEAD_SECONDS, skip: 0.12, timeConstant: 0.006 },
};

/** Plays one sample, shifted to the note's pitch. Its source is in `unended` until it ends. */
export function playSample(
  context: BaseAudioContext,
  bus: AudioNode,
  buffer: AudioBuffer,
  note: Note,
  at: number,
  unended = new Set<AudioBufferSourceNode>(),
): Playback {
  const onset = note.legato ? ONSETS.legato : ONSETS.pluck;
  const start = at + onset.delay;
  const source = context.createBufferSource();
  const level = new GainNode(context, { gain: 0, channelCount: 1 });
  source.buffer = buffer;
  source.detune.value = (note.midi - sampleRootFor(note.midi)) * 100;
  level.gain.setTargetAtTime(note.strength, start, onset.timeConstant);
  // Ends the curve, which the phone engine would otherwise compute for the whole note.
  const settled = start + SETTLE_TIME_CONSTANTS * onset.timeConstant;
  level.gain.setValueAtTime(note.strength, settled);
  source.connect(level).connect(bus);
  source.start(start, onset.skip);

  unended.add(source);
  // In this order and no earlier, or the phone engine keeps its copy of the sample.
  source.onEnded = () => {
    source.onEnded = null;
    unended.delete(source);
    if (context.state !== "running") return;
    source.disconnect();
    level.disconnect();
    source.buffer = null;
  };

  return {
    fade(from, { timeConstant, seconds }) {
      const fadeStart = from + LEAD_SECONDS;
      level.gain.cancelScheduledValues(fadeStart);
      level.gain.setTargetAtTime(0, fadeStart, timeConstant);
      source.stop(from + seconds);
    },
    cancel: () => source.stop(),
  };
}
