import { noop, withTimeout } from "es-toolkit";
import { Listeners } from "@/lib/listeners";
import { ANSWER_MS, type Faults } from "./faults";
import { watchClock } from "./watchClock";
import type { AudioOutput } from "../types";

/** The output says that it runs. It is "stalled" while its clock stands still all the same. */
interface Started {
  name: "running" | "stalled";
  output: AudioOutput;
  /** On the output's clock: when a person last wanted sound. */
  wantedAt: number;
  stopWatching(): void;
}

type State =
  | { name: "closed"; output?: never }
  /** Waits for the last output to close, and for the session. */
  | { name: "opening"; output?: never; opening: Promise<AudioOutput> }
  /** Waits for the device, or in a browser for a gesture. */
  | { name: "resuming"; output: AudioOutput }
  | Started;

/** New notes wait from here on. A phone's graph takes only so many while nothing renders them. */
const STALLED_MS = 500;
const FAILED_MS = 1500;
/** An output that ran for less than this after a touch was not heard. */
const HEARD_SECONDS = 0.2;
const CLOSE_MS = 1000;

/** The life cycle of the output. There is one at most, and only `wake` opens it. */
export class OutputLink {
  readonly events = {
    /** The output exists and can decode, though it may not run for a long time. */
    opened: new Listeners(),
    /** At first, and again after each stall. */
    running: new Listeners(),
    /** The player has just been told that the output is late. */
    overdue: new Listeners(),
    closed: new Listeners(),
  };
  /** When the output opened. Its own clock starts at zero, and this one never goes back. */
  openedAt = 0;
  private state: State = { name: "closed" };
  private lastClosing: Promise<void> = Promise.resolve();
  private readonly answerWaiters: (() => void)[] = [];

  constructor(
    private readonly openOutput: () => Promise<AudioOutput>,
    private readonly faults: Faults,
  ) {}

  get output(): AudioOutput | undefined {
    return this.state.output;
  }

  /** The output, while it takes new notes. */
  get running(): AudioOutput | undefined {
    return this.state.name === "running" && this.isStarted ? this.state.output : undefined;
  }

  /** A stopped context must get no graph call: on phones, enough of them hang the thread. */
  get isStarted(): boolean {
    const { state } = this;
    return (state.name === "running" || state.name === "stalled") && state.output.isRunning();
  }

  now(): number {
    return this.openedAt + this.outputNow();
  }

  outputNow(): number {
    return this.output?.now() ?? 0;
  }

  /** A person wants sound now. */
  wake(): void {
    const { state } = this;
    if (state.name === "closed") return this.open();
    if (state.name === "opening") return;
    // Again, and with no await before it: Safari unlocks audio only from within a gesture.
    if (state.name === "resuming") return this.resume(state.output);
    if (state.output.isRunning()) {
      state.wantedAt = state.output.now();
    } else {
      // A stopped context would replay its old tails, and Android never reopens a failed one.
      this.lose(state);
      this.open();
    }
  }

  /** Resolves once the output runs, or has been closed. */
  async answer(): Promise<void> {
    if (this.state.name === "running" || this.state.name === "closed") return;
    await new Promise<void>((resolve) => this.answerWaiters.push(resolve));
  }

  /** Tells the player if that answer takes too long. */
  expectAnswer(): void {
    withTimeout(() => this.answer(), ANSWER_MS).catch((error) => this.tellOverdue("start", error));
  }

  /** The next output waits for this one to close: Android grants one low-latency stream. */
  close(): void {
    const { state } = this;
    if (state.name === "closed") return;
    if ("stopWatching" in state) state.stopWatching();
    this.openedAt = this.now();
    this.state = { name: "closed" };
    const output = state.name === "opening" ? state.opening : state.output;
    // An output that failed to open or to close is silent, which is all that is wanted.
    this.lastClosing = withTimeout(async () => (await output).close(), CLOSE_MS).catch(noop);
    this.events.closed.tell();
    this.giveAnswer();
  }

  private open(): void {
    const opening = this.lastClosing.then(this.openOutput);
    this.state = { name: "opening", opening };
    this.after(opening, (output) => {
      this.state = { name: "resuming", output };
      this.events.opened.tell();
      this.resume(output);
    });
  }

  private resume(output: AudioOutput): void {
    this.after(output.resume(), () => {
      const stopWatching = watchClock(output, (stillMs) => this.look(started, stillMs));
      const started: Started = { name: "running", output, wantedAt: 0, stopWatching };
      this.state = started;
      this.run(started);
    });
  }

  /** Takes the next step, unless the state has changed meanwhile: then even an error is no news. */
  private after<Result>(step: Promise<Result>, next: (result: Result) => void): void {
    const { state } = this;
    step.then(
      (result) => this.state === state && next(result),
      (error) => {
        if (this.state !== state) return;
        this.faults.raise("start", error);
        this.close();
      },
    );
  }

  private run(started: Started): void {
    started.name = "running";
    this.events.running.tell();
    this.faults.clear("start");
    this.giveAnswer();
  }

  private look(started: Started, stillMs: number): void {
    const { output } = started;
    if (!output.isRunning()) return this.lose(started);
    if (stillMs === STALLED_MS) started.name = "stalled";
    if (stillMs === FAILED_MS) return this.judgeStall(started);
    if (stillMs > 0) return;
    if (started.name === "stalled") this.run(started);
    if (output.now() >= HEARD_SECONDS) this.faults.clear("clock");
  }

  /**
   * A clock that never ran, or that stalls right after another did, may belong to a speaker that
   * is waking up. A new output would only start that wait again, so it is left to Retry.
   */
  private judgeStall(started: Started): void {
    const mayBeWaking = started.output.now() === 0 || this.faults.has("clock");
    if (mayBeWaking) this.tellOverdue("clock", new Error("The audio clock stands still"));
    else this.lose(started);
  }

  private lose({ output, wantedAt }: Started): void {
    const wasHeard = output.now() - wantedAt >= HEARD_SECONDS;
    if (!wasHeard) this.faults.raise("clock", new Error("The audio output stopped"));
    this.close();
  }

  private giveAnswer(): void {
    for (const resolve of this.answerWaiters.splice(0)) resolve();
  }

  private tellOverdue(cause: "start" | "clock", error: unknown): void {
    this.faults.raise(cause, error);
    this.events.overdue.tell();
  }
}
