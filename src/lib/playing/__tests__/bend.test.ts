import { onD4, player, STRUM } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Half a row, where the band of a finger in the middle of its cell ends. */
const EDGE = 23.42;

/** Where the bend comes to rest after each push, given in points outside the band. */
const restsAfter = (p, pushes, way = 1) =>
  pushes.map((points) => {
    p.push(way * (EDGE + points));
    p.wait(200);
    return p.engine.activeVoices[0].bendCents;
  });

describe.each([1, -1])("pushed in direction %i", (way) => {
  test("a small push is a curl of 5 cents a point", async () => {
    expect(restsAfter(await onD4(), [0, 4, 8, 12.8, 2, 0], way)).toEqual([0, 20, 40, 64, 10, 0]);
  });

  test("a bend settles on the semitone from 13 points, and on the whole tone from 33", async () => {
    expect(restsAfter(await onD4(), [13.2, 32.8, 33.2, 89], way)).toEqual([100, 100, 200, 200]);
  });

  test("it leaves each note 6 points further back", async () => {
    const rests = restsAfter(await onD4(), [40, 27.2, 26.8, 32.8, 7.2, 6.8, 12.8], way);
    expect(rests).toEqual([200, 200, 100, 100, 100, 34, 64]);
  });

  test("one push that ends past 27 points is taken for a whole tone", async () => {
    expect(restsAfter(await onD4(), [26.8, 0, 27.2], way)).toEqual([100, 0, 200]);
  });
});

test.each([0, 60, 400])("a push of 58 points, %i ms after landing, bends D4 to E4", async (ms) => {
  const p = await onD4();
  p.wait(ms);
  p.push(58);
  expect(p.heard()).toBe("~D4+200");
});

test("a finger that lands at the edge of its row has 14 points of room", async () => {
  const p = await onD4("one", 22);
  for (const points of [36, -23, 40]) p.push(points);
  expect(p.heard()).toBe("~D4+20");
});

test.each([-16, 0, 14])(
  "a finger that lands %i points up finds the notes in the same places",
  async (up) => {
    expect(restsAfter(await onD4("one", up), [13.4, 32.8, 33.2])).toEqual([100, 100, 200]);
  },
);

test("two strings pushed 30 points together are a half bend", async () => {
  const p = await onD4();
  p.down(1, 2, 7);
  for (const points of [10, 20, 30]) {
    p.wait(50);
    p.push(EDGE + points);
    p.move(1, 2, 7, (EDGE + points) / p.geometry.rowHeight);
  }
  expect(p.engine.activeVoices.map(({ bendCents }) => bendCents)).toEqual([100, 100]);
});

test("the bent string follows the finger", async () => {
  const p = await onD4();
  p.push(60);
  expect(p.rules.held.bends).toMatchObject({ 3: { fret: 7, push: expect.closeTo(-60) } });
  p.up(0);
  expect([p.rules.held.bends, p.ringing()]).toEqual([{}, ""]);
});

test("string 1 bends on over the top bar, but is not drawn there", async () => {
  const p = await player();
  p.down(0, 1, 7);
  p.move(0, 1, 7, 2);
  expect(p.heard()).toBe("B4 ~B4+200");
  expect(p.rules.held.bends[5].push).toBeCloseTo(-p.geometry.top - EDGE);
});

test("a bend holds under two more notes, and comes back in tune", async () => {
  const p = await onD4();
  p.push(58);
  p.wait(200);
  p.push(59);
  expect(p.heard()).toMatch(/\+200$/);
  for (const string of [2, 1]) p.down(string, string, 8);
  p.push(57);
  for (const string of [2, 1]) p.up(string);
  p.push(58);
  expect(p.heard()).toBe("G4 C5");
  p.push(0);
  expect(p.heard()).toBe("~D4");
});

test("a bend that leans 22 points over its wire keeps its fret", async () => {
  const p = await player();
  const { fretWidth, rowHeight } = p.geometry;
  const at = (part) => [2, 8, (58 * part) / rowHeight, fretWidth / 2 - 4 + 26 * part];
  p.down(0, ...at(0));
  for (const part of [0.4, 0.7, 1, 0.7, 0.4, 0]) p.move(0, ...at(part));
  expect(p.heard()).toBe("G4 ~G4+100 ~G4+200 ~G4+100 ~G4");
});

