import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { type Cell, cellTag, openNote } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { overlayDots } from "@/lib/instrument/dots";
import { type Overlay, type OverlayLabels, toneOf } from "@/lib/theory/overlay";
import { pitchClass } from "@/lib/theory/pitch";
import { nameOf, withSharps } from "@/lib/theory/spelling";
import { usePalette } from "@/themes/tokens";
import { dotRadius } from "./layout";
import { SvgLabel } from "./SvgLabel";

interface Props {
  geometry: NeckGeometry;
  overlay: Overlay | null;
  labels: OverlayLabels;
}

interface Mark {
  cell: Cell;
  label: string;
  kind: "open" | "dot" | "root";
}

const CAPO_WIDTH = 14;

/** What lies over the strings: the capo, the open strings' names and the overlay's dots. */
export const Marks = memo(function Marks({ geometry, overlay, labels }: Props): ReactElement {
  const palette = usePalette();
  const { instrument } = geometry;
  const hasCapo = instrument.capo > 0;
  const radius = dotRadius(geometry);
  const looks = {
    dot: { fill: palette.note, ink: palette.onMark, radius, corner: radius },
    root: { fill: palette.root, ink: palette.onMark, radius, corner: radius / 2 },
    open: hasCapo
      ? { fill: palette.selected, ink: palette.onSelected, radius: radius * 0.85, corner: radius }
      : { fill: "none", ink: palette.subtle, radius, corner: radius },
  };
  const openNames = range(instrument.stringCount)
    .map((stringIndex) => openNote(instrument, stringIndex))
    .filter(({ midi }) => !toneOf(overlay, midi))
    .map(({ cell, midi }): Mark => ({
      cell,
      label: nameOf(withSharps(pitchClass(midi))),
      kind: "open",
    }));
  const dots = overlayDots(instrument, overlay).map((dot): Mark => ({
    cell: dot.cell,
    label: dot.labels[labels],
    kind: dot.isRoot ? "root" : "dot",
  }));
  const capoColumn = geometry.columnsRect(instrument.capo);

  return (
    <Svg {...geometry.size} style={StyleSheet.absoluteFill}>
      {hasCapo && (
        <Rect
          {...capoColumn}
          x={centreOf(capoColumn).x - CAPO_WIDTH / 2}
          width={CAPO_WIDTH}
          rx={CAPO_WIDTH / 2}
          fill={palette.selected}
        />
      )}
      {[...openNames, ...dots].map(({ cell, label, kind }) => {
        const { x, y } = centreOf(geometry.cellRect(cell));
        const look = looks[kind];
        const key = cellTag(instrument, cell);
        return (
          <G key={key} testID={`${kind}-${key}`}>
            <Rect
              x={x - look.radius}
              y={y - look.radius}
              width={2 * look.radius}
              height={2 * look.radius}
              rx={look.corner}
              fill={look.fill}
            />
            <SvgLabel x={x} y={y} size={Math.max(11, radius * 0.78)} color={look.ink}>
              {label}
            </SvgLabel>
          </G>
        );
      })}
    </Svg>
  );
});
