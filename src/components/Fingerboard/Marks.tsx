import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { overlayDots } from "@/lib/instrument/dots";
import type { NeckGeometry } from "@/lib/playing/neckGeometry";
import type { Overlay, OverlayLabels } from "@/lib/theory/overlay";
import { DotRow } from "./DotRow";
import { OpenStrings } from "./OpenStrings";

interface Props {
  geometry: NeckGeometry;
  overlay: Overlay | null;
  labels: OverlayLabels;
}

/** What lies over the strings: the capo, the open strings' names and the overlay's dots. */
export const Marks = memo(function Marks({ geometry, overlay, labels }: Props): ReactElement {
  const { instrument } = geometry;
  const dots = overlayDots(instrument, overlay);
  return (
    <View style={StyleSheet.absoluteFill}>
      <OpenStrings geometry={geometry} overlay={overlay} />
      {overlay &&
        range(instrument.stringCount).map((stringIndex) => (
          <DotRow
            // A new scale or chord mounts new rows, which come in afresh.
            key={[overlay.mode, overlay.rootName, overlay.type.id, stringIndex].join()}
            geometry={geometry}
            stringIndex={stringIndex}
            dots={dots.filter(({ cell }) => cell.stringIndex === stringIndex)}
            labels={labels}
          />
        ))}
    </View>
  );
});
