import { Listeners } from "@/lib/listeners";

/** A player who has waited this long for sound is told so. The wait itself goes on. */
export const ANSWER_MS = 2500;

/** What keeps sound from being heard. Each fault is held by its cause, and goes with it. */
export class Faults {
  /** They get an error, or null once all is well again. */
  readonly listeners = new Listeners<unknown>();
  private readonly causes = new Set<unknown>();

  get isClear(): boolean {
    return this.causes.size === 0;
  }

  has(cause: unknown): boolean {
    return this.causes.has(cause);
  }

  raise(cause: unknown, error: unknown): void {
    this.causes.add(cause);
    this.listeners.tell(error);
  }

  clear(cause: unknown): void {
    if (this.causes.delete(cause) && this.isClear) this.listeners.tell(null);
  }
}
