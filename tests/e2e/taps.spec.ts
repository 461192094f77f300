import { expect, press, startedNotes, test, typeName, unlockAudio } from "./support";

const EIGHT = { instruments: Array.from({ length: 8 }, () => ({})) };

async function placeOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The page's timers stand still meanwhile, so that a slow machine cannot part the two taps. */
async function doubleTap(guitar, locator) {
  const { page } = guitar;
  const place = await placeOf(locator);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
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
    const minus = await placeOf(guitar.button("Decrease frets"));
    await guitar.tap(minus);
    await guitar.tap(minus);
    await expect(page.getByTestId("frets-value")).toHaveText("10");

    await press(guitar, "Cancel", "Discard", "Back", "Effects");
    const close = await placeOf(guitar.button("Close"));
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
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
    const palm = await placeOf(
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
