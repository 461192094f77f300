import { uniq, without } from "es-toolkit";
import { create } from "zustand";

export type Notice =
  | "muted"
  | "tryTwoHands"
  | "muteAndBarre"
  | "nothingToListenTo"
  | "storageSlow"
  | "storageUnavailable"
  | "instrumentsUnreadable"
  | "sessionUnreadable"
  | "writeFailed";

/** Shown one at a time, the first first. */
export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

export function showNotice(notice: Notice): void {
  const { notices } = useNotices.getState();
  // The player must learn of a failed save before closing the app.
  const queue = notice === "writeFailed" ? [notice, ...notices] : [...notices, notice];
  useNotices.setState({ notices: uniq(queue) });
}

export function dismissNotice(notice: Notice): void {
  useNotices.setState(({ notices }) => ({ notices: without(notices, notice) }));
}
