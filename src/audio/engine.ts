import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import type { AudioEngine, AudioOutput, Fingering, Note, NoteOptions, Voice } from "./types";
import { VoicePool } from "./voicePool";
import { WaitingNotes } from "./waitingNotes";

interface Connection {
  output: AudioOutput;
  pool: VoicePool;
  hasRun: boolean;
}

/** How long a tap is held when it had to wait for the output. */
const LATE_TAP_SECONDS = 0.15;
/** The longest that a stopped driver goes unnoticed while voices are alive. */
const WATCH_MS = 250;

function subscribe<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps an output open and routes notes to its voice pool. */
export class GuitarEngine implements AudioEngine {
  private opening?: Promise<AudioOutput>;
  private connection?: Connection;
  private closed = Promise.resolve();
  private sound: Sound = "acoustic";
  private midis: number[] = [];
  private loading: Promise<unknown> = Promise.resolve();
  private effects = DEFAULT_EFFECTS;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly waiting = new WaitingNotes();
  private readonly voiceListeners = new Set<(voice: Voice) => void>();
  private readonly errorListeners = new Set<(error: unknown) => void>();

  constructor(private readonly openOutput: () => Promise<AudioOutput>) {}

  async start(): Promise<boolean> {
    // A stopped context would replay its old tails, and Android never reopens a failed one.
    if (this.connection?.hasRun && !this.isRunning()) this.disconnect();
    const opening = (this.opening ??= this.closed.then(this.openOutput));
    try {
      // No await once open: Safari unlocks audio only from within the gesture.
      const output = this.connection?.output ?? (await opening);
      if (opening === this.opening) await this.resume(this.connection ?? this.connect(output));
      await this.loading;
    } catch (error) {
      if (opening === this.opening) this.fail(error);
    }
    return opening === this.opening;
  }

  isRunning(): boolean {
    return this.running() !== undefined;
  }

  stop(): void {
    this.waiting.clear();
    this.disconnect();
  }

  prepare(sound: Sound, midis: number[]): void {
    this.sound = sound;
    this.midis = midis;
    if (this.connection) this.loadSamples(this.connection);
  }

  now(): number {
    return this.connection?.output.now() ?? 0;
  }

  noteOn(stringIndex: number, midi: number, { at, ...options }: NoteOptions = {}): void {
    const { sound = this.sound, strength = 1 } = options;
    this.play({ ...options, stringIndex, midi, sound, strength }, at);
  }

  noteOff(stringIndex: number, at = 0): void {
    this.waiting.release(stringIndex);
    this.running()?.pool.noteOff(stringIndex, Math.max(at, this.now()));
    this.reportAfter(0);
  }

  retune(stringIndex: number, midi: number, fingering?: Fingering): void {
    const pitch = { ...fingering, midi };
    this.waiting.retune(stringIndex, pitch);
    this.running()?.pool.retune(stringIndex, pitch, this.now());
  }

  mute(stringIndex: number): void {
    this.waiting.drop(stringIndex);
    this.running()?.pool.mute(stringIndex, this.now());
    this.reportAfter(0);
  }

  isRinging(stringIndex: number): boolean {
    if (this.waiting.isRinging(stringIndex)) return true;
    return this.running()?.pool.isRinging(stringIndex, this.now()) ?? false;
  }

  anticipate(stringIndex: number, midi: number, fingering?: Fingering): void {
    const note = { ...fingering, stringIndex, midi, sound: this.sound, strength: 1 };
    const output = this.running()?.output;
    if (output?.isLoaded(note)) output.anticipate(note);
  }

  releaseAll(): void {
    this.waiting.clear();
    this.running()?.pool.releaseAll(this.now());
    this.reportAfter(0);
  }

  setEffects(settings: EffectSettings): void {
    this.effects = settings;
    this.running()?.output.setEffects(settings);
  }

  report(): void {
    if (!this.connection?.hasRun) return;
    if (!this.isRunning()) return this.disconnect();
    const now = this.now();
    const next = this.connection.pool.advance(now);
    if (next < Infinity) this.reportAfter(Math.min(Math.ceil((next - now) * 1000), WATCH_MS));
  }

  onVoice(listener: (voice: Voice) => void): () => void {
    return subscribe(this.voiceListeners, listener);
  }

  onError(listener: (error: unknown) => void): () => void {
    return subscribe(this.errorListeners, listener);
  }

  /** A stopped context must get no graph call: on phones, enough of them hang the thread. */
  private running(): Connection | undefined {
    return this.connection?.hasRun && this.connection.output.isRunning()
      ? this.connection
      : undefined;
  }

  private connect(output: AudioOutput): Connection {
    const pool = new VoicePool(output, (voice) => {
      for (const listener of this.voiceListeners) listener(voice);
    });
    this.connection = { output, pool, hasRun: false };
    this.loadSamples(this.connection);
    return this.connection;
  }

  private async resume(connection: Connection): Promise<void> {
    if (!connection.hasRun) await connection.output.resume();
    if (connection !== this.connection || connection.hasRun) return;
    connection.hasRun = true;
    this.setEffects(this.effects);
    this.playWaiting();
    for (const listener of this.errorListeners) listener(null);
  }

  /** The next output waits for this one to close: Android grants one low-latency stream. */
  private disconnect(): void {
    const { opening, connection } = this;
    this.opening = this.connection = undefined;
    // An output that failed to open or to close is silent, which is all that is wanted.
    if (opening) this.closed = opening.then((output) => output.close()).catch(() => {});
    connection?.pool.abandon();
  }

  /** An error from a connection that was already replaced is no news. */
  private fail(error: unknown, from = this.connection): void {
    if (from !== this.connection) return;
    this.stop();
    for (const listener of this.errorListeners) listener(error);
  }

  private loadSamples(connection: Connection): void {
    this.loading = connection.output
      .keepOnly(this.sound, this.midis)
      .catch((error) => this.fail(error, connection));
  }

  private play(note: Note, at = 0): void {
    const connection = this.running();
    if (connection?.output.isLoaded(note)) {
      connection.pool.noteOn(note, Math.max(at, this.now()));
      this.waiting.drop(note.stringIndex);
      this.reportAfter(0);
      return;
    }
    this.waiting.add(note);
    if (!connection) return void this.start();
    connection.output.load(note).then(
      () => this.playWaiting(),
      (error) => this.fail(error, connection),
    );
  }

  private playWaiting(): void {
    if (!this.running()) return;
    for (const { note, released } of this.waiting.take()) {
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
