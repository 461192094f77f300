import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { TouchPlayer } from "@/player/touchPlayer";
import { t } from "@/i18n";
import type { Hands } from "@/lib/instrument/hands";
import { type Cell, cellTag, type Neck, noteAt, stringNumber } from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry, type Rect } from "@/lib/playing/neckGeometry";
import { type Overlay, spellPitch, toneOf } from "@/lib/theory/overlay";
import { fretText } from "../noteText";
import { placedAt } from "./layout";

interface Props {
  geometry: NeckGeometry;
  overlay: Overlay | null;
  hands: Hands;
  touchPlayer: TouchPlayer;
}

function cellName(neck: Neck, overlay: Overlay | null, cell: Cell): string {
  const string = t("neck.string", { string: stringNumber(neck, cell.stringIndex) });
  const note = noteAt(neck, cell);
  if (!note) return `${string}, ${t("neck.behindCapo", { fret: cell.fret })}`;
  const tone = toneOf(overlay, note.midi);
  const role =
    tone && (tone.isRoot ? t("neck.root") : t("neck.degree", { degree: tone.labels.degrees }));
  return [string, fretText(neck, note.fretFromCapo), spellPitch(overlay, note.midi), role]
    .filter(Boolean)
    .join(", ");
}

/** Names each cell for screen readers and keyboards. Activating one plays it as a short touch would. */
export const AccessibleCells = memo(function AccessibleCells({
  geometry,
  overlay,
  hands,
  touchPlayer,
}: Props): ReactElement {
  const { instrument, strumColumn } = geometry;

  function button(rect: Rect, testID: string, name: string, disabled = false): ReactElement {
    const activate = (): void => touchPlayer.activate(centreOf(rect));
    return (
      <Pressable
        key={testID}
        testID={testID}
        role="button"
        aria-label={name}
        disabled={disabled}
        onPress={activate}
        // Without it, VoiceOver's double tap is a touch, which lands on the gesture's view above.
        onAccessibilityTap={activate}
        style={placedAt(rect)}
      />
    );
  }

  const barres = range(instrument.capo + 1, strumColumn).map((fret) => {
    const [rect, testID] = [geometry.rulerRect(fret), `barre-${fret}`];
    if (hands === "one") return <View key={testID} testID={testID} style={placedAt(rect)} />;
    return button(
      rect,
      testID,
      t("neck.barreAt", { fret: fretText(instrument, fret - instrument.capo) }),
    );
  });
  const strings = range(instrument.stringCount - 1, -1, -1).flatMap((stringIndex) => {
    const string = stringNumber(instrument, stringIndex);
    const cells = range(strumColumn).map((fret) => {
      const cell = { stringIndex, fret };
      const isMute = hands === "two" && fret === instrument.capo;
      const name = isMute ? t("neck.muteFrom", { string }) : cellName(instrument, overlay, cell);
      return button(
        geometry.cellRect(cell),
        `cell-${cellTag(instrument, cell)}`,
        name,
        !noteAt(instrument, cell),
      );
    });
    const strumZone = geometry.cellRect({ stringIndex, fret: strumColumn });
    return [...cells, button(strumZone, `strum-${string}`, t("neck.strumString", { string }))];
  });
  // In a view of their own, so that a lit cell does not lay all of them out again.
  return (
    <View style={StyleSheet.absoluteFill}>
      {barres}
      {strings}
    </View>
  );
});
