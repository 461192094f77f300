import { isEqual, range, uniq } from "es-toolkit";
import { BARRE, onD4, player, STRUM } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const FRAME_MS = 8;
const wave = (points, hz) => (seconds) => points * Math.sin(2 * Math.PI * hz * seconds);
const along = (p, motion) => (seconds) => p.push(0, 7, motion(seconds));
const across =
  (p, motion, middle = 0) =>
  (seconds) =>
    p.push(middle + motion(seconds));

const fingering = (p) =>
  p.notes().findLast(({ stringIndex }) => stringIndex === 3)?.options ?? {
    bendCents: 0,
    vibratoCents: 0,
  };

/** String 3's bend and vibrato in each frame of a second. */
function follow(p, move, fromSeconds = 0) {
  const frames = range(FRAME_MS, 1001, FRAME_MS).flatMap((ms) => {
    p.wait(FRAME_MS);
    move(ms / 1000);
    return ms < 1000 * fromSeconds ? [] : [fingering(p)];
  });
  const vibrato = frames.map(({ vibratoCents }) => vibratoCents);
  const width = Math.max(...vibrato) - Math.min(...vibrato);
  return { vibrato, width, bends: uniq(frames.map(({ bendCents }) => bendCents)) };
}

describe.each(Object.entries({ along, across }))("%s the string", (_way, move) => {
  test.each([
    [6, 5, 36],
    [5, 4, 30],
    [5, 8, 30],
    [20, 6, 60],
  ])("%i points each way, %i times a second, are %i cents wide", async (points, hz, cents) => {
    const p = await onD4();
    const { vibrato, width, bends } = follow(p, move(p, wave(points, hz)));
    expect([width, bends]).toEqual([cents, [0]]);
    // It has begun by the time that the finger is back from its second turn.
    for (const frame of range(Math.ceil(1000 / hz / FRAME_MS), vibrato.length)) {
      const wanted = wave(cents / 2, hz)((frame * FRAME_MS) / 1000);
      expect(Math.abs(Math.abs(vibrato[frame - 1]) - Math.abs(wanted))).toBeLessThan(2);
    }
  });

  test.each([
    ["tremor", wave(2.9, 7)],
    ["a slow sway", wave(12, 2)],
    ["drift with tremor", (seconds) => 18 * seconds + wave(2, 8)(seconds)],
    [
      "a quick roll with tremor",
      (s) => 16 * Math.min(1, Math.max(0, s - 0.3) * 12) + wave(1.6, 8)(s),
    ],
  ])("%s makes no sound", async (_, motion) => {
    const p = await onD4();
    follow(p, move(p, motion));
    expect(p.engine.calls).toEqual([]);
  });

  test.each([5.05, 5.2, 5.35, 5.45])(
    "it is gone 150 ms after the last move (%f Hz)",
    async (hz) => {
      const p = await onD4();
      follow(p, move(p, wave(6, hz)));
      expect(fingering(p).vibratoCents).not.toBe(0);
      p.wait(150);
      expect(fingering(p).vibratoCents).toBe(0);
    },
  );
});

test.each([
  ["at the edge of the band", 23, 23, 0],
  ["on a curl of 40 cents", 31.4, 31.4, 40],
  ["on a curl of 60 cents", 35.4, 35.4, 60],
  ["on a semitone", 38, 38, 100],
  ["on a whole tone", 58, 58, 200],
  ["down from a whole tone and back", 58, 49, 200],
  ["up from the band and back", 22, 31, 0],
  ["straight after a push to the semitone", 0, 38, 100],
  ["straight after a push to the whole tone", 0, 55, 200],
  ["straight after a release", 58, 0, 0],
])("vibrato %s leaves the bend steady", async (_, rest, middle, cents) => {
  const p = await onD4();
  p.push(rest);
  p.wait(300);
  const phase = Math.asin(Math.max(-1, Math.min(1, (rest - middle) / 9))) / (2 * Math.PI * 5);
  const { width, bends } = follow(
    p,
    across(p, (seconds) => wave(9, 5)(seconds + phase), middle),
    0.25,
  );
  expect([width, bends]).toEqual([54, [cents]]);
});

