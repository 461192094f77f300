import { type ReactElement, useEffect, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { create } from "zustand";
import type { Point } from "@/lib/playing/neckGeometry";

const SHIELD_MS = 400;
/** Short of the middle of the next control. */
const REACH_POINTS = 24;

const useShield = create<{ centre?: Point }>(() => ({}));

export const raiseShield = (centre: Point): void => useShield.setState({ centre });
const lowerShield = (): void => useShield.setState({ centre: undefined });

/** A busy phone can aim a second tap at the old control, before the shield is drawn. */
export function isShielded({ x, y }: Point): boolean {
  const { centre } = useShield.getState();
  return !!centre && Math.max(Math.abs(x - centre.x), Math.abs(y - centre.y)) <= REACH_POINTS;
}

function Shield({ centre }: { centre: Point }): ReactElement {
  const [expired, setExpired] = useState(false);
  // It outlasts a finger on it: a browser would click whatever lay there at the lift.
  const [touched, setTouched] = useState(false);
  // On Android, gestures beneath a clear view get its touches unless it has one of its own.
  const [gesture] = useState(() => Gesture.Manual());
  useEffect(() => {
    const timer = setTimeout(() => setExpired(true), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (expired && !touched) lowerShield();
  }, [expired, touched]);

  function swallow(event: GestureResponderEvent): void {
    event.preventDefault();
    setTouched(false);
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="tap-shield"
        collapsable={false}
        onTouchStart={() => setTouched(true)}
        onTouchEnd={swallow}
        onTouchCancel={() => setTouched(false)}
        style={[styles.shield, { left: centre.x - REACH_POINTS, top: centre.y - REACH_POINTS }]}
      />
    </GestureDetector>
  );
}

/**
 * Covers the place of a press for a moment, so that the second half of a double tap reaches
 * nothing that the first put there: no button, row, slider or string.
 */
export function TapShield(): ReactElement | undefined {
  const centre = useShield((shield) => shield.centre);
  return centre && <Shield key={`${centre.x} ${centre.y}`} centre={centre} />;
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: 2 * REACH_POINTS, height: 2 * REACH_POINTS },
});
