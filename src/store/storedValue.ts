import AsyncStorage from "@react-native-async-storage/async-storage";
import { isEqual } from "es-toolkit";
import type { StoredFormat } from "./formats";

interface Binding<T> {
  get(): T;
  set(value: T): void;
  onUnreadable(): void;
}

/** Keeps one storage key in step with a value in memory, and never overwrites what it has not read. */
export class StoredValue<T> {
  private hasRead = false;
  /** Text that could not be read whole, until it has been copied aside. */
  private damagedText?: string;
  private written?: T;

  constructor(
    private readonly format: StoredFormat<T>,
    private readonly binding: Binding<T>,
  ) {}

  async load(): Promise<void> {
    this.written = this.binding.get();
    await this.read().catch(this.binding.onUnreadable);
  }

  /** Writes the value if it changed. Rejects if that fails; the next call then tries again. */
  async save(): Promise<void> {
    if (isEqual(this.binding.get(), this.written)) return;
    if (!this.hasRead) await this.read();
    if (this.damagedText !== undefined) {
      const asideKey = `${this.format.key}:unreadable:${new Date().toISOString()}`;
      await AsyncStorage.setItem(asideKey, this.damagedText);
      this.damagedText = undefined;
    }
    const value = this.binding.get();
    await AsyncStorage.setItem(this.format.key, JSON.stringify(value));
    this.written = value;
  }

  private async read(): Promise<void> {
    const text = await AsyncStorage.getItem(this.format.key);
    this.hasRead = true;
    if (text === null) return;
    const { value, damaged } = this.format.parse(text);
    const current = this.binding.get();
    const merged = this.format.merge(value, current);
    if (isEqual(current, this.written)) this.written = damaged ? undefined : merged;
    this.binding.set(merged);
    if (!damaged) return;
    this.damagedText = text;
    this.binding.onUnreadable();
  }
}
