import AsyncStorage from "@react-native-async-storage/async-storage";
import { flattenObject } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION } from "@/lib/instrument/schemas";
import { useLive } from "../live";
import { showNotice, useNotices } from "../notices";
import * as saved from "../saved";
import {
  A4,
  active,
  add,
  addBass,
  disk,
  fail,
  guitarron,
  INSTRUMENTS,
  LATER_FIELDS,
  launch,
  names,
  never,
  notices,
  play,
  put,
  read,
  SESSION,
  stored,
  sync,
  tenor,
  v1,
  wait,
  wholeSession,
  write,
} from "./fakeStorage";
import everyField from "./fixtures/v1-every-field.json";

const { useSaved } = saved;

test.each([
  ["its first fields", v1],
  ["every field", everyField],
])("data stored in format v1 with %s opens whole, and is not rewritten", async (_, fixture) => {
  await launch(fixture);
  const { loaded, instruments } = useSaved.getState();
  expect([loaded, instruments, wholeSession()]).toEqual([
    true,
    fixture[INSTRUMENTS],
    { ...LATER_FIELDS, ...fixture[SESSION] },
  ]);
  expect(active().id).toBe(fixture[SESSION].activeInstrumentId);
  expect([notices(), AsyncStorage.setItem.mock.calls]).toEqual([[], []]);
});

test("no default can pass for a field of the fixture that has them all", () => {
  const fields = flattenObject(everyField[SESSION]);
  const defaults = Object.entries(flattenObject(DEFAULT_SESSION));
  expect(defaults.filter(([field, value]) => fields[field] === value)).toEqual([]);
});

test("a session without the optional labels field opens with no complaint", async () => {
  await launch({ ...v1, [SESSION]: { ...v1[SESSION], overlayLabels: undefined } });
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
    (key) => new Promise((done) => setTimeout(() => done(read(key)), 1500)),
  );
  await launch(v1);
  addBass();
  sync();
  await wait(1400);
  expect([useSaved.getState().loaded, AsyncStorage.setItem.mock.calls]).toEqual([false, []]);
  await wait(200);
  expect(names(stored(INSTRUMENTS))).toEqual([...names(v1[INSTRUMENTS]), "Bass"]);
});

