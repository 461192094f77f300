import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { stringNumber } from "@/lib/instrument/instrument";
import { inset, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Icon } from "../ui/Icon";
import { placedAt } from "./layout";

/** One element for good, so that React never renders its drawing again. */
const CROSS = <Icon name="close" tone="onMark" size={24} />;

/** A × in place of each muted string's open note, as in a chord chart. The others wait unseen. */
export function MuteMarks({ geometry }: { geometry: NeckGeometry }): ReactElement[] {
  const backgroundColor = usePalette().touch;
  const { instrument } = geometry;
  const mutedStrings = useLive(useShallow((live) => live.held.mutedStrings));
  return range(instrument.stringCount).map((stringIndex) => {
    const isMuted = mutedStrings.includes(stringIndex);
    return (
      <View
        key={stringIndex}
        // Or a phone would move the drawing to another parent each time that the view turns opaque.
        collapsable={false}
        testID={isMuted ? `muted-${stringNumber(instrument, stringIndex)}` : undefined}
        style={[
          placedAt(inset(geometry.cellRect({ stringIndex, fret: instrument.capo }), 1)),
          styles.mark,
          { backgroundColor, opacity: isMuted ? 1 : 0 },
        ]}
      >
        {CROSS}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.small },
});
