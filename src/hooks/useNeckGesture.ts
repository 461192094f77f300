import { useEffect, useMemo } from "react";
import { Gesture, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { NeckGeometry } from "@/lib/playing/neckGeometry";
import { player } from "@/player";
import type { TouchHandler } from "@/player/touchPlayer";

function createGesture(handle: TouchHandler): ManualGesture {
  // Touch events carry no time, so it is read here, before the JS thread can add a delay.
  return Gesture.Manual()
    .withTestId("neck")
    .onTouchesDown(({ changedTouches }) => {
      "worklet";
      scheduleOnRN(handle, "down", changedTouches, performance.now());
    })
    .onTouchesMove(({ changedTouches }) => {
      "worklet";
      scheduleOnRN(handle, "move", changedTouches, performance.now());
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      "worklet";
      scheduleOnRN(handle, "up", changedTouches, performance.now());
      // On iOS a manual gesture never finishes by itself.
      if (numberOfTouches === 0) manager.fail();
    })
    .onTouchesCancelled(({ changedTouches }, manager) => {
      "worklet";
      scheduleOnRN(handle, "cancel", changedTouches, performance.now());
      manager.fail();
    });
}

/** Plays the neck by touch. Everything is let go when the neck changes or stops being `playable`. */
export function useNeckGesture(
  geometry: NeckGeometry,
  playable: boolean,
): { gesture: ManualGesture; handle: TouchHandler } {
  const touches = useMemo(() => player.onNeck(geometry), [geometry]);
  useEffect(() => (playable ? () => touches.letGo() : undefined), [touches, playable]);
  return useMemo(
    () => ({ gesture: createGesture(touches.handle), handle: touches.handle }),
    [touches],
  );
}
