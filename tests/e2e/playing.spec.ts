import { peak } from "../support/signal";
import {
  audioTime,
  expect,
  expectPitches,
  nthNote,
  press,
  recorded,
  startedNotes,
  test,
  testIds,
  unlockAudio,
} from "./support";

// No note lies on a lower one's overtone: the two could cancel, depending on when each starts.
const CHORD = [43, 47, 50, 57, 64, 73];

test("the touch that unlocks audio sounds its note", async ({ guitar, page }) => {
  await guitar.open();
  await guitar.tap("cell-1-5");
  await expect(page.getByTestId("readout")).toContainText("A4");
});

test("ten fingers are held at once; a cancel frees them all, and their ids play again", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  const cells = ["6-1", "5-7", "4-7", "3-7", "6-3", "5-2", "4-0", "3-2", "2-5", "1-9"];
  await guitar.touch({ ...cells.map((cell) => `cell-${cell}`) });
  await expect
    .poll(() => testIds(page, /^lit-/))
    .toEqual(cells.map((cell) => `lit-${cell}`).sort());
  await expectPitches(page, await nthNote(page, 10), CHORD);
  await guitar.cancelTouches();
  await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
  const now = await audioTime(page);
  expect(peak((await recorded(page, now + 0.1, now + 0.2)).samples)).toBeLessThan(1e-4);
  await guitar.touch({ 0: "cell-1-0" });
  await expectPitches(page, await nthNote(page, 11), [64]);
});

test("a held chord is strummed both ways", async ({ guitar, page }) => {
  await guitar.open();
  await unlockAudio(guitar);
  await guitar.touch({ 0: "cell-6-3", 1: "cell-5-2", 2: "cell-3-2", 4: "cell-2-5", 5: "cell-1-9" });
  await guitar.touch({ 3: "strum-6" });
  for (const [end, count, last] of [
    ["strum-1", 11, "C♯5"],
    ["strum-6", 17, "G2"],
  ]) {
    await guitar.touch({ 3: end });
    await expectPitches(page, await nthNote(page, count), CHORD);
    await expect(page.getByTestId("readout")).toContainText(last);
  }
  const starts = (await startedNotes(page)).slice(5).map(({ start }) => start);
  expect(starts).toEqual([...new Set(starts)].sort((a, b) => a - b));
});

test("a finger just below string 6 frets it, and the top of the word Mute stops it", async ({
  guitar,
  page,
}) => {
  await guitar.open({ session: { hands: "two" } });
  await unlockAudio(guitar);
  const cell = await page.getByTestId("cell-6-5").boundingBox();
  await guitar.touch({ 0: { x: cell.x + cell.width / 2, y: cell.y + cell.height + 14 } });
  await guitar.tap("strum-6");
  await expectPitches(page, await nthNote(page, 1), [45]);
  const word = await page.getByText("Mute", { exact: true }).boundingBox();
  await guitar.touch({ 1: { x: word.x + word.width / 2, y: word.y } });
  await expect(page.getByTestId(/^muted-/)).toHaveCount(6);
});

test("a failed start shows Retry, and a stopped output recovers on the next touch", async ({
  guitar,
  page,
}) => {
  await page.addInitScript(() => (window.resumesToFail = 1));
  await guitar.open();
  await press(guitar, "Retry");
  await expect(guitar.button("Retry")).toBeHidden();
  await page.waitForLoadState("networkidle");
  await page.evaluate(() => window.recorder.context.suspend());
  await guitar.touch({ 0: "cell-1-5" });
  await expectPitches(page, await nthNote(page, 1), [69]);
});

test("a right click plays nothing, and the keyboard plays a cell once", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  const { x, y } = await guitar.centre("cell-1-5");
  await page.mouse.click(x, y, { button: "right" });
  await guitar.button("String 5, Fret 3, C3").press("Enter");
  await expect(page.getByTestId("readout")).toContainText("C3");
  expect(await startedNotes(page)).toHaveLength(1);
});

test("under Reduce Motion a sounding string stays still", async ({ guitar, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await guitar.open();
  await guitar.tap("strum-1");
  for (const pauseMs of [70, 130]) {
    await expect(page.getByTestId("vibrating-1")).toHaveCSS(
      "transform",
      "matrix(1, 0, 0, 1, 0, 0)",
    );
    await page.waitForTimeout(pauseMs);
  }
});

test("Listen lights its notes, and keeps its beat while the JS thread stalls", async ({
  guitar,
  page,
}) => {
  await guitar.open({
    session: { overlayMode: "scale", overlayRoot: 9, overlayTypeId: "pentatonic" },
  });
  await unlockAudio(guitar);
  await press(guitar, "Scale/Chord");
  await page.getByRole("dialog").getByRole("button", { name: "Listen" }).click();
  await page.evaluate(() =>
    setInterval(() => {
      for (const until = performance.now() + 100; performance.now() < until;);
    }, 330),
  );
  await expect(page.getByTestId(/^lit-/)).not.toHaveCount(0);
  await page.waitForFunction(() => window.recorder.notes.length >= 6);
  await press(guitar, "Stop");
  const notes = (await startedNotes(page)).slice(0, 5);
  for (const [i, { start }] of notes.entries())
    expect(start - notes[0].start).toBeCloseTo(i / 2, 3);
  await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
});

test("Listen says so when no note matches", async ({ guitar, page }) => {
  const session = { overlayMode: "chord", overlayRoot: 7, overlayTypeId: "major" };
  await guitar.open({ instruments: [{ tuning: [40], fretCount: 2 }], session });
  await press(guitar, "Listen");
  await expect(page.getByRole("alert")).toContainText("No note");
});

test("Try plays a power chord, and a dragged slider keeps its last value", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  await press(guitar, "Effects", "Try");
  const { start } = await nthNote(page, 3);
  // The chord is short, so the measured stretch is centred on it.
  await expectPitches(page, { start: start - 0.4 }, [57, 64, 69]);
  const { x, y, width } = await page.getByRole("slider", { name: "Fuzz drive" }).boundingBox();
  for (const share of [0.5, 0.7, 0.9, 1])
    await guitar.touch({ 0: { x: x + share * width, y: y + 22 } });
  await guitar.lift();
  await guitar.reload();
  await press(guitar, "Effects");
  await expect(page.getByRole("slider", { name: "Fuzz drive" })).toHaveValue("100");
});
