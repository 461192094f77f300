import { delay } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { player } from "@/player";
import { Pill } from "../ui/Pill";
import { Message } from "./Message";

/** Long enough to read, so that a try that fails at once still shows. */
const MIN_TRYING_MS = 700;

interface Props {
  /** On Play, Retry lies in place of the instrument's name, so that nothing covers Stop. */
  retryAtX?: number;
}

/** Mounted for as long as audio is out, so a Retry that works simply takes it away. */
export function AudioFailure({ retryAtX }: Props): ReactElement {
  const [stage, setStage] = useState<"failed" | "trying" | "failedAgain">("failed");

  async function retry(): Promise<void> {
    setStage("trying");
    const [works] = await Promise.all([player.lifeCycle.retry(), delay(MIN_TRYING_MS)]);
    setStage(works ? "failed" : "failedAgain");
  }

  const text = t(`audio.${stage}`);
  const button = (
    <Pill
      name={t("action.retry")}
      look={retryAtX ? "selected" : "marked"}
      aria-busy={stage === "trying"}
      onPress={() => void retry()}
      style={!!retryAtX && [styles.apart, { left: retryAtX }]}
    />
  );
  if (!retryAtX) return <Message text={text}>{button}</Message>;
  return (
    <>
      <Message text={text} style={styles.underRetry} />
      {button}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { position: "absolute", top: 4, width: 88 },
  underRetry: { alignSelf: "flex-start" },
});
