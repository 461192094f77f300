/** Those who want to hear of one kind of event. */
export class Listeners<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  /** Returns the unsubscribe. */
  add(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  tell(event: Event): void {
    for (const listener of this.listeners) listener(event);
  }
}
