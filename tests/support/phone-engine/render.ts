import { install } from "@sinonjs/fake-timers";
import { BLOCK_FRAMES } from "@/audio/effects/nodes";
import { addon } from "./addon";

/** Runs an action between two of the driver's pulls, as a touch would. */
export type At = (seconds: number, action: () => unknown) => void;

export interface Recording {
  left: Float32Array;
  right: Float32Array;
  sampleRate: number;
}

/**
 * Renders the running context as the phone's driver would. `arrange` opens the context and plans
 * the actions. `setTimeout` follows the audio clock meanwhile, since rendering outruns real time.
 * The driver takes `pullFrames` at a time; `pull` acts one that comes in the middle of an action.
 */
export async function render(
  seconds: number,
  sampleRate: number,
  arrange: (at: At, pull: () => void) => unknown,
  pullFrames = BLOCK_FRAMES,
): Promise<Recording> {
  const pullAt = (time: number): number => Math.ceil((time * sampleRate) / pullFrames - 1e-9);
  const pulls = pullAt(seconds);
  const blocksPerPull = pullFrames / BLOCK_FRAMES;
  // Filling maps the pages now; otherwise the growing recording would read as a leak.
  const left = new Float32Array(pulls * pullFrames).fill(0);
  const right = new Float32Array(pulls * pullFrames).fill(0);
  const blockMs = new Float32Array(pulls * blocksPerPull);
  const actions = new Map<number, (() => unknown)[]>();
  let pulled = 0;
  const pull = (): void =>
    addon.pull(left.buffer, right.buffer, blockMs.buffer, blocksPerPull * pulled++, blocksPerPull);

  const delivery = setInterval(addon.drain, 1);
  const clock = install({ toFake: ["setTimeout", "clearTimeout"] });
  try {
    await arrange((time, action) => {
      actions.set(pullAt(time), [...(actions.get(pullAt(time)) ?? []), action]);
    }, pull);
    for (let turn = 0; turn <= pulls; turn++) {
      for (const action of actions.get(turn) ?? []) await action();
      if (turn === pulls) break;
      if (pulled === turn) pull();
      addon.drain();
      clock.tick((pullFrames / sampleRate) * 1000);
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
