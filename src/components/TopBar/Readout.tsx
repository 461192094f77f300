import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import type { Neck } from "@/lib/instrument/instrument";
import { type Overlay, spellPitch } from "@/lib/theory/overlay";
import { frequencyHz } from "@/lib/theory/pitch";
import { useLive } from "@/store/live";
import { fretText } from "../noteText";
import { Label } from "../ui/Label";

interface Props {
  neck: Neck;
  overlay: Overlay | null;
}

/** The last note played. */
export function Readout({ neck, overlay }: Props): ReactElement {
  const note = useLive((live) => live.lastNote);
  return (
    <View testID="readout" accessible style={styles.readout}>
      {note ? (
        <>
          <Label type="readout" maxFontSizeMultiplier={1} style={styles.pitch}>
            {spellPitch(overlay, note.midi)}{" "}
          </Label>
          <Label type="caption" tone="subtle" maxFontSizeMultiplier={1} style={styles.details}>
            <Label type="control" maxFontSizeMultiplier={1}>
              {t("neck.hertz", { hertz: frequencyHz(note.midi).toFixed(1) })}
            </Label>
            {` · ${t("neck.string", { string: note.string })}\n${fretText(neck, note.fret)}`}
          </Label>
        </>
      ) : (
        <Label type="detail" tone="subtle" style={styles.hint}>
          {t("neck.noNoteYet")}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Of fixed width, so that a new note moves nothing else in the bar.
  readout: { flexDirection: "row", alignItems: "center", width: 174 },
  pitch: { width: 54, marginRight: 4, textAlign: "right" },
  details: { lineHeight: 16 },
  hint: { flex: 1, textAlign: "center" },
});
