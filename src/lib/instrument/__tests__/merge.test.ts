import fc from "fast-check";
import { Note } from "tonal";
import { pitchName } from "@/lib/theory/spelling";
import { mergeInstruments } from "../merge";
import { setupSchema } from "../schemas";
import { anyInstrument, guitar } from "./support";

function tuned(notes) {
  const tuning = notes.split(" ").map(Note.midi);
  return guitar({ tuning, stringCount: tuning.length });
}
const merge = (before, after, onto) => mergeInstruments([before], [after], [onto])[0];

test.each([
  ["C3 G3 B3 E4", "D3 G3 B3 D4", "C3 G3 B3 D4"],
  ["C3 G3 B3 E4", "E3 G3 B3 E4", "E3 G3 B3 E4"],
  ["D3 G3", "C3 G3 B3 E4", "C3 G3"],
  ["D3 G3", "D3 G3 B3 D4", "D3 G3"],
  ["C3 G3 B3 E4", "D3 G3", "C3 G3"],
  ["D3 G3 B3 E4 A4", "C3 G3 B3 E4", "C3 G3 B3 E4 A4"],
  ["C3 G3", "D3 G3 B3 E4 A4", "C3 G3 B3 E4 A4"],
  ["D3 G3 B3 E4 A4", "D3 G3 B3 E4 B3 E4", "D3 G3 B3 E4 A4 E4"],
])("D3 G3 B3 E4, saved as %s and then as %s, becomes %s", (first, second, both) => {
  const { tuning, stringCount } = merge(tuned("D3 G3 B3 E4"), tuned(second), tuned(first));
  expect(tuning.map((midi) => pitchName(midi)).join(" ")).toBe(both);
  expect(stringCount).toBe(tuning.length);
});

test("any two edits make a valid instrument, and a lone edit stands as it is", () => {
  const property = fc.property(anyInstrument, anyInstrument, anyInstrument, (was, mine, theirs) => {
    expect(setupSchema([]).safeParse(merge(was, mine, theirs)).error).toBeUndefined();
    expect([merge(was, mine, was), merge(was, was, theirs)]).toEqual([mine, theirs]);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
