import { minBy, sumBy, uniq, uniqBy } from "es-toolkit";
import type { Degree } from "./noteSet";
import { NATURAL_SEMITONES, OCTAVE, octaveOf, pitchClass } from "./pitch";

export interface Spelling {
  /** 0 for C up to 6 for B. */
  letter: number;
  /** Sharps, or flats if negative. */
  accidentals: number;
}

const LETTERS = "CDEFGAB";
/** E♭, A♭ and B♭ win a tie; C♯ and F♯ win theirs. */
const FLAT_ON_A_TIE = [3, 8, 10];

function withLetter(notePitchClass: number, step: number): Spelling {
  const letter = step % LETTERS.length;
  const half = OCTAVE / 2;
  return {
    letter,
    accidentals: pitchClass(notePitchClass - NATURAL_SEMITONES[letter] + half) - half,
  };
}

export const withSharps = (notePitchClass: number): Spelling =>
  withLetter(
    notePitchClass,
    NATURAL_SEMITONES.findLastIndex((natural) => natural <= notePitchClass),
  );

const withFlats = (notePitchClass: number): Spelling =>
  withLetter(
    notePitchClass,
    NATURAL_SEMITONES.findIndex((natural) => natural >= notePitchClass),
  );

export const nameOf = ({ letter, accidentals }: Spelling): string =>
  LETTERS[letter] + (accidentals < 0 ? "♭" : "♯").repeat(Math.abs(accidentals));

/** The octave follows the letter, so C♭4 sounds B3. */
export const pitchName = (midi: number, spelling = withSharps(pitchClass(midi))): string =>
  nameOf(spelling) + octaveOf(midi - spelling.accidentals);

/** "D", or "C♯/D♭" for a black key. */
export const pianoKeyName = (notePitchClass: number): string =>
  uniq([withSharps, withFlats].map((spell) => nameOf(spell(notePitchClass)))).join("/");

/**
 * Spells each degree from the root name that needs the fewest accidentals.
 * `strict` keeps E♯, B♯, C♭ and F♭, where every degree needs a letter of its own.
 */
export function spellDegrees(root: number, degrees: Degree[], strict: boolean): Spelling[] {
  const rootNames = FLAT_ON_A_TIE.includes(root)
    ? [withFlats, withSharps]
    : [withSharps, withFlats];
  const candidates = rootNames.map((spell) =>
    degrees.map(({ steps, semitones }) => withLetter(root + semitones, spell(root).letter + steps)),
  );
  const simplest = minBy(candidates, (notes) =>
    sumBy(
      uniqBy(notes, (note) => note.letter),
      (note) => Math.abs(note.accidentals),
    ),
  )!;
  return simplest.map((note) => {
    if (strict && Math.abs(note.accidentals) < 2) return note;
    const sounding = pitchClass(NATURAL_SEMITONES[note.letter] + note.accidentals);
    return note.accidentals < 0 ? withFlats(sounding) : withSharps(sounding);
  });
}
