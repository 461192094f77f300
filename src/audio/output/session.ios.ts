import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { AudioManager } from "react-native-audio-api";
import { preferOutputBuffer } from "../../../modules/output-buffer";

/** A note waits for the next buffer, and the default one is over 20 ms long. */
const BUFFER_SECONDS = 0.005;

/**
 * expo-audio owns the session: it plays through the iPhone's silent switch, and mixes with other
 * apps so that one can play along. It must create no player, since one that ends deactivates it.
 */
export async function activateSession(): Promise<void> {
  AudioManager.disableSessionManagement();
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  await preferOutputBuffer(BUFFER_SECONDS);
  await setIsAudioActiveAsync(true);
}
