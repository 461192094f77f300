import path from "node:path";
import { createContextOutput } from "@/audio/output/contextOutput";
import { GuitarEngine } from "@/audio/engine";
import { SOLO_GAIN } from "@/audio/voices/headroom";
import { sampleRootFor } from "@/audio/samples/sampleRoots";
import { SampleBank, type SampleLoader } from "@/audio/samples/sampleBank";
import type { AudioEngine, NoteOptions } from "@/audio/types";
import type { EffectSettings } from "@/lib/instrument/effectSettings";
import { PLAYABLE_MIDI } from "@/lib/instrument/limits";
import type { Sound } from "@/lib/instrument/sounds";
import { range } from "es-toolkit";
import { startForScore } from "../startForScore";
import { createContext } from "./context";
import { type At, type Recording, render } from "./render";

export const ALL_MIDIS = range(PLAYABLE_MIDI.min, PLAYABLE_MIDI.max + 1);

export const loadBundledSample: SampleLoader = (context, sound, root) =>
  context.decodeAudioData(path.join(__dirname, `../../../assets/samples/${sound}-${root}.flac`));

/** Samples of a made-up waveform, with one take. A root's note, alone, reaches the rack as it is. */
export function samplesOf(
  wave: (seconds: number, root: number) => number,
  seconds = 7,
): SampleBank {
  const load: SampleLoader = async (context, _sound, root) => {
    const { sampleRate } = context;
    const data = Float32Array.from(
      { length: seconds * sampleRate },
      (_, i) => wave(i / sampleRate, root) / SOLO_GAIN,
    );
    const buffer = context.createBuffer(1, data.length, sampleRate);
    buffer.copyToChannel(data, 0);
    return buffer;
  };
  return new SampleBank(load, (midi) => [sampleRootFor(midi)]);
}

/** These cannot reach the ceiling, so four times their sound is the undistorted one. */
export const quarterLevelSamples = new SampleBank(async (context, sound, root) => {
  const buffer = await loadBundledSample(context, sound, root);
  buffer.copyToChannel(
    buffer.getChannelData(0).map((value) => value / 4),
    0,
  );
  return buffer;
});

const bundledSamples = new SampleBank(loadBundledSample);

export interface Setup {
  seconds: number;
  sampleRate?: number;
  sound?: Sound;
  /** The notes to decode beforehand. */
  midis?: number[];
  samples?: SampleBank;
  effects?: Partial<EffectSettings>;
  /** How many frames the driver takes at a time: whole blocks. */
  pullFrames?: number;
  staleSeconds?: number;
}

/** Plays the app's real engine on the phone's DSP, and returns what came out. */
export function perform(
  setup: Setup,
  play: (engine: AudioEngine, at: At, pull: () => void) => unknown,
): Promise<Recording> {
  const { seconds, sampleRate = 48000, sound = "acoustic", samples = bundledSamples } = setup;
  const { midis = ALL_MIDIS, effects = {} } = setup;
  const arrange = async (at: At, pull: () => void): Promise<void> => {
    let closed: Promise<void> | undefined;
    const engine = new GuitarEngine(async () => {
      const output = createContextOutput(createContext(sampleRate, setup.staleSeconds), samples);
      return { ...output, close: () => (closed = output.close()) };
    });
    await startForScore(engine, { sound, midis, effects });
    await play(engine, at, pull);
    at(seconds, async () => {
      engine.stop();
      await new Promise((resolve) => setImmediate(resolve));
      await closed;
    });
  };
  return render(seconds, sampleRate, arrange, setup.pullFrames);
}

/** One note with no effects, by default the hardest pluck. Take 1 is how it sounds when repeated. */
export async function renderNote(
  sound: Sound,
  midi: number,
  options: Pick<Setup, "seconds" | "sampleRate"> & NoteOptions & { take?: number },
): Promise<Float32Array> {
  const { seconds, sampleRate, take = 0, ...pluck } = options;
  const { left } = await perform({ seconds, sampleRate, sound }, (engine) => {
    // Queued for later, and so cancelled by the note that counts.
    if (take === 1) engine.noteOn(0, midi, { at: seconds });
    engine.noteOn(0, midi, pluck);
  });
  return left;
}
