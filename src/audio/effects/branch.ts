import type { AudioNode } from "react-native-audio-api";
import { LONGEST_DELAY_SECONDS } from "./delayLengths";
import { FADE_SECONDS } from "./fader";

/** A change can wait this long for the rack's pace, the echo's last dip and its own lead. */
const WAIT_SECONDS = 0.15;
export const DRAIN_SECONDS = WAIT_SECONDS + FADE_SECONDS + LONGEST_DELAY_SECONDS;

/**
 * A part of the graph that is connected only while it is needed. Disconnected it costs nothing,
 * but its delays keep their sound, so it is first given time to run empty.
 */
export class Branch {
  isConnected = false;
  private emptyAt?: number;

  constructor(
    private readonly end: AudioNode,
    private readonly target: AudioNode,
  ) {}

  /** While it is not needed, the owner must let no sound in, or else none of that out later. */
  update(isNeeded: boolean, now: number): void {
    this.emptyAt = isNeeded ? undefined : (this.emptyAt ?? now + DRAIN_SECONDS);
    if (isNeeded && !this.isConnected) {
      this.end.connect(this.target);
      this.isConnected = true;
    } else if (this.isConnected && now >= (this.emptyAt ?? Infinity)) {
      this.end.disconnect(this.target);
      this.isConnected = false;
    }
  }
}
