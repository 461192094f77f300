import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Label } from "../Label";

interface Props {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  onDismiss(): void;
}

/** Drawn within its screen: `Alert` does nothing in browsers. */
export function Dialog({ title, children, actions, onDismiss }: Props): ReactElement {
  const palette = usePalette();
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <SafeAreaView style={[styles.backdrop, { backgroundColor: palette.scrim }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.card, { backgroundColor: palette.sheet }]}
      >
        <Label type="title">{title}</Label>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    padding: 8,
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 420,
    padding: 16,
    gap: 8,
    borderRadius: RADIUS.large,
    borderCurve: "continuous",
  },
  content: { gap: 4 },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: 8 },
});
