import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Page } from "@/components/ui/Page";
import { Pill } from "@/components/ui/Pill";
import { ScrollCue } from "@/components/ui/ScrollCue";
import { useAskBeforeUnload } from "@/hooks/useAskBeforeUnload";
import { player } from "@/player";
import { t } from "@/i18n";
import { type InstrumentSetup, stringNumber } from "@/lib/instrument/instrument";
import { findInstrument, saveInstrument, selectInstrument, useSaved } from "@/store/saved";
import type { ScreenProps } from "@/types";
import { NameField } from "./NameField";
import { PitchDialog } from "./PitchDialog";
import { SetupFields } from "./SetupFields";
import { TuningRow } from "./TuningRow";
import { EDITED, useInstrumentForm } from "./useInstrumentForm";

export function InstrumentEditor({
  navigation,
  route,
}: ScreenProps<"InstrumentEditor">): ReactElement {
  const [source] = useState(() => findInstrument(useSaved.getState(), route.params.instrumentId));
  const { id, form } = useInstrumentForm(source);
  const tuning = useWatch({ control: form.control, name: "tuning" });
  const [pickingIndex, setPickingIndex] = useState<number>();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const saved = useRef(false);
  const scroller = useRef<ScrollView>(null);

  // Cancel, Android's and a browser's Back, and the back swipe all arrive here.
  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  useAskBeforeUnload(form.formState.isDirty);
  useEffect(() => () => player.previews.silence(), []);

  function save(setup: InstrumentSetup): void {
    saved.current = true;
    saveInstrument(id, setup, source);
    selectInstrument(id);
    navigation.popTo("Play");
  }
  const showName = (): void => scroller.current?.scrollTo({ y: 0 });

  const stringProps = (index: number) => ({
    string: stringNumber({ stringCount: tuning.length }, index),
    midi: tuning[index],
    onChange: (midi: number) =>
      form.setValue(
        "tuning",
        tuning.map((old, i) => (i === index ? midi : old)),
        EDITED,
      ),
  });

  const dialog = leaving ? (
    <ConfirmDialog
      title={t("editor.discardTitle")}
      message={t("editor.discardMessage")}
      cancelName={t("editor.keepEditing")}
      confirmName={t("editor.discard")}
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => navigation.dispatch(leaving)}
    />
  ) : (
    pickingIndex !== undefined && (
      <PitchDialog {...stringProps(pickingIndex)} onClose={() => setPickingIndex(undefined)} />
    )
  );

  return (
    // Drawn edge to edge, an Android window no longer shrinks for the keyboard by itself.
    <KeyboardAvoidingView testID="editor" behavior="padding" style={styles.fill}>
      <Page
        title={t(source ? "editor.editTitle" : "editor.newTitle")}
        leading={
          <Pill name={t("action.cancel")} onPress={() => navigation.popTo("InstrumentList")} />
        }
        trailing={
          <Pill
            name={t(source?.builtIn ? "editor.saveAsCopy" : "editor.save")}
            look="selected"
            onPress={() => void form.handleSubmit(save, showName)()}
          />
        }
        dialog={dialog}
      >
        <ScrollCue>
          {(watchers) => (
            <ScrollView
              {...watchers}
              ref={scroller}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.columns}
            >
              <View style={styles.column}>
                <NameField form={form} />
                <SetupFields form={form} />
              </View>
              <View style={styles.column}>
                {tuning
                  .map((_, index) => (
                    <TuningRow
                      key={index}
                      {...stringProps(index)}
                      onPick={() => {
                        Keyboard.dismiss();
                        setPickingIndex(index);
                      }}
                      onTest={() => player.previews.playOpenString(form.getValues(), index)}
                    />
                  ))
                  .reverse()}
              </View>
            </ScrollView>
          )}
        </ScrollCue>
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 32,
    rowGap: 16,
    paddingVertical: 4,
  },
  column: { flexGrow: 1, flexBasis: 300, gap: 6 },
});
