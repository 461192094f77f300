import { create } from "zustand";
import type { Voice } from "@/audio/types";
import type { Cell } from "@/lib/instrument/instrument";
import type { LastNote } from "@/lib/instrument/schemas";

export interface LiveState {
  heldCells: Cell[];
  /** The newest voice of each string, by string index, until it is free. */
  voices: Partial<Record<number, Voice>>;
  /** Storage keeps a copy for the next launch. */
  lastNote: LastNote | null;
  /** Who has the strings. */
  performer: "player" | "listen";
  audioFailed: boolean;
}

/** What is happening now. */
export const useLive = create<LiveState>(() => ({
  heldCells: [],
  voices: {},
  lastNote: null,
  performer: "player",
  audioFailed: false,
}));

export function handStringsTo(performer: LiveState["performer"]): void {
  useLive.setState((live) => (live.performer === performer ? live : { performer }));
}
