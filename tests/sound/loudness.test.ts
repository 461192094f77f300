import assert from "node:assert/strict";
import { test } from "node:test";
import { lufs } from "../support/lufs";

const RATE = 48000;

test("the meter reads a 1 kHz tone at -23 dBFS as -23 LUFS, and gates out its quiet part", () => {
  const tone = Float32Array.from({ length: 30 * RATE }, (_, i) => {
    const db = i < 20 * RATE ? -23 : -45;
    return 10 ** (db / 20) * Math.sin((2 * Math.PI * 1000 * i) / RATE);
  });
  assert.ok(Math.abs(lufs({ left: tone, right: tone, sampleRate: RATE }) + 23) < 0.1);
});
