import { omit, randomInt } from "es-toolkit";
import { useMemo } from "react";
import { create } from "zustand";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Instrument, InstrumentSetup } from "@/lib/instrument/instrument";
import { freeCopyName, isNameTaken } from "@/lib/instrument/names";
import { findOverlay, type Overlay } from "@/lib/theory/overlay";
import { PRESETS, STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION, type Settings } from "@/lib/instrument/schemas";
import { type Change, changeListeners } from "./changes";
import { useLive } from "./live";

export interface SavedState {
  /** False until the first read has ended, or has taken too long. */
  loaded: boolean;
  /** The player's own; presets are never stored. */
  instruments: Instrument[];
  session: Settings;
}

export const useSaved = create<SavedState>(() => ({
  loaded: false,
  instruments: [],
  session: omit(DEFAULT_SESSION, ["lastNote"]),
}));

export function findInstrument(state: SavedState, id?: string): Instrument | undefined {
  const hasId = (instrument: Instrument): boolean => instrument.id === id;
  return PRESETS.find(hasId) ?? state.instruments.find(hasId);
}

export const activeInstrument = (state: SavedState): Instrument =>
  findInstrument(state, state.session.activeInstrumentId) ?? STANDARD_GUITAR;

export const activeOverlay = ({ session }: SavedState): Overlay | null =>
  findOverlay(session.overlayMode, session.overlayRoot, session.overlayTypeId);

export function useOverlay(): Overlay | null {
  const mode = useSaved(({ session }) => session.overlayMode);
  const root = useSaved(({ session }) => session.overlayRoot);
  const typeId = useSaved(({ session }) => session.overlayTypeId);
  return useMemo(() => findOverlay(mode, root, typeId), [mode, root, typeId]);
}

function changeSettings(change: Change<Settings>): void {
  useSaved.setState(({ session }) => ({ session: change.apply(session) }));
  for (const listener of changeListeners) listener.settings(change);
}

function changeInstruments(change: Change<Instrument[]>): void {
  useSaved.setState(({ instruments }) => ({ instruments: change.apply(instruments) }));
  for (const listener of changeListeners) listener.instruments(change);
}

export function updateSession(changes: Partial<Settings>): void {
  changeSettings({
    subject: Object.keys(changes).join(),
    apply: (settings) => ({ ...settings, ...changes }),
  });
}

export function updateEffects(changes: Partial<EffectSettings>): void {
  changeSettings({
    subject: Object.keys(changes).join(),
    apply: (settings) => ({ ...settings, effects: { ...settings.effects, ...changes } }),
  });
}

/** The last note goes too: its string and fret mean nothing on another neck. */
export function selectInstrument(id: string): void {
  useLive.setState({ lastNote: null });
  updateSession({ activeInstrumentId: id });
}

const namesBesides = (list: Instrument[], id?: string): string[] =>
  list.filter((instrument) => instrument.id !== id).map(({ name }) => name);

/** The names that the instrument with this id may not take. */
export const takenNames = (id?: string): string[] =>
  namesBesides(useSaved.getState().instruments, id);

/** A version 4 UUID. Browsers offer `randomUUID` only over https, and an id needs no secrecy. */
export const newInstrumentId = (): string =>
  "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (digit) =>
    (digit === "x" ? randomInt(16) : randomInt(8, 12)).toString(16),
  );

/** Adds the instrument, or replaces the one with its id. */
export const withInstrument = (list: Instrument[], instrument: Instrument): Instrument[] =>
  list.some(({ id }) => id === instrument.id)
    ? list.map((old) => (old.id === instrument.id ? instrument : old))
    : [...list, instrument];

export function saveInstrument(id: string, setup: InstrumentSetup): void {
  const updatedAt = new Date().toISOString();
  const createdAt = findInstrument(useSaved.getState(), id)?.createdAt ?? updatedAt;
  changeInstruments({
    subject: id,
    apply(list) {
      // The stored list may hold names that the editor could not see.
      const taken = namesBesides(list, id);
      const name = isNameTaken(setup.name, taken) ? freeCopyName(setup.name, taken) : setup.name;
      return withInstrument(list, { ...setup, name, id, builtIn: false, createdAt, updatedAt });
    },
  });
}

export function duplicateInstrument(instrument: Instrument): void {
  saveInstrument(newInstrumentId(), {
    ...instrument,
    name: freeCopyName(instrument.name, takenNames()),
  });
}

export function deleteInstrument(id: string): void {
  if (useSaved.getState().session.activeInstrumentId === id) selectInstrument(STANDARD_GUITAR.id);
  changeInstruments({ subject: id, apply: (list) => list.filter((old) => old.id !== id) });
}
