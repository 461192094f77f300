import AsyncStorage from "@react-native-async-storage/async-storage";
import { attemptAsync, randomInt } from "es-toolkit";
import type { Damage } from "./format";

/** Damaged text stays in its key until a copy of it is safe under a key of its own. */
export class DamageKeeper {
  private readonly copies = new Map<string, "underWay" | "made">();

  constructor(private readonly key: string) {}

  /** What a write of the key has to carry along. */
  textToKeep(damage: Damage): string | undefined {
    const isUncopied = damage.kind === "content" && this.copies.get(damage.text) !== "made";
    return isUncopied ? damage.text : undefined;
  }

  /** True if this call has made a copy. There may be no room for one, or no need. */
  async copyAside(damage: Damage): Promise<boolean> {
    if (damage.kind !== "content" || this.copies.has(damage.text)) return false;
    this.copies.set(damage.text, "underWay");
    // The time alone would let two copies of one millisecond overwrite each other.
    const aside = `${this.key}:unreadable:${new Date().toISOString()}:${randomInt(1e9)}`;
    const [error] = await attemptAsync(() => AsyncStorage.setItem(aside, damage.text));
    if (error) this.copies.delete(damage.text);
    else this.copies.set(damage.text, "made");
    return !error;
  }
}
