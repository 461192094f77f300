import { expect, press, test } from "./support";

/** How light a part of the screen is drawn, from 0 to 1, on average. */
async function lightness(guitar, part) {
  const picture = await guitar.page.screenshot({ clip: await guitar.boxOf(part) });
  return guitar.page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d");
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, image.height);
      const greens = data.filter((_, index) => index % 4 === 1);
      return greens.reduce((sum, green) => sum + green, 0) / greens.length / 255;
    },
    [...picture],
  );
}

async function expectToDiffer(guitar, one, other) {
  const difference = (await lightness(guitar, one)) - (await lightness(guitar, other));
  expect.soft(Math.abs(difference), `${one} against ${other}`).toBeGreaterThan(0.3);
}

for (const colorScheme of ["light", "dark"]) {
  test(`with ${colorScheme} forced colours, the strings and every choice show`, async ({
    guitar,
    page,
  }) => {
    await page.emulateMedia({ colorScheme, forcedColors: "active" });
    await guitar.open();
    await expectToDiffer(guitar, page.getByTestId("string-6"), page.getByTestId("cell-6-1"));
    await expectToDiffer(guitar, guitar.choice("One hand"), guitar.choice("Two hands"));

    await press(guitar, "Scale/Chord");
    await guitar.choice("Scale").click();
    for (const name of ["Show", "Labels", "Root", "Scale"]) {
      const group = page.getByRole("radiogroup", { name });
      const radio = (checked) => group.getByRole("radio", { checked }).first();
      await expectToDiffer(guitar, radio(true), radio(false));
    }
    await page.getByRole("switch").click();
    await expectToDiffer(guitar, page.getByRole("switch"), guitar.button("Listen"));

    await press(guitar, "Close", "Effects");
    const toggle = (name) => page.getByRole("switch", { name });
    await toggle("Fuzz").click();
    await expectToDiffer(guitar, toggle("Fuzz"), toggle("Echo"));
    await press(guitar, "Close");
    await expectToDiffer(guitar, guitar.button("Effects"), guitar.button("Instrument"));
  });
}
