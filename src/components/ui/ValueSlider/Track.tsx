import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { View } from "react-native";
import { TARGET, usePalette } from "@/themes/tokens";
import { stepped } from "./steps";
import type { TrackProps } from "./types";

const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

export function Track({ value, limits, step, onChange, ...props }: TrackProps): ReactElement {
  const palette = usePalette();
  return (
    // On iOS the library's own name and value go to a view that passes no adjustment on.
    <View
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={props.name}
      aria-valuetext={props.valueText}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(stepped(value, step, actionName === "increment" ? 1 : -1, limits))
      }
    >
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={limits.min}
          maximumValue={limits.max}
          step={step}
          tapToSeek
          onValueChange={(next) => onChange(Math.round(next))}
          minimumTrackTintColor={props.color}
          maximumTrackTintColor={palette.track}
          thumbTintColor={props.color}
          style={{ height: TARGET }}
        />
      </View>
    </View>
  );
}
