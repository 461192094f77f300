import { guitar } from "@/lib/instrument/__tests__/support";
import { PRESETS } from "@/lib/instrument/presets";
import {
  GUITAR_SHAPES,
  notesOf,
  placesFor,
  UKULELE_SHAPES,
} from "../../../../tests/support/chordShapes";
import { BARRE, player, STRUM } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const twoHands = (instrument) => player(instrument, "two");
function pluck(p, string) {
  p.down(9, string, STRUM);
  p.up(9);
}
function strum(p) {
  p.down(9, p.geometry.instrument.stringCount, STRUM);
  p.wait(30);
  p.move(9, 1, STRUM);
  p.up(9);
  p.wait(50);
}

async function strummed(shape) {
  const p = await twoHands();
  placesFor(shape, guitar()).forEach((place, id) => p.down(id, ...place));
  strum(p);
  p.wait(300);
  p.heard();
  return p;
}

describe.each([
  ["a guitar", guitar(), GUITAR_SHAPES],
  ["a left-handed guitar", guitar({ leftHanded: true }), GUITAR_SHAPES],
  ["a guitar with a capo", guitar({ capo: 3 }), GUITAR_SHAPES],
  ["the ukulele", PRESETS.find(({ id }) => id === "ukulele"), UKULELE_SHAPES],
])("on %s", (_, instrument, shapes) => {
  test.each(Object.entries(shapes))(
    "%s (%s) is silent, then strums as written",
    async (_name, shape) => {
      const p = await twoHands(instrument);
      placesFor(shape, instrument).forEach((place, id) => p.down(id, ...place));
      expect(p.heard()).toBe("");
      strum(p);
      expect(p.notes().map(({ midi }) => midi)).toEqual(notesOf(shape, instrument).filter(Boolean));
    },
  );
});

test("D and F take four fingers, and sound their chart's notes", async () => {
  for (const [places, notes] of [
    [
      [
        [5, 0],
        [3, 2],
        [2, 3],
        [1, 2],
      ],
      "D3 A3 D4 F♯4",
    ],
    [
      [
        [BARRE, 1],
        [5, 3],
        [4, 3],
        [3, 2],
      ],
      "F2 C3 F3 A3 C4 F4",
    ],
  ]) {
    const p = await twoHands();
    places.forEach((place, id) => p.down(id, ...place));
    strum(p);
    expect(p.heard()).toBe(notes);
  }
});

test("a finger lands and slides silently at rest, and hammers on while the string rings", async () => {
  const p = await twoHands();
  p.down(0, 3, 4);
  p.move(0, 3, 5);
  expect([p.heard(), p.rules.held.cells]).toEqual(["", [{ stringIndex: 3, fret: 5 }]]);
  pluck(p, 3);
  p.down(1, 3, 7);
  p.down(2, 3, 2);
  expect([p.heard(), p.ringing()]).toEqual(["C4 ~D4", "D4"]);
});

test.each([
  [59, "C4 ~D4", "D4"],
  [60, "C4", ""],
])("a finger that lands %i ms after a lift gives %s", async (gapMs, heard, ringing) => {
  const p = await twoHands();
  p.down(0, 3, 5);
  pluck(p, 3);
  p.up(0);
  p.wait(gapMs);
  p.down(0, 3, 7);
  expect([p.heard(), p.ringing()]).toEqual([heard, ringing]);
});

test("a lift just before a reset releases no later note", async () => {
  const p = await twoHands();
  p.down(0, 3, 5);
  pluck(p, 3);
  p.up(0);
  p.rules.reset();
  p.engine.noteOn(3, 55);
  expect(p.ringing(500)).toBe("G3");
});

describe("a string that was plucked open, and hammered at fret 2", () => {
  test.each([
    ["rings on open after the lift", () => {}, "~G3", "G3"],
    [
      "can be trilled",
      (p) => {
        p.up(0);
        p.wait(80);
        p.down(0, 3, 2);
      },
      "~G3 ~A3 ~G3",
      "G3",
    ],
    [
      "pulls off fret by fret",
      (p) => {
        p.down(1, 3, 4);
        p.up(1);
        p.wait(30);
      },
      "~B3 ~A3 ~G3",
      "G3",
    ],
    ["is released after a slide", (p) => p.move(0, 3, 4), "~B3", ""],
    ["is released after a bend", (p) => p.move(0, 3, 2, 1.5), "~A3+200", ""],
    ["is released after another pluck", (p) => pluck(p, 3), "A3", ""],
    ["is released by a cancel", (p) => p.cancel(0), "", ""],
  ])("%s", async (_, meanwhile, heard, ringing) => {
    const p = await twoHands();
    pluck(p, 3);
    p.down(0, 3, 2);
    expect(p.heard()).toBe("G3 ~A3");
    meanwhile(p);
    p.up(0);
    expect([p.ringing(), p.heard()]).toEqual([ringing, heard]);
  });
});

