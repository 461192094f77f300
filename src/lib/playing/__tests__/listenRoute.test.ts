import { memoize, range, uniq } from "es-toolkit";
import { Note } from "tonal";
import { ALL_OVERLAYS, guitar, PRESETS_AND_RANDOM } from "@/lib/instrument/__tests__/support";
import { overlayDots } from "@/lib/instrument/dots";
import { cellsOfPitch, cellTag } from "@/lib/instrument/instrument";
import { PRESETS } from "@/lib/instrument/presets";
import { findOverlay } from "@/lib/theory/overlay";
import { listenRoute } from "../listenRoute";

const [BALALAIKA, UKULELE] = PRESETS.slice(-2);
const WITH_CAPO = PRESETS.flatMap((preset) => [2, 7].map((capo) => ({ ...preset, capo })));

const routeOf = (neck, ...overlay) => listenRoute(neck, findOverlay(...overlay));
const names = (...setup) =>
  routeOf(...setup)
    .map(({ midi }) => Note.fromMidiSharps(midi))
    .join(" ");
const cells = (neck, ...overlay) =>
  routeOf(neck, ...overlay)
    .map(({ cell }) => cellTag(neck, cell))
    .join(" ");

const ascending = (midis) => uniq(midis).sort((a, b) => a - b);
const steps = (route) => route.slice(1).map((to, i) => [route[i], to]);
const sameSet = (a, b) => String(uniq(a).sort()) === String(uniq(b).sort());

const hasFiveInARow = (route) =>
  /(\d)\1{4}/.test(route.map(({ cell }) => cell.stringIndex).join(""));

const stringsLowToHigh = ({ tuning }) => range(tuning.length).sort((a, b) => tuning[a] - tuning[b]);
const reaches = ({ tuning, capo, fretCount }, string, midi) =>
  midi >= tuning[string] + capo && midi <= tuning[string] + fretCount;

/** Whether any fingering with the same start, which never goes back a string, avoids five in a row. */
function fourInARowSuffices(neck, route) {
  const strings = stringsLowToHigh(neck);
  const search = (at, string, inARow) =>
    inARow <= 4 &&
    (at === route.length - 1 ||
      strings
        .slice(route[at + 1].midi < route[at].midi ? 0 : strings.indexOf(string))
        .filter((next) => reaches(neck, next, route[at + 1].midi))
        .some((next) => search(at + 1, next, next === string ? inARow + 1 : 1)));
  return search(0, route[0].cell.stringIndex, 1);
}

