import { range } from "es-toolkit";
import { scaled } from "../../../../../tests/support/loose-hand/motions";
import { centreOf } from "../../neckGeometry";
import { check, frettedOnly, heardSince, pluckedOnly, settlesOn } from "./ear";
import { anyBend, anyCell, bending, fretsOf, oneOf, pause, play } from "./moves";

/** Plays a cell and slides up to five frets, to the middle three fifths of the last. */
function slide(hand, climb, then) {
  const { geometry, between } = hand;
  const first = anyCell(hand);
  const near = fretsOf(hand).filter(
    (fret) => fret !== first.fret && Math.abs(fret - first.fret) <= 5,
  );
  const last = { ...first, fret: oneOf(hand, near) };
  const finger = play(hand, first);
  pause(hand);
  const aim = centreOf(geometry.cellRect(last)).x + between(-0.3, 0.3) * geometry.fretWidth;
  hand.reach([finger], scaled({ x: 1, y: climb }, aim - hand.placeOf(finger).x));
  then(finger, last);
  pluckedOnly(hand, [first]);
  const [low, high] = [first.fret, last.fret].sort((a, b) => a - b);
  frettedOnly(
    hand,
    range(low, high + 1).map((fret) => ({ ...first, fret })),
  );
}

export const SLIDES = {
  "Slide, then a bend": (hand) =>
    slide(hand, Math.tan(hand.anyLean()) / 10, (finger, cell) => {
      pause(hand);
      const { bendTo, release } = bending(hand, cell, finger);
      bendTo(anyBend(hand));
      release();
    }),

  "Climbing slide": (hand) =>
    slide(hand, Math.tan(hand.anyLean()), (_, cell) => {
      settlesOn(hand, cell, 0, "the last note");
      check(
        heardSince(hand, cell, 0).every(({ bend }) => bend % 100 === 0),
        "a bend on the way",
      );
    }),
};
