import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { usePalette } from "@/themes/tokens";
import { Label } from "../Label";
import { fingerStep } from "./steps";
import { Track } from "./Track";
import type { SliderValue } from "./types";

interface Props extends SliderValue {
  label: string;
  /** Its share of the row. */
  flex: number;
  /** Dimmed, but still movable. */
  idle: boolean;
}

export function ValueSlider({ label, flex, idle, ...slider }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View style={{ flex }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {/* Chromium would hand a touch on a plain view to the track beside it. */}
      <Pressable aria-hidden tabIndex={-1} style={styles.caption}>
        <Label type="detail" tone="subtle" numberOfLines={1} style={styles.label}>
          {label}
        </Label>
        <Label type="control" numberOfLines={1} style={styles.value}>
          {slider.valueText}
        </Label>
      </Pressable>
      <Track
        {...slider}
        step={fingerStep(slider.steps, slider.limits, width)}
        color={idle ? palette.subtle : palette.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 6,
    // It reaches into the track's target, and lies over it only as far as its words go.
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginBottom: -8,
    zIndex: 1,
    cursor: "auto",
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 0 },
});