/** The names of the rules that the route breaks. */
function brokenRules(neck, litBy, { root, overlay }) {
  const route = listenRoute(neck, overlay);
  const matching = ascending(
    neck.tuning.flatMap((open) => range(open + neck.capo, open + neck.fretCount + 1)),
  ).filter((midi) => overlay.type.intervals.some((step) => (midi - root - step) % 12 === 0));
  if (matching.length === 0) return route.length === 0 ? [] : ["is empty"];

  const midis = route.map(({ midi }) => midi);
  const isRoot = (midi) => (midi - root) % 12 === 0;
  const lowestRoot = matching.find(isRoot);
  const oneRun = !lowestRoot || (isRoot(matching[0]) && isRoot(matching.at(-1)));
  const strings = stringsLowToHigh(neck);
  const rank = ({ cell }) => strings.indexOf(cell.stringIndex);
  const tags = (some) => some.map((cell) => cellTag(neck, cell));
  const rules = {
    "starts on the lowest root": midis[0] === (lowestRoot ?? matching[0]),
    "ends on a root": midis.at(-1) === (oneRun ? matching.at(-1) : lowestRoot),
    "plays every matching pitch": sameSet(midis, matching),
    "repeats only the root": midis.length === matching.length + (oneRun ? 0 : 1),
    "falls at most once":
      steps(route).filter(([from, to]) => to.midi <= from.midi).length === (oneRun ? 0 : 1),
    "lights every dot": sameSet(
      tags(midis.flatMap((midi) => litBy(midi))),
      tags(overlayDots(neck, overlay).map(({ cell }) => cell)),
    ),
    "plays each pitch on a cell that has it": route.every(
      ({ cell, midi }) =>
        reaches(neck, cell.stringIndex, midi) && neck.tuning[cell.stringIndex] + cell.fret === midi,
    ),
    "starts on the lowest string that it can":
      route[0].cell.stringIndex === strings.find((string) => reaches(neck, string, midis[0])),
    "goes back a string only at the fall": steps(route).every(
      ([from, to]) => to.midi < from.midi || rank(to) >= rank(from),
    ),
    "has five in a row only where it must":
      !hasFiveInARow(route) || !fourInARowSuffices(neck, route),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}

test.each([...PRESETS_AND_RANDOM, ...WITH_CAPO])(
  "every scale and chord goes once round $tuning with $fretCount frets and capo $capo",
  (neck) => {
    const litBy = memoize((midi) => cellsOfPitch(neck, midi));
    const faults = ALL_OVERLAYS.flatMap(({ root, overlay }) =>
      brokenRules(neck, litBy, { root, overlay }).map(
        (rule) => `${overlay.rootName} ${overlay.type.name} ${overlay.mode}: ${rule}`,
      ),
    );
    expect(faults).toEqual([]);
  },
);

describe("on Standard guitar", () => {
  test("A minor pentatonic is the fifth-fret box, the top of string 1, then E2, G2 and A2", () => {
    expect(cells(guitar(), "scale", 9, "pentatonic")).toBe(
      "6-5 6-8 5-5 5-7 4-5 4-7 3-5 3-7 2-5 2-8 1-5 1-8 1-10 1-12 6-0 6-3 6-5",
    );
  });

  test("C major stays in seventh position, and comes home in first", () => {
    expect(cells(guitar(), "scale", 0, "major")).toBe(
      "6-8 6-10 5-7 5-8 5-10 4-7 4-9 4-10 3-7 3-9 3-10 2-8 2-10 1-7 1-8 1-10 1-12 6-0 6-1 6-3 5-0 5-2 5-3",
    );
  });

  test("the E chord is its open shape, and needs no second run", () => {
    expect(cells(guitar(), "chord", 4, "major")).toBe("6-0 6-4 5-2 4-2 3-1 2-0 1-0 1-4 1-7 1-12");
  });

  test("with a capo, the open shapes move up with it", () => {
    expect(cells(guitar({ capo: 2 }), "scale", 6, "pentatonic")).toMatch(
      /^6-2 6-5 5-2 5-4 4-2 4-4 3-2 3-4 /,
    );
  });

  // A diminished chord's tritone can lie wholly on string 1.
  test.each([
    ["scale", 4],
    ["chord", 6],
  ])("no %s skips a string, or steps more than %i frets", (mode, widest) => {
    const moves = ALL_OVERLAYS.filter(({ overlay }) => overlay.mode === mode)
      .flatMap(({ overlay }) => steps(listenRoute(guitar(), overlay)))
      .filter(([from, to]) => to.midi > from.midi)
      .map(([{ cell: from }, { cell: to }]) => [
        to.stringIndex - from.stringIndex,
        Math.abs(to.fret - from.fret),
      ]);
    expect(ascending(moves.map(([strings]) => strings))).toEqual([0, 1]);
    expect(ascending(moves.map(([, frets]) => frets)).at(-1)).toBe(widest);
  });

  test("only a run of more than 24 notes puts five in a row on one of the six strings", () => {
    const scales = ALL_OVERLAYS.filter(({ overlay }) => overlay.mode === "scale");
    const crowded = scales
      .map(({ overlay }) => [overlay, listenRoute(guitar(), overlay)])
      .filter(([, route]) => hasFiveInARow(route))
      .map(([{ rootName, type }, route]) => `${rootName} ${type.name}, ${route.length} notes`);
    process.stdout.write(
      `More than four notes in a row on one string: ${crowded.length} of ${scales.length} routes\n`,
    );
    expect(crowded).toEqual(["E diminished, 25 notes", "E Algerian, 25 notes"]);
  });
});

test("a balalaika's C major runs from C to C, though its neck runs from E to A", () => {
  expect(names(BALALAIKA, "scale", 0, "major")).toBe("C5 D5 E5 F5 G5 A5 E4 F4 G4 A4 B4 C5");
});

test("a ukulele starts on its lowest string, which is not its fourth", () => {
  expect(cells(UKULELE, "scale", 7, "major")).toMatch(/^3-7 3-9 2-7 2-8 2-10 1-7 1-9 1-10 1-12 /);
});

test.each([
  ["no root plays what it has", 0, "E2 F2"],
  ["its only root at the top starts there", 6, "F#2 F2 F#2"],
  ["its only root at the bottom returns there", 4, "E2 F#2 E2"],
])("a neck with %s", (_, root, expected) => {
  const neck = guitar({ tuning: [40], stringCount: 1, fretCount: 2 });
  expect(names(neck, "scale", root, "major")).toBe(expected);
});

test("a lone root is played once, and no match gives no route", () => {
  const neck = guitar({ tuning: [40], stringCount: 1, fretCount: 2 });
  expect(names(neck, "chord", 4, "major")).toBe("E2");
  expect(names(neck, "chord", 7, "major")).toBe("");
});
