import type { AudioEngine } from "@/audio/types";
import type { Hands } from "@/lib/instrument/hands";
import type { NeckGeometry, Point } from "@/lib/playing/neckGeometry";
import { PlayingRules, type Touch } from "@/lib/playing/playingRules";
import type { Display } from "./display";
import { suggestTwoHands } from "./hints";
import { later } from "./later";

export type TouchPhase = "down" | "move" | "up" | "cancel";

/** How long a keyboard or a screen reader holds a place. */
const ACTIVATION_MS = 800;
/** Above the id of any real finger. */
const FIRST_ACTIVATION_ID = 100;

/** Plays one neck by touch, in one way of playing. */
export class TouchPlayer {
  private readonly rules: PlayingRules;
  private nextActivationId = FIRST_ACTIVATION_ID;
  /** During the latest event. */
  private hasStrummed = false;

  constructor(
    private readonly engine: AudioEngine,
    private readonly display: Display,
    geometry: NeckGeometry,
    private readonly hands: Hands,
    private readonly onStrum: () => void,
  ) {
    this.rules = new PlayingRules(geometry, engine.player, later, hands, () => {
      this.hasStrummed = true;
    });
  }

  /** Times count only between the events of one finger. */
  handle(phase: TouchPhase, touches: Touch[], timeMs: number): void {
    const { rules, engine } = this;
    this.hasStrummed = false;
    // A finger that was let go, as in the background, must open no audio.
    const isLift = phase === "up" && touches.some((touch) => rules.isDown(touch));
    for (const touch of touches) rules[phase](touch, timeMs);
    // A browser unlocks audio when the first finger lifts.
    if (isLift && !engine.isRunning()) void engine.start();
    // Not left to the engine's timer, which Chromium holds back for 100 ms after a touch.
    engine.report();
    this.display.showHeld(rules.held);
    if (this.hasStrummed) this.onStrum();
    // Only where a strum is likely: on phones each source copies its sample.
    if (this.hasStrummed || (this.hands === "two" && phase === "down")) {
      later(() => rules.anticipateStrum(), 0);
    }
    if (isLift && this.hands === "one" && rules.hasStrummedChord) suggestTwoHands();
  }

  /** Plays a place as a short touch would. */
  activate(point: Point): void {
    const touches = [{ ...point, id: this.nextActivationId++ }];
    this.handle("down", touches, 0);
    later(
      () => this.rules.isDown(touches[0]) && this.handle("up", touches, ACTIVATION_MS),
      ACTIVATION_MS,
    );
  }

  letGo(): void {
    this.rules.reset();
    this.display.showHeld(this.rules.held);
  }
}
