import { type RefObject, useEffect, useState } from "react";
import type { View } from "react-native";

/** Everything but the panel and its notices is inert. Tab goes round what is left. */
function wrapTab(event: KeyboardEvent): void {
  const stops = [...document.querySelectorAll<HTMLElement>("[tabindex], input")].filter(
    (element) => element.tabIndex >= 0 && !element.matches(":disabled, [inert] *"),
  );
  const focused = document.activeElement!;
  const onward = event.shiftKey
    ? Node.DOCUMENT_POSITION_PRECEDING
    : Node.DOCUMENT_POSITION_FOLLOWING;
  if (stops.some((stop) => focused.compareDocumentPosition(stop) & onward)) return;
  event.preventDefault();
  stops.at(event.shiftKey ? -1 : 0)?.focus();
}

function focusPanel(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus({ preventScroll: true });
}

/** The panel takes the focus and keeps it, Escape dismisses it, and its opener gets the focus back. */
export function useModalKeys(panel: RefObject<View | null>, onDismiss: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement);
  useEffect(() => {
    focusPanel(panel.current as unknown as HTMLElement);
    return () => opener.focus({ preventScroll: true });
  }, [panel, opener]);

  useEffect(() => {
    function onKeyDown(event: KeyboardEvent): void {
      if (event.key === "Escape") onDismiss();
      if (event.key === "Tab") wrapTab(event);
    }
    // In the capture phase, since text fields and buttons keep their keys to themselves.
    document.addEventListener("keydown", onKeyDown, true);
    return () => document.removeEventListener("keydown", onKeyDown, true);
  }, [onDismiss]);
}
