import { uniq } from "es-toolkit";
import type { Dot } from "@/lib/instrument/dots";
import type { AudioEngine } from "@/audio/types";

/** 120 notes per minute. */
const BEAT_SECONDS = 0.5;
const LAST_NOTE_BEATS = 2;
const QUEUE_AHEAD_SECONDS = 0.25;
const FIRST_NOTE_SECONDS = 0.06;
const REFILL_MS = 25;
const ROOT_STRENGTH = 1;
const OTHER_STRENGTH = 0.8;

interface ListenOptions {
  /** A chord's notes ring on until the route ends; a scale's end with their beat. */
  ringOn: boolean;
  /** Called when the route ends or the output stops, but not by the returned stop. */
  onEnd(): void;
}

/** Plays a route on the audio clock, once all of it can sound. Returns a function that stops it. */
export function playRoute(engine: AudioEngine, route: Dot[], options: ListenOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let queued = 0;
  let nextAt = -Infinity;
  const guitar = engine.guitarOf("listen");
  const strings = uniq(route.map(({ cell }) => cell.stringIndex));

  function queueNext(): void {
    const { cell, midi, fretFromCapo, isRoot } = route[queued++];
    guitar.noteOn(cell.stringIndex, midi, {
      fretFromCapo,
      strength: isRoot ? ROOT_STRENGTH : OTHER_STRENGTH,
      at: nextAt,
    });
    if (queued < route.length) {
      nextAt += BEAT_SECONDS;
      if (!options.ringOn) guitar.noteOff(cell.stringIndex, nextAt);
    } else {
      nextAt += LAST_NOTE_BEATS * BEAT_SECONDS;
      for (const stringIndex of strings) guitar.noteOff(stringIndex, nextAt);
    }
  }

  function refill(): void {
    const now = engine.now();
    const finished = queued === route.length && now >= nextAt;
    stopped = finished || !engine.isRunning();
    if (stopped) return options.onEnd();
    timer = setTimeout(refill, REFILL_MS);
    if (queued === 0 && !route.every(({ midi }) => engine.canSound(midi))) return;
    // Also after a stall longer than the queue: carry on from here rather than rush to catch up.
    if (nextAt < now) nextAt = now + FIRST_NOTE_SECONDS;
    while (queued < route.length && nextAt <= now + QUEUE_AHEAD_SECONDS) queueNext();
  }

  void engine.start().then(() => stopped || refill());

  return () => {
    if (stopped) return;
    stopped = true;
    clearTimeout(timer);
    guitar.releaseAll();
  };
}
