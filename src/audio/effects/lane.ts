import type { AudioNode } from "react-native-audio-api";
import { DEFAULT_EFFECTS, type EffectSettings } from "@/lib/instrument/effectSettings";
import { createSlot, type Effect, type LevelOf } from "./effect";
import { Fader, type Moment } from "./fader";
import { createFuzz, melodyLift } from "./fuzz";
import { createGain } from "./nodes";

const LOOK_MS = 500;

/** How a guitar enters the rack. */
export interface Routing {
  /** Without a fuzz of its own it stays clean, and joins after the others' fuzz. */
  hasFuzz: boolean;
  /** While fuzz is on, its level moves by this many times the decibels that fuzz adds to a melody. */
  fuzzTrim: number;
  /** Its lane is open before the first note and between notes, so that no touch waits for it. */
  staysOpen?: boolean;
}

function createClean(source: AudioNode, levelOf: LevelOf): Effect {
  const level = new Fader(source.context);
  return {
    output: source.connect(level.node),
    update: (settings, isOn, moment) => level.set(isOn ? levelOf(settings) : 0, moment),
  };
}

/**
 * One guitar's own stretch of the rack, which is either clean or fuzzed. Guitars that shared a fuzz
 * would drown each other, and make tones that neither played. A closed lane is not rendered.
 */
export class Lane {
  /** The mono sum of the guitar's voices. */
  readonly input: AudioNode;
  private readonly clean: Effect["update"];
  private readonly fuzz: Effect["update"];
  private settings = DEFAULT_EFFECTS;
  private isOpen: boolean;
  private nextLook?: ReturnType<typeof setTimeout>;

  /** After `onClosed`, `update` must be called until the lane has run empty. */
  constructor(
    private readonly routing: Routing,
    bus: AudioNode,
    private readonly onClosed: () => void,
  ) {
    const levelOf: LevelOf = ({ fuzzOn, fuzzDrive }) =>
      fuzzOn ? melodyLift(fuzzDrive) ** routing.fuzzTrim : 1;
    this.isOpen = routing.staysOpen ?? false;
    this.input = createGain(bus.context);
    this.clean = createSlot((_, source) => createClean(source, levelOf), this.input, bus);
    this.fuzz = createSlot((_, source) => createFuzz(source, levelOf), this.input, bus);
  }

  update(settings: EffectSettings, moment: Moment): void {
    this.settings = settings;
    const isFuzzed = settings.fuzzOn && this.routing.hasFuzz;
    this.clean(settings, this.isOpen && !isFuzzed, moment);
    this.fuzz(settings, this.isOpen && isFuzzed, moment);
  }

  /** For a note that is about to start. A closed lane is silent, so it opens with no fade. */
  openWhile(isSounding: () => boolean): void {
    if (this.isOpen) return;
    this.isOpen = true;
    this.update(this.settings, { now: this.input.context.currentTime, isFirst: true });
    this.closeAfter(isSounding);
  }

  stop(): void {
    clearTimeout(this.nextLook);
  }

  private closeAfter(isSounding: () => boolean): void {
    this.nextLook = setTimeout(() => {
      if (isSounding()) return this.closeAfter(isSounding);
      this.isOpen = false;
      this.onClosed();
    }, LOOK_MS);
  }
}
