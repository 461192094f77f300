// Storage is told what the player did, not what came of it here, since it may hold other tabs' work.
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Instrument } from "@/lib/instrument/instrument";
import type { Settings } from "@/lib/instrument/schemas";
import { Listeners } from "@/lib/listeners";

/** The settings that the player set, also those that already had that value in this tab. */
export type Choice = Partial<Omit<Settings, "effects">> & { effects?: Partial<EffectSettings> };

/** The saving or deleting of one instrument. It may be applied to a list that has had it already. */
export interface ListEdit {
  id: string;
  applyTo(list: Instrument[]): Instrument[];
}

type Change = { kind: "choice"; choice: Choice } | { kind: "listEdit"; edit: ListEdit };

export const changeListeners = new Listeners<Change>();
