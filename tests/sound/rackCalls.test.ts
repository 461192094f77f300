import assert from "node:assert/strict";
import { test } from "node:test";
import { sum } from "es-toolkit";
import { AudioContext, GainNode } from "react-native-audio-api";
import AudioParam from "react-native-audio-api/lib/commonjs/core/AudioParam";
import { addon } from "../support/phone-engine/addon";
import { ALL_ON, playWith } from "./support/effects";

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

/** Phones close on another thread, and the context reads "running" until that is done. */
function closeSlowly(engine, t) {
  const { close } = AudioContext.prototype;
  t.mock.method(AudioContext.prototype, "close", async function () {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return close.call(this);
  });
  engine.stop();
}

for (const [name, stop] of [
  ["closing", closeSlowly],
  ["closed", (engine) => engine.stop()],
  ["stopped by the system", () => addon.stopDriver()],
]) {
  test(`a change under way makes no call on a context that is ${name}`, async (t) => {
    const spies = [
      ...["setValueAtTime", "setTargetAtTime"].map((method) =>
        t.mock.method(AudioParam.prototype, method),
      ),
      ...["connect", "disconnect"].map((method) => t.mock.method(AudioNode.prototype, method)),
    ];
    const countCalls = () => spies.map((spy) => spy.mock.callCount());
    const changes = [
      [0.5, { echoTimeMs: 900, reverbOn: false }],
      [0.5, { fuzzDrive: 1 }],
    ];
    let callsAtStop;
    await playWith({ seconds: 4, effects: ALL_ON }, changes, (engine, at) =>
      at(0.5, async () => {
        stop(engine, t);
        await new Promise((resolve) => setImmediate(resolve));
        callsAtStop = countCalls();
      }),
    );
    assert.ok(sum(callsAtStop) > 0);
    assert.deepEqual(countCalls(), callsAtStop);
  });
}
