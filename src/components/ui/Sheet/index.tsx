import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useModalKeys } from "@/hooks/useModalKeys";
import { t } from "@/i18n";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Pill } from "../Pill";
import { preventFlings } from "../preventFlings";
import { Scrim } from "../Scrim";
import { ScrollCue } from "../ScrollCue";

interface Props {
  name: string;
  /** Stays in sight beside the close button while the rest scrolls. */
  header: ReactNode;
  /** Keeps its height, and so its header's place, while its content changes. */
  tall?: boolean;
  /** False for content that scrolls a part of itself. */
  scrolls?: boolean;
  children: ReactNode;
  onClose(): void;
}

const SIDE_PADDING = 12;
const RISE_POINTS = 48;
const DISMISS_POINTS = 80;
const SETTLE = { duration: 160 };

/** A panel over the Play screen. It closes by its button, a drag down or a touch outside. */
export function Sheet(props: Props): ReactElement {
  const { name, header, tall, scrolls = true, children, onClose } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const panel = useRef<View>(null);
  useModalKeys(panel, onClose);
  const drop = useSharedValue(RISE_POINTS);
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(12)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > DISMISS_POINTS) onClose();
          else drop.set(withTiming(0, SETTLE));
        }),
    [drop, onClose],
  );

  const margins = {
    paddingTop: insets.top + 6,
    paddingLeft: Math.max(0, insets.left - SIDE_PADDING),
    paddingRight: Math.max(0, insets.right - SIDE_PADDING),
  };
  return (
    <View style={[styles.backdrop, margins]}>
      <Scrim onPress={onClose} />
      <Animated.View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={name}
        style={[styles.panel, tall && styles.tall, { backgroundColor: palette.sheet }, dropStyle]}
      >
        <GestureDetector gesture={drag}>
          <View ref={preventFlings} collapsable={false} style={styles.top}>
            <View style={[styles.handle, { backgroundColor: palette.track }]} />
            <View style={styles.header}>
              {header}
              <Pill name={t("action.close")} text={null} icon="close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scrolls ? (
          <ScrollCue>
            {(watchers) => (
              <ScrollView
                {...watchers}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: Math.max(insets.bottom, 12) },
                ]}
              >
                {children}
              </ScrollView>
            )}
          </ScrollCue>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "flex-end", overflow: "hidden" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 920,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderCurve: "continuous",
  },
  fill: { flex: 1 },
  tall: { height: 400 },
  top: { paddingHorizontal: SIDE_PADDING, paddingVertical: 5, gap: 4 },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: RADIUS.pill },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  content: { paddingHorizontal: SIDE_PADDING, gap: 6 },
});
