import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import type { Overlay } from "@/lib/theory/overlay";
import { useSaved } from "@/store/saved";
import { Pill } from "../ui/Pill";
import { DroneBadge } from "./DroneBadge";
import { HandsSwitch } from "./HandsSwitch";
import { Readout } from "./Readout";
import { Setup } from "./Setup";

export const TOP_BAR_HEIGHT = 52;
/** With less room than this, the buttons show icons in place of words. */
const WIDTH_FOR_WORDS = 820;
const WIDTH_FOR_WIDE_READOUT = 700;

interface Props {
  instrument: Instrument;
  overlay: Overlay | null;
  width: number;
  onOpen(route: "OverlaySheet" | "EffectsSheet" | "InstrumentList"): void;
}

export function TopBar({ instrument, overlay, width, onOpen }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const anyEffectOn = useSaved(
    ({ session: { effects } }) => effects.fuzzOn || effects.echoOn || effects.reverbOn,
  );
  const compact = width < WIDTH_FOR_WORDS * fontScale;

  return (
    <View testID="top-bar" style={styles.bar}>
      <Setup instrument={instrument} overlay={overlay} barWidth={width} />
      <Readout
        neck={instrument}
        overlay={overlay}
        stacked={width < WIDTH_FOR_WIDE_READOUT * fontScale}
      />
      <HandsSwitch />
      <View>
        <Pill
          name={t("overlay.title")}
          {...(compact && { text: null, icon: "notes" })}
          onPress={() => onOpen("OverlaySheet")}
        />
        <DroneBadge />
      </View>
      <Pill
        name={t("effects.title")}
        {...(compact && { text: null, icon: "effects" })}
        look={anyEffectOn ? "selected" : "plain"}
        accessibilityHint={anyEffectOn ? t("effects.anyOn") : undefined}
        onPress={() => onOpen("EffectsSheet")}
      />
      <Pill
        name={t("instruments.open")}
        {...(compact && { text: null, icon: "instrument" })}
        onPress={() => onOpen("InstrumentList")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 3, height: TOP_BAR_HEIGHT },
});
