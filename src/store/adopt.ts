import { isEqual } from "es-toolkit";
import type { Instrument } from "@/lib/instrument/instrument";
import type { Settings } from "@/lib/instrument/schemas";
import { activeInstrument, findInstrument, useSaved, withInstrument } from "./saved";

// A new object for the active instrument lets go of all touches, and one for the effects resets
// the rack. So whatever a read leaves unchanged keeps its identity.
const keepIfEqual = <T>(old: T | undefined, found: T): T => (isEqual(old, found) ? old! : found);

/** Shows the stored list. Only this tab's own changes reach the instrument in the player's hands. */
export function adoptInstruments(stored: Instrument[], changedIds: string[]): void {
  const state = useSaved.getState();
  const active = activeInstrument(state);
  const known = new Map(state.instruments.map((instrument) => [instrument.id, instrument]));
  const found = stored.map((instrument) => keepIfEqual(known.get(instrument.id), instrument));
  const keepsActive = !active.builtIn && !changedIds.includes(active.id);
  const instruments = keepsActive ? withInstrument(found, active) : found;
  if (!isEqual(instruments, state.instruments)) useSaved.setState({ instruments });
}

export function adoptSettings(stored: Settings): void {
  useSaved.setState(({ session }) => ({
    session: { ...stored, effects: keepIfEqual(session.effects, stored.effects) },
  }));
}

/** Where Standard guitar stands in for an instrument that is not loaded, it stays. */
export function keepStandIn(): void {
  const state = useSaved.getState();
  if (findInstrument(state, state.session.activeInstrumentId)) return;
  useSaved.setState({
    session: { ...state.session, activeInstrumentId: activeInstrument(state).id },
  });
}
