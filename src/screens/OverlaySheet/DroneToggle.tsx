import type { ReactElement } from "react";
import { Pill } from "@/components/ui/Pill";
import { t } from "@/i18n";
import { player } from "@/player";
import { useLive } from "@/store/live";

export function DroneToggle({ disabled }: { disabled: boolean }): ReactElement {
  const isOn = useLive((live) => live.isDroning);
  return (
    <Pill
      role="switch"
      repeatable
      name={t("action.drone")}
      aria-checked={isOn}
      look={isOn ? "selected" : "plain"}
      disabled={disabled}
      onPress={() => (isOn ? player.drone.stop() : player.drone.start())}
    />
  );
}
