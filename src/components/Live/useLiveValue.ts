import { useEffect } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { ON_CHANGE, useLive } from "@/store/live";
import type { Select } from "./types";

/** A number for an animated style. It follows the live store without a render. */
export function useLiveValue(select: Select<number>): SharedValue<number> {
  const value = useSharedValue(select(useLive.getState()));
  useEffect(() => useLive.subscribe(select, (next) => value.set(next), ON_CHANGE));
  return value;
}
