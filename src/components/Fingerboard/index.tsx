import { range } from "es-toolkit";
import { type ReactElement, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useNeckGesture } from "@/hooks/useNeckGesture";
import { usePrimaryButtonOnly } from "@/hooks/usePrimaryButtonOnly";
import type { Instrument } from "@/lib/instrument/instrument";
import { NeckGeometry, type Size } from "@/lib/playing/neckGeometry";
import type { Overlay, OverlayLabels } from "@/lib/theory/overlay";
import { AccessibleCells } from "./AccessibleCells";
import { Board } from "./Board";
import { GuitarString } from "./GuitarString";
import { Highlights } from "./Highlights";
import { Marks } from "./Marks";

interface Props extends Size {
  instrument: Instrument;
  overlay: Overlay | null;
  labels: OverlayLabels;
  /** Everything is let go when this turns false. */
  playable: boolean;
}

export function Fingerboard(props: Props): ReactElement {
  const { instrument, overlay, width, height } = props;
  const geometry = useMemo(
    () => new NeckGeometry(instrument, { width, height }),
    [instrument, width, height],
  );
  const { gesture, handle } = useNeckGesture(geometry, props.playable);
  const area = useRef<View>(null);
  usePrimaryButtonOnly(area);

  return (
    <View ref={area} testID="fingerboard" style={geometry.size}>
      <View aria-hidden style={styles.drawing}>
        <Board geometry={geometry} />
        <Highlights geometry={geometry} />
        {range(instrument.stringCount).map((stringIndex) => (
          <GuitarString key={stringIndex} geometry={geometry} stringIndex={stringIndex} />
        ))}
        <Marks geometry={geometry} overlay={overlay} labels={props.labels} />
      </View>
      <AccessibleCells geometry={geometry} overlay={overlay} onTouch={handle} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
