import type { AudioEngine } from "@/audio/types";
import type { NeckGeometry } from "@/lib/playing/neckGeometry";
import { PlayingRules, type Touch } from "@/lib/playing/playingRules";
import { handStringsTo, useLive } from "@/store/live";
import { onNextFrame } from "./frames";
import { later } from "./later";

export type TouchPhase = "down" | "move" | "up" | "cancel";
export type TouchHandler = (phase: TouchPhase, touches: Touch[], timeMs: number) => void;

/** Plays one neck by touch. */
export class TouchPlayer {
  private readonly rules: PlayingRules;
  private readonly showSoon = onNextFrame(() =>
    useLive.setState({ heldCells: this.rules.heldCells }),
  );

  constructor(
    private readonly engine: AudioEngine,
    geometry: NeckGeometry,
  ) {
    this.rules = new PlayingRules(geometry, engine, later);
  }

  readonly handle: TouchHandler = (phase, touches, timeMs) => {
    if (phase === "down") handStringsTo("player");
    for (const touch of touches) this.rules[phase](touch, timeMs);
    // A browser unlocks audio when the first finger lifts.
    if (phase === "up" && !this.engine.isRunning()) void this.engine.start();
    this.showSoon();
  };

  letGo(): void {
    handStringsTo("player");
    this.rules.reset();
    this.showSoon();
  }
}
