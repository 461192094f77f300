import { throttle } from "es-toolkit";
import { INSTRUMENTS_FORMAT, SESSION_FORMAT } from "./formats";
import { useLive } from "./live";
import { showNotice } from "./notices";
import { useSaved } from "./saved";
import { StoredValue } from "./storedValue";

/** Notes and slider drags change the session many times a second. */
const WRITE_INTERVAL_MS = 500;

export interface Persistence {
  /** Writes what is pending. */
  flush(): Promise<void>;
  stop(): void;
}

/** Reads the saved state, and from then on writes its changes through. */
export function startPersistence(): Persistence {
  // Instruments first, so that the stored session never names one that is not stored yet.
  const values = [
    new StoredValue(INSTRUMENTS_FORMAT, {
      get: () => useSaved.getState().instruments,
      set: (instruments) => useSaved.setState({ instruments }),
      onUnreadable: () => showNotice("instrumentsUnreadable"),
    }),
    new StoredValue(SESSION_FORMAT, {
      get: () => ({ ...useSaved.getState().session, lastNote: useLive.getState().lastNote }),
      set({ lastNote, ...session }) {
        useLive.setState({ lastNote });
        useSaved.setState({ session });
      },
      onUnreadable: () => showNotice("sessionUnreadable"),
    }),
  ];

  let queue = Promise.all(values.map((value) => value.load())).then(() =>
    useSaved.setState({ loaded: true }),
  );
  let failing = false;

  async function saveAll(alwaysTell: boolean): Promise<void> {
    let failed = false;
    for (const value of values) await value.save().catch(() => (failed = true));
    // Not again for every note while storage stays full.
    if (failed && (alwaysTell || !failing)) showNotice("writeFailed");
    failing = failed;
  }

  const enqueueSave = (alwaysTell = false): Promise<void> =>
    (queue = queue.then(() => saveAll(alwaysTell)));
  const saveSoon = throttle(() => void enqueueSave(), WRITE_INTERVAL_MS);

  const unsubscribes = [
    useSaved.subscribe(({ session }, previous) => {
      if (!previous.loaded) void enqueueSave();
      else if (session.effects !== previous.session.effects) saveSoon();
      else void enqueueSave(true);
    }),
    useLive.subscribe(({ lastNote }, previous) => lastNote !== previous.lastNote && saveSoon()),
  ];

  return { flush: () => enqueueSave(), stop: () => unsubscribes.forEach((stop) => stop()) };
}
