import { passGains } from "./echoGains";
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
  const first = new EchoPass([source], 1, mix.node);
  const second = new EchoPass([first.delay], 1, mix.node);
  const passes = [first, second, new EchoPass([first.delay, second.delay], 2, mix.node)];
  let seconds = 0;
  let last: Moment = { now: -Infinity, isFirst: true };

  return {
    output: mix.node,
    update({ echoTimeMs, echoFeedback, echoMix }, isOn, { now, isFirst }) {
      const dips = !isFirst && echoTimeMs / 1000 !== seconds;
      // A dip must overlap no other move of the gains.
      if ((dips || last.dips) && now < last.now + FADE_SECONDS) return;
      const moment = (last = { now, isFirst, dips });
      seconds = echoTimeMs / 1000;

      const gains = isOn ? passGains(echoFeedback / 100) : [];
      while (passes.length < gains.length) {
        passes.push(new EchoPass([passes[passes.length - 1].delay], 2, mix.node));
      }
      passes.forEach((pass, index) => pass.update(gains[index] ?? 0, seconds, moment));
      mix.set(isOn ? echoMix / 100 : 0, moment);
    },
  };
};
