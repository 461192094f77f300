import { AudioManager } from "react-native-audio-api";
import { readMediaVolume } from "../../../modules/media-volume";

/** Watches can overlap while audio starts, and Android throws if told twice to stop observing. */
let watchCount = 0;

/** Calls back when the media volume is zero now, or falls to zero. Returns the unsubscribe. */
export function watchMuting(onMuted: () => void): () => void {
  if (readMediaVolume() === 0) onMuted();
  if (++watchCount === 1) AudioManager.observeVolumeChanges(true);
  const subscription = AudioManager.addSystemEventListener("volumeChange", ({ value }) => {
    if (value === 0) onMuted();
  });
  return () => {
    // Browsers tell no volume, and return no subscription.
    subscription?.remove();
    if (--watchCount === 0) AudioManager.observeVolumeChanges(false);
  };
}
