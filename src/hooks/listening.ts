import { engine } from "@/audio";
import { playRoute } from "@/audio/listen";
import { listenRoute } from "@/lib/listenRoute";
import { showNotice, useLive } from "@/store/live";
import { activeInstrument, activeOverlay, useSaved } from "@/store/saved";

let stopRoute: (() => void) | undefined;

function finish(): void {
  stopRoute = undefined;
  useLive.setState({ listening: false });
}

export function stopListening(): void {
  if (!stopRoute) return;
  stopRoute();
  finish();
}

/** Plays the overlay's notes on the active instrument. */
export function startListening(): void {
  stopListening();
  const state = useSaved.getState();
  const overlay = activeOverlay(state);
  if (!overlay) return;
  const route = listenRoute(activeInstrument(state), overlay);
  if (route.length === 0) return showNotice("nothingToListenTo");
  engine.releaseAll();
  stopRoute = playRoute(engine, route, { ringOn: overlay.mode === "chord", onEnd: finish });
  useLive.setState({ listening: true });
}
