import { INSTRUMENTS_KEY, ownInstrument, SESSION_KEY } from "../support/web-app/guitarPage";
import { expect, expectPitches, nthNote, press, test, typeName, unlockAudio } from "./support";

test("names are checked, kept as typed, and saved once by a double tap", async ({
  guitar,
  page,
}) => {
  await guitar.open({ instruments: [{ name: "Guitarrón" }] });
  await press(guitar, "Instrument", "New");
  for (const [name, problem] of [
    [" ", "Name required"],
    ["GUITARRO\u0301N ", "already taken"],
    ["x".repeat(31), "too long"],
  ]) {
    await typeName(guitar, name);
    await press(guitar, "Save");
    await expect(page.getByRole("alert")).toContainText(problem);
  }
  const name = "<b>三味線</b> {{name}} $t(x) 🎸";
  await typeName(guitar, name);
  await guitar.button("Save").evaluate((save) => [save.click(), save.click()]);
  await expect(page.getByRole("heading")).toHaveText(name);
  await guitar.reload();
  await press(guitar, "Instrument", `Duplicate ${name}`);
  await expect(page.getByRole("radio")).toHaveCount(8);
});

test("Test plays the draft's open string, and Cancel asks before discarding", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  await press(guitar, "Instrument", "New", "Raise string 1 by a semitone", "Increase capo");
  await guitar.choice("Electric").click();
  await press(guitar, "Test string 1");
  await expectPitches(page, await nthNote(page, 1), [66]);
  await press(guitar, "Cancel", "Keep editing", "Cancel", "Discard");
  await expect(page.getByText("Create your own instrument")).toBeVisible();
});

test("on damaged storage the app plays, says so, and keeps what is readable", async ({
  guitar,
  page,
}) => {
  const cutOff = JSON.stringify([{}, {}].map(ownInstrument)).slice(0, -40);
  await guitar.open({
    raw: { [INSTRUMENTS_KEY]: cutOff, [SESSION_KEY]: '{"activeInstrumentId":"own-0","effects":7}' },
  });
  await expect(page.getByRole("alert")).toContainText("could not be read");
  await expect(page.getByRole("heading")).toHaveText("Own 0");
  await guitar.tap("cell-1-5");
  await expect(page.getByTestId("readout")).toContainText("A4");
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(cutOff);
});

test("a list of 100 instruments draws only the rows near the screen", async ({ guitar, page }) => {
  await guitar.open({ instruments: Array.from({ length: 100 }, () => ({})) });
  await press(guitar, "Instrument");
  await guitar.choice("Ukulele").hover();
  await page.mouse.wheel(0, 9000);
  await expect(guitar.choice("Own 99")).toBeInViewport();
  expect(await page.getByRole("radio").count()).toBeLessThan(60);
});

test("above an open keyboard, the name, its error and Save are in reach", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Instrument", "New");
  await page.setViewportSize({ width: 844, height: 190 });
  await press(guitar, "Save");
  for (const part of [page.getByRole("textbox"), page.getByRole("alert"), guitar.button("Save")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});
