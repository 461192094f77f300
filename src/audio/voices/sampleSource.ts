import {
  type AudioBufferSourceNode,
  type AudioNode,
  type BaseAudioContext,
  GainNode,
} from "react-native-audio-api";
import { LEAD_SECONDS } from "../effects/nodes";
import type { Sample } from "../samples/sample";
import type { Fade } from "../types";
import { cancelOut } from "./cancelOut";
import { CLOSING, FADES } from "./envelope";

export const GLIDE_TIME_CONSTANT = 0.004;
const SETTLE_SECONDS = 10 * GLIDE_TIME_CONSTANT;
/** A rate of exactly 1 is not resampled: phones click on reaching it, and Firefox on leaving it. */
const LEAST_CENTS = 0.001;

interface Start {
  at: number;
  /** Seconds into the sample. */
  position: number;
  /** A MIDI note, with a bend as its fraction. */
  pitch: number;
  gain: number;
}

/** One playing of one sample: a buffer source and its gain. Until it starts it costs no CPU. */
export class SampleSource {
  /** Seconds of the sample per second. */
  rate = 1;
  private readonly source: AudioBufferSourceNode;
  private readonly level: GainNode;
  /** Its position at a known time, since neither engine tells it. */
  private mark = { at: 0, position: 0 };
  /** The time of its gain's last event. */
  private plannedUntil = -Infinity;
  private freeCut?: () => void;

  /** The costly part, in which the phone engine copies the sample. */
  constructor(
    private readonly context: BaseAudioContext,
    readonly sample: Sample,
    private readonly unended: Set<SampleSource>,
  ) {
    this.source = context.createBufferSource();
    this.level = new GainNode(context, { gain: 0, channelCount: 1 });
    this.source.buffer = sample.buffer;
    this.source.connect(this.level);
    this.source.onEnded = () => this.free();
    unended.add(this);
  }

  start(output: AudioNode, { at, position, pitch, gain }: Start): void {
    this.mark = { at, position };
    this.shiftTo(pitch, 0);
    this.setGain(gain);
    this.level.connect(output);
    this.source.start(at, position);
  }

  positionAt(time: number): number {
    return this.mark.position + (time - this.mark.at) * this.rate;
  }

  tune(pitch: number, now: number): void {
    if (now > this.mark.at) this.mark = { at: now, position: this.positionAt(now) };
    // After a stall, moves arrive together, and the phone engine would drop all beyond the 64th.
    else this.source.detune.cancelScheduledValues(now);
    this.shiftTo(pitch, now);
  }

  /** For a source that has not sounded yet. */
  setGain(gain: number): void {
    this.level.gain.setValueAtTime(gain, 0);
  }

  glideTo(gain: number, at: number): void {
    this.approach(gain, at, GLIDE_TIME_CONSTANT);
    // Ends the curve, which the phone engine would otherwise compute for the whole note.
    this.plannedUntil = at + SETTLE_SECONDS;
    this.level.gain.setValueAtTime(gain, this.plannedUntil);
  }

  /** A fade's seconds count from the touch, which may have been a lead earlier. */
  fadeOut(at: number, { timeConstant, seconds }: Fade): void {
    const end = at - LEAD_SECONDS + seconds;
    this.approach(0, at, timeConstant);
    if (timeConstant > CLOSING.timeConstant) {
      this.approach(0, end - CLOSING.seconds, CLOSING.timeConstant);
    }
    this.source.stop(end);
  }

  /** A fade with no lead, for three more nodes. */
  cut(at: number): void {
    if (this.freeCut || !this.unended.has(this)) return;
    this.freeCut = cancelOut(this.source, this.level, at);
    this.fadeOut(at + LEAD_SECONDS, FADES.steal);
  }

  cancel(): void {
    this.source.stop();
  }

  /** Once it has ended, or if it never started. Otherwise the phone engine keeps its copy. */
  free(): void {
    this.dropListener();
    if (this.context.state !== "running") return;
    this.source.disconnect();
    this.level.disconnect();
    this.freeCut?.();
    this.source.buffer = null;
  }

  /** On phones a listener that never fires would keep a closed context and its threads for good. */
  dropListener(): void {
    this.source.onEnded = null;
    this.unended.delete(this);
  }

  private shiftTo(pitch: number, now: number): void {
    let cents = 100 * (pitch - this.sample.root);
    if (Math.abs(cents) < LEAST_CENTS) cents = LEAST_CENTS;
    this.rate = 2 ** (cents / 1200);
    this.source.detune.setValueAtTime(cents, now);
  }

  /** Drops what was planned for later: the phone engine would start it from a stale value. */
  private approach(gain: number, at: number, timeConstant: number): void {
    if (at <= this.plannedUntil) this.level.gain.cancelScheduledValues(at);
    this.level.gain.setTargetAtTime(gain, at, timeConstant);
    this.plannedUntil = at;
  }
}
