// Ties the rules for presses to the app's screens.
import { type GestureResponderEvent, Platform, type ViewProps } from "react-native";
import { create } from "zustand";
import type { Point } from "@/lib/playing/neckGeometry";
import { PressRules } from "./pressRules";

/** What `TapShield` draws. */
export const useShield = create<{ centre?: Point }>(() => ({}));

export const presses = new PressRules((centre) => useShield.setState({ centre }));

/** Props for the view around a screen, which tell the rules of every finger on it. */
export function watchFingers(isSheet: boolean): ViewProps {
  const count = ({ nativeEvent: { touches } }: GestureResponderEvent): number =>
    presses.countFingers(touches.length, isSheet && Platform.OS === "ios");
  return {
    onTouchStart(event): void {
      const [{ pageX, pageY }] = event.nativeEvent.changedTouches;
      presses.fingerDown({ x: pageX, y: pageY }, count(event), performance.now());
    },
    onTouchEnd: count,
    onTouchCancel: count,
  };
}
