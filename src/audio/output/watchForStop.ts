import type { AudioOutput } from "../types";

const LOOK_MS = 250;
/** Counted, not timed: after a busy spell, one look can find a clock that is merely out of date. */
const STILL_LOOKS = 6;

/** Calls back when an output stops, or says that it runs while its clock stands still. */
export function watchForStop(output: AudioOutput, onStopped: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function look(lastTime?: number, stillLooks = 0): void {
    const time = output.now();
    const still = time === lastTime ? stillLooks + 1 : 0;
    if (still === STILL_LOOKS || !output.isRunning()) return onStopped();
    timer = setTimeout(() => look(time, still), LOOK_MS);
  }
  timer = setTimeout(() => look(), LOOK_MS);
  return () => clearTimeout(timer);
}
