import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { NeckGeometry } from "@/lib/playing/neckGeometry";
import { Player } from "@/player/player";
import { GuitarEngine } from "../engine";
import { SampleBank } from "../samples/sampleBank";
import { sampleRootFor } from "../samples/sampleRoots";
import { SILENT_CHANNEL } from "../silentEngine";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const never = () => new Promise(() => {});
const MIDIS = [40, 45, 50, 55, 59, 64];

/** An engine on an output whose steps a test can delay or break. Each note has its own sample. */
function rig(steps = {}) {
  const state = { steps, opened: 0, running: false, failed: false, played: [], asked: [] };
  const context = { sampleRate: 48000 };
  const bank = new SampleBank(
    async (_context, _sound, root) => {
      const midi = MIDIS.find((note) => sampleRootFor(note) === root);
      state.asked.push(midi);
      await state.steps.load?.(midi);
    },
    (midi) => [sampleRootFor(midi)],
  );
  const engine = new GuitarEngine(async () => {
    state.opened++;
    const openedAtMs = Date.now();
    return {
      isRunning: () => state.running,
      now: () => state.stuckAt ?? (Date.now() - openedAtMs) / 1000,
      async resume() {
        await state.steps.resume?.();
        state.running = true;
      },
      close: async () => state.steps.close?.(),
      keepOnly: (sound, midis) => bank.keepOnly(context, sound, midis),
      forgetRequests: () => bank.forgetRequests(),
      load: ({ sound, midi }) => bank.load(context, sound, midi),
      isLoaded: ({ sound, midi }) => bank.get(context, sound, midi) !== undefined,
      channelFor: () => SILENT_CHANNEL,
      setEffects() {},
    };
  });
  engine.prepare("acoustic", MIDIS);
  engine.onError((error) => (state.failed = error !== null));
  engine.player.onVoice((voice) => voice.state === "attack" && state.played.push(voice.midi));
  void engine.start({ patient: true });
  return { engine, state };
}

/** A finger on string 6, open. */
function touchOn(engine) {
  const geometry = new NeckGeometry(STANDARD_GUITAR, { width: 800, height: 300 });
  const neck = new Player(engine).onNeck(geometry, "one");
  return (...phases) => phases.forEach((phase) => neck.handle(phase, [{ id: 0, x: 9, y: 290 }], 0));
}

test("an output that waits for the first gesture is no fault", async () => {
  const { state } = rig({ resume: never });
  await wait(60_000);
  expect(state.failed).toBe(false);
});

test("an output that never answers is reported within 3 s of a tap, and a new one plays", async () => {
  const { engine, state } = rig({ resume: never, close: never });
  touchOn(engine)("down", "up");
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
  touchOn(engine)("down", "up");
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
  expect(engine.player.isRinging(0)).toBe(true);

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

test("where sound unlocks at a lift, a long first touch is no fault, and then sounds", async () => {
  let unlock;
  const unlocked = new Promise((done) => (unlock = done));
  const { engine, state } = rig({ resume: () => unlocked });
  const touch = touchOn(engine);
  touch("down");
  await wait(5000);
  expect(state.failed).toBe(false);
  touch("up");
  unlock();
  await wait(10);
  expect(state.played).toEqual([40]);
});

test.each([
  ["hangs", never],
  ["fails", () => Promise.reject(new Error("offline"))],
])("a retry that %s keeps what is decoded, and the late answer still counts", async (_, bad) => {
  const late = () => new Promise((done) => setTimeout(done, 8000));
  const { engine, state } = rig({ load: (midi) => midi === 45 && late() });
  await wait(10);
  engine.noteOn(1, 45);
  await wait(3000);
  Object.assign(state, { steps: { load: bad }, asked: [] });
  void engine.start();
  engine.noteOn(0, 40);
  await wait(3000);
  expect([state.asked, state.played, state.failed]).toEqual([[45], [40], true]);
  await wait(2000);
  engine.noteOn(1, 45);
  await wait(5);
  expect([state.played, state.failed]).toEqual([[40, 45], false]);
});

test("a clock that stands still frees the voices, and the next note opens a new output", async () => {
  const { engine, state } = rig();
  await wait(1000);
  engine.noteOn(0, 40);
  state.stuckAt = 1;
  await wait(2000);
  expect([engine.isRunning(), engine.player.isRinging(0), state.failed]).toEqual([
    false,
    false,
    true,
  ]);
  state.stuckAt = undefined;
  engine.noteOn(1, 45);
  await wait(5);
  expect([state.opened, state.played]).toEqual([2, [40, 45]]);
  await wait(250);
  expect(state.failed).toBe(false);
});

test("a clock that never starts is reported", async () => {
  const { state } = rig();
  state.stuckAt = 0;
  await wait(2000);
  expect(state.failed).toBe(true);
});
