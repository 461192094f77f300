import { memoize } from "es-toolkit";
import { type ReactElement, useMemo } from "react";
import type { ViewStyle } from "react-native";
import { type Cell, cellsOfPitch, cellTag } from "@/lib/instrument/instrument";
import { inset, type NeckGeometry } from "@/lib/playing/neckGeometry";
import type { LiveState } from "@/store/live";
import { type Palette, RADIUS, usePalette } from "@/themes/tokens";
import { LiveBoxes } from "../Live";
import type { Box } from "../Live/types";
import { placedAt } from "./layout";

/** Listen plays one cell, and shows the others of the same pitch. `both` is also held. */
type Light = "held" | "played" | "samePitch" | "both";

/** Gold alone is faint on the light board, and most of a small cell lies behind its dot. */
export const heldLook = (palette: Palette): ViewStyle => ({
  backgroundColor: palette.touch,
  borderColor: palette.onMark,
  borderWidth: 1.5,
  borderRadius: RADIUS.small,
});

function lookOf(light: Light, palette: Palette): ViewStyle {
  if (light === "held") return heldLook(palette);
  return {
    backgroundColor: light === "both" ? palette.touch : palette.listenFill,
    borderColor: palette.listen,
    borderWidth: light === "samePitch" ? 1 : 4,
    borderRadius: RADIUS.small,
  };
}

/** By plain numbers, so that a bend or a strum draws nothing here. */
function litCells(
  { held, voices }: LiveState,
  geometry: NeckGeometry,
  cellsOf: (midi: number) => Cell[],
): Map<number, Light> {
  const { instrument, strumColumn } = geometry;
  const slotOf = ({ stringIndex, fret }: Cell): number => stringIndex * strumColumn + fret;
  const lights = new Map<number, Light>();
  const played = voices.filter(
    ({ performer, state }) => performer === "listen" && state !== "release",
  );
  const newest = played.at(-1);
  for (const cell of newest ? cellsOf(newest.midi) : []) {
    lights.set(slotOf(cell), "samePitch");
  }
  for (const cell of held.cells) lights.set(slotOf(cell), "held");
  for (const { stringIndex, fretFromCapo } of played) {
    const slot = slotOf({ stringIndex, fret: instrument.capo + fretFromCapo! });
    lights.set(slot, lights.get(slot) === "held" ? "both" : "played");
  }
  return lights;
}

/** Lights the cells that fingers hold in gold, and rings Listen's in blue. */
export function Highlights({ geometry }: { geometry: NeckGeometry }): ReactElement {
  const palette = usePalette();
  const { instrument, strumColumn } = geometry;
  // Asked in every frame while Listen plays.
  const cellsOf = useMemo(
    () => memoize((midi: number) => cellsOfPitch(instrument, midi)),
    [instrument],
  );
  function boxOf([slot, light]: [number, Light]): Box {
    const cell = { stringIndex: Math.floor(slot / strumColumn), fret: slot % strumColumn };
    const style = { ...placedAt(inset(geometry.cellRect(cell), 0.5)), ...lookOf(light, palette) };
    return { testID: `lit-${cellTag(instrument, cell)}`, style };
  }
  return (
    <LiveBoxes
      select={(live) => litCells(live, geometry, cellsOf)}
      show={(lights) => [...lights].map(boxOf)}
    />
  );
}
