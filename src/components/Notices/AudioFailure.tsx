import { delay } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { player } from "@/player";
import { Pill } from "../ui/Pill";
import { Message, type MessageRoom } from "./Message";

/** Long enough to read, so that a try that fails at once still shows. */
const MIN_TRYING_MS = 700;

/** Mounted for as long as audio is out, so a Retry that works simply takes it away. */
export function AudioFailure({ room }: { room: MessageRoom }): ReactElement {
  const [stage, setStage] = useState<"failed" | "trying" | "failedAgain">("failed");

  async function retry(): Promise<void> {
    setStage("trying");
    const [works] = await Promise.all([player.lifeCycle.retry(), delay(MIN_TRYING_MS)]);
    setStage(works ? "failed" : "failedAgain");
  }

  return (
    <View style={styles.row}>
      <Message text={t(`audio.${stage}`)} room={room} />
      <Pill
        name={t("action.retry")}
        look="marked"
        aria-busy={stage === "trying"}
        onPress={() => void retry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
});
