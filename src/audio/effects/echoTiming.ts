import { FADE_SECONDS } from "./fader";

export interface EchoState {
  seconds: number;
  /** Whether the first delay takes new sound. */
  isRecording: boolean;
  /** Whether what leaves the delays is heard and fed on. */
  isPlaying: boolean;
}

/**
 * Starts the echo afresh at a new time, or after it was off. A delay's time can change only in
 * silence, and what it holds must not be heard: a phone plays that out at the old time, while a
 * browser replays it at the new one.
 */
export class EchoTiming {
  private seconds = 0;
  /** When the last sound entered the delays. Undefined while they record. */
  private silentFrom?: number = -Infinity;
  private cleanAt = -Infinity;

  /** `wantedSeconds` is undefined while the echo is off. */
  update(wantedSeconds: number | undefined, now: number): EchoState {
    if (this.silentFrom === undefined && wantedSeconds !== this.seconds) {
      this.silentFrom = now + FADE_SECONDS;
      this.cleanAt = Math.max(this.cleanAt, this.silentFrom + this.seconds);
    }
    if (this.silentFrom !== undefined && wantedSeconds !== undefined && now >= this.silentFrom) {
      this.seconds = wantedSeconds;
      this.cleanAt = Math.max(this.cleanAt, this.silentFrom + this.seconds);
      this.silentFrom = undefined;
    }
    const isRecording = this.silentFrom === undefined;
    return { seconds: this.seconds, isRecording, isPlaying: isRecording && now >= this.cleanAt };
  }
}
