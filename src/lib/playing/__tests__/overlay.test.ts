import { centreOf, NeckGeometry } from "../neckGeometry";
import { overlayDots } from "@/lib/instrument/dots";
import { findOverlay, spellPitch } from "@/lib/theory/overlay";
import { PlayingRules } from "../playingRules";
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
  "dot, touch and readout agree on $tuning with $fretCount frets and capo $capo",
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
