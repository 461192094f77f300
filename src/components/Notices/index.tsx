import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { player } from "@/player";
import { t } from "@/i18n";
import { useLive } from "@/store/live";
import { dismissNotice, useNotices } from "@/store/notices";
import { RADIUS, TARGET, usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";
import { Pill } from "../ui/Pill";

const NOTICE_MS = 5000;

function Message({ text, action }: { text: string; action?: ReactElement }): ReactElement {
  const backgroundColor = usePalette().selected;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={[styles.message, !action && styles.passive, { backgroundColor }]}>
      <Label type="control" tone="onSelected" style={styles.text}>
        {text}
      </Label>
      {action}
    </View>
  );
}

/** Messages over the screen in front. Touches pass through those that have no button. */
export function Notices(): ReactElement | null {
  const inFront = useIsFocused();
  const audioFailed = useLive((live) => live.audioFailed);
  const notice = useNotices(({ notices }) => notices[0]);

  useEffect(() => {
    if (!notice || !inFront) return;
    const timer = setTimeout(dismissNotice, NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, inFront]);

  if (!inFront || !(notice || audioFailed)) return null;
  const retry = (
    <Pill name={t("action.retry")} look="marked" onPress={() => void player.lifeCycle.retry()} />
  );
  return (
    <SafeAreaView style={styles.layer}>
      {notice && <Message text={t(`notice.${notice}`)} />}
      {audioFailed && <Message text={t("notice.audioFailed")} action={retry} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    padding: 10,
    pointerEvents: "box-none",
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TARGET,
    padding: 4,
    borderRadius: RADIUS.sheet,
  },
  passive: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingHorizontal: 14 },
});
