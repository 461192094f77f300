import { clamp, range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListenPill } from "@/components/ListenPill";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Label, MAX_TEXT_SCALE } from "@/components/ui/Label";
import { Segmented } from "@/components/ui/Segmented";
import { Sheet } from "@/components/ui/Sheet";
import { t } from "@/i18n";
import { OVERLAY_LABELS, OVERLAY_MODES, type OverlayMode } from "@/lib/theory/overlay";
import { chooseOverlay } from "@/lib/theory/overlayChoice";
import { OCTAVE } from "@/lib/theory/pitch";
import { pianoKeyName } from "@/lib/theory/spelling";
import { updateSession, useOverlay, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import { DroneToggle } from "./DroneToggle";
import { TypeList } from "./TypeList";

/** Below this, six cards no longer fit in a row. */
const SIX_CARDS_POINTS = 720;
/** Below this, twelve roots no longer fit in a row, even close together. */
const TWELVE_ROOTS_POINTS = 640;

const show = (mode: OverlayMode, typeId?: string): void =>
  updateSession(chooseOverlay(useSaved.getState().session, mode, typeId));

/** Holds no state of its own, so that it always says what the neck shows. */
export function OverlaySheet({ navigation }: ScreenProps<"OverlaySheet">): ReactElement {
  const overlay = useOverlay();
  const root = useSaved((state) => state.session.overlayRoot);
  const labels = useSaved((state) => state.session.overlayLabels);
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const room = (width - insets.left - insets.right) / clamp(fontScale, 1, MAX_TEXT_SCALE);
  const wide = room >= SIX_CARDS_POINTS;
  const close = (): void => navigation.popTo("Play");

  const header = (
    <>
      <Segmented
        name={t("overlay.mode")}
        options={OVERLAY_MODES}
        value={overlay?.mode ?? "off"}
        textOf={(option) => t(`overlay.modes.${option}`)}
        onChange={(mode) => show(mode)}
      />
      <Segmented
        name={t("overlay.label")}
        options={OVERLAY_LABELS}
        value={labels}
        textOf={(option) => t(`overlay.labels.${option}`)}
        onChange={(overlayLabels) => updateSession({ overlayLabels })}
      />
      <ListenPill disabled={!overlay} onStart={close} style={styles.listen} />
      <DroneToggle disabled={!overlay} />
    </>
  );

  return (
    <Sheet name={t("overlay.title")} header={header} tall scrolls={false} onClose={close}>
      <ChipGroup
        name={t("overlay.root")}
        options={range(OCTAVE)}
        value={root}
        textOf={pianoKeyName}
        onChange={(overlayRoot) => updateSession({ overlayRoot })}
        perRow={room >= TWELVE_ROOTS_POINTS ? OCTAVE : OCTAVE / 2}
        rowStyle={!wide && styles.closeTogether}
      />
      {overlay ? (
        <TypeList
          key={overlay.mode}
          overlay={overlay}
          perRow={wide ? 6 : 3}
          onPick={(typeId) => {
            show(overlay.mode, typeId);
            close();
          }}
        />
      ) : (
        <Label tone="subtle" style={styles.hint}>
          {t("overlay.offHint")}
        </Label>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listen: { marginLeft: "auto" },
  closeTogether: { gap: 2 },
  hint: { textAlign: "center", paddingVertical: 40 },
});
