import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { useLive } from "../live";
import { useNotices } from "../notices";
import { startPersistence } from "../persistence";
import { activeInstrument, saveInstrument, useSaved } from "../saved";
import { put } from "./fakeDisk";

export * from "./fakeDisk";

/** What a session that lacks these fields means. */
export const LATER_FIELDS = {
  hands: "one",
  twoHandsHintShown: false,
  lastScaleId: "major",
  lastChordId: "major",
};
export const A4 = { midi: 69, string: 1, fret: 5 };

export const active = () => activeInstrument(useSaved.getState());
export const names = (instruments = useSaved.getState().instruments) =>
  instruments.map(({ name }) => name);
export const notices = () => useNotices.getState().notices;
export const wholeSession = () => ({
  ...useSaved.getState().session,
  lastNote: useLive.getState().lastNote,
});

let persistence;
export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const sync = () => persistence.sync();
export const add = (id, name) => saveInstrument(id, { ...STANDARD_GUITAR, name });
export const addBass = () => add("bass", "Bass");
export const play = (note = A4) => useLive.setState({ lastNote: { ...note } });

export async function launch(contents = {}) {
  persistence?.stop();
  for (const store of [useSaved, useLive, useNotices]) store.setState(store.getInitialState());
  put(contents);
  persistence = startPersistence();
  await wait();
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
