import { delay } from "es-toolkit";
import { type ReactElement, useState } from "react";
import type { ViewStyle } from "react-native";
import { t } from "@/i18n";
import { player } from "@/player";
import { Pill } from "../ui/Pill";
import { Message } from "./Message";

/** Long enough to read, so that a try that fails at once still shows. */
const MIN_TRYING_MS = 700;

/** Mounted for as long as audio is out, so a Retry that works simply takes it away. */
export function AudioFailure({ style }: { style?: ViewStyle }): ReactElement {
  const [stage, setStage] = useState<"failed" | "trying" | "failedAgain">("failed");

  async function retry(): Promise<void> {
    setStage("trying");
    const [works] = await Promise.all([player.lifeCycle.retry(), delay(MIN_TRYING_MS)]);
    setStage(works ? "failed" : "failedAgain");
  }

  return (
    <Message text={t(`audio.${stage}`)} style={style}>
      <Pill
        name={t("action.retry")}
        look="marked"
        aria-busy={stage === "trying"}
        onPress={() => void retry()}
      />
    </Message>
  );
}
