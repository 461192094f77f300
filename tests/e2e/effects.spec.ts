import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { expect, press, test } from "./support";

/** The web slider's. */
const THUMB_POINTS = 20;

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
        await slider.click({ trial: true });
        const box = await slider.boundingBox();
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
