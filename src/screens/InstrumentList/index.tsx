import { unionBy } from "es-toolkit";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Page } from "@/components/ui/Page";
import { Pill } from "@/components/ui/Pill";
import { ScrollCue } from "@/components/ui/ScrollCue";
import { t } from "@/i18n";
import type { Instrument } from "@/lib/instrument/instrument";
import { PRESETS } from "@/lib/instrument/presets";
import {
  activeInstrument,
  deleteInstrument,
  duplicateInstrument,
  selectInstrument,
  useSaved,
} from "@/store/saved";
import type { ScreenProps } from "@/types";
import { InstrumentRow, ROW_HEIGHT, type RowAction } from "./InstrumentRow";

export function InstrumentList({ navigation }: ScreenProps<"InstrumentList">): ReactElement {
  const own = useSaved((state) => state.instruments);
  const active = useSaved(activeInstrument);
  const [doomed, setDoomed] = useState<Instrument>();
  const list = useRef<FlatList<Instrument>>(null);
  // The active one stays listed even if another tab has deleted it.
  const instruments = unionBy([...PRESETS, ...own], [active], ({ id }) => id);
  const revealActive = useRef(true);
  const revealCopy = useRef(false);
  const create = (): void => navigation.navigate("InstrumentEditor", {});

  const onAction = useCallback(
    (action: RowAction, instrument: Instrument): void => {
      switch (action) {
        case "select":
          selectInstrument(instrument.id);
          return navigation.popTo("Play");
        case "duplicate":
          revealCopy.current = true;
          return duplicateInstrument(instrument);
        case "edit":
          return navigation.navigate("InstrumentEditor", { instrumentId: instrument.id });
        case "delete":
          return setDoomed(instrument);
      }
    },
    [navigation],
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
      <ScrollCue>
        {(watchers) => (
          <FlatList
            {...watchers}
            ref={list}
            data={instruments}
            renderItem={({ item }) => (
              <InstrumentRow instrument={item} active={item.id === active.id} onAction={onAction} />
            )}
            getItemLayout={(_, index) => ({
              index,
              length: ROW_HEIGHT,
              offset: ROW_HEIGHT * index,
            })}
            initialNumToRender={8}
            maxToRenderPerBatch={4}
            windowSize={5}
            onLayout={(event) => {
              watchers.onLayout(event);
              const index = instruments.findIndex(({ id }) => id === active.id);
              if (revealActive.current)
                list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
              revealActive.current = false;
            }}
            onContentSizeChange={(width, height) => {
              watchers.onContentSizeChange(width, height);
              if (revealCopy.current) list.current?.scrollToEnd();
              revealCopy.current = false;
            }}
          />
        )}
      </ScrollCue>
      {own.length === 0 && (
        <Pill name={t("instruments.hint")} look="marked" onPress={create} style={styles.hint} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: "center", marginVertical: 4, paddingHorizontal: 20 },
});
