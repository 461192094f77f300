import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useModalKeys } from "@/hooks/useModalKeys";
import { RADIUS, usePalette } from "@/themes/tokens";
import { Label } from "../Label";
import { Scrim } from "../Scrim";
import { ScrollCue } from "../ScrollCue";

interface Props {
  title: string;
  children: ReactNode;
  actions: ReactNode;
  /**
   * A second tap on whatever opened it, however late, must not answer it. So a tap outside does
   * nothing, and the buttons keep left, away from the column of a list's bins.
   */
  isQuestion?: boolean;
  onDismiss(): void;
}

/** Drawn within its screen: `Alert` does nothing in browsers. */
export function Dialog({ title, children, actions, isQuestion, onDismiss }: Props): ReactElement {
  const palette = usePalette();
  const card = useRef<View>(null);
  useModalKeys(card, onDismiss);

  return (
    <SafeAreaView style={[styles.backdrop, { backgroundColor: palette.scrim }]}>
      {!isQuestion && <Scrim onPress={onDismiss} />}
      <View
        ref={card}
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.card, { backgroundColor: palette.sheet }]}
      >
        <Label type="title">{title}</Label>
        <ScrollCue>
          {(watchers) => (
            <ScrollView {...watchers} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </ScrollCue>
        <View style={[styles.actions, !isQuestion && styles.right]}>{actions}</View>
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
  actions: { flexDirection: "row", gap: 8 },
  right: { justifyContent: "flex-end" },
});
