import { createHash } from "node:crypto";

/** Returns numbers from 0 up to 1. */
export type Random = () => number;

/** Marsaglia's xorshift32: the same name always gives the same sequence. */
export function seededRandom(name: string): Random {
  let state = createHash("sha256").update(name).digest().readInt32LE() | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
