import { uniq } from "es-toolkit";
import type { AudioBuffer, BaseAudioContext } from "react-native-audio-api";
import type { Sound } from "@/lib/instrument/sounds";
import { sampleRootFor } from "./sampleRoots";

export type SampleLoader = (
  context: BaseAudioContext,
  sound: Sound,
  root: number,
) => Promise<AudioBuffer>;

interface Entry {
  loading: Promise<unknown>;
  buffer?: AudioBuffer;
}

/** Phones play a buffer of another sample rate out of tune, so the rate is part of the key. */
const keyOf = (context: BaseAudioContext, sound: Sound, midi: number): string =>
  `${context.sampleRate} ${sound} ${sampleRootFor(midi)}`;

/** Decoded samples. They outlive a context, so that returning to the app decodes nothing. */
export class SampleBank {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly loadSample: SampleLoader) {}

  get(context: BaseAudioContext, sound: Sound, midi: number): AudioBuffer | undefined {
    return this.entries.get(keyOf(context, sound, midi))?.buffer;
  }

  load(context: BaseAudioContext, sound: Sound, midi: number): Promise<unknown> {
    const key = keyOf(context, sound, midi);
    const known = this.entries.get(key);
    if (known) return known.loading;
    const entry: Entry = {
      loading: this.loadSample(context, sound, sampleRootFor(midi)).then(
        (buffer) => (entry.buffer = buffer),
        (error) => {
          this.entries.delete(key);
          throw error;
        },
      ),
    };
    this.entries.set(key, entry);
    return entry.loading;
  }

  keepOnly(context: BaseAudioContext, sound: Sound, midis: number[]): Promise<unknown> {
    const roots = uniq(midis.map(sampleRootFor));
    const wanted = new Set(roots.map((root) => keyOf(context, sound, root)));
    for (const key of this.entries.keys()) if (!wanted.has(key)) this.entries.delete(key);
    return Promise.all(roots.map((root) => this.load(context, sound, root)));
  }
}
