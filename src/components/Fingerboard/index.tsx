import { range } from "es-toolkit";
import { type ReactElement, useMemo, useRef } from "react";
import { type AccessibilityRole, Platform, StyleSheet, View, type ViewProps } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useNeckGesture } from "@/hooks/useNeckGesture";
import { useNeckEvents } from "@/hooks/useNeckEvents";
import { t } from "@/i18n";
import type { Hands } from "@/lib/instrument/hands";
import type { Instrument } from "@/lib/instrument/instrument";
import { NeckGeometry, type Rect } from "@/lib/playing/neckGeometry";
import type { Overlay, OverlayLabels } from "@/lib/theory/overlay";
import { AccessibleCells } from "./AccessibleCells";
import { Barres } from "./Barres";
import { Board } from "./Board";
import { GuitarString } from "./GuitarString";
import { Highlights } from "./Highlights";
import { placedAt } from "./layout";
import { Marks } from "./Marks";
import { MuteMarks } from "./MuteMarks";

interface Props {
  /** Where the neck lies on the screen. */
  area: Rect;
  instrument: Instrument;
  hands: Hands;
  overlay: Overlay | null;
  labels: OverlayLabels;
  /** Everything is let go when this turns false. */
  playable: boolean;
}

/** VoiceOver passes touches straight to such a view. Android throws on the role; the types omit it. */
const DIRECT_TOUCH: ViewProps | undefined = Platform.select({
  ios: {
    accessible: true,
    accessibilityRole: "allowsDirectInteraction" as AccessibilityRole,
    accessibilityLabel: t("neck.playDirectly"),
  },
});

/** Takes touches over the whole screen, so that a stroke may start and turn outside the board. */
export function Fingerboard(props: Props): ReactElement {
  const { area, instrument, hands, overlay } = props;
  const { width, height } = area;
  const geometry = useMemo(
    () => new NeckGeometry(instrument, { width, height }),
    [instrument, width, height],
  );
  const { gesture, touchPlayer } = useNeckGesture(geometry, area, hands, props.playable);
  const screen = useRef<View>(null);
  useNeckEvents(screen);

  return (
    <View ref={screen} style={StyleSheet.absoluteFill}>
      <View testID="fingerboard" style={placedAt(area)}>
        <View aria-hidden style={styles.drawing}>
          <Board geometry={geometry} hands={hands} />
          <Barres geometry={geometry} />
          <Highlights geometry={geometry} />
          {range(instrument.stringCount).map((stringIndex) => (
            <GuitarString key={stringIndex} geometry={geometry} stringIndex={stringIndex} />
          ))}
          <Marks geometry={geometry} overlay={overlay} labels={props.labels} />
          {hands === "two" && <MuteMarks geometry={geometry} />}
        </View>
        <AccessibleCells
          geometry={geometry}
          hands={hands}
          overlay={overlay}
          touchPlayer={touchPlayer}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} {...DIRECT_TOUCH} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
