import type { AudioEngine } from "@/audio/types";
import { useLive } from "@/store/live";
import { useSaved } from "@/store/saved";
import { holdRoot } from "./holdRoot";

/** Holds the overlay's root under all else that plays, until the overlay is switched off. */
export class Drone {
  private cleanUps: (() => void)[] = [];

  constructor(private readonly engine: AudioEngine) {}

  start(): void {
    this.stop();
    const { overlayRoot } = useSaved.getState().session;
    useLive.setState({ isDroning: true });
    this.cleanUps = [
      holdRoot(this.engine, overlayRoot, () => this.stop()),
      useSaved.subscribe(({ session }) => {
        if (session.overlayMode === "off") this.stop();
        else if (session.overlayRoot !== overlayRoot) this.start();
      }),
    ];
  }

  stop(): void {
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    useLive.setState({ isDroning: false });
  }
}
