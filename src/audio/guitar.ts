import type { Sound } from "@/lib/instrument/sounds";
import { Listeners } from "@/lib/listeners";
import type { Strings } from "@/lib/playing/strings";
import type { OutputLink } from "./output/outputLink";
import type { Part } from "./parts";
import type { SampleNeeds } from "./samples/sampleNeeds";
import type { AudioOutput, Fingering, Note, NoteOptions, Voice } from "./types";
import { PlannedVoice } from "./voices/plannedVoice";
import type { VoicePool } from "./voices/voicePool";
import { WaitingNotes } from "./voices/waitingNotes";

/** What all guitars share. */
export interface Backline {
  link: OutputLink;
  pool: VoicePool;
  needs: SampleNeeds;
  /** Of a note that names none. */
  sound: Sound;
}

/** How long a tap is held when it had to wait. */
const LATE_TAP_SECONDS = 0.15;
const STRAIGHT = { bendCents: 0, vibratoCents: 0, passing: undefined };

/** One performer's strings. No call here touches another guitar's, except to steal a voice. */
export class Guitar implements Strings {
  private readonly waiting = new WaitingNotes();
  private readonly voiceListeners = new Listeners<Voice>();

  constructor(
    private readonly part: Part,
    private readonly backline: Backline,
  ) {
    const { events } = backline.link;
    events.overdue.add(() => this.waiting.dropReleased());
    events.closed.add(() => this.stopWaiting());
    events.running.add(() => {
      this.waiting.restartWait();
      this.playWaiting();
      for (const { midi, sound } of this.waiting.all) this.load(midi, sound);
    });
  }

  now(): number {
    return this.backline.link.now();
  }

  /** Opens the output if need be. So music that plays by itself first asks `canSound`. */
  noteOn(stringIndex: number, midi: number, options: NoteOptions = {}): void {
    const { link } = this.backline;
    const { at, sound = this.backline.sound, strength = 1, ...fingering } = options;
    const note = { bendCents: 0, ...fingering, stringIndex, midi, sound, strength };
    const output = link.running;
    const isQueued = at !== undefined && at > link.now();
    if (!output || !isQueued) link.wake();
    if (output?.isLoaded(note)) return this.play(output, note, at);
    this.waiting.add(note);
    this.load(midi, sound);
  }

  noteOff(stringIndex: number, at?: number): void {
    this.waiting.release(stringIndex);
    const time = this.outputTime(at);
    for (const voice of this.voicesOn(stringIndex)) voice.release(time);
    this.backline.pool.reportAfter(0);
  }

  retune(stringIndex: number, midi: number, fingering?: Fingering): void {
    const pitch = { ...STRAIGHT, ...fingering, midi };
    const slidNote = this.waiting.retune(stringIndex, pitch);
    if (slidNote) this.load(midi, slidNote.sound);
    for (const voice of this.ringingOn(stringIndex)) voice.retune(pitch);
  }

  mute(stringIndex: number): void {
    this.waiting.drop(stringIndex);
    this.silence(this.voicesOn(stringIndex));
  }

  isRinging(stringIndex: number): boolean {
    return this.waiting.isRinging(stringIndex) || this.ringingOn(stringIndex).length > 0;
  }

  anticipate(stringIndex: number, midi: number, fingering?: Fingering): void {
    const { link, sound } = this.backline;
    const note = { ...fingering, stringIndex, midi, sound, strength: 1 };
    const output = link.running;
    if (output?.isLoaded(note)) output.channelFor(this.part).anticipate(note);
  }

  releaseAll(): void {
    this.stopWaiting();
    this.silence(this.reachableVoices());
  }

  /** Whether a note would start without a wait. */
  canSound(midi: number): boolean {
    const { link, sound } = this.backline;
    return link.running?.isLoaded({ sound, midi }) ?? false;
  }

  /** Asks for a note's sample. If it fails or is late, the player is told until `releaseAll`. */
  load(midi: number, sound = this.backline.sound): void {
    const output = this.backline.link.running;
    if (!output) return;
    this.backline.needs.add({
      owner: this,
      key: `${sound} ${midi}`,
      load: () => output.load({ sound, midi }),
      onLoaded: () => this.playWaiting(),
    });
  }

  /** Reports each change of a voice's state, note or bend as it is heard. Returns the unsubscribe. */
  onVoice(listener: (voice: Voice) => void): () => void {
    return this.voiceListeners.add(listener);
  }

  private play(output: AudioOutput, note: Note, at?: number): void {
    const { link, pool } = this.backline;
    const { openedAt } = link;
    const start = this.outputTime(at);
    const playback = output.channelFor(this.part).play(note, start);
    this.silence(this.voicesOn(note.stringIndex), start);
    const report = (voice: PlannedVoice): void => this.report(voice, openedAt);
    pool.add(new PlannedVoice(note, start, this.part, playback, report));
    this.waiting.drop(note.stringIndex);
  }

  private playWaiting(): void {
    const output = this.backline.link.running;
    if (!output) return;
    for (const { note, isReleased } of this.waiting.takeReady((next) => output.isLoaded(next))) {
      this.play(output, note);
      if (isReleased) this.noteOff(note.stringIndex, this.now() + LATE_TAP_SECONDS);
    }
  }

  private stopWaiting(): void {
    this.waiting.clear();
    this.backline.needs.drop(this);
  }

  private silence(voices: PlannedVoice[], at = this.outputTime()): void {
    for (const voice of voices) voice.silence(at);
    this.backline.pool.reportAfter(0);
  }

  private report(voice: PlannedVoice, openedAt: number): void {
    const { id, note, state, start, end, isStolen } = voice;
    const times = { startedAt: (openedAt + start) * 1000, endsAt: (openedAt + end) * 1000 };
    this.voiceListeners.tell({ ...note, ...times, id, state: state!, stolen: isStolen });
  }

  /** None while the output is stopped, since it must then be left alone. */
  private reachableVoices(): PlannedVoice[] {
    const { link, pool } = this.backline;
    return link.isStarted ? pool.voicesOf(this.part) : [];
  }

  private voicesOn(stringIndex: number): PlannedVoice[] {
    return this.reachableVoices().filter(({ note }) => note.stringIndex === stringIndex);
  }

  private ringingOn(stringIndex: number): PlannedVoice[] {
    const now = this.outputTime();
    return this.voicesOn(stringIndex).filter((voice) => voice.isRingingAt(now));
  }

  /** A time of the engine's on the open output's clock, and never in the past. */
  private outputTime(at = 0): number {
    const { link } = this.backline;
    return Math.max(at - link.openedAt, link.outputNow());
  }
}
