import { memo, type ReactElement, useEffect, useRef } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { FADES } from "@/audio/envelope";
import type { Voice } from "@/audio/types";
import { usePalette } from "@/themes/tokens";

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

interface Props extends BowProps {
  voice: Voice | undefined;
  /** The string's number. */
  string: number;
}

/** The vibration of a string, which runs off the JS thread. Only a pluck makes it wider. */
export const Swing = memo(function Swing({ voice, string, ...bow }: Props): ReactElement {
  const reduceMotion = useReducedMotion();
  const amplitude = useSharedValue(0);
  const shown = useRef<Voice>(undefined);

  useEffect(() => {
    const before = shown.current;
    shown.current = voice;
    if (!voice || reduceMotion) return amplitude.set(voice ? 1 : 0);
    const isReleased = voice.state === "release";
    // A short tap is first seen when it is already released.
    if (voice.id !== before?.id) amplitude.set(0.4 + 0.6 * voice.strength);
    else if (!isReleased) return;
    const duration = isReleased ? FADES.release.seconds * 1000 : voice.endsAt - voice.startedAt;
    amplitude.set(withTiming(0, { duration, easing: Easing.out(Easing.sin) }));
  }, [voice, amplitude, reduceMotion]);

  const style = useAnimatedStyle(() => {
    const turns = (performance.now() / 1000) * SWINGS_PER_SECOND + string / 3;
    // The cube root lingers at the extremes, where the eye sees a real string.
    const swing = reduceMotion ? 1 : Math.cbrt(Math.cos(2 * Math.PI * turns));
    return { transform: [{ scaleY: amplitude.get() * swing }] };
  });

  return (
    <Animated.View testID={voice ? `vibrating-${string}` : undefined} style={style}>
      <Bow {...bow} />
    </Animated.View>
  );
});
