import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { type Cell, cellTag } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { type LiveState, useLive } from "@/store/live";
import { RADIUS, usePalette } from "@/themes/tokens";
import { dotRadius, placedAt } from "./layout";

function litCells({ heldCells, voices }: LiveState, capo: number): Cell[] {
  const shown = Object.values(voices).flatMap((voice) =>
    voice?.highlight && voice.state !== "release"
      ? [{ stringIndex: voice.stringIndex, fret: capo + voice.fret! }]
      : [],
  );
  return [...heldCells, ...shown];
}

/** Lights the cells that fingers hold, and those that Listen plays. */
export function Highlights({ geometry }: { geometry: NeckGeometry }): ReactElement[] {
  const backgroundColor = usePalette().touch;
  const { instrument, strumColumn } = geometry;
  // As plain numbers, so that a move within a cell renders nothing.
  const slots = useLive(
    useShallow(
      (live) =>
        new Set(
          litCells(live, instrument.capo).map((cell) => cell.stringIndex * strumColumn + cell.fret),
        ),
    ),
  );

  return [...slots].map((slot) => {
    const cell = { stringIndex: Math.floor(slot / strumColumn), fret: slot % strumColumn };
    const rect = geometry.cellRect(cell);
    const { x, y } = centreOf(rect);
    const width = Math.min(rect.width - 2, dotRadius(geometry) * 4);
    const height = rect.height - 4;
    return (
      <View
        key={slot}
        testID={`lit-${cellTag(instrument, cell)}`}
        style={[
          placedAt({ x: x - width / 2, y: y - height / 2, width, height }),
          { backgroundColor, borderRadius: RADIUS.small, opacity: 0.75 },
        ]}
      />
    );
  });
}
