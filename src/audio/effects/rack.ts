import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { createCeiling } from "./ceiling";
import { createEcho } from "./echo";
import { createSlot } from "./effect";
import { Fader } from "./fader";
import { createFuzz } from "./fuzz";
import { createGain } from "./nodes";
import { createPacer, type Pacer } from "./pacer";
import { createReverb } from "./reverb";

/** Its settings must come once before the first note, and may then come at any rate. */
export interface Rack extends Pacer<EffectSettings> {
  /** The mono sum of all voices. */
  input: AudioNode;
  /** For sound that stays clean, and still gets the echo and the reverb. */
  afterFuzz: AudioNode;
}

/** Phones switch off the nodes behind a source that has ended, and with them every tail. */
function keepAwake(node: AudioNode): void {
  const silence = node.context.createConstantSource();
  silence.offset.value = 0;
  silence.connect(node);
  silence.start();
}

/** Fuzz, echo and reverb in a row. Fuzz replaces the clean sound; the others add to it. */
export function createRack(context: BaseAudioContext): Rack {
  const input = createGain(context);
  const clean = new Fader(context);
  const afterFuzz = createGain(context);
  const afterEcho = createGain(context);
  const ceiling = createCeiling(context);
  keepAwake(input);
  input.connect(clean.node).connect(afterFuzz).connect(afterEcho).connect(ceiling);

  const fuzz = createSlot(createFuzz, input, afterFuzz);
  const echo = createSlot(createEcho, afterFuzz, afterEcho);
  const reverb = createSlot(createReverb, afterEcho, ceiling);

  const pacer = createPacer<EffectSettings>(context, (settings, moment) => {
    clean.set(settings.fuzzOn ? 0 : 1, moment);
    fuzz(settings, settings.fuzzOn, moment);
    echo(settings, settings.echoOn && settings.echoMix > 0, moment);
    reverb(settings, settings.reverbOn && settings.reverbMix > 0, moment);
  });
  return { input, afterFuzz, ...pacer };
}
