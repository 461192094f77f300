import { delay } from "es-toolkit";
import type { AudioContext } from "react-native-audio-api";
import { createRack, type Rack } from "../effects/rack";
import type { SampleBank } from "../samples/sampleBank";
import { Sampler } from "../voices/sampler";
import type { AudioOutput } from "../types";

const POLL_MS = 5;
const START_LIMIT_MS = 2000;

/** The real output: sampled voices into the effects rack, on one audio context. */
export function createContextOutput(context: AudioContext, samples: SampleBank): AudioOutput {
  // Both are made on first use, since the graph may be touched only once the context runs.
  let builtRack: Rack | undefined;
  let builtSampler: Sampler | undefined;
  const rack = (): Rack => (builtRack ??= createRack(context));
  const sampler = (): Sampler => (builtSampler ??= new Sampler(rack(), samples));

  return {
    isRunning: () => context.state === "running",
    now: () => context.currentTime,
    async resume() {
      await context.resume();
      // Android resolves while its stream is still starting.
      for (let waitedMs = 0; context.state !== "running"; waitedMs += POLL_MS) {
        if (waitedMs >= START_LIMIT_MS) throw new Error("The audio output did not start");
        await delay(POLL_MS);
      }
    },
    close() {
      builtRack?.stop();
      builtSampler?.close();
      return context.close();
    },
    keepOnly: (sound, midis) => samples.keepOnly(context, sound, midis),
    losePatience: () => samples.losePatience(),
    load: ({ sound, midi }) => samples.load(context, sound, midi),
    isLoaded: ({ sound, midi }) => samples.get(context, sound, midi) !== undefined,
    anticipate: (note) => sampler().anticipate(note),
    play: (note, at) => sampler().play(note, at),
    setEffects: (settings) => rack().apply(settings),
  };
}
