import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import type { Neck } from "@/lib/instrument/instrument";
import type { LastNote } from "@/lib/instrument/schemas";
import { type Overlay, spellPitch } from "@/lib/theory/overlay";
import { frequencyHz } from "@/lib/theory/pitch";
import { type LiveState, useLive } from "@/store/live";
import { useSaved } from "@/store/saved";
import { LiveText } from "../Live";
import { fretText } from "../noteText";
import { Label } from "../ui/Label";

interface Props {
  neck: Neck;
  overlay: Overlay | null;
  /** In three short lines, for a narrow bar. */
  stacked: boolean;
}

const QUARTER_TONE_CENTS = 50;
/** In tones, as tablature gives them, by the number of quarter tones. */
const BEND_AMOUNTS = [undefined, "¼", "½", "¾", t("neck.fullBend")];

/** Names the nearest amount, unless that is no bend at all. */
function bendText(cents: number): string | undefined {
  const tones = BEND_AMOUNTS[Math.round(cents / QUARTER_TONE_CENTS)];
  return tones && t("neck.bend", { tones });
}

type Reading = LastNote & { cents: number };

const readingOf = ({ lastNote, bendCents: cents }: LiveState): Reading | null =>
  lastNote && { ...lastNote, cents, midi: lastNote.midi + cents / 100 };

const liveText = (print: (reading: Reading) => string): ReactElement => (
  <LiveText select={readingOf} show={(reading) => (reading ? print(reading) : "")} />
);

/** The note that changed last. A bent one takes the name of the nearest pitch. */
export function Readout({ neck, overlay, stacked }: Props): ReactElement {
  const hasNote = useLive((live) => live.lastNote !== null);
  const hands = useSaved(({ session }) => session.hands);
  const frame = [styles.readout, stacked && styles.stacked];
  if (!hasNote) {
    return (
      <View testID="readout" accessible style={frame}>
        <Label type="detail" tone="subtle" style={styles.hint}>
          {t(hands === "one" ? "neck.noNoteYet" : "neck.noNoteYetTwoHands")}
        </Label>
      </View>
    );
  }

  const pitch = liveText(({ midi }) => `${spellPitch(overlay, Math.round(midi))} `);
  const hertz = liveText(({ midi }) => t("neck.hertz", { hertz: frequencyHz(midi).toFixed(1) }));
  const place = liveText(({ string, fret, cents }) => {
    const held = bendText(cents) ?? fretText(neck, fret);
    return `${stacked ? "\n" : " · "}${t("neck.string", { string })}\n${held}`;
  });
  return (
    <View testID="readout" accessible style={frame}>
      {!stacked && (
        <Label type="readout" maxFontSizeMultiplier={1} style={styles.pitch}>
          {pitch}
        </Label>
      )}
      <Label type="caption" tone="subtle" maxFontSizeMultiplier={1} style={styles.details}>
        <Label type="control" maxFontSizeMultiplier={1}>
          {stacked && pitch}
          {hertz}
        </Label>
        {place}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  // Of fixed width, so that a new note moves nothing else in the bar.
  readout: { flexDirection: "row", alignItems: "center", width: 182 },
  stacked: { width: 100, marginLeft: 2 },
  pitch: { width: 54, marginRight: 4, textAlign: "right" },
  details: { lineHeight: 15 },
  hint: { flex: 1, textAlign: "center" },
});
