// The rack alone on the phone engine, so that what it does can be told from what voices do.
import assert from "node:assert/strict";
import { createRack } from "@/audio/effects/rack";
import { PARTS } from "@/audio/parts";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import { createContext } from "../../support/phone-engine/context";
import { render } from "../../support/phone-engine/render";
import { between } from "../../support/signal";
import { RATE } from "./effects";

export const sampled = (wave, seconds, sampleRate = RATE) =>
  Float32Array.from({ length: seconds * sampleRate }, (_, frame) => wave(frame / sampleRate));

/** A tenth of a second of tone, which starts and ends smoothly. */
export const blip = (s) =>
  s >= 0 && s < 0.1 ? 0.25 * Math.sin(10 * Math.PI * s) ** 2 * Math.sin(2 * Math.PI * 440 * s) : 0;

/** Nothing above 250 Hz, and soft enough for fuzz to leave the highs empty too. */
export function lowChord(s) {
  const rise = Math.min(1, s / 0.2);
  const partials = [110, 165, 220].map((hz) => Math.sin(2 * Math.PI * hz * s));
  return 0.01 * rise ** 2 * (3 - 2 * rise) * partials.reduce((a, b) => a + b);
}

/** Plays `wave`, a function of seconds, and makes each [seconds, change] to the settings in turn. */
export function throughRack(
  { seconds, sampleRate = RATE, wave, effects, part = PARTS.player, staleSeconds },
  changes = [],
) {
  return render(seconds, sampleRate, async (at) => {
    const context = createContext(sampleRate, staleSeconds);
    await context.resume();
    const rack = createRack(context, Object.values(PARTS));
    let settings = { ...DEFAULT_EFFECTS, ...effects };
    rack.apply(settings);
    for (const [time, change] of changes) {
      at(time, () => rack.apply((settings = { ...settings, ...change })));
    }
    const input = sampled(wave, seconds, sampleRate);
    const buffer = context.createBuffer(1, input.length, sampleRate);
    buffer.copyToChannel(input, 0);
    const source = context.createBufferSource();
    source.buffer = buffer;
    const lane = rack.laneOf(part);
    lane.openWhile(() => true);
    source.connect(lane.input);
    source.start();
    at(seconds, () => {
      rack.stop();
      return context.close();
    });
  });
}

const IMPULSE_LEVEL = 0.25;

/** What the effects add to an impulse. */
export async function impulseResponse(effects, seconds, sampleRate = RATE) {
  const wave = (s) => (s === 0 ? IMPULSE_LEVEL : 0);
  const { left, right } = await throughRack({ seconds, sampleRate, effects, wave });
  return [left, right].map((side) => {
    const response = between(side, sampleRate, 0, seconds).map((v) => v / IMPULSE_LEVEL);
    assert.ok(response[0] > 0.5, "the impulse itself is heard");
    response[0] -= 1;
    return response;
  });
}
