import type { RefObject } from "react";
import type { View } from "react-native";

/** Only browsers need this; see the web twin. */
export function useNeckEvents(_view: RefObject<View | null>): void {}
