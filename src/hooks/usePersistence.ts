import { useEffect } from "react";
import { AppState } from "react-native";
import { startPersistence } from "@/store/persistence";
import { useSaved } from "@/store/saved";

/** True once the saved state has been read, or the app has to start without it. */
export function usePersistence(): boolean {
  useEffect(() => {
    const persistence = startPersistence();
    const subscription = AppState.addEventListener("change", persistence.sync);
    return () => {
      subscription.remove();
      persistence.stop();
    };
  }, []);
  return useSaved((state) => state.loaded);
}
