import { range } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";
import type { TouchHandler } from "@/player/touchPlayer";
import { t } from "@/i18n";
import {
  allCells,
  type Cell,
  cellTag,
  type Neck,
  noteAt,
  stringNumber,
} from "@/lib/instrument/instrument";
import { centreOf, type NeckGeometry } from "@/lib/playing/neckGeometry";
import { type Overlay, spellPitch, toneOf } from "@/lib/theory/overlay";
import { fretText } from "../noteText";
import { placedAt } from "./layout";

interface Props {
  geometry: NeckGeometry;
  overlay: Overlay | null;
  onTouch: TouchHandler;
}

const HOLD_MS = 800;
/** Above the id of any real finger. */
let lastTouchId = 100;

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
  onTouch,
}: Props): ReactElement[] {
  const { instrument, strumColumn } = geometry;

  function button(cell: Cell, testID: string, name: string): ReactElement {
    const rect = geometry.cellRect(cell);
    function activate(): void {
      const touches = [{ id: ++lastTouchId, ...centreOf(rect) }];
      onTouch("down", touches, performance.now());
      setTimeout(() => onTouch("up", touches, performance.now()), HOLD_MS);
    }
    return (
      <Pressable
        key={testID}
        testID={testID}
        role="button"
        aria-label={name}
        disabled={!noteAt(instrument, cell)}
        onPress={activate}
        style={placedAt(rect)}
      />
    );
  }

  const cells = allCells(instrument);
  return range(instrument.stringCount - 1, -1, -1).flatMap((stringIndex) => {
    const string = stringNumber(instrument, stringIndex);
    return [
      ...cells
        .filter((cell) => cell.stringIndex === stringIndex)
        .map((cell) =>
          button(cell, `cell-${cellTag(instrument, cell)}`, cellName(instrument, overlay, cell)),
        ),
      button(
        { stringIndex, fret: strumColumn },
        `strum-${string}`,
        t("neck.strumString", { string }),
      ),
    ];
  });
});
