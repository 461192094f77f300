import { type ReactElement, useRef } from "react";
import { FlatList } from "react-native";
import { ScrollCue } from "@/components/ui/ScrollCue";
import type { Instrument } from "@/lib/instrument/instrument";
import { InstrumentRow, ROW_HEIGHT, type RowAction } from "./InstrumentRow";

interface Props {
  instruments: Instrument[];
  activeId: string;
  newCopyId?: string;
  onAction(action: RowAction, instrument: Instrument): void;
}

/** Opens with the active instrument in the middle, and scrolls just far enough to show a new copy. */
export function Rows({ instruments, activeId, newCopyId, onAction }: Props): ReactElement {
  const list = useRef<FlatList<Instrument>>(null);
  const view = useRef({ top: 0, height: 0 });
  const activeIsRevealed = useRef(false);
  const revealedCopyId = useRef(newCopyId);
  const indexOf = (id?: string): number => instruments.findIndex((row) => row.id === id);

  function revealActive(): void {
    if (activeIsRevealed.current) return;
    activeIsRevealed.current = true;
    list.current?.scrollToIndex({ index: indexOf(activeId), viewPosition: 0.5, animated: false });
  }

  function revealCopy(): void {
    if (revealedCopyId.current === newCopyId) return;
    revealedCopyId.current = newCopyId;
    const offset = (indexOf(newCopyId) + 1) * ROW_HEIGHT - view.current.height;
    if (offset > view.current.top) list.current?.scrollToOffset({ offset });
  }

  return (
    <ScrollCue>
      {(watchers) => (
        <FlatList
          {...watchers}
          ref={list}
          data={instruments}
          renderItem={({ item }) => (
            <InstrumentRow instrument={item} active={item.id === activeId} onAction={onAction} />
          )}
          getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          windowSize={5}
          onLayout={(event) => {
            watchers.onLayout(event);
            view.current.height = event.nativeEvent.layout.height;
            revealActive();
          }}
          onScroll={(event) => {
            watchers.onScroll(event);
            view.current.top = event.nativeEvent.contentOffset.y;
          }}
          onContentSizeChange={(width, height) => {
            watchers.onContentSizeChange(width, height);
            revealCopy();
          }}
        />
      )}
    </ScrollCue>
  );
}
