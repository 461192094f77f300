import { watchUnplugging } from "@/audio/output/unplugging";
import type { AudioEngine } from "@/audio/types";
import type { Hands } from "@/lib/instrument/hands";
import { Listeners } from "@/lib/listeners";
import type { NeckGeometry } from "@/lib/playing/neckGeometry";
import { Display } from "./display";
import { Drone } from "./drone";
import { followSettings } from "./followSettings";
import { explainTwoHands } from "./hints";
import { LifeCycle } from "./lifeCycle";
import { Listen } from "./listen";
import { Previews } from "./previews";
import { TouchPlayer } from "./touchPlayer";

/** Everything that makes the guitar play. Nothing else calls the engine. */
export class Player {
  readonly lifeCycle: LifeCycle;
  readonly listen: Listen;
  readonly drone: Drone;
  readonly previews: Previews;
  private readonly strumListeners = new Listeners();
  private readonly display = new Display();

  constructor(private readonly engine: AudioEngine) {
    this.lifeCycle = new LifeCycle(engine);
    this.listen = new Listen(engine);
    this.drone = new Drone(engine);
    this.previews = new Previews(engine);
  }

  /** Ties the engine to the stores. Returns a function that unties it. */
  connect(): () => void {
    const ties = [
      followSettings(this.engine),
      this.engine.player.onVoice((voice) => this.display.showPlayed(voice)),
      this.engine.listen.onVoice((voice) => this.display.showListened(voice)),
      explainTwoHands(),
      watchUnplugging(() => this.endAccompaniment()),
      this.lifeCycle.connect(),
    ];
    return () => {
      // While still tied, so that no voice stays on show.
      this.engine.stop();
      for (const untie of ties) untie();
    };
  }

  onNeck(geometry: NeckGeometry, hands: Hands): TouchPlayer {
    return new TouchPlayer(this.engine, this.display, geometry, hands, () =>
      this.strumListeners.tell(),
    );
  }

  /** Calls back whenever the strum zone plucks. Returns the unsubscribe. */
  onStrum(listener: () => void): () => void {
    return this.strumListeners.add(listener);
  }

  endAccompaniment(): void {
    this.listen.stop();
    this.drone.stop();
  }
}
