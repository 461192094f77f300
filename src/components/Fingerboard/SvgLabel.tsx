import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Text } from "react-native-svg";
import type { Point } from "@/lib/playing/neckGeometry";
import { FONT } from "@/themes/tokens";

interface Props extends Point {
  size: number;
  color: string;
  weight?: keyof typeof FONT;
  children: string;
}

/** Half the height of Inter's capitals, in ems: baselines align alike on every platform. */
const HALF_CAP_HEIGHT = 0.36;
/** Inter has no ♯ or ♭, and a browser's own choice for them is a serif. */
const FALLBACK = Platform.OS === "web" ? ", system-ui, sans-serif" : "";

export const markTextSize = (dotRadius: number): number => Math.max(11, dotRadius * 0.78);

/** Text centred on a point. */
export function SvgLabel({ x, y, size, color, weight = "strong", children }: Props): ReactElement {
  return (
    <Text
      x={x}
      y={y + size * HALF_CAP_HEIGHT}
      fontSize={size}
      fontFamily={FONT[weight] + FALLBACK}
      textAnchor="middle"
      fill={color}
    >
      {children}
    </Text>
  );
}
