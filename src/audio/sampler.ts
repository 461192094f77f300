import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioNode,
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

/** Plays samples into a bus, each shifted to its note's pitch. */
export class Sampler {
  private readonly unended = new Set<AudioBufferSourceNode>();

  constructor(private readonly bus: AudioNode) {}

  play(buffer: AudioBuffer, note: Note, at: number): Playback {
    const { context } = this.bus;
    const onset = note.legato ? ONSETS.legato : ONSETS.pluck;
    const start = at + onset.delay;
    const source = context.createBufferSource();
    const level = new GainNode(context, { gain: 0, channelCount: 1 });
    source.buffer = buffer;
    const retune = ({ midi, bendCents = 0 }: Note): void => {
      source.detune.value = (midi - sampleRootFor(note.midi)) * 100 + bendCents;
    };
    retune(note);
    level.gain.setTargetAtTime(note.strength, start, onset.timeConstant);
    // Ends the curve, which the phone engine would otherwise compute for the whole note.
    const settled = start + SETTLE_TIME_CONSTANTS * onset.timeConstant;
    level.gain.setValueAtTime(note.strength, settled);
    source.connect(level).connect(this.bus);
    source.start(start, onset.skip);

    this.unended.add(source);
    // In this order and no earlier, or the phone engine keeps its copy of the sample.
    source.onEnded = () => {
      source.onEnded = null;
      this.unended.delete(source);
      if (context.state !== "running") return;
      source.disconnect();
      level.disconnect();
      source.buffer = null;
    };

    return {
      retune,
      fade(from, { timeConstant, seconds }) {
        const fadeStart = from + LEAD_SECONDS;
        level.gain.cancelScheduledValues(fadeStart);
        level.gain.setTargetAtTime(0, fadeStart, timeConstant);
        source.stop(from + seconds);
      },
      cancel: () => source.stop(),
    };
  }

  /** On phones a listener that never fires would keep a closed context and its threads for good. */
  dropListeners(): void {
    for (const source of this.unended) source.onEnded = null;
  }
}
