import { EchoPass } from "./echoPass";
import { EchoTiming } from "./echoTiming";
import type { CreateEffect } from "./effect";
import { Fader } from "./fader";

const MOST_REPEATS = 32;
/** -60 dB. Fainter repeats are left out, which spares most of the passes. */
const FAINTEST_REPEAT = 0.001;

function passCount(feedback: number): number {
  const repeats = 1 + Math.floor(Math.log(FAINTEST_REPEAT) / Math.log(feedback));
  return Math.min(repeats, 1 + Math.ceil(Math.min(repeats, MOST_REPEATS) / 2));
}

/**
 * A feedback loop, unrolled into a row of passes: on phones a real loop repeats only once. Two
 * passes make the first two repeats, and each further one delays a pair, which halves the cost.
 */
export const createEcho: CreateEffect = (context, source) => {
  const mix = new Fader(context);
  const pairs = new Fader(context);
  pairs.node.connect(mix.node);
  const timing = new EchoTiming();
  const first = new EchoPass([source], 1, mix.node);
  const second = new EchoPass([first.delay], 1, mix.node);
  const passes = [first, second, new EchoPass([first.delay, second.delay], 2, pairs.node)];

  return {
    output: mix.node,
    update({ echoTimeMs, echoFeedback, echoMix }, isOn, moment) {
      const feedback = echoFeedback / 100;
      const count = isOn ? passCount(feedback) : 0;
      while (passes.length < count) {
        passes.push(new EchoPass([passes[passes.length - 1].delay], 2, pairs.node));
      }

      timing.update(isOn ? echoTimeMs / 1000 : undefined, moment.now);
      const singlesGate = Number(timing.isPlaying(1, moment.now));
      const pairsGate = Number(timing.isPlaying(2, moment.now));
      const firstLevels = [
        Number(timing.isRecording),
        singlesGate * feedback,
        singlesGate * feedback ** 2,
      ];
      passes.forEach((pass, index) => {
        const level = firstLevels[index] ?? pairsGate * feedback ** 2;
        pass.update(index < count, level, timing.seconds, moment);
      });
      pairs.set(pairsGate, moment);
      mix.set((singlesGate * echoMix) / 100, moment);
    },
  };
};
