import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { FullMessage } from "@/components/ui/FullMessage";
import { Pill } from "@/components/ui/Pill";
import { watchFingers } from "@/components/ui/Tappable/presses";
import { TapShield } from "@/components/ui/TapShield";
import { t } from "@/i18n";

/** Shown when a screen throws. Its button starts afresh on Play. */
export function Failure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View {...watchFingers(false)} style={StyleSheet.absoluteFill}>
      <FullMessage title={t("failure.title")} message={t("failure.message")}>
        <Pill name={t("failure.restart")} look="selected" onPress={resetErrorBoundary} />
      </FullMessage>
      <TapShield />
    </View>
  );
}
