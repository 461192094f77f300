import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "es-toolkit";
import { PARTS } from "@/audio/parts";
import { MAX_VOICES } from "@/audio/voices/voicePool";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { SOUNDS } from "@/lib/instrument/sounds";
import { listenRoute } from "@/lib/playing/listenRoute";
import { frequencyHz } from "@/lib/theory/pitch";
import { assertWithin } from "../support/assertWithin";
import { fingersOn, STRUM } from "../support/fingers";
import { perform, samplesOf } from "../support/phone-engine/perform";
import { between, centsOff, decibels, peak } from "../support/signal";
import { drone, listen, MINOR_7, PENTATONIC, tryAt } from "./support/band";

const RATE = 48000;
const LEVEL = 0.3;

const playerOf = (engine, instrument, hands) =>
  fingersOn(engine.player, instrument, hands, () => 1000 * engine.now());

test("Listen's pitches and times are the same under a player who bends, mutes and strums", async (t) => {
  const route = listenRoute(STANDARD_GUITAR, PENTATONIC);
  // The player's notes lie above Listen's, on silent samples, so that only Listen is heard.
  const highNeck = { ...STANDARD_GUITAR, tuning: [82, 83, 84, 85, 86, 87] };
  // A cosine starts with a step, which marks the frame of its pluck.
  const samples = samplesOf((time, root) =>
    root < 80 ? LEVEL * Math.cos(2 * Math.PI * frequencyHz(root) * time) : 0,
  );

  function playOver(engine, at) {
    const { down, move, up } = playerOf(engine, highNeck, "two");
    route.forEach(({ cell }, beat) => {
      const string = 6 - cell.stringIndex;
      [
        () => down(0, string, 5),
        () => down(1, 6, STRUM),
        () => (move(1, 1, STRUM), up(1)),
        () => move(0, string, 7),
        () => move(0, string, 7, 1.35),
        () => up(0),
        () => down(2, 1, 0),
        () => up(2),
      ].forEach((act, step) => at(beat / 2 + 0.1 + 0.05 * step, act));
    });
  }

  async function hear(play) {
    const voices = [];
    const { left } = await perform({ seconds: route.length / 2 + 1, samples }, (engine, at) => {
      engine.player.onVoice((voice) => voices.push(voice));
      listen(PENTATONIC)(engine);
      play?.(engine, at);
      return engine.start();
    });
    const plucks = range(1, left.length).filter((i) => Math.abs(left[i] - left[i - 1]) > LEVEL / 5);
    return {
      plucks,
      voices,
      notes: plucks.map((frame) => between(left.subarray(frame), RATE, 0.2, 0.5)),
    };
  }

  const [alone, along] = [await hear(), await hear(playOver)];
  const played = along.voices;
  assert.equal(played.filter(({ state }) => state === "free").length, 6 * route.length);
  assert.ok(played.some(({ bendCents }) => bendCents === 200));
  assert.equal(alone.plucks.length, route.length);
  assert.deepEqual(along.plucks, alone.plucks);
  const errors = along.notes.map((note, i) => centsOff(note, RATE, frequencyHz(route[i].midi)));
  assertWithin(t, "cents", Math.max(...errors.map(Math.abs)), 0, 1);
  // Under six fresh strings it gives up a little headroom, but it is never damped.
  const ends = along.notes.map((note) => decibels(peak(note.subarray(-1000)) / LEVEL));
  assertWithin(t, "level at the end of a beat, dB", Math.min(...ends), -2.5, 0);
});

for (const sound of SOUNDS) {
  test(`Listen, the drone, Try and ten fingers keep to 16 ${sound} voices and the ceiling`, async (t) => {
    const loudest = {
      fuzzOn: true,
      fuzzDrive: 100,
      echoOn: true,
      echoMix: 100,
      reverbOn: true,
      reverbMix: 100,
    };
    for (const effects of [{}, loudest]) {
      const alive = new Map();
      let [most, mostPerformers] = [0, 0];
      const { left, right } = await perform({ seconds: 6, sound, effects }, (engine, at) => {
        for (const performer of Object.keys(PARTS))
          engine[performer].onVoice(({ id, state }) => {
            if (state === "free") alive.delete(id);
            else alive.set(id, performer);
            most = Math.max(most, alive.size);
            mostPerformers = Math.max(mostPerformers, new Set(alive.values()).size);
          });
        for (const play of [listen(MINOR_7), drone(9), tryAt(2, 4)]) play(engine, at);
        const { down, move } = playerOf(engine, STANDARD_GUITAR, "one");
        for (const stroke of range(20)) {
          at(1 + 0.23 * stroke, () => {
            for (const id of range(7)) down(id, 1 + (id % 6), 1 + ((id + stroke) % 12));
            for (const id of range(7, 10)) (stroke ? move : down)(id, stroke % 2 ? 1 : 6, STRUM);
          });
        }
        return engine.start();
      });
      assert.deepEqual([most, mostPerformers], [MAX_VOICES, 4]);
      assertWithin(t, "peak", Math.max(peak(left), peak(right)), 0.5, 0.981);
    }
  });
}
