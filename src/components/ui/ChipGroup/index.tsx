import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Pill } from "../Pill";

export interface ChoiceProps<T> {
  name: string;
  options: readonly T[];
  value: T;
  textOf(option: T): string;
  onChange(option: T): void;
}

interface Props<T> extends ChoiceProps<T> {
  isEnabled?(option: T): boolean;
  perRow?: number;
  style?: StyleProp<ViewStyle>;
  rowStyle?: StyleProp<ViewStyle>;
  chipStyle?: StyleProp<ViewStyle>;
}

/** One choice among several, all in sight. */
export function ChipGroup<T extends string | number>(props: Props<T>): ReactElement {
  const { options, value, perRow = options.length } = props;
  return (
    <View role="radiogroup" aria-label={props.name} style={[styles.group, props.style]}>
      {chunk(options, perRow).map((row) => (
        <View key={row[0]} style={[styles.row, props.rowStyle]}>
          {row.map((option) => (
            <Pill
              key={option}
              role="radio"
              repeatable
              arrowsChoose
              aria-checked={option === value}
              name={props.textOf(option)}
              look={option === value ? "selected" : "plain"}
              disabled={props.isEnabled?.(option) === false}
              onPress={() => props.onChange(option)}
              style={props.chipStyle ?? styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 4 },
  row: { flexDirection: "row", gap: 4 },
  chip: { flex: 1, paddingHorizontal: 0 },
});
