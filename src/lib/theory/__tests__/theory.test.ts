import { ChordType, Interval, Note, ScaleType } from "tonal";
import { CHORDS } from "../chords";
import { findOverlay, spellPitch } from "../overlay";
import { frequencyHz } from "../pitch";
import { SCALES } from "../scales";
import { ALL_OVERLAYS } from "@/lib/instrument/__tests__/support";

const ascii = (name) => name.replace(/♯/g, "#").replace(/♭/g, "b");
const spelled = (mode, root, id) =>
  [...findOverlay(mode, Note.chroma(root), id).tones.values()]
    .map(({ labels }) => labels.notes)
    .join(" ");

test("there are 24 scales and 18 chords", () => {
  expect(new Set(SCALES.map(({ id }) => id)).size).toBe(24);
  expect(new Set(CHORDS.map(({ id }) => id)).size).toBe(18);
});

// tonal's "Chinese" and "Balinese" are other scales; ours are there under their aliases.
const TONAL_SCALE_NAMES = {
  "natural-minor": "aeolian",
  diatonic: "major",
  hexatonic: "whole tone",
  flamenco: "phrygian dominant",
  chinese: "major pentatonic",
  japanese: "kumoijoshi",
  javanese: "dorian b2",
  balinese: "pelog",
};

test.each(SCALES.filter(({ id }) => id !== "algerian"))("$name agrees with tonal", (scale) => {
  const theirs = ScaleType.get(TONAL_SCALE_NAMES[scale.id] ?? scale.name.toLowerCase());
  expect(scale.intervals).toEqual(theirs.intervals.map(Interval.semitones));
});

test("Algerian, which tonal lacks, is harmonic minor with a raised fourth added", () => {
  expect(SCALES.find(({ id }) => id === "algerian").intervals).toEqual([0, 2, 3, 5, 6, 7, 8, 11]);
});

const TONAL_CHORD_SYMBOLS = { "m(maj7)": "mMaj7", aug9: "9#5" };

test.each(CHORDS)("the $name chord agrees with tonal", ({ alias = "M", intervals }) => {
  const theirs = ChordType.get(TONAL_CHORD_SYMBOLS[alias] ?? alias);
  expect(intervals).toEqual(theirs.intervals.map(Interval.semitones));
});

test.each([
  ["scale", "F", "major", "F G A B♭ C D E"],
  ["scale", "C", "natural-minor", "C D E♭ F G A♭ B♭"],
  ["scale", "A", "blues", "A C D D♯ E G"],
  ["scale", "C#", "major", "D♭ E♭ F G♭ A♭ B♭ C"],
  ["scale", "C#", "natural-minor", "C♯ D♯ E F♯ G♯ A B"],
  ["scale", "F#", "major", "F♯ G♯ A♯ B C♯ D♯ E♯"],
  ["scale", "Eb", "natural-minor", "E♭ F G♭ A♭ B♭ C♭ D♭"],
  ["scale", "G#", "blues", "G♯ B C♯ D D♯ F♯"],
  ["scale", "B", "blues", "B D E F F♯ A"],
  ["scale", "G#", "melodic-minor", "A♭ B♭ C♭ D♭ E♭ F G"],
  ["chord", "C", "minor-11", "C E♭ G B♭ D F"],
  ["chord", "E", "augmented", "E G♯ B♯"],
  ["chord", "B", "augmented", "B D♯ G"],
])("the %s on %s, %s, is spelled %s", (mode, root, id, notes) => {
  expect(spelled(mode, root, id)).toBe(notes);
});

test("every name on every root sounds its own pitch, with one accidental at most", () => {
  for (const { overlay } of ALL_OVERLAYS) {
    for (const [pitchClass, { labels }] of overlay.tones) {
      expect(labels.notes).toMatch(/^[A-G][♯♭]?$/);
      expect(Note.midi(ascii(spellPitch(overlay, 48 + pitchClass)))).toBe(48 + pitchClass);
      if (overlay.mode === "scale" && overlay.tones.size !== 7) {
        expect(["E♯", "B♯", "C♭", "F♭"]).not.toContain(labels.notes);
      }
    }
  }
});

test("every note is spelled by its degree, unless that would need two accidentals", () => {
  const strict = ALL_OVERLAYS.filter(
    ({ overlay }) => overlay.mode === "chord" || overlay.tones.size === 7,
  );
  for (const { overlay } of strict) {
    [...overlay.tones.values()].forEach(({ labels }, i) => {
      const { steps, semitones } = overlay.type.degrees[i];
      const interval = ["P", "M", "m", "A", "d"]
        .map((quality) => `${steps + 1}${quality}`)
        .find((name) => Interval.semitones(name) === semitones);
      const exact = Note.transpose(ascii(overlay.rootName), interval);
      expect(ascii(labels.notes)).toBe(exact.length > 2 ? Note.simplify(exact) : exact);
    });
  }
});

test("C♭4 sounds B3, and a note outside the overlay takes a sharp", () => {
  const eFlatMinor = findOverlay("scale", 3, "natural-minor");
  expect(spellPitch(eFlatMinor, 59)).toBe("C♭4");
  expect(spellPitch(findOverlay("scale", 5, "major"), 61)).toBe("C♯4");
  expect(spellPitch(null, 70)).toBe("A♯4");
});

test("frequencies follow equal temperament from A4", () => {
  expect([69, 45, 40].map((midi) => frequencyHz(midi).toFixed(1))).toEqual([
    "440.0",
    "110.0",
    "82.4",
  ]);
});
