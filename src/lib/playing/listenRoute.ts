import { groupBy, minBy, range, sortBy } from "es-toolkit";
import type { Neck } from "@/lib/instrument/instrument";
import { type Dot, overlayDots } from "@/lib/instrument/dots";
import type { Overlay } from "@/lib/theory/overlay";
import { OCTAVE } from "@/lib/theory/pitch";

/** Frets that a hand covers without shifting. */
const HAND_SPAN = 4;

/** The cells for each pitch to play, lowest pitch first. */
function choicesByPitch(dots: Dot[]): Dot[][] {
  const pitches = Object.values(groupBy(dots, (dot) => dot.midi));
  const ascending = pitches.sort((a, b) => a[0].midi - b[0].midi);
  const root = ascending.findIndex(([dot]) => dot.isRoot);
  const octaveFits = root >= 0 && ascending[root][0].midi + OCTAVE <= ascending.at(-1)![0].midi;
  return octaveFits ? ascending.slice(root) : ascending;
}

/**
 * One cell for each matching pitch, ascending: the easiest path for a hand that drifts from the
 * nut to the top of the neck while it crosses from the low strings to the high ones.
 */
export function listenRoute(neck: Neck, overlay: Overlay): Dot[] {
  const choices = choicesByPitch(overlayDots(neck, overlay));
  // By pitch, not by place: a ukulele's fourth string is not its lowest.
  const lowToHigh = sortBy(
    range(neck.stringCount).map((index) => ({ index, midi: neck.tuning[index] })),
    ["midi"],
  ).map(({ index }) => index);

  function moveCost({ cell: from }: Dot, { cell: to }: Dot): number {
    const strings = lowToHigh.indexOf(to.stringIndex) - lowToHigh.indexOf(from.stringIndex);
    const stretch = Math.max(0, Math.abs(to.fret - from.fret) - HAND_SPAN);
    const crossing = strings < 0 ? -50 * strings : 10 * Math.max(0, strings - 1);
    return crossing + 4 * stretch ** 2;
  }

  let paths: { dots: Dot[]; cost: number }[] = [{ dots: [], cost: 0 }];
  choices.forEach((cells, step) => {
    const idealFret = ((neck.fretCount - neck.capo) * step) / Math.max(1, choices.length - 1);
    paths = cells.map((dot) => {
      const extended = paths.map(({ dots, cost }) => ({
        dots: [...dots, dot],
        cost:
          cost +
          Math.abs(dot.fretFromCapo - idealFret) +
          (step ? moveCost(dots[step - 1], dot) : 0),
      }));
      return minBy(extended, (path) => path.cost)!;
    });
  });
  return minBy(paths, (path) => path.cost)!.dots;
}
