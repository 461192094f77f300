import AsyncStorage from "@react-native-async-storage/async-storage";
import { attemptAsync } from "es-toolkit";
import { DamageKeeper } from "./damageKeeper";
import { FaultNotices } from "./faultNotices";
import type { StoredFormat } from "./format";
import { LateWrites } from "./lateWrites";
import { watchOtherTabs } from "./otherTabs";

/** How long storage may take to answer, and how long after a failure it is asked again. */
const PATIENCE_MS = 2000;

export interface Merged<Value> {
  /** What was read, with the unsaved changes laid over it. */
  value: Value;
  /** Forgets those changes, but none that were made since. */
  markSaved(): void;
}

/** The changes to one key's value that are not stored yet. */
export interface Unsaved<Value> {
  isEmpty(): boolean;
  layOver(stored: Value): Merged<Value>;
}

interface Options<Value> {
  format: StoredFormat<Value>;
  unsaved: Unsaved<Value>;
  /** After every read, with the unsaved changes laid over what it found. */
  onRead(value: Value): void;
  /** Once, when the first read has answered, failed or taken too long. */
  onLoaded(): void;
}

/** `syncAgain` says that something has happened since the read, which this write knows nothing of. */
type Saving = { name: "saving"; syncAgain: boolean };

/** Each phase is a new object, and an answer from storage counts only in the phase that asked. */
type Phase = { name: "idle" | "reading" | "waitingToRetry" | "stopped" } | Saving;

/**
 * One storage key. It goes round from idle through reading and saving, so nothing is overwritten
 * unseen. A refused write leads through waitingToRetry to a new read; a slow one, straight there.
 */
export class StoredKey<Value> {
  private phase: Phase = { name: "idle" };
  private phaseTimer?: ReturnType<typeof setInterval>;
  private isLoaded = false;
  private readonly notices = new FaultNotices();
  private readonly lateWrites = new LateWrites();
  private readonly damageKeeper: DamageKeeper;
  private readonly leaveOtherTabs: () => void;

  constructor(private readonly options: Options<Value>) {
    this.damageKeeper = new DamageKeeper(options.format.key);
    this.leaveOtherTabs = watchOtherTabs(options.format.key, (text) => {
      this.lateWrites.noteNewest(text);
      this.syncAfresh();
    });
  }

  /** Reads the key and writes whatever is unsaved, and goes on trying until both have succeeded. */
  sync(): void {
    switch (this.phase.name) {
      case "idle":
      case "waitingToRetry":
        this.startReading();
        break;
      case "reading":
        void this.read();
        break;
      case "saving":
        this.phase.syncAgain = true;
    }
  }

  /** After a change by the player, who is told if it cannot be saved. */
  save(): void {
    this.notices.tellNextFailure();
    if (this.hasUnsaved()) this.sync();
  }

  stop(): void {
    this.leaveOtherTabs();
    this.enter({ name: "stopped" });
  }

  private hasUnsaved(): boolean {
    return !this.options.unsaved.isEmpty() || this.lateWrites.needsRepair();
  }

  /** `whenOverdue` runs each time that the phase has lasted another `PATIENCE_MS`. */
  private enter(phase: Phase, whenOverdue?: () => void): void {
    clearInterval(this.phaseTimer);
    this.phase = phase;
    this.phaseTimer = whenOverdue && setInterval(whenOverdue, PATIENCE_MS);
  }

  private startReading(): void {
    this.enter({ name: "reading" }, () => {
      this.tellReadFailure("storageSlow");
      void this.read();
    });
    void this.read();
  }

  /** Reads may overlap, since one may never answer. The first to succeed ends the phase. */
  private async read(): Promise<void> {
    const reading = this.phase;
    const [error, text] = await attemptAsync(() => AsyncStorage.getItem(this.options.format.key));
    if (this.phase !== reading) return;
    if (error) this.tellReadFailure("storageUnavailable");
    else await this.saveOver(text ?? undefined);
  }

  private async saveOver(foundText?: string): Promise<void> {
    const { format, unsaved, onRead } = this.options;
    const saving: Saving = { name: "saving", syncAgain: false };
    this.enter(saving);

    const { value, damage } = format.parse(this.lateWrites.undo(foundText));
    const merged = unsaved.layOver(value);
    this.notices.tellDamage(damage, format.damageNotice);
    onRead(merged.value);
    this.endLoading();

    const damagedText = this.damageKeeper.textToKeep(damage);
    const canMend = damage.kind !== "none" && damagedText === undefined;
    if (canMend || this.hasUnsaved()) {
      const text = format.print(merged.value, damagedText);
      if (text === foundText) this.lateWrites.noteNewest(text);
      else await this.write(text, saving);
    }
    // A write that was refused, or took too long, has led on to another phase.
    if (this.phase === saving) {
      merged.markSaved();
      if (saving.syncAgain) this.startReading();
      else this.enter({ name: "idle" });
    }

    // The copy comes last, so that it takes neither a save's turn nor its room.
    if (this.phase.name === "stopped") return;
    if (await this.damageKeeper.copyAside(damage)) this.sync();
  }

  private async write(text: string, saving: Saving): Promise<void> {
    this.enter(saving, () => this.giveUpWrite(text));
    const [error] = await attemptAsync(() => AsyncStorage.setItem(this.options.format.key, text));
    if (this.phase !== saving) {
      if (!error) this.syncAfresh();
    } else if (error) {
      this.tellIfUnsaved();
      this.enter({ name: "waitingToRetry" }, () => this.startReading());
    } else {
      this.lateWrites.noteNewest(text);
      this.notices.tellNextFailure();
    }
  }

  private giveUpWrite(text: string): void {
    this.lateWrites.noteGivenUp(text);
    this.tellIfUnsaved();
    this.startReading();
  }

  /** After a late write, or another tab's. A read that is under way may not show it. */
  private syncAfresh(): void {
    if (this.phase.name === "reading") this.startReading();
    else this.sync();
  }

  private endLoading(): void {
    if (this.isLoaded) return;
    this.isLoaded = true;
    this.options.onLoaded();
  }

  private tellReadFailure(atLaunch: "storageSlow" | "storageUnavailable"): void {
    if (this.isLoaded) return this.tellIfUnsaved();
    this.notices.tellFailure(atLaunch);
    this.endLoading();
  }

  private tellIfUnsaved(): void {
    if (this.hasUnsaved()) this.notices.tellFailure("writeFailed");
  }
}
