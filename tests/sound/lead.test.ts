// Vibrato, bends and pull-offs, from the fingers through the playing rules to the phone engine's output.
import { test } from "node:test";
import { inRange, mean, median, range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertAllWithin, assertWithin } from "../support/assertWithin";
import { fingersOn, STRUM } from "../support/fingers";
import { stroke } from "../support/loose-hand/motions";
import { perform } from "../support/phone-engine/perform";
import { sines } from "../support/phone-engine/sines";
import { largestChange, pitchTrack, sinePitchTrack, wobbleOf } from "../support/pitchTrack";
import {
  bandPower,
  between,
  centsOff,
  clickDb,
  decibels,
  peak,
  powerDb,
  rms,
  spectrum,
} from "../support/signal";

const RATE = 48000;
const [G3, A3, D4, E4] = [55, 57, 62, 64].map(frequencyHz);

/** Returns a function that gives a part of the sound. */
async function played(setup, hands, play) {
  const { left } = await perform(setup, (engine, at) =>
    play(
      fingersOn(engine.player, STANDARD_GUITAR, hands, () => engine.now() * 1000),
      at,
    ),
  );
  return (from, to) => between(left, RATE, from, to);
}

/** D4 is pushed in the first 0.2 s, and rocked from 0.5 s until it stops dead at a turn, after 2.5 s. */
const vibrato =
  ({ points, hz, reportHz, push = 0, isAcross }) =>
  (hand, at) => {
    hand.down(0, 3, 7);
    for (const report of range(Math.ceil((2.5 + 0.25 / hz) * reportHz))) {
      const time = report / reportHz;
      const rock = points * Math.sin(2 * Math.PI * hz * Math.max(0, time - 0.5));
      const up = stroke({ x: 0, y: push }, 200)(1000 * time).y + (isAcross ? rock : 0);
      at(time, () => hand.move(0, 3, 7, up / hand.geometry.rowHeight, isAcross ? 0 : rock));
    }
  };

const VIBRATOS = [
  { points: 6, hz: 5, reportHz: 60, note: D4, width: 36 },
  { points: 5, hz: 4, reportHz: 120, isAcross: true, note: D4, width: 30 },
  { points: 12, hz: 8, reportHz: 60, note: D4, width: 60 },
  { points: 10, hz: 6, reportHz: 120, isAcross: true, push: 63, note: E4, width: 60 },
];

for (const sound of SOUNDS) {
  test(`${sound}: vibrato has the finger's rate, lies around its note, and ends on it`, async (t) => {
    for (const { note, width, ...finger } of VIBRATOS) {
      const part = await played({ seconds: 3, sound }, "one", vibrato(finger));
      const track = pitchTrack(part(1, 2), RATE, note);
      const wobble = wobbleOf(track);
      assertWithin(t, "error of rate, Hz", wobble.hz - finger.hz, -0.15, 0.15);
      assertWithin(t, "error of width, cents", wobble.widthCents - width, -3, 3);
      assertWithin(t, "middle, cents", mean(track), -2, 2);
      assertWithin(t, "afterwards, cents", centsOff(part(2.72, 2.9), RATE, note), -3, 3);
    }
  });
}

const clicksIn = (sound) => clickDb(sound, RATE, peak(sound));

test("vibrato's steps make no click and no buzz, even at its start and its end", async (t) => {
  for (const { note, ...finger } of VIBRATOS) {
    const part = await played({ seconds: 3, samples: sines }, "one", vibrato(finger));
    assertWithin(t, "click, dB", clicksIn(part(0, 3)), -120, -50);
    // Smooth vibrato lies within 45 Hz of its note. Steps repeat it at the rate of the reports.
    const heard = spectrum(part(1, 2.4), RATE);
    const outside = bandPower(heard, 20, note - 45) + bandPower(heard, note + 45, 20000);
    const buzz = powerDb(outside / bandPower(heard, 20, 20000));
    assertWithin(t, `buzz at ${finger.reportHz} Hz, dB`, buzz, -120, -36);
  }
});

