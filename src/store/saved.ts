import { omit, randomInt, toMerged } from "es-toolkit";
import { useMemo } from "react";
import { create } from "zustand";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Instrument, InstrumentSetup } from "@/lib/instrument/instrument";
import { mergeInstruments } from "@/lib/instrument/merge";
import { freeCopyName, namesBesides } from "@/lib/instrument/names";
import { findOverlay, type Overlay } from "@/lib/theory/overlay";
import { PRESETS, STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION, type Settings } from "@/lib/instrument/schemas";
import { changeListeners, type Choice, type ListEdit } from "./changes";
import { useLive } from "./live";

export interface SavedState {
  /** False until the first read has ended, or has taken too long. */
  loaded: boolean;
  /** The player's own; presets are never stored. */
  instruments: Instrument[];
  session: Settings;
  /** As picked or saved in this tab, whatever others do to the list. Null until it is known. */
  inHand: Instrument | null;
}

export const useSaved = create<SavedState>(() => ({
  loaded: false,
  instruments: [],
  session: omit(DEFAULT_SESSION, ["lastNote"]),
  inHand: null,
}));

export const findInstrument = (state: SavedState, id?: string): Instrument | undefined =>
  PRESETS.concat(state.instruments, state.inHand ?? []).find((found) => found.id === id);

export const activeInstrument = (state: SavedState): Instrument => state.inHand ?? STANDARD_GUITAR;

export const activeOverlay = ({ session }: SavedState): Overlay | null =>
  findOverlay(session.overlayMode, session.overlayRoot, session.overlayTypeId);

export function useOverlay(): Overlay | null {
  const mode = useSaved(({ session }) => session.overlayMode);
  const root = useSaved(({ session }) => session.overlayRoot);
  const typeId = useSaved(({ session }) => session.overlayTypeId);
  return useMemo(() => findOverlay(mode, root, typeId), [mode, root, typeId]);
}

export function updateSession(choice: Choice): void {
  useSaved.setState((state) => {
    const { effects } = choice.effects ? toMerged(state.session, choice) : state.session;
    const inHand = findInstrument(state, choice.activeInstrumentId) ?? state.inHand;
    return { session: { ...state.session, ...choice, effects }, inHand };
  });
  changeListeners.tell({ kind: "choice", choice });
}

export const updateEffects = (effects: Partial<EffectSettings>): void => updateSession({ effects });

/** The last note goes too: its string and fret mean nothing on another neck. */
export function selectInstrument(id: string): void {
  useLive.setState({ lastNote: null });
  updateSession({ activeInstrumentId: id });
}

/** The names that the instrument with this id may not take. */
export const takenNames = (id?: string): string[] =>
  namesBesides(useSaved.getState().instruments, id);

/** A version 4 UUID. Browsers offer `randomUUID` only over https, and an id needs no secrecy. */
export const newInstrumentId = (): string =>
  "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (digit) =>
    (digit === "x" ? randomInt(16) : randomInt(8, 12)).toString(16),
  );

function editList(edit: ListEdit): void {
  useSaved.setState(({ instruments: before, inHand }) => {
    const instruments = edit.applyTo(before);
    const edited = instruments.find(({ id }) => id === edit.id);
    return { instruments, inHand: edited && edited.id === inHand?.id ? edited : inHand };
  });
  changeListeners.tell({ kind: "listEdit", edit });
}

/** Of an edit, only what differs from `opened` counts, since another tab may have saved meanwhile. */
export function saveInstrument(id: string, setup: InstrumentSetup, opened?: Instrument): void {
  const updatedAt = new Date().toISOString();
  const createdAt = findInstrument(useSaved.getState(), id)?.createdAt ?? updatedAt;
  const edited = { ...setup, id, builtIn: false, createdAt, updatedAt };
  editList({ id, applyTo: (list) => mergeInstruments(opened ? [opened] : [], [edited], list) });
}

/** Returns the copy's id. */
export function duplicateInstrument(instrument: Instrument): string {
  const id = newInstrumentId();
  saveInstrument(id, { ...instrument, name: freeCopyName(instrument.name, takenNames()) });
  return id;
}

export function deleteInstrument(id: string): void {
  editList({ id, applyTo: (list) => list.filter((instrument) => instrument.id !== id) });
  if (useSaved.getState().session.activeInstrumentId === id) selectInstrument(STANDARD_GUITAR.id);
}
