/** How a string is held. */
export interface Fingering {
  /** Counted from the capo. */
  fret: number;
  /** Above the note's own pitch. */
  bendCents: number;
  /** Added to the bend. It is heard, but not read out. */
  vibratoCents?: number;
}

/** The part of the audio engine that the playing rules use. */
export interface Strings {
  now(): number;
  noteOn(
    stringIndex: number,
    midi: number,
    pluck: Fingering & { strength: number; at?: number },
  ): void;
  retune(stringIndex: number, midi: number, fingering: Fingering): void;
  anticipate(stringIndex: number, midi: number, fingering: Fingering): void;
  noteOff(stringIndex: number): void;
  mute(stringIndex: number): void;
  isRinging(stringIndex: number): boolean;
  releaseAll(): void;
}

/** Runs an action after a delay. Returns a function that calls it off. */
export type Later = (action: () => void, delayMs: number) => () => void;
