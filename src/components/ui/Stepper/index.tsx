import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Limits } from "@/lib/instrument/limits";
import { Pill } from "../Pill";

interface Props {
  value: number;
  limits: Limits;
  decreaseName: string;
  increaseName: string;
  onChange(value: number): void;
  /** Shows the value. */
  children: ReactNode;
}

export function Stepper({ value, limits, onChange, ...props }: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      <Pill
        name={props.decreaseName}
        text={null}
        icon="minus"
        repeatable
        disabled={value <= limits.min}
        onPress={() => onChange(value - 1)}
      />
      {props.children}
      <Pill
        name={props.increaseName}
        text={null}
        icon="plus"
        repeatable
        disabled={value >= limits.max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 4 },
});
