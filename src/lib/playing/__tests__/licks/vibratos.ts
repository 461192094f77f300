import { mean, range } from "es-toolkit";
import { MM, scaled, swing } from "../../../../../tests/support/loose-hand/motions";
import { check, heardSince, settlesOn, staysWithin } from "./ear";
import { anyBend, bending, oneOf, onOneCell, pause } from "./moves";

/**
 * Rocks unevenly round where the finger is, or with a `side`, to that side of it and back.
 * Returns when each swing ended.
 */
export function rock(hand, finger, { isAcross, side }) {
  const { between } = hand;
  const angle = hand.anyLean() + (isAcross ? Math.PI / 2 : 0);
  const reach = (side ?? oneOf(hand, [1, -1])) * between(0.9, 1.5) * MM;
  const swingMs = 500 / between(4, 8);
  const turnsMs = [];
  const count = side ? 10 : 11;
  let [place, afterMs] = [0, 0];
  for (const turn of range(count)) {
    const aim = reach * ((turn % 2 ? -1 : 1) * between(0.88, 1.12) + (side ? 1 : 0));
    const [next, ms] = [turn === count - 1 ? 0 : aim, swingMs * between(0.92, 1.08)];
    const by = scaled({ x: Math.cos(angle), y: Math.sin(angle) }, next - place);
    hand.begin(finger, swing(by, ms), afterMs);
    [place, afterMs] = [next, afterMs + ms];
    turnsMs.push(hand.nowMs + afterMs);
  }
  hand.wait(afterMs);
  return turnsMs;
}

/** The vibrato's cents in each frame of its second, third and fourth cycle. */
const cyclesOf = (hand, cell, turnsMs) =>
  [2, 4, 6].map((turn) =>
    heardSince(hand, cell, turnsMs[turn])
      .filter(({ ms }) => ms <= turnsMs[turn + 2])
      .map(({ vibrato }) => vibrato),
  );

export function wobbles(hand, cell, turnsMs) {
  for (const cycle of cyclesOf(hand, cell, turnsMs)) {
    const width = Math.max(...cycle) - Math.min(...cycle);
    check(width >= 20 && width <= 60, "its width");
  }
}

/** Listens from the very first swing, before the rules can know that it is one. */
function rockAcross(hand, finger, cell, cents, sides) {
  const fromMs = hand.nowMs;
  const turnsMs = rock(hand, finger, { isAcross: true, side: oneOf(hand, [undefined, ...sides]) });
  const heard = heardSince(hand, cell, fromMs);
  check(staysWithin(heard, cents, 60), "its note");
  check(cents > 0 || heard.every(({ bend }) => bend <= 20), "a bend");
  wobbles(hand, cell, turnsMs);
  settlesOn(hand, cell, cents, "its end");
}

/** Listens closely, once it is under way. */
function rockEvenly(hand, finger, cell, cents, way) {
  const turnsMs = rock(hand, finger, way);
  check(
    heardSince(hand, cell, turnsMs[2] + 100).every(({ bend }) => Math.abs(bend - cents) <= 3),
    "the note under it",
  );
  wobbles(hand, cell, turnsMs);
  const cycles = cyclesOf(hand, cell, turnsMs);
  for (const cycle of cycles) {
    const signs = cycle.filter(Boolean).map(Math.sign);
    check(signs.filter((sign, i) => sign === -signs[i - 1]).length === 2, "its rate");
  }
  check(Math.abs(mean(cycles.flat())) <= 3, "its middle");
  settlesOn(hand, cell, cents, "its end");
}

const onBend = (cents) =>
  onOneCell((hand, finger, cell) => {
    const { pushTo, wayBack, release } = bending(hand, cell, finger);
    pushTo(cents);
    pause(hand);
    rockAcross(hand, finger, cell, cents, [wayBack]);
    release();
  });

export const VIBRATOS = {
  "Vibrato on a whole bend": onBend(200),
  "Vibrato on a half bend": onBend(100),

  "Vibrato across the string on a plain note": onOneCell((hand, finger, cell) =>
    rockAcross(hand, finger, cell, 0, [1, -1]),
  ),

  "Even vibrato along the string": onOneCell((hand, finger, cell) =>
    rockEvenly(hand, finger, cell, 0, {}),
  ),

  "Even vibrato across the string": onOneCell((hand, finger, cell) =>
    rockEvenly(hand, finger, cell, 0, { isAcross: true, side: oneOf(hand, [undefined, 1, -1]) }),
  ),

  "Even vibrato on a held bend": onOneCell((hand, finger, cell) => {
    const cents = anyBend(hand);
    const { bendTo, wayBack, release } = bending(hand, cell, finger);
    bendTo(cents);
    const ways = [{}, { isAcross: true }, { isAcross: true, side: wayBack }];
    rockEvenly(hand, finger, cell, cents, oneOf(hand, ways));
    release();
  }),
};
