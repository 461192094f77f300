import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Pill } from "@/components/ui/Pill";
import { Stepper } from "@/components/ui/Stepper";
import { t } from "@/i18n";
import { OPEN_STRING_MIDI } from "@/lib/instrument/limits";
import { pitchName } from "@/lib/theory/spelling";
import { Field } from "./Field";

interface Props {
  string: number;
  midi: number;
  onChange(midi: number): void;
  onPick(): void;
  onTest(): void;
}

export function TuningRow({ string, midi, onChange, onPick, onTest }: Props): ReactElement {
  const pitch = pitchName(midi);
  return (
    <Field name={t("neck.string", { string })}>
      <Stepper
        value={midi}
        limits={OPEN_STRING_MIDI}
        decreaseName={t("editor.lower", { string })}
        increaseName={t("editor.raise", { string })}
        onChange={onChange}
      >
        <Pill
          name={t("editor.pick", { string, pitch })}
          text={pitch}
          look="marked"
          onPress={onPick}
          style={styles.pitch}
        />
      </Stepper>
      <Pill
        name={t("editor.testString", { string })}
        text={t("editor.test")}
        repeatable
        onPress={onTest}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  pitch: { minWidth: 56, paddingHorizontal: 0 },
});
