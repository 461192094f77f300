import { expect, expectPitches, nthNote, press, test, unlockAudio } from "./support";

test("once the page has loaded, every sound plays with no server", async ({ guitar, page }) => {
  const fetched = [];
  page.on("request", (request) => request.url().endsWith(".flac") && fetched.push(request.url()));
  await guitar.open();
  await unlockAudio(guitar);
  await page.waitForFunction(
    () =>
      performance.getEntriesByType("resource").filter(({ name }) => name.endsWith(".flac"))
        .length >= 60,
  );
  expect(fetched.slice(0, 12).every((url) => url.includes("acoustic"))).toBe(true);
  // Routing also switches the browser's own cache off.
  await page.route("**", (route) => route.abort());

  const instruments = [
    ["Ukulele", 72],
    ["Fourths tuning", 68],
    ["Standard guitar", 67],
  ];
  for (const [index, [name, midi]] of instruments.entries()) {
    await press(guitar, "Instrument");
    await guitar.choice(name).click();
    await expect(page.getByTestId("top-bar")).toContainText(name);
    await page.waitForTimeout(500);
    await guitar.touch({ 0: "cell-1-3" });
    await expectPitches(page, await nthNote(page, index + 1), [midi]);
    await guitar.lift();
  }
  await expect(guitar.button("Retry")).toBeHidden();
});
