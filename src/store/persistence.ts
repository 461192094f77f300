import { throttle } from "es-toolkit";
import type { Session, Settings } from "@/lib/instrument/schemas";
import { adoptInstruments, adoptSettings, keepStandIn } from "./adopt";
import { type ChangeListener, changeListeners } from "./changes";
import { INSTRUMENTS_FORMAT, SESSION_FORMAT } from "./formats";
import { useLive } from "./live";
import { activeInstrument, useSaved } from "./saved";
import { StoredValue } from "./storedValue";

const NOTE_WRITE_INTERVAL_MS = 500;

export interface Persistence {
  /** Writes what is unsaved, and picks up the instruments that another tab has stored. */
  sync(): void;
  stop(): void;
}

function withSettings(session: Session, settings: Settings): Session {
  const sameNeck = settings.activeInstrumentId === session.activeInstrumentId;
  return { ...settings, lastNote: sameNeck ? session.lastNote : null };
}

/** Reads the saved state, and from then on writes the player's changes through. */
export function startPersistence(): Persistence {
  let { lastNote } = useLive.getState();
  let played = false;
  let sessionTaken = false;

  const instruments = new StoredValue(INSTRUMENTS_FORMAT, (stored, changedIds) => {
    if (played) keepStandIn();
    adoptInstruments(stored, changedIds);
  });
  const session = new StoredValue(SESSION_FORMAT, ({ lastNote: storedNote, ...settings }) => {
    // Never in mid-play, and only once: what a later read finds is another tab's.
    if (played || sessionTaken) return;
    sessionTaken = true;
    lastNote = storedNote;
    useLive.setState({ lastNote });
    adoptSettings(settings);
  });
  const values = [instruments, session];

  const listener: ChangeListener = {
    instruments(change) {
      instruments.add(change);
      values.forEach((value) => value.save());
    },
    settings({ subject, apply }) {
      session.add({ subject, apply: (stored) => withSettings(stored, apply(stored)) });
      values.forEach((value) => value.save());
    },
  };
  changeListeners.add(listener);

  const saveNoteSoon = throttle(() => session.sync(), NOTE_WRITE_INTERVAL_MS);
  const unsubscribe = useLive.subscribe((live) => {
    if (live.lastNote === lastNote) return;
    lastNote = live.lastNote;
    played ||= lastNote !== null;
    // A note's string and fret belong to the instrument that played it.
    const note = { lastNote, activeInstrumentId: activeInstrument(useSaved.getState()).id };
    session.add({ subject: "lastNote", apply: (stored) => ({ ...stored, ...note }) });
    saveNoteSoon();
  });

  void Promise.all(values.map((value) => value.load())).then(() =>
    useSaved.setState({ loaded: true }),
  );

  return {
    sync: () => values.forEach((value) => value.sync()),
    stop() {
      changeListeners.delete(listener);
      unsubscribe();
      values.forEach((value) => value.stop());
    },
  };
}
