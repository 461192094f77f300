import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { AudioContext, AudioManager } from "react-native-audio-api";
import { preferOutputBuffer } from "../../../../modules/output-buffer";

test("iOS plays through the silent switch with a 5 ms buffer, set up before a context is made", async () => {
  await jest.requireActual("../../index").engine.start();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: "mixWithOthers" }],
  ]);
  expect(preferOutputBuffer.mock.calls).toEqual([[0.005]]);
  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true]]);
  const steps = [
    AudioManager.disableSessionManagement,
    setAudioModeAsync,
    preferOutputBuffer,
    setIsAudioActiveAsync,
    AudioContext,
  ];
  const order = steps.map((step) => step.mock.invocationCallOrder[0]);
  expect(order).toEqual(order.filter(Boolean).sort((a, b) => a - b));
});
