import { AudioManager } from "react-native-audio-api";
import { watchMuting } from "../volume";

test("overlapping watches start and stop the system's observer once", () => {
  const [stopFirst, stopSecond] = [watchMuting(() => {}), watchMuting(() => {})];
  stopFirst();
  expect(AudioManager.observeVolumeChanges.mock.calls).toEqual([[true]]);
  stopSecond();
  expect(AudioManager.observeVolumeChanges.mock.calls).toEqual([[true], [false]]);
});
