import { watchBecomingNoisy } from "../../../modules/media-volume/becomingNoisy";

/**
 * Calls back when headphones are unplugged or a Bluetooth speaker goes away, after which the sound
 * would go on from the phone's own speaker. Browsers never call back. Returns the unsubscribe.
 */
export function watchUnplugging(onUnplugged: () => void): () => void {
  return watchBecomingNoisy(onUnplugged);
}
