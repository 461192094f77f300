import { type Span, SPANS } from "./delayLengths";
import { FADE_SECONDS } from "./fader";

/** The sound that the delays held when the echo was switched off, which must not return. */
export class EchoLeftovers {
  private secondsInUse?: number;
  private shutAt = -Infinity;
  private readonly heldUntil: Record<Span, number> = { 1: -Infinity, 2: -Infinity };
  private readonly goneAt = { ...this.heldUntil };

  /** `seconds` is the echo's time, or undefined while it is off. */
  update(seconds: number | undefined, now: number): void {
    const before = this.secondsInUse;
    if (before !== undefined) this.shutAt = now + FADE_SECONDS;
    for (const span of SPANS) {
      // A phone plays out a delay at the time that sound went in with, a browser at the new one.
      const emptyAt = this.shutAt + span * (before ?? seconds ?? 0);
      this.heldUntil[span] = Math.max(this.heldUntil[span], emptyAt);
      if (before === undefined) this.goneAt[span] = this.heldUntil[span];
    }
    this.secondsInUse = seconds;
  }

  haveLeft(span: Span, now: number): boolean {
    return now >= this.goneAt[span];
  }
}
