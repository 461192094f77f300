import type { Dot } from "@/lib/instrument/dots";
import type { AudioEngine } from "@/audio/types";

/** 120 notes per minute. */
const BEAT_SECONDS = 0.5;
const QUEUE_AHEAD_SECONDS = 0.25;
const FIRST_NOTE_SECONDS = 0.06;
const REFILL_MS = 25;
const ROOT_STRENGTH = 1;
const OTHER_STRENGTH = 0.65;

interface ListenOptions {
  /** A chord's notes ring on; a scale's end with their beat. */
  ringOn: boolean;
  /** Called when the route ends or the output stops, but not by the returned stop. */
  onEnd(): void;
}

/** Plays a route on the audio clock. Returns a function that stops it, unless it has ended. */
export function playRoute(engine: AudioEngine, route: Dot[], options: ListenOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let queued = 0;
  let nextAt = 0;

  function refill(): void {
    const now = engine.now();
    const finished = queued === route.length && now >= nextAt;
    stopped = finished || !engine.isRunning();
    if (stopped) return options.onEnd();
    // After a stall longer than the queue, carry on from here rather than rush to catch up.
    if (nextAt < now) nextAt = now + FIRST_NOTE_SECONDS;
    for (; queued < route.length && nextAt <= now + QUEUE_AHEAD_SECONDS; queued++) {
      const { cell, midi, fretFromCapo, isRoot } = route[queued];
      const strength = isRoot ? ROOT_STRENGTH : OTHER_STRENGTH;
      engine.noteOn(cell.stringIndex, midi, {
        fret: fretFromCapo,
        strength,
        highlight: true,
        at: nextAt,
      });
      nextAt += BEAT_SECONDS;
      if (!options.ringOn) engine.noteOff(cell.stringIndex, nextAt);
    }
    timer = setTimeout(refill, REFILL_MS);
  }

  void engine.start().then(() => {
    if (stopped) return;
    nextAt = engine.now() + FIRST_NOTE_SECONDS;
    refill();
  });

  return () => {
    if (stopped) return;
    stopped = true;
    clearTimeout(timer);
    engine.releaseAll();
  };
}
