/** The two ways to play: a touched cell plucks, or it only stops the string for a strum. */
export const HANDS = ["one", "two"] as const;
export type Hands = (typeof HANDS)[number];
