import { create } from "zustand";
import { subscribeWithSelector } from "zustand/middleware";
import { shallow } from "zustand/shallow";
import type { Voice } from "@/audio/types";
import type { LastNote } from "@/lib/instrument/schemas";
import { type Held, NOTHING_HELD } from "@/lib/playing/frettingHand";

/** A voice on the neck. Listen's cells are drawn in a colour of their own. */
export interface ShownVoice extends Voice {
  performer: "player" | "listen";
}

export interface LiveState {
  held: Held;
  /** The oldest first. */
  voices: ShownVoice[];
  /** The note that changed last, before its bend. Storage keeps a copy for the next launch. */
  lastNote: LastNote | null;
  /** Of that note, while it sounds. */
  bendCents: number;
  isListening: boolean;
  isDroning: boolean;
  audioFailed: boolean;
}

/** What is happening now. */
export const useLive = create(
  subscribeWithSelector<LiveState>(() => ({
    held: NOTHING_HELD,
    voices: [],
    lastNote: null,
    bendCents: 0,
    isListening: false,
    isDroning: false,
    audioFailed: false,
  })),
);

/** For `subscribe`: at once, and whenever what is selected differs, one level deep. */
export const ON_CHANGE = { equalityFn: shallow, fireImmediately: true };

/** The voice that moves a string: its newest that rings, or else its newest that fades. */
export function voiceOn({ voices }: LiveState, stringIndex: number): Voice | undefined {
  const own = voices.filter((voice) => voice.stringIndex === stringIndex);
  return own.findLast(({ state }) => state !== "release") ?? own.at(-1);
}
