import { test } from "node:test";
import { assertWithin } from "../../support/assertWithin";
import { inChromium } from "../../support/browser-engine/open";
import { between, clickDb, difference, peak } from "../../support/signal";
import { drag, longestGapMs, RATE } from "../support/effects";
import { fromBase64, RECORDING_PAGE } from "../support/recordingPage";

test("in Chromium too the repeats go on through a drag, with no click", async (t) => {
  await inChromium(RECORDING_PAGE, async (page) => {
    const play = async (effects, changes = []) => {
      const steps = [
        { seconds: 0, stringIndex: 0, midi: 42 },
        ...changes.map(([seconds, change]) => ({ seconds, effects: change })),
      ];
      const score = { seconds: 3.5, sampleRate: RATE, sound: "classical", midis: [42] };
      return fromBase64((await page.call("record", { ...score, effects, steps }))[0]);
    };
    const dry = await play({});
    for (const [from, to] of [
      [50, 600],
      [400, 50],
    ]) {
      const heard = await play(
        { echoOn: true, echoTimeMs: from, echoFeedback: 0, echoMix: 100 },
        drag("echoTimeMs", [from, to], { start: 1.2, seconds: 1.2, step: 50 }),
      );
      const repeats = between(difference(heard, dry), RATE, 1.1, 2.6);
      assertWithin(t, "gap, ms", longestGapMs(repeats), 0, 80);
      // Starting in mid-wave would itself click.
      const fadedIn = repeats.map((sample, frame) => sample * Math.min(1, frame / (0.1 * RATE)));
      assertWithin(t, "click, dB", clickDb(fadedIn, RATE, peak(repeats)), -Infinity, -55);
    }
  });
});
