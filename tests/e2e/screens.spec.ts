import AxeBuilder from "@axe-core/playwright";
import { peak } from "../support/signal";
import {
  audioTime,
  cutTexts,
  enlargeText,
  expect,
  press,
  recorded,
  test,
  typeName,
  unlockAudio,
} from "./support";

const LONGEST = {
  instruments: [{ name: "W".repeat(30), fretCount: 13, capo: 2, leftHanded: true }],
  session: { overlayMode: "scale", overlayRoot: 10, overlayTypeId: "pentatonic" },
};

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({ guitar, page }) => {
    await page.emulateMedia({ colorScheme });
    await guitar.open(LONGEST);
    const steps = [
      [],
      ["Scale/Chord"],
      ["Close", "Effects"],
      ["Close", "Instrument"],
      ["New", "Save"],
      ["String 1 tuning: E4"],
    ];
    for (const buttons of steps) {
      await press(guitar, ...buttons);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
      expect(serious.map(({ id, nodes }) => `${buttons}: ${id} ${nodes[0].html}`)).toEqual([]);
    }
  });
}

for (const [width, height, side, bottom] of [
  [568, 320, 0, 0],
  [844, 390, 59, 21],
  [1366, 1024, 0, 0],
]) {
  test(`every cell and button is inside the safe area at ${width}x${height}`, async ({
    guitar,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    if (side) await guitar.addNotch();
    await guitar.open(LONGEST);
    const outside = () =>
      page.getByRole("button").evaluateAll(
        (all, [left, right, floor]) =>
          all.filter((button) => {
            const box = button.getBoundingClientRect();
            return (
              box.left < left - 0.1 ||
              box.right > right + 0.1 ||
              box.top < 0 ||
              box.bottom > floor + 0.1
            );
          }).length,
        [side, width - side, height - bottom],
      );
    await expect.poll(outside).toBe(0);
  });
}

test("all 24 scales, and all effects, show at once beside a notch", async ({ guitar, page }) => {
  await guitar.addNotch();
  await guitar.open(LONGEST);
  await press(guitar, "Scale/Chord");
  const scales = page.getByRole("radiogroup", { name: "Scale" }).getByRole("radio");
  await expect(scales).toHaveCount(24);
  for (const end of [scales.first(), scales.last()]) await expect(end).toBeInViewport({ ratio: 1 });
  await press(guitar, "Close", "Effects");
  await expect(page.getByRole("slider")).toHaveCount(6);
  for (const slider of await page.getByRole("slider").all())
    await expect(slider).toBeInViewport({ ratio: 1 });
});

test("held upright, a phone is asked to turn, and an edit survives", async ({ guitar, page }) => {
  await guitar.open();
  await press(guitar, "Instrument", "New");
  await typeName(guitar, "Tenor");
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole("alert")).toContainText("Turn your phone");
  await expect(page.getByRole("button")).toHaveCount(0);
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(page.getByRole("textbox")).toHaveValue("Tenor");
});

for (const sheet of [[], ["Effects"]]) {
  test(`held upright${sheet.length ? " with a sheet open" : ""}, Listen, the drone and a held note end`, async ({
    guitar,
    page,
  }) => {
    await guitar.open({ instruments: [{ sound: "electric" }], session: LONGEST.session });
    await unlockAudio(guitar);
    await press(guitar, "Scale/Chord");
    await page.getByRole("switch", { name: "Drone" }).click();
    await press(guitar, "Listen");
    await guitar.touch({ 0: "cell-6-1" });
    for (const name of sheet) await guitar.button(name).press("Enter");
    await expect(page.getByTestId("lit-6-1")).toBeAttached();
    await expect(page.getByTestId("top-bar")).toContainText("Drone");

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(page.getByTestId("top-bar")).not.toContainText("Drone");
    await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
    const end = await audioTime(page);
    // Longer than from one pluck of the drone to the next.
    expect(peak((await recorded(page, end + 0.5, end + 3)).samples)).toBeLessThan(1e-4);

    await page.setViewportSize({ width: 844, height: 390 });
    await page.keyboard.press("Escape");
    await expect(guitar.button("Listen")).toBeVisible();
    await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
  });
}

