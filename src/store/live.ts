import { create } from "zustand";
import type { Voice } from "@/audio/types";
import type { LastNote } from "@/lib/instrument/schemas";
import { type Held, NOTHING_HELD } from "@/lib/playing/frettingHand";

export interface LiveState {
  held: Held;
  /** The newest voice of each string, by string index, until it is free. */
  voices: Partial<Record<number, Voice>>;
  /** Storage keeps a copy for the next launch. */
  lastNote: LastNote | null;
  /** A string that rings bent, which the readout shows instead. */
  bentNote: (LastNote & { cents: number }) | null;
  /** Who has the strings. */
  performer: "player" | "listen";
  audioFailed: boolean;
}

/** What is happening now. */
export const useLive = create<LiveState>(() => ({
  held: NOTHING_HELD,
  voices: {},
  lastNote: null,
  bentNote: null,
  performer: "player",
  audioFailed: false,
}));

export function handStringsTo(performer: LiveState["performer"]): void {
  useLive.setState((live) => (live.performer === performer ? live : { performer }));
}
