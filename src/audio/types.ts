import type { EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import type { Fingering as OnNeck } from "@/lib/playing/strings";
import type { Guitar } from "./guitar";
import type { Part, Performer } from "./parts";

/** A note that is not on the drawn neck has no fret. */
export type Fingering = Partial<OnNeck>;

export interface Pitch extends Fingering {
  midi: number;
}

export interface NoteOptions extends Fingering {
  /** Linear level, where 1 is the hardest pluck. A softer one is also darker. */
  strength?: number;
  sound?: Sound;
  /** Seconds on the engine's clock. The releases and steals that the note causes wait for it too. */
  at?: number;
}

export interface Note extends Omit<NoteOptions, "at"> {
  stringIndex: number;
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

/** Four guitars that share 16 voices, one effects rack and one output. */
export interface AudioEngine extends Record<Performer, Guitar> {
  /** This and the next two act on the player's guitar. */
  noteOn(stringIndex: number, midi: number, options?: NoteOptions): void;
  noteOff(stringIndex: number, at?: number): void;
  releaseAll(): void;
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
  /** Seconds on the audio clock. It never goes back, even when the output reopens. */
  now(): number;
  setEffects(settings: EffectSettings): void;
  /** Reports what is due now, without waiting for the engine's own timer. */
  report(): void;
  /** Reports the error when sound fails, and null once it works. Returns the unsubscribe. */
  onError(listener: (error: unknown) => void): () => void;
  /** Calls back when the output is stopped, refused or lost. Returns the unsubscribe. */
  onClosed(listener: () => void): () => void;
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

/** One guitar's way into an output. A note's nearest sample must be decoded. */
export interface Channel {
  anticipate(note: Note): void;
  play(note: Note, at: number): Playback;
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
  forgetRequests(): void;
  load(note: Pick<Note, "sound" | "midi">): Promise<unknown>;
  isLoaded(note: Pick<Note, "sound" | "midi">): boolean;
  channelFor(part: Part): Channel;
  setEffects(settings: EffectSettings): void;
}
