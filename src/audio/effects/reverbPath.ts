import type { AudioNode } from "react-native-audio-api";
import { FADE_SECONDS, Fader, type Moment } from "./fader";
import { createDelay, createFilter, IN_LINE } from "./nodes";

/** A shorter path holds too little sound to be worth a gate, or loses too little for a filter. */
const GATED_FROM_SECONDS = 0.04;
const DAMPED_FROM_SECONDS = 0.1;
const DAMPING = { fromHz: 4000, decibelsPerSecond: -30 };

/** A delay that loses as much as sound does in a room over that time. */
export class ReverbPath {
  readonly output: AudioNode;
  private readonly send: Fader;
  private readonly gate?: Fader;
  private level = 0;
  private gateLevel = 1;
  private gateOpensAt = 0;

  constructor(
    sources: AudioNode[],
    readonly seconds: number,
  ) {
    const { context } = sources[0];
    this.send = new Fader(context);
    for (const source of sources) source.connect(this.send.node);
    this.output = this.send.node.connect(createDelay(context, seconds, IN_LINE));
    if (seconds >= DAMPED_FROM_SECONDS) {
      const gain = DAMPING.decibelsPerSecond * seconds;
      const damping = createFilter(context, { type: "highshelf", frequency: DAMPING.fromHz, gain });
      this.output = this.output.connect(damping);
    }
    if (seconds >= GATED_FROM_SECONDS) {
      this.gate = new Fader(context, IN_LINE);
      this.output = this.output.connect(this.gate.node);
    }
  }

  /**
   * The level is set in front of the delay, so that raising it revives nothing. Lowering it also
   * lowers the gate behind, until the louder sound in the delay has passed.
   */
  set(level: number, moment: Moment): void {
    if (level < this.level) {
      this.gateLevel *= level / this.level;
      this.gateOpensAt = moment.now + FADE_SECONDS + this.seconds;
    } else if (moment.now >= this.gateOpensAt) {
      this.gateLevel = 1;
    }
    this.level = level;
    this.send.set(level, moment);
    this.gate?.set(this.gateLevel, moment);
  }
}
