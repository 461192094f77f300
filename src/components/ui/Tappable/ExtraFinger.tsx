import { type ReactElement, useMemo } from "react";
import { Gesture, GestureDetector, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { type ExtraFingerProps, useExtraTaps } from "./extraTaps";

/** Never activated, so that it cancels neither the neck's touches nor React Native's. */
function createGesture({ land, lift }: ReturnType<typeof useExtraTaps>): ManualGesture {
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches: [{ absoluteX, absoluteY }] }) => {
      "worklet";
      scheduleOnRN(land, { x: absoluteX, y: absoluteY });
    })
    .onTouchesUp(({ changedTouches: [{ absoluteX, absoluteY }] }, manager) => {
      "worklet";
      scheduleOnRN(lift, { x: absoluteX, y: absoluteY });
      manager.fail();
    })
    .onTouchesCancelled((_, manager) => {
      "worklet";
      manager.fail();
    });
}

/**
 * On Android, React Native sends every finger to the view under the first, and on both phones
 * `Pressable` follows the first finger only. Gesture Handler finds each finger's own view.
 */
export function ExtraFinger({ children, onTap }: ExtraFingerProps): ReactElement {
  const taps = useExtraTaps(onTap);
  const gesture = useMemo(() => createGesture(taps), [taps]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
