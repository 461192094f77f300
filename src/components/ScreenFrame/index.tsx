import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useIsUpright } from "@/hooks/useIsUpright";
import { t } from "@/i18n";
import { usePalette } from "@/themes/tokens";
import { Notices } from "../Notices";
import { coveredIf } from "../ui/covered";
import { FullMessage } from "../ui/FullMessage";
import { watchFingers } from "../ui/Tappable/presses";
import { TapShield } from "../ui/TapShield";

const NOTICE_PLACES = { stage: "underNeck", page: "below", sheet: "above" } as const;

interface Props {
  kind: "stage" | "page" | "sheet";
  children: ReactElement;
}

/** What every screen has around it. It is not at the root, since iOS presents sheets above that. */
export function ScreenFrame({ kind, children }: Props): ReactElement {
  const inFront = useIsFocused();
  const { scrim } = usePalette();
  const upright = useIsUpright();
  return (
    // Each screen has its own root, with none around them. On Android a slider or a scroll cancels
    // every gesture of its roots, and an outer root keeps the system's cancel from an inner one.
    <GestureHandlerRootView>
      <View {...watchFingers(kind === "sheet")} style={styles.frame}>
        <View
          // Phones keep what lies under a sheet from screen readers by themselves.
          {...coveredIf(upright || (Platform.OS === "web" && !inFront))}
          style={[
            styles.fill,
            kind !== "page" && styles.played,
            kind === "sheet" && [styles.sheet, { backgroundColor: scrim }],
          ]}
        >
          <View style={styles.fill}>{children}</View>
          {inFront && !upright && <Notices place={NOTICE_PLACES[kind]} />}
        </View>
        {inFront && upright && <FullMessage title={t("turn.title")} message={t("turn.message")} />}
        {inFront && <TapShield />}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
  // A browser that takes a resting palm for a scroll, a pinch or a selection withholds other fingers.
  played: { ...Platform.select({ web: { touchAction: "none", userSelect: "none" } as ViewStyle }) },
  sheet: { flexDirection: "column-reverse" },
});
