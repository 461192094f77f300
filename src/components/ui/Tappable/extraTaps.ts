import { type ReactElement, useLayoutEffect, useState } from "react";
import type { PressableProps } from "react-native";
import type { Point } from "@/lib/playing/neckGeometry";
import { presses } from "./presses";
import type { Landing } from "./pressRules";

export interface ExtraFingerProps {
  children: ReactElement<PressableProps>;
  onTap(place: Point): void;
}

/** Follows the finger on one control, for the taps that it gets while other fingers are down. */
class ExtraTaps {
  private landing?: Landing;
  private onTap?: ExtraFingerProps["onTap"];

  reportTo(onTap: ExtraFingerProps["onTap"]): void {
    this.onTap = onTap;
  }

  readonly land = (place: Point): void => {
    this.landing = presses.landingAt(place, performance.now());
  };

  readonly lift = (place: Point): void => {
    const { landing } = this;
    this.landing = undefined;
    if (landing && presses.isExtraTap(landing, place, performance.now())) this.onTap?.(place);
  };
}

/** The same object for the control's life, so that a render never interrupts a tap. */
export function useExtraTaps(onTap: ExtraFingerProps["onTap"]): ExtraTaps {
  const [taps] = useState(() => new ExtraTaps());
  useLayoutEffect(() => taps.reportTo(onTap), [taps, onTap]);
  return taps;
}
