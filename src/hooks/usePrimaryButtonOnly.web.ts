import { type RefObject, useEffect } from "react";
import type { View } from "react-native";

/** Keeps other mouse buttons from the view's gestures: a context menu swallows the lift. */
export function usePrimaryButtonOnly(view: RefObject<View | null>): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listeners = new AbortController();
    const options = { capture: true, signal: listeners.signal };
    element.addEventListener(
      "pointerdown",
      (event) => event.button !== 0 && event.stopPropagation(),
      options,
    );
    element.addEventListener("contextmenu", (event) => event.preventDefault(), options);
    return () => listeners.abort();
  }, [view]);
}
