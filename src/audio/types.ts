import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import type { Fingering as OnNeck, Strings } from "@/lib/playing/strings";
import type { Performer, StringId } from "./voices/stringId";

/** A note that is not on the drawn neck has no fret. */
export type Fingering = Partial<OnNeck>;

export interface NoteOptions extends Fingering {
  /** Linear level, where 1 is the hardest pluck. A softer one is also darker. */
  strength?: number;
  sound?: Sound;
  /** Seconds on the engine's clock. The releases and steals that the note causes wait for it too. */
  at?: number;
}

export interface Note extends StringId, Omit<NoteOptions, "at"> {
  midi: number;
  sound: Sound;
  strength: number;
}

export type VoiceState = "attack" | "sustain" | "release" | "free";

export interface Voice extends Note {
  id: number;
  state: VoiceState;
  /** Milliseconds on the engine's clock. */
  startedAt: number;
  /** Milliseconds on the engine's clock; a release brings it forward. */
  endsAt: number;
  stolen: boolean;
}

/** One performer's strings. No call here touches another's. */
export interface Guitar extends Strings {
  noteOn(stringIndex: number, midi: number, options?: NoteOptions): void;
}

/** Its own strings are the player's, but its `releaseAll` stops every performer. */
export interface AudioEngine extends Guitar {
  guitarOf(performer: Performer): Guitar;
  /**
   * Opens the output, or reopens one that the system stopped; next to free while it runs. Resolves
   * to whether all is well, within 3 s. A `patient` start has no such limit: a browser keeps it
   * waiting until the first gesture.
   */
  start(options?: { patient?: boolean }): Promise<boolean>;
  isRunning(): boolean;
  /** Closes the output, so that no tail is left to play later. */
  stop(): void;
  /** Picks the default sound, and decodes the samples for these notes in place of the last ones. */
  prepare(sound: Sound, midis: number[]): void;
  /** Whether a note of the default sound would start without a wait. */
  canSound(midi: number): boolean;
  setEffects(settings: EffectSettings): void;
  /** Reports what is due now, without waiting for the engine's own timer. */
  report(): void;
  /** Reports each change of a voice's state, note or bend as it becomes audible. Returns the unsubscribe. */
  onVoice(listener: (voice: Voice) => void): () => void;
  /** Reports the error when the output fails, and null once it works. */
  onError(listener: (error: unknown) => void): () => void;
}

export interface Fade {
  timeConstant: number;
  /** Until the voice is free; by then it is inaudible. */
  seconds: number;
}

/** The sound of one voice. */
export interface Playback {
  /** At once, or from its start if it is queued. */
  retune(note: Note): void;
  fade(at: number, fade: Fade): void;
  /** For a note that has not started. */
  cancel(): void;
}

/** Where voices sound: one audio context, from its opening to its closing. */
export interface AudioOutput {
  isRunning(): boolean;
  now(): number;
  resume(): Promise<void>;
  close(): Promise<void>;
  /** Loads the samples for these notes, and drops all but the last few others. */
  keepOnly(sound: Sound, midis: number[]): Promise<unknown>;
  /** The next load of a sample that has not come asks for it again. Either answer counts. */
  losePatience(): void;
  load(note: Note): Promise<unknown>;
  isLoaded(note: Pick<Note, "sound" | "midi">): boolean;
  anticipate(note: Note): void;
  play(note: Note, at: number): Playback;
  setEffects(settings: EffectSettings): void;
}
