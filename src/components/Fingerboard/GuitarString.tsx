import { clamp } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { usePalette } from "@/themes/tokens";
import { placedAt } from "./layout";
import { Swing } from "./Swing";

interface Props {
  geometry: NeckGeometry;
  stringIndex: number;
}

/** A muted string looks as dead as it sounds. */
const MUTED_OPACITY = 0.3;

/** One string. It bows from its stopped fret to the bridge end, and follows a finger that bends it. */
export const GuitarString = memo(function GuitarString({
  geometry,
  stringIndex,
}: Props): ReactElement {
  const backgroundColor = usePalette().string;
  const fret = useLive((live) => live.voices[stringIndex]?.fret ?? 0);
  const bend = useLive(useShallow((live) => live.held.bends[stringIndex]));
  const isMuted = useLive((live) => live.held.mutedStrings.includes(stringIndex));

  const { instrument, strumColumn, rowHeight } = geometry;
  const { x: fingerX, y } = centreOf(geometry.cellRect({ stringIndex, fret: bend?.fret ?? 1 }));
  const [nutX, bridgeX] = [geometry.edgeX(1), geometry.edgeX(strumColumn + 1)];
  const width = Math.abs(bridgeX - nutX);

  /** From one end of the string towards the finger. Only the transform varies, which needs no layout. */
  function stretch(endX: number, toX: number, height: number): ViewStyle {
    const angle = Math.atan((bend?.push ?? 0) / (fingerX - endX));
    const scaleX = Math.abs(toX - endX) / width / Math.cos(angle);
    return {
      ...placedAt({ x: Math.min(nutX, bridgeX), y: y - height / 2, width, height }),
      transformOrigin: endX < toX ? "left" : "right",
      transform: [{ rotate: `${angle}rad` }, { scaleX }],
    };
  }

  const thickness = clamp(1.25 + (64 - instrument.tuning[stringIndex]) / 12, 1, 4);
  const wire = { backgroundColor, opacity: isMuted ? MUTED_OPACITY : 1 };
  const stoppedFret = Math.min(instrument.capo + fret, instrument.fretCount);
  const stopX = geometry.edgeX(stoppedFret + 1);
  const reach = rowHeight * 0.18;
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      {bend && <View style={[stretch(nutX, fingerX, thickness), wire]} />}
      <View
        testID={`string-${number}`}
        style={[stretch(bridgeX, bend ? fingerX : nutX, thickness), wire]}
      />
      <View style={stretch(bridgeX, stopX, 2 * (reach + thickness))}>
        <Swing
          stringIndex={stringIndex}
          string={number}
          width={width}
          reach={reach}
          thickness={thickness}
        />
      </View>
    </>
  );
});
