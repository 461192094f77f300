import type { AudioEngine } from "@/audio/types";
import type { Hands } from "@/lib/instrument/hands";
import type { NeckGeometry } from "@/lib/playing/neckGeometry";
import { Display } from "./display";
import { followSettings } from "./followSettings";
import { LifeCycle } from "./lifeCycle";
import { Listen } from "./listen";
import { Previews } from "./previews";
import { TouchPlayer } from "./touchPlayer";

/** Everything that makes the guitar play. Nothing else calls the engine. */
export class Player {
  readonly lifeCycle: LifeCycle;
  readonly listen: Listen;
  readonly previews: Previews;
  private readonly display: Display;

  constructor(private readonly engine: AudioEngine) {
    this.lifeCycle = new LifeCycle(engine);
    this.listen = new Listen(engine);
    this.previews = new Previews(engine);
    this.display = new Display(engine);
  }

  /** Ties the engine to the stores. Returns a function that unties it. */
  connect(): () => void {
    const ties = [followSettings(this.engine), this.display.connect(), this.lifeCycle.connect()];
    return () => ties.forEach((untie) => untie());
  }

  onNeck(geometry: NeckGeometry, hands: Hands): TouchPlayer {
    return new TouchPlayer(this.engine, this.display, geometry, hands);
  }
}
