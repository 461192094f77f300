import { noop } from "es-toolkit";
import { type RefObject, useEffect } from "react";
import type { View } from "react-native";

/** Sorts the browser's events around the neck's gesture. */
export function useNeckEvents(view: RefObject<View | null>): void {
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    const listeners = new AbortController();
    const options = { capture: true, signal: listeners.signal };
    // Only the primary mouse button plays: a context menu would swallow the lift.
    element.addEventListener(
      "pointerdown",
      (event) => event.button !== 0 && event.stopPropagation(),
      options,
    );
    // Chromium hands a touch that grazes a button to that button, unless its own target takes clicks.
    element.addEventListener("click", noop, options);
    // A claimed lift is not played again as a mouse's move, press and click.
    for (const type of ["contextmenu", "touchend"]) {
      element.addEventListener(
        type,
        (event) => event.cancelable && event.preventDefault(),
        options,
      );
    }
    // Nothing needs these, and React would take each through the whole tree.
    for (const type of ["pointerover", "pointerout", "gotpointercapture"]) {
      window.addEventListener(
        type,
        (event) => element.contains(event.target as Node) && event.stopPropagation(),
        options,
      );
    }
    // Once the gesture has had a move, React and its responder system need not spend the frame on it.
    for (const type of ["pointermove", "touchmove"]) {
      element.addEventListener(type, (event) => event.stopPropagation(), {
        signal: listeners.signal,
        passive: true,
      });
    }
    return () => listeners.abort();
  }, [view]);
}
