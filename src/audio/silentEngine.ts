import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { GuitarEngine } from "./engine";
import { type Backline, Guitar } from "./guitar";
import { type Part, PARTS, type Performer } from "./parts";
import type { AudioOutput, Channel, Fingering, NoteOptions, Voice } from "./types";

export type EngineCall =
  | { name: "noteOn"; stringIndex: number; midi: number; options?: NoteOptions }
  | { name: "retune"; stringIndex: number; midi: number; options?: Fingering; wasRinging: boolean }
  | { name: "noteOff"; stringIndex: number }
  | { name: "releaseAll" }
  | { name: "setEffects"; settings: EffectSettings };

type RecordedVoice = Voice & { performer: Performer };

interface Driver {
  running: boolean;
  failNextStart: boolean;
}

export const SILENT_CHANNEL: Channel = {
  play: () => ({ retune() {}, fade() {}, cancel() {} }),
  anticipate() {},
};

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
    forgetRequests() {},
    load: async () => {},
    isLoaded: () => true,
    channelFor: () => SILENT_CHANNEL,
    setEffects() {},
  };
}

class RecordedGuitar extends Guitar {
  constructor(
    part: Part,
    backline: Backline,
    private readonly record: (call: EngineCall) => void,
  ) {
    super(part, backline);
  }

  override noteOn(stringIndex: number, midi: number, options?: NoteOptions): void {
    this.record({ name: "noteOn", stringIndex, midi, options });
    super.noteOn(stringIndex, midi, options);
  }

  override retune(stringIndex: number, midi: number, options?: Fingering): void {
    const wasRinging = this.isRinging(stringIndex);
    this.record({ name: "retune", stringIndex, midi, options, wasRinging });
    super.retune(stringIndex, midi, options);
  }

  override noteOff(stringIndex: number, at?: number): void {
    this.record({ name: "noteOff", stringIndex });
    super.noteOff(stringIndex, at);
  }

  override releaseAll(): void {
    this.record({ name: "releaseAll" });
    super.releaseAll();
  }
}

/** The stand-in for tests: the real engine and guitars, on an output that makes no sound. */
export class SilentEngine extends GuitarEngine {
  /** Those of all four guitars. */
  readonly calls: EngineCall[] = [];
  /** Every reported change of state, in order. */
  readonly voiceChanges: RecordedVoice[] = [];
  private readonly active = new Map<number, RecordedVoice>();

  /** Set `failNextStart` to fail `start()` once; clear `running` to act an interruption. */
  constructor(readonly driver: Driver = { running: false, failNextStart: false }) {
    super(async () => silentOutput(driver));
  }

  get activeVoices(): RecordedVoice[] {
    return [...this.active.values()];
  }

  get stealOrder(): RecordedVoice[] {
    return this.voiceChanges.filter(({ state, stolen }) => stolen && state === "free");
  }

  override setEffects(settings: EffectSettings): void {
    this.calls.push({ name: "setEffects", settings });
    super.setEffects(settings);
  }

  protected override createGuitar(performer: Performer): Guitar {
    const record = (call: EngineCall): void => void this.calls.push(call);
    const guitar = new RecordedGuitar(PARTS[performer], this.backline, record);
    guitar.onVoice((voice) => this.recordVoice({ ...voice, performer }));
    return guitar;
  }

  private recordVoice(voice: RecordedVoice): void {
    this.voiceChanges.push(voice);
    if (voice.state === "free") this.active.delete(voice.id);
    else this.active.set(voice.id, voice);
  }
}
