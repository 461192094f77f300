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
  const voice = useLive((live) => live.voices[stringIndex]);
  const bend = useLive(useShallow((live) => live.held.bends[stringIndex]));
  const isMuted = useLive((live) => live.held.mutedStrings.includes(stringIndex));

  const { instrument, strumColumn, rowHeight } = geometry;
  const { x: fingerX, y } = centreOf(geometry.cellRect({ stringIndex, fret: bend?.fret ?? 1 }));
  const [nutX, bridgeX] = [geometry.edgeX(1), geometry.edgeX(strumColumn + 1)];

  /** A stretch from one end of the string, turned about that end towards the finger. */
  function stretch(endX: number, toX: number, height: number): ViewStyle {
    const angle = Math.atan((bend?.push ?? 0) / (fingerX - endX));
    return {
      ...placedAt({
        x: Math.min(endX, toX),
        y: y - height / 2,
        width: Math.abs(toX - endX),
        height,
      }),
      transformOrigin: endX < toX ? "left" : "right",
      transform: [{ rotate: `${angle}rad` }, { scaleX: 1 / Math.cos(angle) }],
    };
  }

  const thickness = clamp(1.25 + (64 - instrument.tuning[stringIndex]) / 12, 1, 4);
  const wire = { backgroundColor, opacity: isMuted ? MUTED_OPACITY : 1 };
  const stoppedFret = Math.min(instrument.capo + (voice?.fret ?? 0), instrument.fretCount);
  const stopX = geometry.edgeX(stoppedFret + 1);
  const width = Math.abs(bridgeX - stopX);
  const reach = Math.min(rowHeight * 0.2, width * 0.07);
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      {bend && <View style={[stretch(nutX, fingerX, thickness), wire]} />}
      <View
        testID={`string-${number}`}
        style={[stretch(bridgeX, bend ? fingerX : nutX, thickness), wire]}
      />
      <View style={stretch(bridgeX, stopX, 2 * (reach + thickness))}>
        <Swing voice={voice} string={number} width={width} reach={reach} thickness={thickness} />
      </View>
    </>
  );
});
