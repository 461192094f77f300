import { isEqual } from "es-toolkit";
import type { Voice } from "@/audio/types";
import { stringNumber } from "@/lib/instrument/instrument";
import { type Held, NOTHING_HELD } from "@/lib/playing/frettingHand";
import { type LiveState, type ShownVoice, useLive } from "@/store/live";
import { activeInstrument, useSaved } from "@/store/saved";

/** No one reads faster, and laying out text is much of a frame's work. */
const READOUT_MS = 80;

const nearestMidi = ({ midi, bendCents = 0 }: Voice): number => Math.round(midi + bendCents / 100);

/** Publishes what sounds and what is held, once a frame, so that drawing delays no note. */
export class Display {
  /** By id, the oldest first. */
  private readonly voices = new Map<number, ShownVoice>();
  private held = NOTHING_HELD;
  private hasChanged = false;
  private isDue = false;
  private changedLast?: Voice;
  private readOut?: Voice;
  private readOutAtMs = -Infinity;

  showPlayed(voice: Voice): void {
    const before = this.voices.get(voice.id);
    // A note that has died is bent no more.
    const heard = voice.state === "free" ? { ...voice, bendCents: 0 } : voice;
    // A held bend that only wavers does not take the readout back from a newer note.
    const isNews =
      !before ||
      nearestMidi(voice) !== nearestMidi(before) ||
      (voice.id === this.changedLast?.id && heard.bendCents !== before.bendCents);
    if (isNews) this.changedLast = heard;
    this.show({ ...voice, performer: "player" });
  }

  showListened(voice: Voice): void {
    if (voice.state === "attack") this.changedLast = this.heldNote() ?? voice;
    this.show({ ...voice, performer: "listen" });
  }

  showHeld(held: Held): void {
    if (isEqual(held, this.held)) return;
    this.held = held;
    this.hasChanged = true;
    this.publishSoon();
  }

  private show(voice: ShownVoice): void {
    const before = this.voices.get(voice.id);
    if (voice.state === "free") this.voices.delete(voice.id);
    else this.voices.set(voice.id, voice);
    // The sustain looks just as the attack does.
    this.hasChanged ||= voice.state !== "sustain" || voice.midi !== before?.midi;
    this.publishSoon();
  }

  /** A note that rings under a finger: the one that is read out, or else the newest. */
  private heldNote(): Voice | undefined {
    const { cells, barreFrets } = this.held;
    const heldNotes = [...this.voices.values()].filter(
      ({ performer, state, stringIndex }) =>
        performer === "player" &&
        state !== "release" &&
        (barreFrets.length > 0 || cells.some((cell) => cell.stringIndex === stringIndex)),
    );
    const isReadOut = heldNotes.some(({ id }) => id === this.changedLast?.id);
    return isReadOut ? this.changedLast : heldNotes.at(-1);
  }

  private publishSoon(): void {
    if (this.isDue) return;
    this.isDue = true;
    requestAnimationFrame(() => {
      this.isDue = false;
      const reading = this.takeReading();
      if (!reading && !this.hasChanged) return;
      this.hasChanged = false;
      useLive.setState({ ...reading, held: this.held, voices: [...this.voices.values()] });
    });
  }

  private takeReading(): Pick<LiveState, "lastNote" | "bendCents"> | undefined {
    if (this.changedLast === this.readOut) return;
    if (performance.now() - this.readOutAtMs < READOUT_MS) return void this.publishSoon();
    this.readOutAtMs = performance.now();
    const { midi, stringIndex, fretFromCapo, bendCents = 0 } = (this.readOut = this.changedLast!);
    const string = stringNumber(activeInstrument(useSaved.getState()), stringIndex);
    return { lastNote: { midi, string, fret: fretFromCapo! }, bendCents };
  }
}
