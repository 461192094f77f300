import type { AudioNode, BaseAudioContext } from "react-native-audio-api";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { createCeiling } from "./ceiling";
import { createEcho } from "./echo";
import { createSlot } from "./effect";
import { Lane, type Routing } from "./lane";
import { createGain } from "./nodes";
import { createPacer, type Pacer } from "./pacer";
import { createReverb } from "./reverb";

/** Its settings must come once before the first note, and may then come at any rate. */
export interface Rack extends Pick<Pacer<EffectSettings>, "apply" | "stop"> {
  /** Takes one of the routings that the rack was made with. */
  laneOf(routing: Routing): Lane;
}

/** Phones switch off the nodes behind a source that has ended, and with them every tail. */
function keepAwake(context: BaseAudioContext, nodes: AudioNode[]): void {
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  for (const node of nodes) silence.connect(node);
  silence.start();
}

/**
 * Fuzz, echo and reverb in a row. Fuzz replaces the clean sound, in each guitar's own lane. The
 * others add to the sum of the lanes, of which one must stay open for their tails to play.
 */
export function createRack(context: BaseAudioContext, routings: Routing[]): Rack {
  const afterFuzz = createGain(context);
  const afterEcho = createGain(context);
  const ceiling = createCeiling(context);
  afterFuzz.connect(afterEcho).connect(ceiling);

  const lanes = routings.map((routing) => new Lane(routing, afterFuzz, () => pacer.wake()));
  const inputs = lanes.map(({ input }) => input);
  keepAwake(context, inputs);
  const echo = createSlot(createEcho, afterFuzz, afterEcho);
  const reverb = createSlot(createReverb, afterEcho, ceiling);

  const pacer: Pacer<EffectSettings> = createPacer(context, (settings, moment) => {
    for (const lane of lanes) lane.update(settings, moment);
    echo(settings, settings.echoOn && settings.echoMix > 0, moment);
    reverb(settings, settings.reverbOn && settings.reverbMix > 0, moment);
  });

  return {
    laneOf: (routing) => lanes[routings.indexOf(routing)],
    apply: pacer.apply,
    stop() {
      pacer.stop();
      for (const lane of lanes) lane.stop();
    },
  };
}
