import { EventEmitter } from "expo";
import { AudioManager } from "react-native-audio-api";
import { watchUnplugging } from "../unplugging";

const system = new EventEmitter();
AudioManager.addSystemEventListener.mockImplementation((...args) => system.addListener(...args));

test("iOS tells of a device that went away, until the watch ends", () => {
  const onUnplugged = jest.fn();
  const stop = watchUnplugging(onUnplugged);
  system.emit("routeChange", { reason: "OldDeviceUnavailable" });
  expect(onUnplugged.mock.calls).toEqual([[]]);

  stop();
  system.emit("routeChange", { reason: "OldDeviceUnavailable" });
  expect(onUnplugged).toHaveBeenCalledTimes(1);
});

// The app causes CategoryChange itself, when it sets up its session.
test.each([
  "NewDeviceAvailable",
  "CategoryChange",
  "ConfigurationChange",
  "Override",
  "WakeFromSleep",
  "NoSuitableRouteForCategory",
  "Unknown",
])("a route that changes for %s is no unplugging", (reason) => {
  const onUnplugged = jest.fn();
  const stop = watchUnplugging(onUnplugged);
  system.emit("routeChange", { reason });
  expect(onUnplugged).not.toHaveBeenCalled();
  stop();
});
