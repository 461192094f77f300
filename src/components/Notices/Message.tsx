import { type ReactElement, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";

interface Props {
  text: string;
  style?: ViewStyle;
  /** A button. Touches pass through a message that has none. */
  children?: ReactNode;
}

export function Message({ text, style, children }: Props): ReactElement {
  const backgroundColor = usePalette().selected;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      role="alert"
      style={[styles.message, !children && styles.passive, { backgroundColor }, style]}
    >
      <Label type="control" tone="onSelected" style={styles.text}>
        {text}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", alignItems: "center", padding: 2, borderRadius: RADIUS.sheet },
  passive: { minHeight: 20, borderRadius: RADIUS.large, pointerEvents: "none" },
  text: { flexShrink: 1, paddingHorizontal: 12 },
});
