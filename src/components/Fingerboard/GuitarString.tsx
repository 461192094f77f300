import { clamp } from "es-toolkit";
import { memo, type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { FADES } from "@/audio/envelope";
import { stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { usePalette } from "@/themes/tokens";
import { placedAt } from "./layout";

interface Props {
  geometry: NeckGeometry;
  stringIndex: number;
}

/** Slow enough to follow at 60 frames a second. */
const SWINGS_PER_SECOND = 11;

interface BowProps {
  width: number;
  reach: number;
  thickness: number;
}

/** A string at its widest swing. Plucking the same fret again does not redraw it. */
const Bow = memo(function Bow({ width, reach, thickness }: BowProps): ReactElement {
  const palette = usePalette();
  const middle = reach + thickness;
  const bow = (side: number): string => `Q${width / 2} ${middle + 2 * reach * side}`;
  const arc = `M0 ${middle} ${bow(-1)} ${width} ${middle}`;
  return (
    <Svg width={width} height={2 * middle}>
      <Path d={`${arc} ${bow(1)} 0 ${middle}`} fill={palette.stringBlur} />
      <Path d={arc} fill="none" stroke={palette.text} strokeWidth={thickness + 0.5} />
    </Svg>
  );
});

/** One string. It bows from its stopped fret to the bridge end, and moves off the JS thread. */
export const GuitarString = memo(function GuitarString({
  geometry,
  stringIndex,
}: Props): ReactElement {
  const palette = usePalette();
  const reduceMotion = useReducedMotion();
  const voice = useLive((live) => live.voices[stringIndex]);
  const amplitude = useSharedValue(0);

  useEffect(() => {
    if (!voice || reduceMotion) return amplitude.set(voice ? 1 : 0);
    const released = voice.state === "release";
    if (!released) amplitude.set(0.4 + 0.6 * voice.strength);
    const duration = released ? FADES.release.seconds * 1000 : voice.endsAt - voice.startedAt;
    amplitude.set(withTiming(0, { duration, easing: Easing.out(Easing.sin) }));
  }, [voice, amplitude, reduceMotion]);

  const swingStyle = useAnimatedStyle(() => {
    const turns = (performance.now() / 1000) * SWINGS_PER_SECOND + stringIndex / 3;
    // The cube root lingers at the extremes, where the eye sees a real string.
    const swing = reduceMotion ? 1 : Math.cbrt(Math.cos(2 * Math.PI * turns));
    return { transform: [{ scaleY: amplitude.get() * swing }] };
  });

  const { instrument, strumColumn, rowHeight } = geometry;
  const { y } = centreOf(geometry.cellRect({ stringIndex, fret: 0 }));
  const thickness = clamp(1.25 + (64 - instrument.tuning[stringIndex]) / 12, 1, 4);
  const whole = geometry.columnsRect(1, strumColumn);
  const stoppedFret = Math.min(instrument.capo + (voice?.fret ?? 0), instrument.fretCount);
  const { x, width } = geometry.columnsRect(stoppedFret + 1, strumColumn);
  const reach = Math.min(rowHeight * 0.2, width * 0.07);
  const middle = reach + thickness;
  const number = stringNumber(instrument, stringIndex);

  return (
    <>
      <View
        testID={`string-${number}`}
        style={[
          placedAt({ ...whole, y: y - thickness / 2, height: thickness }),
          { backgroundColor: palette.string },
        ]}
      />
      <Animated.View
        testID={voice ? `vibrating-${number}` : undefined}
        style={[placedAt({ x, y: y - middle, width, height: 2 * middle }), swingStyle]}
      >
        <Bow width={width} reach={reach} thickness={thickness} />
      </Animated.View>
    </>
  );
});
