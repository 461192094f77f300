// What each of the four guitars plays in the tests of playing along.
import { range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { holdRoot } from "@/player/holdRoot";
import { playRoute } from "@/player/playRoute";
import { Previews } from "@/player/previews";
import { SONG } from "../../support/chordShapes";
import { perform } from "../../support/phone-engine/perform";
import { decibels, difference, rms } from "../../support/signal";

export const PENTATONIC = findOverlay("scale", 9, "pentatonic");
export const MINOR_7 = findOverlay("chord", 9, "minor-7");

export const listen =
  (overlay, instrument = STANDARD_GUITAR) =>
  (engine) =>
    playRoute(engine, listenRoute(instrument, overlay), {
      ringOn: overlay.mode === "chord",
      onEnd() {},
    });

export const drone = (root) => (engine) => holdRoot(engine, root);

export const tryAt =
  (...times) =>
  (engine, at) => {
    const previews = new Previews(engine);
    for (const time of times) at(time, () => previews.playPowerChord());
  };

/** Two seconds a chord, down and up in turn, with 8 ms between strings. */
export const strumSong =
  (strokes, strengths, { from = 0, tuning = STANDARD_GUITAR.tuning } = {}) =>
  (engine, at) => {
    for (const stroke of range(SONG.length * strokes)) {
      const frets = SONG[Math.floor(stroke / strokes)];
      const strength = strengths[stroke % strengths.length];
      const strings = strokes > 1 && stroke % 2 ? range(5, -1, -1) : range(6);
      strings.forEach((string, order) =>
        at(from + (2 * stroke) / strokes + 0.008 * order, () => {
          const fret = Number(frets[string]);
          if (frets[string] === "x") engine.player.mute(string);
          else engine.noteOn(string, tuning[string] + fret, { fretFromCapo: fret, strength });
        }),
      );
    }
  };

export const together = (setup, ...performers) =>
  perform(setup, (engine, at) => {
    for (const play of performers) play(engine, at);
    return engine.start();
  });

/** What is left of `both` without its parts, in dB of the quietest part. */
export function restDb(both, ...parts) {
  const rest = parts.reduce((sound, { left }) => difference(sound, left), both.left);
  return decibels(rms(rest) / Math.min(...parts.map(({ left }) => rms(left))));
}
