import { AudioContext } from "react-native-audio-api";

/** A context whose clock reads `staleSeconds` behind what has been rendered, as Firefox's does. */
export function createContext(sampleRate: number, staleSeconds = 0): AudioContext {
  const context = new AudioContext({ sampleRate });
  if (staleSeconds === 0) return context;
  const get = (): number =>
    Math.max(0, Reflect.get(AudioContext.prototype, "currentTime", context) - staleSeconds);
  return Object.defineProperty(context, "currentTime", { get });
}
