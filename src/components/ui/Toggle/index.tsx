import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { TARGET, usePalette } from "@/themes/tokens";
import { Label } from "../Label";

interface Props {
  name: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch with its name. The whole row is its target. */
export function Toggle({ name, value, onChange }: Props): ReactElement {
  const palette = usePalette();
  // Browsers colour the thumb of a switch that is on by a property of their own.
  const thumb = { thumbColor: palette.thumb, activeThumbColor: palette.thumb };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
      <Label type="heading">{name}</Label>
      <Switch
        aria-label={name}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.track, true: palette.accent }}
        {...thumb}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: TARGET,
  },
});
