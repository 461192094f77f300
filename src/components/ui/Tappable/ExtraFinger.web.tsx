import { cloneElement, type ReactElement } from "react";
import { type ExtraFingerProps, useExtraTaps } from "./extraTaps";
import { presses } from "./presses";

/** A browser makes no click of a tap while another finger is down. */
export function ExtraFinger({ children, onTap }: ExtraFingerProps): ReactElement {
  const taps = useExtraTaps(onTap);
  return cloneElement(children, {
    onPointerDown: ({ nativeEvent: { pointerType, pageX, pageY } }) => {
      if (pointerType === "touch") taps.land({ x: pageX, y: pageY });
    },
    onPointerUp: ({ nativeEvent: { pageX, pageY } }) => taps.lift({ x: pageX, y: pageY }),
    // A click does not say that a finger made it, so a finger that is no tap must make none.
    onTouchEnd: (event) => {
      if (event.cancelable && !presses.isLoneTap(performance.now())) event.preventDefault();
    },
  });
}
