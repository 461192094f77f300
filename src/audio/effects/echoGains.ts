/** The first two passes make one repeat each, and the others two. */
const MOST_PASSES = 17;
/** What the last passes lose beyond the feedback, so that the longest echo dies away too. */
const LAST_LOSSES_DB = [3, 6, 10, 13];
/** -60 dB. Fainter repeats are left out, which spares most of the passes. */
const FAINTEST_REPEAT = 0.001;

/**
 * The gain in front of each pass that can be heard.
 * @example passGains(0.5) // [1, 0.5, 0.25, 0.25, 0.25, 0.25]: ten repeats, each half the last
 */
export function passGains(feedback: number): number[] {
  const gains = [1];
  for (let pass = 1; pass < MOST_PASSES; pass++) {
    const lossDb = LAST_LOSSES_DB[pass - MOST_PASSES + LAST_LOSSES_DB.length] ?? 0;
    gains.push(feedback ** Math.min(pass, 2) * 10 ** (-lossDb / 20));
  }
  const loudestRepeat = (pass: number): number =>
    pass < 2 ? gains[pass] : gains.slice(2, pass + 1).reduce((level, gain) => level * gain);
  return gains.filter((_, pass) => loudestRepeat(pass) >= FAINTEST_REPEAT);
}
