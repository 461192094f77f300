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

/** Plays a route on the audio clock. Returns a function that stops it, unless it has ended. */
export function playRoute(engine: AudioEngine, route: Dot[], options: ListenOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  let queued = 0;
  let nextAt = 0;
  const strings = uniq(route.map(({ cell }) => cell.stringIndex));

  function queueNext(): void {
    const { cell, midi, fretFromCapo, isRoot } = route[queued++];
    engine.noteOn(cell.stringIndex, midi, {
      fret: fretFromCapo,
      strength: isRoot ? ROOT_STRENGTH : OTHER_STRENGTH,
      highlight: true,
      at: nextAt,
    });
    if (queued < route.length) {
      nextAt += BEAT_SECONDS;
      if (!options.ringOn) engine.noteOff(cell.stringIndex, nextAt);
    } else {
      nextAt += LAST_NOTE_BEATS * BEAT_SECONDS;
      for (const stringIndex of strings) engine.noteOff(stringIndex, nextAt);
    }
  }

  function refill(): void {
    const now = engine.now();
    const finished = queued === route.length && now >= nextAt;
    stopped = finished || !engine.isRunning();
    if (stopped) return options.onEnd();
    // After a stall longer than the queue, carry on from here rather than rush to catch up.
    if (nextAt < now) nextAt = now + FIRST_NOTE_SECONDS;
    while (queued < route.length && nextAt <= now + QUEUE_AHEAD_SECONDS) queueNext();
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
