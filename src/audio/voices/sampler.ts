import { difference, partition, sumBy } from "es-toolkit";
import type { Lane } from "../effects/lane";
import { LEAD_SECONDS } from "../effects/nodes";
import type { Part } from "../parts";
import type { Sample } from "../samples/sample";
import type { SampleBank } from "../samples/sampleBank";
import { powerBeside, strumGain } from "./headroom";
import { FADES } from "./envelope";
import { type Pluck, SampledVoice, type Stage } from "./sampledVoice";
import { SampleSource } from "./sampleSource";
import { createToneInputs } from "./tone";
import type { Channel, Note, Playback } from "../types";
import { polarityBeside } from "./unison";

/** Plucks one guitar's notes, each with the sample, level and polarity that suit what is ringing. */
export class Sampler implements Channel {
  /** Some may have faded since the last pluck. */
  voices: SampledVoice[] = [];
  private readonly stage: Stage;
  private readonly unended = new Set<SampleSource>();
  /** By string. */
  private readonly readied = new Map<number, SampleSource>();
  /** By MIDI note. */
  private readonly lastRoots = new Map<number, number>();
  private crowding?: { share: number; at: number };
  private isClosed = false;

  constructor(
    private readonly part: Part,
    private readonly lane: Pick<Lane, "input" | "openWhile">,
    samples: SampleBank,
    neighbours: Stage["neighbours"],
  ) {
    const { input } = lane;
    const { context } = input;
    this.stage = {
      context,
      samples,
      neighbours,
      createSource: (sample) => new SampleSource(context, sample, this.unended),
      toneInput: createToneInputs(input),
      isOpen: () => !this.isClosed && context.state === "running",
    };
  }

  anticipate(note: Note): void {
    const sample = this.nextTake(note);
    const readied = this.readied.get(note.stringIndex);
    if (readied?.sample === sample) return;
    readied?.free();
    this.readied.set(note.stringIndex, this.stage.createSource(sample));
  }

  play(note: Note, plannedAt: number): Playback {
    const sample = this.nextTake(note);
    this.lastRoots.set(note.midi, sample.root);
    const source = this.takeSource(note.stringIndex, sample);
    this.lane.openWhile(() => this.isSounding());
    const now = this.stage.context.currentTime;
    const at = Math.max(plannedAt, now);

    this.voices = this.voices.filter((voice) => !voice.hasFadedBy(now));
    const [replaced, rivals] = partition(
      this.voices,
      (voice) => voice.note.stringIndex === note.stringIndex,
    );
    const polarity = polarityBeside(
      difference(this.stage.neighbours(), replaced),
      note,
      sample,
      at,
    );
    const { share, heldGain } = this.levelAmong(rivals, note, at, now);
    const voice = new SampledVoice(this.stage, { note, source, at, share, polarity, heldGain });
    this.voices.push(voice);
    if (rivals.length > 0) this.makeRoom(share, at);
    return voice;
  }

  close(): void {
    this.isClosed = true;
    for (const source of this.unended) source.dropListener();
  }

  private isSounding(): boolean {
    const releasedBy = this.stage.context.currentTime - FADES.release.seconds;
    return this.voices.some((voice) => !voice.hasFadedBy(releasedBy));
  }

  /** A pitch's samples take turns, so that a repeated note is not the same pluck again. */
  private nextTake({ sound, midi }: Note): Sample {
    const [nearest, other = nearest] = this.stage.samples.takes(this.stage.context, sound, midi);
    return this.lastRoots.get(midi) === nearest.root ? other : nearest;
  }

  private takeSource(stringIndex: number, sample: Sample): SampleSource {
    const readied = this.readied.get(stringIndex);
    if (readied?.sample !== sample) return this.stage.createSource(sample);
    this.readied.delete(stringIndex);
    return readied;
  }

  /** A queued pluck allows for the others' power now, since a player who strums will strum on. */
  private levelAmong(
    rivals: SampledVoice[],
    { sound, strength }: Note,
    at: number,
    now: number,
  ): Pick<Pluck, "share" | "heldGain"> {
    const others = difference(this.stage.neighbours(), this.voices);
    const power = Math.max(this.part.leastPower, powerBeside(others, now));
    const plucks = 1 + sumBy(rivals, (voice) => voice.powerAt(at));
    const isStrummed = rivals.some(
      ({ startedAt }) => startedAt < at && at - startedAt < LEAD_SECONDS,
    );
    return {
      share: Math.min(this.part.gainAmong(plucks, sound), Math.sqrt(power / plucks) / strength),
      heldGain: isStrummed ? strumGain(power) : Infinity,
    };
  }

  /** Turns its ringing strings down under the new pluck: once, when its whole chord has started. */
  private makeRoom(share: number, at: number): void {
    if (this.crowding) {
      this.crowding.share = Math.min(this.crowding.share, share);
      return;
    }
    const crowding = (this.crowding = { share, at });
    void Promise.resolve().then(() => {
      this.crowding = undefined;
      if (!this.stage.isOpen()) return;
      for (const voice of this.voices) voice.turnDown(crowding.share, crowding.at);
    });
  }
}
