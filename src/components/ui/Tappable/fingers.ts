import { type ReactElement, useLayoutEffect, useState } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";
import type { Point } from "@/lib/playing/neckGeometry";

const MAX_DRIFT_POINTS = 12;
/** A hand that stays longer is resting, not tapping. */
const MAX_TAP_MS = 1000;

let several = false;

/** For every screen's `onTouchStart`. */
export function countFingers({ nativeEvent }: GestureResponderEvent): void {
  several = nativeEvent.touches.length > 1;
}

/** Whether the latest finger landed beside others. `Pressable` then misses or misplaces its taps. */
export const severalFingers = (): boolean => several;

export interface ExtraFingerProps {
  children: ReactElement<PressableProps>;
  onTap(place: Point): void;
}

/** Finds the taps that one control gets while other fingers are down. */
class ExtraTaps {
  private landing?: Point & { at: number };
  private onTap?: ExtraFingerProps["onTap"];

  reportTo(onTap: ExtraFingerProps["onTap"]): void {
    this.onTap = onTap;
  }

  readonly land = (place: Point): void => {
    this.landing = { ...place, at: performance.now() };
  };

  readonly lift = (place: Point): void => {
    const { landing } = this;
    this.landing = undefined;
    if (!several || !landing || performance.now() - landing.at > MAX_TAP_MS) return;
    if (Math.hypot(place.x - landing.x, place.y - landing.y) < MAX_DRIFT_POINTS)
      this.onTap?.(place);
  };
}

/** The same object for the control's life, so that a render never interrupts a tap. */
export function useExtraTaps(onTap: ExtraFingerProps["onTap"]): ExtraTaps {
  const [taps] = useState(() => new ExtraTaps());
  useLayoutEffect(() => taps.reportTo(onTap), [taps, onTap]);
  return taps;
}
