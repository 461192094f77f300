import { clamp } from "es-toolkit";
import { memo, type ReactElement, useEffect } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { type LiveState, ON_CHANGE, useLive, voiceOn } from "@/store/live";
import { usePalette } from "@/themes/tokens";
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
  const isMuted = useLive((live) => live.held.mutedStrings.includes(stringIndex));
  const { instrument, strumColumn, rowHeight } = geometry;
  const bridgeX = geometry.edgeX(strumColumn + 1);
  /** The capo pins the string, or else the nut does. */
  const headX = instrument.capo
    ? centreOf(geometry.columnsRect(instrument.capo)).x
    : geometry.edgeX(1);
  const width = Math.abs(bridgeX - headX);

  const stopX = useSharedValue(headX);
  /** At the head end while nothing bends. */
  const fingerX = useSharedValue(headX);
  const push = useSharedValue(0);
  // Outside React, so that slides and bends render nothing.
  useEffect(() => {
    const { capo, fretCount } = geometry.instrument;
    function shapeOf(live: LiveState): number[] {
      const bend = live.held.bends[stringIndex];
      const fret = Math.min(capo + (voiceOn(live, stringIndex)?.fretFromCapo ?? 0), fretCount);
      const bentAtX = bend ? centreOf(geometry.columnsRect(bend.fret)).x : headX;
      return [geometry.edgeX(fret + 1), bentAtX, bend?.push ?? 0];
    }
    const follow = (shape: number[]): void =>
      [stopX, fingerX, push].forEach((value, i) => value.set(shape[i]));
    return useLive.subscribe(shapeOf, follow, ON_CHANGE);
  }, [geometry, stringIndex, headX, stopX, fingerX, push]);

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
  const wire = { backgroundColor, opacity: isMuted ? MUTED_OPACITY : 1 };
  const reach = rowHeight * 0.18;
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      {instrument.capo > 0 && <View style={[span(geometry.edgeX(1), headX, thickness), wire]} />}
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
