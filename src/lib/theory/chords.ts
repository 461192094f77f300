import { type NoteSet, noteSet } from "./noteSet";

export const CHORDS: NoteSet[] = [
  noteSet("major", "major", "1 3 5"),
  noteSet("major-6", "major 6", "1 3 5 6", "6"),
  noteSet("major-7", "major 7", "1 3 5 7", "maj7"),
  noteSet("dominant-7", "dominant 7", "1 3 5 ♭7", "7"),
  noteSet("major-9", "major 9", "1 3 5 7 9", "maj9"),
  noteSet("dominant-9", "dominant 9", "1 3 5 ♭7 9", "9"),
  noteSet("major-11", "major 11", "1 3 5 7 9 11", "maj11"),
  noteSet("minor", "minor", "1 ♭3 5", "m"),
  noteSet("minor-6", "minor 6", "1 ♭3 5 6", "m6"),
  noteSet("minor-major-7", "minor with major 7", "1 ♭3 5 7", "m(maj7)"),
  noteSet("minor-7", "minor 7", "1 ♭3 5 ♭7", "m7"),
  noteSet("minor-9", "minor 9", "1 ♭3 5 ♭7 9", "m9"),
  noteSet("minor-11", "minor 11", "1 ♭3 5 ♭7 9 11", "m11"),
  noteSet("augmented", "augmented", "1 3 ♯5", "aug"),
  noteSet("augmented-7", "augmented 7", "1 3 ♯5 ♭7", "aug7"),
  noteSet("augmented-9", "augmented 9", "1 3 ♯5 ♭7 9", "aug9"),
  noteSet("diminished", "diminished", "1 ♭3 ♭5", "dim"),
  noteSet("suspended-4", "suspended 4th", "1 4 5", "sus4"),
];
