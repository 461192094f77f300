import { difference, omitBy, range, uniq } from "es-toolkit";
import fc from "fast-check";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { disk, fail, INSTRUMENTS, never, read, SESSION, tenor, wait, write } from "./fakeStorage";

/** How a tab's storage answers. A kill ends the tab after that many more writes have landed. */
const CONDITIONS = {
  works: {},
  readsFail: { getItem: fail },
  readsHang: { getItem: never },
  writesFail: { setItem: fail },
  writesHang: { setItem: never },
  writesAnswerLate: { lateWritesLand: "at once" },
  writesLandLate: { lateWritesLand: "with the answer" },
  full: { setItem: (key, text) => (key.includes(":unreadable:") ? fail() : write(key, text)) },
  killedAtOnce: { writesLeft: 0 },
  killedHalfway: { writesLeft: 1 },
};

/** What has been saved, by instrument id or as "effects", kept apart from the code under test. */
let expected;

/** Each string is a field, named by its index. */
const fieldsOf = ({ capo, stringCount, tuning }) => ({ capo, stringCount, ...tuning });

/** A change without fields is a deletion. An edit of what was deleted brings back the `whole`. */
function record(key, changes) {
  for (const { id, fields, whole } of changes) {
    const all = { ...(expected[key].get(id) ?? whole), ...fields };
    const isTakenOff = (_, field) => Number(field) >= all.stringCount;
    if (fields) expected[key].set(id, omitBy(all, isTakenOff));
    else expected[key].delete(id);
  }
}

/** By key, the tab that has read it and written nothing since. */
const lastReaders = new Map();

/** A tab that reads and then writes nothing holds that its changes are stored, and is held to that. */
function recordLastRead(key) {
  record(key, lastReaders.get(key)?.unsaved[key].splice(0) ?? []);
  lastReaders.delete(key);
}

const watchers = new Set();

/**
 * The browser's `storage` event. Most tabs go without it, so that their lists grow stale. One whose
 * write had no answer cannot: nothing else tells that write from another tab's with the same text.
 */
function tellOtherTab(writer, key) {
  setTimeout(() => {
    for (const { tab, key: watched, onWrite } of watchers) {
      if (tab !== writer && watched === key && tab.hasWaitedInVain) onWrite(disk[key]);
    }
  });
}

