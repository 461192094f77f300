import { delay, range } from "es-toolkit";
import { frequencyHz } from "@/lib/theory/pitch";
import { stroke } from "../support/loose-hand/motions";
import { pitchTrack } from "../support/pitchTrack";
import {
  audioTime,
  expect,
  expectPitches,
  expectRinging,
  recorded,
  test,
  testIds,
  unlockAudio,
} from "./support";

const FRAME_MS = 16;
const ELECTRIC = { instruments: [{ sound: "electric" }] };

const expectLit = (page, ...cells) => expect.poll(() => testIds(page, /^lit-/)).toEqual(cells);

/** Moves finger 0 a frame at a time. A hand does not wait for a slow page. */
async function move(guitar, from, motion, durationMs) {
  const frames = range(FRAME_MS, durationMs + FRAME_MS, FRAME_MS);
  await Promise.all(
    frames.map(async (ms) => {
      await delay(ms);
      await guitar.touch({ 0: { x: from.x + motion(ms).x, y: from.y + motion(ms).y } });
    }),
  );
}
const reach = (guitar, from, to) =>
  move(guitar, from, stroke({ x: to.x - from.x, y: to.y - from.y }, 160), 160);

test("a lick is heard and drawn: a slide, a bend, two notes over it, its release and a pull-off", async ({
  guitar,
  page,
}) => {
  await guitar.open(ELECTRIC);
  await unlockAudio(guitar);
  const [c, d] = [await guitar.centre("cell-3-5"), await guitar.centre("cell-3-7")];
  const leaning = { x: d.x + 22, y: d.y - 58 };
  const drawnAside = async () => d.y - (await page.getByTestId("string-3").boundingBox()).y;

  await guitar.touch({ 0: c });
  await reach(guitar, c, d);
  await reach(guitar, d, leaning);
  await expectRinging(page, 64);
  await guitar.touch({ 1: "cell-2-8", 2: "cell-1-8" });
  await expectRinging(page, 64, 67, 72);
  await expectLit(page, "lit-1-8", "lit-2-8", "lit-3-7");
  expect(await drawnAside()).toBeCloseTo(58, -1);
  await guitar.lift(1, 2);

  await guitar.tap("strum-3");
  await reach(guitar, leaning, d);
  await expectRinging(page, 62);
  expect(await drawnAside()).toBeCloseTo(0, -1);

  await guitar.touch({ 1: "cell-3-10" });
  await expectRinging(page, 65);
  await guitar.lift(1);
  await expectRinging(page, 62);
  await guitar.lift();
  await expect(page.getByTestId(/^(vibrating|lit)-/)).toHaveCount(0);
});

test("two strings pushed unevenly both come to rest on their half bend", async ({
  guitar,
  page,
}) => {
  await guitar.open(ELECTRIC);
  await unlockAudio(guitar);
  const [d, g] = [await guitar.centre("cell-3-7"), await guitar.centre("cell-2-8")];
  await guitar.touch({ 0: d, 1: g });
  await guitar.touch({ 0: { ...d, y: d.y + 38 }, 1: { ...g, y: g.y + 49 } });
  // The glide is over by the time that listening starts.
  await expectPitches(page, { start: (await audioTime(page)) + 0.1 }, [63, 68]);
});

test("in Two hands, a hammer-on takes vibrato, and pulls off to the open string", async ({
  guitar,
  page,
}) => {
  await page.clock.install();
  await guitar.open({ ...ELECTRIC, session: { hands: "two" } });
  await unlockAudio(guitar);
  const a = await guitar.centre("cell-3-2");

  // The page's clock goes a frame with each move, so that how busy the machine is decides nothing.
  await page.clock.pauseAt(Date.now() + 60_000);
  await guitar.tap("strum-3");
  await guitar.touch({ 0: a });
  async function rockTwice() {
    for (const frame of range(1, 17)) {
      await page.clock.runFor(FRAME_MS);
      await guitar.touch({ 0: { x: a.x + 8 * Math.sin((frame * Math.PI) / 4), y: a.y } });
    }
    return audioTime(page);
  }
  const [from, to] = [await rockTwice(), await rockTwice()];
  await guitar.lift();
  await page.clock.resume();
  await expectRinging(page, 55);
  await expectLit(page);

  const { samples, sampleRate } = await recorded(page, from, to);
  const track = pitchTrack(samples, sampleRate, frequencyHz(57)).sort((x, y) => x - y);
  // Not the very extremes: the recorder can lose a block.
  expect(track[Math.round(0.1 * track.length)]).toBeCloseTo(-21, -1);
  expect(track[Math.round(0.9 * track.length)]).toBeCloseTo(21, -1);
});
