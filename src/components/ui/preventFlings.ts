import { Platform, type View } from "react-native";

function claim(event: TouchEvent): void {
  // A claimed touch makes no click.
  const isOnButton = (event.target as Element).closest("button, [role=radio]");
  if (event.cancelable && !isOnButton) event.preventDefault();
}

/**
 * A ref for a view that is swiped but never scrolls. Chromium takes an unclaimed swipe for a fling,
 * even under `touch-action: none`, and spends the next tap on stopping it.
 */
export function preventFlings(view: View | HTMLElement | null): void {
  if (Platform.OS === "web")
    (view as HTMLElement | null)?.addEventListener("touchmove", claim, true);
}
