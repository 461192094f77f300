import { type Overlay, type OverlayTone, toneOf } from "@/lib/theory/overlay";
import { type CellNote, type Neck, playableNotes } from "./instrument";

export type Dot = CellNote & OverlayTone;

export const overlayDots = (neck: Neck, overlay: Overlay | null): Dot[] =>
  playableNotes(neck).flatMap((note) => {
    const tone = toneOf(overlay, note.midi);
    return tone ? [{ ...note, ...tone }] : [];
  });
