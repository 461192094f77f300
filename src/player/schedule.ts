import type { Guitar } from "@/audio/guitar";
import type { AudioEngine } from "@/audio/types";

const QUEUE_AHEAD_SECONDS = 0.25;
const REFILL_MS = 25;
const ASK_AGAIN_SECONDS = 1;

/** Music that the app plays by itself. */
export interface Piece {
  /** Every note that it has. No beat is played until all of them can sound. */
  midis: number[];
  beatCount: number;
  /** From the start to the first beat. With none, that beat is instant but can be a little late. */
  leadSeconds: number;
  /** Queues one beat's notes for the time `at`, and returns the seconds that the beat lasts. */
  playBeat(beat: number, at: number): number;
  /** Called when the last beat is over or the output is lost, but not by the returned stop. */
  onEnd?(): void;
}

/** Plays a piece on the audio clock, so that a busy page delays no beat. Returns its stop. */
export function schedule(engine: AudioEngine, guitar: Guitar, piece: Piece): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOver = false;
  let queued = 0;
  let nextAt = -Infinity;
  let askedAt = -Infinity;

  function finish(): void {
    isOver = true;
    clearTimeout(timer);
    stopWatching();
  }

  function end(): void {
    finish();
    piece.onEnd?.();
  }

  function askForSamples(midis: number[], now: number): void {
    if (!engine.isRunning() || now < askedAt + ASK_AGAIN_SECONDS) return;
    askedAt = now;
    for (const midi of midis) guitar.load(midi);
  }

  function refill(): void {
    const now = guitar.now();
    if (queued === piece.beatCount && now >= nextAt) return end();
    timer = setTimeout(refill, REFILL_MS);
    if (queued === piece.beatCount || nextAt > now + QUEUE_AHEAD_SECONDS) return;
    const missing = piece.midis.filter((midi) => !guitar.canSound(midi));
    if (missing.length > 0) return askForSamples(missing, now);
    // Also after a stall longer than the queue: carry on from here rather than rush to catch up.
    if (nextAt < now) nextAt = now + piece.leadSeconds;
    nextAt += piece.playBeat(queued++, nextAt);
  }

  // First, since it may close an output that had stopped before this piece.
  void engine.start();
  const stopWatching = engine.onClosed(end);
  refill();

  return () => {
    if (isOver) return;
    finish();
    guitar.releaseAll();
  };
}
