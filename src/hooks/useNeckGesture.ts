import { useEffect, useMemo } from "react";
import { Gesture, type ManualGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { engine } from "@/audio";
import type { NeckGeometry } from "@/lib/neckGeometry";
import { PlayingRules, type Touch } from "@/lib/playingRules";
import { useLive } from "@/store/live";
import { stopListening } from "./listening";
import { onNextFrame } from "./nextFrame";

export type TouchPhase = "down" | "move" | "up" | "cancel";
export type TouchHandler = (phase: TouchPhase, touches: Touch[], timeMs: number) => void;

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

function createPlayer(geometry: NeckGeometry): { handle: TouchHandler; silence(): void } {
  const rules = new PlayingRules(geometry, engine);
  const showHeldCells = (): void => useLive.setState({ heldCells: rules.heldCells });
  return {
    handle(phase, touches, timeMs) {
      if (phase === "down") stopListening();
      for (const touch of touches) rules[phase](touch, timeMs);
      // A browser unlocks audio when the first finger lifts.
      if (phase === "up" && !engine.isRunning()) void engine.start();
      onNextFrame(showHeldCells);
    },
    silence() {
      stopListening();
      rules.reset();
      onNextFrame(showHeldCells);
    },
  };
}

/** Plays the neck by touch. Everything is let go when the neck changes or stops being `playable`. */
export function useNeckGesture(
  geometry: NeckGeometry,
  playable: boolean,
): { gesture: ManualGesture; handle: TouchHandler } {
  const player = useMemo(() => createPlayer(geometry), [geometry]);
  useEffect(() => (playable ? player.silence : undefined), [player, playable]);
  return useMemo(
    () => ({ gesture: createGesture(player.handle), handle: player.handle }),
    [player],
  );
}
