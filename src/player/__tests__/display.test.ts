import { SilentEngine } from "@/audio/silentEngine";
import { useLive } from "@/store/live";
import { Display } from "../display";

let engine;
let readings;
const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

useLive.subscribe(({ lastNote, bendCents }, before) => {
  if (lastNote !== before.lastNote) readings.push(lastNote.midi + bendCents / 100);
});

beforeEach(async () => {
  jest.useFakeTimers();
  const display = new Display();
  [engine, readings] = [new SilentEngine(), []];
  engine.player.onVoice((voice) => display.showPlayed(voice));
  await engine.start();
  engine.noteOn(3, 62, { fretFromCapo: 7 });
  await wait();
});
afterEach(() => jest.useRealTimers());

async function bend(bendCents, vibratoCents = 0) {
  engine.player.retune(3, 62, { fretFromCapo: 7, bendCents, vibratoCents });
  await wait();
}

test("the readout follows the note that changed last, even under a held bend", async () => {
  await bend(200);
  engine.noteOn(4, 67, { fretFromCapo: 8 });
  await wait();
  await bend(190);
  await bend(0);
  expect(readings).toEqual([62, 64, 67, 62]);
});

test("vibrato never reaches the readout", async () => {
  for (const bendCents of [0, 100])
    for (const cents of [25, -25, 25, 0]) await bend(bendCents, cents);
  expect(readings).toEqual([62, 63]);
});
