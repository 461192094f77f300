import type { BaseAudioContext } from "react-native-audio-api";
import { DRAIN_SECONDS } from "./branch";
import type { Moment } from "./fader";

const STEP_MS = 20;

export interface Pacer<Value> {
  apply(value: Value): void;
  /** Goes on with the latest value, for a change that is not in it. */
  wake(): void;
  /** For a context that is closing: phones report it as running until another thread is done. */
  stop(): void;
}

/**
 * Passes the latest value to `update` at a steady pace, however fast the values come, and goes on
 * until all that the last change set off is over. It rests from then on.
 */
export function createPacer<Value>(
  context: BaseAudioContext,
  update: (value: Value, moment: Moment) => void,
): Pacer<Value> {
  let latest: Value;
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let updatedAt: number | undefined;
  let settlesAt: number | undefined;

  function step(): void {
    const { state, currentTime: now } = context;
    // On a clock that stands still, changes would pile up in the parameters' queues.
    if (state === "running" && now !== updatedAt) {
      update(latest, { now, isFirst: updatedAt === undefined });
      settlesAt ??= updatedAt === undefined ? now : now + DRAIN_SECONDS;
      updatedAt = now;
    }
    const isResting = state === "closed" || (updatedAt ?? 0) > (settlesAt ?? Infinity);
    nextStep = isResting ? undefined : setTimeout(step, STEP_MS);
  }

  function wake(): void {
    settlesAt = undefined;
    if (nextStep === undefined) step();
  }

  return {
    apply(value) {
      latest = value;
      wake();
    },
    wake,
    stop: () => clearTimeout(nextStep),
  };
}
