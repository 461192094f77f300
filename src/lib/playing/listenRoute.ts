import { groupBy, sortBy } from "es-toolkit";
import { type Dot, overlayDots } from "@/lib/instrument/dots";
import type { Neck } from "@/lib/instrument/instrument";
import type { Overlay } from "@/lib/theory/overlay";
import { easiestFingering } from "./listenFingering";

/** Puts ascending pitches, each given as its dots, in the order in which they are played. */
function rootToRoot(pitches: Dot[][]): Dot[][] {
  const root = pitches.findIndex(([dot]) => dot.isRoot);
  const oneRunSuffices = root < 0 || (root === 0 && pitches.at(-1)![0].isRoot);
  return oneRunSuffices ? pitches : [...pitches.slice(root), ...pitches.slice(0, root + 1)];
}

/**
 * Once round the neck, always ascending: from the lowest root to the top, then from the bottom up
 * to that root again. A neck with no root plays what it has.
 */
export function listenRoute(neck: Neck, overlay: Overlay): Dot[] {
  const pitches = Object.values(groupBy(overlayDots(neck, overlay), ({ midi }) => midi));
  return easiestFingering(neck, rootToRoot(sortBy(pitches, [([dot]) => dot.midi])));
}
