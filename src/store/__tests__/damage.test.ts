import AsyncStorage from "@react-native-async-storage/async-storage";
import { range, sum } from "es-toolkit";
import { jsonrepair } from "jsonrepair";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION } from "@/lib/instrument/schemas";
import { INSTRUMENTS_FORMAT } from "../formats";
import * as saved from "../saved";
import {
  addBass,
  disk,
  fail,
  guitarron,
  INSTRUMENTS,
  LATER_FIELDS,
  launch,
  names,
  notices,
  SESSION,
  setAside,
  stored,
  tenor,
  v1,
  wait,
  wholeSession,
  write,
} from "./fakeStorage";

jest.mock("jsonrepair", () => ({
  jsonrepair: jest.fn(jest.requireActual("jsonrepair").jsonrepair),
}));

const { useSaved } = saved;
const many = (count) => range(count).map((n) => ({ ...tenor, id: `id-${n}`, name: `Own ${n}` }));

const text = JSON.stringify(v1[INSTRUMENTS]);
const beside = (changes) => JSON.stringify([tenor, { ...guitarron, ...changes }]);
test.each([
  ["cut-off JSON", text.slice(0, text.indexOf("electric")), ["Tenor"]],
  ["JSON cut inside the first entry", text.slice(0, 30), []],
  ["an object for the list", JSON.stringify(tenor), ["Tenor"]],
  ["a missing quote mark", text.replace('"capo"', '"capo'), [guitarron.name, "1"]],
  ["a missing comma", text.replace("},{", "}{"), names(v1[INSTRUMENTS])],
  ["a byte order mark", `\ufeff${text}`, names(v1[INSTRUMENTS])],
  ["a megabyte of brackets", "[{".repeat(500_000), []],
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

test("a cut-off session keeps the fields before the cut", async () => {
  const whole = JSON.stringify(v1[SESSION]);
  await launch({ [SESSION]: whole.slice(0, whole.indexOf("effects")) });
  expect(wholeSession()).toMatchObject({ activeInstrumentId: guitarron.id, overlayRoot: 9 });
  expect(notices()).toEqual(["sessionUnreadable"]);
});

test("an empty text is told once", async () => {
  await launch({ [INSTRUMENTS]: "" });
  expect(notices()).toEqual(["instrumentsUnreadable"]);
  await launch();
  expect(notices()).toEqual([]);
});

test.each([{ createdAt: "yesterday" }, { updatedAt: undefined }, { builtIn: "no" }])(
  "%j drops nothing",
  async (fault) => {
    await launch({ [INSTRUMENTS]: beside(fault) });
    expect([names(), notices()]).toEqual([["Tenor", guitarron.name], []]);
  },
);

test("instruments stored under one name both open as they are", async () => {
  await launch({ [INSTRUMENTS]: beside({ name: "Tenor" }) });
  expect([names(), notices()]).toEqual([["Tenor", "Tenor"], []]);
});

test.each([0, 2])(
  "whichever character is lost, only its own entry can be (indent %i)",
  (indent) => {
    const four = ['a},{"id":"b"}', "x},{", "{y", "z\\"].map((name, n) => ({
      ...tenor,
      id: `${n}`,
      name,
    }));
    const whole = JSON.stringify(four, null, indent);
    const ends = [...whole.matchAll(/Z"\s*}/g)].map((end) => end.index + end[0].length);
    for (const at of range(whole.length)) {
      const hit = four[ends.findIndex((end) => at < end)];
      const { value } = INSTRUMENTS_FORMAT.parse(whole.slice(0, at) + whole.slice(at + 1));
      expect(value).toEqual(expect.arrayContaining(four.filter((entry) => entry !== hit)));
    }
  },
);

test("of 4,000 instruments, only the damaged one is repaired", () => {
  jsonrepair.mockClear();
  const { value } = INSTRUMENTS_FORMAT.parse(JSON.stringify(many(4000)).replace('"id"', 'id"'));
  expect(value).toEqual(many(4000));
  expect(sum(jsonrepair.mock.calls.map(([piece]) => piece.length))).toBeLessThan(300);
});

describe("with no room for the damaged text twice", () => {
  async function saveBeside(damaged) {
    AsyncStorage.setItem.mockImplementation((key, value) => {
      const used = sum(Object.values({ ...disk, [key]: value }).map(({ length }) => length));
      return used > 1.5 * damaged.length ? fail() : write(key, value);
    });
    await launch({ [INSTRUMENTS]: damaged });
    addBass();
    await wait();
    expect(notices()).toEqual(["instrumentsUnreadable"]);
  }

  test("junk is moved aside whole, and a new instrument is saved", async () => {
    const junk = "x".repeat(2_700_000);
    await saveBeside(junk);
    expect([names(stored(INSTRUMENTS)), setAside()]).toEqual([["Bass"], [junk]]);
  });

  test("of a long list, only what did not load is set aside", async () => {
    await saveBeside(JSON.stringify(many(1000)).replace('"capo"', '"capo'));
    expect(names(stored(INSTRUMENTS))).toEqual([...names(many(1000)).slice(1), "Bass"]);
    expect(setAside()).toEqual([expect.stringContaining('"name":"Own 0"')]);
  });
});
