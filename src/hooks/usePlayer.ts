import { useEffect } from "react";
import { player } from "@/player";
import { useAppState } from "./useAppState";

/** Connects the player, and tells it when the app is in front. */
export function usePlayer(): void {
  const appState = useAppState();
  useEffect(() => player.connect(), []);
  useEffect(() => {
    if (appState === "background") return player.lifeCycle.enterBackground();
    return player.lifeCycle.enterFront();
  }, [appState]);
}
