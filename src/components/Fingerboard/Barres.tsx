import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { inset, type NeckGeometry, RULER_HEIGHT } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { usePalette } from "@/themes/tokens";
import { Label } from "../ui/Label";
import { heldLook } from "./Highlights";
import { placedAt } from "./layout";
import { columnTitle } from "./Ruler";

/** A gold bar from each held fret number down across the strings. */
export function Barres({ geometry }: { geometry: NeckGeometry }): ReactElement[] {
  const look = heldLook(usePalette());
  const frets = useLive(useShallow((live) => new Set(live.held.barreFrets)));
  return [...frets].map((fret, index) => {
    const rect = { ...geometry.rulerRect(fret), height: RULER_HEIGHT + geometry.boardHeight };
    return (
      <View key={index} testID={`bar-${fret}`} style={[placedAt(inset(rect, 0.5)), look]}>
        <Label type="heading" tone="onMark" maxFontSizeMultiplier={1} style={styles.number}>
          {columnTitle(geometry, fret)}
        </Label>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  number: { textAlign: "center", lineHeight: 16 },
});
