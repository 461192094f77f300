import { useEffect } from "react";
import { Platform } from "react-native";

/** While `unsaved`, a browser asks before it reloads or closes the page. */
export function useAskBeforeUnload(unsaved: boolean): void {
  useEffect(() => {
    if (Platform.OS !== "web" || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [unsaved]);
}
