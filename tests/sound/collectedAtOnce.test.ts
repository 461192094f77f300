// Tests our patch of the audio library's AudioDestructor, whose queue holds 1,023 nodes. Without
// the patch, each source that the full queue refuses becomes a null, and this process crashes.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { range } from "es-toolkit";
import { createContext } from "../support/phone-engine/context";
import { render } from "../support/phone-engine/render";

const SAMPLE_RATE = 48000;
const SOURCES = 5000;

test("a context closes after 5,000 sources were collected at once", async () => {
  await render(1, SAMPLE_RATE, async (at) => {
    const context = createContext(SAMPLE_RATE);
    await context.resume();
    const held = [];
    for (const i of range(SOURCES)) {
      at((0.5 * i) / SOURCES, () => held.push(context.createBufferSource()));
    }
    at(0.6, async () => {
      const dropped = held.splice(0).map((source) => new WeakRef(source));
      // A new weak reference holds its target for a turn, and Node finalizes a turn after collecting.
      await nextTurn();
      gc();
      await nextTurn();
      assert.equal(dropped.filter((source) => !source.deref()).length, SOURCES);
    });
    at(1, async () => {
      await context.close();
      assert.equal(context.state, "closed");
    });
  });
});
