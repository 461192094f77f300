import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";

/** On Play a message's room is fixed, since the neck must not move. */
const TEXTS = {
  free: {},
  fixed: { maxFontSizeMultiplier: 1.1, style: { lineHeight: 14 } },
  narrow: { maxFontSizeMultiplier: 1, style: { fontSize: 11, lineHeight: 13 } },
};

export type MessageRoom = keyof typeof TEXTS;

/** Touches pass through it. */
export function Message({ text, room }: { text: string; room: MessageRoom }): ReactElement {
  const backgroundColor = usePalette().selected;
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={[styles.message, { backgroundColor }]}>
      <Label type="control" tone="onSelected" {...TEXTS[room]}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
    pointerEvents: "none",
  },
});
