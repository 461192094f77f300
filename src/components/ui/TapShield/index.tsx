import { type ReactElement, useEffect, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Point } from "@/lib/playing/neckGeometry";
import { presses, useShield } from "../Tappable/presses";
import { SHIELD_MS, SHIELD_REACH_POINTS } from "../Tappable/pressRules";

function swallow(event: GestureResponderEvent): void {
  event.preventDefault();
  presses.touchShield(false);
}

function Shield({ centre }: { centre: Point }): ReactElement {
  // On Android, gestures beneath a clear view get its touches unless it has one of its own.
  const [gesture] = useState(() => Gesture.Manual());
  useEffect(() => {
    // On a new screen this is a new view, and a finger on the old one never reports its lift.
    presses.touchShield(false);
    const timer = setTimeout(() => presses.expireShield(), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="tap-shield"
        collapsable={false}
        onTouchStart={() => presses.touchShield(true)}
        onTouchEnd={swallow}
        onTouchCancel={() => presses.touchShield(false)}
        style={[
          styles.shield,
          { left: centre.x - SHIELD_REACH_POINTS, top: centre.y - SHIELD_REACH_POINTS },
        ]}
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
  shield: { position: "absolute", width: 2 * SHIELD_REACH_POINTS, height: 2 * SHIELD_REACH_POINTS },
});
