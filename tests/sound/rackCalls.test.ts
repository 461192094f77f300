import assert from "node:assert/strict";
import { test } from "node:test";
import { sum } from "es-toolkit";
import { AudioContext, GainNode } from "react-native-audio-api";
import AudioParam from "react-native-audio-api/lib/commonjs/core/AudioParam";
import { addon } from "../support/phone-engine/addon";
import { ALL_ON, fuzz, playWith, ROOT } from "./support/effects";

const AudioNode = Object.getPrototypeOf(GainNode);

/** Follows the connections, to count the nodes that the engine has to render. */
function watchGraph(t) {
  const { connect, disconnect } = AudioNode.prototype;
  let links = [];
  t.mock.method(AudioNode.prototype, "connect", function (to) {
    links.push({ from: this, to });
    return connect.call(this, to);
  });
  t.mock.method(AudioNode.prototype, "disconnect", function (to) {
    links = links.filter((link) => link.from !== this || (to && link.to !== to));
    disconnect.call(this, to);
  });
  return () => {
    const rendered = new Set([links[0].to.context.destination]);
    for (const node of rendered)
      for (const { from, to } of links) if (to === node) rendered.add(from);
    return { rendered: rendered.size, built: new Set(links.map(({ from }) => from)).size };
  };
}

test("an effect is built once, when first needed, and is not rendered while off", async (t) => {
  const countNodes = watchGraph(t);
  const changes = [
    [0.5, ALL_ON],
    [1.5, { fuzzOn: false, echoOn: false, reverbMix: 0 }],
    [4.5, { ...ALL_ON, reverbMix: 25 }],
  ];
  const counts = [];
  await playWith({ seconds: 5.1, midis: [] }, changes, (_, at) => {
    for (const seconds of [0.4, 1, 4, 5]) at(seconds, () => counts.push(countNodes()));
  });
  const [before, on, off, onAgain] = counts;
  t.diagnostic(`${before.rendered} nodes with effects off, ${on.rendered} with all on`);
  assert.ok(before.built < 10 && on.rendered > 5 * before.rendered);
  assert.equal(off.rendered, before.rendered);
  assert.deepEqual(onAgain, on);
});

for (const performer of ["listen", "drone", "previews"]) {
  test(`the lane for ${performer} is built once, and is rendered only around its notes`, async (t) => {
    const countNodes = watchGraph(t);
    const shapers = t.mock.method(AudioContext.prototype, "createWaveShaper");
    const counts = [];
    const setup = { seconds: 9, chord: [], effects: fuzz(50) };
    // The second change comes while the lane is closed, and must not open it.
    const changes = [1.5, 4].map((seconds) => [seconds, fuzz(20 * seconds)]);
    await playWith(setup, changes, (engine, at) => {
      for (const seconds of [0.5, 5]) {
        at(seconds, () => engine[performer].noteOn(0, ROOT));
        at(seconds + 0.5, () => engine[performer].noteOff(0));
      }
      for (const seconds of [0.4, 0.9, 4.1, 5.4, 8.6]) {
        at(seconds, () => counts.push({ ...countNodes(), shapers: shapers.mock.callCount() }));
      }
    });
    const [before, on, off, onAgain, offAgain] = counts;
    t.diagnostic(`${before.rendered} nodes without it, ${on.rendered} with it and a note`);
    assert.ok(on.rendered > before.rendered);
    assert.equal(before.shapers, 4, "only the player's fuzz and the ceiling");
    assert.deepEqual([off.rendered, offAgain.rendered], [before.rendered, before.rendered]);
    assert.equal(onAgain.shapers, on.shapers);
  });
}

/** Phones close on another thread, and the context reads "running" until that is done. */
function closeSlowly(engine, t) {
  const { close } = AudioContext.prototype;
  t.mock.method(AudioContext.prototype, "close", async function () {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return close.call(this);
  });
  engine.stop();
}

const STOPS = {
  closing: closeSlowly,
  closed: (engine) => engine.stop(),
  "stopped by the system": () => addon.stopDriver(),
};

/** Stops the output after 0.5 s, when the changes and notes have left work to do. */
async function assertNoCallAfter(t, stop, changes, play = (_engine) => {}) {
  const spies = [
    ...["setValueAtTime", "setTargetAtTime"].map((method) =>
      t.mock.method(AudioParam.prototype, method),
    ),
    ...["connect", "disconnect"].map((method) => t.mock.method(AudioNode.prototype, method)),
  ];
  const countCalls = () => spies.map((spy) => spy.mock.callCount());
  let callsAtStop;
  await playWith({ seconds: 4, effects: ALL_ON }, changes, (engine, at) =>
    at(0.5, async () => {
      play(engine);
      stop(engine, t);
      await new Promise((resolve) => setImmediate(resolve));
      callsAtStop = countCalls();
    }),
  );
  assert.ok(sum(callsAtStop) > 0);
  assert.deepEqual(countCalls(), callsAtStop);
}

for (const [name, stop] of Object.entries(STOPS)) {
  test(`a change under way makes no call on a context that is ${name}`, (t) =>
    assertNoCallAfter(t, stop, [
      [0.5, { echoTimeMs: 900, reverbOn: false }],
      [0.5, { fuzzDrive: 1 }],
    ]));

  test(`a lane that is about to close makes no call on a context that is ${name}`, (t) =>
    assertNoCallAfter(t, stop, [], ({ listen }) => {
      listen.noteOn(0, ROOT);
      listen.noteOff(0);
    }));
}
