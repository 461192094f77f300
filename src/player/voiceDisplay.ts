import type { AudioEngine, Voice } from "@/audio/types";
import { stringNumber } from "@/lib/instrument/instrument";
import { useLive } from "@/store/live";
import { activeInstrument, useSaved } from "@/store/saved";
import { onNextFrame } from "./frames";

/** Feeds the strings, the highlights and the readout from the engine's voices. */
export class VoiceDisplay {
  private readonly changes: Voice[] = [];
  private readonly showSoon = onNextFrame(() => this.show());

  constructor(private readonly engine: AudioEngine) {}

  connect(): () => void {
    return this.engine.onVoice((voice) => {
      // The sustain looks just as the attack does, so it is worth no frame.
      if (voice.fret === undefined || voice.state === "sustain") return;
      this.changes.push(voice);
      this.showSoon();
    });
  }

  private show(): void {
    const voices = { ...useLive.getState().voices };
    let { lastNote } = useLive.getState();
    for (const voice of this.changes.splice(0)) {
      const { stringIndex, state, midi } = voice;
      if (state === "attack") {
        voices[stringIndex] = voice;
        const string = stringNumber(activeInstrument(useSaved.getState()), stringIndex);
        lastNote = { midi, string, fret: voice.fret! };
      }
      if (voices[stringIndex]?.id !== voice.id) continue;
      if (state === "release") voices[stringIndex] = voice;
      if (state === "free") delete voices[stringIndex];
    }
    useLive.setState({ voices, lastNote });
  }
}
