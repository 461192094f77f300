import AxeBuilder from "@axe-core/playwright";
import { expect, press, test } from "./support";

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
