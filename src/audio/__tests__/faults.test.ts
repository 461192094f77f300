import { GuitarEngine } from "../engine";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const never = () => new Promise(() => {});
const MIDIS = [40, 45, 50, 55, 59, 64];

/** An engine on an output whose steps a test can delay or break. Each note has its own sample. */
function rig(steps = {}) {
  const loads = new Map();
  const loaded = new Set();
  const state = { steps, opened: 0, running: false, failed: false, played: [] };
  function load(midi) {
    if (!loads.has(midi)) {
      const loading = Promise.resolve(state.steps.load?.(midi)).then(() => loaded.add(midi));
      loading.catch(() => loads.delete(midi));
      loads.set(midi, loading);
    }
    return loads.get(midi);
  }
  const engine = new GuitarEngine(async () => {
    state.opened++;
    const openedAtMs = Date.now();
    return {
      isRunning: () => state.running,
      now: () => (Date.now() - openedAtMs) / 1000,
      async resume() {
        await state.steps.resume?.();
        state.running = true;
      },
      close: async () => state.steps.close?.(),
      keepOnly(_, midis) {
        for (const midi of loads.keys()) if (!midis.includes(midi)) loads.delete(midi);
        return Promise.all(midis.map(load));
      },
      load: ({ midi }) => load(midi),
      isLoaded: ({ midi }) => loaded.has(midi),
      play: () => new Proxy({}, { get: () => () => {} }),
      setEffects() {},
    };
  });
  engine.prepare("acoustic", MIDIS);
  engine.onError((error) => (state.failed = error !== null));
  engine.onVoice((voice) => voice.state === "attack" && state.played.push(voice.midi));
  void engine.start({ patient: true });
  return { engine, state };
}

test("an output that waits for the first gesture is no fault", async () => {
  const { state } = rig({ resume: never });
  await wait(60_000);
  expect(state.failed).toBe(false);
});

test("an output that never answers is reported within 3 s of a note, and a new one plays", async () => {
  const { engine, state } = rig({ resume: never, close: never });
  engine.noteOn(0, 40);
  await wait(3000);
  expect(state.failed).toBe(true);
  state.steps = {};
  engine.stop();
  const retry = engine.start();
  await wait(1100);
  engine.noteOn(1, 45);
  await wait(5);
  expect([await retry, state.failed, state.played]).toEqual([true, false, [45]]);
});

test("an output that answers late takes its message back", async () => {
  const { engine, state } = rig({ resume: () => new Promise((done) => setTimeout(done, 4000)) });
  engine.noteOn(0, 40);
  await wait(3000);
  expect(state.failed).toBe(true);
  await wait(1100);
  expect([state.failed, state.played]).toEqual([false, []]);
});

test.each([
  ["never answers", never],
  ["fails", () => Promise.reject(new Error("bad file"))],
])("a sample that %s is reported, the others play, and a retry loads it", async (_, bad) => {
  const { engine, state } = rig({ load: (midi) => midi === 45 && bad() });
  await wait(10);
  for (const [string, midi] of MIDIS.entries()) {
    engine.noteOn(string, midi);
    await wait(10);
  }
  await wait(2900);
  expect([state.failed, state.opened, state.played]).toEqual([true, 1, [40, 50, 55, 59, 64]]);
  expect(engine.isRinging(0)).toBe(true);

  const inVain = engine.start();
  await wait(3000);
  expect([await inVain, state.failed]).toEqual([false, true]);
  state.steps = {};
  expect([await engine.start(), state.failed]).toEqual([true, false]);
  engine.noteOn(1, 45);
  await wait(5);
  expect([state.played.at(-1), state.opened]).toEqual([45, 1]);
});

test("while samples arrive 0.5 s apart, no note sounds more than 1.5 s late", async () => {
  const load = (midi) => new Promise((done) => setTimeout(done, 400 + 500 * MIDIS.indexOf(midi)));
  const { engine, state } = rig({ load });
  await wait(0);
  MIDIS.forEach((midi, string) => engine.noteOn(string, midi));
  await wait(1000);
  engine.noteOff(3);
  await wait(5000);
  expect([state.played, state.failed]).toEqual([[40, 45, 50], false]);
});

test("the clock runs on when the output reopens, and timed notes keep their time", async () => {
  const { engine, state } = rig();
  await wait(11_000);
  state.running = false;
  await engine.start();
  expect([state.opened, engine.now()]).toEqual([2, 11]);
  engine.noteOn(0, 40, { at: 11.1 });
  await wait(95);
  expect(state.played).toEqual([]);
  await wait(10);
  expect(state.played).toEqual([40]);
});
