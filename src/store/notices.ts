import { create } from "zustand";

export type Notice =
  | "muted"
  | "tryTwoHands"
  | "nothingToListenTo"
  | "storageSlow"
  | "instrumentsUnreadable"
  | "sessionUnreadable"
  | "writeFailed";

/** Shown one at a time, the first first. */
export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export function showNotice(notice: Notice): void {
  const { notices } = useNotices.getState();
  if (!notices.includes(notice)) useNotices.setState({ notices: [...notices, notice] });
}

export function dismissNotice(): void {
  useNotices.setState(({ notices }) => ({ notices: notices.slice(1) }));
}
