import { uniq } from "es-toolkit";
import type { Dot } from "@/lib/instrument/dots";
import type { AudioEngine } from "@/audio/types";
import { schedule } from "./schedule";

/** 120 notes per minute. */
const BEAT_SECONDS = 0.5;
const LAST_NOTE_SECONDS = 2 * BEAT_SECONDS;
const FIRST_NOTE_SECONDS = 0.06;
const ROOT_STRENGTH = 1;
const OTHER_STRENGTH = 0.8;

interface ListenOptions {
  /** A chord's notes ring on until the route ends; a scale's end with their beat. */
  ringOn: boolean;
  /** Called when the route ends or the output is lost, but not by the returned stop. */
  onEnd(): void;
}

/** Plays a route on Listen's guitar. Returns a function that stops it. */
export function playRoute(engine: AudioEngine, route: Dot[], options: ListenOptions): () => void {
  const guitar = engine.listen;
  const strings = uniq(route.map(({ cell }) => cell.stringIndex));

  function playBeat(beat: number, at: number): number {
    const { cell, midi, fretFromCapo, isRoot } = route[beat];
    const strength = isRoot ? ROOT_STRENGTH : OTHER_STRENGTH;
    guitar.noteOn(cell.stringIndex, midi, { fretFromCapo, strength, at });
    if (beat === route.length - 1) {
      for (const stringIndex of strings) guitar.noteOff(stringIndex, at + LAST_NOTE_SECONDS);
      return LAST_NOTE_SECONDS;
    }
    if (!options.ringOn) guitar.noteOff(cell.stringIndex, at + BEAT_SECONDS);
    return BEAT_SECONDS;
  }

  return schedule(engine, guitar, {
    midis: route.map(({ midi }) => midi),
    beatCount: route.length,
    leadSeconds: FIRST_NOTE_SECONDS,
    playBeat,
    onEnd: options.onEnd,
  });
}
