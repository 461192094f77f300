import type { AudioNode, DelayNode } from "react-native-audio-api";
import { EFFECT_LIMITS } from "@/lib/instrument/limits";
import { Branch } from "./branch";
import type { Span } from "./echoTiming";
import { Fader, type Moment } from "./fader";
import { createDelay, onWholeFrame } from "./nodes";

/** Makes the next repeat, or the next two, out of the ones before. */
export class EchoPass {
  readonly delay: DelayNode;
  private readonly send: Fader;
  private readonly branch: Branch;
  private echoSeconds?: number;

  constructor(
    sources: AudioNode[],
    private readonly span: Span,
    target: AudioNode,
  ) {
    this.send = new Fader(target.context);
    this.delay = createDelay(target.context, (span * EFFECT_LIMITS.echoTimeMs.max) / 1000);
    this.branch = new Branch(this.delay, target);
    for (const source of sources) source.connect(this.send.node);
    this.send.node.connect(this.delay);
  }

  update(isNeeded: boolean, level: number, echoSeconds: number, moment: Moment): void {
    this.branch.update(isNeeded, moment.now);
    if (!this.branch.isConnected) return;
    if (echoSeconds !== this.echoSeconds) {
      const seconds = onWholeFrame(this.delay.context, this.span * echoSeconds);
      this.delay.delayTime.setValueAtTime(seconds, moment.now);
      this.echoSeconds = echoSeconds;
    }
    this.send.set(isNeeded ? level : 0, moment);
  }
}
