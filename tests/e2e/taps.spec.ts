import { centreOf } from "@/lib/playing/neckGeometry";
import { expect, pauseTimers, press, startedNotes, test, typeName, unlockAudio } from "./support";

const EIGHT = { instruments: Array.from({ length: 8 }, () => ({})) };

/** The page's timers stand still meanwhile, so that a slow machine cannot part the two taps. */
async function doubleTap(guitar, locator) {
  const { page } = guitar;
  const place = await guitar.placeOf(locator);
  await pauseTimers(page);
  await guitar.tap(place);
  await page.getByTestId("tap-shield").waitFor();
  await page.clock.runFor(130);
  await guitar.tap({ x: place.x + 5, y: place.y + 3 });
  await page.clock.resume();
  await expect(page.getByTestId("tap-shield")).toHaveCount(0);
}

test.describe("a double tap is one action", () => {
  test.beforeEach(async ({ page }) => {
    await page.setViewportSize({ width: 667, height: 375 });
    await page.clock.install();
  });

  test("on a bin, wherever its row lies, the question waits", async ({ guitar, page }) => {
    await guitar.open(EIGHT);
    await press(guitar, "Instrument");
    for (const name of ["Own 0", "Own 1", "Own 2"]) {
      await doubleTap(guitar, guitar.button(`Delete ${name}`));
      await expect(page.getByRole("dialog")).toContainText(name);
      await press(guitar, "Cancel");
    }
    await press(guitar, "Delete Own 1");
    await doubleTap(guitar, guitar.button("Delete"));
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByRole("radio", { name: /^Own/ })).toHaveCount(7);
    await expect(guitar.choice("Own 0")).toBeChecked();
  });

  test("on Duplicate, one copy is made", async ({ guitar, page }) => {
    await guitar.open();
    await press(guitar, "Instrument");
    await doubleTap(guitar, guitar.button("Duplicate Balalaika"));
    await expect(page.getByRole("radio", { name: /copy/ })).toHaveText([/^Balalaika copy/]);
  });

  test("on New, Discard and Save, the next screen is untouched", async ({ guitar, page }) => {
    await guitar.open();
    await press(guitar, "Instrument");
    await doubleTap(guitar, guitar.button("New"));
    await expect(page.getByRole("heading")).toHaveText("New instrument");
    await expect(page.getByRole("alert")).toBeHidden();
    await typeName(guitar, "Tenor");
    await press(guitar, "Cancel");
    await doubleTap(guitar, guitar.button("Discard"));
    await expect(page.getByRole("heading")).toHaveText("Instruments");
    await press(guitar, "New");
    await typeName(guitar, "Tenor");
    await doubleTap(guitar, guitar.button("Save"));
    await expect(page.getByRole("heading")).toHaveText("Tenor");
  });

  test("a sheet stays open, and closes with no stray note", async ({ guitar, page }) => {
    await guitar.open();
    await unlockAudio(guitar);
    await doubleTap(guitar, guitar.button("Effects"));
    await expect(page.getByRole("dialog")).toBeVisible();
    await doubleTap(guitar, guitar.button("Close"));
    await press(guitar, "Scale/Chord");
    await guitar.choice("Scale").click();
    await doubleTap(guitar, guitar.choice("Dorian"));
    await press(guitar, "Instrument");
    await doubleTap(guitar, guitar.choice("Balalaika"));
    await expect(page.getByRole("heading")).toHaveText("Balalaika");
    expect(await startedNotes(page)).toEqual([]);
  });

  test("but a stepper counts both, and the neck plays elsewhere at once", async ({
    guitar,
    page,
  }) => {
    await guitar.open();
    await press(guitar, "Instrument", "New");
    const minus = await guitar.placeOf(guitar.button("Decrease frets"));
    await guitar.tap(minus);
    await guitar.tap(minus);
    await expect(page.getByTestId("frets-value")).toHaveText("10");

    await press(guitar, "Cancel", "Discard", "Back", "Effects");
    const close = await guitar.placeOf(guitar.button("Close"));
    await pauseTimers(page);
    await guitar.tap(close);
    await expect(page.getByRole("dialog")).toBeHidden();
    await guitar.tap("cell-1-5");
    await expect(page.getByTestId("tap-shield")).toHaveCount(1);
    await page.clock.resume();
    await expect(page.getByTestId("readout")).toContainText("A4");
  });
});

