import { SilentEngine } from "@/audio/silentEngine";
import { NOTHING_HELD } from "@/lib/playing/frettingHand";
import { useLive } from "@/store/live";
import { Display } from "../display";

let display;
let engine;
let readings;
const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

useLive.subscribe(({ lastNote, bendCents }, before) => {
  if (lastNote !== before.lastNote) readings.push(lastNote.midi + bendCents / 100);
});

beforeEach(async () => {
  jest.useFakeTimers();
  display = new Display();
  [engine, readings] = [new SilentEngine(), []];
  engine.player.onVoice((voice) => display.showPlayed(voice));
  engine.listen.onVoice((voice) => display.showListened(voice));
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

test("a bend is read out only while its note sounds", async () => {
  await bend(200);
  await wait(4000);
  expect(readings).toEqual([62, 64, 62]);
});

test("a held note keeps the readout from Listen, until it is lifted", async () => {
  async function listenTo(midi) {
    engine.listen.noteOn(3, midi, { fretFromCapo: midi - 55 });
    await wait();
  }
  display.showHeld({ ...NOTHING_HELD, cells: [{ stringIndex: 3, fret: 7 }] });
  await listenTo(57);
  await bend(100);
  await listenTo(59);
  engine.noteOff(3);
  display.showHeld(NOTHING_HELD);
  await wait();
  await listenTo(60);
  expect(readings).toEqual([62, 63, 60]);
});

test("an open string that rings on leaves the readout to Listen", async () => {
  engine.noteOn(3, 55, { fretFromCapo: 0 });
  await wait();
  engine.listen.noteOn(0, 45, { fretFromCapo: 5 });
  await wait();
  expect(readings).toEqual([62, 55, 45]);
});
