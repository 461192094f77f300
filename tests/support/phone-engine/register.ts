// Makes `react-native-audio-api` load in Node: its own JavaScript on the Linux build of its C++.
import Module from "node:module";
import { addon } from "./addon";

addon.setProxyMaker((target) => {
  const proxy: object = new Proxy(target, {
    get: (_, key) => (typeof key === "string" ? addon.hostGet(proxy, key) : undefined),
    has: (_, key) => typeof key === "string" && addon.hostGet(proxy, key) !== undefined,
    set(_, key, value) {
      addon.hostSet(proxy, String(key), value);
      return true;
    },
  });
  return proxy;
});

function absent(): never {
  throw new Error("not part of the Linux build");
}

Object.assign(globalThis, {
  __DEV__: false,
  createAudioContext: addon.createAudioContext,
  createAudioBuffer: addon.createAudioBuffer,
  createAudioDecoder: addon.createAudioDecoder,
  AudioEventEmitter: addon.createEmitter(),
  createOfflineAudioContext: absent,
  createAudioRecorder: absent,
  createAudioFileUtils: absent,
});

const standIns: Record<string, object> = {
  "react-native": {
    Platform: { OS: "ios" },
    Image: {},
    TurboModuleRegistry: { get: () => ({ getDevicePreferredSampleRate: () => 48000 }) },
  },
  // The app uses no audio worklets, and this build has none.
  "react-native-worklets": { createWorkletRuntime: () => null },
};

const loader = Module as unknown as { _load(id: string, ...rest: unknown[]): unknown };
const load = loader._load;
loader._load = (id, ...rest) => standIns[id] ?? load(id, ...rest);

// The package's entry also loads its React components, so each class is taken by itself.
standIns["react-native-audio-api"] = Object.fromEntries(
  ["AudioContext", "GainNode", "DelayNode", "BiquadFilterNode", "WaveShaperNode"].map((name) => [
    name,
    require(`react-native-audio-api/lib/commonjs/core/${name}`).default,
  ]),
);
