import { range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { holdRoot } from "@/player/holdRoot";
import { playRoute } from "@/player/playRoute";
import { Previews } from "@/player/previews";
import { SilentEngine } from "../silentEngine";

let engine;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const strum = () =>
  STANDARD_GUITAR.tuning.forEach((midi, string) =>
    engine.noteOn(string, midi, { at: engine.now() + 0.004 * string }),
  );
const ringingOn = (name) =>
  engine.activeVoices
    .filter(({ performer, state }) => performer === name && state !== "release")
    .map(({ midi }) => midi);

beforeEach(async () => {
  jest.useFakeTimers();
  engine = new SilentEngine();
  await engine.start();
});
afterEach(() => jest.useRealTimers());

test.each([250, 230, 40])(
  "a strum every %i ms over Listen and the drone steals only the player's earliest",
  async (everyMs) => {
    const route = listenRoute(STANDARD_GUITAR, findOverlay("chord", 9, "minor-7"));
    playRoute(engine, route, { ringOn: true, onEnd() {} });
    holdRoot(engine, 9);
    let most = 0;
    for (const guitar of [engine.player, engine.listen, engine.drone]) {
      guitar.onVoice(() => (most = Math.max(most, engine.activeVoices.length)));
    }
    for (const _ of range(0, 7000, everyMs)) {
      strum();
      await wait(everyMs);
      expect(ringingOn("player")).toEqual(STANDARD_GUITAR.tuning);
    }
    const stolen = engine.stealOrder;
    expect([most, new Set(stolen.map(({ performer }) => performer))]).toEqual([
      16,
      new Set(["player"]),
    ]);
    const starts = stolen.map(({ startedAt }) => startedAt);
    expect(starts).toEqual(starts.toSorted((a, b) => a - b));
  },
);

test("Try and a ringing chord leave each other alone", async () => {
  strum();
  await wait(100);
  new Previews(engine).playPowerChord();
  await wait(40);
  engine.player.retune(0, 42);
  await wait(10);
  expect(ringingOn("player")).toEqual([42, 45, 50, 55, 59, 64]);
  expect(ringingOn("previews")).toEqual([57, 64, 69]);
});

test("releaseAll stops the player's guitar, and no other", async () => {
  strum();
  holdRoot(engine, 9);
  await wait(100);
  engine.releaseAll();
  await wait(100);
  expect([ringingOn("player"), ringingOn("drone")]).toEqual([[], [57, 45]]);
});

test("the drone keeps time through a page that is busy across a pluck", async () => {
  holdRoot(engine, 9);
  await wait(980);
  jest.setSystemTime(Date.now() + 180);
  await wait(2000);
  const plucks = engine.voiceChanges.filter(({ state }) => state === "attack");
  expect(plucks.map(({ startedAt }) => startedAt)).toEqual([0, 0, 1000, 2000, 3000]);
});
