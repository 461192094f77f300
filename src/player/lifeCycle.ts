import { once } from "es-toolkit";
import type { AudioEngine } from "@/audio/types";
import { watchMuting } from "@/audio/output/volume";
import { useLive } from "@/store/live";
import { showNotice } from "@/store/notices";

/** Keeps audio open while the app is in front, and says when it cannot be heard. */
export class LifeCycle {
  private readonly hintMuted = once(() => showNotice("muted"));

  constructor(private readonly engine: AudioEngine) {}

  connect(): () => void {
    return this.engine.onError((error) => useLive.setState({ audioFailed: error !== null }));
  }

  /** Returns a function that stops watching the volume. */
  enterFront(): () => void {
    // iOS tells the true volume only once the session is active.
    const watching = this.engine.start({ patient: true }).then(() => watchMuting(this.hintMuted));
    return () => void watching.then((stopWatching) => stopWatching());
  }

  enterBackground(): void {
    this.engine.releaseAll();
    this.engine.stop();
  }

  /** Resolves to whether notes can sound now. */
  retry(): Promise<boolean> {
    // An output that does not answer is given up for a new one.
    if (!this.engine.isRunning()) this.engine.stop();
    return this.engine.start();
  }
}
