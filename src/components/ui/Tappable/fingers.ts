import { type ReactElement, useLayoutEffect, useState } from "react";
import {
  type GestureResponderEvent,
  Platform,
  type PressableProps,
  type ViewProps,
} from "react-native";
import type { Point } from "@/lib/playing/neckGeometry";
import { player } from "@/player";

const MAX_DRIFT_POINTS = 12;
/** A hand that stays longer is resting, not tapping. */
const MAX_TAP_MS = 1000;

let several = false;
let fingersOutsideSheets = 0;
let screenChanges = 0;

/** Props for every screen. On iOS a sheet's events leave out the fingers on the screen beneath. */
export function countFingers(isSheet: boolean): ViewProps {
  function count({ nativeEvent: { touches } }: GestureResponderEvent): number {
    if (isSheet && Platform.OS === "ios") return touches.length + fingersOutsideSheets;
    return (fingersOutsideSheets = touches.length);
  }
  return {
    onTouchStart: (event) => (several = count(event) > 1),
    onTouchEnd: count,
    onTouchCancel: count,
  };
}

/** The fingers that are down were aimed at a screen that is about to change. */
export const dropTapsUnderWay = (): void => void screenChanges++;

// A finger that is down during a strum is part of a chord.
player.onStrum(dropTapsUnderWay);

/** Goes up when a tap is spoilt. */
const interruptions = (): number => screenChanges;

/** Whether the latest finger landed beside others. `Pressable` then misses or misplaces its taps. */
export const severalFingers = (): boolean => several;

export interface ExtraFingerProps {
  children: ReactElement<PressableProps>;
  onTap(place: Point): void;
}

/** Finds the taps that one control gets while other fingers are down. */
class ExtraTaps {
  private landing?: Point & { at: number; interruptions: number };
  private onTap?: ExtraFingerProps["onTap"];

  reportTo(onTap: ExtraFingerProps["onTap"]): void {
    this.onTap = onTap;
  }

  readonly land = (place: Point): void => {
    this.landing = { ...place, at: performance.now(), interruptions: interruptions() };
  };

  readonly lift = (place: Point): void => {
    const { landing } = this;
    this.landing = undefined;
    if (!several || landing?.interruptions !== interruptions()) return;
    if (performance.now() - landing.at > MAX_TAP_MS) return;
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
