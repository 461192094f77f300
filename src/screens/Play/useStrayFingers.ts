import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { presses } from "@/components/ui/Tappable/presses";
import type { Hands } from "@/lib/instrument/hands";
import { player } from "@/player";

/** How far above the fret numbers a barre may land. */
const BARRE_MISS_POINTS = 16;

/** Keeps a fretting finger that lands on the top bar, above `neckY`, from pressing its buttons. */
export function useStrayFingers(hands: Hands, neckY: number): void {
  // A finger that is down during a strum is part of a chord.
  useEffect(() => player.onStrum(() => presses.interrupt()), []);
  useFocusEffect(
    useCallback(
      () => (hands === "two" ? presses.expectBarresFrom(neckY - BARRE_MISS_POINTS) : undefined),
      [hands, neckY],
    ),
  );
}
