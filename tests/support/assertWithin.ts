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
