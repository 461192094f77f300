import AsyncStorage from "@react-native-async-storage/async-storage";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION } from "@/lib/instrument/schemas";
import { useLive } from "../live";
import { useNotices } from "../notices";
import { startPersistence } from "../persistence";
import * as saved from "../saved";
import v1 from "./fixtures/v1.json";

const [INSTRUMENTS, SESSION] = Object.keys(v1);
const [tenor, guitarron] = v1[INSTRUMENTS];
const { useSaved } = saved;
/** What a session that lacks these fields means. */
const LATER_FIELDS = {
  hands: "one",
  twoHandsHintShown: false,
  lastScaleId: "major",
  lastChordId: "major",
};

let disk, persistence;
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const stored = (key) => JSON.parse(disk[key]);
const setAside = () =>
  Object.keys(disk)
    .filter((key) => key.includes(":unreadable:"))
    .map((key) => disk[key]);
const names = (instruments = useSaved.getState().instruments) =>
  instruments.map(({ name }) => name);
const notices = () => useNotices.getState().notices;
const wholeSession = () => ({
  ...useSaved.getState().session,
  lastNote: useLive.getState().lastNote,
});
const addBass = () => saved.saveInstrument("bass", { ...STANDARD_GUITAR, name: "Bass" });
const read = async (key) => disk[key] ?? null;
const write = async (key, text) => void (disk[key] = text);
const fail = async () => Promise.reject(new Error("disk error"));

async function launch(contents) {
  persistence?.stop();
  useSaved.setState(useSaved.getInitialState());
  useLive.setState(useLive.getInitialState());
  useNotices.setState(useNotices.getInitialState());
  for (const [key, value] of Object.entries(contents ?? {})) {
    disk[key] = typeof value === "string" ? value : JSON.stringify(value);
  }
  persistence = startPersistence();
  await wait();
}

beforeEach(() => {
  jest.useFakeTimers();
  disk = {};
  AsyncStorage.getItem.mockReset().mockImplementation(read);
  AsyncStorage.setItem.mockReset().mockImplementation(write);
});
afterEach(() => jest.useRealTimers());

test("data stored in format v1 opens whole, and is not rewritten", async () => {
  await launch(v1);
  expect({ ...useSaved.getState(), session: wholeSession() }).toEqual({
    loaded: true,
    instruments: v1[INSTRUMENTS],
    session: { ...LATER_FIELDS, ...v1[SESSION] },
  });
  expect([notices(), AsyncStorage.setItem.mock.calls]).toEqual([[], []]);
});

test("a session without the optional labels field opens with no complaint", async () => {
  await launch({ [SESSION]: { ...v1[SESSION], overlayLabels: undefined } });
  expect([wholeSession(), notices()]).toEqual([
    { ...LATER_FIELDS, ...v1[SESSION], overlayLabels: "notes" },
    [],
  ]);
});

test("a fresh install starts on the defaults, and stores only the player's own instruments", async () => {
  await launch();
  expect([saved.activeInstrument(useSaved.getState()), disk]).toEqual([STANDARD_GUITAR, {}]);
  saved.duplicateInstrument(STANDARD_GUITAR);
  await wait();
  expect(stored(INSTRUMENTS)).toEqual([
    expect.objectContaining({ name: "Standard guitar copy", builtIn: false }),
  ]);
});

test("nothing is written before the first read ends", async () => {
  AsyncStorage.getItem.mockImplementation(
    (key) => new Promise((done) => setTimeout(() => done(read(key)), 3000)),
  );
  await launch(v1);
  addBass();
  void persistence.flush();
  await wait(2900);
  expect([useSaved.getState().loaded, AsyncStorage.setItem.mock.calls]).toEqual([false, []]);
  await wait(200);
  expect(names(stored(INSTRUMENTS))).toEqual([...names(v1[INSTRUMENTS]), "Bass"]);
});

const text = JSON.stringify(v1[INSTRUMENTS]);
const beside = (changes) => JSON.stringify([tenor, { ...guitarron, ...changes }]);
test.each([
  ["cut-off JSON", text.slice(0, text.indexOf("electric")), ["Tenor"]],
  ["JSON cut inside the first entry", text.slice(0, 30), []],
  ["an empty text", "", []],
  ["an object for the list", JSON.stringify(tenor), []],
  ["entries of the wrong type", JSON.stringify([null, 7, tenor, "x"]), ["Tenor"]],
  ["a field of the wrong type", beside({ tuning: "EADGBE" }), ["Tenor"]],
  ["too many frets", beside({ fretCount: 24 }), ["Tenor"]],
  ["a capo past the last fret", beside({ fretCount: 5 }), ["Tenor"]],
  ["a tuning of the wrong length", beside({ stringCount: 2 }), ["Tenor"]],
  ["a note out of range", beside({ tuning: [27, 45, 50, 55, 59, 64] }), ["Tenor"]],
  ["an id used twice", beside({ id: tenor.id }), ["Tenor"]],
  ["a preset's id", beside({ id: "standard" }), ["Tenor"]],
])("with %s, what is readable loads and the text is set aside", async (_, damaged, readable) => {
  await launch({ [INSTRUMENTS]: damaged });
  expect([names(), notices()]).toEqual([readable, ["instrumentsUnreadable"]]);
  addBass();
  await wait();
  await launch();
  expect([names(), notices(), setAside()]).toEqual([[...readable, "Bass"], [], [damaged]]);
});

