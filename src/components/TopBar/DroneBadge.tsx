import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { useLive } from "@/store/live";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";

/** Lies on the button that leads to the drone's toggle, in the colour of the root that it holds. */
export function DroneBadge(): ReactElement | null {
  const backgroundColor = usePalette().root;
  const isDroning = useLive((live) => live.isDroning);
  if (!isDroning) return null;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Label type="control" tone="onMark" maxFontSizeMultiplier={1} style={styles.text}>
        {t("action.drone")}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    bottom: -2,
    alignSelf: "center",
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
  text: { fontSize: 11, lineHeight: 14 },
});
