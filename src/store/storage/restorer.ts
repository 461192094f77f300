import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import type { LastNote, Session } from "@/lib/instrument/schemas";
import { useLive } from "../live";
import { findInstrument, useSaved } from "../saved";

type Phase =
  | { name: "awaitingSession" }
  | { name: "awaitingInstrument"; lastNote: LastNote | null }
  | { name: "ended" };

/** At launch, puts back the settings, the instrument and the note that the player left. */
export class Restorer {
  private phase: Phase = { name: "awaitingSession" };
  private listIsRead = false;

  onSessionRead({ lastNote, ...settings }: Session): void {
    if (this.phase.name !== "awaitingSession") return;
    this.phase = { name: "awaitingInstrument", lastNote };
    useSaved.setState({ session: settings });
    this.takeUpInstrument();
  }

  onListRead(): void {
    this.listIsRead = true;
    this.takeUpInstrument();
  }

  /** From here on, a late read changes nothing under the player's hands. */
  end(): void {
    this.phase = { name: "ended" };
  }

  private takeUpInstrument(): void {
    const { phase } = this;
    const state = useSaved.getState();
    if (phase.name !== "awaitingInstrument" || state.inHand) return;
    const found = findInstrument(state, state.session.activeInstrumentId);
    if (!found && !this.listIsRead) return;

    this.end();
    // The note comes first: with an instrument in hand, it would be stored again as a new one.
    if (found) useLive.setState({ lastNote: phase.lastNote });
    useSaved.setState({ inHand: found ?? STANDARD_GUITAR });
  }
}
