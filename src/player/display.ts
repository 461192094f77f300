import { isEqual } from "es-toolkit";
import type { AudioEngine, Voice } from "@/audio/types";
import { stringNumber } from "@/lib/instrument/instrument";
import type { LastNote } from "@/lib/instrument/schemas";
import type { Held } from "@/lib/playing/frettingHand";
import { type LiveState, useLive } from "@/store/live";
import { activeInstrument, useSaved } from "@/store/saved";

/** No one reads faster, and laying out text is much of a frame's work. */
const READOUT_MS = 80;

function noteOf({ midi, stringIndex, fret }: Voice): LastNote {
  return {
    midi,
    string: stringNumber(activeInstrument(useSaved.getState()), stringIndex),
    fret: fret!,
  };
}

/** Tells the live store what sounds and what is held, once a frame, so that drawing delays no note. */
export class Display {
  private readonly changes: Voice[] = [];
  private look?: () => Held;
  private isDue = false;
  private unreadNote?: LastNote;
  private readOutAtMs = -Infinity;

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
    requestAnimationFrame(() => this.show());
  }

  private show(): void {
    // Not left to the engine's timer, which Chromium holds back for 100 ms after a touch.
    this.engine.report();
    this.isDue = false;
    const live = useLive.getState();
    const [voices, held] = [this.takeVoices(live.voices), this.look?.() ?? live.held];
    this.look = undefined;
    if (voices !== live.voices || !isEqual(held, live.held)) useLive.setState({ voices, held });
    this.readOut(useLive.getState());
  }

  /** Only within a frame: text that changes between frames is laid out when the next touch comes. */
  private readOut({ voices, held, ...shown }: LiveState): void {
    const bent = Object.values(voices).find((voice) => held.bends[voice!.stringIndex]);
    const bentNote = bent ? { ...noteOf(bent), cents: held.bends[bent.stringIndex]!.cents } : null;
    if (!this.unreadNote && isEqual(bentNote, shown.bentNote)) return;
    if (performance.now() - this.readOutAtMs < READOUT_MS) return this.showSoon();
    this.readOutAtMs = performance.now();
    useLive.setState({ lastNote: this.unreadNote ?? shown.lastNote, bentNote });
    this.unreadNote = undefined;
  }

  private takeVoices(before: LiveState["voices"]): LiveState["voices"] {
    let voices = before;
    for (const voice of this.changes.splice(0)) {
      const { id, stringIndex, state, midi } = voice;
      const shown = voices[stringIndex];
      const isShown = shown?.id === id;
      const isNewNote = isShown ? shown.midi !== midi : state === "attack";
      if (isNewNote) this.unreadNote = noteOf(voice);
      // The sustain looks just as the attack does, so it is worth no drawing.
      else if (!isShown || state === "sustain") continue;
      voices = { ...voices, [stringIndex]: voice };
      if (state === "free") delete voices[stringIndex];
    }
    return voices;
  }
}
