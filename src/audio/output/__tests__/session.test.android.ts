import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { AudioContext } from "react-native-audio-api";

test("Android opens a context, and leaves the speakerphone and other apps' sound alone", async () => {
  await jest.requireActual("../../index").engine.start();

  expect(AudioContext).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});
