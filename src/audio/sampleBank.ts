import { uniq } from "es-toolkit";
import type { AudioBuffer, BaseAudioContext } from "react-native-audio-api";
import { STRING_LIMITS } from "@/lib/instrument/limits";
import type { Sound } from "@/lib/instrument/sounds";
import { Sample } from "./sample";
import { sampleRootFor, takesFor } from "./sampleRoots";

export type SampleLoader = (
  context: BaseAudioContext,
  sound: Sound,
  root: number,
) => Promise<AudioBuffer>;

interface Entry {
  loading: Promise<unknown>;
  sample?: Sample;
}

/** Samples kept beyond the instrument's own: enough to test each string of another. */
const MAX_GUESTS = STRING_LIMITS.max;

/** Phones play a buffer of another sample rate out of tune, so the rate is part of the key. */
const keyOf = (context: BaseAudioContext, sound: Sound, midi: number): string =>
  `${context.sampleRate} ${sound} ${sampleRootFor(midi)}`;

/** Decoded samples. They outlive a context, so that returning to the app decodes nothing. */
export class SampleBank {
  private readonly entries = new Map<string, Entry>();
  private wanted = new Set<string>();

  constructor(
    private readonly loadSample: SampleLoader,
    private readonly rootsFor = takesFor,
  ) {}

  /** The sample nearest to a note. */
  get(context: BaseAudioContext, sound: Sound, midi: number): Sample | undefined {
    return this.entries.get(keyOf(context, sound, midi))?.sample;
  }

  /** The decoded samples that can play a note, the nearest first. */
  takes(context: BaseAudioContext, sound: Sound, midi: number): Sample[] {
    return this.rootsFor(midi).flatMap((root) => this.get(context, sound, root) ?? []);
  }

  load(context: BaseAudioContext, sound: Sound, midi: number): Promise<unknown> {
    const key = keyOf(context, sound, midi);
    const known = this.entries.get(key);
    if (known) return known.loading;
    const root = sampleRootFor(midi);
    const entry: Entry = {
      loading: this.loadSample(context, sound, root).then(
        (buffer) => (entry.sample = new Sample(buffer, root)),
        (error) => {
          this.entries.delete(key);
          throw error;
        },
      ),
    };
    this.entries.set(key, entry);
    for (const guest of this.guests().slice(0, -MAX_GUESTS)) this.entries.delete(guest);
    return entry.loading;
  }

  keepOnly(context: BaseAudioContext, sound: Sound, midis: number[]): Promise<unknown> {
    const roots = uniq(midis.flatMap((midi) => this.rootsFor(midi)));
    this.wanted = new Set(roots.map((root) => keyOf(context, sound, root)));
    for (const guest of this.guests()) this.entries.delete(guest);
    return Promise.all(roots.map((root) => this.load(context, sound, root)));
  }

  /** The oldest first. */
  private guests(): string[] {
    return [...this.entries.keys()].filter((key) => !this.wanted.has(key));
  }
}
