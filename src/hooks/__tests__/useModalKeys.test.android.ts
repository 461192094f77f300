import { renderHook } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { useModalKeys } from "../useModalKeys";

test("Back dismisses a panel and goes no further, until the panel is gone", () => {
  const reached = [];
  BackHandler.addEventListener("hardwareBackPress", () => reached.push("screen") > 0);
  const panel = renderHook(() => useModalKeys({ current: null }, () => reached.push("panel")));
  DeviceEventEmitter.emit("hardwareBackPress");
  expect(reached).toEqual(["panel"]);
  panel.unmount();
  DeviceEventEmitter.emit("hardwareBackPress");
  expect(reached).toEqual(["panel", "screen"]);
});
