import { audioTime, expect, holdAudioTime, pauseTimers, test, unlockAudio } from "./support";

test("a held note's arc is still drawn in the frames after its lift", async ({ guitar, page }) => {
  await page.clock.install();
  await guitar.open();
  await unlockAudio(guitar);
  const arc = page.getByTestId("vibrating-2");
  const swing = () => arc.evaluate((view) => Math.abs(new DOMMatrix(view.style.transform).d));
  // Both clocks are held, so that a slow machine misses no frame.
  await holdAudioTime(page, await audioTime(page));
  await pauseTimers(page);
  await guitar.touch({ 0: "cell-2-5" });
  await page.clock.runFor(500);
  await guitar.lift();
  const swings = [];
  for (let frame = 0; frame < 25; frame++) {
    await page.clock.runFor(16);
    swings.push(await swing());
  }
  expect(Math.max(...swings.slice(4))).toBeGreaterThan(0.25);
  expect(swings.at(-1)).toBe(0);
});
