import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Change } from "./changes";
import type { Parsed, StoredFormat } from "./formats";
import { type Notice, showNotice } from "./notices";

/** How long storage may take to answer, and how often a read is tried again. */
const PATIENCE_MS = 2000;

interface Contents<T> extends Parsed<T> {
  text: string | null;
}

/**
 * One storage key. Every write applies the unsaved changes to what a read has just found, so
 * nothing is overwritten unseen, whether another tab stored it or an earlier read missed it.
 */
export class StoredValue<T> {
  private readonly unsaved = new Map<string, Change<T>>();
  /** Spares parsing the same text again. */
  private known?: Contents<T>;
  /** Reads may overlap, since one may never answer. The first to answer ends the round. */
  private round = 0;
  private writing = false;
  private stopped = false;
  private watch?: ReturnType<typeof setTimeout>;
  private endLoading?: () => void;
  /** A failure is not told again for every note and retry. */
  private failureIsNews = false;

  /** `onRead` gets what storage holds now, with the changes to these subjects applied. */
  constructor(
    private readonly format: StoredFormat<T>,
    private readonly onRead: (value: T, changed: string[]) => void,
  ) {}

  /** Resolves once the first read has answered, failed or taken too long. */
  load(): Promise<void> {
    return new Promise((resolve) => {
      this.endLoading = () => {
        this.endLoading = undefined;
        resolve();
      };
      this.sync();
    });
  }

  /** Keeps the change until it has been written. */
  add(change: Change<T>): void {
    this.unsaved.delete(change.subject);
    this.unsaved.set(change.subject, change);
  }

  /** Writes what is unsaved, and says so if that fails. */
  save(): void {
    this.failureIsNews = true;
    if (this.unsaved.size > 0) this.sync();
  }

  /** Reads, and then writes what is unsaved. The read is repeated until one succeeds. */
  sync(): void {
    if (this.stopped) return;
    this.watch ??= setTimeout(() => {
      this.watch = undefined;
      this.tellTrouble("storageSlow");
      this.sync();
    }, PATIENCE_MS);
    if (this.writing) return;
    const { round } = this;
    AsyncStorage.getItem(this.format.key).then(
      (text) => {
        if (round === this.round) void this.update(this.parse(text));
      },
      () => {
        if (round === this.round) this.tellTrouble(this.format.unreadable);
      },
    );
  }

  stop(): void {
    this.stopped = true;
    this.round++;
    clearTimeout(this.watch);
  }

  private tellTrouble(whileLoading: Notice): void {
    if (this.endLoading) showNotice(whileLoading);
    else if (this.unsaved.size > 0 && this.failureIsNews) showNotice("writeFailed");
    this.failureIsNews = false;
    this.endLoading?.();
  }

  private parse(text: string | null): Contents<T> {
    if (this.known?.text === text) return this.known;
    const parsed = text === null ? { value: this.format.empty } : this.format.parse(text);
    if (parsed.unread !== undefined) showNotice(this.format.unreadable);
    return (this.known = { ...parsed, text });
  }

  private async update(found: Contents<T>): Promise<void> {
    const changes = new Set(this.unsaved.values());
    const value = [...changes].reduce((old, change) => change.apply(old), found.value);
    this.onRead(value, [...this.unsaved.keys()]);
    this.failureIsNews ||= !!this.endLoading;
    this.endLoading?.();
    this.round++;

    if (changes.size > 0 || found.unread !== undefined) {
      this.writing = true;
      try {
        await this.write(value, found);
        for (const [subject, change] of this.unsaved) {
          if (changes.has(change)) this.unsaved.delete(subject);
        }
        this.failureIsNews = true;
      } catch {
        this.tellTrouble("writeFailed");
      }
      this.writing = false;
    }
    clearTimeout(this.watch);
    this.watch = undefined;
    if ([...this.unsaved.values()].some((change) => !changes.has(change))) this.sync();
  }

  private async write(value: T, found: Contents<T>): Promise<void> {
    const { key } = this.format;
    const text = JSON.stringify(value);
    await AsyncStorage.setItem(key, text);
    // Set aside second, into the room that the first write has freed.
    if (found.unread) {
      try {
        await AsyncStorage.setItem(`${key}:unreadable:${new Date().toISOString()}`, found.unread);
      } catch (error) {
        await AsyncStorage.setItem(key, found.text!);
        throw error;
      }
    }
    this.known = { text, value };
  }
}
