import { withTimeout } from "es-toolkit";
import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import type { Sound } from "@/lib/instrument/sounds";
import { type Backline, Guitar } from "./guitar";
import { ANSWER_MS, Faults } from "./output/faults";
import { OutputLink } from "./output/outputLink";
import { PARTS, type Performer } from "./parts";
import { SampleNeeds } from "./samples/sampleNeeds";
import type { AudioEngine, AudioOutput, NoteOptions } from "./types";
import { VoicePool } from "./voices/voicePool";

/** Four guitars on one output. It keeps the instrument's samples and the effects on that output. */
export class GuitarEngine implements AudioEngine {
  readonly player: Guitar;
  readonly listen: Guitar;
  readonly drone: Guitar;
  readonly previews: Guitar;
  protected readonly backline: Backline;
  private readonly faults = new Faults();
  private effects = DEFAULT_EFFECTS;
  private midis: number[] = [];

  constructor(openOutput: () => Promise<AudioOutput>) {
    const link = new OutputLink(openOutput, this.faults);
    const needs = new SampleNeeds(this.faults);
    this.backline = { link, needs, pool: new VoicePool(link), sound: "acoustic" };
    link.events.opened.add(() => this.loadInstrument());
    link.events.closed.add(() => needs.drop(this));
    // Before the guitars hear of it, since the rack needs its settings before the first note.
    link.events.running.add(() => this.setEffects(this.effects));
    this.player = this.createGuitar("player");
    this.listen = this.createGuitar("listen");
    this.drone = this.createGuitar("drone");
    this.previews = this.createGuitar("previews");
  }

  noteOn(stringIndex: number, midi: number, options?: NoteOptions): void {
    this.player.noteOn(stringIndex, midi, options);
  }

  noteOff(stringIndex: number, at?: number): void {
    this.player.noteOff(stringIndex, at);
  }

  releaseAll(): void {
    this.player.releaseAll();
  }

  setEffects(settings: EffectSettings): void {
    this.effects = settings;
    this.backline.link.running?.setEffects(settings);
  }

  start({ patient = false } = {}): Promise<boolean> {
    const { link, needs } = this.backline;
    link.wake();
    if (needs.hasFault) link.output?.forgetRequests();
    needs.retry();
    if (patient) return this.isAllWell();
    link.expectAnswer();
    return withTimeout(() => this.isAllWell(), ANSWER_MS).catch(() => false);
  }

  isRunning(): boolean {
    return this.backline.link.running !== undefined;
  }

  stop(): void {
    this.backline.link.close();
  }

  prepare(sound: Sound, midis: number[]): void {
    this.backline.sound = sound;
    this.midis = midis;
    this.loadInstrument();
  }

  now(): number {
    return this.backline.link.now();
  }

  report(): void {
    this.backline.pool.report();
  }

  onError(listener: (error: unknown) => void): () => void {
    return this.faults.listeners.add(listener);
  }

  onClosed(listener: () => void): () => void {
    return this.backline.link.events.closed.add(listener);
  }

  protected createGuitar(performer: Performer): Guitar {
    return new Guitar(PARTS[performer], this.backline);
  }

  private async isAllWell(): Promise<boolean> {
    await this.backline.link.answer();
    await this.backline.needs.answer();
    return this.isRunning() && this.faults.isClear;
  }

  private loadInstrument(): void {
    const { link, needs, sound } = this.backline;
    const { output } = link;
    needs.drop(this);
    if (output)
      needs.add({ owner: this, key: sound, load: () => output.keepOnly(sound, this.midis) });
  }
}
