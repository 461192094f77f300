import { useSyncExternalStore } from "react";
import { AppState, type AppStateStatus } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** On iOS "inactive" means covered, as by Control Center or an incoming call. */
export const useAppState = (): AppStateStatus =>
  useSyncExternalStore(subscribe, () => AppState.currentState);
