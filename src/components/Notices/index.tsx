import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppState } from "@/hooks/useAppState";
import { t } from "@/i18n";
import { RULER_HEIGHT } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { dismissNotice, useNotices } from "@/store/notices";
import { TOP_BAR_HEIGHT } from "../TopBar";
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
  const isAway = useAppState() === "background";
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice || isAway) return;
    const timer = setTimeout(() => dismissNotice(notice), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, isAway]);

  if (!notice && !audioFailed) return null;
  const sides = { paddingLeft: insets.left + 2, paddingRight: insets.right + 2 };
  // These reach into the margins that the screen beside them already keeps.
  const margins = {
    overTopBar: { ...styles.overTopBar, top: insets.top },
    above: { paddingTop: insets.top + 2, marginBottom: -insets.top },
    below: { marginTop: 2 - insets.bottom, paddingBottom: Math.max(insets.bottom, MARGIN) },
  };
  return (
    <View style={[styles.strip, sides, margins[place]]}>
      {audioFailed && (
        <AudioFailure retryAtX={place === "overTopBar" ? sides.paddingLeft : undefined} />
      )}
      {notice && <Message text={t(`notice.${notice}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { width: "100%", alignItems: "center", gap: 2, pointerEvents: "box-none" },
  // A notice lies between the readout and the strings.
  overTopBar: {
    position: "absolute",
    height: TOP_BAR_HEIGHT + RULER_HEIGHT,
    justifyContent: "flex-end",
  },
});
