import { guitar } from "@/lib/instrument/__tests__/support";
import { player, SIZE, STRUM } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("one hand", () => {
  test("a cell sounds and is held on touch-down, and is released on the lift", async () => {
    const p = await player();
    p.down(0, 5, 3);
    expect(p.heard()).toBe("C3");
    expect(p.rules.held.cells).toEqual([{ stringIndex: 1, fret: 3 }]);
    expect(p.ringing()).toBe("C3");
    p.up(0);
    expect([p.ringing(), p.rules.held.cells]).toEqual(["", []]);
  });

  test("with a capo, frets count from it and the cells behind it are silent", async () => {
    const p = await player(guitar({ capo: 2 }));
    [0, 1, 2, 5].forEach((fret) => p.down(fret, 6, fret));
    expect(p.notes().map(({ options }) => options.fretFromCapo)).toEqual([0, 3]);
    p.down(9, 5, STRUM);
    expect(p.heard()).toBe("F♯2 A2 B2");
  });

  test("a slide is legato, and a finger resting on a fret wire does not flutter", async () => {
    const p = await player();
    const wire = p.geometry.fretWidth / 2;
    p.down(0, 3, 5);
    for (const jitter of [-2, 2, -3, 4, 0, 3]) p.move(0, 3, 5, 0, wire + jitter);
    expect(p.heard()).toBe("C4");
    p.move(0, 3, 6);
    for (const jitter of [2, -2, 3, -4]) p.move(0, 3, 5, 0, wire + jitter);
    p.move(0, 3, 7);
    expect(p.heard()).toBe("~C♯4 ~D4");
  });

  test("lifting the sounding finger pulls off to a lower fret after 30 ms", async () => {
    const p = await player();
    p.down(0, 1, 3);
    p.down(1, 1, 5);
    p.up(1);
    p.wait(29);
    expect(p.heard()).toBe("G4 A4");
    p.wait(1);
    expect([p.heard(), p.ringing()]).toEqual(["~G4", "G4"]);
  });

  test("a trill is even, and 250 ms after it a pull-off waits again", async () => {
    const p = await player();
    p.down(0, 1, 3);
    const heardAtLift = [70, 70, 70, 175, 185].map((heldMs) => {
      p.down(1, 1, 5);
      p.wait(heldMs);
      p.heard();
      p.up(1);
      const heard = p.heard();
      p.wait(70);
      return heard;
    });
    expect(heardAtLift).toEqual(["", "~G4", "~G4", "~G4", ""]);
  });

  test("the newest finger stops the string, and its lift passes it back, also upwards", async () => {
    const p = await player();
    p.down(0, 1, 7);
    p.down(1, 1, 5);
    p.up(1);
    p.wait(30);
    p.move(0, 1, 8);
    expect([p.heard(), p.ringing()]).toEqual(["B4 A4 ~B4 ~C5", "C5"]);
  });

  test("a slide along a string that has died away plucks it", async () => {
    const p = await player();
    p.down(0, 1, 5);
    p.wait(4500);
    p.move(0, 1, 6);
    p.move(0, 1, 7);
    expect(p.heard()).toBe("A4 A♯4 ~B4");
  });

  test("fingers that lift together make no pull-off", async () => {
    const p = await player();
    p.down(0, 1, 3);
    p.down(1, 1, 5);
    p.up(1);
    p.wait(20);
    p.up(0);
    expect([p.ringing(), p.heard()]).toEqual(["", "G4 A4"]);
  });

  test("lifting the lower of two fingers makes no note, and a strum sounds the higher", async () => {
    const p = await player();
    p.down(0, 1, 3);
    p.down(1, 1, 5);
    p.heard();
    p.up(0);
    expect([p.ringing(), p.heard()]).toEqual(["A4", ""]);
    p.down(2, 1, STRUM);
    expect(p.heard()).toBe("A4");
  });

  test("a cell under two fingers sounds until both have lifted", async () => {
    const p = await player();
    p.down(0, 1, 3);
    p.down(1, 1, 3);
    p.up(1);
    expect(p.ringing()).toBe("G4");
    p.up(0);
    expect([p.ringing(), p.rules.held.cells]).toEqual(["", []]);
  });

  test("a lick of eight overlapping notes a second sounds exactly its notes", async () => {
    const p = await player();
    const lick = [
      [3, 5],
      [3, 7],
      [2, 5],
      [2, 8],
      [1, 5],
      [1, 8],
      [1, 5],
      [2, 8],
      [2, 5],
      [3, 7],
      [3, 5],
      [4, 7],
    ];
    lick.forEach((place, i) => {
      p.down(i % 2, ...place);
      p.wait(40);
      if (i > 0) p.up((i - 1) % 2);
      p.wait(85);
    });
    expect([p.ringing(), p.heard()]).toEqual(["A3", "C4 D4 E4 G4 A4 C5 A4 G4 E4 D4 C4 A3"]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])("a finger dragged off the board strands nothing (lifting %i, %i)", async (a, b) => {
    const p = await player();
    p.down(0, 4, 2);
    p.down(1, 4, 5);
    for (const place of [
      [4, 6],
      [3, 7],
      [1, 9],
      [1, 9, 3],
    ])
      p.move(1, ...place);
    p.up(a);
    p.up(b);
    expect([p.ringing(), p.rules.held.cells]).toEqual(["", []]);
  });

  test("a finger that slides into the strum zone has left the frets", async () => {
    const p = await player();
    p.down(0, 1, 12);
    p.move(0, 1, STRUM);
    p.move(0, 6, STRUM);
    expect([p.ringing(), p.heard()]).toEqual(["", "E5"]);
  });
});

describe("a finger below string 6", () => {
  const below = (p, column, points) => [6, column, -0.5 - points / p.geometry.rowHeight];

  test.each([
    [5, "A2"],
    [0, "E2"],
    [STRUM, "E2"],
  ])("plays it within 16 points, in column %s", async (column, note) => {
    const p = await player();
    const heard = [16.1, 15.9].map((points, id) => {
      p.down(id, ...below(p, column, points));
      return p.heard();
    });
    expect(heard).toEqual(["", note]);
  });

  test.each([5, 0, STRUM])("plucks once in column %s, however it rolls", async (column) => {
    const p = await player();
    p.down(0, ...below(p, column, 15));
    for (const points of [18, 14, 20, 0, -23]) p.move(0, ...below(p, column, points));
    expect([p.notes().length, p.ringing()]).toEqual([1, column === 5 ? "A2" : "E2"]);
  });
});

describe("strumming", () => {
  test("a tap plucks the highest held fret or the open string, and its lift damps nothing", async () => {
    const p = await player();
    p.down(0, 1, 5);
    for (const string of [1, 2]) {
      p.down(1, string, STRUM);
      p.up(1);
      p.cancel(1);
    }
    expect([p.heard(), p.ringing()]).toEqual(["A4 A4 B3", "A4 B3"]);
    expect(p.rules.held.cells).toEqual([{ stringIndex: 5, fret: 5 }]);
  });

  test("one move from string 6 to string 1, and one back, pluck six notes each, spread in time", async () => {
    const p = await player();
    p.down(0, 6, STRUM);
    p.wait(20);
    p.move(0, 1, STRUM);
    expect(p.notes().map(({ options }) => Math.round(options.at * 1000))).toEqual([
      0, 20, 24, 28, 32, 36,
    ]);
    expect(p.heard()).toBe("E2 A2 D3 G3 B3 E4");
    p.wait(20);
    p.move(0, 6, STRUM);
    expect(p.heard()).toBe("E4 B3 G3 D3 A2 E2");
  });

  test("moves that arrive bunched still sound in order", async () => {
    const p = await player();
    p.down(0, 6, STRUM);
    p.wait(30);
    p.move(0, 3, STRUM);
    p.move(0, 1, STRUM);
    p.wait(100);
    const attacks = p.engine.voiceChanges.filter(({ state }) => state === "attack");
    const byStart = attacks.sort((a, b) => a.startedAt - b.startedAt || b.id - a.id);
    expect(byStart.map(({ stringIndex }) => stringIndex)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test.each([-0.45, 0, 0.45])(
    "the string that a finger lands on (%f rows off) is plucked once",
    async (off) => {
      const p = await player();
      p.down(0, 4, STRUM, off);
      p.move(0, 4, STRUM, off - 0.04);
      for (let rows = off; rows <= 1; rows += 0.05) p.move(0, 4, STRUM, rows);
      expect(p.heard()).toBe("D3 G3");
    },
  );

  test("a stroke can begin and end outside the strings, and drift over the frets", async () => {
    const p = await player();
    p.down(0, 1, STRUM, 0.9);
    p.move(0, 3, 11);
    p.move(0, 6, 9, -2);
    for (const rows of [-1.5, -2, -1.5]) p.move(0, 6, 9, rows);
    expect([p.heard(), p.rules.held.cells]).toEqual(["E4 B3 G3 D3 A2 E2", []]);
  });

  test("going back by a quarter of a row plucks again, and less does not", async () => {
    const p = await player();
    p.down(0, 2, STRUM);
    for (const rows of [0.3, 0.1, 0.3]) p.move(0, 2, STRUM, rows);
    expect(p.heard()).toBe("B3");
    for (const rows of [0, 0.3, 0, 0.3]) p.move(0, 2, STRUM, rows);
    expect(p.heard()).toBe("B3 B3 B3 B3");
  });

  test("faster is louder", async () => {
    const strengths = [];
    for (const msPerString of [48, 16, 8]) {
      const p = await player();
      p.down(0, 6, STRUM);
      p.wait(msPerString);
      p.move(0, 5, STRUM);
      strengths.push(p.notes()[1].options.strength);
    }
    expect(strengths[0]).toBeLessThan(strengths[1]);
    expect(strengths[1]).toBeLessThan(strengths[2]);
    expect(strengths[2]).toBe(1);
  });

  test("however slow a stroke is, it plucks at half strength", async () => {
    const p = await player();
    p.down(0, 6, STRUM);
    for (let rows = 0; rows <= 1; rows += 0.01) {
      p.wait(16);
      p.move(0, 6, STRUM, rows);
    }
    expect(p.notes().map(({ options }) => options.strength)).toEqual([0.8, 0.5]);
  });

  test("a lift counts as a last move", async () => {
    const p = await player();
    p.down(0, 6, STRUM);
    p.wait(30);
    p.up(0, 4, STRUM);
    expect(p.heard()).toBe("E2 A2 D3");
  });

  test("strings struck in the strum zone are counted, and no others", async () => {
    const p = await player();
    p.down(0, 3, 5);
    p.down(1, 1, STRUM, 0.9);
    expect(p.onStrum).toHaveBeenCalledTimes(0);
    p.down(2, 6, STRUM);
    expect(p.onStrum).toHaveBeenCalledTimes(1);
    p.move(2, 4, STRUM);
    expect(p.onStrum).toHaveBeenCalledTimes(3);
  });

  test("a cell plucks at full level, however soon after a strum", async () => {
    const p = await player();
    p.down(0, 6, STRUM);
    p.wait(100);
    p.down(1, 6, 2);
    expect(p.notes().map(({ options }) => options.strength)).toEqual([0.8, 0.8]);
  });

  test.each(["one", "two"])(
    "with %s hand(s), a strummed string passes to the highest finger",
    async (hands) => {
      const p = await player(guitar(), hands);
      p.down(0, 1, 5);
      p.down(1, 1, 7);
      p.heard();
      p.down(2, 1, STRUM);
      p.move(1, 1, 3);
      expect([p.heard(), p.ringing()]).toEqual(["B4 ~A4", "A4"]);
    },
  );

  test("a stroke may start beside the board, but not on the top bar or at the phone's edge", async () => {
    const heard = [
      [SIZE.width + 6, 40],
      [SIZE.width - 20, SIZE.height + 6],
      [SIZE.width - 20, -6],
      [SIZE.width + 40, 40],
    ].map(async ([x, y]) => {
      const p = await player();
      p.rules.down({ id: 0, x, y }, 0);
      p.rules.move({ id: 0, x, y: y < 100 ? SIZE.height : 0 }, 20);
      return p.notes().length;
    });
    expect(await Promise.all(heard)).toEqual([6, 6, 0, 0]);
  });

  test("a finger strums on through a stop of the output, and nothing sounds later", async () => {
    const p = await player();
    p.wait(11_000);
    p.down(0, 6, STRUM);
    p.engine.driver.running = false;
    const strokes = [];
    for (const string of [1, 6, 1]) {
      p.engine.voiceChanges.length = 0;
      p.move(0, string, STRUM);
      await jest.advanceTimersByTimeAsync(250);
      strokes.push(p.engine.voiceChanges.filter(({ state }) => state === "attack").length);
    }
    expect([strokes, p.ringing(5000)]).toEqual([[5, 6, 6], ""]);
  });

  test("strumming G, C and D sounds exactly their notes", async () => {
    const p = await player();
    for (const [shape, lowest, fretted, strummed] of [
      [
        [
          [6, 3],
          [5, 2],
          [1, 3],
        ],
        6,
        "G2 B2 G4",
        "G2 B2 D3 G3 B3 G4",
      ],
      [
        [
          [5, 3],
          [4, 2],
          [2, 1],
        ],
        5,
        "C3 E3 C4",
        "C3 E3 G3 C4 E4",
      ],
      [
        [
          [3, 2],
          [2, 3],
          [1, 2],
        ],
        4,
        "A3 D4 F♯4",
        "D3 A3 D4 F♯4",
      ],
    ]) {
      shape.forEach((place, id) => p.down(id, ...place));
      p.wait(150);
      expect(p.heard()).toBe(fretted);
      p.down(9, lowest, STRUM);
      for (let rows = 0; rows <= lowest; rows += 0.7) {
        p.wait(16);
        p.move(9, lowest, STRUM, rows);
      }
      p.up(9);
      expect(p.ringing()).toContain(strummed);
      shape.forEach((_, id) => p.up(id));
      p.wait(100);
      expect(p.heard()).toBe(strummed);
    }
  });
});

test.each(["one", "two"])(
  "with %s hand(s), a cancel leaves open strings ringing",
  async (hands) => {
    const p = await player(guitar(), hands);
    p.down(0, 5, 2);
    p.down(9, 6, STRUM);
    p.move(9, 3, STRUM);
    p.wait(50);
    p.down(1, 4, 2);
    p.cancel(0);
    expect([p.ringing(), p.rules.held.cells]).toEqual(["E2 G3", []]);
  },
);

test("a cancel leaves nothing held or sounding and makes no pull-off; its ids play again", async () => {
  const p = await player();
  const ids = [0, 1, 2, 3, 4, 5, 6, 7];
  ids.forEach((id) => p.down(id, 1 + (id % 4), 2 + id));
  p.up(7);
  p.heard();
  [...ids, ...ids].forEach((id) => p.cancel(id));
  expect([p.ringing(), p.heard(), p.rules.held.cells]).toEqual(["", "", []]);
  p.down(0, 1, 5);
  expect(p.ringing()).toBe("A4");
});
