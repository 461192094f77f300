import { isEqual } from "es-toolkit";
import type { AudioEngine, Voice } from "@/audio/types";
import { stringNumber } from "@/lib/instrument/instrument";
import type { Held } from "@/lib/playing/frettingHand";
import { type LiveState, useLive } from "@/store/live";
import { activeInstrument, useSaved } from "@/store/saved";

/** Tells the live store what sounds and what is held, once a frame, so that drawing delays no note. */
export class Display {
  private readonly changes: Voice[] = [];
  private look?: () => Held;
  private isDue = false;

  constructor(private readonly engine: AudioEngine) {}

  connect(): () => void {
    return this.engine.onVoice((voice) => {
      if (voice.fret === undefined) return;
      this.changes.push(voice);
      this.showSoon();
    });
  }

  /** `look` is called before the next frame. */
  showHeld(look: () => Held): void {
    this.look = look;
    this.showSoon();
  }

  private showSoon(): void {
    if (this.isDue) return;
    this.isDue = true;
    requestAnimationFrame(() => {
      // Not left to the engine's timer, which Chromium holds back for 100 ms after a touch.
      this.engine.report();
      this.isDue = false;
      const live = useLive.getState();
      const held = this.look?.() ?? live.held;
      this.look = undefined;
      if (this.changes.length > 0) useLive.setState(this.takeVoices(live));
      if (!isEqual(held, live.held)) useLive.setState({ held });
    });
  }

  private takeVoices(live: LiveState): Pick<LiveState, "voices" | "lastNote"> {
    const voices = { ...live.voices };
    let { lastNote } = live;
    for (const voice of this.changes.splice(0)) {
      const { id, stringIndex, state, midi } = voice;
      const shown = voices[stringIndex];
      if (shown?.id === id ? shown.midi !== midi : state === "attack") {
        voices[stringIndex] = voice;
        const string = stringNumber(activeInstrument(useSaved.getState()), stringIndex);
        lastNote = { midi, string, fret: voice.fret! };
      }
      // The sustain looks just as the attack does, so it is worth no drawing.
      if (voices[stringIndex]?.id !== id || state === "sustain") continue;
      if (state === "free") delete voices[stringIndex];
      else voices[stringIndex] = voice;
    }
    return { voices, lastNote };
  }
}
