import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { cellTag, openNote } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { type Overlay, toneOf } from "@/lib/theory/overlay";
import { pitchClass } from "@/lib/theory/pitch";
import { nameOf, withSharps } from "@/lib/theory/spelling";
import { usePalette } from "@/themes/tokens";
import { dotRadius } from "./layout";
import { markTextSize, SvgLabel } from "./SvgLabel";

interface Props {
  geometry: NeckGeometry;
  overlay: Overlay | null;
}

/** Wide enough to carry a name with its sharp. */
const CAPO_WIDTH_EMS = 1.75;

/** The capo, and the names of the open strings that have no dot: bare, so that none looks like one. */
export function OpenStrings({ geometry, overlay }: Props): ReactElement {
  const palette = usePalette();
  const { instrument } = geometry;
  const hasCapo = instrument.capo > 0;
  const size = markTextSize(dotRadius(geometry));
  const column = geometry.columnsRect(instrument.capo);
  const width = CAPO_WIDTH_EMS * size;
  const notes = range(instrument.stringCount)
    .map((stringIndex) => openNote(instrument, stringIndex))
    .filter(({ midi }) => !toneOf(overlay, midi));

  return (
    <Svg {...geometry.size} style={StyleSheet.absoluteFill}>
      {hasCapo && (
        <Rect
          testID="capo"
          {...column}
          x={centreOf(column).x - width / 2}
          width={width}
          rx={width / 3}
          fill={palette.capo}
        />
      )}
      {notes.map(({ cell, midi }) => (
        <G key={cell.stringIndex} testID={`open-${cellTag(instrument, cell)}`}>
          <SvgLabel
            {...centreOf(geometry.cellRect(cell))}
            size={size}
            color={hasCapo ? palette.onCapo : palette.subtle}
          >
            {nameOf(withSharps(pitchClass(midi)))}
          </SvgLabel>
        </G>
      ))}
    </Svg>
  );
}
