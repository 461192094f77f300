import { delay } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { selectInstrument } from "@/store/saved";
import { launchOn, never } from "./simulatedDevice";

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const fail = () => Promise.reject(new Error("offline"));
let device;
const heard = () => device.heard().map(({ midi }) => midi);

async function launchBalalaika(load) {
  device = launchOn();
  selectInstrument("balalaika");
  await wait(100);
  device.load = load;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  device.quit();
  jest.useRealTimers();
});

describe.each([
  ["fails", fail],
  ["never comes", never],
])("when a sample %s", (_, load) => {
  test.each([
    ["the drone", ({ drone }) => drone.start(), ({ drone }) => drone.stop()],
    ["Try", ({ previews }) => previews.playPowerChord(), ({ previews }) => previews.silence()],
    [
      "Test",
      ({ previews }) => previews.playOpenString(STANDARD_GUITAR, 0),
      ({ previews }) => previews.silence(),
    ],
  ])("the message goes once %s is left", async (_name, start, leave) => {
    await launchBalalaika(load);
    start(device.player);
    await wait(3000);
    expect(device.showsMessage()).toBe(true);
    leave(device.player);
    expect(device.showsMessage()).toBe(false);
    await wait(5000);
    expect(device.showsMessage()).toBe(false);
  });

  test("Listen starts once it can be had", async () => {
    device = launchOn({ load: (_sound, root) => root === 62 && load() });
    device.player.listen.start();
    await wait(4000);
    expect([device.showsMessage(), heard()]).toEqual([true, []]);
    device.load = () => {};
    // A request that failed is repeated by itself. One that hangs is given up only by Retry.
    if (load === never) void device.player.lifeCycle.retry();
    await wait(2000);
    expect([device.showsMessage(), heard().slice(0, 2)]).toEqual([false, [45, 48]]);
  });

  test("tapping its note over and over does not put the message off", async () => {
    device = launchOn({ load });
    for (let tap = 0; tap < 6; tap++) {
      device.touch("down", "up");
      await wait(500);
    }
    expect(device.showsMessage()).toBe(true);
  });
});

describe("a note that waits for its sample", () => {
  beforeEach(async () => {
    await launchBalalaika(() => delay(300));
    device.engine.noteOn(0, 45);
    await wait(100);
  });

  test("sounds where it was slid to", async () => {
    device.engine.player.retune(0, 49);
    await wait(600);
    expect(heard()).toEqual([49]);
  });

  test("never sounds if it is muted", async () => {
    device.engine.player.mute(0);
    await wait(600);
    expect(heard()).toEqual([]);
  });

  test("is released on its own guitar only", async () => {
    const { player, listen } = device.engine;
    listen.noteOn(0, 53);
    listen.noteOff(0);
    await wait(600);
    expect([heard(), player.isRinging(0), listen.isRinging(0)]).toEqual([[45, 53], true, false]);
  });
});

test("the first Try on Balalaika is one stab", async () => {
  await launchBalalaika(() => delay(200));
  device.player.previews.playPowerChord();
  await wait(600);
  const notes = device.heard();
  expect(notes.map(({ midi, at }) => [midi, Math.round(1000 * (at - notes[0].at))])).toEqual([
    [57, 0],
    [64, 15],
    [69, 30],
  ]);
});

test("Try and the drone both play on an instrument that has the notes of neither", async () => {
  device = launchOn({ load: () => delay(50) });
  device.engine.prepare("acoustic", [88, 89, 90]);
  device.player.drone.start();
  await wait(500);
  device.player.previews.playPowerChord();
  await wait(2000);
  expect(heard()).toEqual([57, 45, 57, 64, 69, 57, 45]);
});
