import { minBy, range } from "es-toolkit";
import type { Dot } from "@/lib/instrument/dots";
import type { Neck } from "@/lib/instrument/instrument";

const FINGERS = 4;
const MOST_IN_A_ROW = 4;

const COST = {
  /** Each note beyond `MOST_IN_A_ROW` on a string. It outweighs all the rest of any route. */
  crowding: 1e6,
  shift: 20,
  /** For each fret shifted and each note still to come, so that a shift comes as late as it can. */
  earlyShift: 2,
  skippedString: 20,
  stretch: 10,
  /** For a route that returns to its first pitch, but on another cell. */
  endingElsewhere: 15,
};

/** One way to hold a note. */
interface Grip {
  dot: Dot;
  /** The string's place, from the lowest-sounding one. */
  rank: number;
  /** The first finger's fret, counted from the capo. */
  position: number;
  cost: number;
}

/** The cheapest known way to arrive at a grip. */
interface Path {
  grip: Grip;
  before?: Path;
  /** Notes played since the last change of string. */
  inARow: number;
  cost: number;
}

/** A finger to a fret, and one fret more by stretching. An open string is in first position. */
function gripsOf(dot: Dot, rank: number): Grip[] {
  const fret = Math.max(1, dot.fretFromCapo);
  return range(Math.max(1, fret - FINGERS), fret + 1).map((position) => ({
    dot,
    rank,
    position,
    cost: fret - position === FINGERS ? COST.stretch : 0,
  }));
}

function moveCost(from: Grip, to: Grip, notesLeft: number): number {
  // The fall to the bottom of the neck starts afresh, wherever the hand was.
  if (to.dot.midi < from.dot.midi) return 0;
  if (to.rank < from.rank) return Infinity;
  const frets = Math.abs(to.position - from.position);
  const skipped = Math.max(0, Math.abs(to.dot.cell.stringIndex - from.dot.cell.stringIndex) - 1);
  return (frets && COST.shift + COST.earlyShift * frets * notesLeft) + COST.skippedString * skipped;
}

/** The cheapest ways on to a grip: one for each count of notes in a row, which later notes feel. */
function extend(paths: Path[], grip: Grip, notesLeft: number): Path[] {
  const cheapest = new Map<number, Path>();
  for (const before of paths) {
    const count = grip.rank === before.grip.rank ? before.inARow + 1 : 1;
    const inARow = Math.min(count, MOST_IN_A_ROW);
    const crowding = count > inARow ? COST.crowding : 0;
    const cost = before.cost + moveCost(before.grip, grip, notesLeft) + grip.cost + crowding;
    if (cost < (cheapest.get(inARow)?.cost ?? Infinity)) {
      cheapest.set(inARow, { grip, before, inARow, cost });
    }
  }
  return Array.from(cheapest.values());
}

const dotsOf = (path?: Path): Dot[] => (path ? [...dotsOf(path.before), path.grip.dot] : []);

/**
 * Picks one of each note's dots. The hand starts on the lowest string that it can, never goes back
 * a string while the notes rise, and otherwise takes the path of least `COST`.
 */
export function easiestFingering({ stringCount, tuning }: Neck, notes: Dot[][]): Dot[] {
  if (notes.length === 0) return [];
  // By pitch, not by place: a ukulele's fourth string is not its lowest.
  const lowToHigh = range(stringCount).sort((a, b) => tuning[a] - tuning[b] || a - b);
  const rankOf = ({ cell }: Dot): number => lowToHigh.indexOf(cell.stringIndex);
  const grips = (dot: Dot): Grip[] => gripsOf(dot, rankOf(dot));

  const first = minBy(notes[0], rankOf)!;
  let paths = grips(first).map((grip): Path => ({ grip, inARow: 1, cost: grip.cost }));
  for (let i = 1; i < notes.length; i++) {
    paths = notes[i].flatMap(grips).flatMap((grip) => extend(paths, grip, notes.length - i));
  }
  const totalCost = ({ grip, cost }: Path): number =>
    cost + (grip.dot === first ? 0 : COST.endingElsewhere);
  return dotsOf(minBy(paths, totalCost));
}
