import type { AudioEngine } from "@/audio/types";
import { playableNotes } from "@/lib/instrument/instrument";
import { activeInstrument, type SavedState, useSaved } from "@/store/saved";

/** Keeps the engine's samples and effects as the saved state says. Returns the unsubscribe. */
export function followSettings(engine: AudioEngine): () => void {
  function configure(state: SavedState, previous?: SavedState): void {
    const instrument = activeInstrument(state);
    if (!previous || instrument !== activeInstrument(previous)) {
      engine.prepare(
        instrument.sound,
        playableNotes(instrument).map(({ midi }) => midi),
      );
    }
    const { effects } = state.session;
    if (effects !== previous?.session.effects) engine.setEffects(effects);
  }
  configure(useSaved.getState());
  return useSaved.subscribe(configure);
}
