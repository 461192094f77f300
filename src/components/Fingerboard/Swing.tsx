import { memo, type ReactElement, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { FADES } from "@/audio/voices/envelope";
import type { Voice } from "@/audio/types";
import { useLive, voiceOn } from "@/store/live";
import { usePalette } from "@/themes/tokens";
import { runWorklet, useLiveTestID } from "../Live";

/** Slow enough to follow at 60 frames a second. */
const SWINGS_PER_SECOND = 11;
const DYING_AWAY = Easing.out(Easing.sin);

/** A worklet, since an animation that is made on the JS thread must be copied across whole. */
function dieAway(amplitude: SharedValue<number>, durationMs: number, from?: number): void {
  "worklet";
  // Or the new timing would take over the start of the old one, which has the same target.
  cancelAnimation(amplitude);
  if (from !== undefined) amplitude.set(from);
  amplitude.set(withTiming(0, { duration: durationMs, easing: DYING_AWAY }));
}

interface BowProps {
  width: number;
  reach: number;
  thickness: number;
}

/** An open string at its widest swing. It is drawn once, since phones repaint a whole SVG. */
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
  stringIndex: number;
  /** The string's number. */
  string: number;
}

/** The vibration of a string, which runs off the JS thread. Only a pluck makes it wider. */
export const Swing = memo(function Swing({ stringIndex, string, ...bow }: Props): ReactElement {
  const reduceMotion = useReducedMotion();
  const named = useLiveTestID((live) => voiceOn(live, stringIndex) && `vibrating-${string}`);
  const amplitude = useSharedValue(0);

  // Outside React, so that strumming renders nothing here.
  useEffect(() => {
    function follow(voice?: Voice, before?: Voice): void {
      if (!voice || reduceMotion) return amplitude.set(voice ? 1 : 0);
      const isReleased = voice.state === "release";
      const durationMs = isReleased ? FADES.release.seconds * 1000 : voice.endsAt - voice.startedAt;
      // A short tap is first seen when it is already released.
      const isPlucked = !before || voice.id > before.id;
      if (isPlucked) runWorklet(dieAway, amplitude, durationMs, 0.4 + 0.6 * voice.strength);
      else if (isReleased) runWorklet(dieAway, amplitude, durationMs);
    }
    return useLive.subscribe((live) => voiceOn(live, stringIndex), follow);
  }, [stringIndex, amplitude, reduceMotion]);

  const style = useAnimatedStyle(() => {
    const turns = (performance.now() / 1000) * SWINGS_PER_SECOND + string / 3;
    // The cube root lingers at the extremes, where the eye sees a real string.
    const swing = reduceMotion ? 1 : Math.cbrt(Math.cos(2 * Math.PI * turns));
    return { transform: [{ scaleY: amplitude.get() * swing }] };
  });

  return (
    <Animated.View {...named} style={style}>
      <Bow {...bow} />
    </Animated.View>
  );
});
