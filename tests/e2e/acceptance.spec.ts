import { FADES } from "@/audio/voices/envelope";
import { decibels, rms } from "../support/signal";
import {
  audioTime,
  expect,
  expectPitches,
  holdAudioTime,
  nthNote,
  press,
  recorded,
  startedNotes,
  test,
  testIds,
  typeName,
  unlockAudio,
} from "./support";

const times = (count, name) => Array(count).fill(name);

/** A stolen voice gives up its place at once; its source stops when the short fade is over. */
const isActive = ({ start, stop }, time) =>
  start <= time && stop - FADES.steal.seconds > time + 1e-6;

async function setCapoTo2(guitar) {
  await guitar.open();
  await press(
    guitar,
    "Instrument",
    "Edit Standard guitar",
    "Increase capo",
    "Increase capo",
    "Save as copy",
  );
}

test("check 1: a fresh install has five presets, the hint and standard tuning", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await expect(page.getByTestId(/^open-/)).toHaveText(["E", "A", "D", "G", "B", "E"]);
  await press(guitar, "Instrument");
  await expect(page.getByRole("radio")).toHaveText([
    /^Standard guitar.*E2 A2 D3 G3 B3 E4/,
    /^Cross Note/,
    /^Fourths/,
    /^Balalaika/,
    /^Ukulele/,
  ]);
  await expect(page.getByText("Create your own instrument")).toBeInViewport();
});

test("check 2: with capo 2, string 6 at fret 3 is A2, 110.0 Hz", async ({ guitar, page }) => {
  await setCapoTo2(guitar);
  await unlockAudio(guitar);
  await guitar.touch({ 0: "cell-6-5" });
  await expect(page.getByTestId("readout")).toHaveText("A2 110.0 Hz · String 6 Fret 3 from capo");
  await expectPitches(page, await nthNote(page, 1), [45]);
  await guitar.lift();
  await guitar.reload();
  await expect(page.getByTestId("readout")).toContainText("A2");
});

test("check 3: a fret below the capo is shaded and silent", async ({ guitar, page }) => {
  await setCapoTo2(guitar);
  await unlockAudio(guitar);
  const [shade, cell] = [
    await page.getByTestId("behind-capo").boundingBox(),
    await guitar.centre("cell-6-1"),
  ];
  expect(cell.x > shade.x && cell.x < shade.x + shade.width).toBe(true);
  await guitar.tap("cell-6-1");
  await guitar.tap("cell-6-2");
  await expect(page.getByTestId("readout")).toContainText("F♯2");
  expect(await startedNotes(page)).toHaveLength(1);
});

test("check 4: a new instrument is played, and is there after a restart", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(
    guitar,
    "Instrument",
    "New",
    ...times(2, "Decrease strings"),
    ...times(7, "Decrease frets"),
  );
  for (const [string, note, octave] of [
    [4, "D", "3"],
    [3, "G", "3"],
    [2, "B", "3"],
    [1, "E", "4"],
  ]) {
    await page.getByRole("button", { name: `String ${string} tuning` }).click();
    await guitar.choice(note).click();
    await guitar.choice(octave).click();
    await press(guitar, "Done");
  }
  await typeName(guitar, "Tenor");
  await press(guitar, "Save");
  await expect(page.getByTestId(/^strum-/)).toHaveCount(4);
  await expect(page.getByTestId(/^cell-1-[1-9]/)).toHaveCount(5);
  await guitar.reload();
  await press(guitar, "Instrument");
  await expect(guitar.choice("Tenor")).toContainText("D3 G3 B3 E4");
});

test("check 5: the steppers stop at their limits, and fewer frets clamp the capo", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Instrument", "New", "Increase frets", ...times(3, "Increase capo"));
  for (const name of ["Increase frets", "Increase strings"])
    await guitar.button(name).click({ force: true });
  await expect(page.getByTestId(/-value$/)).toHaveText(["6", "13", "3"]);
  for (const name of times(13, "Decrease frets")) await guitar.button(name).click({ force: true });
  await expect(page.getByTestId(/-value$/)).toHaveText(["6", "2", "1"]);
});

test("check 6: rapid strums keep to 16 voices, and the earliest is stolen", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  // Three strums of six plucks, 10 ms apart on the audio clock, and all within a fade of the first.
  const first = (await audioTime(page)) + 30;
  for (let note = 0; note < 18; note++) {
    const time = first + note * 0.003 + Math.floor(note / 6) * 0.01;
    await holdAudioTime(page, time);
    await guitar.tap(`strum-${6 - (note % 6)}`);
    // The held clock creeps.
    const now = await audioTime(page);
    const active = (await startedNotes(page)).map((voice) => isActive(voice, now));
    expect(active).toEqual(Array.from({ length: note + 1 }, (_, earlier) => earlier > note - 16));
  }

  const [low, high] = [await guitar.centre("strum-6"), await guitar.centre("strum-1")];
  const fingers = ({ x, y }) =>
    Object.fromEntries([0, 1, 2, 3, 4].map((id) => [id, { x: x + 10 * id, y }]));
  for (const [stroke, end] of [low, high, low, high, low].entries()) {
    await holdAudioTime(page, first + 0.1 + stroke * 0.05);
    await guitar.touch(fingers(end));
  }
  await guitar.lift();
  const notes = await startedNotes(page);
  const counts = notes.map(({ start }) => notes.filter((voice) => isActive(voice, start)).length);
  expect(notes.length).toBeGreaterThan(100);
  expect(Math.max(...counts)).toBe(16);
});

