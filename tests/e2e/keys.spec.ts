import { expect, press, test } from "./support";

const BLUES = { session: { overlayMode: "scale", overlayTypeId: "blues" } };

async function type(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

for (const [openers, first, second, last] of [
  [[], "One hand", "Two hands", "Two hands"],
  [["Scale/Chord"], "Off", "Scale", "Chord"],
  [["Instrument", "New"], "Acoustic", "Classical", "Electric"],
]) {
  test(`Space and the arrows choose in the group of ${first}`, async ({ guitar, page }) => {
    await guitar.open();
    await press(guitar, ...openers);
    await guitar.choice(second).focus();
    for (const [key, name] of [
      ["Space", second],
      ["ArrowLeft", first],
      ["ArrowUp", last],
      ["ArrowDown", first],
      ["Control+ArrowRight", first],
      ["ArrowRight", second],
    ]) {
      await type(page, key);
      await expect(guitar.choice(name)).toBeChecked();
      await expect(guitar.choice(name)).toBeFocused();
    }
  });
}

test("the roots are one stop for Tab, and arrows cross their rows", async ({ guitar, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await guitar.open(BLUES);
  await press(guitar, "Scale/Chord");
  await guitar.button("Close").focus();
  await type(page, "Tab", ...Array(7).fill("ArrowRight"), "Tab");
  await expect(guitar.choice("G")).toBeChecked();
  await expect(guitar.choice("Major")).toBeFocused();
});

test("arrows pass over pitches that a string cannot take", async ({ guitar, page }) => {
  await guitar.open({ instruments: [{ tuning: [28] }] });
  await press(guitar, "Instrument", "Edit Own 0", "String 1 tuning: E1");
  await guitar.choice("E").focus();
  await type(page, "ArrowLeft");
  await expect(guitar.choice("B")).toBeChecked();
});

test("arrows go through the scales, and only Space picks one", async ({ guitar, page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await guitar.open(BLUES);
  await press(guitar, "Scale/Chord");
  await guitar.choice("Blues").focus();
  await type(page, ...Array(24).fill("ArrowDown"));
  await expect(guitar.choice("Balinese")).toBeInViewport();
  await expect(guitar.choice("Blues")).toBeChecked();
  await type(page, "Space");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByTestId("top-bar")).toContainText("Balinese");
});

test("arrows reach the far end of a long list of instruments", async ({ guitar, page }) => {
  await guitar.open({ instruments: Array.from({ length: 50 }, () => ({})) });
  await press(guitar, "Instrument");
  await guitar.choice("Own 0").focus();
  for (let index = 1; index < 50; index++) {
    // The list draws its rows a few at a time.
    await guitar.choice(`Own ${index}`).waitFor();
    await type(page, "ArrowDown");
    await expect(guitar.choice(`Own ${index}`)).toBeFocused();
  }
  await type(page, "Space");
  await expect(page.getByRole("heading")).toHaveText("Own 49");
});
