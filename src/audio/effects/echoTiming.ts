import { FADE_SECONDS } from "./fader";

/** The length of a delay, in echo times. */
export type Span = 1 | 2;

/**
 * Starts the echo afresh at a new time, or after it was off. A delay's time can change only in
 * silence, and what it holds must not be heard: a phone plays that out at the old time, while a
 * browser replays it at the new one.
 */
export class EchoTiming {
  seconds = 0;
  /** Whether the first delay takes new sound. */
  isRecording = false;
  /** When the last of the old sound entered the delays. */
  private silentFrom = -Infinity;
  private readonly cleanAt: Record<Span, number> = { 1: -Infinity, 2: -Infinity };

  /** `wantedSeconds` is undefined while the echo is off. */
  update(wantedSeconds: number | undefined, now: number): void {
    if (this.isRecording && wantedSeconds !== this.seconds) {
      this.isRecording = false;
      this.silentFrom = now + FADE_SECONDS;
    } else if (!this.isRecording && wantedSeconds !== undefined && now >= this.silentFrom) {
      const longer = Math.max(this.seconds, wantedSeconds);
      for (const span of [1, 2] as const) {
        this.cleanAt[span] = Math.max(this.cleanAt[span], this.silentFrom + span * longer);
      }
      this.seconds = wantedSeconds;
      this.isRecording = true;
    }
  }

  /** Whether what leaves a delay of this length may be heard and fed on. */
  isPlaying(span: Span, now: number): boolean {
    return this.isRecording && now >= this.cleanAt[span];
  }
}
