import { install } from "@sinonjs/fake-timers";
import { addon } from "./addon";

export const BLOCK_FRAMES = 128;

/** Runs an action between two blocks, as a touch would. */
export type At = (seconds: number, action: () => unknown) => void;

export interface Recording {
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

/**
 * Renders the running context as the phone's driver would. `arrange` opens the context and plans
 * the actions. `setTimeout` follows the audio clock meanwhile, since rendering outruns real time.
 */
export async function render(
  seconds: number,
  sampleRate: number,
  arrange: (at: At) => unknown,
): Promise<Recording> {
  const blockAt = (time: number): number => Math.ceil((time * sampleRate) / BLOCK_FRAMES - 1e-9);
  const blocks = blockAt(seconds);
  // Filling maps the pages now; otherwise the growing recording would read as a leak.
  const left = new Float32Array(blocks * BLOCK_FRAMES).fill(0);
  const right = new Float32Array(blocks * BLOCK_FRAMES).fill(0);
  const blockMs = new Float32Array(blocks);
  const actions = new Map<number, (() => unknown)[]>();

  const delivery = setInterval(addon.drain, 1);
  const clock = install({ toFake: ["setTimeout", "clearTimeout"] });
  try {
    await arrange((time, action) => {
      actions.set(blockAt(time), [...(actions.get(blockAt(time)) ?? []), action]);
    });
    for (let block = 0; block <= blocks; block++) {
      for (const action of actions.get(block) ?? []) await action();
      if (block === blocks) break;
      addon.pull(left.buffer, right.buffer, blockMs.buffer, block, 1);
      addon.drain();
      clock.tick((BLOCK_FRAMES / sampleRate) * 1000);
    }
  } finally {
    clock.uninstall();
    clearInterval(delivery);
  }
  // A closed context keeps its threads until it is collected.
  gc?.();
  await new Promise((resolve) => setImmediate(resolve));
  return { left, right, sampleRate };
}
