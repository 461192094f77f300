export type FaultKind = "output" | "samples";
type Listener = (error: unknown) => void;

/** What keeps sound from being heard. Listeners get an error, or null once all is well again. */
export class Faults {
  private readonly errors = new Map<FaultKind, unknown>();
  private readonly listeners = new Set<Listener>();

  get isClear(): boolean {
    return this.errors.size === 0;
  }

  of(kind: FaultKind): unknown {
    return this.errors.get(kind);
  }

  raise(kind: FaultKind, error: unknown): void {
    this.errors.set(kind, error);
    for (const listener of this.listeners) listener(error);
  }

  clear(kind: FaultKind): void {
    if (!this.errors.delete(kind) || !this.isClear) return;
    for (const listener of this.listeners) listener(null);
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
