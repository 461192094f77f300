import { AudioManager } from "react-native-audio-api";
import { watchMuting } from "../volume";

test("overlapping watches start and stop the system's observer once", () => {
  const [stopFirst, stopSecond] = [watchMuting(() => {}), watchMuting(() => {})];
  stopFirst();
  expect(AudioManager.observeVolumeChanges.mock.calls).toEqual([[true]]);
  stopSecond();
  expect(AudioManager.observeVolumeChanges.mock.calls).toEqual([[true], [false]]);
});

test("a volume that falls to zero is noticed", () => {
  const onMuted = jest.fn();
  const stop = watchMuting(onMuted);
  const [, turnTo] = AudioManager.addSystemEventListener.mock.lastCall;
  turnTo({ value: 0.1 });
  expect(onMuted).not.toHaveBeenCalled();
  turnTo({ value: 0 });
  expect(onMuted).toHaveBeenCalledTimes(1);
  stop();
});
