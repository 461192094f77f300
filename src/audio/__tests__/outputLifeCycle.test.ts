import { range } from "es-toolkit";
import fc from "fast-check";
import { AudioManager } from "react-native-audio-api";
import { useLive } from "@/store/live";
import { launchOn } from "./simulatedDevice";

const F2 = 41;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const accompanies = () => [useLive.getState().isListening, useLive.getState().isDroning];
let device;
const touchesHeard = () => device.heard().filter(({ midi }) => midi === F2);

async function accompany() {
  device.player.listen.start();
  device.player.drone.start();
  await wait(1200);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  device.quit();
  jest.useRealTimers();
});

test.each([2200, 30_000])(
  "a clock that starts %i ms late gets the message, and then sounds",
  async (clockLateMs) => {
    device = launchOn({ habit: { clockLateMs } });
    await wait(600);
    device.touch("down");
    await wait(clockLateMs - 700);
    expect([device.showsMessage(), touchesHeard()]).toEqual([true, []]);
    await wait(400);
    expect([device.showsMessage(), device.contexts.length]).toEqual([false, 1]);
    expect(touchesHeard()[0].at).toBeLessThan(0.03);
  },
);

test("Retry's output is waited for too", async () => {
  device = launchOn({ habit: { clockLateMs: 2200 } });
  await wait(1600);
  void device.player.lifeCycle.retry();
  await wait(2600);
  device.touch("down", "up");
  await wait(200);
  expect([device.showsMessage(), touchesHeard().length]).toEqual([false, 1]);
});

test("a clock that stands gets no pile of notes", async () => {
  device = launchOn({ habit: { clockLateMs: Infinity } });
  await wait(600);
  for (const _ of range(300)) device.touch("down", "up");
  expect(device.contexts[0].notes).toEqual([]);
});

test.each([20, 130])(
  "outputs that stall after %i ms offer Retry, with no flicker",
  async (runsForMs) => {
    device = launchOn({ habit: { runsForMs } });
    const shown = [];
    const unsubscribe = useLive.subscribe(
      ({ audioFailed }) => audioFailed,
      (is) => shown.push(is),
    );
    for (const _ of range(6)) {
      device.touch("down", "up");
      await wait(2000);
      expect(shown).toEqual([true]);
    }
    unsubscribe();
    expect(device.contexts).toHaveLength(2);
    device.habit = {};
    void device.player.lifeCycle.retry();
    device.touch("down", "up");
    await wait(300);
    expect([touchesHeard().length, device.showsMessage()]).toEqual([1, false]);
  },
);

test.each(["interrupt", "stall"])(
  "%s: Listen and the drone end, and nothing opens until a touch",
  async (loss) => {
    device = launchOn();
    await accompany();
    device.habit = { refuses: true };
    device[loss]();
    await wait(120_000);
    expect([...accompanies(), device.showsMessage()]).toEqual([false, false, false]);
    expect(device.contexts).toHaveLength(1);
    device.habit = {};
    device.touch("down");
    await wait(200);
    expect([touchesHeard().length, ...accompanies()]).toEqual([1, false, false]);
  },
);

test("Listen and the drone end when their output is refused", async () => {
  device = launchOn({ habit: { refuses: true } });
  await wait(100);
  await accompany();
  await wait(120_000);
  expect([...accompanies(), device.showsMessage()]).toEqual([false, false, true]);
  expect(device.contexts).toHaveLength(2);
});

test("a drone that is started just after an interruption plays", async () => {
  device = launchOn();
  await wait(1010);
  device.interrupt();
  await accompany();
  expect([...accompanies(), device.heard().length > 2]).toEqual([true, true, true]);
});

test("a touch that an interruption cut short gets the message, until sound is back", async () => {
  device = launchOn();
  await wait(1010);
  device.touch("down", "up");
  device.interrupt();
  device.player.listen.start();
  expect(device.showsMessage()).toBe(true);
  await wait(300);
  expect(device.showsMessage()).toBe(false);
});

