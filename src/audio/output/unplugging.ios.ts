import { AudioManager } from "react-native-audio-api";

/** The library reports every change of route, even though it does not manage the session. */
export function watchUnplugging(onUnplugged: () => void): () => void {
  const subscription = AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
    if (reason === "OldDeviceUnavailable") onUnplugged();
  });
  return () => subscription.remove();
}
