import { clamp } from "es-toolkit";
import { memo, type ReactElement } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { voiceOn } from "@/store/live";
import { usePalette } from "@/themes/tokens";
import { useLiveValue } from "../Live/useLiveValue";
import { placedAt } from "./layout";
import { Swing } from "./Swing";

interface Props {
  geometry: NeckGeometry;
  stringIndex: number;
}

/** A muted string looks as dead as it sounds. */
const MUTED_OPACITY = 0.3;

/** Turns a view of the string's whole length about one end, towards the finger, and cuts it at `toX`. */
function stretch(
  length: number,
  endX: number,
  toX: number,
  fingerX: number,
  push: number,
): Pick<ViewStyle, "transform"> {
  "worklet";
  const angle = push === 0 ? 0 : Math.atan(push / (fingerX - endX));
  const scaleX = Math.abs(toX - endX) / length / Math.cos(angle);
  return { transform: [{ rotate: `${angle}rad` }, { scaleX }] };
}

/** One string. It bows from its stopped fret to the bridge end, and follows a finger that bends it. */
export const GuitarString = memo(function GuitarString({
  geometry,
  stringIndex,
}: Props): ReactElement {
  const backgroundColor = usePalette().string;
  const { instrument, strumColumn, rowHeight } = geometry;
  const bridgeX = geometry.edgeX(strumColumn + 1);
  /** The capo pins the string, or else the nut does. */
  const headX = instrument.capo
    ? centreOf(geometry.columnsRect(instrument.capo)).x
    : geometry.edgeX(1);
  const width = Math.abs(bridgeX - headX);

  const stopX = useLiveValue((live) => {
    const fret = instrument.capo + (voiceOn(live, stringIndex)?.fretFromCapo ?? 0);
    return geometry.edgeX(Math.min(fret, instrument.fretCount) + 1);
  });
  const fingerX = useLiveValue(({ held }) => {
    const bend = held.bends[stringIndex];
    return bend ? centreOf(geometry.columnsRect(bend.fret)).x : headX;
  });
  const push = useLiveValue(({ held }) => held.bends[stringIndex]?.push ?? 0);
  const opacity = useLiveValue(({ held }) =>
    held.mutedStrings.includes(stringIndex) ? MUTED_OPACITY : 1,
  );

  const dimmed = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const headSide = useAnimatedStyle(() =>
    stretch(width, headX, fingerX.get(), fingerX.get(), push.get()),
  );
  const bridgeSide = useAnimatedStyle(() =>
    stretch(width, bridgeX, fingerX.get(), fingerX.get(), push.get()),
  );
  const swinging = useAnimatedStyle(() =>
    stretch(width, bridgeX, stopX.get(), fingerX.get(), push.get()),
  );

  const { y } = centreOf(geometry.cellRect({ stringIndex, fret: 0 }));
  /** Turns about its first end. */
  const span = (fromX: number, toX: number, height: number): ViewStyle => ({
    ...placedAt({
      x: Math.min(fromX, toX),
      y: y - height / 2,
      width: Math.abs(toX - fromX),
      height,
    }),
    transformOrigin: fromX < toX ? "left" : "right",
  });
  const thickness = clamp(1.25 + (64 - instrument.tuning[stringIndex]) / 12, 1, 4);
  const wire = [{ backgroundColor }, dimmed];
  const reach = rowHeight * 0.18;
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      {instrument.capo > 0 && (
        <Animated.View style={[span(geometry.edgeX(1), headX, thickness), wire]} />
      )}
      <Animated.View
        testID={`string-head-${number}`}
        style={[span(headX, bridgeX, thickness), wire, headSide]}
      />
      <Animated.View
        testID={`string-${number}`}
        style={[span(bridgeX, headX, thickness), wire, bridgeSide]}
      />
      <Animated.View style={[span(bridgeX, headX, 2 * (reach + thickness)), swinging]}>
        <Swing
          stringIndex={stringIndex}
          string={number}
          width={width}
          reach={reach}
          thickness={thickness}
        />
      </Animated.View>
    </>
  );
});
