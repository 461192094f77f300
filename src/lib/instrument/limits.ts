export interface Limits {
  min: number;
  max: number;
}

export const STRING_LIMITS: Limits = { min: 1, max: 6 };
export const FRET_LIMITS: Limits = { min: 2, max: 13 };
export const OPEN_STRING_MIDI: Limits = { min: 28, max: 88 };
export const PLAYABLE_MIDI: Limits = {
  min: OPEN_STRING_MIDI.min,
  max: OPEN_STRING_MIDI.max + FRET_LIMITS.max,
};
export const NAME_LENGTH: Limits = { min: 1, max: 30 };

export const capoLimits = (fretCount: number): Limits => ({ min: 0, max: fretCount - 1 });

export const EFFECT_LIMITS = {
  fuzzDrive: { min: 0, max: 100 },
  echoTimeMs: { min: 50, max: 1000 },
  echoFeedback: { min: 0, max: 90 },
  echoMix: { min: 0, max: 100 },
  reverbSize: { min: 0, max: 100 },
  reverbMix: { min: 0, max: 100 },
} as const satisfies Record<string, Limits>;
