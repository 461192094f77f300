import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/i18n";
import { useLive } from "@/store/live";
import { dismissNotice, useNotices } from "@/store/notices";
import { AudioFailure } from "./AudioFailure";
import { Message } from "./Message";

const NOTICE_MS = 5000;
const MARGIN = 8;

interface Props {
  /** Above and below a screen they take room of their own, and so cover nothing. */
  place: "overTopBar" | "above" | "below";
}

export function Notices({ place }: Props): ReactElement | null {
  const audioFailed = useLive((live) => live.audioFailed);
  const notice = useNotices(({ notices }) => notices[0]);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismissNotice, NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice && !audioFailed) return null;
  const margins = {
    paddingLeft: Math.max(insets.left, MARGIN),
    paddingRight: Math.max(insets.right, MARGIN),
    paddingTop: place === "below" ? 2 : insets.top + 2,
    paddingBottom: place === "below" ? Math.max(insets.bottom, MARGIN) : 0,
  };
  // The right half of the top bar has its buttons. A second message lies over the fret numbers.
  const maxWidth = place === "overTopBar" ? width / 2 - margins.paddingLeft : undefined;
  return (
    <View style={[styles.strip, place === "overTopBar" && styles.overTopBar, margins]}>
      {audioFailed && <AudioFailure maxWidth={maxWidth} />}
      {notice && (
        <Message text={t(`notice.${notice}`)} maxWidth={audioFailed ? undefined : maxWidth} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: "center", gap: 2, pointerEvents: "box-none" },
  overTopBar: {
    position: "absolute",
    top: 0,
    width: "100%",
    minHeight: 50,
    alignItems: "flex-start",
    justifyContent: "center",
  },
});
