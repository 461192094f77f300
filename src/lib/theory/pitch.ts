export const OCTAVE = 12;

/** Semitones from C to each of C D E F G A B. */
export const NATURAL_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

export const frequencyHz = (midi: number): number => 440 * 2 ** ((midi - 69) / OCTAVE);

/** 0 for C up to 11 for B, also for negative numbers. */
export const pitchClass = (semitones: number): number => ((semitones % OCTAVE) + OCTAVE) % OCTAVE;

export const octaveOf = (midi: number): number => Math.floor(midi / OCTAVE) - 1;

export const midiOf = (notePitchClass: number, octave: number): number =>
  (octave + 1) * OCTAVE + notePitchClass;