test("a slide can bend at once, and comes back in tune", async () => {
  const p = await player();
  p.down(0, 3, 5);
  for (const place of [[6], [7], [7, 58 / p.geometry.rowHeight], [7]]) p.move(0, 3, ...place);
  expect(p.heard()).toBe("C4 ~C♯4 ~D4 ~D4+200 ~D4");
});

test("a slide that ends by the far wire can lean its bend over it", async () => {
  const p = await onD4();
  for (let right = -20; right <= 20; right += 4) p.push(0, 8, right);
  for (let up = 2; up <= 58; up += 2) p.push(up, 8, 20 + 0.45 * up);
  expect(p.heard()).toMatch(/^(~D♯4\S* )+~D♯4\+200$/);
});

test("a slide that climbs a row stays in tune, there and back on its string", async () => {
  const p = await onD4();
  for (let right = 3; right <= 150; right += 3) p.push(0.45 * right, 7, right);
  p.push(0, 10);
  expect(p.heard()).toBe("~D♯4 ~E4 ~F4");
});

test("a finger that lands by a wire must go more than 14 points to slide over it", async () => {
  const p = await player();
  const start = p.geometry.fretWidth / 2 - 1;
  p.down(0, 3, 5, 0, start);
  p.move(0, 3, 5, 0, start + 13.9);
  expect(p.heard()).toBe("C4");
  p.move(0, 3, 5, 0, start + 14.1);
  expect(p.heard()).toBe("~C♯4");
});

test("a string bent at rest is plucked bent, and comes down", async () => {
  const p = await onD4("two");
  p.push(58);
  p.down(9, 3, STRUM);
  p.push(0);
  expect(p.heard()).toBe("D4+200 ~D4");
});

test("a finger that is not stopping its string bends nothing", async () => {
  const p = await onD4();
  p.down(1, 3, 9);
  p.push(58);
  expect([p.heard(), p.rules.held.bends]).toEqual(["E4", {}]);
});

test.each([0, 1])("of two fingers on one fret, finger %i can bend the string", async (id) => {
  const p = await onD4("two");
  p.down(1, 3, 7);
  p.down(9, 3, STRUM);
  p.move(id, 3, 7, 1.5);
  expect([p.heard(), Object.keys(p.rules.held.bends)]).toEqual(["D4 ~D4+200", ["3"]]);
  p.move(id, 3, 7);
  expect(p.heard()).toBe("~D4");
});

describe("a sweep", () => {
  test("lets the string slip back at 90 points, and then changes string by quarter rows", async () => {
    const p = await onD4();
    p.push(-EDGE - 89);
    p.heard();
    p.push(-EDGE - 91);
    expect([p.heard(), p.ringing()]).toEqual(["~D4 A3 E3", "E3"]);
    const heard = [-2.72, -2.78, -2.28, -2.22].map((rows) => {
      p.move(0, 3, 7, rows);
      return p.heard();
    });
    expect(heard).toEqual(["", "B2", "", "E3"]);
  });

  test("plays the cells on its way, however few the moves", async () => {
    const p = await player();
    p.down(0, 6, 3);
    p.move(0, 1, 8);
    expect([p.heard(), p.ringing()]).toEqual(["G2 C♯3 G3 C♯4 F♯4 C5", "C5"]);
  });

  test("starts at once on an open string", async () => {
    const p = await player();
    p.down(0, 3, 0);
    for (const rows of [0.72, 0.78, 4]) p.move(0, 3, 0, rows);
    expect([p.heard(), p.ringing()]).toEqual(["G3 B3 E4", ""]);
  });

  test("ends with the lift, so the same id bends again", async () => {
    const p = await onD4();
    p.up(0, 6, 7);
    p.heard();
    p.down(0, 3, 7);
    p.push(58);
    expect(p.heard()).toBe("D4 ~D4+200");
  });
});