for (const scale of [1, 1.15, 1.3]) {
  test(`at 568x320 with text at ${Math.round(scale * 100)} %, the Scale/Chord header reads in full`, async ({
    guitar,
    page,
  }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await guitar.open(LONGEST);
    await press(guitar, "Scale/Chord");
    const sheet = page.getByRole("dialog");
    await enlargeText(sheet, scale);
    let edge = 0;
    for (const control of [
      ...["Off", "Scale", "Chord", "Notes", "Degrees"].map((name) => guitar.choice(name)),
      guitar.button("Listen"),
      sheet.getByRole("switch"),
      guitar.button("Close"),
    ]) {
      const { x, width } = await control.boundingBox();
      expect(x).toBeGreaterThanOrEqual(edge - 0.1);
      expect(width).toBeGreaterThanOrEqual(44);
      expect(await cutTexts(control)).toEqual([]);
      edge = x + width;
    }
    expect(edge).toBeLessThanOrEqual(556.1);
  });
}

test("the list opens on the active instrument", async ({ guitar, page }) => {
  const instruments = Array.from({ length: 60 }, () => ({}));
  await guitar.open({ instruments, session: { activeInstrumentId: "own-40" } });
  await press(guitar, "Instrument");
  await expect(guitar.choice("Own 40")).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId(/^more-/)).toHaveCount(2);
});

test("an arrow shows for as long as more of the editor lies below", async ({ guitar, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await guitar.open();
  await press(guitar, "Instrument", "New");
  const arrow = page.getByTestId("more-below").filter({ visible: true });
  await expect(arrow).toBeInViewport();
  await guitar.button("Test string 6").scrollIntoViewIfNeeded();
  await expect(arrow).toBeHidden();
});

test("a string taken off comes back as it was tuned", async ({ guitar, page }) => {
  await guitar.open({ instruments: [{ name: "Tenor", tuning: [50, 55, 59, 64] }] });
  await press(guitar, "Instrument", "Edit Tenor", "Decrease strings", "Decrease strings");
  await press(guitar, "Raise string 1 by a semitone", ...Array(3).fill("Increase strings"));
  const pitches = page.getByRole("button", { name: /tuning:/ });
  await expect(pitches).toHaveText(["B3", "E4", "B3", "G♯3", "D3"]);
});

test("the browser's Back goes back one screen, and asks about edits", async ({ guitar, page }) => {
  await guitar.open();
  await press(guitar, "Instrument", "New");
  await typeName(guitar, "Tenor");
  const back = () => page.evaluate(() => history.back());
  await back();
  await press(guitar, "Keep editing");
  await expect(page.getByRole("textbox")).toHaveValue("Tenor");
  await back();
  await press(guitar, "Discard");
  await expect(page.getByRole("heading")).toHaveText("Instruments");
  await back();
  await expect(page.getByRole("heading")).toHaveText("Standard guitar");
});

test("closing the page asks about edits", async ({ guitar, page }) => {
  await guitar.open();
  await press(guitar, "Instrument", "New", "Increase capo");
  const asked = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  expect((await asked).type()).toBe("beforeunload");
});

for (const openers of [["Effects"], ["Scale/Chord"], ["Instrument", "Delete Own 0"]]) {
  test(`after ${openers.at(-1)} the focus stays in the panel until Escape`, async ({
    guitar,
    page,
  }) => {
    await guitar.open({ instruments: [{}] });
    await press(guitar, ...openers);
    for (const key of ["Shift+Tab", "Tab"].flatMap((key) => Array(22).fill(key))) {
      await page.keyboard.press(key);
      await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
    }
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(guitar.button(openers.at(-1))).toBeFocused();
  });
}

test("the page declines translation, which would take its text from React", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await expect(page.getByTestId("readout")).toHaveJSProperty("translate", false);
});

test("a browser's forced dark mode leaves the dark theme as it is", async ({ guitar, page }) => {
  await page.emulateMedia({ colorScheme: "dark", reducedMotion: "reduce" });
  await guitar.open(LONGEST);
  const own = await page.screenshot();
  await guitar.devtools.send("Emulation.setAutoDarkModeOverride", { enabled: true });
  expect((await page.screenshot()).equals(own)).toBe(true);
});
