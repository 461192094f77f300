import { create } from "zustand";
import type { Voice } from "@/audio/types";
import type { Cell } from "@/lib/instrument";

export type Notice =
  | "muted"
  | "nothingToListenTo"
  | "instrumentsUnreadable"
  | "sessionUnreadable"
  | "writeFailed";

export interface LiveState {
  heldCells: Cell[];
  /** The newest voice of each string, by string index, until it is free. */
  voices: Partial<Record<number, Voice>>;
  listening: boolean;
  audioFailed: boolean;
  /** Shown one at a time, the first first. */
  notices: Notice[];
}

/** What is happening now. None of it is stored. */
export const useLive = create<LiveState>(() => ({
  heldCells: [],
  voices: {},
  listening: false,
  audioFailed: false,
  notices: [],
}));

export function showNotice(notice: Notice): void {
  const { notices } = useLive.getState();
  if (!notices.includes(notice)) useLive.setState({ notices: [...notices, notice] });
}

export function dismissNotice(): void {
  useLive.setState(({ notices }) => ({ notices: notices.slice(1) }));
}
