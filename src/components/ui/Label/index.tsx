import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { type Palette, TYPE, usePalette } from "@/themes/tokens";

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  tone?: keyof Palette;
}

/** A landscape phone has little height to give to larger text. */
export const MAX_TEXT_SCALE = 1.3;

export function Label({ type = "body", tone = "text", style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} {...rest} style={[TYPE[type], { color }, style]} />
  );
}
