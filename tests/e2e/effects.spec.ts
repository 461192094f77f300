import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { centreOf } from "@/lib/playing/neckGeometry";
import { expect, press, test } from "./support";

/** Chromium's. */
const THUMB_POINTS = 16;

for (const [width, height] of [
  [568, 320],
  [844, 390],
  [1366, 1024],
]) {
  test(`a finger 3.5 points off still hits 500 ms and 50 % at ${width}x${height}`, async ({
    guitar,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await guitar.open();
    await press(guitar, "Effects");
    for (const [name, share, text] of [
      ["Echo time", 450 / 950, "500 ms"],
      ["Echo feedback", 50 / 90, "50 %"],
      ["Echo mix", 0.5, "50 %"],
    ]) {
      const slider = page.getByRole("slider", { name });
      for (const miss of [-3.5, 3.5]) {
        await slider.press("Home");
        const box = await guitar.boxOf(slider);
        const x = box.x + THUMB_POINTS / 2 + share * (box.width - THUMB_POINTS) + miss;
        await guitar.tap({ x, y: box.y + box.height / 2 });
        await expect(slider).toHaveAttribute("aria-valuetext", text);
      }
    }
  });
}

test("stored values between the steps show as stored, and stay when another slider moves", async ({
  guitar,
  page,
}) => {
  const effects = { ...DEFAULT_EFFECTS, echoOn: true, echoTimeMs: 137, echoFeedback: 33 };
  await guitar.open({ session: { effects } });
  await press(guitar, "Effects");
  await page.getByRole("slider", { name: "Echo mix" }).press("ArrowRight");
  await guitar.reload();
  await press(guitar, "Effects");
  await expect(page.getByRole("dialog")).toContainText(/137 ms.*33 %.*31 %/);
});

test("a tap or a click on a slider's name or value moves nothing", async ({ guitar, page }) => {
  await guitar.open();
  await press(guitar, "Effects");
  const sheet = page.getByRole("dialog");
  const before = await sheet.textContent();
  const captions = sheet.getByText(/^(\d+( ms| %)?|Drive|Time|Feedback|Mix|Size)$/);
  await expect(captions).toHaveCount(12);
  for (const caption of await captions.all()) {
    const { x, y, width, height } = await guitar.boxOf(caption);
    for (const depth of [height / 2, height - 2]) {
      await guitar.tap({ x: x + width / 2, y: y + depth });
      await page.mouse.click(x + width / 2, y + depth);
    }
  }
  await expect(sheet).toHaveText(before);
  await expect(sheet.getByRole("switch", { checked: true })).toHaveCount(0);
});

test.describe("Fuzz drive follows", () => {
  const drive = (page) => page.getByRole("slider", { name: "Fuzz drive" });

  /** Takes it through some values, by a function that goes to a place. */
  async function expectToFollow(guitar, goTo) {
    const slider = drive(guitar.page);
    const { x, y } = centreOf(await guitar.boxOf(slider));
    const travel = (await slider.boundingBox()).width - THUMB_POINTS;
    for (const value of [50, 60, 75, 90, 20]) {
      await goTo({ x: x + (travel * (value - 50)) / 100, y }, value);
      if (value !== 50) await expect(slider).toHaveAttribute("aria-valuetext", `${value}`);
    }
  }

  test("the first drag of a mouse, which selects no text", async ({ guitar, page }) => {
    await guitar.open();
    await press(guitar, "Effects");
    await expectToFollow(guitar, async ({ x, y }, value) => {
      await page.mouse.move(x, value === 50 ? y : y + 60);
      if (value === 50) await page.mouse.down();
    });
    await page.mouse.up();
    expect(await page.evaluate(() => getSelection().toString())).toBe("");
    await page.keyboard.press("ArrowRight");
    await expect(drive(page)).toHaveValue("21");
  });

  for (const [start, strays] of [
    ["from its first points", 0],
    ["that starts 16 points downwards", 16],
  ]) {
    test(`a drag ${start}`, async ({ guitar, page }) => {
      // Here a step is less than 15 points of track.
      await page.setViewportSize({ width: 568, height: 320 });
      await guitar.open();
      await press(guitar, "Effects");
      const box = await guitar.boxOf(drive(page));
      const { x, y } = centreOf(box);
      await guitar.touch({ 0: { x, y } });
      if (strays) await guitar.touch({ 0: { x, y: y + strays } });
      await guitar.touch({ 0: { x: x + 12, y: y + strays } });
      await expect(drive(page)).toHaveValue("55");
      await guitar.touch({ 0: { x: box.x + box.width + 10, y: y + strays } });
      await expect(drive(page)).toHaveValue("100");
    });
  }

  for (const motion of ["drags", "taps"]) {
    test(`a finger that ${motion} it, while another trembles on a fret`, async ({
      guitar,
      page,
    }) => {
      await guitar.open();
      const fret = await guitar.centre("cell-6-1");
      const effects = await guitar.placeOf(guitar.button("Effects"));
      await guitar.touch({ 0: fret });
      await guitar.tap(effects);
      await expectToFollow(guitar, async (place, value) => {
        if (motion === "taps") await guitar.tap(place);
        await guitar.touch({
          0: { ...fret, x: fret.x + value / 30 },
          ...(motion === "drags" && { 1: place }),
        });
      });
      await expect(page.getByTestId("lit-6-1")).toBeVisible();
    });
  }

  for (const [spot, x] of [
    ["its edge", 6],
    ["a switch's name", 40],
  ]) {
    test(`a finger, while a thumb rests on the sheet at ${spot}`, async ({ guitar, page }) => {
      await guitar.open();
      await press(guitar, "Effects");
      const { y } = centreOf(await guitar.boxOf(drive(page)));
      for (const drift of [0, 10, 20]) await guitar.touch({ 0: { x: x + drift, y } });
      await expectToFollow(guitar, (place) => guitar.touch({ 1: place }));
    });
  }
});
