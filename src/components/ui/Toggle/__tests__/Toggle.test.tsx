import { fireEvent, render, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { Toggle } from "..";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn() }));

test("the native switch gets its name in the prop that phones read", () => {
  render(<Toggle name="Fuzz" value={false} onChange={() => {}} />);
  expect(screen.getByLabelText("Fuzz").props).toMatchObject({
    accessibilityLabel: "Fuzz",
    accessibilityRole: "switch",
  });
});

test("a press flips it once, with one tick", () => {
  const onChange = jest.fn();
  render(<Toggle name="Fuzz" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByText("Fuzz"));
  expect(onChange.mock.calls).toEqual([[true]]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
