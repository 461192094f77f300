// Whole performances, from the fingers through the playing rules to the phone engine's output.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { frequencyHz } from "@/lib/theory/pitch";
import { seededRandom } from "../../scripts/samples/random";
import { GUITAR_SHAPES, notesOf, placesFor, SONG } from "../support/chordShapes";
import { fingersOn, STRUM } from "../support/fingers";
import { assertWithin } from "../support/assertWithin";
import { lufs } from "../support/lufs";
import { perform } from "../support/phone-engine/perform";
import { between, cents, centsOff, decibels, peak, peakHz, rms, spectrum } from "../support/signal";

const RATE = 48000;
const BAR_SECONDS = 2.4;
const FIRST_BAR = 0.6;
const STROKE_SECONDS = 0.064;
const STRUMMER = 9;

const fingers = (engine, hands, instrument = STANDARD_GUITAR) =>
  fingersOn(engine.player, instrument, hands, () => engine.now() * 1000);

/** Lets only some strings be heard, while the rules believe that all are. */
function solo(engine, isHeard) {
  const noteOn = engine.player.noteOn.bind(engine.player);
  engine.player.noteOn = (string, ...rest) => isHeard(string) && noteOn(string, ...rest);
}

function stroke(hand, at, start, isDown) {
  const [from, way] = isDown ? [6, 1] : [1, -1];
  at(start, () => hand.down(STRUMMER, from, STRUM));
  for (const step of range(1, 5)) {
    at(start + (step * STROKE_SECONDS) / 4, () =>
      hand.move(STRUMMER, from, STRUM, way * step * 1.3),
    );
  }
  at(start + STROKE_SECONDS + 0.01, () => hand.up(STRUMMER));
}

/** Fingers lift and land 20 to 80 ms apart, the first landing up to 200 ms before the stroke. */
function playSong(hand, at, strokes) {
  const random = seededRandom("song");
  const gap = () => 0.02 + 0.06 * random();
  let landed = [];
  for (const [bar, shape] of SONG.entries()) {
    const downbeat = FIRST_BAR + bar * BAR_SECONDS;
    const places = placesFor(shape, STANDARD_GUITAR);
    let [lands, lifts] = [downbeat - 0.2, downbeat - 0.28];
    for (const id of landed) at((lifts += gap()), () => hand.up(id));
    landed = places.map((place, i) => {
      const id = 10 * (bar + 1) + i;
      at(Math.min(lands, downbeat - 0.02), () => hand.down(id, ...place));
      lands += gap();
      return id;
    });
    assert.ok(lifts < downbeat);
  }
  strokes.forEach((start, i) => stroke(hand, at, start, i % 2 === 0));
}

const strokesAt = (perBar) =>
  range(SONG.length * perBar).map((i) => FIRST_BAR + (i * BAR_SECONDS) / perBar);
const seconds = FIRST_BAR + SONG.length * BAR_SECONDS;

for (const sound of SOUNDS) {
  test(`${sound}: the song, strummed briskly by finger, is at -17 to -13 LUFS`, async (t) => {
    const heard = await perform({ seconds, sound }, (engine, at) =>
      playSong(fingers(engine, "two"), at, strokesAt(6)),
    );
    assertWithin(t, "LUFS", lufs(heard), -17, -13);
  });
}

for (const perBar of [1, 6]) {
  const strokes = strokesAt(perBar);
  test(`at ${perBar} stroke(s) a bar, each string sounds its written note, attacks only when strummed, and is silent when muted`, async (t) => {
    let steepestRise = -Infinity;
    for (const string of range(6)) {
      const { left } = await perform({ seconds }, (engine, at) => {
        solo(engine, (index) => index === string);
        playSong(fingers(engine, "two"), at, strokes);
      });
      const part = (from, to) => between(left, RATE, from, to);
      assert.equal(peak(part(0, FIRST_BAR)), 0);
      for (const [i, start] of strokes.entries()) {
        const end = strokes[i + 1] ?? seconds;
        const midi = notesOf(SONG[Math.floor(i / perBar)], STANDARD_GUITAR)[string];
        if (midi === null) {
          assert.ok(
            decibels(peak(part(start + 0.08, end))) < -80,
            `muted string rings at ${start} s`,
          );
          continue;
        }
        const hz = frequencyHz(midi);
        const error = cents(
          peakHz(spectrum(part(start + 0.08, start + 0.16), RATE, { padding: 8 }), hz),
          hz,
        );
        assert.ok(
          decibels(peak(part(start, start + 0.12))) > -35 && Math.abs(error) < 30,
          `${error} cents at ${start} s`,
        );
        for (let time = start + 0.15; time + 0.05 < end; time += 0.01) {
          const [before, after] = [time - 0.05, time].map((from) => rms(part(from, from + 0.05)));
          if (decibels(after) > -80)
            steepestRise = Math.max(steepestRise, decibels(after / before));
        }
      }
    }
    t.diagnostic(`steepest rise between strokes: ${steepestRise.toFixed(1)} dB`);
    assert.ok(steepestRise <= 3);
  });
}

