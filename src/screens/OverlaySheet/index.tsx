import { chunk, range } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListenPill } from "@/components/ListenPill";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Label } from "@/components/ui/Label";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/i18n";
import { NOTE_SETS, OVERLAY_LABELS, OVERLAY_MODES, type OverlayMode } from "@/lib/theory/overlay";
import { OCTAVE } from "@/lib/theory/pitch";
import { pianoKeyName } from "@/lib/theory/spelling";
import { updateSession, useOverlay, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import { TypeCard } from "./TypeCard";

/** Below this, six cards or twelve roots no longer fit in a row. */
const WIDE_POINTS = 720;

export function OverlaySheet({ navigation }: ScreenProps<"OverlaySheet">): ReactElement {
  const overlay = useOverlay();
  const root = useSaved((state) => state.session.overlayRoot);
  const labels = useSaved((state) => state.session.overlayLabels);
  // Only the list on show: the neck keeps its overlay until another is picked.
  const [mode, setMode] = useState<OverlayMode>(overlay?.mode ?? "off");
  const selected = overlay?.mode === mode ? overlay.type : undefined;
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const wide = width - insets.left - insets.right >= WIDE_POINTS * fontScale;
  const close = (): void => navigation.popTo("Play");

  const header = (
    <>
      <Segmented
        name={t("overlay.mode")}
        options={OVERLAY_MODES}
        value={mode}
        textOf={(option) => t(`overlay.modes.${option}`)}
        onChange={(next) => {
          setMode(next);
          if (next === "off") updateSession({ overlayMode: "off", overlayTypeId: null });
        }}
      />
      <Segmented
        name={t("overlay.label")}
        options={OVERLAY_LABELS}
        value={labels}
        textOf={(option) => t(`overlay.labels.${option}`)}
        onChange={(overlayLabels) => updateSession({ overlayLabels })}
      />
      <ListenPill disabled={!selected} onStart={close} style={styles.listen} />
    </>
  );

  return (
    <Sheet name={t("overlay.title")} header={header} tall onClose={close}>
      <ChipGroup
        name={t("overlay.root")}
        options={range(OCTAVE)}
        value={root}
        textOf={pianoKeyName}
        onChange={(overlayRoot) => updateSession({ overlayRoot })}
        perRow={wide ? OCTAVE : OCTAVE / 2}
      />
      {mode === "off" ? (
        <Label tone="subtle" style={styles.hint}>
          {t("overlay.offHint")}
        </Label>
      ) : (
        <View role="radiogroup" aria-label={t(`overlay.modes.${mode}`)} style={styles.grid}>
          {chunk(NOTE_SETS[mode], wide ? 6 : 3).map((row) => (
            <View key={row[0].id} style={styles.row}>
              {row.map((type) => (
                <TypeCard
                  key={type.id}
                  type={type}
                  selected={type === selected}
                  onPress={() => {
                    updateSession({ overlayMode: mode, overlayTypeId: type.id });
                    close();
                  }}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listen: { marginLeft: "auto", flexShrink: 1 },
  hint: { textAlign: "center", paddingVertical: 40 },
  grid: { gap: 4 },
  row: { flexDirection: "row", gap: 4 },
});
