import type { Sound } from "../../../src/lib/instrument/sounds";
import reference from "./reference.json";

/** Figures of one recorded note. `reference.json` holds their definitions and credits. */
export interface ReferenceNote {
  midi: number;
  attackMs: number;
  /** At 20, 100, 500 and 1500 ms; null after the recording's end. */
  centroidHz: (number | null)[];
  pluckNoiseDb: number;
  thumpDb: number;
  /** [window][band]; a row is null after the recording's end. */
  bandsDb: (number[] | null)[];
}

export interface ReferenceGuitar {
  bodyResonances: { hz: number; db: number; t60: number }[];
  notes: ReferenceNote[];
}

export const REFERENCE_GUITARS: Record<Sound, ReferenceGuitar> = reference.sounds;
export const WINDOWS_MS: number[][] = reference.windowsMs;
export const BAND_EDGES_HZ: number[] = reference.bandEdgesHz;
export const FLOOR_DB: number = reference.floorDb;
