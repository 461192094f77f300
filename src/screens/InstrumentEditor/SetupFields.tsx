import { type ReactElement, useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Label } from "@/components/ui/Label";
import { Segmented } from "@/components/ui/Segmented";
import { Stepper } from "@/components/ui/Stepper";
import { Toggle } from "@/components/ui/Toggle";
import { t } from "@/i18n";
import { capoLimits, FRET_LIMITS, type Limits, STRING_LIMITS } from "@/lib/instrument/limits";
import { resizeTuning } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { Field } from "./Field";
import { EDITED, type InstrumentForm } from "./useInstrumentForm";

interface CountProps {
  field: "strings" | "frets" | "capo";
  value: number;
  limits: Limits;
  onChange(value: number): void;
}

function Count({ field, ...stepper }: CountProps): ReactElement {
  const name = t(`editor.${field}`);
  return (
    <Field name={name}>
      <Stepper
        {...stepper}
        decreaseName={t("editor.decrease", { name: name.toLowerCase() })}
        increaseName={t("editor.increase", { name: name.toLowerCase() })}
      >
        <Label testID={`${field}-value`} type="title" aria-live="polite" style={styles.count}>
          {stepper.value}
        </Label>
      </Stepper>
    </Field>
  );
}

export function SetupFields({ form }: { form: InstrumentForm }): ReactElement {
  const { control, setValue, getValues } = form;
  const [sound, stringCount, fretCount, capo, leftHanded] = useWatch({
    control,
    name: ["sound", "stringCount", "fretCount", "capo", "leftHanded"],
  });
  /** The notes of strings taken off during this edit too, so that they come back as they were. */
  const everyString = useRef<number[]>([]);

  function setStringCount(count: number): void {
    const tuning = getValues("tuning");
    everyString.current = [...tuning, ...everyString.current.slice(tuning.length)];
    setValue("stringCount", count, EDITED);
    setValue("tuning", resizeTuning(everyString.current, count), EDITED);
  }

  return (
    <>
      <Field name={t("editor.sound")}>
        <Segmented
          name={t("editor.sound")}
          options={SOUNDS}
          value={sound}
          textOf={(option) => t(`sound.${option}`)}
          onChange={(next) => setValue("sound", next, EDITED)}
        />
      </Field>
      <Count field="strings" value={stringCount} limits={STRING_LIMITS} onChange={setStringCount} />
      <Count
        field="frets"
        value={fretCount}
        limits={FRET_LIMITS}
        onChange={(next) => {
          setValue("fretCount", next, EDITED);
          setValue("capo", Math.min(capo, capoLimits(next).max), EDITED);
        }}
      />
      <Count
        field="capo"
        value={capo}
        limits={capoLimits(fretCount)}
        onChange={(next) => setValue("capo", next, EDITED)}
      />
      <Toggle
        name={t("editor.leftHanded")}
        value={leftHanded}
        onChange={(next) => setValue("leftHanded", next, EDITED)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 44, textAlign: "center" },
});
