import assert from "node:assert/strict";
import { test } from "node:test";
import { inChromium } from "../../support/browser-engine/open";
import { between, difference } from "../../support/signal";
import { clickDb, drag, longestGapMs, RATE } from "../support/effects";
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
      const [gapMs, click] = [longestGapMs(repeats), clickDb(repeats, 0.1)];
      t.diagnostic(`gap ${gapMs.toFixed(0)} ms, click ${click.toFixed(1)} dB`);
      assert.ok(gapMs <= 80);
      assert.ok(click < -58);
    }
  });
});
