import type { ViewStyle } from "react-native";
import type { LiveState } from "@/store/live";

export type Select<T> = (live: LiveState) => T;

export interface LiveProps<T, Shown> {
  select: Select<T>;
  /** Called only when what is selected differs, one level deep. */
  show(selected: T): Shown;
}

export interface Box {
  testID: string;
  /** Its numbers are all lengths. */
  style: ViewStyle;
}
