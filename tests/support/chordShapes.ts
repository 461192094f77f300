import { range } from "es-toolkit";
import type { Neck } from "@/lib/instrument/instrument";
import { BARRE, type Place } from "./fingers";

/** As a chord chart writes them: bottom string first, x for a muted one. */
export const GUITAR_SHAPES = {
  C: "x32010",
  D: "xx0232",
  G: "320003",
  Am: "x02210",
  Em: "022000",
  F: "133211",
  Bm: "x24432",
};
export const SONG = (["G", "D", "Em", "C", "F", "Bm"] as const).map((name) => GUITAR_SHAPES[name]);
export const UKULELE_SHAPES = { C: "0003", F: "2010", G: "0232", Bm: "4222" };

/** Where a player's fingers go for a shape in Two hands: a mute, a barre, and cells. */
export function placesFor(shape: string, { stringCount, capo }: Neck): Place[] {
  const muted = shape.lastIndexOf("x") + 1;
  const frets = [...shape].map(Number);
  const lowest = Math.min(...frets.slice(muted));
  const places: Place[] = range(muted, stringCount)
    .filter((index) => frets[index] > lowest)
    .map((index) => [stringCount - index, capo + frets[index]]);
  if (lowest > 0) places.unshift([BARRE, capo + lowest]);
  if (muted > 0) places.unshift([stringCount - muted + 1, capo]);
  return places;
}

/** The MIDI note of each string, or null for a muted one. */
export const notesOf = (shape: string, { tuning, capo }: Neck): (number | null)[] =>
  [...shape].map((fret, index) => (fret === "x" ? null : tuning[index] + capo + Number(fret)));
