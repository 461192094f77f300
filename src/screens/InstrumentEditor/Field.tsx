import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Label } from "@/components/ui/Label";
import { TARGET } from "@/themes/tokens";

/** A control with its name before it. */
export function Field({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Label type="heading" numberOfLines={1} style={styles.name}>
        {name}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
    minHeight: TARGET,
  },
  name: { marginRight: "auto" },
});