test("with a fret held, another finger works the top bar and a sheet", async ({ guitar, page }) => {
  await guitar.open({ session: { overlayMode: "scale", overlayTypeId: "blues" } });
  const tap = async (locator) => {
    await expect(page.getByTestId("tap-shield")).toHaveCount(0);
    await expect
      .poll(async () => {
        const before = await locator.boundingBox();
        await page.waitForTimeout(100);
        return before.y - (await locator.boundingBox()).y;
      })
      .toBe(0);
    const { x, y, width, height } = await locator.boundingBox();
    await guitar.tap({ x: x + width / 2, y: y + height / 2 });
  };
  await guitar.touch({ 0: "cell-6-3" });
  await tap(guitar.button("Effects"));
  const fuzz = page.getByRole("switch", { name: "Fuzz" });
  await tap(fuzz);
  await expect(fuzz).toBeChecked();
  await tap(guitar.button("Close"));
  await expect(page.getByTestId("lit-6-3")).toBeVisible();
  await tap(guitar.button("Scale/Chord"));
  await expect(page.getByRole("dialog", { name: "Scale/Chord" })).toBeVisible();
  await guitar.lift();
  await expect(page.getByTestId(/^lit-/)).toHaveCount(0);
  await tap(guitar.button("Close"));

  await guitar.touch({ 0: "cell-6-3" });
  await tap(guitar.choice("Two hands"));
  await expect(guitar.choice("Two hands")).toBeChecked();
  await tap(guitar.button("Listen"));
  await expect(guitar.button("Stop")).toBeVisible();
  await tap(guitar.button("Instrument"));
  await expect(page.getByRole("heading")).toHaveText("Instruments");
});

for (const spot of ["the name", "a button"]) {
  test(`a palm that drifts on ${spot} in the top bar leaves the neck alive`, async ({
    guitar,
    page,
  }) => {
    await guitar.open();
    const palm = await guitar.placeOf(
      spot === "a button" ? guitar.button("Effects") : page.getByRole("heading"),
    );
    for (const drift of [0, 10, 20, 30]) await guitar.touch({ 0: { ...palm, x: palm.x + drift } });
    await guitar.touch({ 1: "cell-1-5" });
    await expect(page.getByTestId("readout")).toContainText("A4");
    await guitar.lift(0);
    await guitar.lift();
    await expect(page.getByTestId(/^lit-/)).toHaveCount(0);
    await expect(page.getByRole("dialog")).toBeHidden();
  });
}

test.describe("on a mobile browser, a tap just after a fast stroke counts", () => {
  test.use({ isMobile: true });

  async function flickAndTap(guitar, from, to, place) {
    await guitar.flick(from, to);
    await guitar.page.waitForTimeout(150);
    await guitar.tap(place);
  }

  for (const start of ["strum-1", "readout"]) {
    test(`down from ${start}`, async ({ guitar, page }) => {
      await guitar.open();
      const effects = await guitar.placeOf(guitar.button("Effects"));
      const from = await guitar.centre(start);
      await flickAndTap(guitar, from, { ...from, y: 360 }, effects);
      await expect(page.getByRole("dialog")).toBeVisible();
    });
  }

  test("along a slider", async ({ guitar, page }) => {
    await guitar.open();
    await press(guitar, "Effects");
    const close = await guitar.placeOf(guitar.button("Close"));
    const from = centreOf(await guitar.boxOf(page.getByRole("slider", { name: "Fuzz drive" })));
    await flickAndTap(guitar, from, { ...from, x: from.x + 250 }, close);
    await expect(page.getByRole("dialog")).toBeHidden();
  });

  test("that throws a sheet away", async ({ guitar, page }) => {
    await guitar.open();
    const instrument = await guitar.placeOf(guitar.button("Instrument"));
    await press(guitar, "Effects");
    const from = await guitar.placeOf(page.getByRole("heading", { name: "Effects" }));
    await flickAndTap(guitar, from, { ...from, y: 380 }, instrument);
    await expect(page.getByRole("heading")).toHaveText("Instruments");
  });
});

