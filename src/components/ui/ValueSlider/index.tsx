import Slider from "@react-native-community/slider";
import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import type { Limits } from "@/lib/instrument/limits";
import { TARGET, usePalette } from "@/themes/tokens";
import { Label } from "../Label";

interface Props {
  label: string;
  name: string;
  value: number;
  valueText: string;
  limits: Limits;
  step: number;
  /** Dimmed, but still movable. */
  idle: boolean;
  onChange(value: number): void;
}

export function ValueSlider({ value, limits, step, onChange, ...props }: Props): ReactElement {
  const palette = usePalette();
  const color = props.idle ? palette.subtle : palette.accent;

  // The slider has no keyboard control of its own in browsers.
  function onKeyDown(event: KeyboardEvent): void {
    const [up, down] = [value + step, value - step];
    const keys = { ArrowRight: up, ArrowUp: up, ArrowLeft: down, ArrowDown: down };
    const next = { ...keys, Home: limits.min, End: limits.max }[event.key];
    if (next === undefined) return;
    event.preventDefault();
    onChange(clamp(next, limits.min, limits.max));
  }

  return (
    <View style={styles.slider}>
      <View style={styles.caption}>
        <Label type="detail" tone="subtle" numberOfLines={1} style={styles.label}>
          {props.label}
        </Label>
        <Label type="control">{props.valueText}</Label>
      </View>
      <Slider
        aria-label={props.name}
        aria-valuemin={limits.min}
        aria-valuemax={limits.max}
        aria-valuenow={value}
        aria-valuetext={props.valueText}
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
        {...(Platform.OS === "web"
          ? { tabIndex: 0 as const, onKeyDown }
          : // Only View translates aria props, and the phones' slider is not one.
            { accessibilityLabel: props.name, accessibilityValue: { text: props.valueText } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  caption: { flexDirection: "row", alignItems: "baseline", gap: 4, marginBottom: -8 },
  label: { flex: 1 },
  // Without touchAction, a browser takes a drag to the right for its own back swipe.
  track: { height: TARGET, ...Platform.select({ web: { touchAction: "none" } as ViewStyle }) },
});
