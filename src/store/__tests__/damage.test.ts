import AsyncStorage from "@react-native-async-storage/async-storage";
import { range, sum } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION } from "@/lib/instrument/schemas";
import { dismissNotice } from "../notices";
import * as saved from "../saved";
import { INSTRUMENTS_FORMAT } from "../storage/instruments";
import {
  A4,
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
  SESSION,
  setAside,
  stored,
  sync,
  tenor,
  v1,
  wait,
  wholeSession,
  write,
} from "./fakeStorage";

const { useSaved } = saved;
const many = (count) => range(count).map((n) => ({ ...tenor, id: `id-${n}`, name: `Own ${n}` }));

function limitStorageTo(characters) {
  AsyncStorage.setItem.mockImplementation((key, value) => {
    const used = sum(Object.values({ ...disk, [key]: value }).map(({ length }) => length));
    return used > characters ? fail() : write(key, value);
  });
}

const text = JSON.stringify(v1[INSTRUMENTS]);
const beside = (changes) => JSON.stringify([tenor, { ...guitarron, ...changes }]);
const [first, second] = v1[INSTRUMENTS].map((entry) => JSON.stringify(entry));
const upToSound = (whole) => whole.slice(0, whole.indexOf("electric"));
const loseQuote = (whole) => whole.replace('"capo"', '"capo');
const badField = (changes) => [
  beside(changes),
  ["Tenor"],
  [JSON.stringify({ ...guitarron, ...changes })],
];
test.each([
  ["cut-off JSON", upToSound(text), ["Tenor"], [upToSound(second)]],
  ["JSON cut inside the first entry", text.slice(0, 30), [], [text.slice(1, 30)]],
  ["an entry that a guess would complete", `[${first.slice(0, -9)}`, [], [first.slice(0, -9)]],
  ["an object for the list", first, ["Tenor"], []],
  ["a missing quote mark", loseQuote(text), [guitarron.name, "1"], [loseQuote(first)]],
  ["a missing comma", text.replace("},{", "}{"), names(v1[INSTRUMENTS]), []],
  ["a byte order mark", `\ufeff${text}`, names(v1[INSTRUMENTS]), ["\ufeff["]],
  ["a megabyte of brackets", "{[".repeat(500_000), [], ["{[".repeat(500_000)]],
  ["entries of the wrong type", JSON.stringify([null, 7, tenor, "x"]), ["Tenor"], ['null,7,"x"']],
  ["a field of the wrong type", ...badField({ tuning: "EADGBE" })],
  ["too many frets", ...badField({ fretCount: 24 })],
  ["a capo past the last fret", ...badField({ fretCount: 5 })],
  ["a tuning of the wrong length", ...badField({ stringCount: 2 })],
  ["a note out of range", ...badField({ tuning: [27, 45, 50, 55, 59, 64] })],
  ["an id used twice", ...badField({ id: tenor.id })],
  ["a preset's id", ...badField({ id: "standard" })],
])("with %s, intact entries load and the rest is set aside", async (_, damaged, intact, rest) => {
  await launch({ [INSTRUMENTS]: damaged });
  expect([names(), notices()]).toEqual([intact, ["instrumentsUnreadable"]]);
  addBass();
  await wait();
  await launch();
  expect([names(), notices(), setAside()]).toEqual([[...intact, "Bass"], [], rest]);
});

test("damaged text stays in place, and does not grow, while no copy of it can be written", async () => {
  AsyncStorage.setItem.mockImplementation((key, value) => (key in v1 ? write(key, value) : fail()));
  await launch({ [INSTRUMENTS]: loseQuote(text), [SESSION]: '{"hands":"tw' });
  addBass();
  saved.updateSession({ overlayRoot: 4 });
  await wait();
  const size = JSON.stringify(disk).length;
  await launch();
  expect([names().at(-1), wholeSession().overlayRoot]).toEqual(["Bass", 4]);
  expect(JSON.stringify(disk)).toHaveLength(size);

  AsyncStorage.setItem.mockImplementation(write);
  await launch();
  await launch();
  expect([notices(), setAside()]).toEqual([[], [loseQuote(first), '{"hands":"tw']]);
});

test("damage that cannot be written over is told once, and copied once", async () => {
  AsyncStorage.setItem.mockImplementation((key, value) => (key in v1 ? fail() : write(key, value)));
  await launch({ [INSTRUMENTS]: loseQuote(text) });
  dismissNotice("instrumentsUnreadable");
  await wait(1000);
  sync();
  await wait();
  expect([notices(), setAside()]).toEqual([[], [loseQuote(first)]]);
});

