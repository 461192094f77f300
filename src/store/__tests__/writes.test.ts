// Writes that are refused, never answer, or answer late.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteInstrument, saveInstrument, selectInstrument, updateSession } from "../saved";
import {
  active,
  add,
  addBass,
  fail,
  holdNextWrite,
  INSTRUMENTS,
  launch,
  names,
  never,
  notices,
  play,
  put,
  read,
  SESSION,
  setAside,
  stored,
  storedNames,
  sync,
  tenor,
  wait,
  write,
} from "./fakeStorage";

const storageCalls = () =>
  AsyncStorage.getItem.mock.calls.length + AsyncStorage.setItem.mock.calls.length;

/** Bass's write is held past its time, and Alto is saved after it. */
async function overtakeWrite(lands) {
  const answer = holdNextWrite(lands);
  addBass();
  await wait(3000);
  add("alto", "Alto");
  await wait();
  return answer;
}

async function expectStorageLeftAlone() {
  const calls = storageCalls();
  await wait(60_000);
  expect(storageCalls()).toBe(calls);
}

beforeEach(() => launch({ [INSTRUMENTS]: [tenor] }));

test.each([
  ["plays on", play],
  ["does nothing", () => {}],
])(
  "a refused save goes out by itself once storage recovers, while the player %s",
  async (_, act) => {
    AsyncStorage.setItem.mockImplementation(fail);
    addBass();
    selectInstrument("bass");
    await wait(9000);
    AsyncStorage.setItem.mockImplementation(write);
    act();
    await wait(2000);
    await expectStorageLeftAlone();
    await launch();
    expect([names(), active().name]).toEqual([["Tenor", "Bass"], "Bass"]);
  },
);

describe.each(["at once", "late"])(
  "a write that lands %s, and does not answer in time,",
  (lands) => {
    let answer;
    beforeEach(() => void (answer = holdNextWrite(lands)));

    test("does not hold the session back", async () => {
      addBass();
      await wait();
      updateSession({ overlayRoot: 4 });
      await wait();
      expect(stored(SESSION).overlayRoot).toBe(4);
    });

    test("lets later instruments go out, and its answer undoes none", async () => {
      addBass();
      await wait(500);
      add("alto", "Alto");
      deleteInstrument(tenor.id);
      await wait(1500);
      expect(storedNames()).toEqual(["Bass", "Alto"]);
      answer();
      await wait();
      expect([names(), storedNames()]).toEqual([
        ["Bass", "Alto"],
        ["Bass", "Alto"],
      ]);
      await expectStorageLeftAlone();
    });

    test("lets later settings go out, and its answer undoes none", async () => {
      updateSession({ overlayRoot: 4 });
      await wait(500);
      updateSession({ overlayRoot: 7, hands: "two" });
      await wait(1500);
      expect(stored(SESSION)).toMatchObject({ overlayRoot: 7, hands: "two" });
      answer();
      await wait();
      expect(stored(SESSION)).toMatchObject({ overlayRoot: 7, hands: "two" });
    });

    test("does not bring back what the player has since taken back", async () => {
      const withCapo = { ...tenor, capo: 2 };
      addBass();
      saveInstrument(tenor.id, withCapo, tenor);
      await wait(500);
      deleteInstrument("bass");
      saveInstrument(tenor.id, tenor, withCapo);
      await wait(1500);
      expect(stored(INSTRUMENTS)).toMatchObject([{ name: "Tenor", capo: 0 }]);
      answer();
      await wait();
      expect(stored(INSTRUMENTS)).toMatchObject([{ name: "Tenor", capo: 0 }]);
    });
  },
);

test("a late answer to a write that landed in its turn leaves another tab's work alone", async () => {
  const answer = await overtakeWrite("at once");
  put({ [INSTRUMENTS]: [{ ...tenor, name: "Theirs" }] });
  answer();
  await wait();
  expect([names(), storedNames()]).toEqual([["Theirs"], ["Theirs"]]);
});

test("what a late write has overwritten is put back, even if storage refuses that at first", async () => {
  const answer = await overtakeWrite("late");
  AsyncStorage.setItem.mockImplementation(fail);
  answer();
  await wait(5000);
  AsyncStorage.setItem.mockImplementation(write);
  await wait(2000);
  expect(storedNames()).toEqual(["Tenor", "Bass", "Alto"]);
});

test("a write that lands late, and has still not answered, undoes nothing at the next save", async () => {
  await overtakeWrite("late");
  await write(...AsyncStorage.setItem.mock.calls[0]);
  add("treble", "Treble");
  await wait();
  expect(storedNames()).toEqual(["Tenor", "Bass", "Alto", "Treble"]);
});

test("a read from before a late write does not hide it", async () => {
  const answer = await overtakeWrite("late");
  AsyncStorage.getItem.mockImplementation((key) => {
    const text = read(key);
    return new Promise((done) => setTimeout(() => done(text), 100));
  });
  sync();
  await wait(50);
  answer();
  await wait(1000);
  expect(storedNames()).toEqual(["Tenor", "Bass", "Alto"]);
});

test("storage whose every write takes five seconds ends on the last save, and is then left alone", async () => {
  AsyncStorage.setItem.mockImplementation(
    (key, text) => new Promise((done) => setTimeout(() => done(write(key, text)), 5000)),
  );
  for (const name of ["Bass", "Alto", "Treble"]) {
    add(name, name);
    await wait(3000);
  }
  await wait(15_000);
  await expectStorageLeftAlone();
  expect(storedNames()).toEqual(["Tenor", "Bass", "Alto", "Treble"]);
});

test("a copy of damaged text that never answers holds no save back, and the text is kept", async () => {
  AsyncStorage.setItem.mockImplementationOnce(never);
  await launch({ [INSTRUMENTS]: '[{"name":"Cut o' });
  addBass();
  await wait();
  expect(notices()).toEqual(["instrumentsUnreadable"]);
  await launch();
  expect([names(), setAside()]).toEqual([["Bass"], ['{"name":"Cut o']]);
});
