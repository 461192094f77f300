import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { Pill } from "@/components/ui/Pill";
import { Tappable } from "@/components/ui/Tappable";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import { pitchName } from "@/lib/theory/spelling";
import { RADIUS, usePalette } from "@/themes/tokens";

export type RowAction = "select" | "duplicate" | "edit" | "delete";

export const ROW_HEIGHT = 52;
const SPACE_BETWEEN_ROWS = 4;

interface Props {
  instrument: Instrument;
  active: boolean;
  onAction(action: RowAction, instrument: Instrument): void;
}

const ICONS = { delete: "trash", duplicate: "copy", edit: "edit" } as const;

export const InstrumentRow = memo(function InstrumentRow({
  instrument,
  active,
  onAction,
}: Props): ReactElement {
  const backgroundColor = usePalette().surface;
  const { name, builtIn, sound, tuning, capo, leftHanded } = instrument;
  const summary = [
    builtIn && t("instruments.preset"),
    t(`sound.${sound}`),
    tuning.map((midi) => pitchName(midi)).join(" "),
    capo > 0 && t("neck.capoAt", { capo }),
    leftHanded && t("editor.leftHanded"),
  ]
    .filter(Boolean)
    .join(" · ");

  const button = (action: keyof typeof ICONS): ReactElement => (
    <Pill
      name={t(`instruments.${action}`, { name })}
      text={null}
      icon={ICONS[action]}
      look={action === "delete" ? "danger" : "plain"}
      onPress={() => onAction(action, instrument)}
    />
  );

  return (
    <View testID={`instrument-${instrument.id}`} style={[styles.row, { backgroundColor }]}>
      <Tappable
        role="radio"
        aria-checked={active}
        aria-label={name}
        accessibilityHint={summary}
        onPress={() => onAction("select", instrument)}
        style={styles.select}
      >
        <View style={styles.check}>{active && <Icon name="check" tone="accent" />}</View>
        <View style={styles.text}>
          <Label type="heading" numberOfLines={1}>
            {name}
          </Label>
          <Label type="detail" tone="subtle" numberOfLines={1}>
            {summary}
          </Label>
        </View>
      </Tappable>
      {!builtIn && button("delete")}
      {button("duplicate")}
      {button("edit")}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: ROW_HEIGHT - SPACE_BETWEEN_ROWS,
    marginBottom: SPACE_BETWEEN_ROWS,
    paddingRight: 2,
    borderRadius: RADIUS.sheet,
  },
  select: { flex: 1, flexDirection: "row", alignItems: "center" },
  check: { width: 44, alignItems: "center" },
  text: { flex: 1 },
});
