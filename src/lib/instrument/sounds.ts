export const SOUNDS = ["acoustic", "classical", "electric"] as const;
export type Sound = (typeof SOUNDS)[number];

/** How long an undamped note lasts. */
export const RING_SECONDS: Record<Sound, number> = { acoustic: 4, classical: 3, electric: 6 };
