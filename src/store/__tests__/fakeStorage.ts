import AsyncStorage from "@react-native-async-storage/async-storage";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { useLive } from "../live";
import { useNotices } from "../notices";
import { startPersistence } from "../persistence";
import { activeInstrument, saveInstrument, useSaved } from "../saved";
import v1 from "./fixtures/v1.json";

export { v1 };
export const [INSTRUMENTS, SESSION] = Object.keys(v1);
export const [tenor, guitarron] = v1[INSTRUMENTS];
/** What a session that lacks these fields means. */
export const LATER_FIELDS = {
  hands: "one",
  twoHandsHintShown: false,
  lastScaleId: "major",
  lastChordId: "major",
};
export const A4 = { midi: 69, string: 1, fret: 5 };

export const disk = {};
export const read = async (key) => disk[key] ?? null;
export const write = async (key, text) => void (disk[key] = text);
export const fail = async () => Promise.reject(new Error("disk error"));
export const never = () => new Promise(() => {});
export const stored = (key) => JSON.parse(disk[key]);
export const setAside = () =>
  Object.keys(disk)
    .filter((key) => key.includes(":unreadable:"))
    .map((key) => disk[key]);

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

/** Writes behind the app's back. */
export function put(contents) {
  for (const [key, value] of Object.entries(contents)) {
    disk[key] = typeof value === "string" ? value : JSON.stringify(value);
  }
}

export async function launch(contents = {}) {
  persistence?.stop();
  for (const store of [useSaved, useLive, useNotices]) store.setState(store.getInitialState());
  put(contents);
  persistence = startPersistence();
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers();
  for (const key of Object.keys(disk)) delete disk[key];
  AsyncStorage.getItem.mockReset().mockImplementation(read);
  AsyncStorage.setItem.mockReset().mockImplementation(write);
});
afterEach(() => jest.useRealTimers());
