// What a player means to do, and what should be heard. A lick throws a Miss if it is not.
import { isEqual, mean, range } from "es-toolkit";
import { centreOf } from "../neckGeometry";
import {
  MM,
  MOST_LEAN,
  scaled,
  scatter,
  swing,
} from "../../../../tests/support/loose-hand/motions";

export class Miss extends Error {}

function check(isRight, what) {
  if (!isRight) throw new Miss(what);
}

export const oneOf = ({ between }, choices) => choices[Math.floor(between(0, choices.length))];
const anyLean = (hand) => Math.tan(hand.between(-MOST_LEAN, MOST_LEAN));
const pause = (hand) => hand.wait(oneOf(hand, [0, hand.between(0, 400), hand.between(0, 400)]));
const midiOf = ({ geometry }, { stringIndex, fret }) =>
  geometry.instrument.tuning[stringIndex] + fret;
const fretsOf = ({ geometry: { instrument } }) =>
  range(instrument.capo + 1, instrument.fretCount + 1);
const anyCell = (hand, strings = range(6)) => ({
  stringIndex: oneOf(hand, strings),
  fret: oneOf(hand, fretsOf(hand)),
});

const pitchesSince = (hand, { stringIndex }, fromMs) =>
  hand.frames
    .filter(({ ms }) => ms > fromMs)
    .map(({ ms, ringing }) => ({ ms, note: NaN, vibrato: NaN, ...ringing.get(stringIndex) }));

/** In cents above the cell's own note, frame by frame. */
function listen(hand, cell, ms) {
  const fromMs = hand.nowMs;
  hand.wait(ms);
  return pitchesSince(hand, cell, fromMs).map(
    ({ note, vibrato }) => note + vibrato - 100 * midiOf(hand, cell),
  );
}

function settlesOn(hand, cell, cents, what) {
  hand.wait(150);
  check(mean(listen(hand, cell, 150).map((heard) => Math.abs(heard - cents))) <= 3, what);
}

function pluckedOnly(hand, cells) {
  const wanted = cells.map((cell) => ({ stringIndex: cell.stringIndex, midi: midiOf(hand, cell) }));
  check(isEqual(hand.strings.plucks, wanted), "other plucks");
}

function frettedOnly(hand, cells) {
  const wanted = cells.map((cell) => midiOf(hand, cell));
  check(
    [...hand.strings.midis].every((midi) => wanted.includes(midi)),
    "another fret",
  );
}

function play(hand, cell) {
  const { geometry } = hand;
  const finger = hand.land(geometry.cellRect(cell));
  if (hand.hands === "two") {
    hand.lift(hand.land(geometry.cellRect({ ...cell, fret: geometry.strumColumn })));
  }
  return finger;
}

/**
 * By ear, a push aims at the next string as on a guitar, and is put right up to four times. Otherwise
 * it is one bold push, by a row or a finger's width and a bit. Returns the way back, and a release.
 */
function bend(hand, finger, cell, cents, byEar = true) {
  const { geometry, between } = hand;
  const [from, way] = [hand.placeOf(finger), oneOf(hand, [1, -1])];
  const heading = { x: anyLean(hand), y: way };
  const offString = way * (from.y - centreOf(geometry.cellRect(cell)).y);
  const aim = byEar
    ? geometry.rowHeight * Math.sqrt(cents / 200)
    : Math.max(geometry.rowHeight, 12 * MM);
  hand.reach(finger, scaled(heading, aim * between(1, 1.2) - offString));
  for (let tries = byEar ? 4 : 0; tries > 0; tries--) {
    hand.wait(100);
    const flat = cents - mean(listen(hand, cell, 120));
    check(!Number.isNaN(flat), "silence");
    if (Math.abs(flat) < 1) break;
    const mm = Math.sign(flat) * (0.5 + Math.abs(flat) / 70) * between(0.7, 1.3);
    hand.reach(finger, scaled(heading, mm * MM));
  }
  settlesOn(hand, cell, cents, "the bend");
  function release() {
    const [top, error] = [hand.placeOf(finger), scatter(between, 1.2)];
    hand.reach(finger, { x: from.x + error.x - top.x, y: from.y + error.y - top.y });
    settlesOn(hand, cell, 0, "the release");
  }
  return { back: -way, release };
}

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
  hand.reach(finger, scaled({ x: 1, y: climb }, aim - hand.placeOf(finger).x));
  then(finger, last);
  pluckedOnly(hand, [first]);
  const [low, high] = [first.fret, last.fret].sort((a, b) => a - b);
  frettedOnly(
    hand,
    range(low, high + 1).map((fret) => ({ ...first, fret })),
  );
}

