import { range } from "es-toolkit";
import { GUITAR_SHAPES, placesFor } from "../../../../../tests/support/chordShapes";
import { areaOf, STRUM } from "../../../../../tests/support/fingers";
import { normal, stroke, swing } from "../../../../../tests/support/loose-hand/motions";
import { check } from "./ear";
import { oneOf, pause, pick } from "./moves";
import { rock, wobbles } from "./vibratos";

/** Those that need no mute and no barre, and so can be held in One hand. */
const OPEN_SHAPES = ["020000", "022000", "320003", "022100"];
/** The standard deviation, each way, of how far a sloppy finger drifts while its chord rings. */
const DRIFT_POINTS = 7.5;

export const anyShape = (hand) =>
  oneOf(hand, [...OPEN_SHAPES, ...(hand.hands === "two" ? Object.values(GUITAR_SHAPES) : [])]);

const hold = (hand, shape) =>
  placesFor(shape, hand.geometry.instrument).map((place) =>
    hand.land(areaOf(hand.geometry, place)),
  );

/** To and fro over all six strings. */
function strum(hand, strokes, strokeMs) {
  const finger = hand.land(areaOf(hand.geometry, [6, STRUM]));
  for (const count of range(strokes)) {
    const y = (count % 2 ? 5.5 : -5.5) * hand.geometry.rowHeight;
    hand.begin(finger, swing({ x: 0, y }, strokeMs), count * strokeMs);
  }
  hand.wait(strokes * strokeMs);
  hand.lift(finger);
}

const everyPitch = ({ frames }) => frames.flatMap(({ ringing }) => [...ringing.values()]);

export const CHORDS = {
  "Sloppy strummed chord with no false bend": (hand) => {
    const { between } = hand;
    for (const finger of hold(hand, anyShape(hand))) {
      const drift = { x: normal(between, DRIFT_POINTS), y: normal(between, DRIFT_POINTS) };
      hand.begin(finger, stroke(drift, between(300, 1000)));
    }
    strum(hand, 4, 250);
    hand.wait(200);
    check(
      everyPitch(hand).every(({ note }) => note % 100 <= 20),
      "a bend",
    );
  },

  "Shaky sixteenths with no false vibrato": (hand) => {
    // The strumming hand shakes the phone under the other.
    const [strokeMs, points] = [hand.between(100, 150), hand.between(1, 6)];
    for (const finger of hold(hand, anyShape(hand))) {
      hand.begin(finger, (ms) => ({ x: 0, y: points * Math.sin((Math.PI * ms) / strokeMs) }));
    }
    strum(hand, 16, strokeMs);
    check(
      everyPitch(hand).every(({ vibrato }) => vibrato === 0),
      "a vibrato",
    );
  },

  "Vibrato on a melody note over a ringing chord": (hand) => {
    const finger = hold(hand, GUITAR_SHAPES.G).at(-1);
    const cell = { stringIndex: 5, fret: hand.geometry.instrument.capo + 3 };
    strum(hand, 1, 120);
    hand.wait(hand.between(400, 900));
    pick(hand, cell);
    pause(hand);
    wobbles(hand, cell, rock(hand, finger, { isAcross: oneOf(hand, [true, false]) }));
  },
};
