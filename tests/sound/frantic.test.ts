import assert from "node:assert/strict";
import { test } from "node:test";
import { promisify } from "node:util";
import { range } from "es-toolkit";
import { AudioContext } from "react-native-audio-api";
import { seededRandom } from "../../scripts/samples/random";
import { perform } from "../support/phone-engine/perform";

// Taken now, in real time: while rendering, timers follow the audio clock.
const sleep = promisify(setTimeout);

const ROUNDS = 2;
const PLAYING_SECONDS = 6;
const ROUND_SECONDS = PLAYING_SECONDS + 1;
const MOVES_A_SECOND = 200;

/** The sources that have started and not ended, each with the nodes that it keeps alive. */
function watchSources(t, create) {
  const running = new Map();
  const createSource = AudioContext.prototype[create];
  t.after(() => delete AudioContext.prototype[create]);
  AudioContext.prototype[create] = function () {
    const source = createSource.call(this);
    const { start, connect, disconnect } = source;
    const fed = new Set();
    let onEnded;
    source.onEnded = () => {
      running.delete(source);
      onEnded?.();
    };
    Object.defineProperty(source, "onEnded", {
      set(listener) {
        onEnded = listener;
      },
    });
    return Object.assign(source, {
      start: (...args) => (running.set(source, fed), start.apply(source, args)),
      connect: (node) => (fed.add(node), connect.call(source, node)),
      disconnect: (node) => (fed.delete(node), disconnect.call(source, node)),
    });
  };
  return running;
}

test("frantic playing leaves no source running, and nothing hanging from one", async (t) => {
  const samples = watchSources(t, "createBufferSource");
  const constants = watchSources(t, "createConstantSource");
  const random = seededRandom("frantic");
  const below = (limit) => Math.floor(random() * limit);
  const stolen = new Set();
  const leftOver = [];

  function move(engine) {
    const [string, midi, kind] = [below(6), 40 + below(30), below(10)];
    if (kind < 7) engine.noteOn(string, midi, { at: engine.now() + 0.006 * below(3) });
    else if (kind < 9) engine.player.retune(string, midi);
    else engine.noteOff(string);
  }
  async function count() {
    // The library reports a source's end from a thread of its own, in real time.
    for (let tries = 0; samples.size > 0 && tries < 1000; tries++) await sleep(10);
    const fed = [...constants.values()].flatMap((nodes) => [...nodes]);
    leftOver.push({ samples: samples.size, constants: constants.size, fed: fed.length });
  }

  await perform({ seconds: ROUNDS * ROUND_SECONDS, pullFrames: 1024 }, (engine, at) => {
    engine.player.onVoice((voice) => voice.stolen && stolen.add(voice.id));
    for (const from of range(0, ROUNDS * ROUND_SECONDS, ROUND_SECONDS)) {
      for (const step of range(PLAYING_SECONDS * MOVES_A_SECOND)) {
        at(from + step / MOVES_A_SECOND, () => move(engine));
      }
      at(from + PLAYING_SECONDS, () => engine.releaseAll());
      at(from + ROUND_SECONDS - 0.1, count);
    }
  });
  t.diagnostic(`${stolen.size} steals left ${JSON.stringify(leftOver)}`);
  assert.ok(stolen.size > 300);
  for (const round of leftOver) assert.deepEqual(round, { ...leftOver[0], samples: 0 });
});
