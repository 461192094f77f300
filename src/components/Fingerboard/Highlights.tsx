import { maxBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { type Cell, cellsOfPitch, cellTag, type Neck } from "@/lib/instrument/instrument";
import { inset, type NeckGeometry, type Rect, RULER_HEIGHT } from "@/lib/playing/neckGeometry";
import { type LiveState, useLive } from "@/store/live";
import { RADIUS, usePalette } from "@/themes/tokens";
import { placedAt } from "./layout";

interface Props {
  geometry: NeckGeometry;
}

/** For the other cells of the pitch that Listen plays. */
const SAME_PITCH_OPACITY = 0.45;
/** The barre's number, and the fingers on its fret, show through. */
const BARRE_OPACITY = 0.6;

function Light({
  testID,
  rect,
  opacity,
}: {
  testID: string;
  rect: Rect;
  opacity: number;
}): ReactElement {
  const { touch: backgroundColor, onMark: borderColor } = usePalette();
  // Gold alone is faint on the light board, and most of a small cell lies behind its dot.
  const look = { backgroundColor, borderColor, borderWidth: 1.5, borderRadius: RADIUS.small };
  return <View testID={testID} style={[placedAt(inset(rect, 0.5)), look, { opacity }]} />;
}

/** Each lit cell and its opacity; where a cell comes twice, the later counts. */
function litCells({ held, voices }: LiveState, neck: Neck): [Cell, number][] {
  const shown = Object.values(voices).flatMap((voice) =>
    voice?.highlight && voice.state !== "release" ? [voice] : [],
  );
  const newest = maxBy(shown, ({ id }) => id);
  const samePitch = newest ? cellsOfPitch(neck, newest.midi) : [];
  const played = shown.map(({ stringIndex, fret }) => ({ stringIndex, fret: neck.capo + fret! }));
  return [
    ...samePitch.map((cell): [Cell, number] => [cell, SAME_PITCH_OPACITY]),
    ...[...played, ...held.cells].map((cell): [Cell, number] => [cell, 1]),
  ];
}

/** Lights the cells that fingers hold, and those of the pitch that Listen plays. */
export function Highlights({ geometry }: Props): ReactElement[] {
  const { instrument, strumColumn } = geometry;
  // As plain numbers, so that a bend or a strum renders nothing here.
  const slots = useLive(
    useShallow(
      (live) =>
        new Map(
          litCells(live, instrument).map(([cell, opacity]) => [
            cell.stringIndex * strumColumn + cell.fret,
            opacity,
          ]),
        ),
    ),
  );

  return [...slots].map(([slot, opacity]) => {
    const cell = { stringIndex: Math.floor(slot / strumColumn), fret: slot % strumColumn };
    const testID = `lit-${cellTag(instrument, cell)}`;
    return <Light key={slot} testID={testID} rect={geometry.cellRect(cell)} opacity={opacity} />;
  });
}

/** A gold bar from each held fret number down across the strings. */
export function Barres({ geometry }: Props): ReactElement[] {
  const frets = useLive(useShallow((live) => new Set(live.held.barreFrets)));
  return [...frets].map((fret) => {
    const rect = { ...geometry.rulerRect(fret), height: RULER_HEIGHT + geometry.boardHeight };
    return <Light key={fret} testID={`bar-${fret}`} rect={rect} opacity={BARRE_OPACITY} />;
  });
}
