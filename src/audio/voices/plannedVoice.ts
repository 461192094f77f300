import { RING_SECONDS } from "@/lib/instrument/sounds";
import { ATTACK_SECONDS, FADES } from "./envelope";
import type { Part } from "../parts";
import type { Fade, Note, Pitch, Playback, VoiceState } from "../types";

export interface Change {
  voice: PlannedVoice;
  state: VoiceState;
  time: number;
}

let lastId = 0;

/** When one voice starts, fades and ends, on the output's clock. It can lie wholly in the future. */
export class PlannedVoice {
  readonly id = ++lastId;
  end: number;
  isStolen = false;
  /** The last one that was reported. A voice that is cancelled is free unreported. */
  state?: VoiceState;
  private releasesAt: number;
  /** Whether its sound has been given an end. */
  private isFading = false;

  constructor(
    public note: Note,
    readonly start: number,
    readonly part: Part,
    private readonly playback: Playback,
    private readonly report: (voice: PlannedVoice) => void,
  ) {
    this.end = start + RING_SECONDS[note.sound];
    this.releasesAt = this.end - FADES.release.seconds;
  }

  isRingingAt(time: number): boolean {
    return time < Math.min(this.releasesAt, this.end);
  }

  retune(pitch: Pitch): void {
    const isNews = pitch.midi !== this.note.midi || pitch.bendCents !== this.note.bendCents;
    this.note = { ...this.note, ...pitch };
    this.playback.retune(this.note);
    if (isNews && this.state) this.report(this);
  }

  release(at: number): void {
    this.fade(Math.max(at, this.start), FADES.release);
  }

  /** Fades quickly if it has started by `at`, and is cancelled if it has not. */
  silence(at: number): void {
    if (this.start <= at) return this.fade(at, FADES.replace);
    this.playback.cancel();
    this.state = "free";
  }

  /** Its place passes to the new note at once, while its sound takes a few milliseconds. */
  steal(at: number): void {
    this.end = Math.max(at, this.start);
    this.playback.fade(this.end, FADES.steal);
    this.isFading = this.isStolen = true;
  }

  /** Frees it without a call to the output, which has stopped. */
  abandon(): void {
    const wasReported = this.state !== undefined;
    this.state = "free";
    if (wasReported) this.report(this);
  }

  /** The changes of state that have not been reported yet, in order. */
  changesToCome(): Change[] {
    const release = Math.min(this.releasesAt, this.end);
    const changes: Change[] = [
      { voice: this, state: "attack", time: this.start },
      { voice: this, state: "sustain", time: Math.min(this.start + ATTACK_SECONDS, release) },
      { voice: this, state: "release", time: release },
      { voice: this, state: "free", time: this.end },
    ];
    return changes.slice(changes.findIndex(({ state }) => state === this.state) + 1);
  }

  enter(state: VoiceState, now: number): void {
    // Few notes last this long, so their end is not worth planning at the pluck.
    if (state === "release" && !this.isFading) this.playback.fade(now, FADES.release);
    this.state = state;
    this.report(this);
  }

  private fade(at: number, fade: Fade): void {
    if (at + fade.seconds >= this.end) return;
    this.playback.fade(at, fade);
    this.isFading = true;
    this.releasesAt = Math.min(this.releasesAt, at);
    this.end = at + fade.seconds;
  }
}
