import { NOTE_SETS, type OverlayMode } from "./overlay";

/** The part of the session that says which type is on show, and which ones to return to. */
export interface OverlayChoice {
  overlayMode: OverlayMode;
  overlayTypeId: string | null;
  lastScaleId: string;
  lastChordId: string;
}

/** The type last shown in a mode. A stored id that names no type gives way to major. */
function lastUsed(choice: OverlayChoice, mode: OverlayMode, storedId: string): string {
  // The type on show comes first: a session may have been stored without the other two.
  const ids = [choice.overlayMode === mode ? choice.overlayTypeId : null, storedId];
  return ids.find((id) => NOTE_SETS[mode].some((type) => type.id === id)) ?? "major";
}

/** Switches to a mode, with the given type or else the one last used there. Off forgets neither. */
export function chooseOverlay(
  current: OverlayChoice,
  mode: OverlayMode,
  typeId?: string,
): OverlayChoice {
  const types = {
    off: null,
    scale: lastUsed(current, "scale", current.lastScaleId),
    chord: lastUsed(current, "chord", current.lastChordId),
    ...(typeId && { [mode]: typeId }),
  };
  return {
    overlayMode: mode,
    overlayTypeId: types[mode],
    lastScaleId: types.scale,
    lastChordId: types.chord,
  };
}
