import { peak } from "../support/signal";
import {
  audioTime,
  expect,
  expectPitches,
  expectRinging,
  nthNote,
  press,
  recorded,
  startedNotes,
  test,
  unlockAudio,
} from "./support";

const session = { overlayMode: "scale", overlayRoot: 9, overlayTypeId: "pentatonic" };
const droneToggle = (page) => page.getByRole("switch", { name: "Drone" });

test("a player plays along with Listen over the drone, and Stop leaves their note", async ({
  guitar,
  page,
}) => {
  await guitar.open({ instruments: [{ sound: "electric" }], session });
  await unlockAudio(guitar);
  await press(guitar, "Scale/Chord");
  await droneToggle(page).click();
  await page.getByRole("dialog").getByRole("button", { name: "Listen" }).click();
  await expect(page.getByTestId("top-bar")).toContainText("Drone");
  for (const cell of ["6-5", "6-8", "5-5"]) await guitar.tap(`cell-${cell}`);

  await page.waitForFunction(() => document.querySelector("[data-testid=lit-3-2]"));
  // F♯4 is no note of the scale, and Listen's next is C4.
  await guitar.touch({ 0: "cell-3-11" });
  const start = await page.waitForFunction(
    () => document.querySelector("[data-testid=lit-3-5]") && window.recorder.context.currentTime,
  );
  await expectPitches(page, { start: (await start.jsonValue()) - 0.2 }, [45, 60, 66]);

  await guitar.button("Stop").press("Enter");
  await expect(page.getByTestId(/^lit-/)).toHaveCount(1);
  await expectRinging(page, 45, 66);
});

test("on a ukulele, the drone follows the root, and the keyboard ends it", async ({
  guitar,
  page,
}) => {
  await guitar.open({ session: { ...session, activeInstrumentId: "ukulele" } });
  await unlockAudio(guitar);
  await press(guitar, "Scale/Chord");
  await droneToggle(page).click();
  await expectRinging(page, 45, 57);
  await guitar.choice("D").click();
  await expectRinging(page, 50, 62);
  await droneToggle(page).press("Space");
  await expect(droneToggle(page)).not.toBeChecked();
  const end = await audioTime(page);
  expect(peak((await recorded(page, end + 0.2, end + 1.4)).samples)).toBeLessThan(1e-4);
});

test("with samples five seconds late, Listen starts from its first note", async ({
  guitar,
  page,
}) => {
  let deliver;
  const delivery = new Promise((done) => (deliver = done));
  await page.route(/\.flac/, (route) => delivery.then(() => route.continue()));
  await guitar.open({ session });
  await press(guitar, "Listen");
  await page.waitForTimeout(5000);
  await nthNote(page, 0);
  await expect(guitar.button("Retry")).toBeVisible();
  await press(guitar, "Stop", "Listen");
  deliver();
  await page.waitForFunction(() => window.recorder.notes.length > 0);
  await expectPitches(page, (await startedNotes(page))[0], [45, 48]);
  await expect(guitar.button("Retry")).toBeHidden();
});
