import { isEqual, range } from "es-toolkit";
import { centreOf } from "../../neckGeometry";
import { check, midiOf, settlesOn } from "./ear";
import { anyCell, fretsOf, oneOf, pause } from "./moves";

function sweep(hand, count) {
  const { geometry, between } = hand;
  const lowest = oneOf(hand, range(7 - count));
  const strings = range(lowest, lowest + count);
  if (oneOf(hand, [true, false])) strings.reverse();
  const finger = hand.land(geometry.cellRect(anyCell(hand, [strings[0]])));
  pause(hand);
  const from = hand.placeOf(finger);
  const yOf = (stringIndex) => centreOf(geometry.cellRect({ stringIndex, fret: 0 })).y;
  const across = yOf(strings.at(-1)) + between(-0.2, 0.2) * geometry.rowHeight - from.y;
  const ends = [fretsOf(hand)[0], fretsOf(hand).at(-1)].map(
    (fret) => centreOf(geometry.columnsRect(fret)).x,
  );
  // It leans, but not off the frets.
  const toX = [...ends, from.x + across * Math.tan(hand.anyLean())].sort((a, b) => a - b)[1];
  hand.reach([finger], { x: toX - from.x, y: across });
  hand.wait(150);

  const [last] = hand.rules.held.cells;
  check(last?.stringIndex === strings.at(-1), "the last string");
  const { plucks, ringing } = hand.strings;
  if (hand.hands === "two") return check(plucks.length === 0, "other plucks");
  check(
    isEqual(
      plucks.map(({ stringIndex }) => stringIndex),
      strings,
    ),
    "other plucks",
  );
  for (const { stringIndex, midi } of plucks.slice(1)) {
    const x = from.x + ((toX - from.x) * (yOf(stringIndex) - from.y)) / across;
    const fret = midi - midiOf(hand, { stringIndex, fret: 0 });
    check(
      Math.abs(centreOf(geometry.columnsRect(fret)).x - x) < geometry.fretWidth,
      "a fret off its way",
    );
  }
  settlesOn(hand, last, 0, "the last note");
  check(ringing.size === 1, "a string left ringing");
}

export const SWEEPS = {
  "Sweep over four strings": (hand) => sweep(hand, 4),
  "Sweep over five or six strings": (hand) => sweep(hand, oneOf(hand, [5, 6])),
};
