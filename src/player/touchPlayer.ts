import type { AudioEngine } from "@/audio/types";
import type { Hands } from "@/lib/instrument/hands";
import type { Held } from "@/lib/playing/frettingHand";
import type { NeckGeometry, Point } from "@/lib/playing/neckGeometry";
import { PlayingRules, type Touch } from "@/lib/playing/playingRules";
import { handStringsTo } from "@/store/live";
import { showNotice } from "@/store/notices";
import { updateSession, useSaved } from "@/store/saved";
import type { Display } from "./display";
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

  constructor(
    private readonly engine: AudioEngine,
    private readonly display: Display,
    geometry: NeckGeometry,
    private readonly hands: Hands,
  ) {
    this.rules = new PlayingRules(geometry, engine, later, hands);
  }

  /** Times count only between the events of one finger. */
  handle(phase: TouchPhase, touches: Touch[], timeMs: number): void {
    if (phase === "down") handStringsTo("player");
    // A finger that was let go, as in the background, must open no audio.
    const isLift = phase === "up" && touches.some((touch) => this.rules.isDown(touch));
    for (const touch of touches) this.rules[phase](touch, timeMs);
    // A browser unlocks audio when the first finger lifts.
    if (isLift && !this.engine.isRunning()) void this.engine.start();
    this.display.showHeld(this.afterTouches);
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
    handStringsTo("player");
    this.rules.reset();
    this.display.showHeld(() => this.rules.held);
  }

  private readonly afterTouches = (): Held => {
    this.rules.anticipateStrum();
    const needsHint = this.hands === "one" && this.rules.hasStrummedChord;
    if (needsHint && !useSaved.getState().session.twoHandsHintShown) {
      updateSession({ twoHandsHintShown: true });
      showNotice("tryTwoHands");
    }
    return this.rules.held;
  };
}
