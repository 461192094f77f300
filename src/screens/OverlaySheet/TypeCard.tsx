import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Label } from "@/components/ui/Label";
import { Tappable } from "@/components/ui/Tappable";
import type { NoteSet } from "@/lib/theory/noteSet";
import { RADIUS, usePalette } from "@/themes/tokens";

interface Props {
  type: NoteSet;
  selected: boolean;
  onPress(): void;
}

/** A scale or chord, with its formula and its other name. */
export function TypeCard({ type, selected, onPress }: Props): ReactElement {
  const palette = usePalette();
  const name = upperFirst(type.name);
  const formula = type.degrees.map(({ label }) => label).join(" ");
  const ink = selected ? "onMark" : "text";
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={name}
      accessibilityHint={[formula, type.alias].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, { backgroundColor: selected ? palette.note : palette.control }]}
    >
      <Label type="control" tone={ink} style={styles.name}>
        {name}
      </Label>
      <Label type="caption" tone={ink} style={styles.detail}>
        {formula}
      </Label>
      {type.alias && (
        <Label type="caption" tone={selected ? ink : "subtle"} style={styles.alias}>
          {type.alias}
        </Label>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 55, paddingLeft: 6, paddingVertical: 5, borderRadius: RADIUS.small },
  name: { fontSize: 12, lineHeight: 16 },
  detail: { lineHeight: 14 },
  alias: { lineHeight: 14, letterSpacing: -0.5 },
});
