import { chunk } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollCue } from "@/components/ui/ScrollCue";
import { t } from "@/i18n";
import { NOTE_SETS, type Overlay } from "@/lib/theory/overlay";
import { TypeCard } from "./TypeCard";

interface Props {
  overlay: Overlay;
  perRow: number;
  onPick(typeId: string): void;
}

const GAP = 4;

/** The scales or the chords. It opens on the one that is on show. */
export function TypeList({ overlay, perRow, onPick }: Props): ReactElement {
  const list = useRef<ScrollView>(null);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const measured = useRef({ listHeight: 0, rowMiddle: 0 });

  // The list and the row are laid out in either order, so each one's news centres the row anew.
  function centre(news: Partial<typeof measured.current>): void {
    const { listHeight, rowMiddle } = Object.assign(measured.current, news);
    list.current?.scrollTo({ y: Math.max(0, rowMiddle - listHeight / 2), animated: false });
  }
  const onRowLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    centre({ rowMiddle: layout.y + layout.height / 2 });

  const grid = (
    <View
      role="radiogroup"
      aria-label={t(`overlay.modes.${overlay.mode}`)}
      style={[styles.grid, { paddingBottom }]}
    >
      {chunk(NOTE_SETS[overlay.mode], perRow).map((row) => (
        <View
          key={row[0].id}
          onLayout={row.includes(overlay.type) ? onRowLayout : undefined}
          style={styles.row}
        >
          {row.map((type) => (
            <TypeCard
              key={type.id}
              type={type}
              selected={type === overlay.type}
              onPress={() => onPick(type.id)}
            />
          ))}
        </View>
      ))}
    </View>
  );

  return (
    <ScrollCue>
      {(watchers) => (
        <ScrollView
          {...watchers}
          ref={list}
          onLayout={(event) => {
            watchers.onLayout(event);
            centre({ listHeight: event.nativeEvent.layout.height });
          }}
        >
          {grid}
        </ScrollView>
      )}
    </ScrollCue>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: "row", gap: GAP },
});