test("check 7: A blues marks every A, C, D, D♯, E and G, with A as the root", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Scale/Chord");
  await expect(guitar.button("Listen")).toBeDisabled();
  for (const name of ["Scale", "A", "Blues"]) await guitar.choice(name).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await guitar.reload();
  await expect(page.getByText("A blues")).toBeVisible();
  const names = { 9: "A", 0: "C", 2: "D", 3: "D♯", 4: "E", 7: "G" };
  const expected = [64, 59, 55, 50, 45, 40].flatMap((open, i) =>
    Array.from({ length: 13 }, (_, fret) => [fret, names[(open + fret) % 12]])
      .filter(([, name]) => name)
      .map(
        ([fret, name]) =>
          `${name === "A" ? "root" : "dot"}-${i + 1}-${fret} ${name} ${name === "A" ? "#ff69b6" : "#40e0d0"}`,
      ),
  );
  const drawn = await page
    .getByTestId(/^(dot|root)-/)
    .evaluateAll((all) =>
      all.map(
        (dot) => `${dot.dataset.testid} ${dot.textContent} ${dot.firstChild.getAttribute("fill")}`,
      ),
    );
  expect(drawn.sort()).toEqual(expected.sort());

  await press(guitar, "Scale/Chord");
  await guitar.choice("Degrees").click();
  await expect(page.getByTestId("dot-6-8")).toHaveText("♭3");
  await guitar.choice("Off").click();
  await expect(page.getByTestId(/^(dot|root)-/)).toHaveCount(0);
});

test("check 8: left-handed, the nut is on the right and the rightmost fret is fret 1", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Instrument", "Edit Standard guitar");
  await page.getByRole("switch", { name: "Left-handed" }).click();
  await press(guitar, "Save as copy");
  await guitar.reload();
  const nut = await guitar.centre("nut");
  expect(nut.x).toBeGreaterThan(750);
  await guitar.tap({ x: nut.x - 15, y: (await guitar.centre("strum-1")).y });
  await expect(page.getByTestId("readout")).toHaveText("F4 349.2 Hz · String 1 Fret 1");
});

test("check 9: echo repeats after 0.5 s, and its settings survive a restart", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await press(guitar, "Effects");
  await page.getByRole("switch", { name: "Echo" }).click();
  for (const name of ["Echo time", "Echo feedback"]) {
    await page.getByRole("slider", { name }).focus();
    for (const key of times(15, "ArrowRight")) await page.keyboard.press(key);
  }
  await guitar.reload();
  await press(guitar, "Effects");
  await expect(page.getByRole("switch", { name: "Echo" })).toBeChecked();
  await expect(page.getByRole("dialog")).toContainText(/500 ms.*50 %/);
  await press(guitar, "Close");

  await unlockAudio(guitar);
  const place = await guitar.centre("cell-1-5");
  await guitar.tap(place);
  const { start } = await nthNote(page, 1);
  const level = async (from, to) =>
    decibels(rms((await recorded(page, start + from, start + to)).samples));
  const [dry, gap, first, second] = [
    await level(0, 0.1),
    await level(0.46, 0.495),
    await level(0.5, 0.6),
    await level(1, 1.1),
  ];
  expect(first - gap).toBeGreaterThan(15);
  expect(first).toBeLessThan(dry);
  expect(Math.abs(second - first + 6)).toBeLessThan(1);
});

test("check 10: deleting the active instrument makes Standard guitar active", async ({
  guitar,
  page,
}) => {
  await guitar.open({ instruments: [{ name: "Tenor", tuning: [50, 55, 59, 64] }] });
  await press(guitar, "Instrument", "Delete Tenor", "Cancel", "Delete Tenor", "Delete");
  await expect(guitar.choice("Standard guitar")).toBeChecked();
  await guitar.reload();
  await expect(page.getByRole("heading")).toHaveText("Standard guitar");
  expect(await testIds(page, /^strum-/)).toHaveLength(6);
});

test("check 11: editing a preset offers only Save as copy", async ({ guitar, page }) => {
  await guitar.open();
  await press(guitar, "Instrument");
  await guitar.choice("Ukulele").click();
  await press(guitar, "Instrument", "Edit Ukulele");
  await expect(page.getByRole("button", { name: /^Save/ })).toHaveText(["Save as copy"]);
});

test("check 12: a held fret sounds from the strum zone, and its string vibrates", async ({
  guitar,
  page,
}) => {
  await guitar.open();
  await unlockAudio(guitar);
  await guitar.touch({ 0: "cell-1-5" });
  await guitar.tap("strum-1");
  const note = await nthNote(page, 2);
  const transform = () => page.getByTestId("vibrating-1").evaluate(({ style }) => style.transform);
  const before = await transform();
  await expect.poll(transform).not.toBe(before);
  await expect(page.getByTestId("readout")).toContainText("A4");
  await expectPitches(page, note, [69]);
  await guitar.lift();
  await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
});
