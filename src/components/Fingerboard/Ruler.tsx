import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { Circle, G, Rect } from "react-native-svg";
import { t } from "@/i18n";
import type { Hands } from "@/lib/instrument/hands";
import { centreOf, inset, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { RADIUS, usePalette } from "@/themes/tokens";
import { SvgLabel } from "./SvgLabel";

/** The offsets of each fret's position marks. They belong to the neck, so a capo does not move them. */
const INLAY_OFFSETS: Partial<Record<number, number[]>> = {
  3: [0],
  5: [0],
  7: [0],
  9: [0],
  12: [-4, 4],
};

/** Points above the board. In Two hands a caption comes between a title and its marks. */
const HEIGHTS = {
  one: { title: 18, inlay: 6 },
  two: { title: 27, inlay: 5 },
};
const CAPTION_HEIGHT = 14;

/** Null for the open column, which has no number. */
export function columnTitle(
  { instrument: { capo }, strumColumn }: NeckGeometry,
  column: number,
): string | null {
  if (column === 0) return null;
  if (column === strumColumn) return t("neck.strum");
  if (column === capo) return t("neck.capo");
  return capo > 0 && column > capo ? `+${column - capo}` : String(column);
}

/** The fret numbers and position marks. In Two hands the numbers are keys that say what they do. */
export function Ruler({
  geometry,
  hands,
}: {
  geometry: NeckGeometry;
  hands: Hands;
}): ReactElement[] {
  const palette = usePalette();
  const { instrument, strumColumn, top } = geometry;
  return range(strumColumn + 1).map((column) => {
    const rect = geometry.rulerRect(column);
    const { x } = centreOf(rect);
    const isFret = column < strumColumn;
    const isKey = hands === "two" && isFret && column > instrument.capo;
    const isMute = hands === "two" && column === instrument.capo;
    const isStrong = isKey || column === instrument.capo;
    const heights = HEIGHTS[isKey || isMute ? "two" : "one"];
    const title = columnTitle(geometry, column);
    return (
      <G key={column}>
        {isKey && <Rect {...inset(rect, 1)} rx={RADIUS.small} fill={palette.control} />}
        {title && (
          <SvgLabel
            x={x}
            y={top - heights.title}
            size={12}
            weight={isStrong ? "strong" : "regular"}
            color={isStrong ? palette.text : palette.subtle}
          >
            {title}
          </SvgLabel>
        )}
        {(isKey || isMute) && (
          <SvgLabel
            x={x}
            y={top - CAPTION_HEIGHT}
            size={11}
            weight={isMute ? "strong" : "regular"}
            color={isMute ? palette.text : palette.subtle}
          >
            {t(isMute ? "neck.mute" : "neck.barre")}
          </SvgLabel>
        )}
        {isFret &&
          INLAY_OFFSETS[column]?.map((offset) => (
            <Circle
              key={offset}
              cx={x + offset}
              cy={top - heights.inlay}
              r={2}
              fill={palette.subtle}
            />
          ))}
      </G>
    );
  });
}