test("a bend that is let down under vibrato goes through the semitone to the note", async () => {
  const p = await onD4();
  p.push(58);
  p.wait(300);
  follow(p, across(p, wave(9, 6), 58));
  const { bends } = follow(
    p,
    across(p, (seconds) => 58 - 45 * seconds + wave(9, 6)(seconds)),
  );
  expect([...bends.slice(0, 2), bends.at(-1)]).toEqual([200, 100, 0]);
  expect(bends).toEqual(bends.toSorted((a, b) => b - a));
});

test("vibrato straight after a slide does not bring back the bend that the slide ended", async () => {
  const p = await onD4();
  p.push(43);
  p.wait(300);
  p.push(43, 9);
  const { width, bends } = follow(p, (seconds) => p.push(43 + wave(6, 5)(seconds), 9));
  expect([width, bends]).toEqual([36, [0]]);
});

test("four whole-tone bends a second are bends", async () => {
  const p = await onD4();
  const { width, bends } = follow(p, (seconds) => p.push(58 * wave(1, 2)(seconds) ** 2), 0.5);
  expect([width, Math.min(...bends), Math.max(...bends)]).toEqual([0, 0, 200]);
});

test("quick slides to and fro are slides", async () => {
  const p = await onD4();
  const { width } = follow(
    p,
    along(p, (seconds) => 47 * wave(1, 2)(seconds) ** 2),
  );
  expect([width, p.heard()]).toEqual([0, "~D♯4 ~D4 ".repeat(4).trim()]);
});

const hold =
  (...strings) =>
  (p) =>
    strings.forEach((string, i) => p.down(1 + i, string, 5));
const pluck =
  (...strings) =>
  (p) =>
    strings.forEach((string) => p.down(9, string, STRUM));

const wait = (ms) => (p) => p.wait(ms);

/** When the vibrato of a finger that starts to rock now is first heard. */
async function vibratoStartMs(steps) {
  const p = await onD4("two");
  for (const step of steps) step(p);
  return FRAME_MS * (1 + follow(p, along(p, wave(6, 5))).vibrato.findIndex(Boolean));
}

test.each([
  ["plucked with one more string", [hold(2), pluck(2, 3)]],
  ["over strings left ringing", [pluck(6, 5, 4), (p) => p.down(0, 3, 7), pluck(3)]],
  ["beside two more held strings", [hold(2, 1), pluck(3)]],
  ["over a barre", [hold(BARRE), pluck(3)]],
  ["raked across muted strings", [(p) => p.down(1, 4, 0), pluck(6, 5, 4, 3)]],
  ["picked 400 ms after its chord", [hold(2, 1), pluck(3, 2, 1), wait(400), pluck(3)]],
])("a note %s gets vibrato from its second turn", async (_, steps) => {
  expect(await vibratoStartMs(steps)).toBe(184);
});

test.each([
  ["held", [hold(2, 1), pluck(3, 2, 1)]],
  ["open", [pluck(3, 2, 1)]],
])("a note strummed with two %s strings gets none for 500 ms", async (_, steps) => {
  expect(await vibratoStartMs(steps)).toBe(504);
});

test("an open string gets none", async () => {
  const p = await player();
  p.down(0, 3, 0);
  follow(p, (seconds) => p.move(0, 3, 0, 0, wave(6, 5)(seconds)));
  expect(p.heard()).toBe("G3");
});

test("every retune changes the pitch, and none follows the lift", async () => {
  const p = await onD4();
  follow(p, along(p, wave(5, 4.2)));
  const sent = p.engine.calls.splice(0).map(({ options }) => options);
  expect(sent.length).toBeGreaterThan(50);
  expect(sent.filter((options, i) => isEqual(options, sent[i - 1]))).toEqual([]);
  p.up(0);
  p.down(0, 3, 5);
  expect([p.ringing(), p.heard()]).toEqual(["C4", "C4"]);
});
