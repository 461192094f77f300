import { clamp } from "es-toolkit";
import { memo, type ReactElement, useEffect } from "react";
import type { ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { type LiveState, useLive } from "@/store/live";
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
  const [nutX, bridgeX] = [geometry.edgeX(1), geometry.edgeX(strumColumn + 1)];
  const width = Math.abs(bridgeX - nutX);

  const stopX = useSharedValue(nutX);
  /** At the nut while nothing bends. */
  const fingerX = useSharedValue(nutX);
  const push = useSharedValue(0);
  // Outside React, so that slides and bends render nothing.
  useEffect(() => {
    function follow({ voices, held }: LiveState): void {
      const { capo, fretCount } = geometry.instrument;
      const bend = held.bends[stringIndex];
      stopX.set(geometry.edgeX(Math.min(capo + (voices[stringIndex]?.fret ?? 0), fretCount) + 1));
      fingerX.set(bend ? centreOf(geometry.columnsRect(bend.fret)).x : geometry.edgeX(1));
      push.set(bend?.push ?? 0);
    }
    follow(useLive.getState());
    return useLive.subscribe((live, before) => {
      const isSame =
        live.voices[stringIndex]?.fret === before.voices[stringIndex]?.fret &&
        live.held.bends[stringIndex] === before.held.bends[stringIndex];
      if (!isSame) follow(live);
    });
  }, [geometry, stringIndex, stopX, fingerX, push]);

  const headSide = useAnimatedStyle(() =>
    stretch(width, nutX, fingerX.get(), fingerX.get(), push.get()),
  );
  const bridgeSide = useAnimatedStyle(() =>
    stretch(width, bridgeX, fingerX.get(), fingerX.get(), push.get()),
  );
  const swinging = useAnimatedStyle(() =>
    stretch(width, bridgeX, stopX.get(), fingerX.get(), push.get()),
  );

  const { y } = centreOf(geometry.cellRect({ stringIndex, fret: 0 }));
  const x = Math.min(nutX, bridgeX);
  const fixedAt = (endX: number, height: number): ViewStyle => ({
    ...placedAt({ x, y: y - height / 2, width, height }),
    transformOrigin: endX === x ? "left" : "right",
  });
  const thickness = clamp(1.25 + (64 - instrument.tuning[stringIndex]) / 12, 1, 4);
  const wire = { backgroundColor, opacity: isMuted ? MUTED_OPACITY : 1 };
  const reach = rowHeight * 0.18;
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      <Animated.View style={[fixedAt(nutX, thickness), wire, headSide]} />
      <Animated.View
        testID={`string-${number}`}
        style={[fixedAt(bridgeX, thickness), wire, bridgeSide]}
      />
      <Animated.View style={[fixedAt(bridgeX, 2 * (reach + thickness)), swinging]}>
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
