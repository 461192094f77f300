import { useEffect, useMemo } from "react";
import { Gesture, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { Hands } from "@/lib/instrument/hands";
import type { NeckGeometry, Point } from "@/lib/playing/neckGeometry";
import type { Touch } from "@/lib/playing/playingRules";
import { player } from "@/player";
import type { TouchPhase, TouchPlayer } from "@/player/touchPlayer";

function createGesture(touchPlayer: TouchPlayer, origin: Point): ManualGesture {
  function handle(phase: TouchPhase, touches: Touch[], timeMs: number): void {
    const onNeck = touches.map(({ id, x, y }) => ({ id, x: x - origin.x, y: y - origin.y }));
    touchPlayer.handle(phase, onNeck, timeMs);
  }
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

/**
 * Plays the neck that lies at `origin` in the gesture's view. Everything is let go when the neck or
 * the way of playing changes, or it stops being `playable`.
 */
export function useNeckGesture(
  geometry: NeckGeometry,
  { x, y }: Point,
  hands: Hands,
  playable: boolean,
): { gesture: ManualGesture; touchPlayer: TouchPlayer } {
  const touchPlayer = useMemo(() => player.onNeck(geometry, hands), [geometry, hands]);
  useEffect(() => (playable ? () => touchPlayer.letGo() : undefined), [touchPlayer, playable]);
  const gesture = useMemo(() => createGesture(touchPlayer, { x, y }), [touchPlayer, x, y]);
  return { gesture, touchPlayer };
}
