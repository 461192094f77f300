import { SESSION_KEY } from "../support/web-app/guitarPage";
import { expect, press, test, testIds, unlockAudio } from "./support";

const DOTS = /^(dot|root)-/;
const scale = (overlayRoot, overlayTypeId) => ({
  overlayMode: "scale",
  overlayRoot,
  overlayTypeId,
});

async function choose(guitar, ...names) {
  for (const name of names) await guitar.choice(name).click();
}

const expectOnNeck = (page, names) =>
  expect
    .poll(async () => [...new Set(await page.getByTestId(DOTS).allTextContents())].sort().join(" "))
    .toBe(names);

const sheetListen = (page) => page.getByRole("dialog").getByRole("button", { name: "Listen" });

test("with E major showing, Chord, G and Close give the G major chord", async ({
  guitar,
  page,
}) => {
  await guitar.open({ session: scale(4, "major") });
  await press(guitar, "Scale/Chord");
  await choose(guitar, "Chord");
  await expect(guitar.choice("Major")).toBeChecked();
  await expectOnNeck(page, "B E G♯");
  await choose(guitar, "G");
  await press(guitar, "Close");
  await expect(page.getByText("G major chord")).toBeVisible();
  await expectOnNeck(page, "B D G");
});

test("Scale and Chord apply at once, and keep their types through Off and a restart", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Scale/Chord");
  await expect(sheetListen(page)).toBeDisabled();
  await choose(guitar, "Scale");
  await expectOnNeck(page, "A B C D E F G");
  await expect(sheetListen(page)).toBeEnabled();
  await choose(guitar, "Egyptian");
  await press(guitar, "Scale/Chord");
  await choose(guitar, "Chord");
  await expect(sheetListen(page)).toBeEnabled();
  await choose(guitar, "Minor");
  await press(guitar, "Scale/Chord");
  await choose(guitar, "Off");
  await expectOnNeck(page, "");

  await guitar.reload();
  await press(guitar, "Scale/Chord");
  await expect(guitar.choice("Off")).toBeChecked();
  await choose(guitar, "Scale");
  await expect(guitar.choice("Egyptian")).toBeChecked();
  await expectOnNeck(page, "B♭ C D F G");
  await choose(guitar, "Chord");
  await expect(guitar.choice("Minor")).toBeChecked();
  await expectOnNeck(page, "C E♭ G");
});

test("a session stored with no last scale keeps the one on show through Off", async ({
  guitar,
  page,
}) => {
  await guitar.open({ raw: { [SESSION_KEY]: JSON.stringify(scale(9, "pentatonic")) } });
  await press(guitar, "Scale/Chord");
  await choose(guitar, "Off", "Scale");
  await expect(guitar.choice("Minor pentatonic")).toBeChecked();
  await expectOnNeck(page, "A C D E G");
});

test("Listen closes the sheet, lights every dot, and ends on the root", async ({
  guitar,
  page,
}) => {
  await guitar.open({ session: { ...scale(0, "chinese"), activeInstrumentId: "balalaika" } });
  await unlockAudio(guitar);
  await page.evaluate(() => {
    window.lit = new Set();
    new MutationObserver(() => {
      for (const cell of document.querySelectorAll("[data-testid^=lit-]")) {
        window.lit.add(cell.dataset.testid.replace("lit-", ""));
      }
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ["data-testid"] });
  });
  await press(guitar, "Scale/Chord");
  await sheetListen(page).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(guitar.button("Stop")).toBeVisible();
  await expect(guitar.button("Listen")).toBeVisible({ timeout: 20_000 });

  const dots = (await testIds(page, DOTS)).map((id) => id.replace(DOTS, ""));
  expect(dots).toHaveLength(18);
  expect(await page.evaluate(() => [...window.lit].sort())).toEqual(dots.sort());
  await expect(page.getByTestId("readout")).toContainText("C5");
  await expect(page.getByTestId(/^lit-/)).toHaveCount(0);
});

