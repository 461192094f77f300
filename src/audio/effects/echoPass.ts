import type { AudioNode, DelayNode } from "react-native-audio-api";
import { Branch } from "./branch";
import { longestEchoSeconds, type Span } from "./delayLengths";
import { DIP_BOTTOM_SECONDS, Fader, type Moment } from "./fader";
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
    this.delay = createDelay(target.context, longestEchoSeconds(span));
    this.branch = new Branch(this.delay, target);
    for (const source of sources) source.connect(this.send.node);
    this.send.node.connect(this.delay);
  }

  update(level: number, echoSeconds: number, moment: Moment): void {
    this.branch.update(level > 0, moment.now);
    if (!this.branch.isConnected) return;
    if (echoSeconds !== this.echoSeconds) {
      const seconds = onWholeFrame(this.delay.context, this.span * echoSeconds);
      // Without a dip, this pass has just been connected and is empty.
      const wait = moment.dips ? DIP_BOTTOM_SECONDS : 0;
      this.delay.delayTime.setValueAtTime(seconds, moment.now + wait);
      this.echoSeconds = echoSeconds;
    }
    this.send.set(level, moment);
  }
}
