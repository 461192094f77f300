import type { ReactElement } from "react";
import { Platform, StyleSheet, Switch, View } from "react-native";
import { usePalette } from "@/themes/tokens";
import { Label } from "../Label";
import { Tappable } from "../Tappable";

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
    <Tappable
      role="none"
      accessible={false}
      tabIndex={-1}
      repeatable
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Label type="heading">{name}</Label>
      <View style={styles.switch}>
        <Switch
          {...Platform.select({
            // The switch's click, also by keyboard, reaches the row.
            web: { "aria-label": name },
            // Only View translates aria props. TalkBack flips the switch itself.
            default: { accessibilityLabel: name, onValueChange: onChange },
          })}
          value={value}
          trackColor={{ false: palette.track, true: palette.accent }}
          {...thumb}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
  // On phones a touch that reached both the switch and the row would flip it twice.
  switch: { pointerEvents: Platform.OS === "web" ? "auto" : "none" },
});
