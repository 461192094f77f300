import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import { OutputLink } from "./output/outputLink";
import type { AudioEngine, AudioOutput, Fingering, Note, NoteOptions, Voice } from "./types";
import { VoicePool } from "./voices/voicePool";
import { WaitingNotes } from "./voices/waitingNotes";

/** How long a tap is held when it had to wait for the output. */
const LATE_TAP_SECONDS = 0.15;
/** The longest that a stopped driver goes unnoticed while voices are alive. */
const WATCH_MS = 250;

/** Routes notes to the voice pool of the open output, or holds them until it is ready. */
export class GuitarEngine implements AudioEngine {
  private readonly link: OutputLink;
  private readonly waiting = new WaitingNotes();
  private readonly voiceListeners = new Set<(voice: Voice) => void>();
  private openPool?: VoicePool;
  private effects = DEFAULT_EFFECTS;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(openOutput: () => Promise<AudioOutput>) {
    this.link = new OutputLink(openOutput, {
      onRunning: (output) => this.beginOn(output),
      onClosed: () => this.openPool?.abandon(),
      onFailed: () => this.waiting.clear(),
    });
  }

  start({ patient = false } = {}): Promise<boolean> {
    return this.link.open(patient);
  }

  isRunning(): boolean {
    return this.link.running !== undefined;
  }

  stop(): void {
    this.waiting.clear();
    this.link.close();
  }

  prepare(sound: Sound, midis: number[]): void {
    this.link.keepOnly(sound, midis);
  }

  now(): number {
    return this.link.now();
  }

  noteOn(stringIndex: number, midi: number, { at, ...options }: NoteOptions = {}): void {
    const { sound = this.link.sound, strength = 1 } = options;
    const note = { ...options, stringIndex, midi, sound, strength };
    const output = this.link.running;
    if (output?.isLoaded(note)) return this.play(note, at);
    this.waiting.add(note);
    if (output) this.link.load(note, () => this.playWaiting());
    else void this.start();
  }

  noteOff(stringIndex: number, at?: number): void {
    const { pool } = this;
    this.waiting.release(stringIndex, !pool);
    pool?.noteOff(stringIndex, this.outputTime(at));
    this.reportAfter(0);
  }

  retune(stringIndex: number, midi: number, fingering?: Fingering): void {
    const pitch = { ...fingering, midi };
    this.waiting.retune(stringIndex, pitch);
    this.pool?.retune(stringIndex, pitch, this.outputTime());
  }

  mute(stringIndex: number): void {
    this.waiting.drop(stringIndex);
    this.pool?.mute(stringIndex, this.outputTime());
    this.reportAfter(0);
  }

  isRinging(stringIndex: number): boolean {
    if (this.waiting.isRinging(stringIndex)) return true;
    return this.pool?.isRinging(stringIndex, this.outputTime()) ?? false;
  }

  anticipate(stringIndex: number, midi: number, fingering?: Fingering): void {
    const note = { ...fingering, stringIndex, midi, sound: this.link.sound, strength: 1 };
    const output = this.link.running;
    if (output?.isLoaded(note)) output.anticipate(note);
  }

  releaseAll(): void {
    this.waiting.clear();
    this.pool?.releaseAll(this.outputTime());
    this.reportAfter(0);
  }

  setEffects(settings: EffectSettings): void {
    this.effects = settings;
    this.link.running?.setEffects(settings);
  }

  report(): void {
    const { pool } = this;
    if (!pool) return this.link.closeIfStopped();
    const now = this.outputTime();
    const next = pool.advance(now);
    if (next < Infinity) this.reportAfter(Math.min(Math.ceil((next - now) * 1000), WATCH_MS));
  }

  onVoice(listener: (voice: Voice) => void): () => void {
    this.voiceListeners.add(listener);
    return () => void this.voiceListeners.delete(listener);
  }

  onError(listener: (error: unknown) => void): () => void {
    return this.link.faults.subscribe(listener);
  }

  /** Only while its output runs. */
  private get pool(): VoicePool | undefined {
    return this.link.running && this.openPool;
  }

  /** A time of the engine's on the open output's clock, and never in the past. */
  private outputTime(at = 0): number {
    return Math.max(at - this.link.openedAt, this.link.outputNow());
  }

  private beginOn(output: AudioOutput): void {
    const openedAtMs = this.link.openedAt * 1000;
    this.openPool = new VoicePool(output, (voice) => {
      const times = { startedAt: voice.startedAt + openedAtMs, endsAt: voice.endsAt + openedAtMs };
      for (const listener of this.voiceListeners) listener({ ...voice, ...times });
    });
    this.setEffects(this.effects);
    this.playWaiting();
    for (const note of this.waiting.all) this.link.load(note, () => this.playWaiting());
  }

  private play(note: Note, at?: number): void {
    this.openPool!.noteOn(note, this.outputTime(at));
    this.waiting.drop(note.stringIndex);
    this.reportAfter(0);
  }

  private playWaiting(): void {
    const output = this.link.running;
    if (!output) return;
    for (const { note, released } of this.waiting.takeReady((next) => output.isLoaded(next))) {
      this.play(note);
      if (released) this.noteOff(note.stringIndex, this.now() + LATE_TAP_SECONDS);
    }
  }

  /** Always on a timer, so that a whole chord sounds before any listener draws or stores. */
  private reportAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.report(), delayMs);
  }
}