test("damaged text stays in place while no copy of it can be written", async () => {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    key === INSTRUMENTS ? write(key, value) : fail(),
  );
  await launch({ [INSTRUMENTS]: "[{" });
  addBass();
  await wait();
  expect(disk[INSTRUMENTS]).toBe("[{");
});

test("a bad session field resets only that field", async () => {
  const session = v1[SESSION];
  await launch({
    [SESSION]: {
      ...session,
      overlayRoot: 12,
      lastNote: "A2",
      effects: { ...session.effects, echoTimeMs: 0 },
    },
  });
  expect(wholeSession()).toEqual({
    ...LATER_FIELDS,
    ...session,
    overlayRoot: 0,
    lastNote: null,
    effects: { ...session.effects, echoTimeMs: 350 },
  });
  expect(notices()).toEqual(["sessionUnreadable"]);
});

test.each(['{"activeInstr', "[]", "null"])(
  "the session %s falls back to the defaults",
  async (damaged) => {
    await launch({ [SESSION]: damaged });
    expect([wholeSession(), setAside()]).toEqual([DEFAULT_SESSION, [damaged]]);
  },
);

test("an unknown instrument or scale id gives Standard guitar and no overlay, and keeps the rest", async () => {
  await launch({ [SESSION]: { ...v1[SESSION], overlayTypeId: "bebop" } });
  const state = useSaved.getState();
  expect([saved.activeInstrument(state), saved.activeOverlay(state)]).toEqual([
    STANDARD_GUITAR,
    null,
  ]);
  expect(state.session.effects).toEqual(v1[SESSION].effects);
});

test("after a failed read, a save keeps what was stored", async () => {
  AsyncStorage.getItem.mockImplementation(fail);
  await launch(v1);
  expect([names(), notices()]).toEqual([[], ["instrumentsUnreadable", "sessionUnreadable"]]);
  addBass();
  saved.selectInstrument("bass");
  saved.updateEffects({ echoMix: 80 });
  await wait(1000);
  expect([stored(INSTRUMENTS), stored(SESSION)]).toEqual([v1[INSTRUMENTS], v1[SESSION]]);
  expect(notices()).toContain("writeFailed");

  AsyncStorage.getItem.mockImplementation(read);
  await persistence.flush();
  await wait(1000);
  expect(names(stored(INSTRUMENTS))).toEqual([...names(v1[INSTRUMENTS]), "Bass"]);
  expect(stored(SESSION)).toMatchObject({
    activeInstrumentId: "bass",
    overlayTypeId: "blues",
    effects: { ...v1[SESSION].effects, echoMix: 80 },
  });
});

test("a failed write keeps the state and says so, and the next write carries everything", async () => {
  await launch();
  AsyncStorage.setItem.mockImplementation(fail);
  addBass();
  await wait();
  expect([names(), notices(), disk]).toEqual([["Bass"], ["writeFailed"], {}]);
  AsyncStorage.setItem.mockImplementation(write);
  saved.updateSession({ overlayRoot: 4 });
  await wait();
  expect([names(stored(INSTRUMENTS)), stored(SESSION).overlayRoot]).toEqual([["Bass"], 4]);
});

test("writes land in order, however long each takes", async () => {
  await launch();
  let delayMs = 400;
  AsyncStorage.setItem.mockImplementation(
    (key, value) =>
      new Promise((done) => setTimeout(() => done(write(key, value)), (delayMs /= 4))),
  );
  for (const overlayRoot of [1, 2, 3]) {
    saved.updateSession({ overlayRoot });
    await wait(1);
  }
  await wait(1000);
  expect(stored(SESSION).overlayRoot).toBe(3);
});

test("a slider drag makes few writes, and its last value is stored", async () => {
  await launch();
  for (let echoMix = 0; echoMix <= 100; echoMix++) {
    saved.updateEffects({ echoMix });
    await wait(16);
  }
  await wait(500);
  expect(AsyncStorage.setItem.mock.calls.length).toBeLessThanOrEqual(6);
  expect(stored(SESSION).effects.echoMix).toBe(100);
});

test("a flush writes what is pending at once", async () => {
  await launch();
  for (const echoMix of [1, 2]) {
    saved.updateEffects({ echoMix });
    await wait(10);
  }
  expect(stored(SESSION).effects.echoMix).toBe(1);
  await persistence.flush();
  expect(stored(SESSION).effects.echoMix).toBe(2);
});
