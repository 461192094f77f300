import type { ReactElement } from "react";
import { t } from "@/i18n";
import { AudioFailure } from "./AudioFailure";
import { Message, type MessageRoom } from "./Message";
import { useMessages } from "./useMessages";

/** The one message that the top bar has room for. A failure comes first, for its Retry. */
export function BarMessage({ room }: { room: MessageRoom }): ReactElement | undefined {
  const { audioFailed, notice } = useMessages();
  if (audioFailed) return <AudioFailure room={room} />;
  return notice && <Message text={t(`notice.${notice}`)} room={room} />;
}
