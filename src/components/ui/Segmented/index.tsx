import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, usePalette } from "@/themes/tokens";
import { ChipGroup, type ChoiceProps } from "../ChipGroup";

const MAX_SEGMENT_WIDTH = 80;

/**
 * For Android and browsers. The library's control misses a tap on Android while a fret is held, and
 * in a browser it does not tell screen readers what is selected.
 */
export function Segmented<T extends string>(props: ChoiceProps<T>): ReactElement {
  const backgroundColor = usePalette().control;
  return (
    <ChipGroup
      {...props}
      style={[styles.elastic, { maxWidth: MAX_SEGMENT_WIDTH * props.options.length }]}
      rowStyle={[styles.track, { backgroundColor }]}
      chipStyle={[styles.elastic, styles.segment]}
    />
  );
}

const styles = StyleSheet.create({
  // The space around the words is whatever the row has left, so large text takes that first.
  elastic: { flexGrow: 1, flexShrink: 1 },
  track: { gap: 0, borderRadius: RADIUS.pill },
  segment: { paddingHorizontal: 4 },
});
