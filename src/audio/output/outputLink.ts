import { withTimeout } from "es-toolkit";
import type { Sound } from "@/lib/instrument/sounds";
import { Faults } from "./faults";
import { watchForStop } from "./watchForStop";
import type { AudioOutput, Note } from "../types";

interface Owner {
  onRunning(output: AudioOutput): void;
  onClosed(): void;
  onFailed(): void;
}

/** A player who has waited this long for sound is told so. The wait itself goes on. */
const ANSWER_MS = 2500;
const CLOSE_MS = 1000;

/** Opens, reopens and closes the output, keeps its samples loaded, and tells what goes wrong. */
export class OutputLink {
  readonly faults = new Faults();
  /** When the output opened. Its own clock starts at zero, and this one never goes back. */
  openedAt = 0;
  sound: Sound = "acoustic";
  private midis: number[] = [];
  private opening?: Promise<AudioOutput>;
  private output?: AudioOutput;
  private hasRun = false;
  private loading?: Promise<void>;
  private stopWatching?: () => void;
  private closed = Promise.resolve();

  constructor(
    private readonly openOutput: () => Promise<AudioOutput>,
    private readonly owner: Owner,
  ) {}

  /** A stopped context must get no graph call: on phones, enough of them hang the thread. */
  get running(): AudioOutput | undefined {
    return this.hasRun && this.output!.isRunning() ? this.output : undefined;
  }

  now(): number {
    return this.openedAt + this.outputNow();
  }

  outputNow(): number {
    return this.output?.now() ?? 0;
  }

  async open(isPatient: boolean): Promise<boolean> {
    // A stopped context would replay its old tails, and Android never reopens a failed one.
    if (this.hasRun && !this.running) this.close();
    this.retrySamples();
    const opening = (this.opening ??= this.closed.then(this.openOutput));
    const starting = this.run(opening);
    await (isPatient ? starting : withTimeout(() => starting, ANSWER_MS)).catch((error) => {
      if (opening === this.opening) this.faults.raise(this.hasRun ? "samples" : "output", error);
    });
    return opening === this.opening && this.faults.isClear;
  }

  /** The next output waits for this one to close: Android grants one low-latency stream. */
  close(): void {
    const { opening } = this;
    this.openedAt = this.now();
    this.opening = this.output = this.loading = undefined;
    this.hasRun = false;
    this.stopWatching?.();
    // An output that failed to open or to close is silent, which is all that is wanted.
    if (opening)
      this.closed = withTimeout(async () => (await opening).close(), CLOSE_MS).catch(() => {});
    this.owner.onClosed();
  }

  keepOnly(sound: Sound, midis: number[]): void {
    this.sound = sound;
    this.midis = midis;
    this.loadSamples();
  }

  /** For a note that is waiting for its sample on a running output. */
  load(note: Note, onLoaded: () => void): void {
    const output = this.output!;
    const loading = output.load(note).then(() => {
      onLoaded();
      if (this.faults.has("samples")) this.loadSamples();
    });
    withTimeout(() => loading, ANSWER_MS).catch((error) => {
      if (output === this.output && !output.isLoaded(note)) this.faults.raise("samples", error);
    });
  }

  private async run(opening: Promise<AudioOutput>): Promise<void> {
    try {
      // No await once open: Safari unlocks audio only from within the gesture.
      const output = this.output ?? (await opening);
      if (opening === this.opening) await this.resume(output);
      await this.loading;
    } catch (error) {
      // An error from an output that was already replaced is no news.
      if (opening !== this.opening) return;
      this.close();
      this.owner.onFailed();
      this.faults.raise("output", error);
    }
  }

  private async resume(output: AudioOutput): Promise<void> {
    if (!this.output) {
      this.output = output;
      this.loadSamples();
    }
    if (!this.hasRun) await output.resume();
    if (output !== this.output || this.hasRun) return;
    this.hasRun = true;
    this.stopWatching = watchForStop(output, () => this.giveUp(output));
    this.owner.onRunning(output);
    this.faults.clear("output");
  }

  /** The next note opens another. If this one never played, that is unlikely to be enough. */
  private giveUp(output: AudioOutput): void {
    const hasPlayed = output.now() > 0;
    this.close();
    if (!hasPlayed) this.faults.raise("output", new Error("The audio clock did not start"));
  }

  /** A sample that fails leaves the output open, so that the other notes play. */
  private loadSamples(): void {
    const loading: Promise<void> | undefined = this.output?.keepOnly(this.sound, this.midis).then(
      () => void (loading === this.loading && this.faults.clear("samples")),
      (error) => void (loading === this.loading && this.faults.raise("samples", error)),
    );
    this.loading = loading;
  }

  private retrySamples(): void {
    if (!this.faults.has("samples") || !this.running) return;
    this.running.losePatience();
    this.loadSamples();
  }
}