/** D4 is pushed up by `points` in 250 ms from 0.2 s on, and let down as fast from 1 s on. */
const bendAndRelease = (points, reportHz, firstReportMs) => (hand, at) => {
  hand.down(0, 3, 7);
  const push = stroke({ x: 0, y: points / hand.geometry.rowHeight }, 250);
  for (const report of range(1.3 * reportHz)) {
    const ms = firstReportMs + (1000 * report) / reportHz;
    // A finger that rests is not reported.
    if (!inRange(ms, 200, 467) && !inRange(ms, 1000, 1267)) continue;
    at(ms / 1000, () => hand.move(0, 3, 7, push(ms - 200).y - push(ms - 1000).y));
  }
};

test("a whole bend in 250 ms glides up and down, and comes to rest in tune", async (t) => {
  const BLOCKS_IN_16_MS = 6;
  const [rises, falls, errors] = [[], [], []];
  for (const points of [58, 63, 70]) {
    for (const reportHz of [60, 120]) {
      for (const firstReportMs of range(0, 16, 4)) {
        const fingers = bendAndRelease(points, reportHz, firstReportMs);
        const part = await played({ seconds: 1.8, samples: sines }, "one", fingers);
        rises.push(largestChange(sinePitchTrack(part(0.2, 1), RATE, D4), BLOCKS_IN_16_MS));
        falls.push(largestChange(sinePitchTrack(part(1, 1.8), RATE, D4), BLOCKS_IN_16_MS));
        errors.push(centsOff(part(0.8, 1), RATE, E4), centsOff(part(1.5, 1.8), RATE, D4));
      }
    }
  }
  assertAllWithin(t, "steepest rise in 16 ms, cents", rises, 12, 32);
  assertWithin(t, "median steepest fall in 16 ms, cents", median(falls), 12, 45);
  assertWithin(t, "at worst, cents", Math.max(...falls), 12, 47);
  assertAllWithin(t, "error at rest, cents", errors, -1, 1);
});

const pullOff = (liftAt) => (hand, at) => {
  hand.down(9, 3, STRUM);
  at(0.2, () => hand.down(0, 3, 2));
  at(liftAt, () => hand.up(0));
};
const takeOver = (liftAt) => (hand, at) => {
  hand.down(0, 3, 2);
  hand.down(9, 3, STRUM);
  at(liftAt, () => hand.up(0));
  at(liftAt + 0.05, () => hand.down(0, 3, 7));
};

for (const [name, fingers, note] of [
  ["a pull-off to the open string", pullOff, G3],
  ["a take-over 50 ms after a lift", takeOver, D4],
]) {
  test(`${name} rings on in tune`, async (t) => {
    for (const sound of SOUNDS) {
      const part = await played({ seconds: 1.5, sound }, "two", fingers(0.6));
      assertWithin(t, "before, cents", centsOff(part(0.25, 0.6), RATE, A3), -1, 1);
      assertWithin(t, "after, cents", centsOff(part(1, 1.5), RATE, note), -1, 1);
      assertWithin(t, "level, dB", decibels(rms(part(0.68, 0.73)) / rms(part(0.55, 0.6))), -4, 0.5);
    }
  });

  test(`${name} neither clicks nor dips, at any phase of the wave`, async (t) => {
    const [clicks, dips] = [[], []];
    for (const liftMs of range(500, 530, 3)) {
      const part = await played({ seconds: 0.8, samples: sines }, "two", fingers(liftMs / 1000));
      clicks.push(clicksIn(part(0, 0.8)));
      const peaks = range(400, 780, 5).map((ms) => peak(part(ms / 1000, (ms + 10) / 1000)));
      dips.push(decibels(Math.min(...peaks) / peaks[0]));
    }
    assertWithin(t, "worst click, dB", Math.max(...clicks), -120, -43);
    assertWithin(t, "worst dip, dB", Math.min(...dips), -0.5, 0);
  });
}