test("after a failed read, a save keeps what was stored", async () => {
  AsyncStorage.getItem.mockImplementation(fail);
  await launch(v1);
  expect([names(), notices()]).toEqual([[], ["storageUnavailable"]]);
  addBass();
  saved.selectInstrument("bass");
  saved.updateEffects({ echoMix: 80 });
  await wait(1000);
  expect([stored(INSTRUMENTS), stored(SESSION)]).toEqual([v1[INSTRUMENTS], v1[SESSION]]);
  expect(notices()).toContain("writeFailed");

  AsyncStorage.getItem.mockImplementation(read);
  sync();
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

test("every setting is written at once, with no wait for a timer or for the app to leave", async () => {
  await launch();
  play();
  await wait();
  for (const change of [{ echoOn: true }, { echoMix: 1 }, { echoMix: 2 }, { fuzzOn: true }]) {
    saved.updateEffects(change);
    await wait();
    expect(stored(SESSION).effects).toMatchObject(change);
  }
});

test("a slider drag on slow storage builds no backlog, and its last value is stored", async () => {
  await launch();
  AsyncStorage.setItem.mockImplementation(
    (key, value) => new Promise((done) => setTimeout(() => done(write(key, value)), 400)),
  );
  for (let echoMix = 0; echoMix <= 100; echoMix++) {
    saved.updateEffects({ echoMix });
    await wait(16);
  }
  await wait(800);
  expect(AsyncStorage.setItem.mock.calls.length).toBeLessThanOrEqual(6);
  expect(stored(SESSION).effects.echoMix).toBe(100);
});

describe("the last note", () => {
  test("makes few writes, never wakes the saved store, and is restored", async () => {
    await launch(v1);
    const woken = jest.fn();
    const unsubscribe = useSaved.subscribe(woken);
    for (let fret = 0; fret < 100; fret++) {
      play({ ...A4, fret: fret % 10 });
      await wait(16);
    }
    await wait(500);
    unsubscribe();
    expect(woken).not.toHaveBeenCalled();
    expect(AsyncStorage.setItem.mock.calls.length).toBeLessThanOrEqual(6);
    await launch();
    expect(useLive.getState().lastNote).toEqual({ ...A4, fret: 9 });
  });

  test("asks nothing of storage while it is played, and is written at once by a sync", async () => {
    await launch();
    AsyncStorage.getItem.mockClear();
    for (const fret of [1, 2]) {
      play({ ...A4, fret });
      await wait(10);
    }
    expect([AsyncStorage.getItem.mock.calls, disk]).toEqual([[], {}]);
    sync();
    await wait();
    expect(stored(SESSION).lastNote.fret).toBe(2);
  });

  test("is cleared on choosing an instrument", async () => {
    await launch(v1);
    saved.selectInstrument("ukulele");
    await wait();
    await launch();
    expect(wholeSession()).toMatchObject({ activeInstrumentId: "ukulele", lastNote: null });
  });

  test("is not shown on the stand-in for a missing instrument", async () => {
    await launch({ ...v1, [INSTRUMENTS]: [tenor] });
    expect([active(), wholeSession().lastNote]).toEqual([STANDARD_GUITAR, null]);
  });

  test("waits for its instrument, while that cannot be read", async () => {
    AsyncStorage.getItem.mockImplementation((key) => (key === INSTRUMENTS ? fail() : read(key)));
    await launch(v1);
    expect([active(), wholeSession().lastNote]).toEqual([STANDARD_GUITAR, null]);
    AsyncStorage.getItem.mockImplementation(read);
    await wait(2000);
    expect([active(), wholeSession().lastNote]).toEqual([guitarron, v1[SESSION].lastNote]);
  });
});

describe("a failed save", () => {
  test("is told ahead of older notices", async () => {
    await launch();
    showNotice("muted");
    AsyncStorage.setItem.mockImplementation(fail);
    addBass();
    await wait();
    expect(notices()).toEqual(["writeFailed", "muted"]);
  });

  test("is told for each change, but only for the first of many notes", async () => {
    await launch();
    AsyncStorage.setItem.mockImplementation(fail);
    const told = [];
    for (const act of [play, play, addBass, play, addBass]) {
      useNotices.setState({ notices: [] });
      act();
      await wait(5000);
      told.push(notices().length);
    }
    expect(told).toEqual([1, 0, 1, 0, 1]);
  });

  test("is told anew for a note once a write has held in between", async () => {
    await launch();
    const told = [];
    for (const setItem of [fail, write, fail]) {
      useNotices.setState({ notices: [] });
      AsyncStorage.setItem.mockImplementation(setItem);
      play({ ...A4, fret: told.length });
      await wait(5000);
      told.push(notices().length);
    }
    expect(told).toEqual([1, 0, 1]);
  });

  test("is told too when the write never answers", async () => {
    await launch();
    AsyncStorage.setItem.mockImplementation(never);
    addBass();
    await wait(2000);
    expect([names(), notices()]).toEqual([["Bass"], ["writeFailed"]]);
  });
});

describe("when the first read fails", () => {
  async function launchFailingOnce(...keys) {
    AsyncStorage.getItem.mockImplementation((key) => (keys.includes(key) ? fail() : read(key)));
    await launch(v1);
    AsyncStorage.getItem.mockImplementation(read);
  }

  test("instruments and session return by themselves", async () => {
    await launchFailingOnce(INSTRUMENTS, SESSION);
    expect([useSaved.getState().loaded, names()]).toEqual([true, []]);
    await wait(2000);
    expect([names(), wholeSession()]).toEqual([
      names(v1[INSTRUMENTS]),
      { ...LATER_FIELDS, ...v1[SESSION] },
    ]);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test("a new instrument does not take a hidden one's name", async () => {
    await launchFailingOnce(INSTRUMENTS);
    add("new", "TENOR");
    saved.selectInstrument("new");
    await wait();
    const all = [...names(v1[INSTRUMENTS]), "TENOR copy"];
    expect([names(), names(stored(INSTRUMENTS)), active().name]).toEqual([all, all, "TENOR copy"]);
  });

  test("a choice that equals the default stands, and the other settings return", async () => {
    await launchFailingOnce(SESSION);
    saved.selectInstrument("standard");
    saved.updateEffects({ fuzzOn: false });
    await wait(5000);
    const expected = {
      ...LATER_FIELDS,
      ...v1[SESSION],
      activeInstrumentId: "standard",
      effects: { ...v1[SESSION].effects, fuzzOn: false },
      lastNote: null,
    };
    expect([wholeSession(), stored(SESSION)]).toEqual([expected, expected]);
  });

  test.each([[[SESSION]], [[INSTRUMENTS]], [[INSTRUMENTS, SESSION]]])(
    "nothing changes in mid-play once %s can be read, and the stored instrument stays",
    async (keys) => {
      await launchFailingOnce(...keys);
      const { effects, overlayTypeId } = useSaved.getState().session;
      play();
      await wait(5000);
      expect(active()).toBe(STANDARD_GUITAR);
      expect(wholeSession().effects).toBe(effects);
      expect(wholeSession()).toMatchObject({ overlayTypeId, lastNote: A4 });
      expect(names()).toEqual(names(v1[INSTRUMENTS]));

      play();
      saved.updateSession({ hands: "two" });
      await wait(5000);
      expect(stored(SESSION)).toEqual({ ...LATER_FIELDS, ...v1[SESSION], hands: "two" });
    },
  );
});

describe("when reads do not answer", () => {
  test("the app starts with a message, overwrites nothing, and saves once one does", async () => {
    AsyncStorage.getItem.mockImplementation(never);
    await launch(v1);
    await wait(2000);
    play();
    await wait(5000);
    expect([useSaved.getState().loaded, notices()]).toEqual([true, ["storageSlow"]]);
    addBass();
    await wait(5000);
    expect([notices()[0], AsyncStorage.setItem.mock.calls]).toEqual(["writeFailed", []]);

    AsyncStorage.getItem.mockImplementation(read);
    await wait(2000);
    expect(names(stored(INSTRUMENTS))).toEqual([...names(v1[INSTRUMENTS]), "Bass"]);
  });

  test("storage that always takes five seconds still loads", async () => {
    AsyncStorage.getItem.mockImplementation(
      (key) => new Promise((done) => setTimeout(() => done(read(key)), 5000)),
    );
    await launch(v1);
    await wait(5000);
    expect(active()).toEqual(guitarron);
  });

  test("an answer from before a write is ignored", async () => {
    AsyncStorage.getItem.mockImplementationOnce((key) => {
      const answer = read(key);
      return new Promise((done) => setTimeout(() => done(answer), 9000));
    });
    await launch(v1);
    await wait(3000);
    addBass();
    await wait(9000);
    expect(names()).toEqual([...names(v1[INSTRUMENTS]), "Bass"]);
  });
});

describe("beside another tab", () => {
  test("a save keeps what the other added, edited and deleted", async () => {
    await launch(v1);
    put({
      [INSTRUMENTS]: [
        { ...tenor, name: "Alto" },
        guitarron,
        { ...tenor, id: "theirs", name: "Bass" },
      ],
    });
    addBass();
    await wait();
    const all = ["Alto", guitarron.name, "Bass", "Bass copy"];
    expect([names(), names(stored(INSTRUMENTS))]).toEqual([all, all]);
  });

  test("a deletion removes only its own instrument", async () => {
    await launch({ [INSTRUMENTS]: [tenor] });
    put({ [INSTRUMENTS]: [tenor, guitarron] });
    saved.deleteInstrument(tenor.id);
    await wait();
    expect(stored(INSTRUMENTS)).toEqual([guitarron]);
  });

  test.each([
    ["edits", [tenor, { ...guitarron, name: "Theirs", capo: 0 }]],
    ["deletes", [tenor]],
  ])("what is being played stays when the other %s it", async (_, theirs) => {
    await launch(v1);
    const [playing, before] = [active(), useSaved.getState()];
    const theirSession = { ...v1[SESSION], activeInstrumentId: "ukulele", overlayRoot: 2 };
    put({ [INSTRUMENTS]: theirs, [SESSION]: theirSession });
    sync();
    await wait();
    expect(active()).toBe(playing);
    expect(useSaved.getState().session).toBe(before.session);
    expect(useSaved.getState().instruments).toEqual(theirs);

    addBass();
    saved.updateEffects({ echoMix: 5 });
    await wait();
    expect(active()).toBe(playing);
    expect(names(stored(INSTRUMENTS))).toEqual([...names(theirs), "Bass"]);
    expect(stored(SESSION)).toMatchObject({ overlayRoot: 2, effects: { echoMix: 5 } });
  });

  test.each([
    [{ capo: 1 }, { fretCount: 4 }, {}],
    [{ capo: 4 }, { fretCount: 4 }, { capo: 3 }],
    [{ stringCount: 2, tuning: [50, 55] }, { tuning: [48, 55, 59, 64] }, { tuning: [48, 55] }],
    [{ tuning: [48, 55, 59, 64] }, { tuning: [50, 55, 59, 62] }, { tuning: [48, 55, 59, 62] }],
  ])("its %j and this tab's %j make one valid instrument", async (theirs, mine, fitted) => {
    for (const seenBeforeSave of [false, true]) {
      await launch({ [INSTRUMENTS]: [tenor], [SESSION]: { activeInstrumentId: tenor.id } });
      put({ [INSTRUMENTS]: [{ ...tenor, ...theirs }] });
      if (seenBeforeSave) sync();
      await wait();
      saved.saveInstrument(tenor.id, { ...tenor, ...mine }, tenor);
      await wait();
      const both = { ...tenor, ...theirs, ...mine, ...fitted, updatedAt: new Date().toISOString() };
      expect([active(), stored(INSTRUMENTS)]).toEqual([both, [both]]);
    }
  });

  test("a choice is stored whole, even where it changes nothing here", async () => {
    await launch(v1);
    put({ [SESSION]: { activeInstrumentId: "ukulele", overlayMode: "chord", lastNote: A4 } });
    const dorian = { overlayMode: "scale", overlayTypeId: "dorian" };
    saved.updateSession(dorian);
    saved.selectInstrument(guitarron.id);
    await wait();
    expect(stored(SESSION)).toMatchObject({
      ...dorian,
      activeInstrumentId: guitarron.id,
      lastNote: null,
    });
  });

  test("a note is stored with the instrument that played it", async () => {
    await launch(v1);
    put({ [SESSION]: { activeInstrumentId: "ukulele" } });
    play();
    await wait(500);
    expect(stored(SESSION)).toMatchObject({ activeInstrumentId: guitarron.id, lastNote: A4 });
  });

  test("an edit saved here is not replaced by an equal object", async () => {
    await launch(v1);
    saved.saveInstrument(guitarron.id, { ...guitarron, capo: 3 });
    const edited = useSaved.getState();
    await wait();
    sync();
    await wait();
    expect(useSaved.getState()).toBe(edited);
    expect(stored(INSTRUMENTS)[1]).toMatchObject({ capo: 3, createdAt: guitarron.createdAt });
  });
});
