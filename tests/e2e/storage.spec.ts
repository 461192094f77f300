import {
  GuitarPage,
  INSTRUMENTS_KEY,
  ownInstrument,
  SESSION_KEY,
} from "../support/web-app/guitarPage";
import { expect, press, test, typeName, unlockAudio } from "./support";

const storedInstruments = (page) =>
  page.evaluate((key) => JSON.parse(localStorage[key]), INSTRUMENTS_KEY);
const storedNames = async (page) => (await storedInstruments(page)).map(({ name }) => name);
const storedTuning = async (page) => (await storedInstruments(page))[0].tuning;
const bringToFront = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

async function create(guitar, name) {
  await press(guitar, "Instrument", "New");
  await typeName(guitar, name);
  await press(guitar, "Save");
  await expect(guitar.page.getByTestId("strum-1")).toBeVisible();
}

async function openTab(context) {
  const tab = await GuitarPage.on(await context.newPage());
  await tab.open();
  return tab;
}

/** Reads of the key throw, or never answer, until `mendReads`. */
const breakReads = (page, key, how) =>
  page.addInitScript(
    ([brokenKey, hangs]) => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (name) {
        window.readAnswered ||= name === brokenKey && window.readsMended;
        if (name !== brokenKey || window.readsMended) return getItem.call(this, name);
        if (hangs) return new Promise(() => {});
        throw new Error("no answer");
      };
    },
    [key, how === "hang"],
  );
const mendReads = (page) => page.evaluate(() => (window.readsMended = true));

test("two tabs each save an instrument, and each goes on playing its own", async ({
  guitar,
  page,
  context,
}) => {
  await guitar.open();
  const other = await openTab(context);
  await create(guitar, "Tenor");
  await expect.poll(() => storedNames(other.page)).toEqual(["Tenor"]);
  await create(other, "Bass");
  await expect.poll(() => storedNames(page)).toEqual(["Tenor", "Bass"]);

  await bringToFront(page);
  await expect(page.getByRole("heading")).toHaveText("Tenor");
  await press(guitar, "Instrument");
  await expect(guitar.choice("Bass")).toBeAttached();
});

for (const editorOpens of ["before", "after"]) {
  test(`a capo saved in one tab outlasts an edit in another, begun ${editorOpens} it`, async ({
    guitar,
    page,
    context,
  }) => {
    await guitar.open({ instruments: [{ name: "Tenor" }] });
    const other = await openTab(context);
    if (editorOpens === "before") await press(other, "Instrument", "Edit Tenor");
    await press(guitar, "Instrument", "Edit Tenor", "Increase capo", "Save");
    await expect.poll(() => storedInstruments(other.page)).toMatchObject([{ capo: 1 }]);
    await bringToFront(other.page);
    if (editorOpens === "after") {
      await expect(other.page.getByText("No capo")).toBeVisible();
      await press(other, "Instrument");
      await expect(other.choice("Tenor")).toBeChecked();
      await press(other, "Edit Tenor");
    }
    await press(other, "Decrease frets", "Save");
    await expect.poll(() => storedInstruments(page)).toMatchObject([{ capo: 1, fretCount: 11 }]);
    await expect(other.page.getByText("Capo 1")).toBeVisible();
  });
}

test("two tabs each lower a string of one instrument, and both hold", async ({
  guitar,
  page,
  context,
}) => {
  await guitar.open({ instruments: [{ name: "Dropped" }] });
  const other = await openTab(context);
  await press(other, "Instrument", "Edit Dropped", "Lower string 1 by a semitone");
  await press(guitar, "Instrument", "Edit Dropped", "Lower string 6 by a semitone", "Save");
  await expect.poll(() => storedTuning(other.page)).toEqual([39, 45, 50, 55, 59, 64]);
  await press(other, "Save");
  await expect.poll(() => storedTuning(page)).toEqual([39, 45, 50, 55, 59, 63]);
});

test("a window that stays in view lists and edits what another has saved", async ({
  guitar,
  context,
}) => {
  await guitar.open({ instruments: [{ name: "Tenor" }] });
  const other = await openTab(context);
  await press(guitar, "Instrument", "Edit Tenor", "Raise string 6 by a semitone", "Save");
  await press(other, "Instrument");
  await expect(other.choice("Tenor")).toContainText("F2 A2 D3 G3 B3 E4");
  await press(other, "Edit Tenor");
  await expect(other.button("String 6 tuning: F2")).toBeVisible();
});

test("a first visit with site data blocked says that storage is not available, and plays", async ({
  guitar,
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, "localStorage", {
      get() {
        throw new DOMException("Access is denied for this document.", "SecurityError");
      },
    }),
  );
  await page.goto("/");
  await expect(page.getByRole("alert")).toContainText("Storage is not available");
  await create(guitar, "Tenor");
  await expect(page.getByRole("heading")).toHaveText("Tenor");
  await guitar.tap("cell-1-5");
  await expect(page.getByTestId("readout")).toContainText("A4");
});

test("an instrument that another tab deletes plays on, and can be saved again", async ({
  guitar,
  page,
  context,
}) => {
  await guitar.open({ instruments: [{ name: "Tenor" }] });
  await press(await openTab(context), "Instrument", "Delete Tenor", "Delete");
  await expect.poll(() => storedNames(page)).toEqual([]);
  await bringToFront(page);
  await expect(page.getByRole("heading")).toHaveText("Tenor");
  await press(guitar, "Instrument", "Edit Tenor", "Save");
  await expect.poll(() => storedNames(page)).toEqual(["Tenor"]);
});

