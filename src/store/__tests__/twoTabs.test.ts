import { pick, range, uniq } from "es-toolkit";
import fc from "fast-check";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { disk, fail, INSTRUMENTS, never, read, SESSION, tenor, wait, write } from "./fakeStorage";

/** How a tab's storage answers. A kill ends the tab after that many more writes have landed. */
const CONDITIONS = {
  works: {},
  readsFail: { getItem: fail },
  readsHang: { getItem: never },
  writesFail: { setItem: fail },
  full: { setItem: (key, text) => (key.includes(":unreadable:") ? fail() : write(key, text)) },
  killedAtOnce: { writesLeft: 0 },
  killedHalfway: { writesLeft: 1 },
};

/** What has been saved, by instrument id or as "effects", kept apart from the code under test. */
let expected;

function record(key, changes) {
  for (const [id, changed] of changes[key]) {
    if (changed) expected[key].set(id, { ...expected[key].get(id), ...changed });
    else expected[key].delete(id);
  }
  changes[key].clear();
}

/** Has its own copy of the store's modules, over the one disk. */
class Tab {
  constructor() {
    jest.resetModules();
    jest.doMock("@react-native-async-storage/async-storage", () => ({
      getItem: (key) => (this.storage.getItem ?? read)(key),
      setItem: (key, text) => this.setItem(key, text),
    }));
    Object.assign(this, require("../saved"), require("../live"), require("../persistence"));
  }

  async setItem(key, text) {
    if (this.storage.writesLeft-- <= 0) return never();
    await (this.storage.setItem ?? write)(key, text);
    if (key in expected) record(key, this.changes);
  }

  async launch(condition = "works") {
    this.persistence?.stop();
    for (const store of [this.useSaved, this.useLive]) store.setState(store.getInitialState());
    this.storage = { ...CONDITIONS[condition] };
    this.changes = { [INSTRUMENTS]: new Map(), [SESSION]: new Map() };
    this.persistence = this.startPersistence();
    await wait(2000);
  }

  get state() {
    return this.useSaved.getState();
  }

  own(index) {
    return this.state.instruments[index % this.state.instruments.length];
  }

  note(key, id, changed) {
    this.changes[key].set(id, changed && { ...this.changes[key].get(id), ...changed });
  }
}

/** `step` counts up, so each edit sets a value that its field has not had. */
const ACTIONS = {
  create(tab, { step, index }) {
    tab.note(INSTRUMENTS, `id-${step}`, pick(tenor, ["tuning", "capo"]));
    tab.saveInstrument(`id-${step}`, { ...tenor, fretCount: 13, name: `Own ${index % 2}` });
    tab.selectInstrument(`id-${step}`);
  },
  edit(tab, { step, index }) {
    const opened = tab.own(index);
    if (!opened) return;
    const changed = step % 4 === 0 ? { capo: step / 4 + 1 } : { tuning: [28 + step, 28, 28, 28] };
    tab.note(INSTRUMENTS, opened.id, changed);
    tab.saveInstrument(opened.id, { ...opened, ...changed }, opened);
    tab.selectInstrument(opened.id);
  },
  remove(tab, { index }) {
    if (!tab.own(index)) return;
    tab.note(INSTRUMENTS, tab.own(index).id, null);
    tab.deleteInstrument(tab.own(index).id);
  },
  setEffect(tab, { step, index }) {
    const changed = { [["fuzzDrive", "echoMix", "reverbMix"][index % 3]]: step };
    tab.note(SESSION, "effects", changed);
    tab.updateEffects(changed);
  },
  play: (tab) => tab.useLive.setState({ lastNote: { midi: 64, string: 1, fret: 0 } }),
  comeToFront: (tab) => tab.persistence.sync(),
  relaunch: (tab, { condition }) => tab.launch(condition),
  breakStorage: (tab, { condition }) => (tab.storage = { ...CONDITIONS[condition] }),
  mendStorage: (tab) => (tab.storage = {}),
  damage(_, { step }, damaged) {
    damaged.push(`{"name":"Damaged ${step}.`);
    disk[INSTRUMENTS] = `[${damaged.at(-1)},${(disk[INSTRUMENTS] ?? "[]").slice(1)}`;
  },
};

const anyStep = fc.record({
  tab: fc.nat(1),
  action: fc.constantFrom("edit", "edit", ...Object.keys(ACTIONS)),
  index: fc.nat(5),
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
      const inHand = tabs.map(({ state }) => state.inHand);
      if (["create", "edit", "remove", "relaunch"].includes(action)) inHand[tab] = null;
      const isSettled = tabs.map(({ changes }, n) => !changes[INSTRUMENTS].has(inHand[n]?.id));
      await ACTIONS[action](tabs[tab], { step, ...details }, damaged);
      await wait(pauseMs);
      for (const [n, each] of tabs.entries()) {
        if (inHand[n] && isSettled[n]) expect(each.state.inHand).toBe(inHand[n]);
        if (each.storage.writesLeft < 0) await each.launch();
      }
    }

    for (const tab of tabs) {
      ACTIONS.mendStorage(tab);
      ACTIONS.comeToFront(tab);
      await wait(2000);
      // Whatever is still in memory has to be out by now.
      for (const key of [INSTRUMENTS, SESSION]) record(key, tab.changes);
    }
    await tabs[0].launch();
    const { instruments, session } = tabs[0].state;
    expect(new Set(instruments.map(({ id }) => id))).toEqual(new Set(expected[INSTRUMENTS].keys()));
    for (const found of instruments)
      expect(found).toMatchObject(expected[INSTRUMENTS].get(found.id));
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
