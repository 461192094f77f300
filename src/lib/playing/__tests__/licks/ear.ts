// What should be heard. Each check throws a Miss if it is not.
import { isEqual } from "es-toolkit";

export class Miss extends Error {}

export function check(isRight, what) {
  if (!isRight) throw new Miss(what);
}

export const midiOf = ({ geometry }, { stringIndex, fret }) =>
  geometry.instrument.tuning[stringIndex] + fret;

/** Frame by frame, in cents above the cell's own note. Silence is NaN. */
export const heardSince = (hand, cell, fromMs) =>
  hand.frames
    .filter(({ ms }) => ms > fromMs)
    .map(({ ms, ringing }) => {
      const { note = NaN, vibrato = NaN } = ringing.get(cell.stringIndex) ?? {};
      const bend = note - 100 * midiOf(hand, cell);
      return { ms, bend, vibrato, pitch: bend + vibrato };
    });

export const staysWithin = (heard, cents, most) =>
  heard.every(({ pitch }) => Math.abs(pitch - cents) <= most);

/** In cents: how far off a bend may be, or else a plain note. */
export const leewayAt = (cents) => (cents === 0 ? 3 : 20);

/** From 150 to 300 ms after the finger's stroke. */
export function settlesOn(hand, cell, cents, what) {
  const fromMs = hand.nowMs + 150;
  hand.wait(300);
  check(staysWithin(heardSince(hand, cell, fromMs), cents, leewayAt(cents)), what);
}

export function pluckedOnly(hand, cells) {
  const wanted = cells.map((cell) => ({ stringIndex: cell.stringIndex, midi: midiOf(hand, cell) }));
  check(isEqual(hand.strings.plucks, wanted), "other plucks");
}

export function frettedOnly(hand, cells) {
  const wanted = cells.map((cell) => midiOf(hand, cell));
  check(
    [...hand.strings.midis].every((midi) => wanted.includes(midi)),
    "another fret",
  );
}
