import { after, throttle } from "es-toolkit";
import type { LastNote } from "@/lib/instrument/schemas";
import { changeListeners } from "./changes";
import { useLive } from "./live";
import { useSaved } from "./saved";
import { INSTRUMENTS_FORMAT, showInstruments, UnsavedEdits } from "./storage/instruments";
import { Restorer } from "./storage/restorer";
import { SESSION_FORMAT, UnsavedFields } from "./storage/session";
import { StoredKey } from "./storage/storedKey";

const NOTE_WRITE_INTERVAL_MS = 500;

interface Persistence {
  /** Writes whatever is unsaved now, and picks up other tabs' instruments. */
  sync(): void;
  stop(): void;
}

/** Reads the saved state, and from then on stores each change. */
export function startPersistence(): Persistence {
  const restorer = new Restorer();
  const unsavedEdits = new UnsavedEdits();
  const unsavedFields = new UnsavedFields();
  const onKeyLoaded = after(2, () => useSaved.setState({ loaded: true }));

  const instrumentsKey = new StoredKey({
    format: INSTRUMENTS_FORMAT,
    unsaved: unsavedEdits,
    onRead(instruments) {
      showInstruments(instruments, unsavedEdits);
      restorer.onListRead();
    },
    onLoaded: onKeyLoaded,
  });
  const sessionKey = new StoredKey({
    format: SESSION_FORMAT,
    unsaved: unsavedFields,
    onRead: (session) => restorer.onSessionRead(session),
    onLoaded: onKeyLoaded,
  });
  // Instruments go first: in full storage, a deletion may make the room that the session needs.
  const keys = [instrumentsKey, sessionKey];

  const leaveChanges = changeListeners.add((change) => {
    if (change.kind === "listEdit") unsavedEdits.add(change.edit);
    else unsavedFields.addChoice(change.choice);
    for (const key of keys) key.save();
  });

  const saveNoteSoon = throttle(() => sessionKey.sync(), NOTE_WRITE_INTERVAL_MS, {
    edges: ["trailing"],
  });
  function keepNote(note: LastNote | null): void {
    if (!note) return;
    restorer.end();
    // A note is stored with its instrument, so one played before that is known is not stored.
    const { inHand, session } = useSaved.getState();
    if (!inHand) return;
    unsavedFields.addNote(note, session.activeInstrumentId);
    saveNoteSoon();
  }
  const leaveNotes = useLive.subscribe((live) => live.lastNote, keepNote);

  function sync(): void {
    for (const key of keys) key.sync();
  }

  function stop(): void {
    leaveChanges();
    leaveNotes();
    for (const key of keys) key.stop();
  }

  sync();
  return { sync, stop };
}
