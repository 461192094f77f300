import type { ComponentProps, ReactElement } from "react";
import { startListening, stopListening } from "@/hooks/listening";
import { t } from "@/i18n";
import { useLive } from "@/store/live";
import { Pill } from "../ui/Pill";

type Props = Omit<ComponentProps<typeof Pill>, "name" | "onPress"> & { onStart?(): void };

/** Listen, or Stop while it plays. */
export function ListenPill({ onStart, ...rest }: Props): ReactElement {
  const listening = useLive((live) => live.listening);
  if (listening) {
    return (
      <Pill
        {...rest}
        name={t("action.stop")}
        icon="stop"
        disabled={false}
        onPress={stopListening}
      />
    );
  }
  return (
    <Pill
      {...rest}
      name={t("action.listen")}
      icon="play"
      onPress={() => {
        startListening();
        onStart?.();
      }}
    />
  );
}
