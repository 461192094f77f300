import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";
import { Label, MAX_TEXT_SCALE } from "@/components/ui/Label";
import { t } from "@/i18n";
import { NAME_LENGTH } from "@/lib/instrument/limits";
import type { NameProblem } from "@/lib/instrument/schemas";
import { RADIUS, TARGET, TYPE, usePalette } from "@/themes/tokens";
import { Field } from "./Field";
import type { InstrumentForm } from "./useInstrumentForm";

export function NameField({ form }: { form: InstrumentForm }): ReactElement {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: "name" });
  const problem = fieldState.error?.message as NameProblem | undefined;
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: problem ? palette.danger : palette.track,
  };
  return (
    <View>
      <Field name={t("editor.name")}>
        <TextInput
          ref={ref}
          aria-label={t("editor.name")}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          disableFullscreenUI
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.input, colors]}
        />
      </Field>
      {problem && (
        <Label role="alert" type="detail" tone="danger" style={styles.problem}>
          {t(`editor.nameProblem.${problem}`, { max: NAME_LENGTH.max })}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    height: TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.medium,
  },
  problem: { textAlign: "right", paddingTop: 2 },
});
