import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { assertWithin } from "../support/assertWithin";
import { between, clickDb, decibels, difference, peak, rms } from "../support/signal";
import { drag, longestGapMs, RATE } from "./support/effects";
import { blip, lowChord, sampled, throughRack } from "./support/rack";

const echo = (echoTimeMs, echoFeedback) => ({
  echoOn: true,
  echoMix: 100,
  echoTimeMs,
  echoFeedback,
});

for (const [from, to] of [
  [50, 1000],
  [1000, 50],
  [350, 500],
]) {
  test(`through a 2 s drag from ${from} to ${to} ms the repeats go on, with no click`, async (t) => {
    const [gapsMs, clicksDb, lossesDb] = [[], [], []];
    for (const step of [10, 25, 50]) {
      for (const feedback of [0, 50, 90]) {
        const { left } = await throughRack(
          { seconds: 5.5, wave: lowChord, effects: echo(from, feedback) },
          drag("echoTimeMs", [from, to], { start: 2, seconds: 2, step }),
        );
        const dry = sampled(lowChord, 5.5);
        const repeats = between(difference(left, dry), RATE, 2, 5.5);
        gapsMs.push(longestGapMs(repeats));
        clicksDb.push(clickDb(left, RATE, peak(left)));
        lossesDb.push(decibels(rms(dry) / rms(repeats)));
      }
    }
    assertWithin(t, "gap, ms", Math.max(...gapsMs), 0, 80);
    assertWithin(t, "click, dB", Math.max(...clicksDb), -Infinity, -53);
    assertWithin(t, "repeats below the note, dB", Math.max(...lossesDb), -Infinity, 4);
  });
}

for (const to of [450, 520, 550]) {
  test(`a nudge from 500 to ${to} ms costs a tail 3 dB at most, wherever it falls`, async (t) => {
    const tail = async (changes) => {
      const { left } = await throughRack(
        { seconds: 4, wave: blip, effects: echo(500, 70) },
        changes,
      );
      return rms(between(left, RATE, 1.8, 4));
    };
    const untouched = await tail([]);
    const lossesDb = [];
    // Just as a repeat passes from one delay to the next.
    for (const seconds of [0.5, 1, 1.5].flatMap((repeat) => range(4).map((i) => repeat + i / 50))) {
      lossesDb.push(decibels(untouched / (await tail([[seconds, { echoTimeMs: to }]]))));
    }
    assertWithin(t, "loss, dB", Math.max(...lossesDb), 0, 3);
  });
}

for (const [from, to] of [
  [50, 1000],
  [1000, 50],
  [400, 410],
]) {
  test(`a note 250 ms after going from ${from} to ${to} ms repeats at the new time`, async () => {
    const play = (echoTimeMs, changes) =>
      throughRack(
        { seconds: 6, wave: (s) => blip(s - 1.25), effects: echo(echoTimeMs, 70) },
        changes,
      );
    const expected = (await play(to, [])).left;
    assert.ok(peak(between(expected, RATE, 1.35, 6)) > 0.1);
    const dragged = drag("echoTimeMs", [from, to], { start: 0.5, seconds: 0.5 });
    for (const changes of [dragged, dragged.slice(-1)]) {
      assert.ok(peak(difference((await play(from, changes)).left, expected)) < 1e-5);
    }
  });
}