test("of two buttons tapped together, one acts", async ({ guitar, page }) => {
  async function tapTogether(...names) {
    const places = [];
    for (const name of names) places.push(await guitar.placeOf(guitar.button(name)));
    await guitar.touch({ ...places });
    await guitar.lift();
  }
  await guitar.open({ instruments: [{}] });
  await tapTogether("Effects", "Scale/Chord");
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(1);
  await press(guitar, "Close", "Instrument");
  await tapTogether("Duplicate Ukulele", "Edit Own 0");
  await expect(page.getByRole("radio", { name: /copy/ })).toHaveCount(1);
  await expect(page.getByRole("heading")).toHaveText("Instruments");
});

for (const order of ["first", "last"]) {
  test(`a barre that lands ${order}, on the top bar, presses nothing after a strum`, async ({
    guitar,
    page,
  }) => {
    await page.clock.install();
    await guitar.open({ session: { hands: "two" } });
    const oneHand = await guitar.placeOf(guitar.choice("One hand"));
    const effects = await guitar.placeOf(guitar.button("Effects"));
    // Or a slow machine would make resting fingers of these, which press nothing anyway.
    await pauseTimers(page);
    for (const barre of [oneHand, effects]) {
      const landings = [{ 0: barre }, { 1: "cell-4-10" }, { 2: "strum-6" }];
      for (const finger of order === "first" ? landings : landings.reverse())
        await guitar.touch(finger);
      await guitar.touch({ 2: "strum-1" });
      for (const id of order === "first" ? [2, 1, 0] : [0, 2, 1]) await guitar.lift(id);
    }
    await page.clock.resume();
    await expect(page.getByTestId("readout")).toContainText("String 1");
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(guitar.choice("Two hands")).toBeChecked();

    await guitar.touch({ 1: "cell-4-10" });
    await guitar.tap("strum-4");
    await guitar.tap(effects);
    await expect(page.getByRole("dialog")).toBeVisible();
  });
}

test.describe("in Two hands, by the top bar's lower edge", () => {
  const controls = (guitar) => [guitar.choice("One hand"), guitar.button("Effects")];
  const rulerTop = async (page) => (await page.getByTestId("barre-1").boundingBox()).y;

  test.beforeEach(async ({ guitar, page }) => {
    await page.clock.install();
    await guitar.open({ session: { hands: "two" } });
  });

  /** The page's clock stands still meanwhile, so that a slow machine cannot lengthen it. */
  async function hold(guitar, place, ms) {
    const { page } = guitar;
    await pauseTimers(page);
    await guitar.touch({ 0: place });
    await page.clock.runFor(ms);
    await guitar.lift();
    await page.clock.runFor(50);
    await page.clock.resume();
  }

  async function expectNoPress({ page }) {
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByRole("radio", { name: "Two hands" })).toBeChecked();
  }

  test("a fingertip on a fret number is a barre, though it grazes a button", async ({
    guitar,
    page,
  }) => {
    for (const control of controls(guitar)) {
      const { x } = await control.boundingBox();
      for (const depth of [1, 5, 9]) {
        await guitar.touch({ 0: { x: x + 20, y: (await rulerTop(page)) + depth } });
        await expect(page.getByTestId(/^bar-/)).toHaveCount(1);
        await guitar.lift();
        await expect(page.getByTestId(/^bar-/)).toHaveCount(0);
        await expectNoPress(guitar);
      }
    }
  });

  for (const [company, others] of [
    ["alone", []],
    ["beside another finger", ["cell-4-10"]],
  ]) {
    test(`a barre that rests 8 points too high, ${company}, presses nothing`, async ({
      guitar,
      page,
    }) => {
      for (const control of controls(guitar)) {
        const { x } = await guitar.placeOf(control);
        for (const cell of others) await guitar.touch({ 1: cell });
        await hold(guitar, { x, y: (await rulerTop(page)) - 8 }, 400);
        await expectNoPress(guitar);
      }
    });
  }

  for (const [name, height, ms] of [
    ["a tap on a button's lowest part", 6, 150],
    ["a slow press in a button's middle", 26, 400],
  ]) {
    test(`${name} still counts`, async ({ guitar, page }) => {
      const { x } = await guitar.placeOf(guitar.button("Effects"));
      await hold(guitar, { x, y: (await rulerTop(page)) - height }, ms);
      await expect(page.getByRole("dialog")).toBeVisible();
    });
  }
});
