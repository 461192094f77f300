export type FaultKind = "output" | "samples";
type Listener = (error: unknown) => void;

/** What keeps sound from being heard. Listeners get an error, or null once all is well again. */
export class Faults {
  private readonly kinds = new Set<FaultKind>();
  private readonly listeners = new Set<Listener>();

  get isClear(): boolean {
    return this.kinds.size === 0;
  }

  has(kind: FaultKind): boolean {
    return this.kinds.has(kind);
  }

  raise(kind: FaultKind, error: unknown): void {
    this.kinds.add(kind);
    for (const listener of this.listeners) listener(error);
  }

  clear(kind: FaultKind): void {
    if (!this.kinds.delete(kind) || !this.isClear) return;
    for (const listener of this.listeners) listener(null);
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
