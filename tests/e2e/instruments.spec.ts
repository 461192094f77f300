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
    ["\u3164", "Name required"],
    ["GUITARRO\u0301N ", "already taken"],
    ["x".repeat(31), "too long"],
    ["\u2800", "Name required"],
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
  const entry = cutOff.slice(cutOff.lastIndexOf("{"));
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(entry);
});

test("a list of 100 instruments draws only the rows near the screen", async ({ guitar, page }) => {
  await guitar.open({ instruments: Array.from({ length: 100 }, () => ({})) });
  await press(guitar, "Instrument");
  await guitar.choice("Ukulele").hover();
  await page.mouse.wheel(0, 9000);
  await expect(guitar.choice("Own 99")).toBeInViewport();
  expect(await page.getByRole("radio").count()).toBeLessThan(60);
});

for (const [name, block] of [
  ["Balalaika", "center"],
  ["Own 1", "center"],
  ["Own 3", "end"],
  ["Own 7", "end"],
]) {
  test(`two slow taps on Duplicate copy only ${name}, at the ${block} of the view, and show each copy`, async ({
    guitar,
    page,
  }) => {
    await guitar.open({ instruments: Array.from({ length: 8 }, () => ({})) });
    await press(guitar, "Instrument");
    const button = guitar.button(`Duplicate ${name}`);
    await guitar.placeOf(button);
    await button.evaluate((element, options) => element.scrollIntoView(options), { block });
    const place = await guitar.placeOf(button);
    for (const copy of [`${name} copy`, `${name} copy 2`]) {
      await guitar.tap(place);
      await expect(guitar.choice(copy)).toBeInViewport({ ratio: 1 });
      await expect(page.getByTestId("tap-shield")).toHaveCount(0);
    }
  });
}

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

for (const [width, height, notched] of [
  [568, 320],
  [667, 375],
  [667, 375, "with a notch"],
  [844, 390, "with a notch"],
  [768, 1024],
  [1366, 1024],
]) {
  test(`a second tap on a bin leaves the question open at ${width}x${height} ${notched ?? ""}`, async ({
    guitar,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    if (notched) await guitar.addNotch();
    await guitar.open({
      instruments: Array.from({ length: 30 }, () => ({})),
      session: { activeInstrumentId: "own-15" },
    });
    await press(guitar, "Instrument");
    const bin = await guitar.button("Delete Own 15").boundingBox();
    await press(guitar, "Delete Own 15");
    // Rows scroll to any height, so the bins' whole column has to be clear.
    const answers = await Promise.all(
      ["Cancel", "Delete"].map((name) => guitar.button(name).boundingBox()),
    );
    for (const answer of answers) expect(bin.x - answer.x - answer.width).toBeGreaterThan(44);

    for (const y of [60, answers[1].y - 40, answers[1].y + 22, height - 30]) {
      await expect(page.getByTestId("tap-shield")).toHaveCount(0);
      await guitar.tap({ x: bin.x + bin.width / 2, y });
      await page.waitForTimeout(100);
      await expect(page.getByRole("dialog")).toContainText("Own 15");
    }
    await press(guitar, "Cancel");
    await expect(guitar.choice("Own 15")).toBeChecked();
  });
}
