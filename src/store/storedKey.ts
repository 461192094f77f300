import AsyncStorage from "@react-native-async-storage/async-storage";
import { attemptAsync } from "es-toolkit";
import type { StoredFormat } from "./formats";
import { type Notice, showNotice } from "./notices";

/** How long storage may take to answer, and how often a read is tried again. */
const PATIENCE_MS = 2000;

interface Owner<T> {
  hasUnsaved(): boolean;
  /** Takes what a read has found, and writes it back with whatever is unsaved laid over it. */
  update(stored: T, write: (value: T) => Promise<void>): Promise<void>;
}

interface StoredKey {
  /** Resolves once the first read has answered, failed or taken too long. */
  loading: Promise<void>;
  /** Reads until it succeeds, then writes. After a change, only if something is unsaved. */
  sync(isChange?: boolean): Promise<void>;
  stop(): void;
}

/** One storage key. Only a read leads to a write, so nothing is overwritten unseen. */
export function storedKey<T>(format: StoredFormat<T>, owner: Owner<T>): StoredKey {
  /** Reads may overlap, since one may never answer. The first to answer ends the round. */
  let round = 0;
  let [writing, due, stopped] = [false, false, false];
  /** A failure is not told again for every note and retry. */
  let failureIsNews = true;
  let toldDamage: string | undefined, copiedDamage: string | undefined;
  let watch: ReturnType<typeof setInterval> | undefined;
  let endLoading: (() => void) | undefined;
  const loading = new Promise<void>((end) => (endLoading = end));
  void loading.then(() => (endLoading = undefined));

  function tellTrouble(whileLoading: Notice): void {
    if (endLoading) showNotice(whileLoading);
    else if (failureIsNews && owner.hasUnsaved()) showNotice("writeFailed");
    failureIsNews = false;
    endLoading?.();
  }

  async function write(value: T, damaged?: string): Promise<void> {
    if (damaged === undefined && !owner.hasUnsaved()) return;
    if (damaged && damaged !== copiedDamage) {
      const aside = `${format.key}:unreadable:${new Date().toISOString()}`;
      const [error] = await attemptAsync(() => AsyncStorage.setItem(aside, damaged));
      if (!error) copiedDamage = damaged;
    }
    // With no room for a copy, the damaged text stays in its key.
    const kept = damaged && damaged !== copiedDamage ? damaged : undefined;
    await AsyncStorage.setItem(format.key, format.print(value, kept));
    failureIsNews = true;
  }

  async function sync(isChange = false): Promise<void> {
    failureIsNews ||= isChange;
    if (stopped || (isChange && !writing && !owner.hasUnsaved())) return;
    due = writing;
    if (writing) return;
    watch ??= setInterval(() => {
      tellTrouble("storageSlow");
      void sync();
    }, PATIENCE_MS);
    const asked = round;
    const [error, text] = await attemptAsync(() => AsyncStorage.getItem(format.key));
    if (stopped || asked !== round) return;
    if (error) return tellTrouble(format.unreadable);

    round++;
    writing = true;
    const { value, damaged } = format.parse(text ?? undefined);
    if (damaged !== undefined && damaged !== toldDamage) showNotice(format.unreadable);
    toldDamage = damaged;
    endLoading?.();
    await owner
      .update(value, (next) => write(next, damaged))
      .catch(() => tellTrouble("writeFailed"));
    writing = false;
    clearInterval(watch);
    watch = undefined;
    if (due) await sync();
  }

  function stop(): void {
    stopped = true;
    clearInterval(watch);
  }

  return { loading, sync, stop };
}
