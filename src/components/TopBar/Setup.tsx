import { useIsFocused } from "@react-navigation/native";
import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import type { Overlay } from "@/lib/theory/overlay";
import { ListenPill } from "../ListenPill";
import { BarMessage } from "../Notices/BarMessage";
import { useMessages } from "../Notices/useMessages";
import { Label, MAX_TEXT_SCALE } from "../ui/Label";

/** In a narrower bar, the longest scale and chord names need three small lines. */
const WIDTH_FOR_LARGE_NAME = 620;
/** The names just fit in this, so they grow with the system text only on wider screens. */
const WIDTH_FOR_NAMES = 552;
/** With less, Listen is an icon for as long as a message lies beside it. */
const WIDTH_FOR_NAME_AND_MESSAGE = 1000;

interface Props {
  instrument: Instrument;
  overlay: Overlay | null;
  barWidth: number;
}

/**
 * Names the instrument, and the scale or chord on a button that plays it. A message takes the place
 * of the instrument's name, the only part of Play that nobody touches or reads while playing.
 */
export function Setup({ instrument, overlay, barWidth }: Props): ReactElement {
  const { audioFailed, notice } = useMessages();
  const hasMessage = useIsFocused() && (audioFailed || !!notice);
  const isNarrow = barWidth < WIDTH_FOR_LARGE_NAME;
  const textScale = clamp(barWidth / WIDTH_FOR_NAMES, 1, MAX_TEXT_SCALE);
  const { name, sound, capo } = instrument;
  const overlayName =
    overlay &&
    t(`overlay.name.${overlay.mode}`, { root: overlay.rootName, type: overlay.type.name });

  return (
    <View style={styles.setup}>
      <View style={[{ maxWidth: overlayName ? "50%" : "100%" }, hasMessage && styles.spokenOnly]}>
        <Label type="control" role="heading" numberOfLines={1} maxFontSizeMultiplier={textScale}>
          {name}
        </Label>
        <Label type="caption" tone="subtle" numberOfLines={1} maxFontSizeMultiplier={textScale}>
          {t(`sound.${sound}`)} · {capo > 0 ? t("neck.capoAt", { capo }) : t("neck.noCapo")}
        </Label>
      </View>
      {hasMessage && <BarMessage room={isNarrow ? "narrow" : "fixed"} />}
      {overlayName && (
        <ListenPill
          text={hasMessage && barWidth < WIDTH_FOR_NAME_AND_MESSAGE ? null : overlayName}
          accessibilityHint={overlayName}
          look="marked"
          lines={isNarrow ? 3 : 2}
          textStyle={isNarrow && styles.smallName}
          maxTextScale={textScale}
          style={styles.overlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setup: { flex: 1, flexDirection: "row", alignItems: "center", gap: 4 },
  spokenOnly: { position: "absolute", opacity: 0, pointerEvents: "none" },
  // It keeps right, so that a message does not push it from under a finger.
  overlay: { flexShrink: 1, marginLeft: "auto", paddingHorizontal: 7 },
  smallName: { fontSize: 11, lineHeight: 13 },
});
