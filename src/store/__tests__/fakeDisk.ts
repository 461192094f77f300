// Puts a plain object behind AsyncStorage, empty at the start of each test.
import AsyncStorage from "@react-native-async-storage/async-storage";
import v1 from "./fixtures/v1.json";

export { v1 };
export const [INSTRUMENTS, SESSION] = Object.keys(v1);
export const [tenor, guitarron] = v1[INSTRUMENTS];

export const disk = {};
export const read = async (key) => disk[key] ?? null;
export const write = async (key, text) => void (disk[key] = text);
export const fail = async () => Promise.reject(new Error("disk error"));
export const never = () => new Promise(() => {});
export const stored = (key) => JSON.parse(disk[key]);
export const storedNames = () => stored(INSTRUMENTS).map(({ name }) => name);
export const setAside = () =>
  Object.keys(disk)
    .filter((key) => key.includes(":unreadable:"))
    .map((key) => disk[key]);

/** Writes behind the app's back. */
export function put(contents) {
  for (const [key, value] of Object.entries(contents)) {
    disk[key] = typeof value === "string" ? value : JSON.stringify(value);
  }
}

/** The next write answers only when the result is called. It `lands` "at once" or "late". */
export function holdNextWrite(lands) {
  let answer;
  AsyncStorage.setItem.mockImplementationOnce(async (key, text) => {
    if (lands === "at once") await write(key, text);
    await new Promise((done) => (answer = done));
    if (lands === "late") await write(key, text);
  });
  return () => answer();
}

beforeEach(() => {
  for (const key of Object.keys(disk)) delete disk[key];
  AsyncStorage.getItem.mockReset().mockImplementation(read);
  AsyncStorage.setItem.mockReset().mockImplementation(write);
});
