import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { GuitarEngine } from "./engine";
import type { AudioOutput, Fingering, NoteOptions, Voice } from "./types";
import type { Performer } from "./voices/stringId";

export type EngineCall =
  | { name: "noteOn"; stringIndex: number; midi: number; options?: NoteOptions }
  | { name: "retune"; stringIndex: number; midi: number; options?: Fingering; wasRinging: boolean }
  | { name: "noteOff"; stringIndex: number }
  | { name: "releaseAll" }
  | { name: "setEffects"; settings: EffectSettings };

interface Driver {
  running: boolean;
  failNextStart: boolean;
}

function silentOutput(driver: Driver): AudioOutput {
  const openedAtMs = Date.now();
  return {
    isRunning: () => driver.running,
    now: () => (Date.now() - openedAtMs) / 1000,
    async resume() {
      driver.running = !driver.failNextStart;
      driver.failNextStart = false;
      if (!driver.running) throw new Error("The stand-in was set to fail");
    },
    close: async () => {},
    keepOnly: async () => {},
    losePatience() {},
    load: async () => {},
    isLoaded: () => true,
    play: () => ({ retune() {}, fade() {}, cancel() {} }),
    anticipate() {},
    setEffects() {},
  };
}

/** The stand-in for tests: the real engine and voice pool, on an output that makes no sound. */
export class SilentEngine extends GuitarEngine {
  readonly calls: EngineCall[] = [];
  /** Every reported change of state, in order. */
  readonly voiceChanges: Voice[] = [];
  private readonly active = new Map<number, Voice>();

  /** Set `failNextStart` to fail `start()` once; clear `running` to act an interruption. */
  constructor(readonly driver: Driver = { running: false, failNextStart: false }) {
    super(async () => silentOutput(driver));
    this.onVoice((voice) => {
      this.voiceChanges.push(voice);
      if (voice.state === "free") this.active.delete(voice.id);
      else this.active.set(voice.id, voice);
    });
  }

  get activeVoices(): Voice[] {
    return [...this.active.values()];
  }

  get stealOrder(): Voice[] {
    return this.voiceChanges.filter(({ state, stolen }) => stolen && state === "free");
  }

  override noteOn(stringIndex: number, midi: number, options?: NoteOptions, by?: Performer): void {
    this.calls.push({ name: "noteOn", stringIndex, midi, options });
    super.noteOn(stringIndex, midi, options, by);
  }

  override retune(stringIndex: number, midi: number, options?: Fingering, by?: Performer): void {
    const wasRinging = this.isRinging(stringIndex, by);
    this.calls.push({ name: "retune", stringIndex, midi, options, wasRinging });
    super.retune(stringIndex, midi, options, by);
  }

  override noteOff(stringIndex: number, at?: number, by?: Performer): void {
    this.calls.push({ name: "noteOff", stringIndex });
    super.noteOff(stringIndex, at, by);
  }

  override releaseAll(by?: Performer): void {
    this.calls.push({ name: "releaseAll" });
    super.releaseAll(by);
  }

  override setEffects(settings: EffectSettings): void {
    this.calls.push({ name: "setEffects", settings });
    super.setEffects(settings);
  }
}
