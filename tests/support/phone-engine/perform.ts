import path from "node:path";
import { AudioContext } from "react-native-audio-api";
import { createContextOutput } from "@/audio/contextOutput";
import { GuitarEngine } from "@/audio/engine";
import { SampleBank, type SampleLoader } from "@/audio/sampleBank";
import type { AudioEngine } from "@/audio/types";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { PLAYABLE_MIDI } from "@/lib/instrument/limits";
import type { Sound } from "@/lib/instrument/sounds";
import { range } from "es-toolkit";
import { startForScore } from "../startForScore";
import { type At, type Recording, render } from "./render";

export const ALL_MIDIS = range(PLAYABLE_MIDI.min, PLAYABLE_MIDI.max + 1);

export const loadBundledSample: SampleLoader = (context, sound, root) =>
  context.decodeAudioData(path.join(__dirname, `../../../assets/samples/${sound}-${root}.flac`));

/** Samples of a made-up waveform. A root's note plays it unshifted. */
export function samplesOf(
  wave: (seconds: number, root: number) => number,
  seconds = 7,
): SampleBank {
  return new SampleBank(async (context, _sound, root) => {
    const { sampleRate } = context;
    const data = Float32Array.from({ length: seconds * sampleRate }, (_, i) =>
      wave(i / sampleRate, root),
    );
    const buffer = context.createBuffer(1, data.length, sampleRate);
    buffer.copyToChannel(data, 0);
    return buffer;
  });
}

const bundledSamples = new SampleBank(loadBundledSample);

export interface Setup {
  seconds: number;
  sampleRate?: number;
  sound?: Sound;
  /** The notes to decode beforehand. */
  midis?: number[];
  samples?: SampleBank;
  effects?: Partial<EffectSettings>;
}

/** Plays the app's real engine on the phone's DSP, and returns what came out. */
export function perform(
  setup: Setup,
  play: (engine: AudioEngine, at: At) => unknown,
): Promise<Recording> {
  const { seconds, sampleRate = 48000, sound = "acoustic", samples = bundledSamples } = setup;
  const { midis = ALL_MIDIS, effects = {} } = setup;
  return render(seconds, sampleRate, async (at) => {
    let closed: Promise<void> | undefined;
    const engine = new GuitarEngine(async () => {
      const output = createContextOutput(new AudioContext({ sampleRate }), samples);
      return { ...output, close: () => (closed = output.close()) };
    });
    await startForScore(engine, { sound, midis, effects });
    await play(engine, at);
    at(seconds, async () => {
      engine.stop();
      await new Promise((resolve) => setImmediate(resolve));
      await closed;
    });
  });
}

/** The hardest pluck of one note, with no effects. */
export async function renderNote(
  sound: Sound,
  midi: number,
  { seconds, sampleRate }: Pick<Setup, "seconds" | "sampleRate">,
): Promise<Float32Array> {
  const { left } = await perform({ seconds, sampleRate, sound }, (engine) =>
    engine.noteOn(0, midi),
  );
  return left;
}
