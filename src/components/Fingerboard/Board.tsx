import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import type { Hands } from "@/lib/instrument/hands";
import { inset, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Ruler } from "./Ruler";

interface Props {
  geometry: NeckGeometry;
  hands: Hands;
}

/** What lies under the strings: wood, frets, nut, the ruler above them, and the mute keys. */
export const Board = memo(function Board({ geometry, hands }: Props): ReactElement {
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
      {hands === "two" &&
        range(instrument.stringCount).map((stringIndex) => (
          <Rect
            key={stringIndex}
            {...inset(geometry.cellRect({ stringIndex, fret: instrument.capo }), 1)}
            rx={RADIUS.small}
            fill={palette.control}
          />
        ))}
      {range(2, strumColumn + 1).map((column) => (
        <Line key={column} {...wire(column)} stroke={palette.fretWire} strokeWidth={1.5} />
      ))}
      <Line testID="nut" {...wire(1)} stroke={palette.nut} strokeWidth={5} />
      <Ruler geometry={geometry} hands={hands} />
    </Svg>
  );
});
