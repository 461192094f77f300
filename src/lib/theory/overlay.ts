import { CHORDS } from "./chords";
import type { NoteSet } from "./noteSet";
import { pitchClass } from "./pitch";
import { SCALES } from "./scales";
import { nameOf, pitchName, type Spelling, spellDegrees } from "./spelling";

export const OVERLAY_MODES = ["off", "scale", "chord"] as const;
export type OverlayMode = (typeof OVERLAY_MODES)[number];

export const OVERLAY_LABELS = ["notes", "degrees"] as const;
export type OverlayLabels = (typeof OVERLAY_LABELS)[number];

export const NOTE_SETS: Record<OverlayMode, NoteSet[]> = { off: [], scale: SCALES, chord: CHORDS };

export interface OverlayTone {
  spelling: Spelling;
  labels: Record<OverlayLabels, string>;
  isRoot: boolean;
}

/** A scale or chord on a root. */
export interface Overlay {
  mode: Exclude<OverlayMode, "off">;
  type: NoteSet;
  rootName: string;
  /** By pitch class. */
  tones: Map<number, OverlayTone>;
}

/** Null when the mode is off, or has no type of that id. */
export function findOverlay(
  mode: OverlayMode,
  root: number,
  typeId: string | null,
): Overlay | null {
  const type = NOTE_SETS[mode].find(({ id }) => id === typeId);
  if (mode === "off" || !type) return null;
  const spellings = spellDegrees(root, type.degrees, mode === "chord" || type.degrees.length === 7);
  const tones = type.degrees.map(({ label, semitones }, i): [number, OverlayTone] => [
    pitchClass(root + semitones),
    {
      spelling: spellings[i],
      labels: { notes: nameOf(spellings[i]), degrees: label },
      isRoot: semitones === 0,
    },
  ]);
  return { mode, type, rootName: nameOf(spellings[0]), tones: new Map(tones) };
}

export const toneOf = (overlay: Overlay | null, midi: number): OverlayTone | undefined =>
  overlay?.tones.get(pitchClass(midi));

/** Such as "B♭3": spelled as its dot is, or with sharps if it has none. */
export const spellPitch = (overlay: Overlay | null, midi: number): string =>
  pitchName(midi, toneOf(overlay, midi)?.spelling);
