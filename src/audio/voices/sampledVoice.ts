import { noop } from "es-toolkit";
import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import { RING_SECONDS } from "@/lib/instrument/sounds";
import { FADES } from "./envelope";
import { findHandOver } from "./handOver";
import { powerLeft } from "./headroom";
import type { Sample } from "../samples/sample";
import type { SampleBank } from "../samples/sampleBank";
import { CLOSING_FADE_SECONDS, suits } from "../samples/sampleRoots";
import { GLIDE_TIME_CONSTANT, type SampleSource } from "./sampleSource";
import { makeUpGain, trebleCutDb } from "./tone";
import type { Fade, Note, Playback } from "../types";

/** A fast slide changes its sample this often at most. */
const REVIEW_SECONDS = 0.05;
/** A sample that will not last is replaced this long before it runs out. */
const RENEW_SECONDS = 0.3;
const CROSS_OUT: Fade = { timeConstant: GLIDE_TIME_CONSTANT, seconds: 0.05 };
/** By then the new sample has all but 2 % of the level. */
const CROSS_SECONDS = 4 * GLIDE_TIME_CONSTANT;
/** A smaller change of gain, about 0.5 dB, is not worth its events. */
const SLIGHT = 0.06;

/** What the voices of one sampler share. */
export interface Stage {
  context: BaseAudioContext;
  samples: SampleBank;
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
}

const pitchOf = ({ midi, bendCents = 0, vibratoCents = 0 }: Note): number =>
  midi + (bendCents + vibratoCents) / 100;

const usable = (sample: Sample): number => sample.buffer.duration - CLOSING_FADE_SECONDS;

/** One vibration of a string, from its pluck to its end, whichever samples carry it. */
export class SampledVoice implements Playback {
  note: Note;
  private source: SampleSource;
  private share: number;
  /** Matches the sample to the one before it, and is negative if it is inverted. */
  private match: number;
  private gain: number;
  private readonly startedAt: number;
  private readonly cutDb: number;
  private crossing?: { source: SampleSource; until: number };
  /** The earliest one, and any that hurry it. */
  private fades: { at: number; fade: Fade }[] = [];
  private isCancelled = false;
  private isReviewDue = false;
  private reviewedAt = -Infinity;

  constructor(
    private readonly stage: Stage,
    { note, source, at, share, polarity }: Pluck,
  ) {
    this.note = note;
    this.source = source;
    this.share = share;
    this.match = polarity;
    this.startedAt = at;
    this.cutDb = trebleCutDb(note);
    this.gain = this.wantedGain();
    const start = { at, position: 0, pitch: pitchOf(note), gain: this.gain };
    source.start(stage.toneInput(this.cutDb), start);
    if (note.bendCents) this.reviewSoon(at);
  }

  hasFadedBy(time: number): boolean {
    return this.isCancelled || (this.fades.length > 0 && this.fades[0].at <= time);
  }

  /** As a part of a fresh pluck's. */
  powerAt(time: number): number {
    return time < this.startedAt || this.hasFadedBy(time) ? 0 : powerLeft(time - this.startedAt);
  }

  /** Of the fundamental, in radians. */
  phaseAt(time: number): number {
    const { source } = this;
    return source.sample.phaseAt(source.positionAt(time)) + (this.match < 0 ? Math.PI : 0);
  }

  /** Never up, so that a ringing note cannot swell. */
  turnDown(share: number, at: number): void {
    if (share >= this.share) return;
    this.share = share;
    this.updateGain(this.notBeforeNow(at));
  }

  retune(note: Note): void {
    const now = this.stage.context.currentTime;
    this.note = note;
    this.source.tune(pitchOf(note), now);
    this.outgoingAt(now)?.tune(pitchOf(note), now);
    this.updateGain(now);
    this.reviewSoon(now);
  }

  fade(at: number, fade: Fade): void {
    const from = this.notBeforeNow(at);
    this.fades = [...this.fades.filter((earlier) => earlier.at < from), { at: from, fade }];
    if (fade.timeConstant < CROSS_OUT.timeConstant) {
      this.outgoingAt(from)?.fadeOut(from, fade);
      this.source.fadeOut(from, fade);
    } else {
      // Fading a sample that is still rising would cut the note short.
      this.source.fadeOut(Math.max(from, this.crossing?.until ?? 0), fade);
    }
  }

  cancel(): void {
    if (this.stage.context.currentTime > this.startedAt) return this.fade(0, FADES.replace);
    this.isCancelled = true;
    this.source.cancel();
  }

  /** The driver may have taken many blocks since the caller read the clock. */
  private notBeforeNow(at: number): number {
    return Math.max(at, this.stage.context.currentTime);
  }

  private outgoingAt(time: number): SampleSource | undefined {
    return this.crossing && time < this.crossing.until ? this.crossing.source : undefined;
  }

  private wantedGain(): number {
    return this.note.strength * this.share * this.match * makeUpGain(this.cutDb, this.note.midi);
  }

  private updateGain(at: number): void {
    const gain = this.wantedGain();
    if (Math.abs(gain - this.gain) <= SLIGHT * Math.abs(gain) || this.hasFadedBy(at)) return;
    this.gain = gain;
    if (at <= this.startedAt) this.source.setGain(gain);
    else this.source.glideTo(gain, at);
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
    if (!this.stage.isOpen() || this.hasFadedBy(now) || now >= this.releaseAt()) return;
    const { sound, midi } = this.note;
    const nearest = samples.get(context, sound, midi);
    // Until it is decoded, or if it cannot be, the sample that is there plays on in tune.
    if (!nearest) return void samples.load(context, sound, midi).then(() => this.review(), noop);
    const isRunningOut = this.source.positionAt(now + RENEW_SECONDS) > usable(this.source.sample);
    const isNeeded = !suits(this.source.sample.root, midi) || (isRunningOut && !this.lasts());
    if (isNeeded && now >= this.startedAt) this.handOver(nearest);
    this.reviewSoon(now);
  }

  private releaseAt(): number {
    return this.startedAt + RING_SECONDS[this.note.sound] - FADES.release.seconds;
  }

  private lasts(): boolean {
    return this.source.positionAt(this.releaseAt()) <= usable(this.source.sample);
  }

  private handOver(sample: Sample): void {
    const [old, source] = [this.source, this.stage.createSource(sample)];
    const at = this.stage.context.currentTime;
    const pitch = pitchOf(this.note);
    const rate = 2 ** ((pitch - sample.root) / 12);
    const age = at - this.startedAt;
    // Far enough from the end to last, unless that would go back to the pluck.
    const lasting = usable(sample) - (this.releaseAt() - at) * rate - RENEW_SECONDS;
    const near = Math.min(age * rate, Math.max(lasting, age / 2));
    const from = { sample: old.sample, position: old.positionAt(at), gain: this.match };
    const { position, gain } = findHandOver(from, sample, near);

    this.source = source;
    this.match = gain;
    this.gain = this.wantedGain();
    this.crossing = { source: old, until: at + CROSS_SECONDS };
    source.start(this.stage.toneInput(this.cutDb), { at, position, pitch, gain: 0 });
    source.glideTo(this.gain, at);
    old.fadeOut(at, CROSS_OUT);
    this.planFadesAgain();
  }
}
