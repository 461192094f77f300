import { SilentEngine } from "../silentEngine";

let engine;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const states = (midi) =>
  engine.voiceChanges.filter((voice) => voice.midi === midi).map(({ state }) => state);
const active = () => engine.activeVoices.map(({ midi }) => midi);

beforeEach(async () => {
  jest.useFakeTimers();
  engine = new SilentEngine();
  await engine.start();
});
afterEach(() => jest.useRealTimers());

test.each([
  ["acoustic", 4],
  ["classical", 3],
  ["electric", 6],
])(
  "an undamped %s voice passes through its states, and is free after %i s",
  async (sound, seconds) => {
    engine.prepare(sound, []);
    engine.noteOn(0, 40);
    await wait(seconds * 1000 - 10);
    expect(states(40)).toEqual(["attack", "sustain", "release"]);
    await wait(12);
    expect(states(40).at(-1)).toBe("free");
  },
);

test("a lifted note is released over 0.3 s", async () => {
  engine.noteOn(0, 40);
  await wait(100);
  engine.noteOff(0);
  await wait(290);
  expect(states(40).at(-1)).toBe("release");
  await wait(12);
  expect(active()).toEqual([]);
});

test("a new note releases its own string's voice, and no other", async () => {
  engine.noteOn(0, 40);
  engine.noteOn(1, 45);
  await wait(100);
  engine.noteOn(0, 43);
  await wait(1);
  expect([states(40).at(-1), states(45).at(-1)]).toEqual(["release", "sustain"]);
  await wait(100);
  expect(active()).toEqual([45, 43]);
});

test("beyond 16 voices, releasing ones included, the earliest is stolen", async () => {
  for (let i = 0; i < 19; i++) {
    engine.noteOn(i % 6, 40 + i);
    await wait(2);
    expect(active()).toHaveLength(Math.min(i + 1, 16));
  }
  expect(engine.stealOrder.map(({ midi }) => midi)).toEqual([40, 41, 42]);
});

test("a timed note, and the release that it causes, wait for their time", async () => {
  engine.noteOn(0, 40);
  engine.noteOn(0, 43, { at: engine.now() + 0.25 });
  await wait(245);
  expect([states(40).at(-1), states(43)]).toEqual(["sustain", []]);
  await wait(10);
  expect([states(40).at(-1), states(43)]).toEqual(["release", ["attack"]]);
});

test("releaseAll also cancels notes that have not started", async () => {
  engine.noteOn(0, 40);
  engine.noteOn(1, 45, { at: engine.now() + 0.25 });
  await wait(100);
  engine.releaseAll();
  await wait(1000);
  expect([active(), states(45)]).toEqual([[], []]);
});

test("a failed start is reported, and the next one works", async () => {
  const errors = [];
  engine = new SilentEngine({ running: false, failNextStart: true });
  engine.onError((error) => errors.push(error));
  expect([await engine.start(), await engine.start()]).toEqual([false, true]);
  expect(errors).toEqual([expect.any(Error), null]);
});

test("an interruption frees the voices, and the next note sounds", async () => {
  engine.noteOn(0, 40);
  await wait(100);
  engine.driver.running = false;
  await wait(300);
  expect(active()).toEqual([]);
  engine.noteOn(1, 45);
  await wait(5);
  expect(active()).toEqual([45]);
});

test("a tap made before the output runs still sounds, and is still released", async () => {
  engine = new SilentEngine();
  engine.noteOn(0, 40);
  engine.noteOff(0);
  await wait(100);
  expect(states(40)).toEqual(["attack", "sustain"]);
  await wait(400);
  expect(active()).toEqual([]);
});

test("stopping while the output opens leaves it closed", async () => {
  engine = new SilentEngine();
  engine.noteOn(0, 40);
  engine.stop();
  await wait(100);
  expect([engine.isRunning(), states(40)]).toEqual([false, []]);
});
