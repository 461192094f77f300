import { guitar } from "@/lib/instrument/__tests__/support";
import { BARRE, player, STRUM } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Finger 0 rests on D4, at string 3 and fret 7. */
async function resting(restMs = 120, hands = "one") {
  const p = await player(guitar(), hands);
  p.down(0, 3, 7);
  p.wait(restMs);
  p.heard();
  const push = (points, fret = 7, right = 0) =>
    p.move(0, 3, fret, points / p.geometry.rowHeight, right);
  return { ...p, push };
}

test.each([1, -1])(
  "a bend rises to a whole tone, flat at the semitone, and returns (way %i)",
  async (way) => {
    const p = await resting();
    const heard = [9.9, 17.5, 26, 34, 42.5, 50.1, 130, 5].map((points) => {
      p.push(way * points);
      return p.heard();
    });
    expect(heard).toEqual(["", "~D4+50", "~D4+100", "", "~D4+150", "~D4+200", "", "~D4"]);
  },
);

test("the bent string follows the finger", async () => {
  const p = await resting();
  p.push(60);
  expect(p.rules.held.bends).toEqual({ 3: { fret: 7, cents: 200, push: -50 } });
  p.up(0);
  expect([p.rules.held.bends, p.ringing()]).toEqual([{}, ""]);
});

test("a finger that has not rested changes string", async () => {
  const p = await resting(119);
  p.push(50);
  expect(p.heard()).toBe("F♯4");
});

test("a slow drag across the strings plucks each, and bends none", async () => {
  const p = await resting(0);
  for (let points = 3; points < 100; points += 3) {
    p.wait(16);
    p.push(points);
  }
  expect(p.heard()).toBe("F♯4 B4");
});

test("a slide that wanders stays in tune, and can end in a bend", async () => {
  const p = await resting();
  for (const [fret, points] of [
    [8, 8],
    [9, 20],
    [10, 36],
  ]) {
    p.push(points, fret);
    p.wait(40);
    p.push(points + 12, fret);
    p.wait(40);
  }
  expect(p.heard()).toBe("~D♯4 ~E4 ~F4");
  p.wait(100);
  p.push(48 + 30, 10);
  expect(p.heard()).toBe("~F4+100");
});

test("a bend that arcs a little over the fret wire keeps its fret", async () => {
  const p = await resting();
  p.push(55, 7, p.geometry.fretWidth / 2 + 10);
  expect(p.heard()).toBe("~D4+200");
});

test("a third finger ends a bend, and its lift does not bring the bend back", async () => {
  const p = await resting();
  p.down(1, 5, 2);
  p.push(30);
  p.down(2, 6, 2);
  p.push(55);
  p.up(2);
  p.push(56);
  expect(p.heard()).toBe("B2 ~D4+100 F♯2 ~D4");
});

test("a chord under a barre does not bend, and its fingers can still change string", async () => {
  const p = await resting(0, "two");
  p.down(1, BARRE, 5);
  p.down(2, 5, 7);
  p.down(9, 3, STRUM);
  p.wait(300);
  p.push(25);
  expect(p.heard()).toBe("D4");
  p.push(50);
  expect(p.rules.held.cells).toContainEqual({ stringIndex: 4, fret: 7 });
});

test("a string bent at rest is plucked bent, and comes down", async () => {
  const p = await resting(120, "two");
  p.push(55);
  p.down(9, 3, STRUM);
  p.push(0);
  expect(p.heard()).toBe("D4+200 ~D4");
});

test("an open string does not bend, nor does a finger that is not stopping its string", async () => {
  const p = await resting();
  p.down(1, 3, 9);
  p.push(30);
  p.up(0);
  p.down(2, 1, 0);
  p.wait(200);
  p.move(2, 1, 0, -0.6);
  expect([p.heard(), p.rules.held.bends]).toEqual(["E4 E4", {}]);
});
