import assert from "node:assert/strict";
import type { TestContext } from "node:test";

/** Prints a figure and checks its range. NaN, which silence often gives, is in no range. */
export function assertWithin(
  t: TestContext,
  name: string,
  value: number,
  low: number,
  high: number,
): void {
  t.diagnostic(`${name}: ${value.toFixed(2)}`);
  assert.ok(value >= low && value <= high, `${name} is ${value}, outside ${low} to ${high}`);
}

export function assertAllWithin(
  t: TestContext,
  name: string,
  values: number[],
  low: number,
  high: number,
): void {
  assertWithin(t, `lowest ${name}`, Math.min(...values), low, high);
  assertWithin(t, `highest ${name}`, Math.max(...values), low, high);
}
