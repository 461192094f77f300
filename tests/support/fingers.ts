import type { Hands } from "@/lib/instrument/hands";
import type { InstrumentSetup } from "@/lib/instrument/instrument";
import { centreOf, NeckGeometry, type Rect } from "@/lib/playing/neckGeometry";
import { PlayingRules, type Touch } from "@/lib/playing/playingRules";
import type { Strings } from "@/lib/playing/strings";
import { later } from "@/player/later";

/** The neck of an 844x390 phone with a notch. */
export const SIZE = { width: 726, height: 317 };
export const STRUM = "strum";
export const BARRE = "barre";

/** A string number or BARRE, a fret from the nut or STRUM, rows up, and points right. */
export type Place = [number | typeof BARRE, number | typeof STRUM, number?, number?];
/** With no place, the finger stays where it was. */
type Send = (id: number, ...place: Place | []) => void;

export interface Fingers extends Record<"down" | "move" | "up" | "cancel", Send> {
  geometry: NeckGeometry;
  rules: PlayingRules;
}

export function areaOf(geometry: NeckGeometry, [string, column]: Place): Rect {
  const fret = column === STRUM ? geometry.strumColumn : column;
  return string === BARRE
    ? geometry.rulerRect(fret)
    : geometry.cellRect({ stringIndex: geometry.instrument.stringCount - string, fret });
}

/** Plays the rules by naming places on the neck. */
export function fingersOn(
  strings: Strings,
  instrument: InstrumentSetup,
  hands: Hands,
  nowMs: () => number,
  onStrum?: () => void,
): Fingers {
  const geometry = new NeckGeometry(instrument, SIZE);
  const rules = new PlayingRules(geometry, strings, later, hands, onStrum);
  const touches = new Map<number, Touch>();

  function touchAt(id: number, place: Place): Touch {
    const [, , rowsUp = 0, right = 0] = place;
    const { x, y } = centreOf(areaOf(geometry, place));
    return { id, x: x + right, y: y - rowsUp * geometry.rowHeight };
  }
  const send =
    (phase: "down" | "move" | "up" | "cancel"): Send =>
    (id, ...place) => {
      if (place.length) touches.set(id, touchAt(id, place));
      rules[phase](touches.get(id)!, nowMs());
    };
  return {
    geometry,
    rules,
    down: send("down"),
    move: send("move"),
    up: send("up"),
    cancel: send("cancel"),
  };
}
