import fc from "fast-check";
import { findOverlay, NOTE_SETS } from "@/lib/theory/overlay";
import { PRESETS, STANDARD_GUITAR } from "../presets";

export const guitar = (changes = {}) => ({ ...STANDARD_GUITAR, ...changes });

export const anyInstrument = fc
  .record({
    tuning: fc.array(fc.integer({ min: 28, max: 88 }), { minLength: 1, maxLength: 6 }),
    fretCount: fc.integer({ min: 2, max: 13 }),
    capo: fc.oneof(fc.constant(0), fc.nat(12)),
    leftHanded: fc.boolean(),
  })
  .map((neck) =>
    guitar({ ...neck, stringCount: neck.tuning.length, capo: neck.capo % neck.fretCount }),
  );

export const PRESETS_AND_RANDOM = [
  ...PRESETS,
  ...fc.sample(anyInstrument, { seed: 24, numRuns: 20 }),
];

export const ALL_OVERLAYS = ["scale", "chord"].flatMap((mode) =>
  NOTE_SETS[mode].flatMap(({ id }) =>
    Array.from({ length: 12 }, (_, root) => ({ root, overlay: findOverlay(mode, root, id) })),
  ),
);
