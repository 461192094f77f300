import type { ViewProps } from "react-native";

/** Props that keep screen readers, and a browser's keyboard, from what lies under something else. */
export const coveredIf = (covered: boolean): ViewProps =>
  covered ? ({ "aria-hidden": true, inert: true } as ViewProps) : {};
