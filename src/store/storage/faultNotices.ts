import { isEqual } from "es-toolkit";
import { type Notice, showNotice } from "../notices";
import type { Damage } from "./format";

/** Tells the player of one key's faults, but not again for every note and every retry. */
export class FaultNotices {
  private failureIsTold = false;
  private toldDamage: Damage = { kind: "none" };

  /** The player has changed something, or a write has held, so the next failure is news. */
  tellNextFailure(): void {
    this.failureIsTold = false;
  }

  tellFailure(notice: Notice): void {
    if (!this.failureIsTold) showNotice(notice);
    this.failureIsTold = true;
  }

  tellDamage(damage: Damage, notice: Notice): void {
    if (damage.kind !== "none" && !isEqual(damage, this.toldDamage)) showNotice(notice);
    this.toldDamage = damage;
  }
}
