import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { FullMessage } from "@/components/ui/FullMessage";
import { Pill } from "@/components/ui/Pill";
import { TapShield } from "@/components/ui/TapShield";
import { t } from "@/i18n";

/** Shown when a screen throws. Its button starts afresh on Play. */
export function Failure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <>
      <FullMessage title={t("failure.title")} message={t("failure.message")}>
        <Pill name={t("failure.restart")} look="selected" onPress={resetErrorBoundary} />
      </FullMessage>
      <TapShield />
    </>
  );
}