/** Has its own copy of the store's modules, over the one disk. */
class Tab {
  constructor() {
    jest.resetModules();
    jest.doMock("@react-native-async-storage/async-storage", () => ({
      getItem: (key) => this.getItem(key),
      setItem: (key, text) => this.setItem(key, text),
    }));
    jest.doMock("../storage/otherTabs", () => ({
      watchOtherTabs: (key, onWrite) => {
        const watcher = { tab: this, key, onWrite };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    }));
    Object.assign(this, require("../saved"), require("../live"), require("../persistence"));
  }

  getItem(key) {
    if (this.storage.getItem) return this.storage.getItem();
    if (lastReaders.get(key) !== this) recordLastRead(key);
    lastReaders.set(key, this);
    return read(key);
  }

  async setItem(key, text) {
    const { setItem = write, lateWritesLand } = this.storage;
    lastReaders.delete(key);
    if (this.storage.writesLeft-- <= 0) return never();
    this.hasWaitedInVain ||= setItem === never || !!lateWritesLand;
    if (lateWritesLand === "with the answer") return this.holdAnswer().then(() => write(key, text));
    await setItem(key, text);
    tellOtherTab(this, key);
    record(key, this.unsaved[key] ?? []);
    // With no answer, the tab cannot know that these changes are stored.
    if (lateWritesLand === "at once") return this.holdAnswer();
    this.unsaved[key] = [];
  }

  holdAnswer() {
    return new Promise((answer) => this.heldAnswers.push(answer));
  }

  async launch(condition = "works") {
    this.persistence?.stop();
    for (const store of [this.useSaved, this.useLive]) store.setState(store.getInitialState());
    this.storage = { ...CONDITIONS[condition] };
    this.unsaved = { [INSTRUMENTS]: [], [SESSION]: [] };
    this.heldAnswers = [];
    this.hasWaitedInVain = false;
    this.persistence = this.startPersistence();
    await wait(2000);
  }

  get state() {
    return this.useSaved.getState();
  }

  own(index) {
    return this.state.instruments[index % this.state.instruments.length];
  }

  save(id, setup, fields, opened) {
    this.unsaved[INSTRUMENTS].push({ id, fields, whole: fieldsOf(setup) });
    this.saveInstrument(id, setup, opened);
    this.selectInstrument(id);
  }

  /** `change` gives the fields to set, named as in `fieldsOf`. */
  edit(index, change) {
    const opened = this.own(index);
    if (!opened) return;
    const fields = change(opened);
    const { capo, stringCount, ...strings } = { ...fieldsOf(opened), ...fields };
    const tuning = range(stringCount).map((string) => strings[string]);
    this.save(opened.id, { ...opened, capo, stringCount, tuning }, fields, opened);
  }
}

const UNUSED_NOTES = difference(range(28, 89), STANDARD_GUITAR.tuning);

/** `step` counts up, so each edit sets a value that its field has not had. */
const ACTIONS = {
  create(tab, { step, index }) {
    const setup = { ...tenor, fretCount: 13, name: `Own ${index % 2}` };
    tab.save(`id-${step}`, setup, fieldsOf(setup));
  },
  edit: (tab, { step, index, string }) =>
    tab.edit(index, ({ stringCount }) =>
      step % 4 === 0 ? { capo: step / 4 + 1 } : { [string % stringCount]: UNUSED_NOTES[step] },
    ),
  restring: (tab, { step, index, string }) =>
    tab.edit(index, ({ stringCount: had }) => {
      const stringCount = difference(range(1, 7), [had])[string % 5];
      const added = range(had, stringCount).map((each) => [each, UNUSED_NOTES[step]]);
      return { stringCount, ...Object.fromEntries(added) };
    }),
  remove(tab, { index }) {
    if (!tab.own(index)) return;
    tab.unsaved[INSTRUMENTS].push({ id: tab.own(index).id });
    tab.deleteInstrument(tab.own(index).id);
  },
  setEffect(tab, { step, index }) {
    const fields = { [["fuzzDrive", "echoMix", "reverbMix"][index % 3]]: step };
    tab.unsaved[SESSION].push({ id: "effects", fields });
    tab.updateEffects(fields);
  },
  play: (tab) => tab.useLive.setState({ lastNote: { midi: 64, string: 1, fret: 0 } }),
  comeToFront: (tab) => tab.persistence.sync(),
  relaunch: (tab, { condition }) => tab.launch(condition),
  breakStorage: (tab, { condition }) => (tab.storage = { ...CONDITIONS[condition] }),
  mendStorage: (tab) => (tab.storage = {}),
  /** The tab catches up first: with no lock, a late write can spare only what its tab has seen. */
  async answerLate(tab, { index }) {
    if (tab.heldAnswers.length === 0) return;
    ACTIONS.mendStorage(tab);
    await wait(2000);
    ACTIONS.comeToFront(tab);
    await wait();
    for (const answer of tab.heldAnswers.splice(index % tab.heldAnswers.length, 2)) answer();
  },
  damage(_, { step }, damaged) {
    damaged.push(`{"name":"Damaged ${step}.`);
    disk[INSTRUMENTS] = `[${damaged.at(-1)},${(disk[INSTRUMENTS] ?? "[]").slice(1)}`;
  },
};

const anyStep = fc.record({
  tab: fc.nat(1),
  action: fc.constantFrom("edit", "edit", "breakStorage", ...Object.keys(ACTIONS)),
  index: fc.nat(5),
  string: fc.nat(5),
  condition: fc.constantFrom(...Object.keys(CONDITIONS)),
  pauseMs: fc.constantFrom(1, 600, 2500),
});

test("whatever two tabs do, and however storage fails, nothing that was saved is lost", async () => {
  const tabs = range(2).map(() => new Tab());

  async function run(steps) {
    for (const tab of tabs) tab.persistence?.stop();
    for (const key of Object.keys(disk)) delete disk[key];
    expected = { [INSTRUMENTS]: new Map(), [SESSION]: new Map([["effects", DEFAULT_EFFECTS]]) };
    const damaged = [];
    for (const tab of tabs) await tab.launch();

    for (const [step, { tab, action, pauseMs, ...details }] of steps.entries()) {
      [INSTRUMENTS, SESSION].forEach(recordLastRead);
      const inHand = tabs.map(({ state }) => state.inHand);
      if (["create", "edit", "restring", "remove", "relaunch"].includes(action)) inHand[tab] = null;
      const isSettled = tabs.map(
        ({ unsaved }, n) => !unsaved[INSTRUMENTS].some(({ id }) => id === inHand[n]?.id),
      );
      await ACTIONS[action](tabs[tab], { step, ...details }, damaged);
      await wait(pauseMs);
      for (const [n, each] of tabs.entries()) {
        if (inHand[n] && isSettled[n]) expect(each.state.inHand).toBe(inHand[n]);
        if (each.storage.writesLeft < 0) await each.launch();
      }
    }

    for (const tab of tabs) {
      ACTIONS.mendStorage(tab);
      await wait(2000);
      // Whatever was still in memory has to have gone out by itself.
      [INSTRUMENTS, SESSION].forEach(recordLastRead);
      expect(Object.values(tab.unsaved).flat()).toEqual([]);
      while (tab.heldAnswers.length > 0) await ACTIONS.answerLate(tab, { index: 0 });
      await wait();
    }
    await tabs[0].launch();
    const { instruments, session } = tabs[0].state;
    expect(new Set(instruments.map(({ id }) => id))).toEqual(new Set(expected[INSTRUMENTS].keys()));
    for (const found of instruments)
      expect(fieldsOf(found)).toMatchObject(expected[INSTRUMENTS].get(found.id));
    expect(uniq(instruments.map(({ name }) => name))).toHaveLength(instruments.length);
    expect(session.effects).toEqual(expected[SESSION].get("effects"));
    for (const text of damaged) expect(Object.values(disk).join()).toContain(text);
  }

  const anySteps = fc.array(anyStep, { maxLength: 48, size: "max" });
  await fc.assert(fc.asyncProperty(anySteps, run), {
    seed: 23,
    numRuns: 300,
  });
});
