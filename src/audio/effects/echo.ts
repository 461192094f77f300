import type { AudioNode, DelayNode } from "react-native-audio-api";
import { EFFECT_LIMITS } from "@/lib/limits";
import { Branch } from "./branch";
import { EchoTiming } from "./echoTiming";
import type { CreateEffect } from "./effect";
import { Fader, type Moment } from "./fader";
import { createDelay, onWholeFrame } from "./nodes";

const MOST_REPEATS = 32;
/** -60 dB. Fainter repeats are left out, which spares most of the passes. */
const FAINTEST_REPEAT = 0.001;

const repeatCount = (feedback: number): number =>
  Math.min(MOST_REPEATS, 1 + Math.floor(Math.log(FAINTEST_REPEAT) / Math.log(feedback)));

/** One trip around the feedback loop, which makes one repeat. */
class Pass {
  readonly delay: DelayNode;
  private readonly send: Fader;
  private readonly branch: Branch;
  private seconds?: number;

  constructor(source: AudioNode, output: AudioNode) {
    this.send = new Fader(source.context);
    this.delay = createDelay(source.context, EFFECT_LIMITS.echoTimeMs.max / 1000);
    this.branch = new Branch(this.delay, output);
    source.connect(this.send.node).connect(this.delay);
  }

  update(isNeeded: boolean, level: number, seconds: number, moment: Moment): void {
    this.branch.update(isNeeded, moment.now);
    if (!this.branch.isConnected) return;
    if (seconds !== this.seconds) {
      this.delay.delayTime.setValueAtTime(onWholeFrame(this.delay.context, seconds), moment.now);
      this.seconds = seconds;
    }
    this.send.set(isNeeded ? level : 0, moment);
  }
}

/** A feedback loop, unrolled into a row of passes: on phones a real loop repeats only once. */
export const createEcho: CreateEffect = (context, source) => {
  const mix = new Fader(context);
  const timing = new EchoTiming();
  const passes: Pass[] = [];

  return {
    output: mix.node,
    update({ echoTimeMs, echoFeedback, echoMix }, isOn, moment) {
      const feedback = echoFeedback / 100;
      const count = isOn ? repeatCount(feedback) : 0;
      while (passes.length < count) passes.push(new Pass(passes.at(-1)?.delay ?? source, mix.node));

      const { seconds, isRecording, isPlaying } = timing.update(
        isOn ? echoTimeMs / 1000 : undefined,
        moment.now,
      );
      passes.forEach((pass, index) => {
        const level = index === 0 ? Number(isRecording) : Number(isPlaying) * feedback;
        pass.update(index < count, level, seconds, moment);
      });
      mix.set(isPlaying ? echoMix / 100 : 0, moment);
    },
  };
};
