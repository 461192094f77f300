import assert from "node:assert/strict";
import { test } from "node:test";
import { promisify } from "node:util";
import { sumBy } from "es-toolkit";
import { SampleBank } from "@/audio/samples/sampleBank";
import { SOUNDS } from "@/lib/instrument/sounds";
import { assertWithin } from "../support/assertWithin";
import { loadBundledSample, perform } from "../support/phone-engine/perform";
import { between, peak } from "../support/signal";

// Taken now, in real time: while rendering, timers follow the audio clock.
const sleep = promisify(setTimeout);

const OPEN_STRINGS = [28, 33, 40, 45, 50, 55, 59, 64, 76, 88];
const TEST_SECONDS = 0.2;

for (const sound of SOUNDS) {
  test(`the widest ${sound} neck keeps 30 MB decoded at most, after Test has played every sound`, async (t) => {
    const [decoded, loads] = [[], []];
    async function load(...args) {
      const buffer = await loadBundledSample(...args);
      decoded.push(new WeakRef(buffer));
      return buffer;
    }
    const samples = new SampleBank((...args) => {
      const loading = load(...args);
      loads.push(loading.then(() => {}));
      return loading;
    });
    const tests = SOUNDS.flatMap((tested) => OPEN_STRINGS.map((midi) => ({ tested, midi })));
    const seconds = tests.length * TEST_SECONDS + 0.2;
    let megabytes;
    const { left } = await perform({ seconds, sound, samples }, (engine, at) => {
      tests.forEach(({ tested, midi }, i) => {
        at(i * TEST_SECONDS, async () => {
          engine.noteOn(0, midi, { sound: tested });
          await Promise.all(loads);
          await sleep(2);
        });
        at(i * TEST_SECONDS + 0.05, () => engine.player.mute(0));
      });
      at(seconds - 0.01, async () => {
        await sleep(100);
        gc();
        megabytes = sumBy(decoded, (buffer) => 4 * (buffer.deref()?.length ?? 0)) / 1e6;
      });
    });
    tests.forEach((_, i) => {
      assert.ok(peak(between(left, 48000, i * TEST_SECONDS, i * TEST_SECONDS + 0.05)) > 0.1);
    });
    assertWithin(t, "MB", megabytes, 10, 30);
  });
}
