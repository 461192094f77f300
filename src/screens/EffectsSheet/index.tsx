import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { Label } from "@/components/ui/Label";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { player } from "@/player";
import { t } from "@/i18n";
import type { ScreenProps } from "@/types";
import { EffectRow } from "./EffectRow";

export function EffectsSheet({ navigation }: ScreenProps<"EffectsSheet">): ReactElement {
  useEffect(() => () => player.previews.silence(), []);
  const header = (
    <>
      <Label type="title" role="heading" style={styles.title}>
        {t("effects.title")}
      </Label>
      <Pill
        name={t("effects.try")}
        icon="play"
        repeatable
        onPress={() => player.previews.playPowerChord()}
      />
    </>
  );
  return (
    <Sheet name={t("effects.title")} header={header} onClose={() => navigation.popTo("Play")}>
      <EffectRow toggle="fuzzOn" amounts={["fuzzDrive"]} />
      <EffectRow toggle="echoOn" amounts={["echoTimeMs", "echoFeedback", "echoMix"]} />
      <EffectRow toggle="reverbOn" amounts={["reverbSize", "reverbMix"]} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: 14 },
});
