import { omit, randomInt } from "es-toolkit";
import { useMemo } from "react";
import { create } from "zustand";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Instrument, InstrumentSetup } from "@/lib/instrument/instrument";
import { freeCopyName } from "@/lib/instrument/names";
import { findOverlay, type Overlay } from "@/lib/theory/overlay";
import { PRESETS, STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION, type Settings } from "@/lib/instrument/schemas";
import { useLive } from "./live";

export interface SavedState {
  /** False until the first read has ended. */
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

export function updateSession(changes: Partial<Settings>): void {
  useSaved.setState(({ session }) => ({ session: { ...session, ...changes } }));
}

export function updateEffects(changes: Partial<EffectSettings>): void {
  updateSession({ effects: { ...useSaved.getState().session.effects, ...changes } });
}

/** The last note goes too: its string and fret mean nothing on another neck. */
export function selectInstrument(id: string): void {
  useLive.setState({ lastNote: null });
  updateSession({ activeInstrumentId: id });
}

/** The names that the instrument with this id may not take. */
export const takenNames = (id?: string): string[] =>
  useSaved
    .getState()
    .instruments.filter((instrument) => instrument.id !== id)
    .map(({ name }) => name);

/** A version 4 UUID. Browsers offer `randomUUID` only over https, and an id needs no secrecy. */
export const newInstrumentId = (): string =>
  "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (digit) =>
    (digit === "x" ? randomInt(16) : randomInt(8, 12)).toString(16),
  );

/** Adds the instrument, or replaces the one with this id. */
export function saveInstrument(id: string, setup: InstrumentSetup): void {
  const { instruments } = useSaved.getState();
  const existing = instruments.find((instrument) => instrument.id === id);
  const updatedAt = new Date().toISOString();
  const createdAt = existing?.createdAt ?? updatedAt;
  const saved = { ...setup, id, builtIn: false, createdAt, updatedAt };
  useSaved.setState({
    instruments: existing
      ? instruments.map((instrument) => (instrument === existing ? saved : instrument))
      : [...instruments, saved],
  });
}

export function duplicateInstrument(instrument: Instrument): void {
  saveInstrument(newInstrumentId(), {
    ...instrument,
    name: freeCopyName(instrument.name, takenNames()),
  });
}

export function deleteInstrument(id: string): void {
  const { instruments, session } = useSaved.getState();
  if (session.activeInstrumentId === id) selectInstrument(STANDARD_GUITAR.id);
  useSaved.setState({ instruments: instruments.filter((instrument) => instrument.id !== id) });
}
