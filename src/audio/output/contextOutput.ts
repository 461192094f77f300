import { delay, once } from "es-toolkit";
import type { AudioContext } from "react-native-audio-api";
import { createRack, type Rack } from "../effects/rack";
import { type Part, PARTS } from "../parts";
import type { SampleBank } from "../samples/sampleBank";
import type { SampledVoice } from "../voices/sampledVoice";
import { Sampler } from "../voices/sampler";
import type { AudioOutput } from "../types";

const POLL_MS = 5;

/** The real output: a sampler for each guitar into the effects rack, on one audio context. */
export function createContextOutput(context: AudioContext, samples: SampleBank): AudioOutput {
  // These are made on first use, since the graph may be touched only once the context runs.
  let builtRack: Rack | undefined;
  const rack = (): Rack => (builtRack ??= createRack(context, Object.values(PARTS)));
  const samplers = new Map<Part, Sampler>();
  const allVoices = (): SampledVoice[] => [...samplers.values()].flatMap(({ voices }) => voices);

  let isClosed = false;
  const isStarting = (): boolean => !isClosed && context.state !== "running";
  const untilStarted = once(async () => {
    while (isStarting()) await delay(POLL_MS);
  });

  return {
    isRunning: () => context.state === "running",
    now: () => context.currentTime,
    async resume() {
      await context.resume();
      // Android resolves while its stream is still starting.
      await untilStarted();
    },
    close() {
      isClosed = true;
      builtRack?.stop();
      for (const sampler of samplers.values()) sampler.close();
      return context.close();
    },
    keepOnly: (sound, midis) => samples.keepOnly(context, sound, midis),
    forgetRequests: () => samples.forgetRequests(),
    load: ({ sound, midi }) => samples.load(context, sound, midi),
    isLoaded: ({ sound, midi }) => samples.get(context, sound, midi) !== undefined,
    channelFor(part) {
      if (!samplers.has(part))
        samplers.set(part, new Sampler(part, rack().laneOf(part), samples, allVoices));
      return samplers.get(part)!;
    },
    setEffects: (settings) => rack().apply(settings),
  };
}
