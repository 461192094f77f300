import { passGains } from "./echoGains";
import { EchoLeftovers } from "./echoLeftovers";
import { EchoPass } from "./echoPass";
import type { CreateEffect } from "./effect";
import { FADE_SECONDS, Fader, type Moment } from "./fader";

/**
 * A feedback loop, unrolled into a row of passes: on phones a real loop repeats only once. Two
 * passes make the first two repeats, and each further one delays a pair, which halves the cost.
 *
 * A new time would click where sound enters a phone's delay, and where it leaves a browser's. So
 * all gains dip for a moment while the time changes, and what the delays hold plays on.
 */
export const createEcho: CreateEffect = (context, source) => {
  const mix = new Fader(context);
  const pairs = new Fader(context);
  pairs.node.connect(mix.node);
  const leftovers = new EchoLeftovers();
  const first = new EchoPass([source], 1, mix.node);
  const second = new EchoPass([first.delay], 1, mix.node);
  const passes = [first, second, new EchoPass([first.delay, second.delay], 2, pairs.node)];
  let seconds = 0;
  let last: Moment = { now: -Infinity, isFirst: true };

  return {
    output: mix.node,
    update({ echoTimeMs, echoFeedback, echoMix }, isOn, { now, isFirst }) {
      const dips = isOn && !isFirst && echoTimeMs / 1000 !== seconds;
      // A dip must overlap no other move of the gains.
      if ((dips || last.dips) && now < last.now + FADE_SECONDS) return;
      const moment = (last = { now, isFirst, dips });
      if (isOn) seconds = echoTimeMs / 1000;

      const gains = isOn ? passGains(echoFeedback / 100) : [];
      while (passes.length < gains.length) {
        passes.push(new EchoPass([passes[passes.length - 1].delay], 2, pairs.node));
      }
      leftovers.update(isOn ? seconds : undefined, now);
      const singlesGate = Number(isOn && leftovers.haveLeft(1, now));
      const pairsGate = Number(isOn && leftovers.haveLeft(2, now));
      passes.forEach((pass, index) => {
        const gate = [1, singlesGate, singlesGate][index] ?? pairsGate;
        pass.update(index < gains.length, gate * (gains[index] ?? 0), seconds, moment);
      });
      pairs.set(pairsGate, moment);
      mix.set((singlesGate * echoMix) / 100, moment);
    },
  };
};