test("a lost quote mark costs only its own instrument", async ({ guitar, page }) => {
  const damaged = JSON.stringify([{}, {}, {}, {}].map(ownInstrument)).replace('"capo"', '"capo');
  await guitar.open({ raw: { [INSTRUMENTS_KEY]: damaged } });
  await expect(page.getByRole("alert")).toContainText("could not be read");
  expect(await storedNames(page)).toEqual(["Own 1", "Own 2", "Own 3"]);
  const entry = damaged.slice(1, damaged.indexOf("}") + 1);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(entry);
});

test("beside damaged text that fills over half the quota, an instrument is saved", async ({
  guitar,
  page,
}) => {
  const junk = '{"cut off'.repeat(300_000);
  await guitar.open({ raw: { [INSTRUMENTS_KEY]: junk } });
  await create(guitar, "Tenor");
  await guitar.reload();
  await expect(page.getByRole("heading")).toHaveText("Tenor");
  const text = await page.evaluate((key) => localStorage[key], INSTRUMENTS_KEY);
  expect(text.includes(junk)).toBe(true);
});

test("instruments that could not be read return, and names stay unique", async ({
  guitar,
  page,
}) => {
  await breakReads(page, INSTRUMENTS_KEY, "throw");
  await guitar.open({ instruments: [{ name: "Tenor" }] });
  await create(guitar, "Tenor");
  await expect(page.getByRole("alert")).toContainText("Could not save");
  await mendReads(page);
  await expect(page.getByRole("heading")).toHaveText("Tenor copy");
  expect(await storedNames(page)).toEqual(["Tenor", "Tenor copy"]);
});

test("while a read does not answer the app plays and says so, and a late one takes nothing over", async ({
  guitar,
  page,
}) => {
  const storedSession = () => page.evaluate((key) => JSON.parse(localStorage[key]), SESSION_KEY);
  await breakReads(page, SESSION_KEY, "hang");
  await guitar.open({ session: { activeInstrumentId: "ukulele", overlayRoot: 9 } });
  await expect(page.getByRole("alert")).toContainText("not available yet");
  await unlockAudio(guitar);
  await guitar.touch({ 0: "cell-6-5" });
  await expect(page.getByTestId("readout")).toContainText("A2");
  expect(await storedSession()).toMatchObject({ activeInstrumentId: "ukulele", lastNote: null });

  await mendReads(page);
  await page.waitForFunction(() => window.readAnswered);
  expect(await storedSession()).toMatchObject({ activeInstrumentId: "ukulele", overlayRoot: 9 });
  await expect(page.getByRole("heading")).toHaveText("Standard guitar");
  await expect(page.getByTestId("lit-6-5")).toBeVisible();
});

test("effects are kept when the page closes at once and unannounced", async ({
  guitar,
  page,
  context,
}) => {
  await page.addInitScript(() =>
    addEventListener("visibilitychange", (event) => event.stopImmediatePropagation(), true),
  );
  await guitar.open();
  await press(guitar, "Effects");
  await expect(page.getByRole("switch")).toHaveCount(3);
  await page.getByRole("switch").evaluateAll(async (switches) => {
    // From here on, no timer fires before the page is gone.
    window.setTimeout = () => 0;
    for (const toggle of switches) {
      await new Promise(requestAnimationFrame);
      toggle.click();
    }
  });
  await page.close();

  const next = await openTab(context);
  await press(next, "Effects");
  await expect(next.page.getByRole("switch", { checked: true })).toHaveCount(3);
});

test("New and Duplicate work over plain http, as from another device", async ({
  page,
  baseURL,
}) => {
  const origin = "http://guitar.test";
  await page.route(`${origin}/**`, async (route) => {
    const url = route.request().url().replace(origin, baseURL);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto(origin);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  const guitar = await GuitarPage.on(page);
  await create(guitar, "Tenor");
  await press(guitar, "Instrument", "Duplicate Tenor");
  await expect.poll(() => storedNames(page)).toEqual(["Tenor", "Tenor copy"]);
});

test("with the quota full and an entry damaged, a deletion holds", async ({ guitar, page }) => {
  await guitar.open({ instruments: [{}, {}, {}] });
  await page.evaluate((key) => {
    localStorage[key] = localStorage[key].replace('"Own 2"', '"Own 2');
    localStorage.filler = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler += "x".repeat(size);
      } catch {
        // Half as much may still fit.
      }
    }
  }, INSTRUMENTS_KEY);
  await guitar.reload();
  await press(guitar, "Instrument", "Delete Own 0", "Delete");
  await expect(guitar.choice("Own 0")).toBeHidden();
  expect(await page.getByText("Could not save").count()).toBe(0);
  await guitar.reload();
  await press(guitar, "Instrument");
  await expect(page.getByRole("radio", { name: /^Own/ })).toHaveText([/^Own 1/]);
  const { filler: _, ...kept } = await page.evaluate(() => ({ ...localStorage }));
  expect(Object.values(kept).join()).toContain('"Own 2,');
});
