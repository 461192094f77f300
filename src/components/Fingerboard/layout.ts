import type { ViewStyle } from "react-native";
import type { NeckGeometry, Rect } from "@/lib/playing/neckGeometry";

export const placedAt = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: "absolute",
  left: x,
  top: y,
  width,
  height,
});

export const dotRadius = (geometry: NeckGeometry): number =>
  Math.min(
    geometry.rowHeight * 0.34,
    geometry.fretWidth * 0.42,
    geometry.columnsRect(0).width * 0.44,
  );
