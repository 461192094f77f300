import { isEqual } from "es-toolkit";
import type { AudioEngine } from "@/audio/types";
import { listenRoute } from "@/lib/playing/listenRoute";
import { useLive } from "@/store/live";
import { showNotice } from "@/store/notices";
import { activeInstrument, activeOverlay, type SavedState, useSaved } from "@/store/saved";
import { playRoute } from "./playRoute";

function subjectOf(state: SavedState): unknown[] {
  const { overlayMode, overlayRoot, overlayTypeId } = state.session;
  return [activeInstrument(state), overlayMode, overlayRoot, overlayTypeId];
}

/** Plays the overlay's notes on a second guitar, tuned as the active instrument. */
export class Listen {
  private cleanUps: (() => void)[] = [];

  constructor(private readonly engine: AudioEngine) {}

  start(): void {
    this.stop();
    const state = useSaved.getState();
    const overlay = activeOverlay(state);
    if (!overlay) return;
    const route = listenRoute(activeInstrument(state), overlay);
    if (route.length === 0) return showNotice("nothingToListenTo");
    useLive.setState({ isListening: true });
    this.cleanUps = [
      playRoute(this.engine, route, { ringOn: overlay.mode === "chord", onEnd: () => this.stop() }),
      useSaved.subscribe((next) => isEqual(subjectOf(next), subjectOf(state)) || this.stop()),
    ];
  }

  stop(): void {
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    useLive.setState({ isListening: false });
  }
}
