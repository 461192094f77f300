/**
 * The time constant with which a ringing string's bend follows its fingering. A fret changes at
 * once, and so does a bend that changes with it, as in a hammer-on from a bent note.
 */
export const BEND_GLIDE_MS = 40;

/** How a string is held. */
export interface Fingering {
  fretFromCapo: number;
  /** Above the note's own pitch: where the bend comes to rest if the finger stays. */
  bendCents: number;
  /** Where a moving finger's bend heads first, and for how long. A pluck skips it. */
  passing?: { cents: number; forMs: number };
  /** Added to the bend. It is heard, but not read out. */
  vibratoCents?: number;
}

/** The part of the audio engine that the playing rules use. */
export interface Strings {
  /** Seconds on the audio clock. It never goes back, even when the output reopens. */
  now(): number;
  noteOn(
    stringIndex: number,
    midi: number,
    pluck: Fingering & { strength: number; at?: number },
  ): void;
  /** Moves a ringing string to another pitch, keeping its voice, its age and its level. */
  retune(stringIndex: number, midi: number, fingering?: Partial<Fingering>): void;
  /** Says which note a strum would pluck next on a string, so that it can be made ready. */
  anticipate(stringIndex: number, midi: number, fingering?: Partial<Fingering>): void;
  noteOff(stringIndex: number, at?: number): void;
  /** Damps a string within 0.1 s, even in its release, and drops its queued notes. */
  mute(stringIndex: number): void;
  /** Whether the string was plucked, and has been neither released nor stolen nor died away. */
  isRinging(stringIndex: number): boolean;
  releaseAll(): void;
}

/** Runs an action after a delay. Returns a function that calls it off. */
export type Later = (action: () => void, delayMs: number) => () => void;
