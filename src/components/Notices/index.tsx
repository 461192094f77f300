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
  // These reach into the margins that the screen beside them already keeps.
  const margins = {
    overTopBar: { ...styles.overTopBar, left: Math.max(insets.left - 6, 2), top: insets.top + 2 },
    above: { paddingTop: insets.top + 2, marginBottom: -insets.top },
    below: { marginTop: 2 - insets.bottom, paddingBottom: Math.max(insets.bottom, MARGIN) },
  };
  // The right half of the top bar has its buttons. A second message lies over the fret numbers.
  const first =
    place === "overTopBar" ? { maxWidth: width / 2 - insets.left, minHeight: 48 } : undefined;
  const maxWidth = width - insets.left - insets.right - MARGIN;
  return (
    <View style={[styles.strip, { maxWidth }, margins[place]]}>
      {audioFailed && <AudioFailure style={first} />}
      {notice && <Message text={t(`notice.${notice}`)} style={audioFailed ? undefined : first} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: "center", alignItems: "center", gap: 2, pointerEvents: "box-none" },
  overTopBar: { position: "absolute", alignItems: "flex-start" },
});
