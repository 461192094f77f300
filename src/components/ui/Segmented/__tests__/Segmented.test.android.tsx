import { fireEvent, render, screen } from "@testing-library/react-native";
import { Segmented } from "..";

test("on Android each segment is named by its text, and picks its option", () => {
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