test("Em stays in tune when a finger rolls 16 points within its cell", async () => {
  const p = await strummed(GUITAR_SHAPES.Em);
  p.move(0, 5, 2, 16 / p.geometry.rowHeight);
  expect([p.heard(), p.ringing()]).toEqual(["", "E2 B2 E3 G3 B3 E4"]);
});

test.each([
  ["C", 3, 2, "C3 E3 G3 C4 E4"],
  ["F", 0, BARRE, "F2 C3 F3 A3 C4 F4"],
])("%s rings on when its fret 1 finger drifts over the nut", async (name, id, string, notes) => {
  const p = await strummed(GUITAR_SHAPES[name]);
  for (const points of [7, 60]) p.move(id, string, 1, 0, -p.geometry.fretWidth / 2 - points);
  expect([p.heard(), p.ringing()]).toEqual(["", notes]);
});

describe.each([{}, { leftHanded: true }, { capo: 2 }])("with %j, string 5's mute", (setup) => {
  test.each([
    ["3 points outside its column", 0, -3, [0, 1]],
    ["20 points outside it", 0, -20, []],
    ["1 point into the next fret", 1, 1, []],
  ])("landing %s", async (_, edge, points, muted) => {
    const p = await twoHands(guitar(setup));
    const { capo = 0, leftHanded } = setup;
    const x = p.geometry.edgeX(capo + edge) + (leftHanded ? -points : points);
    p.rules.down({ id: 0, x, y: p.geometry.cellRect({ stringIndex: 1, fret: 0 }).y + 20 }, 0);
    strum(p);
    expect([p.rules.held.mutedStrings, p.notes().length]).toEqual([muted, 6 - muted.length]);
  });
});

test.each([0, 2])("with capo %i, all of the word Mute stops every string", async (capo) => {
  const p = await twoHands(guitar({ capo }));
  const { x, y, width, height } = p.geometry.rulerRect(capo);
  for (const down of [0, height / 2, height - 1]) {
    strum(p);
    p.rules.down({ id: 0, x: x + width / 2, y: y + down }, 0);
    expect([p.ringing(100), p.rules.held.mutedStrings.length]).toEqual(["", 6]);
    p.rules.reset();
  }
});

test("a mute may land just off the board, and holds wherever it drifts", async () => {
  const p = await twoHands();
  p.down(0, 6, 0, -0.7);
  p.move(0, 6, 2, -2);
  expect(p.rules.held).toMatchObject({ cells: [], mutedStrings: [0] });
});

test("a mute damps its string and those below within 0.1 s, and lifting it plucks nothing", async () => {
  const p = await twoHands();
  strum(p);
  p.heard();
  p.down(0, 4, 0);
  expect([p.ringing(100), p.rules.held.mutedStrings]).toEqual(["G3 B3 E4", [0, 1, 2]]);
  p.move(0, 1, 0);
  expect(p.ringing(100)).toBe("");
  p.down(1, 2, 3);
  strum(p);
  p.up(0);
  expect([p.heard(), p.rules.held.mutedStrings]).toEqual(["", []]);
  pluck(p, 2);
  expect(p.heard()).toBe("D4");
});

test("of two mutes, the one still held counts", async () => {
  const p = await twoHands();
  p.down(0, 6, 0);
  p.down(1, 3, 0);
  p.up(1);
  strum(p);
  expect(p.heard()).toBe("A2 D3 G3 B3 E4");
});

test("a barre slides legato, even when its finger drifts onto the board, and its lift releases", async () => {
  const p = await twoHands();
  p.down(0, BARRE, 3);
  p.down(1, 3, 7);
  strum(p);
  p.heard();
  p.move(0, 1, 5);
  expect([p.heard(), p.rules.held.barreFrets]).toEqual(["~A2 ~D3 ~G3 ~E4 ~A4", [5]]);
  p.up(1);
  p.wait(30);
  expect(p.heard()).toBe("~C4");
  p.up(0);
  expect([p.ringing(), p.heard()]).toEqual(["", ""]);
});

test.each([
  ["in One hand", guitar(), "one", 3, "E4"],
  ["behind the capo", guitar({ capo: 2 }), "two", 1, "F♯4"],
])("a fret's number does nothing %s", async (_, instrument, hands, fret, open) => {
  const p = await player(instrument, hands);
  p.down(0, BARRE, fret);
  pluck(p, 1);
  expect([p.heard(), p.rules.held.barreFrets]).toEqual([open, []]);
});

test("two fingers sliding up the whole neck steal nothing from the other strings", async () => {
  const p = await twoHands(guitar({ fretCount: 13 }));
  p.down(0, 1, 1);
  p.down(1, 2, 1);
  strum(p);
  for (let fret = 2; fret <= 13; fret++) {
    p.move(0, 1, fret);
    p.move(1, 2, fret);
    p.wait(12);
  }
  expect([p.ringing(), p.engine.stealOrder]).toEqual(["E2 A2 D3 G3 C5 F5", []]);
});