/** Rocks unevenly round where the finger is, or with a `side`, to that side of it and back. */
function rock(hand, finger, cell, cents, { isAcross, side }) {
  const { between } = hand;
  const angle = between(-MOST_LEAN, MOST_LEAN) + (isAcross ? Math.PI / 2 : 0);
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

  // A turn shows only once the finger is on its way back.
  const heard = pitchesSince(hand, cell, turnsMs[1] + 0.7 * swingMs);
  check(
    heard.every(({ note }) => note === 100 * midiOf(hand, cell) + cents),
    "the note under it",
  );
  const cycles = heard.filter(({ ms }) => ms > turnsMs[2] && ms <= turnsMs[8]);
  for (const turn of [2, 4, 6]) {
    const cycle = cycles.filter(({ ms }) => ms > turnsMs[turn] && ms <= turnsMs[turn + 2]);
    const wobble = cycle.map(({ vibrato }) => vibrato);
    const width = Math.max(...wobble) - Math.min(...wobble);
    check(width >= 20 && width <= 60, "its width");
    const signs = wobble.filter(Boolean).map(Math.sign);
    check(signs.filter((sign, i) => sign === -signs[i - 1]).length === 2, "its rate");
  }
  check(Math.abs(mean(cycles.map(({ vibrato }) => vibrato))) <= 3, "its middle");
  settlesOn(hand, cell, cents, "its end");
}

const onOneCell = (then) => (hand) => {
  const cell = anyCell(hand);
  const finger = play(hand, cell);
  pause(hand);
  const others = then(hand, finger, cell) ?? [];
  pluckedOnly(hand, [cell, ...others]);
  frettedOnly(hand, [cell, ...others]);
};

const anyBend = (hand) => oneOf(hand, [100, 200]);

export const LICKS = {
  "a bend by ear, and its release": onOneCell((hand, finger, cell) =>
    bend(hand, finger, cell, anyBend(hand)).release(),
  ),

  "a whole tone in one push, and its release": onOneCell((hand, finger, cell) =>
    bend(hand, finger, cell, 200, false).release(),
  ),

  "a slide, then a bend": (hand) =>
    slide(hand, anyLean(hand) / 10, (finger, cell) => {
      pause(hand);
      bend(hand, finger, cell, anyBend(hand)).release();
    }),

  "notes over a held bend": onOneCell((hand, finger, cell) => {
    const { release } = bend(hand, finger, cell, 200);
    const fromMs = hand.nowMs;
    const others = [1, 2].map((step) => anyCell(hand, [(cell.stringIndex + step) % 6]));
    const fingers = others.map((other) => {
      const added = play(hand, other);
      settlesOn(hand, other, 0, "the added note");
      return added;
    });
    for (const added of fingers) hand.lift(added);
    pause(hand);
    const bent = 100 * midiOf(hand, cell) + 200;
    const held = pitchesSince(hand, cell, fromMs);
    check(
      held.every(({ note, vibrato }) => Math.abs(note + vibrato - bent) <= 3),
      "the held bend",
    );
    release();
    return others;
  }),

  "a climbing slide": (hand) =>
    slide(hand, anyLean(hand), (_, cell) => {
      settlesOn(hand, cell, 0, "the last note");
      check(
        pitchesSince(hand, cell, 0).every(({ note }) => note % 100 === 0),
        "a bend on the way",
      );
    }),

  "vibrato along the string": onOneCell((hand, finger, cell) => rock(hand, finger, cell, 0, {})),

  "vibrato across the string": onOneCell((hand, finger, cell) =>
    rock(hand, finger, cell, 0, { isAcross: true, side: oneOf(hand, [undefined, 1, -1]) }),
  ),

  "vibrato on a held bend": onOneCell((hand, finger, cell) => {
    const cents = anyBend(hand);
    const { back, release } = bend(hand, finger, cell, cents);
    const ways = [{}, { isAcross: true }, { isAcross: true, side: back }];
    rock(hand, finger, cell, cents, oneOf(hand, ways));
    release();
  }),

  "a sweep over four to six strings": (hand) => {
    const { geometry, between } = hand;
    // On the smallest phone, four strings span no more than a bold bend does.
    const count = oneOf(hand, geometry.rowHeight < 6 * MM ? [5, 6] : [4, 5, 6]);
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
    const toX = [...ends, from.x + across * anyLean(hand)].sort((a, b) => a - b)[1];
    hand.reach(finger, { x: toX - from.x, y: across });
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
  },
};
