import { clamp, noop } from "es-toolkit";
import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import { RING_SECONDS } from "@/lib/instrument/sounds";
import { blockSeconds, LEAD_SECONDS } from "../effects/nodes";
import { FADES } from "./envelope";
import { findHandOver, keepFundamental, phaseOf } from "./handOver";
import { powerLeft } from "./headroom";
import { PitchCurve } from "./pitchCurve";
import type { Sample } from "../samples/sample";
import type { SampleBank } from "../samples/sampleBank";
import { CLOSING_FADE_SECONDS, suits } from "../samples/sampleRoots";
import { GLIDE_TIME_CONSTANT, type SampleSource } from "./sampleSource";
import { makeUpGain, trebleCutDb } from "./tone";
import type { Fade, Note, Playback } from "../types";
import { cyclesToJoin, unisonsOf } from "./unison";

/** A fast slide changes its sample this often at most. */
const REVIEW_SECONDS = 0.05;
/** A sample that will not last is replaced this long before it runs out. */
const RENEW_SECONDS = 0.3;
const CROSS_OUT: Fade = { timeConstant: GLIDE_TIME_CONSTANT, seconds: 0.08 };
/** By then the new sample has all but 2 % of the level. */
const CROSS_SECONDS = 4 * GLIDE_TIME_CONSTANT;
/** A smaller change of gain, about 0.5 dB, is not worth its events. */
const SLIGHT = 0.06;
/** Nor is a smaller change of phase. */
const SLIGHT_CYCLES = 0.01;

/** What the voices of one sampler share. */
export interface Stage {
  context: BaseAudioContext;
  samples: SampleBank;
  /** The voices of all guitars on this output. Some may have faded, or not have started. */
  neighbours(): SampledVoice[];
  createSource(sample: Sample): SampleSource;
  toneInput(cutDb: number): AudioNode;
  /** False once the graph must be left alone. */
  isOpen(): boolean;
}

export interface Pluck {
  note: Note;
  source: SampleSource;
  at: number;
  /** Its part of the headroom. */
  share: number;
  polarity: number;
  /** The most that it starts with, while the strings just before it cannot yet be turned down. */
  heldGain: number;
}

const usable = (sample: Sample): number => sample.buffer.duration - CLOSING_FADE_SECONDS;

/** One vibration of a string, from its pluck to its end, whichever samples carry it. */
export class SampledVoice implements Playback {
  note: Note;
  readonly startedAt: number;
  readonly pitch: PitchCurve;
  /** Its part of the headroom. */
  share: number;
  private source: SampleSource;
  /** Where in its sample the source would have been at the pluck. */
  private firstPosition: number;
  /** Matches the sample to the one before it, and is negative if it is inverted. */
  private match: number;
  private gain: number;
  /** What the clock read when the note was sent. */
  private readonly sentAt: number;
  private readonly cutDb: number;
  private crossing?: { source: SampleSource; until: number };
  /** The earliest one, and any that hurry it. */
  private fades: { at: number; fade: Fade }[] = [];
  private isCancelled = false;
  private isReviewDue = false;
  private reviewedAt = -Infinity;

  constructor(
    private readonly stage: Stage,
    { note, source, at, share, polarity, heldGain }: Pluck,
  ) {
    this.note = note;
    this.source = source;
    this.share = share;
    this.match = polarity;
    this.startedAt = at;
    this.pitch = new PitchCurve(note, at, blockSeconds(stage.context));
    this.sentAt = stage.context.currentTime;
    this.cutDb = trebleCutDb(note);
    this.gain = this.wantedGain();
    const gain = clamp(this.gain, -heldGain, heldGain);
    const glides = this.pitch.glidesFrom(at);
    source.start(stage.toneInput(this.cutDb), { at, position: 0, glides, gain });
    // If the driver has taken blocks since the caller read the clock, the sample starts that late.
    const missedCycles = Math.max(0, this.pitch.cyclesAt(stage.context.currentTime));
    this.firstPosition = -missedCycles / source.sample.hz;
    if (gain !== this.gain) source.glideTo(this.gain, at + LEAD_SECONDS);
    if (note.bendCents) this.reviewSoon(at);
  }

