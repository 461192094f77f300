import type { AudioOutput } from "../types";

const LOOK_MS = 250;
/** While the clock stands, so that waiting notes sound as soon as it runs. */
const CLOSE_LOOK_MS = 25;

/**
 * Tells over and over how long an output's clock has stood still. That is counted in looks, not
 * timed: after a busy spell, one look can find a clock that is merely out of date.
 */
export function watchClock(output: AudioOutput, onLook: (stillMs: number) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function lookAgain(lastTime: number, stillMs: number): void {
    const afterMs = stillMs > 0 ? CLOSE_LOOK_MS : LOOK_MS;
    timer = setTimeout(() => {
      const time = output.now();
      const nowStillMs = time === lastTime ? stillMs + afterMs : 0;
      lookAgain(time, nowStillMs);
      onLook(nowStillMs);
    }, afterMs);
  }
  lookAgain(output.now(), 0);
  return () => clearTimeout(timer);
}
