import { RING_SECONDS } from "@/lib/instrument/sounds";
import { ATTACK_SECONDS, FADES } from "./envelope";
import type { AudioOutput, Fade, Fingering, Note, Playback, Voice, VoiceState } from "../types";
import { isSameString, type StringId } from "./stringId";

export const MAX_VOICES = 16;

/** A voice's plan, in seconds on the audio clock. It can lie wholly in the future. */
interface Slot {
  id: number;
  note: Note;
  playback: Playback;
  start: number;
  release: number;
  end: number;
  stolen: boolean;
  /** Whether its sound has been given an end. */
  isFading?: boolean;
  reported?: VoiceState;
}

interface Change {
  slot: Slot;
  state: VoiceState;
  time: number;
}

/** The changes of state that have not been reported yet, in order. */
function changesToCome(slot: Slot): Change[] {
  const release = Math.min(slot.release, slot.end);
  const changes: Change[] = [
    { slot, state: "attack", time: slot.start },
    { slot, state: "sustain", time: Math.min(slot.start + ATTACK_SECONDS, release) },
    { slot, state: "release", time: release },
    { slot, state: "free", time: slot.end },
  ];
  return changes.slice(changes.findIndex(({ state }) => state === slot.reported) + 1);
}

let lastVoiceId = 0;

/** Decides when each voice starts, fades and is stolen. It is the same for every output. */
export class VoicePool {
  private slots: Slot[] = [];

  constructor(
    private readonly output: Pick<AudioOutput, "play">,
    private readonly report: (voice: Voice) => void,
  ) {}

  noteOn(note: Note, at: number): void {
    const playback = this.output.play(note, at);
    this.silence(this.onString(note), at);
    const busy = this.slots.filter((slot) => slot.end > at).sort((a, b) => a.start - b.start);
    while (busy.length >= MAX_VOICES) this.steal(busy.shift()!, at);

    const end = at + RING_SECONDS[note.sound];
    const release = end - FADES.release.seconds;
    this.slots.push({ id: ++lastVoiceId, note, playback, start: at, release, end, stolen: false });
  }

  noteOff(string: StringId, at: number): void {
    for (const slot of this.onString(string)) {
      this.fade(slot, Math.max(at, slot.start), FADES.release);
    }
  }

  retune(string: StringId, pitch: Fingering & { midi: number }, at: number): void {
    for (const slot of this.ringing(string, at)) {
      const isNews = pitch.midi !== slot.note.midi || pitch.bendCents !== slot.note.bendCents;
      slot.note = { ...slot.note, ...pitch };
      slot.playback.retune(slot.note);
      if (isNews && slot.reported) this.announce(slot, slot.reported);
    }
  }

  mute(string: StringId, at: number): void {
    this.silence(this.onString(string), at);
  }

  isRinging(string: StringId, at: number): boolean {
    return this.ringing(string, at).length > 0;
  }

  releaseAll(isMeant: (note: Note) => boolean, at: number): void {
    const meant = this.slots.filter(({ note }) => isMeant(note));
    this.silence(meant, at);
  }

  /** Frees every voice without a call to the output, which has stopped. */
  abandon(): void {
    for (const slot of this.slots.splice(0)) if (slot.reported) this.announce(slot, "free");
  }

  /** Reports what has changed by `time`. Returns the time of the next change. */
  advance(time: number): number {
    // The sort is stable, so a stolen voice is free before its successor is reported.
    const changes = this.slots.flatMap(changesToCome).sort((a, b) => a.time - b.time);
    for (const { slot, state } of changes.filter((change) => change.time <= time)) {
      // Few notes last this long, so their end is not worth planning at the pluck.
      if (state === "release" && !slot.isFading) slot.playback.fade(time, FADES.release);
      this.announce(slot, state);
    }
    this.slots = this.slots.filter((slot) => slot.reported !== "free");
    return changes.find((change) => change.time > time)?.time ?? Infinity;
  }

  private onString(string: StringId): Slot[] {
    return this.slots.filter((slot) => isSameString(slot.note, string));
  }

  private ringing(string: StringId, at: number): Slot[] {
    return this.onString(string).filter((slot) => at < Math.min(slot.release, slot.end));
  }

  /** Fades what has started by `at`, and cancels what has not. */
  private silence(slots: Slot[], at: number): void {
    for (const slot of slots) {
      if (slot.start <= at) {
        this.fade(slot, at, FADES.replace);
      } else {
        slot.playback.cancel();
        this.slots = this.slots.filter((other) => other !== slot);
      }
    }
  }

  private fade(slot: Slot, at: number, fade: Fade): void {
    if (at + fade.seconds >= slot.end) return;
    slot.playback.fade(at, fade);
    slot.isFading = true;
    slot.release = Math.min(slot.release, at);
    slot.end = at + fade.seconds;
  }

  /** The slot passes to the new note at once, while the old sound takes its few milliseconds. */
  private steal(slot: Slot, at: number): void {
    const from = Math.max(at, slot.start);
    slot.playback.fade(from, FADES.steal);
    slot.end = from;
    slot.isFading = slot.stolen = true;
  }

  private announce(slot: Slot, state: VoiceState): void {
    slot.reported = state;
    const { id, note, start, end, stolen } = slot;
    this.report({ ...note, id, state, startedAt: start * 1000, endsAt: end * 1000, stolen });
  }
}