  hasFadedBy(time: number): boolean {
    return this.isCancelled || (this.fades.length > 0 && this.fades[0].at <= time);
  }

  /** As a part of a fresh pluck's. */
  powerAt(time: number): number {
    return time < this.startedAt || this.hasFadedBy(time) ? 0 : powerLeft(time - this.startedAt);
  }

  /** Roughly, for weighing it against other voices. One that is queued counts as just plucked. */
  amplitudeAt(time: number): number {
    const power = this.powerAt(Math.max(time, this.startedAt));
    return this.note.strength * this.share * Math.sqrt(power);
  }

  /** In radians: that of the steady sine which its fundamental becomes once the pitch rests. */
  restingPhaseAt(time: number): number {
    const { sample } = this.source;
    const phase = phaseOf({ sample, position: this.firstPosition, gain: this.match });
    return phase + 2 * Math.PI * this.pitch.restingCyclesAt(time);
  }

  /** Never up, so that a ringing note cannot swell. */
  turnDown(share: number, at: number): void {
    if (share >= this.share) return;
    this.share = share;
    this.updateGain(at, this.stage.context.currentTime);
  }

  retune(note: Note): void {
    const now = this.stage.context.currentTime;
    const isNewFret = note.midi !== this.note.midi;
    this.note = note;
    this.pitch.retune(note, now);
    this.tuneSources(now);
    this.updateGain(now, now);
    this.reviewSoon(now);
    if (note.vibratoCents || this.unisonsAt(now).length === 0) return;
    // Once the touch has moved all its strings: under a barre, the other one may be about to leave.
    void Promise.resolve().then(() => this.joinUnisons(isNewFret));
  }

  fade(plannedAt: number, fade: Fade): void {
    // The driver may have taken many blocks since the caller read the clock.
    const now = this.stage.context.currentTime;
    const at = Math.max(plannedAt, now);
    const from = Math.max(at, now + LEAD_SECONDS);
    this.fades = [...this.fades.filter((earlier) => earlier.at < at), { at, fade }];
    if (fade.timeConstant > CROSS_OUT.timeConstant) {
      // Fading a sample that is still rising would cut the note short.
      return this.source.fadeOut(Math.max(from, this.crossing?.until ?? 0), fade);
    }
    for (const source of this.sourcesAt(at)) {
      if (fade === FADES.steal && at < from) source.cut(at);
      else source.fadeOut(from, fade);
    }
  }

  cancel(): void {
    if (this.mayHaveBegun(this.stage.context.currentTime)) return this.fade(0, FADES.steal);
    this.isCancelled = true;
    this.source.cancel();
  }

  private mayHaveBegun(now: number): boolean {
    return now > this.sentAt && now + LEAD_SECONDS > this.startedAt;
  }

  private sourcesAt(time: number): SampleSource[] {
    const { crossing, source } = this;
    return crossing && time < crossing.until + CROSS_SECONDS ? [crossing.source, source] : [source];
  }

  private tuneSources(now: number): void {
    const glides = this.pitch.glidesFrom(now);
    for (const source of this.sourcesAt(now)) source.tune(glides, now);
  }

  private unisonsAt(now: number): SampledVoice[] {
    return unisonsOf(this, this.stage.neighbours(), now);
  }

  /**
   * A change of fret hides the short dip in which a string is inverted. In a bend that would be
   * heard, so there the string gets into step by arriving a little early or late.
   */
  private joinUnisons(isNewFret: boolean): void {
    if (!this.stage.isOpen()) return;
    const now = this.stage.context.currentTime;
    const cycles = cyclesToJoin(this.unisonsAt(now), this.restingPhaseAt(now), now);
    if (Math.abs(cycles) < SLIGHT_CYCLES) return;
    if (isNewFret) {
      this.match = -this.match;
      this.updateGain(now, now);
    } else {
      this.pitch.detour(cycles, now);
      this.tuneSources(now);
    }
  }

