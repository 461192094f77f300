import { inset } from "@/lib/playing/neckGeometry";
import texts from "@/locales/en/common.json";
import { INSTRUMENTS_KEY } from "../support/web-app/guitarPage";
import { expect, press, test } from "./support";

const session = { overlayMode: "scale", overlayRoot: 10, overlayTypeId: "pentatonic" };

const boxes = (parts) =>
  parts.evaluateAll((all) => all.map((part) => part.getBoundingClientRect()));

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** The fret numbers and strings, the readout, and every control. */
const partsOfPlay = (page) =>
  page.locator(
    "[data-testid=fingerboard], [data-testid=readout], [data-testid=top-bar] :is(button, [role=radio])",
  );

async function expectUncovered(page, parts) {
  const [messages, others] = [await boxes(page.getByRole("alert")), await boxes(parts)];
  expect(messages.length * others.length).toBeGreaterThan(0);
  expect(others.filter((other) => messages.some((message) => overlap(message, other)))).toEqual([]);
  const { width, height } = page.viewportSize();
  const isCut = ({ left, top, right, bottom }) =>
    left < 0 || top < 0 || right > width || bottom > height;
  expect(messages.filter(isCut)).toEqual([]);
}

test.beforeEach(({ page }) =>
  // A passing notice must not pass while it is measured.
  page.addInitScript(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms, ...rest) => (ms >= 5000 ? 0 : setTimeout(run, ms, ...rest));
  }),
);

// At 636 and 836 points the bar has just gained larger names or words, and is at its fullest.
for (const [width, height, hasNotch] of [
  [568, 320],
  [636, 360],
  [836, 390],
  [844, 390, true],
  [1366, 1024],
]) {
  test.describe(`at ${width}x${height}`, () => {
    test.use({ viewport: { width, height } });
    test.beforeEach(({ guitar }) => hasNotch && guitar.addNotch());

    test("no notice covers anything on Play, or moves the neck", async ({ guitar, page }) => {
      await guitar.open({ session });
      const neck = () => boxes(page.getByTestId(/^(cell|barre)-/));
      const before = await neck();
      await guitar.touch({ 0: "cell-5-3", 1: "cell-4-2", 2: "cell-2-1" });
      for (const place of ["strum-6", "strum-1"]) await guitar.touch({ 3: place });
      await guitar.lift(3);
      const text = page.getByRole("alert").locator("[dir=auto]");
      await expect(text).toHaveText(texts.notice.tryTwoHands);
      expect(await neck()).toEqual(before);
      await expect(page.getByTestId(/^lit-/)).toHaveCount(3);

      for (const notice of Object.values(texts.notice)) {
        await text.evaluate((label, words) => (label.firstChild.data = words), notice);
        await expectUncovered(page, partsOfPlay(page));
      }
    });

    test("a failure and a notice cover nothing, and keep clear of Retry", async ({
      guitar,
      page,
    }) => {
      await page.addInitScript(() => {
        window.AudioContext = function () {
          throw new Error("No output");
        };
      });
      await guitar.open({ session, raw: { [INSTRUMENTS_KEY]: "damaged" } });
      const alerts = page.getByRole("alert");
      await press(guitar, "Retry");
      await expect(alerts.first()).toContainText("still could not start");
      for (const [buttons, parts] of [
        [[], partsOfPlay(page)],
        [["Effects"], page.getByRole("dialog")],
      ]) {
        await press(guitar, ...buttons);
        await expect(alerts).toHaveCount(2);
        await expectUncovered(page, parts);
        const aroundRetry = inset(await guitar.button("Retry").boundingBox(), -3.5);
        expect((await boxes(alerts)).filter((alert) => overlap(alert, aroundRetry))).toEqual([]);
      }
    });
  });
}

test("Two hands says how to barre and mute, and leaves the fret numbers in sight", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await guitar.choice("Two hands").click();
  await expect(page.getByRole("alert")).toHaveText(/barre.*mute/);
  await expectUncovered(page, partsOfPlay(page));
});
