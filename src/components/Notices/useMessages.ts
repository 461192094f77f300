import { useLive } from "@/store/live";
import { type Notice, useNotices } from "@/store/notices";

/** What the player is to be told now. */
export function useMessages(): { audioFailed: boolean; notice?: Notice } {
  const audioFailed = useLive((live) => live.audioFailed);
  const notice = useNotices(({ notices }) => notices.at(0));
  return { audioFailed, notice };
}
