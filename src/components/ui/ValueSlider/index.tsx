import Slider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import type { Limits } from "@/lib/instrument/limits";
import { TARGET, usePalette } from "@/themes/tokens";
import { Label } from "../Label";
import { fingerStep, stepped } from "./steps";

interface Props {
  label: string;
  name: string;
  value: number;
  valueText: string;
  limits: Limits;
  /** Keys take the finest, and fingers the finest that the width allows. Each divides the limits. */
  steps: number[];
  /** Its share of the row. */
  flex: number;
  /** Dimmed, but still movable. */
  idle: boolean;
  onChange(value: number): void;
}

const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

export function ValueSlider({ value, limits, steps, onChange, ...props }: Props): ReactElement {
  const palette = usePalette();
  const color = props.idle ? palette.subtle : palette.accent;
  const [width, setWidth] = useState(0);
  const step = fingerStep(steps, limits, width);

  // The slider has no keyboard control of its own in browsers.
  function onKeyDown(event: KeyboardEvent): void {
    const [up, down] = ([1, -1] as const).map((direction) =>
      stepped(value, Math.min(...steps), direction, limits),
    );
    const keys = { ArrowRight: up, ArrowUp: up, ArrowLeft: down, ArrowDown: down };
    const next = { ...keys, Home: limits.min, End: limits.max }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    onChange(next);
  }

  return (
    // On iOS the library's own name and value go to a view that passes no adjustment on.
    <View
      style={{ flex: props.flex }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={props.name}
      aria-valuetext={props.valueText}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(stepped(value, step, actionName === "increment" ? 1 : -1, limits))
      }
      {...(Platform.OS === "web" && {
        tabIndex: 0,
        onKeyDown,
        // Android would take these for a range of its own, beside the text.
        "aria-valuemin": limits.min,
        "aria-valuemax": limits.max,
        "aria-valuenow": value,
      })}
    >
      <View aria-hidden>
        <View style={styles.caption}>
          <Label type="detail" tone="subtle" numberOfLines={1} style={styles.label}>
            {props.label}
          </Label>
          <Label type="control" numberOfLines={1} style={styles.value}>
            {props.valueText}
          </Label>
        </View>
        <Slider
          value={value}
          minimumValue={limits.min}
          maximumValue={limits.max}
          step={step}
          tapToSeek
          onValueChange={(next) => onChange(Math.round(next))}
          minimumTrackTintColor={color}
          maximumTrackTintColor={palette.track}
          thumbTintColor={color}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "baseline", gap: 6, marginBottom: -8 },
  label: { flexShrink: 1 },
  value: { flexShrink: 0 },
  // Without touchAction, a browser takes a drag to the right for its own back swipe.
  track: { height: TARGET, ...Platform.select({ web: { touchAction: "none" } as ViewStyle }) },
});
