// What is heard of a bend between the finger's moves, on strings that glide as the engine's do.
import { range } from "es-toolkit";
import { guitar } from "@/lib/instrument/__tests__/support";
import { fingersOn, STRUM } from "../../../../tests/support/fingers";
import { HeardStrings } from "../../../../tests/support/loose-hand/heardStrings";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const FRAME_MS = 16;

/** D4 rings. Pushes are in points outside the band, and pitches in cents above D4. */
function ringingD4() {
  const strings = new HeardStrings(Date.now);
  const hand = fingersOn(strings, guitar(), "two", Date.now);
  hand.down(0, 3, 7);
  hand.down(9, 3, STRUM);
  function after(ms) {
    jest.advanceTimersByTime(ms);
    return strings.ringing.get(3).note - 6200;
  }
  const through = (...pushes) =>
    pushes.map((points) => {
      hand.move(0, 3, 7, 0.5 + points / hand.geometry.rowHeight);
      return after(FRAME_MS);
    });
  return { ...hand, strings, after, through };
}

function restingAt(points) {
  const p = ringingD4();
  p.through(points);
  p.after(400);
  p.through(points);
  return p;
}

test.each([
  [14, 100],
  [26, 100],
  [30, 200],
  [40, 200],
])(
  "a finger that stops dead at %i points glides on to %i cents, with no timer",
  (points, cents) => {
    const p = ringingD4();
    const heard = p.through(...range(2, points + 1, 2));
    expect(heard).toEqual(heard.toSorted((a, b) => a - b));
    expect(jest.getTimerCount()).toBe(0);
    expect(Math.abs(p.after(250) - cents)).toBeLessThan(1);
  },
);

test("a finger that moves on its semitone is heard to, and is drawn back into tune", () => {
  const p = restingAt(14);
  expect(p.through(18, 22, 26, 30).at(-1)).toBeGreaterThan(125);
  expect(p.after(250)).toBeCloseTo(100, 0);
});

test.each([
  ["a whole bend", 40, 200],
  ["a half bend, even into the band,", 16, 100],
])("the first swing of a vibrato on %s makes no dip", (_, points, cents) => {
  const heard = restingAt(points).through(...[6, 14, 19, 14, 6, 0].map((back) => points - back));
  expect(Math.min(...heard)).toBeCloseTo(cents, 0);
});

test("a small move back is heard after 100 ms, and one of 21 points at once", () => {
  const [small, large] = [20, 18.9].map((points) => {
    const p = restingAt(40);
    return [...p.through(points), p.after(84), p.after(300)].map(Math.round);
  });
  expect(small).toEqual([200, 200, 100]);
  expect(large).toEqual([167, 108, 100]);
});

test("a string plucked on its way up starts on its note", () => {
  const p = ringingD4();
  p.through(8, 16, 24);
  p.down(9, 3, STRUM);
  expect([p.after(0), p.after(20)]).toEqual([100, 100]);
});

test("neither tremor nor another finger on the string disturbs a settled bend", () => {
  const p = ringingD4();
  p.through(25);
  p.after(400);
  const retune = jest.spyOn(p.strings, "retune");
  p.down(1, 3, 3);
  p.move(1, 3, 4);
  expect(retune).not.toHaveBeenCalled();
  for (const cents of p.through(26, 24, 26.4, 23.6, 25)) expect(cents).toBeCloseTo(100, 1);
});

test("a pull-off to a bent finger lands on its note", () => {
  const p = ringingD4();
  p.through(25);
  p.down(1, 3, 10);
  p.after(200);
  p.up(1);
  expect([p.after(30), p.after(20)]).toEqual([100, 100]);
});
