import { isEqual } from "es-toolkit";
import type { AudioEngine } from "@/audio/types";
import { listenRoute } from "@/lib/playing/listenRoute";
import { handStringsTo, useLive } from "@/store/live";
import { showNotice } from "@/store/notices";
import { activeInstrument, activeOverlay, type SavedState, useSaved } from "@/store/saved";
import { playRoute } from "./playRoute";

function subjectOf(state: SavedState): unknown[] {
  const { overlayMode, overlayRoot, overlayTypeId } = state.session;
  return [activeInstrument(state), overlayMode, overlayRoot, overlayTypeId];
}

/** Plays the overlay's notes on the active instrument, for as long as it has the strings. */
export class Listen {
  constructor(private readonly engine: AudioEngine) {}

  start(): void {
    this.stop();
    const state = useSaved.getState();
    const overlay = activeOverlay(state);
    if (!overlay) return;
    const route = listenRoute(activeInstrument(state), overlay);
    if (route.length === 0) return showNotice("nothingToListenTo");
    this.engine.releaseAll();
    handStringsTo("listen");

    // All that ends Listen: its last note, a change to what it plays, or another performer.
    const ringOn = overlay.mode === "chord";
    const cleanUps = [
      playRoute(this.engine, route, { ringOn, onEnd: () => this.stop() }),
      useSaved.subscribe((next) => isEqual(subjectOf(next), subjectOf(state)) || this.stop()),
      useLive.subscribe(({ performer }) => {
        if (performer !== "listen") cleanUps.forEach((cleanUp) => cleanUp());
      }),
    ];
  }

  stop(): void {
    handStringsTo("player");
  }
}
