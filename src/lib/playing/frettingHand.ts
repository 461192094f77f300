import { compact, range } from "es-toolkit";
import type { Cell } from "@/lib/instrument/instrument";
import type { PlayedString, Stop } from "./playedString";
import type { Press } from "./press";

export interface StringBend {
  /** Counted from the nut. */
  fret: number;
  /** In points; down the screen is positive. */
  push: number;
}

/** What the screen shows of the hand. */
export interface Held {
  cells: Cell[];
  barreFrets: number[];
  mutedStrings: number[];
  /** By string index. */
  bends: Partial<Record<number, StringBend>>;
}

export const NOTHING_HELD: Held = { cells: [], barreFrets: [], mutedStrings: [], bends: {} };

/** What one finger of the fretting hand holds. A mute shows on its strings. */
export interface Holding {
  readonly press?: Press;
  readonly barre?: Stop;
}

export function heldBy(fingers: Holding[], strings: PlayedString[]): Held {
  const presses = compact(fingers.map(({ press }) => press));
  const bent = presses.filter(
    (press) => press.push !== 0 && strings[press.stringIndex].stopper === press,
  );
  return {
    cells: presses.map(({ stringIndex, fret }) => ({ stringIndex, fret })),
    barreFrets: compact(fingers.map(({ barre }) => barre)).map(({ fret }) => fret),
    mutedStrings: range(strings.length).filter((index) => strings[index].isMuted),
    bends: Object.fromEntries(
      bent.map(({ stringIndex, fret, push }) => [stringIndex, { fret, push }]),
    ),
  };
}
