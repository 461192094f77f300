import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import type { Overlay } from "@/lib/theory/overlay";
import { useLive } from "@/store/live";
import { useSaved } from "@/store/saved";
import { ListenPill } from "../ListenPill";
import { Label, MAX_TEXT_SCALE } from "../ui/Label";
import { Pill } from "../ui/Pill";
import { DroneBadge } from "./DroneBadge";
import { HandsSwitch } from "./HandsSwitch";
import { Readout } from "./Readout";

export const TOP_BAR_HEIGHT = 52;
/** With less room than this, the buttons show icons in place of words. */
const WIDTH_FOR_WORDS = 820;
const WIDTH_FOR_WIDE_READOUT = 700;
/** With less, the longest scale and chord names need three small lines. */
const WIDTH_FOR_LARGE_NAME = 620;
/** The names just fit in this, so they grow with the system text only on wider screens. */
const WIDTH_FOR_NAMES = 552;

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
  const isUnderRetry = useLive((live) => live.audioFailed);
  const compact = width < WIDTH_FOR_WORDS * fontScale;
  const isNarrow = width < WIDTH_FOR_LARGE_NAME;
  const textScale = clamp(width / WIDTH_FOR_NAMES, 1, MAX_TEXT_SCALE);
  const { name, sound, capo } = instrument;
  const overlayName =
    overlay &&
    t(`overlay.name.${overlay.mode}`, { root: overlay.rootName, type: overlay.type.name });

  return (
    <View testID="top-bar" style={styles.bar}>
      <View style={styles.setup}>
        <View style={{ maxWidth: overlayName ? "50%" : "100%", opacity: isUnderRetry ? 0 : 1 }}>
          <Label type="control" role="heading" numberOfLines={1} maxFontSizeMultiplier={textScale}>
            {name}
          </Label>
          <Label type="caption" tone="subtle" numberOfLines={1} maxFontSizeMultiplier={textScale}>
            {t(`sound.${sound}`)} · {capo > 0 ? t("neck.capoAt", { capo }) : t("neck.noCapo")}
          </Label>
        </View>
        {overlayName && (
          <ListenPill
            text={overlayName}
            accessibilityHint={overlayName}
            look="marked"
            lines={isNarrow ? 3 : 2}
            textStyle={isNarrow && styles.smallName}
            maxTextScale={textScale}
            style={styles.overlay}
          />
        )}
      </View>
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
  setup: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  overlay: { flexShrink: 1, paddingHorizontal: 7 },
  smallName: { fontSize: 11, lineHeight: 13 },
});