test("unplugged headphones end Listen and the drone", async () => {
  device = launchOn();
  await accompany();
  const { calls } = AudioManager.addSystemEventListener.mock;
  calls.findLast(([name]) => name === "routeChange")[1]({ reason: "OldDeviceUnavailable" });
  expect(accompanies()).toEqual([false, false]);
});

const habits = fc.oneof(
  fc.constant({}),
  fc.record({ refuses: fc.constant(true), resumesAfterMs: fc.constantFrom(0, 700, 4000) }),
  fc.record({ resumesAfterMs: fc.constantFrom(300, 1700, 2400, 6000, Infinity) }),
  fc.record({ clockLateMs: fc.constantFrom(300, 900, 2200, 6000, Infinity) }),
  fc.record({ runsForMs: fc.constantFrom(20, 130, 400, 3000) }),
);
const BY_A_PERSON = {
  tap: () => device.touch("down", "up"),
  listen: () => device.player.listen.start(),
  drone: () => device.player.drone.start(),
  try: () => device.player.previews.playPowerChord(),
  retry: () => device.showsMessage() && void device.player.lifeCycle.retry(),
  leaveAndReturn() {
    device.player.lifeCycle.enterBackground();
    device.player.lifeCycle.enterFront();
  },
};
const BY_THE_DEVICE = {
  change: (habit) => (device.habit = habit),
  interrupt: () => device.interrupt(),
  stall: () => device.stall(),
};
const steps = fc.record({
  name: fc.constantFrom("tap", ...Object.keys(BY_A_PERSON), ...Object.keys(BY_THE_DEVICE)),
  habit: habits,
  thenMs: fc.constantFrom(10, 100, 400, 1600, 3200),
});

test("on any device: one context at most, none without a person, and every touch answered", async () => {
  async function play(firstHabit, script) {
    device = launchOn({ habit: firstHabit });
    /** The oldest tap that has got neither sound nor a message. */
    let unansweredMs;
    const unsubscribe = useLive.subscribe(
      ({ audioFailed }) => audioFailed,
      () => (unansweredMs = undefined),
    );

    async function watch(ms, mayOpen) {
      const allowed = device.contexts.length + (mayOpen ? 1 : 0);
      await wait(0);
      const opened = device.contexts.length;
      expect(opened).toBeLessThanOrEqual(allowed);
      await wait(ms);
      expect(device.contexts).toHaveLength(opened);
      expect(device.contexts.slice(0, -1).every(({ state }) => state === "closed")).toBe(true);
      const isHeard = touchesHeard().some(({ sentAtMs }) => sentAtMs >= unansweredMs);
      if (isHeard || device.showsMessage()) unansweredMs = undefined;
      expect(Date.now() - (unansweredMs ?? Date.now())).toBeLessThan(3000);
      if (device.contexts.at(-1).state === "closed") expect(accompanies()).toEqual([false, false]);
    }

    try {
      await watch(0, true);
      for (const { name, habit, thenMs } of script) {
        if (name === "tap") unansweredMs ??= Date.now();
        if (name === "leaveAndReturn") unansweredMs = undefined;
        (BY_A_PERSON[name] ?? BY_THE_DEVICE[name])(habit);
        await watch(thenMs, name in BY_A_PERSON);
      }
      await watch(3000, false);

      // Whatever went before, a mended device plays after one Retry at most.
      device.habit = {};
      device.interrupt();
      for (const name of ["tap", "retry", "tap"]) {
        BY_A_PERSON[name]();
        await watch(3000, true);
      }
      expect(Date.now() - touchesHeard().at(-1).sentAtMs).toBe(3000);
      expect(device.showsMessage()).toBe(false);
    } finally {
      unsubscribe();
      device.quit();
      jest.clearAllTimers();
    }
  }
  await fc.assert(fc.asyncProperty(habits, fc.array(steps, { maxLength: 15, size: "max" }), play), {
    seed: Number(process.env.DEVICE_SEED ?? 1),
    numRuns: Number(process.env.DEVICE_RUNS ?? 300),
  });
}, 300_000);
