import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { TAP_STRENGTH } from "@/lib/playing/playedString";

const { tuning } = STANDARD_GUITAR;
/** "Ode to Joy", as [string index, fret]. */
const [C, D, E, F, G] = [
  [4, 1],
  [4, 3],
  [5, 0],
  [5, 1],
  [5, 3],
];
export const MELODY = [E, E, F, G, G, F, E, D, C, C, D, E, E, D, D];

export function tapMelody(engine, at) {
  MELODY.forEach(([string, fret], beat) => {
    at(beat / 2, () =>
      engine.noteOn(string, tuning[string] + fret, { fretFromCapo: fret, strength: TAP_STRENGTH }),
    );
    at(beat / 2 + 0.35, () => engine.noteOff(string));
  });
}
