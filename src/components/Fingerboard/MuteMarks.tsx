import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { stringNumber } from "@/lib/instrument/instrument";
import { inset, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Icon } from "../ui/Icon";
import { placedAt } from "./layout";

/** A × in place of each muted string's open note, as in a chord chart. */
export function MuteMarks({ geometry }: { geometry: NeckGeometry }): ReactElement[] {
  const backgroundColor = usePalette().touch;
  const { instrument } = geometry;
  return useLive(useShallow((live) => live.held.mutedStrings)).map((stringIndex) => (
    <View
      key={stringIndex}
      testID={`muted-${stringNumber(instrument, stringIndex)}`}
      style={[
        placedAt(inset(geometry.cellRect({ stringIndex, fret: instrument.capo }), 1)),
        styles.mark,
        { backgroundColor },
      ]}
    >
      <Icon name="close" tone="onMark" size={24} />
    </View>
  ));
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.small },
});
