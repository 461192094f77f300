import { dismissNotice, showNotice } from "@/store/notices";
import { updateSession, useSaved } from "@/store/saved";

/** Once for good, to a player who strums chords in One hand. */
export function suggestTwoHands(): void {
  if (useSaved.getState().session.twoHandsHintShown) return;
  updateSession({ twoHandsHintShown: true });
  showNotice("tryTwoHands");
}

/** Says how mute and barre are held whenever Two hands is chosen. Returns the unsubscribe. */
export const explainTwoHands = (): (() => void) =>
  useSaved.subscribe(({ session: { hands } }, before) => {
    if (hands === before.session.hands) return;
    dismissNotice(hands === "two" ? "tryTwoHands" : "muteAndBarre");
    if (hands === "two") showNotice("muteAndBarre");
  });
