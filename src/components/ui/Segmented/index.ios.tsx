import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { TARGET, TYPE, usePalette } from "@/themes/tokens";
import type { ChoiceProps } from "../ChipGroup";

const SEGMENT_WIDTH = 76;

export function Segmented<T extends string>(props: ChoiceProps<T>): ReactElement {
  const palette = usePalette();
  return (
    <SegmentedControl
      accessibilityLabel={props.name}
      values={props.options.map(props.textOf)}
      selectedIndex={props.options.indexOf(props.value)}
      onChange={({ nativeEvent }) => {
        props.onChange(props.options[nativeEvent.selectedSegmentIndex]);
        void selectionAsync();
      }}
      tintColor={palette.selected}
      backgroundColor={palette.control}
      fontStyle={{ ...TYPE.control, color: palette.text }}
      activeFontStyle={{ ...TYPE.control, color: palette.onSelected }}
      style={{ width: SEGMENT_WIDTH * props.options.length, height: TARGET, flexShrink: 1 }}
    />
  );
}
