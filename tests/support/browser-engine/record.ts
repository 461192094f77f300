// Runs in the page. Samples leave it as the base64 of their bytes.
import { install } from "@sinonjs/fake-timers";
import { remove } from "es-toolkit";
import { BLOCK_FRAMES } from "@/audio/effects/nodes";
import { createOfflineContext, fetchSample, startEngine } from "./engine";
import { playScore, type Score } from "./score";

const toBase64 = (samples: Float32Array): string =>
  btoa(Array.from(new Uint8Array(samples.buffer), (byte) => String.fromCharCode(byte)).join(""));

/** One of the score's samples, as the browser decodes it. */
export async function decode(score: Score, root: number): Promise<string> {
  const file = await fetchSample(score.sound, root);
  return toBase64((await createOfflineContext(score).decodeAudioData(file)).getChannelData(0));
}

/**
 * Renders left and right as the phone engine's driver does: steps fall between blocks, and
 * `setTimeout` follows the audio clock.
 */
export async function record(score: Score): Promise<string[]> {
  const blockSeconds = BLOCK_FRAMES / score.sampleRate;
  const context = createOfflineContext(score);
  const clock = install({ toFake: ["setTimeout", "clearTimeout"] });
  try {
    const steps: { seconds: number; action: () => unknown }[] = [];
    const engine = await startEngine(context, score);
    playScore(score, engine, (seconds, action) => steps.push({ seconds, action }));
    const playDueSteps = (): void => {
      for (const step of remove(steps, ({ seconds }) => seconds <= engine.now() + 1e-9)) {
        step.action();
      }
    };
    playDueSteps();
    for (let block = 1; block < score.seconds / blockSeconds - 1; block++) {
      // Half a block early, since the time is rounded up to a block.
      void context.suspend((block - 0.5) * blockSeconds).then(async () => {
        clock.tick(blockSeconds * 1000);
        playDueSteps();
        // The engine sets levels in a microtask, which must not race the rendering.
        await Promise.resolve();
        return context.resume();
      });
    }
    const rendered = await context.startRendering();
    return [0, 1].map((channel) => toBase64(rendered.getChannelData(channel)));
  } finally {
    clock.uninstall();
  }
}
