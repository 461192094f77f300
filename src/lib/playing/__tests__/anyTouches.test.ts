import fc from "fast-check";
import { anyInstrument } from "@/lib/instrument/__tests__/support";
import { later } from "@/player/later";
import { NOTHING_HELD } from "../frettingHand";
import { PlayingRules } from "../playingRules";
import { player, SIZE } from "./support";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const event = fc.record({
  phase: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom("down", "down", "move", "move", "move", "up", "up") },
    { weight: 2, arbitrary: fc.constant("cancel") },
    { weight: 1, arbitrary: fc.constant("switch") },
  ),
  id: fc.integer({ min: -1, max: 11 }),
  x: fc.integer({ min: -40, max: SIZE.width + 40 }),
  y: fc.integer({ min: -40, max: SIZE.height + 40 }),
  /** Moves only across the strings, as a bend or a strum does. */
  keepsX: fc.boolean(),
  waitMs: fc.constantFrom(0, 0, 0, 8, 40, 130),
});
const run = fc.array(event, { minLength: 20, maxLength: 150, size: "max" });

test("any run of touches, in either way of playing, stays on the neck, within 16 voices, and ends with nothing held", async () => {
  const seen = { bends: 0, barres: 0, mutes: 0, switchesWithFingersDown: 0 };
  const property = fc.asyncProperty(
    anyInstrument,
    fc.constantFrom("one", "two"),
    run,
    async (instrument, hands, events) => {
      const p = await player(instrument, hands);
      let { rules } = p;
      const last = new Map();
      let mostActive = 0;
      p.engine.player.onVoice(
        () => (mostActive = Math.max(mostActive, p.engine.activeVoices.length)),
      );
      for (const { phase, waitMs, keepsX, ...touch } of events) {
        if (phase === "switch") {
          seen.switchesWithFingersDown += Number(rules.held.cells.length > 0);
          rules.reset();
          hands = hands === "one" ? "two" : "one";
          rules = new PlayingRules(p.geometry, p.engine.player, later, hands);
          expect(p.ringing(100)).toBe("");
          continue;
        }
        if (keepsX) touch.x = last.get(touch.id)?.x ?? touch.x;
        rules[phase](touch, Date.now());
        last.set(touch.id, touch);
        p.wait(waitMs);
        const strings = p.engine.activeVoices
          .filter(({ state }) => state !== "release")
          .map((voice) => voice.stringIndex);
        expect(new Set(strings).size).toBe(strings.length);
        const { bends, barreFrets, mutedStrings } = rules.held;
        expect(mutedStrings.filter((string) => p.engine.player.isRinging(string))).toEqual([]);
        seen.bends += Object.keys(bends).length;
        seen.barres += barreFrets.length;
        seen.mutes += mutedStrings.length;
      }
      for (const touch of last.values()) rules.up(touch, Date.now());
      p.wait(1500);

      expect(rules.held).toEqual(NOTHING_HELD);
      expect(mostActive).toBeLessThanOrEqual(16);
      // Only strummed open strings may still ring, and they die by themselves.
      expect(p.engine.activeVoices.filter(({ fretFromCapo }) => fretFromCapo > 0)).toEqual([]);
      for (const { stringIndex, midi, options } of p.notes()) {
        expect(midi).toBe(instrument.tuning[stringIndex] + instrument.capo + options.fretFromCapo);
        expect(options.bendCents >= 0 && options.bendCents <= 200).toBe(true);
        expect(Math.abs(options.vibratoCents)).toBeLessThanOrEqual(30);
        expect(options.fretFromCapo).toBeGreaterThanOrEqual(0);
        expect(instrument.capo + options.fretFromCapo).toBeLessThanOrEqual(instrument.fretCount);
      }
      p.wait(4000);
      expect(p.engine.activeVoices).toEqual([]);
      // An open engine would keep watching its output through all later runs.
      p.engine.stop();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 300 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
