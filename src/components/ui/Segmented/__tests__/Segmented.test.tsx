import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Segmented } from "..";

// Jest resolves files as iOS does; this is the library's control for Android.
jest.mock("@react-native-segmented-control/segmented-control", () =>
  require("@react-native-segmented-control/segmented-control/js/SegmentedControl.js"),
);

test("on Android each segment is named by its text, and picks its option", () => {
  jest.spyOn(Platform, "select").mockImplementation((choices) => choices.android);
  const onChange = jest.fn();
  const texts = { scale: "Scale", chord: "Chord" };
  render(
    <Segmented
      name="Show"
      options={["scale", "chord"]}
      value="scale"
      textOf={(option) => texts[option]}
      onChange={onChange}
    />,
  );
  expect(screen.getByLabelText("Scale")).toBeSelected();
  fireEvent.press(screen.getByLabelText("Chord"));
  expect(onChange.mock.calls).toEqual([["chord"]]);
});
