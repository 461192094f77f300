import { Note } from "tonal";
import { listenRoute } from "../listenRoute";
import { centreOf, NeckGeometry } from "../neckGeometry";
import { overlayDots } from "@/lib/instrument/dots";
import { findOverlay, spellPitch } from "@/lib/theory/overlay";
import { PlayingRules } from "../playingRules";
import { PRESETS } from "@/lib/instrument/presets";
import { ALL_OVERLAYS, guitar, PRESETS_AND_RANDOM } from "@/lib/instrument/__tests__/support";

const keyOf = ({ stringIndex, fret }) => `${stringIndex}:${fret}`;

/** What a finger on the centre of each drawn cell sounds. */
function touchedPitches(instrument) {
  const geometry = new NeckGeometry(instrument, { width: 726, height: 317 });
  const pitches = new Map();
  for (let stringIndex = 0; stringIndex < instrument.stringCount; stringIndex++) {
    for (let fret = 0; fret <= instrument.fretCount; fret++) {
      const noteOn = (string, midi) => pitches.set(keyOf({ stringIndex: string, fret }), midi);
      const point = centreOf(geometry.cellRect({ stringIndex, fret }));
      new PlayingRules(geometry, { noteOn }).down({ id: 0, ...point }, 0);
    }
  }
  return pitches;
}

test.each(PRESETS_AND_RANDOM)(
  "dot, touch, readout and Listen agree on $tuning with $fretCount frets and capo $capo",
  (instrument) => {
    const { tuning, capo, fretCount } = instrument;
    const touched = touchedPitches(instrument);
    const playable = tuning.flatMap((open, stringIndex) =>
      Array.from({ length: fretCount - capo + 1 }, (_, fret) => [
        keyOf({ stringIndex, fret: capo + fret }),
        open + capo + fret,
      ]),
    );
    expect([...touched]).toEqual(playable);

    for (const { root, overlay } of ALL_OVERLAYS) {
      const degreeOf = (midi) => (midi - root) % 12;
      const matching = playable.filter(([, midi]) =>
        overlay.type.intervals.some((interval) => interval % 12 === degreeOf(midi)),
      );
      const dots = overlayDots(instrument, overlay);
      expect(
        dots.map(({ cell, midi, isRoot, labels }) => [keyOf(cell), midi, isRoot, labels.notes]),
      ).toEqual(
        matching.map(([key, midi]) => [
          key,
          midi,
          degreeOf(midi) === 0,
          spellPitch(overlay, midi).slice(0, -1),
        ]),
      );

      const pitches = [...new Set(matching.map(([, midi]) => midi))].sort((a, b) => a - b);
      const lowestRoot = pitches.find((midi) => degreeOf(midi) === 0);
      const from = lowestRoot + 12 <= pitches.at(-1) ? lowestRoot : 0;
      const route = listenRoute(instrument, overlay);
      expect(route.map(({ cell, midi }) => [touched.get(keyOf(cell)), midi])).toEqual(
        pitches.filter((midi) => midi >= from).map((midi) => [midi, midi]),
      );
    }
  },
);

test("ninths and elevenths show, under their own degrees", () => {
  const dots = overlayDots(guitar(), findOverlay("chord", 0, "major-11"));
  const notesOf = (degree) =>
    dots.filter(({ labels }) => labels.degrees === degree).map(({ labels }) => labels.notes);
  expect(new Set(notesOf("9"))).toEqual(new Set(["D"]));
  expect(new Set(notesOf("11"))).toEqual(new Set(["F"]));
});

describe("Listen's route", () => {
  const names = (instrument, ...overlay) =>
    listenRoute(instrument, findOverlay(...overlay))
      .map(({ midi }) => Note.fromMidiSharps(midi))
      .join(" ");

  test("on a guitar, runs from the nut to the top within a hand's reach, and never back a string", () => {
    for (const { overlay } of ALL_OVERLAYS) {
      const cells = listenRoute(guitar(), overlay).map(({ cell }) => cell);
      expect(cells[0].stringIndex).toBeLessThanOrEqual(2);
      expect(cells[0].fret).toBeLessThanOrEqual(5);
      expect(cells.at(-1).fret).toBeGreaterThanOrEqual(8);
      cells.slice(1).forEach((cell, i) => {
        expect([0, 1]).toContain(cell.stringIndex - cells[i].stringIndex);
        expect(Math.abs(cell.fret - cells[i].fret)).toBeLessThanOrEqual(6);
      });
    }
  });

  test("ascends on a re-entrant ukulele and on a balalaika's unison strings", () => {
    const [balalaika, ukulele] = PRESETS.slice(-2);
    expect(names(ukulele, "chord", 0, "major")).toBe("C4 E4 G4 C5 E5 G5");
    expect(names(balalaika, "chord", 9, "minor")).toBe("A4 C5 E5 A5");
  });

  test("starts from the lowest matching note where no octave fits above the root", () => {
    expect(names(PRESETS[3], "chord", 0, "major")).toBe("E4 G4 C5 E5 G5");
  });

  test("is empty when no note matches", () => {
    expect(names(guitar({ tuning: [40], stringCount: 1, fretCount: 2 }), "chord", 7, "major")).toBe(
      "",
    );
  });
});
