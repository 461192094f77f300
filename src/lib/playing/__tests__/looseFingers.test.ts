import { clamp, countBy, range } from "es-toolkit";
import { guitar } from "@/lib/instrument/__tests__/support";
import { seededRandom } from "../../../../scripts/samples/random";
import { GUITAR_SHAPES, notesOf, placesFor } from "../../../../tests/support/chordShapes";
import { LooseHand } from "../../../../tests/support/loose-hand/looseHand";
import { NeckGeometry } from "../neckGeometry";
import { LICKS, Miss, oneOf } from "./licks";
import { areaOf, SIZE, STRUM } from "../../../../tests/support/fingers";

/** Naming a seed also prints the rates. */
const { LICK_SEED, LICK_RUNS = 400 } = process.env;
/** The necks of two small phones, a notched one, a large one and a tablet. */
const SIZES = [
  { width: 552, height: 248 },
  { width: 651, height: 303 },
  SIZE,
  { width: 899, height: 340 },
  { width: 1164, height: 748 },
];

function anyHand(seed) {
  const random = seededRandom(`${LICK_SEED ?? "licks"} ${seed}`);
  const between = (low, high) => low + (high - low) * random();
  const any = (...choices) => oneOf({ between }, choices);
  const instrument = guitar({
    leftHanded: any(false, true),
    capo: any(0, 0, 2, 5),
    fretCount: any(12, 13),
  });
  const geometry = new NeckGeometry(instrument, any(...SIZES));
  return new LooseHand(geometry, any("one", "two"), any(60, 120), between);
}

function missIn(lick, hand) {
  try {
    lick(hand);
    return [];
  } catch (error) {
    if (!(error instanceof Miss)) throw error;
    return [`${error.message} at ${hand.geometry.size.width}`];
  }
}

test.each(Object.keys(LICKS))("loose fingers get 98 %% right: %s", (name) => {
  const runs = Number(LICK_RUNS);
  const misses = range(runs).flatMap((run) => missIn(LICKS[name], anyHand(`${name} ${run}`)));
  const percent = 100 - (100 * misses.length) / runs;
  if (LICK_SEED) {
    process.stdout.write(
      `${percent.toFixed(1)} % ${name} ${JSON.stringify(countBy(misses, String))}\n`,
    );
  }
  expect(percent).toBeGreaterThanOrEqual(98);
});

test("a chord whose fingers stay in their cells is exactly in tune, however they roll and rock", () => {
  for (const run of range(300)) {
    const hand = anyHand(`chord ${run}`);
    const { geometry, rules, between } = hand;
    const { instrument } = geometry;
    const open = ["020000", "022000", "320003"];
    const shape = oneOf(
      hand,
      hand.hands === "one" ? open : [...open, ...Object.values(GUITAR_SHAPES)],
    );
    const wander = (start, from, size) => {
      const [reach, hz] = [between(0, 1) ** 2 * size, between(0.3, 10)];
      return (ms) => clamp(start + reach * Math.sin((Math.PI * hz * ms) / 500), from, from + size);
    };
    const fingers = placesFor(shape, instrument).map((place, i) => {
      const area = areaOf(geometry, place);
      const start = hand.anywhereIn(area);
      const [x, y] = [wander(start.x, area.x, area.width), wander(start.y, area.y, area.height)];
      return () => ({ id: 100 + i, x: x(hand.nowMs), y: y(hand.nowMs) });
    });
    for (const touch of fingers) rules.down(touch(), 0);
    for (const string of range(1, 7)) hand.lift(hand.land(areaOf(geometry, [string, STRUM])));
    while (hand.nowMs < 800) {
      for (const touch of fingers) rules.move(touch(), hand.nowMs);
      hand.wait(1);
    }
    const heard = hand.frames.map(({ ringing }) =>
      range(6)
        .map((index) => ringing.get(index))
        .map((pitch) => pitch && (pitch.note + pitch.vibrato) / 100)
        .join(),
    );
    expect([...new Set(heard)]).toEqual([notesOf(shape, instrument).join()]);
  }
});
