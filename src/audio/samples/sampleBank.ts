import { uniq } from "es-toolkit";
import type { AudioBuffer, BaseAudioContext } from "react-native-audio-api";
import type { Sound } from "@/lib/instrument/sounds";
import { Sample } from "./sample";
import { sampleRootFor, takesFor } from "./sampleRoots";

export type SampleLoader = (
  context: BaseAudioContext,
  sound: Sound,
  root: number,
) => Promise<AudioBuffer>;

interface Entry {
  request?: Promise<Sample>;
  sample?: Sample;
}

/** Samples kept beyond the instrument's own: enough for the drone and Try together. */
const MAX_GUESTS = 5;
/** Keeps all within 30 MB. */
const MAX_SAMPLES = 24;

function forgetUnanswered(entry: Entry): void {
  if (!entry.sample) entry.request = undefined;
}

/** Phones play a buffer of another sample rate out of tune, so the rate is part of the key. */
const keyOf = (context: BaseAudioContext, sound: Sound, root: number): string =>
  `${context.sampleRate} ${sound} ${root}`;

/** Decoded samples. They outlive a context, so that returning to the app decodes nothing. */
export class SampleBank {
  private readonly entries = new Map<string, Entry>();
  private wanted = new Set<string>();

  constructor(
    private readonly loadSample: SampleLoader,
    private readonly rootsFor: (midi: number) => number[] = takesFor,
  ) {}

  /** The sample nearest to a note. */
  get(context: BaseAudioContext, sound: Sound, midi: number): Sample | undefined {
    return this.entries.get(keyOf(context, sound, sampleRootFor(midi)))?.sample;
  }

  /** The decoded samples that can play a note, the nearest first. */
  takes(context: BaseAudioContext, sound: Sound, midi: number): Sample[] {
    return this.rootsFor(midi).flatMap(
      (root) => this.entries.get(keyOf(context, sound, root))?.sample ?? [],
    );
  }

  load(context: BaseAudioContext, sound: Sound, midi: number): Promise<unknown> {
    return this.loadRoot(context, sound, sampleRootFor(midi));
  }

  keepOnly(context: BaseAudioContext, sound: Sound, midis: number[]): Promise<unknown> {
    const roots = uniq(midis.flatMap((midi) => this.rootsFor(midi)));
    this.wanted = new Set(roots.map((root) => keyOf(context, sound, root)));
    this.dropOldGuests();
    return Promise.all(roots.map((root) => this.loadRoot(context, sound, root)));
  }

  forgetRequests(): void {
    this.entries.forEach(forgetUnanswered);
  }

  private loadRoot(context: BaseAudioContext, sound: Sound, root: number): Promise<unknown> {
    const key = keyOf(context, sound, root);
    const entry = this.entries.get(key) ?? {};
    this.entries.set(key, entry);
    this.dropOldGuests();
    entry.request ??= this.loadSample(context, sound, root).then(
      (buffer) => (entry.sample ??= new Sample(buffer, root)),
      (error) => {
        forgetUnanswered(entry);
        throw error;
      },
    );
    return entry.request;
  }

  private dropOldGuests(): void {
    const guests = [...this.entries.keys()].filter((key) => !this.wanted.has(key));
    const room = Math.min(MAX_GUESTS, MAX_SAMPLES - this.wanted.size);
    for (const guest of guests.slice(0, -room)) this.entries.delete(guest);
  }
}
