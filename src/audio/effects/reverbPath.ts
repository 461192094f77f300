import type { AudioNode } from "react-native-audio-api";
import { Branch } from "./branch";
import { Fader, type Moment } from "./fader";
import { createDelay, createFilter, IN_LINE } from "./nodes";

/** A shorter path loses too little to be worth a gain, or a filter. */
const FADED_FROM_SECONDS = 0.01;
const DAMPED_FROM_SECONDS = 0.1;
const DAMPING = { fromHz: 4000, decibelsPerSecond: -30 };
/** -60 dB. A fainter path is left out. */
const FAINTEST_LEVEL = 0.001;

/** A delay that loses as much as sound does in a room over that time. */
export class ReverbPath {
  private readonly fader?: Fader;
  private readonly branch?: Branch;
  private level = 0;
  /** Earlier levels, each until the sound that went in under it has come out. */
  private passing: { level: number; until: number }[] = [];

  constructor(
    sources: AudioNode[],
    private readonly seconds: number,
    target: AudioNode,
  ) {
    const { context } = target;
    let end: AudioNode = createDelay(context, seconds);
    for (const source of sources) source.connect(end);
    if (seconds >= DAMPED_FROM_SECONDS) {
      const gain = DAMPING.decibelsPerSecond * seconds;
      end = end.connect(
        createFilter(context, { type: "highshelf", frequency: DAMPING.fromHz, gain }),
      );
    }
    if (seconds < FADED_FROM_SECONDS) {
      end.connect(target);
    } else {
      this.fader = new Fader(context, IN_LINE);
      this.branch = new Branch(end.connect(this.fader.node), target);
    }
  }

  levelFor(decaySeconds: number): number {
    const level = this.fader ? 10 ** ((-3 * this.seconds) / decaySeconds) : 1;
    return level < FAINTEST_LEVEL ? 0 : level;
  }

  /** A lower level applies at once. A higher one waits for the delay, so that it revives nothing. */
  set(level: number, moment: Moment): void {
    const { now, isFirst } = moment;
    if (level !== this.level && !isFirst) {
      this.passing.push({ level: this.level, until: now + this.seconds });
    }
    this.level = level;
    this.passing = this.passing.filter(({ until }) => until > now);
    this.branch?.update(level > 0, now);
    if (!this.branch?.isConnected) return;
    this.fader?.set(Math.min(level, ...this.passing.map((earlier) => earlier.level)), moment);
  }
}
