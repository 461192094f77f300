// The parts of the screen that change with every note.
import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useLive } from "@/store/live";
import type { Box, LiveProps, Select } from "./types";

export function LiveText<T>({ select, show }: LiveProps<T, string>): string {
  return show(useLive(useShallow(select)));
}

export function LiveBoxes<T>({ select, show }: LiveProps<T, Box[]>): ReactElement[] {
  return show(useLive(useShallow(select))).map((box) => <View key={box.testID} {...box} />);
}

/** Returns props for a view. Only browsers show the id, since here it would cost a render. */
export const useLiveTestID = (_select: Select<string | undefined>): object => ({});

export { scheduleOnUI as runWorklet } from "react-native-worklets";
