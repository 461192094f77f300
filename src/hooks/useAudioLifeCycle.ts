import { once } from "es-toolkit";
import { useEffect } from "react";
import { engine } from "@/audio";
import { watchMuting } from "@/audio/volume";
import { showNotice } from "@/store/live";
import { useAppState } from "./useAppState";

const hintMuted = once(() => showNotice("muted"));

/** Keeps audio open while the app is in front. */
export function useAudioLifeCycle(): void {
  const appState = useAppState();

  useEffect(() => {
    if (appState === "background") return engine.stop();
    // iOS tells the true volume only once the session is active.
    const watching = engine.start().then(() => watchMuting(hintMuted));
    return () => void watching.then((stopWatching) => stopWatching());
  }, [appState]);
}
