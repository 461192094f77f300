import { AudioManager } from "react-native-audio-api";
import { readMediaVolume } from "../../modules/media-volume";

/** Calls back when the media volume is zero now, or falls to zero. Returns the unsubscribe. */
export function watchMuting(onMuted: () => void): () => void {
  if (readMediaVolume() === 0) onMuted();
  AudioManager.observeVolumeChanges(true);
  const subscription = AudioManager.addSystemEventListener("volumeChange", ({ value }) => {
    if (value === 0) onMuted();
  });
  return () => {
    // Browsers tell no volume, and return no subscription.
    subscription?.remove();
    AudioManager.observeVolumeChanges(false);
  };
}
