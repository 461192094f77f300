import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { dismissNotice } from "@/store/notices";
import { AudioFailure } from "./AudioFailure";
import { Message } from "./Message";
import { useMessages } from "./useMessages";

const NOTICE_MS = 5000;
const MARGIN = 8;

interface Props {
  /**
   * Above and below a screen they take room of their own, and so cover nothing. Play's top bar shows
   * the first message itself, and only a second one lies in the margin under the neck.
   */
  place: "above" | "below" | "underNeck";
}

/** Shows the messages of the screen in front, and dismisses each notice in its time. */
export function Notices({ place }: Props): ReactElement | null {
  const { audioFailed, notice } = useMessages();
  const isAway = useAppState() === "background";
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice || isAway) return;
    const timer = setTimeout(() => dismissNotice(notice), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, isAway]);

  const isOnPlay = place === "underNeck";
  const hasMessage = isOnPlay ? audioFailed && notice : audioFailed || notice;
  if (!hasMessage) return null;
  const sides = { paddingLeft: insets.left + 2, paddingRight: insets.right + 2 };
  // These reach into the margins that the screen beside them already keeps.
  const margins = {
    above: { paddingTop: insets.top + 2, marginBottom: -insets.top },
    below: { marginTop: 2 - insets.bottom, paddingBottom: Math.max(insets.bottom, MARGIN) },
    underNeck: styles.underNeck,
  };
  return (
    <View style={[styles.strip, sides, margins[place]]}>
      {audioFailed && !isOnPlay && <AudioFailure room="free" />}
      {notice && <Message text={t(`notice.${notice}`)} room={isOnPlay ? "fixed" : "free"} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: "100%", alignItems: "center", gap: 4, pointerEvents: "box-none" },
  underNeck: { position: "absolute", bottom: 0 },
});
