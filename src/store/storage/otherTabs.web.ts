/** Calls `onWrite` when another tab or window writes the key. Returns the unsubscribe. */
export function watchOtherTabs(key: string, onWrite: (text?: string) => void): () => void {
  function onStorage(event: StorageEvent): void {
    if (event.key === key) onWrite(event.newValue ?? undefined);
  }
  window.addEventListener("storage", onStorage);
  return () => window.removeEventListener("storage", onStorage);
}
