import type { Later } from "@/lib/playing/strings";

export const later: Later = (action, delayMs) => {
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
};
