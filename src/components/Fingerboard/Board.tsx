import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Line, Rect } from "react-native-svg";
import { t } from "@/i18n";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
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

function columnTitle({ instrument: { capo }, strumColumn }: NeckGeometry, column: number): string {
  if (column === strumColumn) return t("neck.strum");
  if (column === capo) return t("neck.capo");
  return capo > 0 && column > capo ? `+${column - capo}` : String(column);
}

/** What lies under the strings: wood, frets, nut, and the numbers above them. */
export const Board = memo(function Board({ geometry }: { geometry: NeckGeometry }): ReactElement {
  const palette = usePalette();
  const { instrument, strumColumn, top, boardHeight } = geometry;
  const wire = (column: number) => {
    const x = geometry.edgeX(column);
    return { x1: x, x2: x, y1: top, y2: top + boardHeight };
  };
  const strumZone = geometry.columnsRect(strumColumn);
  const squareEnd = {
    ...strumZone,
    x: geometry.edgeX(strumColumn) - RADIUS.medium,
    width: 2 * RADIUS.medium,
  };

  return (
    <Svg {...geometry.size} style={StyleSheet.absoluteFill}>
      <Rect {...strumZone} rx={RADIUS.medium} fill={palette.strumZone} />
      <Rect {...squareEnd} fill={palette.strumZone} />
      <Rect {...geometry.columnsRect(1, instrument.fretCount)} fill={palette.board} />
      {instrument.capo > 0 && (
        <Rect
          testID="behind-capo"
          {...geometry.columnsRect(0, instrument.capo - 1)}
          fill={palette.behindCapo}
        />
      )}
      {range(1, strumColumn + 1).map((column) => {
        const { x } = centreOf(geometry.columnsRect(column));
        const isCapo = column === instrument.capo;
        return (
          <G key={column}>
            <Line {...wire(column)} stroke={palette.fretWire} strokeWidth={1.5} />
            <SvgLabel
              x={x}
              y={top - 18}
              size={12}
              weight={isCapo ? "strong" : "regular"}
              color={isCapo ? palette.text : palette.subtle}
            >
              {columnTitle(geometry, column)}
            </SvgLabel>
            {column < strumColumn &&
              INLAY_OFFSETS[column]?.map((offset) => (
                <Circle key={offset} cx={x + offset} cy={top - 6} r={2} fill={palette.subtle} />
              ))}
          </G>
        );
      })}
      <Line testID="nut" {...wire(1)} stroke={palette.nut} strokeWidth={5} />
    </Svg>
  );
});