  private positionAt(time: number): number {
    return this.firstPosition + this.pitch.cyclesAt(time) / this.source.sample.hz;
  }

  private wantedGain(): number {
    return this.note.strength * this.share * this.match * makeUpGain(this.cutDb, this.note.midi);
  }

  private updateGain(at: number, now: number): void {
    const from = Math.max(at, now + LEAD_SECONDS);
    const gain = this.wantedGain();
    if (Math.abs(gain - this.gain) <= SLIGHT * Math.abs(gain) || this.hasFadedBy(from)) return;
    this.gain = gain;
    const canJump = at <= this.startedAt && !this.source.hasGlide && !this.mayHaveBegun(now);
    if (canJump) this.source.setGain(gain);
    else this.source.glideTo(gain, from);
    this.planFadesAgain();
  }

  private planFadesAgain(): void {
    for (const { at, fade } of this.fades) this.fade(at, fade);
  }

  /** On a timer, so that no touch waits for a sample to be copied. */
  private reviewSoon(now: number): void {
    if (this.isReviewDue || (suits(this.source.sample.root, this.note.midi) && this.lasts()))
      return;
    this.isReviewDue = true;
    const dueAt = Math.max(now, this.startedAt, this.reviewedAt + REVIEW_SECONDS);
    setTimeout(() => this.review(), (dueAt - now) * 1000);
  }

  private review(): void {
    this.isReviewDue = false;
    const { context, samples } = this.stage;
    const now = (this.reviewedAt = context.currentTime);
    const isEnding = this.hasFadedBy(now + LEAD_SECONDS) || now >= this.releaseAt();
    if (!this.stage.isOpen() || isEnding) return;
    const { sound, midi } = this.note;
    const nearest = samples.get(context, sound, midi);
    // Until it is decoded, or if it cannot be, the sample that is there plays on in tune.
    if (!nearest) return void samples.load(context, sound, midi).then(() => this.review(), noop);
    const isRunningOut = this.positionAt(now + RENEW_SECONDS) > usable(this.source.sample);
    const isNeeded = !suits(this.source.sample.root, midi) || (isRunningOut && !this.lasts());
    if (isNeeded && now >= this.startedAt) this.handOver(nearest);
    this.reviewSoon(now);
  }

  private releaseAt(): number {
    return this.startedAt + RING_SECONDS[this.note.sound] - FADES.release.seconds;
  }

  private lasts(): boolean {
    return this.positionAt(this.releaseAt()) <= usable(this.source.sample);
  }

  private handOver(sample: Sample): void {
    const [old, source] = [this.source, this.stage.createSource(sample)];
    const rate = this.pitch.restingHz / sample.hz;
    const matchedAt = this.stage.context.currentTime + LEAD_SECONDS;
    const age = matchedAt - this.startedAt;
    // Far enough from the end to last, unless that would go back to the pluck.
    const lasting = usable(sample) - (this.releaseAt() - matchedAt) * rate - RENEW_SECONDS;
    const near = Math.min(age * rate, Math.max(lasting, age / 2, LEAD_SECONDS * rate));
    const from = { sample: old.sample, position: this.positionAt(matchedAt), gain: this.match };
    const fit = findHandOver(from, sample, near);
    const place = this.unisonsAt(matchedAt).length > 0 ? keepFundamental(from, fit) : fit;
    const output = this.stage.toneInput(this.cutDb);
    this.source = source;
    this.firstPosition = place.position - this.pitch.cyclesAt(matchedAt) / sample.hz;

    // The search took time. From here on both run side by side, so further slides keep them in step.
    const at = this.stage.context.currentTime;
    const position = Math.max(0, this.positionAt(at));
    source.start(output, { at, position, glides: this.pitch.glidesFrom(at), gain: 0 });
    const crossesAt = at + LEAD_SECONDS;
    this.match = place.gain;
    this.gain = this.wantedGain();
    this.crossing = { source: old, until: crossesAt + CROSS_SECONDS };
    source.glideTo(this.gain, crossesAt);
    old.fadeOut(crossesAt, CROSS_OUT);
    this.planFadesAgain();
  }
}
