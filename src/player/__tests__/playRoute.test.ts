import { listenRoute } from "@/lib/playing/listenRoute";
import { findOverlay } from "@/lib/theory/overlay";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { playRoute } from "../playRoute";
import { FADES } from "@/audio/voices/envelope";
import { SilentEngine } from "@/audio/silentEngine";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

function listen(mode, id) {
  const engine = new SilentEngine();
  const route = listenRoute(STANDARD_GUITAR, findOverlay(mode, 9, id));
  const onEnd = jest.fn();
  const stop = playRoute(engine, route, { ringOn: mode === "chord", onEnd });
  const attacks = () => engine.voiceChanges.filter(({ state }) => state === "attack");
  return { engine, route, onEnd, stop, attacks };
}

test("plays every note half a second apart, with the roots accented, and then ends", async () => {
  const { route, onEnd, attacks } = listen("scale", "pentatonic");
  await wait((route.length + 1) * 500);
  expect(onEnd).not.toHaveBeenCalled();
  await wait(100);
  expect(onEnd).toHaveBeenCalledTimes(1);
  const [first] = attacks();
  expect(
    attacks().map(({ midi, startedAt, strength }) => [
      midi,
      Math.round(startedAt - first.startedAt),
      strength < first.strength,
    ]),
  ).toEqual(route.map(({ midi }, i) => [midi, i * 500, midi % 12 !== 9]));
});

test("a scale's notes do not pile up, and a chord's ring on", async () => {
  const [scale, chord] = [listen("scale", "major"), listen("chord", "major")];
  await wait(2450);
  expect(scale.engine.activeVoices).toHaveLength(1);
  expect(chord.engine.activeVoices.length).toBeGreaterThanOrEqual(3);
});

test.each(["scale", "chord"])(
  "a %s's last note rings for two beats, and then nothing does",
  async (mode) => {
    const { engine, route, attacks } = listen(mode, "major");
    await wait((route.length + 1) * 500 + 400);
    const last = attacks().at(-1);
    const release = engine.voiceChanges.find(
      ({ id, state }) => id === last.id && state === "release",
    );
    expect(release.endsAt - FADES.release.seconds * 1000 - last.startedAt).toBeCloseTo(1000);
    expect(engine.activeVoices).toEqual([]);
  },
);

test("stopping silences the queued note too", async () => {
  const { engine, stop, attacks } = listen("scale", "major");
  await wait(450);
  expect(engine.calls.filter(({ name }) => name === "noteOn")).toHaveLength(2);
  stop();
  await wait(2000);
  expect([attacks().length, engine.activeVoices]).toEqual([1, []]);
});

test("after a long stall it carries on in time, with no notes bunched", async () => {
  const { attacks } = listen("scale", "major");
  await wait(100);
  jest.setSystemTime(Date.now() + 2000);
  await wait(1200);
  expect(
    attacks()
      .map(({ startedAt }, i, all) => i && Math.round(startedAt - all[i - 1].startedAt))
      .slice(2),
  ).toEqual([500, 500]);
});

test("ends when the output stops", async () => {
  const { engine, onEnd } = listen("scale", "major");
  await wait(700);
  engine.driver.running = false;
  await wait(50);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("waits for late samples, starts from its first note, and can be stopped meanwhile", async () => {
  const [kept, stopped] = [listen("scale", "pentatonic"), listen("scale", "pentatonic")];
  const arrivalMs = Date.now() + 5000;
  for (const { engine } of [kept, stopped])
    engine.listen.canSound = (midi) => midi < 60 || Date.now() > arrivalMs;
  await wait(4900);
  expect(kept.attacks()).toEqual([]);
  stopped.stop();
  await wait(15_000);
  expect(kept.attacks().map(({ midi }) => midi)).toEqual(kept.route.map(({ midi }) => midi));
  expect(stopped.attacks()).toEqual([]);
});