for (const [width, height] of [
  [667, 375],
  [568, 320],
]) {
  test(`at ${width}x${height} the sheet shows the current type and every root`, async ({
    guitar,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await guitar.open({ session: { ...scale(9, "balinese"), lastChordId: "minor-11" } });
    const roots = page.getByRole("radiogroup", { name: "Root" }).getByRole("radio");
    async function expectInView(type) {
      await expect(roots).toHaveCount(12);
      for (const control of [guitar.choice(type), ...(await roots.all())]) {
        await expect(control).toBeInViewport({ ratio: 0.99 });
      }
    }
    await press(guitar, "Scale/Chord");
    await expectInView("Balinese");
    await choose(guitar, "Chord");
    await expectInView("Minor 11");
    await choose(guitar, "Scale", "Diminished");
    await press(guitar, "Scale/Chord");
    await expectInView("Diminished");
  });
}

test("on a capo, an open note outside the scale is a bare name", async ({ guitar, page }) => {
  await guitar.open({ instruments: [{ capo: 3 }], session: scale(9, "pentatonic") });
  expect(await testIds(page, /^(open|dot|root)-\d-3$/)).toEqual(
    ["dot-1", "dot-2", "dot-5", "dot-6", "open-3", "open-4"].map((id) => `${id}-3`),
  );
  await expect(page.getByTestId(/^open-/)).toHaveText(["F", "A♯"]);
  await expect(page.getByTestId(/^open-/).locator(":not(text, tspan)")).toHaveCount(0);
  const [capo, name] = await Promise.all(
    ["capo", "open-3-3"].map((id) => page.getByTestId(id).boundingBox()),
  );
  expect(name.width).toBeLessThan(capo.width);
});

test.describe("the dots' entrance", () => {
  /** Notes the length in ms of each animation that starts on a view with dots in it. */
  async function pickBlues(guitar) {
    const { page } = guitar;
    await guitar.open();
    await page.evaluate(() => {
      window.entrances = [];
      document.addEventListener("animationstart", ({ target }) => {
        if (!target.querySelector(":scope > svg [data-testid^=dot-]")) return;
        const { animationDelay, animationDuration } = getComputedStyle(target);
        window.entrances.push(1000 * (parseFloat(animationDelay) + parseFloat(animationDuration)));
      });
    });
    await press(guitar, "Scale/Chord");
    await choose(guitar, "Scale");
    await settled(page);
    await choose(guitar, "Degrees", "Blues");
    await expectOnNeck(page, "1 4 5 ♭3 ♭7 ♯4");
    await settled(page);
  }
  const settled = (page) => page.waitForFunction(() => document.getAnimations().length === 0);
  const entrances = (page) => page.evaluate(() => window.entrances);

  test("is short, and playing neither repeats it nor redraws a dot", async ({ guitar, page }) => {
    await pickBlues(guitar);
    // Six strings, for the major scale and then for blues. New labels move nothing.
    await expect.poll(() => entrances(page)).toHaveLength(12);
    expect(Math.max(...(await entrances(page)))).toBeLessThan(400);

    await unlockAudio(guitar);
    await page.getByTestId(DOTS).evaluateAll((dots) => {
      window.redraws = 0;
      const observer = new MutationObserver(() => window.redraws++);
      const everything = { subtree: true, childList: true, attributes: true };
      for (const dot of dots) observer.observe(dot.closest("svg").parentElement, everything);
    });
    await guitar.touch({ 0: "cell-1-8" });
    await expect(page.getByTestId("vibrating-1")).toBeAttached();
    await guitar.lift();
    await expect(page.getByTestId("vibrating-1")).toHaveCount(0);
    expect(await page.evaluate(() => window.redraws)).toBe(0);
    expect(await entrances(page)).toHaveLength(12);
  });

  test("is left out under Reduce Motion", async ({ guitar, page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await pickBlues(guitar);
    await expect(page.getByTestId("root-1-8")).toBeVisible();
    expect(await entrances(page)).toEqual([]);
  });
});
