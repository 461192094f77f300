import type { ComponentProps, ReactElement } from "react";
import { player } from "@/player";
import { t } from "@/i18n";
import { useLive } from "@/store/live";
import { Pill } from "../ui/Pill";

type Props = Omit<ComponentProps<typeof Pill>, "name" | "onPress"> & { onStart?(): void };

/** Listen, or Stop while it plays. */
export function ListenPill({ onStart, ...rest }: Props): ReactElement {
  const listening = useLive((live) => live.isListening);
  if (listening) {
    return (
      <Pill
        {...rest}
        name={t("action.stop")}
        icon="stop"
        disabled={false}
        onPress={() => player.listen.stop()}
      />
    );
  }
  return (
    <Pill
      {...rest}
      name={t("action.listen")}
      icon="play"
      onPress={() => {
        player.listen.start();
        onStart?.();
      }}
    />
  );
}
