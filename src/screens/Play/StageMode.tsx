import { useKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { Platform } from "react-native";

/** While mounted, the screen stays awake and the system bars stay hidden. */
export function StageMode(): ReactElement {
  // A browser can refuse the lock, and there is then nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Not <NavigationBar hidden />, which leaves the bar hidden when it unmounts.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    NavigationBar.setHidden(true);
    return () => NavigationBar.setHidden(false);
  }, []);
  return <StatusBar hidden />;
}
