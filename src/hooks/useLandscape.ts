import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Either way up: Android's manifest alone allows only one. Browsers refuse the lock. */
export function useLandscape(): void {
  useEffect(() => {
    if (Platform.OS !== "web") void lockAsync(OrientationLock.LANDSCAPE);
  }, []);
}
