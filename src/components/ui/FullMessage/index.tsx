import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/themes/tokens";
import { Label } from "../Label";

interface Props {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands in for a screen that cannot be shown. */
export function FullMessage({ title, message, children }: Props): ReactElement {
  const backgroundColor = usePalette().page;
  return (
    <View role="alert" style={[styles.cover, { backgroundColor }]}>
      <Label type="title" style={styles.text}>
        {title}
      </Label>
      <Label tone="subtle" style={styles.text}>
        {message}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    padding: 24,
  },
  text: { textAlign: "center" },
});
