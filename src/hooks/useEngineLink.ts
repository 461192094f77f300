import { useEffect } from "react";
import { engine } from "@/audio";
import type { Voice } from "@/audio/types";
import { playableNotes, stringNumber } from "@/lib/instrument";
import { useLive } from "@/store/live";
import { activeInstrument, type SavedState, updateSession, useSaved } from "@/store/saved";
import { stopListening } from "./listening";
import { onNextFrame } from "./nextFrame";

const changes: Voice[] = [];

/** The one subscriber that feeds the strings, the highlights and the readout. */
function showVoices(): void {
  const voices = { ...useLive.getState().voices };
  let newest: Voice | undefined;
  for (const voice of changes.splice(0)) {
    if (voice.state === "attack") newest = voices[voice.stringIndex] = voice;
    if (voices[voice.stringIndex]?.id !== voice.id) continue;
    if (voice.state === "release") voices[voice.stringIndex] = voice;
    if (voice.state === "free") delete voices[voice.stringIndex];
  }
  useLive.setState({ voices });
  if (!newest) return;
  const string = stringNumber(activeInstrument(useSaved.getState()), newest.stringIndex);
  updateSession({ lastNote: { midi: newest.midi, string, fret: newest.fret! } });
}

function collectVoice(voice: Voice): void {
  if (voice.fret === undefined || voice.state === "sustain") return;
  changes.push(voice);
  onNextFrame(showVoices);
}

function configureEngine(state: SavedState, previous?: SavedState): void {
  const { session } = state;
  const instrument = activeInstrument(state);
  if (!previous || instrument !== activeInstrument(previous)) {
    stopListening();
    engine.prepare(
      instrument.sound,
      playableNotes(instrument).map(({ midi }) => midi),
    );
  }
  if (session.effects !== previous?.session.effects) engine.setEffects(session.effects);
  const overlayKeys = ["overlayMode", "overlayRoot", "overlayTypeId"] as const;
  if (overlayKeys.some((key) => session[key] !== previous?.session[key])) stopListening();
}

/** Keeps the engine set as the saved state says, and the live state as the engine says. */
export function useEngineLink(): void {
  useEffect(() => {
    configureEngine(useSaved.getState());
    const unsubscribes = [
      useSaved.subscribe(configureEngine),
      engine.onVoice(collectVoice),
      engine.onError((error) => useLive.setState({ audioFailed: error !== null })),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, []);
}
