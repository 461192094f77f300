import { type NoteSet, noteSet } from "./noteSet";

/** docs/scales.md gives the reason for each choice where sources differ. */
export const SCALES: NoteSet[] = [
  noteSet("major", "major", "1 2 3 4 5 6 7", "Ionian"),
  noteSet("natural-minor", "natural minor", "1 2 ♭3 4 5 ♭6 ♭7", "Aeolian"),
  noteSet("harmonic-minor", "harmonic minor", "1 2 ♭3 4 5 ♭6 7"),
  noteSet("melodic-minor", "melodic minor", "1 2 ♭3 4 5 6 7", "Jazz minor"),
  noteSet("dorian", "Dorian", "1 2 ♭3 4 5 6 ♭7"),
  noteSet("phrygian", "Phrygian", "1 ♭2 ♭3 4 5 ♭6 ♭7"),
  noteSet("lydian", "Lydian", "1 2 3 ♯4 5 6 7"),
  noteSet("mixolydian", "Mixolydian", "1 2 3 4 5 6 ♭7"),
  noteSet("locrian", "Locrian", "1 ♭2 ♭3 4 ♭5 ♭6 ♭7"),
  noteSet("blues", "blues", "1 ♭3 4 ♯4 5 ♭7", "♯4 is the ♭5"),
  noteSet("pentatonic", "minor pentatonic", "1 ♭3 4 5 ♭7"),
  noteSet("diatonic", "diatonic", "1 2 3 4 5 6 7", "Same notes as major"),
  noteSet("hexatonic", "hexatonic", "1 2 3 ♯4 ♯5 ♭7", "Whole tone"),
  noteSet("augmented", "augmented", "1 ♭3 3 5 ♯5 7"),
  noteSet("diminished", "diminished", "1 2 ♭3 4 ♭5 ♭6 6 7", "Whole-half"),
  noteSet("flamenco", "flamenco", "1 ♭2 3 4 5 ♭6 ♭7", "Phrygian dominant"),
  noteSet("algerian", "Algerian", "1 2 ♭3 4 ♯4 5 ♭6 7"),
  noteSet("egyptian", "Egyptian", "1 2 4 5 ♭7", "Suspended pentatonic"),
  noteSet("hindu", "Hindu", "1 2 3 4 5 ♭6 ♭7", "Mixolydian ♭6"),
  noteSet("persian", "Persian", "1 ♭2 3 4 ♭5 ♭6 7"),
  noteSet("chinese", "Chinese", "1 2 3 5 6", "Major pentatonic"),
  noteSet("japanese", "Japanese", "1 ♭2 4 5 ♭6", "Miyako-bushi"),
  noteSet("javanese", "Javanese", "1 ♭2 ♭3 4 5 6 ♭7", "Dorian ♭2"),
  noteSet("balinese", "Balinese", "1 ♭2 ♭3 5 ♭6", "Pelog"),
];
