import { isEqual, noop, throttle, toMerged } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import { mergeInstruments } from "@/lib/instrument/merge";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import type { Session } from "@/lib/instrument/schemas";
import { INSTRUMENTS_FORMAT, SESSION_FORMAT } from "./formats";
import { useLive } from "./live";
import { type Choice, findInstrument, useSaved } from "./saved";
import { storedKey } from "./storedKey";

const NOTE_WRITE_INTERVAL_MS = 500;

/** Reads the saved state, and then writes each change. `sync` also picks up other tabs' instruments. */
export function startPersistence(): { sync(): void; stop(): void } {
  /** As last read or written. */
  let storedList: Instrument[] | undefined;
  let listWrite = Promise.resolve();
  let unsaved: (Choice & Partial<Pick<Session, "lastNote">>) | undefined;
  let sessionRead = false;
  let { lastNote } = useLive.getState();
  /** From then on, a late read changes nothing under the player's hands. */
  let played = false;

  function takeUpInstrument(): void {
    const state = useSaved.getState();
    if (state.inHand || played || !sessionRead) return;
    const found = findInstrument(state, state.session.activeInstrumentId);
    if (found || storedList) useSaved.setState({ inHand: found ?? STANDARD_GUITAR });
  }

  const list = storedKey(INSTRUMENTS_FORMAT, {
    hasUnsaved: () => !isEqual(storedList ?? [], useSaved.getState().instruments),
    async update(stored, write) {
      const { instruments, inHand } = useSaved.getState();
      const merged = mergeInstruments(storedList ?? [], instruments, stored);
      const isInHand = (entry: Instrument): boolean => isEqual(entry, inHand);
      // A save made here ends in the player's hands just as it is stored.
      if (instruments.some(isInHand) && !storedList?.some(isInHand)) {
        const saved = merged.find(({ id }) => id === inHand?.id);
        if (!isEqual(saved, inHand)) useSaved.setState({ inHand: saved });
      }
      storedList = stored;
      if (!isEqual(merged, instruments)) useSaved.setState({ instruments: merged });
      takeUpInstrument();
      listWrite = write(merged);
      await listWrite;
      storedList = merged;
    },
  });

  const session = storedKey(SESSION_FORMAT, {
    hasUnsaved: () => !!unsaved,
    async update(stored, write) {
      const written = unsaved;
      const merged: Session = toMerged(stored, written ?? {});
      if (!sessionRead && !played) {
        const { lastNote: storedNote, ...settings } = merged;
        lastNote = storedNote;
        useLive.setState({ lastNote });
        useSaved.setState({ session: settings });
      }
      sessionRead = true;
      takeUpInstrument();
      // In full storage, a deletion may be making the room that this write needs.
      await listWrite.catch(noop);
      await write(merged);
      if (unsaved === written) unsaved = undefined;
    },
  });

  const syncBoth = (isChange = false): void =>
    [list, session].forEach((key) => void key.sync(isChange));
  const leaveSaved = useSaved.subscribe(({ instruments, choice }, before) => {
    const isNewChoice = choice !== before.choice;
    if (isNewChoice) unsaved = toMerged(unsaved ?? {}, choice);
    if (isNewChoice && choice.activeInstrumentId) unsaved = { ...unsaved, lastNote: null };
    if (isNewChoice || instruments !== before.instruments) syncBoth(true);
  });

  const saveNoteSoon = throttle(() => void session.sync(), NOTE_WRITE_INTERVAL_MS, {
    edges: ["trailing"],
  });
  const leaveLive = useLive.subscribe((live) => {
    if (live.lastNote === lastNote) return;
    lastNote = live.lastNote;
    played ||= lastNote !== null;
    // A note is stored with its instrument, so a stand-in's would replace the player's choice.
    const { inHand, session: settings } = useSaved.getState();
    if (!inHand) return;
    unsaved = { ...unsaved, lastNote, activeInstrumentId: settings.activeInstrumentId };
    saveNoteSoon();
  });

  void Promise.all([list.loading, session.loading]).then(() => useSaved.setState({ loaded: true }));
  syncBoth();
  return {
    sync: () => syncBoth(),
    stop: () => [leaveSaved, leaveLive, list.stop, session.stop].forEach((end) => end()),
  };
}