const centsFrom = (left, from, midi, seconds = 0.4) =>
  centsOff(between(left, RATE, from, from + seconds), RATE, frequencyHz(midi));

for (const sound of SOUNDS) {
  test(`${sound}: a bend by finger holds the semitone and the whole tone, and returns in tune`, async () => {
    // Points across the string, and the semitones that they should give.
    const steps = [
      [8, 0],
      [43, 1],
      [63, 2],
      [3, 0],
    ];
    const { left } = await perform({ seconds: 2.7, sound }, (engine, at) => {
      const hand = fingers(engine, "one");
      hand.down(0, 3, 7);
      steps.forEach(([points], i) => {
        const from = steps[i - 1]?.[0] ?? 0;
        for (const frame of range(1, 38)) {
          const tremor = frame % 2 ? 1 : -1;
          const now = from + (points - from) * Math.min(1, frame / 6) + tremor;
          at(0.05 + i * 0.65 + frame / 60, () => hand.move(0, 3, 7, now / hand.geometry.rowHeight));
        }
      });
    });
    steps.forEach(([, semitones], i) => {
      const error = centsFrom(left, 0.45 + i * 0.65, 62 + semitones, 0.25);
      assert.ok(Math.abs(error) <= 1, `step ${i} is ${error} cents off`);
    });
  });
}

test("a slide that wanders, and a chord whose fingers drift, stay within 1 cent", async () => {
  const slide = await perform({ seconds: 1.3 }, (engine, at) => {
    const hand = fingers(engine, "one");
    hand.down(0, 3, 3);
    for (const step of range(1, 25))
      at(0.2 + step / 60, () => hand.move(0, 3, 3 + Math.floor(step / 4), step * 0.03));
  });
  assert.ok(Math.abs(centsFrom(slide.left, 0.7, 64)) <= 1);

  const chord = await perform({ seconds: 1.3 }, (engine, at) => {
    solo(engine, (string) => string === 3);
    const hand = fingers(engine, "two");
    const places = placesFor(GUITAR_SHAPES.D, STANDARD_GUITAR);
    places.forEach((place, id) => hand.down(id, ...place));
    stroke(hand, at, 0.2, true);
    at(0.5, () => places.forEach((place, id) => hand.move(id, ...place, 0.5)));
  });
  assert.ok(Math.abs(centsFrom(chord.left, 0.7, 57)) <= 1);
});

test("two fingers sliding from fret 1 to 13 in 150 ms steal nothing", async () => {
  const alive = new Map();
  let ringing;
  await perform({ seconds: 1 }, (engine, at) => {
    engine.player.onVoice((voice) => alive.set(voice.id, voice));
    const hand = fingers(engine, "two", { ...STANDARD_GUITAR, fretCount: 13 });
    for (const string of [1, 2]) hand.down(string, string, 1);
    stroke(hand, at, 0.1, true);
    for (const fret of range(2, 14)) {
      at(0.3 + (fret - 1) * 0.0125, () =>
        [1, 2].forEach((string) => hand.move(string, string, fret)),
      );
    }
    at(0.9, () => (ringing = [...alive.values()].map(({ midi, state }) => `${midi} ${state}`)));
  });
  assert.deepEqual(
    ringing,
    [40, 45, 50, 55, 72, 77].map((midi) => `${midi} sustain`),
  );
});
