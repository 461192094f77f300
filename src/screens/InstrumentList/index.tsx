import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Page } from "@/components/ui/Page";
import { Pill } from "@/components/ui/Pill";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import { activeInstrument, deleteInstrument, selectInstrument, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import type { RowAction } from "./InstrumentRow";
import { Rows } from "./Rows";
import { useRows } from "./useRows";

export function InstrumentList({ navigation }: ScreenProps<"InstrumentList">): ReactElement {
  const hasOwn = useSaved((state) => state.instruments.length > 0);
  const active = useSaved(activeInstrument);
  const { rows, newCopyId, duplicate } = useRows();
  const [doomed, setDoomed] = useState<Instrument>();
  const create = (): void => navigation.navigate("InstrumentEditor", {});

  const onAction = useCallback(
    (action: RowAction, instrument: Instrument): void => {
      switch (action) {
        case "select":
          selectInstrument(instrument.id);
          return navigation.popTo("Play");
        case "duplicate":
          return duplicate(instrument);
        case "edit":
          return navigation.navigate("InstrumentEditor", { instrumentId: instrument.id });
        case "delete":
          return setDoomed(instrument);
      }
    },
    [navigation, duplicate],
  );

  return (
    <Page
      title={t("instruments.title")}
      leading={
        <Pill
          name={t("action.back")}
          text={null}
          icon="back"
          onPress={() => navigation.popTo("Play")}
        />
      }
      trailing={<Pill name={t("instruments.new")} icon="plus" look="selected" onPress={create} />}
      dialog={
        doomed && (
          <ConfirmDialog
            title={t("instruments.deleteTitle", { name: doomed.name })}
            message={t("instruments.deleteMessage")}
            cancelName={t("action.cancel")}
            confirmName={t("instruments.deleteConfirm")}
            onCancel={() => setDoomed(undefined)}
            onConfirm={() => {
              deleteInstrument(doomed.id);
              setDoomed(undefined);
            }}
          />
        )
      }
    >
      <Rows instruments={rows} activeId={active.id} newCopyId={newCopyId} onAction={onAction} />
      {!hasOwn && (
        <Pill name={t("instruments.hint")} look="marked" onPress={create} style={styles.hint} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: "center", marginVertical: 4, paddingHorizontal: 20 },
});
