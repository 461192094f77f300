import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Toggle } from "@/components/ui/Toggle";
import { ValueSlider } from "@/components/ui/ValueSlider";
import { t } from "@/i18n";
import type { EffectAmount, EffectToggle } from "@/lib/instrument/effectSettings";
import { EFFECT_LIMITS } from "@/lib/instrument/limits";
import { updateEffects, useSaved } from "@/store/saved";
import { RADIUS, usePalette } from "@/themes/tokens";

/** The time has twice the steps to fit on the narrowest screen. */
const TIME_SLIDER = { steps: [10, 25, 50], flex: 1.7 };
const PERCENT_SLIDER = { steps: [1, 5, 10], flex: 1 };

function AmountSlider({ amount, idle }: { amount: EffectAmount; idle: boolean }): ReactElement {
  const value = useSaved((state) => state.session.effects[amount]);
  return (
    <ValueSlider
      label={t(`effects.${amount}.label`)}
      name={t(`effects.${amount}.name`)}
      value={value}
      valueText={t(`effects.${amount}.value`, { value })}
      limits={EFFECT_LIMITS[amount]}
      {...(amount === "echoTimeMs" ? TIME_SLIDER : PERCENT_SLIDER)}
      idle={idle}
      onChange={(next) => updateEffects({ [amount]: next })}
    />
  );
}

interface Props {
  toggle: EffectToggle;
  amounts: EffectAmount[];
}

export function EffectRow({ toggle, amounts }: Props): ReactElement {
  const backgroundColor = usePalette().control;
  const on = useSaved((state) => state.session.effects[toggle]);
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <View style={styles.toggle}>
        <Toggle
          name={t(`effects.${toggle}`)}
          value={on}
          onChange={(next) => updateEffects({ [toggle]: next })}
        />
      </View>
      {amounts.map((amount) => (
        <AmountSlider key={amount} amount={amount} idle={!on} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.medium,
  },
  toggle: { minWidth: 116 },
});
