import { clamp, median, range } from "es-toolkit";
import { notesOf, placesFor } from "../../../../tests/support/chordShapes";
import { areaOf, STRUM } from "../../../../tests/support/fingers";
import { centreOf } from "../neckGeometry";
import { anyHand, LICKS, NECKS, steepestOfBends, tryLick } from "./licks";
import { anyShape } from "./licks/chords";

const SEED = "licks";

test("a whole bend of 250 ms changes by at most 32 cents a frame going up, and 45 going down", () => {
  const [up, down] = steepestOfBends("844x390", SEED, 300).map(median);
  expect(up).toBeLessThanOrEqual(32);
  expect(down).toBeLessThanOrEqual(45);
});

test.each([
  ["Whole bend", 99],
  ["Half bend", 94],
  ["Half bend on two strings", 56],
  ["Whole bend, released to half", 91],
  ["Vibrato on a whole bend", 87],
  ["Vibrato on a half bend", 90],
  ["Vibrato across the string on a plain note", 99],
  ["Sloppy strummed chord with no false bend", 98.5],
])("%s: right in %f %% of 1,000 runs on a common phone", (name, percent) => {
  expect(tryLick(name, "844x390", SEED, 1000).percent).toBeGreaterThanOrEqual(percent);
});

/** In per cent, on each of the necks in turn. */
const FLOORS = {
  "Whole bend": [98, 94, 95],
  "Half bend": [94, 94, 85],
  "Half bend on two strings": [56, 56, 56],
  "Whole bend, released to half": [91, 91, 85],
  "Bend that rests within 1 cent": [96, 94, 90],
  "Notes over a held bend": [97, 91, 97],
  "Vibrato on a whole bend": [90, 90, 87],
  "Vibrato on a half bend": [87, 87, 80],
  "Vibrato across the string on a plain note": [99, 95, 99],
  "Even vibrato along the string": [98, 96, 98],
  "Even vibrato across the string": [98, 95, 98],
  "Even vibrato on a held bend": [95, 94, 90],
  "Sloppy strummed chord with no false bend": [98, 97, 100],
  "Shaky sixteenths with no false vibrato": [100, 100, 100],
  "Vibrato on a melody note over a ringing chord": [99, 97, 99],
  "Slide, then a bend": [93, 92, 87],
  "Climbing slide": [96, 94, 96],
  "Sweep over four strings": [99, 68, 99],
  "Sweep over five or six strings": [99, 99, 99],
};

describe.each(Object.keys(NECKS).map((screen, column) => ({ screen, column })))(
  "at $screen",
  ({ screen, column }) => {
    test.each(Object.keys(LICKS))("%s: right as often as its floor in 200 runs", (name) => {
      expect(tryLick(name, screen, SEED, 200).percent).toBeGreaterThanOrEqual(FLOORS[name][column]);
    });
  },
);

test("a strummed chord whose fingers stay in their cells is exactly in tune, however they rock", () => {
  for (const run of range(300)) {
    const hand = anyHand(Object.keys(NECKS)[run % 3], `chord ${run}`);
    const { geometry, rules, between } = hand;
    const { instrument } = geometry;
    const shape = anyShape(hand);
    const wander = (start, from, size) => {
      const [reach, hz] = [between(0, 1) ** 2 * size, between(0.3, 10)];
      return (ms) => clamp(start + reach * Math.sin((Math.PI * hz * ms) / 500), from, from + size);
    };
    const fingers = placesFor(shape, instrument).map((place, i) => {
      const area = areaOf(geometry, place);
      const start = { x: area.x + between(0, area.width), y: area.y + between(0, area.height) };
      const [x, y] = [wander(start.x, area.x, area.width), wander(start.y, area.y, area.height)];
      return () => ({ id: 100 + i, x: x(hand.nowMs), y: y(hand.nowMs) });
    });
    for (const touch of fingers) rules.down(touch(), 0);
    const pickAt = (string) => ({ id: 0, ...centreOf(areaOf(geometry, [string, STRUM])) });
    for (const untilMs of [450, 900]) {
      rules.down(pickAt(6), hand.nowMs);
      rules.up(pickAt(1), hand.nowMs);
      while (hand.nowMs < untilMs) {
        for (const touch of fingers) rules.move(touch(), hand.nowMs);
        hand.wait(1);
      }
    }
    const heard = hand.frames.map(({ ringing }) =>
      range(6)
        .map((index) => ringing.get(index))
        .map((pitch) => pitch && (pitch.note + pitch.vibrato) / 100)
        .join(),
    );
    expect([...new Set(heard)]).toEqual([notesOf(shape, instrument).join()]);
  }
});
