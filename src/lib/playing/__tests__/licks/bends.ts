import { check, heardSince, leewayAt, settlesOn, staysWithin } from "./ear";
import { anyBend, anyCell, bending, onOneCell, pause, play } from "./moves";

const bendThrough = (...notes) =>
  onOneCell((hand, finger, cell) => {
    const { bendTo, release } = bending(hand, cell, finger);
    for (const cents of notes) bendTo(cents);
    release();
  });

export const BENDS = {
  "Whole bend": bendThrough(200),
  "Half bend": bendThrough(100),

  "Half bend on two strings": onOneCell((hand, finger, cell) => {
    const other = { ...cell, stringIndex: cell.stringIndex === 5 ? 4 : cell.stringIndex + 1 };
    bending(hand, cell, finger, play(hand, other)).bendTo(100);
    check(staysWithin(heardSince(hand, other, hand.nowMs - 150), 100, leewayAt(100)), "the other");
    return [other];
  }),

  "Whole bend, released to half": bendThrough(200, 100),

  "Bend that rests within 1 cent": onOneCell((hand, finger, cell) => {
    const cents = anyBend(hand);
    bending(hand, cell, finger).pushTo(cents);
    hand.wait(1000);
    check(staysWithin(heardSince(hand, cell, hand.nowMs - 600), cents, 1), "the held bend");
  }),

  "Notes over a held bend": onOneCell((hand, finger, cell) => {
    const { bendTo, release } = bending(hand, cell, finger);
    bendTo(200);
    const fromMs = hand.nowMs;
    const others = [1, 2].map((step) => anyCell(hand, [(cell.stringIndex + step) % 6]));
    const fingers = others.map((other) => {
      const added = play(hand, other);
      settlesOn(hand, other, 0, "the added note");
      return added;
    });
    for (const added of fingers) hand.lift(added);
    pause(hand);
    check(staysWithin(heardSince(hand, cell, fromMs), 200, 3), "the held bend");
    release();
    return others;
  }),
};

/** The most that a whole bend of 250 ms changes in 16 ms, in cents: on its way up, and down. */
export function steepestOfBend(hand) {
  const cell = anyCell(hand);
  const finger = play(hand, cell);
  hand.wait(200);
  const { pushTo, letDown } = bending(hand, cell, finger);
  return [() => pushTo(200, 250), () => letDown(250)].map((move) => {
    const fromMs = hand.nowMs;
    move();
    hand.wait(300);
    const heard = heardSince(hand, cell, fromMs);
    // Frames come every 8.3 or 16.7 ms, so this is the change in 16.7 ms.
    const changes = heard.map(({ ms, pitch }) =>
      Math.abs((heard.find((next) => next.ms >= ms + 16)?.pitch ?? pitch) - pitch),
    );
    return Math.max(...changes);
  });
}
