import type { OutputLink } from "../output/outputLink";
import type { Part } from "../parts";
import type { PlannedVoice } from "./plannedVoice";

export const MAX_VOICES = 16;

/** The voices that all guitars share. It keeps their limit, and reports their changes on time. */
export class VoicePool {
  private voices: PlannedVoice[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly link: OutputLink) {
    link.events.closed.add(() => {
      for (const voice of this.unfreed()) voice.abandon();
      this.voices = [];
    });
  }

  add(voice: PlannedVoice): void {
    const busy = this.unfreed().filter(({ end }) => end > voice.start);
    if (busy.length >= MAX_VOICES)
      busy.sort((a, b) => a.part.rank - b.part.rank || a.start - b.start);
    while (busy.length >= MAX_VOICES) busy.shift()!.steal(voice.start);
    this.voices.push(voice);
  }

  voicesOf(part: Part): PlannedVoice[] {
    return this.voices.filter((voice) => voice.part === part && voice.state !== "free");
  }

  /** Reports what has changed by now, and comes back for the next change. */
  report(): void {
    if (!this.link.isStarted) return;
    const now = this.link.outputNow();
    // The sort is stable, so a stolen voice is free before its successor is reported.
    const changes = this.unfreed()
      .flatMap((voice) => voice.changesToCome())
      .sort((a, b) => a.time - b.time);
    for (const { voice, state, time } of changes) if (time <= now) voice.enter(state, now);
    this.voices = this.unfreed();
    const next = changes.find(({ time }) => time > now);
    if (next) this.reportAfter(Math.ceil((next.time - now) * 1000));
  }

  /** On a timer, so that a whole chord sounds before any listener draws or stores. */
  reportAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.report(), delayMs);
  }

  private unfreed(): PlannedVoice[] {
    return this.voices.filter(({ state }) => state !== "free");
  }
}
