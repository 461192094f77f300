// The moves that licks are made of. No finger listens, so none puts itself right.
import { range } from "es-toolkit";
import { scaled, scatter } from "../../../../../tests/support/loose-hand/motions";
import { centreOf } from "../../neckGeometry";
import { frettedOnly, pluckedOnly, settlesOn } from "./ear";

export const oneOf = ({ between }, choices) => choices[Math.floor(between(0, choices.length))];
export const pause = (hand) =>
  hand.wait(oneOf(hand, [0, hand.between(0, 400), hand.between(0, 400)]));
export const fretsOf = ({ geometry: { instrument } }) =>
  range(instrument.capo + 1, instrument.fretCount + 1);
export const anyCell = (hand, strings = range(6)) => ({
  stringIndex: oneOf(hand, strings),
  fret: oneOf(hand, fretsOf(hand)),
});
export const anyBend = (hand) => oneOf(hand, [100, 200]);

export function pick(hand, { stringIndex }) {
  const { geometry } = hand;
  hand.lift(hand.land(geometry.cellRect({ stringIndex, fret: geometry.strumColumn })));
}

/** Returns the finger. */
export function play(hand, cell) {
  const finger = hand.land(hand.geometry.cellRect(cell));
  if (hand.hands === "two") pick(hand, cell);
  return finger;
}

/** Makes a lick that starts on any cell. `then` returns the other cells that it has played. */
export const onOneCell = (then) => (hand) => {
  const cell = anyCell(hand);
  const finger = play(hand, cell);
  pause(hand);
  const others = then(hand, finger, cell) ?? [];
  pluckedOnly(hand, [cell, ...others]);
  frettedOnly(hand, [cell, ...others]);
};

/** How far past the edge of its row a player has learnt to push a string. */
const POINTS_PER_SEMITONE = 20;

/** Bends either way. The eye is on the first finger, and any others go as far as it does. */
export function bending(hand, cell, ...fingers) {
  const { geometry } = hand;
  const [landed, way] = [hand.placeOf(fingers[0]), oneOf(hand, [1, -1])];
  const heading = { x: Math.tan(hand.anyLean()), y: way };
  let offString = way * (landed.y - centreOf(geometry.cellRect(cell)).y);

  function pushTo(cents, durationMs) {
    const aim = hand.byEye(geometry.rowHeight / 2 + (POINTS_PER_SEMITONE * cents) / 100);
    hand.reach(fingers, scaled(heading, aim - offString), durationMs);
    offString = aim;
  }
  function letDown(durationMs) {
    const [top, error] = [hand.placeOf(fingers[0]), scatter(hand.between, 1.2)];
    const back = { x: landed.x + error.x - top.x, y: landed.y + error.y - top.y };
    hand.reach(fingers, back, durationMs);
  }
  return {
    wayBack: -way,
    pushTo,
    letDown,
    bendTo(cents) {
      pushTo(cents);
      settlesOn(hand, cell, cents, `the bend to ${cents}`);
    },
    release() {
      letDown();
      settlesOn(hand, cell, 0, "the release");
    },
  };
}