test("two damaged texts that are set aside in one millisecond are both kept", async () => {
  await launch({ [SESSION]: '{"hands":"tw' });
  await launch({ [SESSION]: '{"hands":"on' });
  expect(setAside()).toEqual(['{"hands":"tw', '{"hands":"on']);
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

test("a note on the stand-in for a damaged instrument leaves that one the stored choice", async () => {
  await launch({ ...v1, [INSTRUMENTS]: upToSound(text) });
  play();
  await wait(500);
  expect(stored(SESSION)).toMatchObject({ activeInstrumentId: guitarron.id, lastNote: A4 });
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

test("of 4,000 instruments, only the damaged one is lost", () => {
  const { value } = INSTRUMENTS_FORMAT.parse(JSON.stringify(many(4000)).replace('"id"', 'id"'));
  expect(value).toEqual(many(4000).slice(1));
});

test("a session's field that is cut short takes its default, not a guess", async () => {
  await launch({ [SESSION]: '{"effects":{"fuzzOn":true,"fuzzDrive":10' });
  expect(wholeSession().effects).toEqual({ ...DEFAULT_SESSION.effects, fuzzOn: true });
});

describe("with no room for the damaged text twice", () => {
  async function saveBeside(damaged) {
    limitStorageTo(1.5 * damaged.length);
    await launch({ [INSTRUMENTS]: damaged });
    addBass();
    await wait();
    expect(notices()).toEqual(["instrumentsUnreadable"]);
  }

  test("junk is kept whole, and a new instrument is saved", async () => {
    const junk = "x".repeat(2_700_000);
    await saveBeside(junk);
    await launch();
    expect([names(), disk[INSTRUMENTS].includes(junk)]).toEqual([["Bass"], true]);
  });

  test("of a long list, only what did not load is set aside", async () => {
    await saveBeside(loseQuote(JSON.stringify(many(1000))));
    expect(names(stored(INSTRUMENTS))).toEqual([...names(many(1000)).slice(1), "Bass"]);
    expect(setAside()).toEqual([expect.stringContaining('"name":"Own 0"')]);
  });
});

test.each([0, 1, 2])("a recovery that is killed after %i writes loses nothing", async (writes) => {
  AsyncStorage.setItem.mockImplementation((key, value) =>
    writes-- > 0 ? write(key, value) : never(),
  );
  await launch({ [INSTRUMENTS]: beside({ fretCount: 24 }) });
  AsyncStorage.setItem.mockImplementation(write);
  await launch();
  expect(names(stored(INSTRUMENTS))).toEqual(["Tenor"]);
  expect(setAside().join()).toContain(JSON.stringify({ ...guitarron, fretCount: 24 }));
});

test.each([
  ["a bad field", JSON.stringify({ ...guitarron, fretCount: 24 })],
  ["a lost quote mark", loseQuote(second)],
])("in full storage, instruments beside %s can be deleted, and it is kept", async (_, entry) => {
  const damaged = `[${entry},${JSON.stringify(many(3)).slice(1)}`;
  limitStorageTo(damaged.length);
  await launch({ [INSTRUMENTS]: damaged });
  saved.deleteInstrument("id-0");
  await wait();
  expect(notices()).toEqual(["instrumentsUnreadable"]);
  await launch();
  expect([names(), setAside()]).toEqual([["Own 1", "Own 2"], []]);
  expect(disk[INSTRUMENTS]).toContain(entry);

  saved.deleteInstrument("id-1");
  await wait();
  await launch();
  expect([names(stored(INSTRUMENTS)), setAside()]).toEqual([["Own 2"], [entry]]);
});

test.each(Object.keys(DEFAULT_SESSION.effects))(
  "a session that lacks %s takes its default, with no message",
  async (field) => {
    const { effects } = v1[SESSION];
    await launch({ [SESSION]: { ...v1[SESSION], effects: { ...effects, [field]: undefined } } });
    expect(wholeSession().effects).toEqual({ ...effects, [field]: DEFAULT_SESSION.effects[field] });
    expect([notices(), setAside()]).toEqual([[], []]);
  },
);

test("in full storage, the session is written into the room that a deletion makes", async () => {
  const contents = {
    [INSTRUMENTS]: beside({ fretCount: 24 }),
    [SESSION]: JSON.stringify({ ...v1[SESSION], activeInstrumentId: tenor.id }),
  };
  limitStorageTo(Object.values(contents).join("").length);
  await launch(contents);
  saved.deleteInstrument(tenor.id);
  await wait();
  expect(notices()).toEqual(["instrumentsUnreadable"]);
  expect(stored(SESSION).activeInstrumentId).toBe("standard");
});
