import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import { OutputLink } from "./output/outputLink";
import type {
  AudioEngine,
  AudioOutput,
  Fingering,
  Guitar,
  Note,
  NoteOptions,
  Voice,
} from "./types";
import type { Performer } from "./voices/stringId";
import { VoicePool } from "./voices/voicePool";
import { WaitingNotes } from "./voices/waitingNotes";

/** How long a tap is held when it had to wait for the output. */
const LATE_TAP_SECONDS = 0.15;
const PLAYER = "player" as Performer;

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

  canSound(midi: number): boolean {
    return this.link.running?.isLoaded({ sound: this.link.sound, midi }) ?? false;
  }

  guitarOf(performer: Performer): Guitar {
    return {
      now: () => this.now(),
      noteOn: (index, midi, options) => this.noteOn(index, midi, options, performer),
      retune: (index, midi, fingering) => this.retune(index, midi, fingering, performer),
      noteOff: (index, at) => this.noteOff(index, at, performer),
      mute: (index) => this.mute(index, performer),
      isRinging: (index) => this.isRinging(index, performer),
      anticipate: (index, midi, fingering) => this.anticipate(index, midi, fingering, performer),
      releaseAll: () => this.releaseAll(performer),
    };
  }

  noteOn(stringIndex: number, midi: number, options: NoteOptions = {}, performer = PLAYER): void {
    const { at, sound = this.link.sound, strength = 1, ...fingering } = options;
    const note = { bendCents: 0, ...fingering, performer, stringIndex, midi, sound, strength };
    const output = this.link.running;
    if (output?.isLoaded(note)) return this.play(note, at);
    this.waiting.add(note);
    if (output) this.link.load(note, () => this.playWaiting());
    // A browser may keep the output waiting for as long as the finger stays down.
    else void this.start({ patient: true });
  }

  noteOff(stringIndex: number, at?: number, performer = PLAYER): void {
    const { pool } = this;
    this.waiting.release({ performer, stringIndex }, !pool);
    pool?.noteOff({ performer, stringIndex }, this.outputTime(at));
    this.reportAfter(0);
  }

  retune(stringIndex: number, midi: number, fingering?: Fingering, performer = PLAYER): void {
    const pitch = { bendCents: 0, vibratoCents: 0, ...fingering, midi };
    this.waiting.retune({ performer, stringIndex }, pitch);
    this.pool?.retune({ performer, stringIndex }, pitch, this.outputTime());
  }

  mute(stringIndex: number, performer = PLAYER): void {
    this.waiting.drop({ performer, stringIndex });
    this.pool?.mute({ performer, stringIndex }, this.outputTime());
    this.reportAfter(0);
  }

  isRinging(stringIndex: number, performer = PLAYER): boolean {
    if (this.waiting.isRinging({ performer, stringIndex })) return true;
    return this.pool?.isRinging({ performer, stringIndex }, this.outputTime()) ?? false;
  }

  anticipate(stringIndex: number, midi: number, fingering?: Fingering, performer = PLAYER): void {
    const { sound, running: output } = this.link;
    const note = { ...fingering, performer, stringIndex, midi, sound, strength: 1 };
    if (output?.isLoaded(note)) output.anticipate(note);
  }

  releaseAll(performer?: Performer): void {
    const isMeant = (note: Note): boolean => !performer || note.performer === performer;
    this.waiting.clear(isMeant);
    this.pool?.releaseAll(isMeant, this.outputTime());
    this.reportAfter(0);
  }

  setEffects(settings: EffectSettings): void {
    this.effects = settings;
    this.link.running?.setEffects(settings);
  }

  report(): void {
    const { pool } = this;
    if (!pool) return;
    const now = this.outputTime();
    const next = pool.advance(now);
    if (next < Infinity) this.reportAfter(Math.ceil((next - now) * 1000));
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
    this.waiting.drop(note);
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
