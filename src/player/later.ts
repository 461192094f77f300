import type { Later } from "@/lib/playing/frettingHand";

export const later: Later = (action, delayMs) => {
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
};
