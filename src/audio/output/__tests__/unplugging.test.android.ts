import { requireOptionalNativeModule } from "expo";
import { watchUnplugging } from "../unplugging";

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const modules = { MediaVolume: new expo.NativeModule() };
  return { ...expo, requireOptionalNativeModule: (name) => modules[name] };
});

test("Android tells of sound that is about to move to the speaker, until the watch ends", () => {
  const mediaVolume = requireOptionalNativeModule("MediaVolume");
  const onUnplugged = jest.fn();
  const stop = watchUnplugging(onUnplugged);
  mediaVolume.emit("becomingNoisy", {});
  expect(onUnplugged.mock.calls).toEqual([[]]);

  stop();
  mediaVolume.emit("becomingNoisy", {});
  expect(onUnplugged).toHaveBeenCalledTimes(1);
});
