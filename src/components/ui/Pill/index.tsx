import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type TextStyle } from "react-native";
import { type Palette, RADIUS, usePalette } from "@/themes/tokens";
import { Icon, type IconName } from "../Icon";
import { Label, MAX_TEXT_SCALE } from "../Label";
import { Tappable, type TappableProps } from "../Tappable";

const LOOKS = {
  plain: { fill: "control", ink: "text" },
  selected: { fill: "selected", ink: "onSelected" },
  marked: { fill: "note", ink: "onMark" },
  danger: { fill: "control", ink: "danger" },
} satisfies Record<string, Record<"fill" | "ink", keyof Palette>>;

interface Props extends Omit<TappableProps, "children"> {
  /** The accessible name, and the text unless `text` is given. */
  name: string;
  /** Null for an icon alone. */
  text?: string | null;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  lines?: number;
  maxTextScale?: number;
  textStyle?: StyleProp<TextStyle>;
}

export function Pill({
  name,
  text = name,
  icon,
  look = "plain",
  lines = 1,
  maxTextScale = MAX_TEXT_SCALE,
  textStyle,
  style,
  ...rest
}: Props): ReactElement {
  const { fill, ink } = LOOKS[look];
  const backgroundColor = usePalette()[fill];
  const glass = look === "plain" && isLiquidGlassAvailable();
  return (
    <Tappable
      aria-label={name}
      // For the forced colours in public/index.html. The types omit this prop of the web's.
      {...{ dataSet: { look } }}
      {...rest}
      style={[styles.pill, text !== null && styles.padded, !glass && { backgroundColor }, style]}
    >
      {glass && <GlassView style={styles.glass} />}
      {icon && <Icon name={icon} tone={ink} size={text === null ? 20 : 14} />}
      {text !== null && (
        <Label
          type="control"
          tone={ink}
          numberOfLines={lines}
          maxFontSizeMultiplier={maxTextScale}
          style={[styles.text, textStyle]}
        >
          {text}
        </Label>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADIUS.pill,
  },
  padded: { paddingHorizontal: 12 },
  glass: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.pill, pointerEvents: "none" },
  text: { flexShrink: 1 },
});
