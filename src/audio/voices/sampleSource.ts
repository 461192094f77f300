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
import { BEND_TIME_CONSTANT, type Glide } from "./pitchCurve";

export const GLIDE_TIME_CONSTANT = 0.004;
const SETTLE_SECONDS = 10 * GLIDE_TIME_CONSTANT;
/** A rate of exactly 1 is not resampled: phones click on reaching it, and Firefox on leaving it. */
const LEAST_CENTS = 0.001;

interface Start {
  at: number;
  /** Seconds into the sample. */
  position: number;
  glides: Glide[];
  gain: number;
}

/** One playing of one sample: a buffer source and its gain. Until it starts it costs no CPU. */
export class SampleSource {
  /** A planned glide would undo a later `setGain`, with a click. */
  hasGlide = false;
  private readonly source: AudioBufferSourceNode;
  private readonly level: GainNode;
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

  start(output: AudioNode, { at, position, glides, gain }: Start): void {
    this.plan(glides, 0);
    this.setGain(gain);
    this.level.connect(output);
    this.source.start(at, position);
  }

  /** Replaces the plan. After a stall many arrive together, and phones keep only 64 events. */
  tune(glides: Glide[], now: number): void {
    this.source.detune.cancelScheduledValues(now);
    this.plan(glides, now);
  }

  /** For a source that has not sounded yet. */
  setGain(gain: number): void {
    this.level.gain.setValueAtTime(gain, 0);
  }

  glideTo(gain: number, at: number): void {
    this.hasGlide = true;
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

  private plan(glides: Glide[], now: number): void {
    const { detune } = this.source;
    const [first] = glides;
    detune.setValueAtTime(this.shiftTo(first.fromCents, first.toCents), now);
    if (glides.length === 1 && first.fromCents === first.toCents) return;
    for (const { at, fromCents, toCents } of glides) {
      detune.setTargetAtTime(this.shiftTo(toCents, fromCents), at, BEND_TIME_CONSTANT);
    }
  }

  /** At the sample's own pitch, a glide's end keeps to the side of its other end. */
  private shiftTo(cents: number, otherEndCents: number): number {
    const rootCents = 100 * this.sample.root;
    if (Math.abs(cents - rootCents) >= LEAST_CENTS) return cents - rootCents;
    return otherEndCents < rootCents ? -LEAST_CENTS : LEAST_CENTS;
  }

  /** Drops what was planned for later: the phone engine would start it from a stale value. */
  private approach(gain: number, at: number, timeConstant: number): void {
    if (at <= this.plannedUntil) this.level.gain.cancelScheduledValues(at);
    this.level.gain.setTargetAtTime(gain, at, timeConstant);
    this.plannedUntil = at;
  }
}
