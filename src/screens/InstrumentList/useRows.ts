import { sortBy, unionBy } from "es-toolkit";
import { useCallback, useState } from "react";
import { useShallow } from "zustand/shallow";
import type { Instrument } from "@/lib/instrument/instrument";
import { PRESETS } from "@/lib/instrument/presets";
import { activeInstrument, duplicateInstrument, type SavedState, useSaved } from "@/store/saved";

interface ListRows {
  rows: Instrument[];
  newCopyId?: string;
  duplicate(original: Instrument): void;
}

/** Those in `order` come first. The active one stays listed even if another tab has deleted it. */
function listed(state: SavedState, order: string[]): Instrument[] {
  const all = unionBy(PRESETS.concat(state.instruments), [activeInstrument(state)], ({ id }) => id);
  const places = new Map(order.map((id, place) => [id, place]));
  return sortBy(all, [({ id }) => places.get(id) ?? order.length]);
}

/**
 * While the list is open, a copy stands right below its original. So showing it brings no other
 * instrument under a finger that may tap again.
 */
export function useRows(): ListRows {
  const [order, setOrder] = useState<string[]>([]);
  const [newCopyId, setNewCopyId] = useState<string>();
  const rows = useSaved(useShallow((state) => listed(state, order)));

  const duplicate = useCallback((original: Instrument): void => {
    const before = useSaved.getState();
    const copyId = duplicateInstrument(original);
    setNewCopyId(copyId);
    setOrder((shown) =>
      listed(before, shown).flatMap(({ id }) => (id === original.id ? [id, copyId] : [id])),
    );
  }, []);

  return { rows, newCopyId, duplicate };
}
