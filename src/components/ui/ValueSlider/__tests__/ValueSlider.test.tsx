import Slider from "@react-native-community/slider";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { ValueSlider } from "..";

function renderTime(value, width) {
  const onChange = jest.fn();
  render(
    <ValueSlider
      label="Time"
      name="Echo time"
      value={value}
      valueText={`${value} ms`}
      limits={{ min: 50, max: 1000 }}
      steps={[10, 25, 50]}
      flex={1}
      idle={false}
      onChange={onChange}
    />,
  );
  const slider = screen.getByRole("adjustable", { name: "Echo time" });
  fireEvent(slider, "layout", { nativeEvent: { layout: { width } } });
  return { slider, onChange };
}

test("a screen reader finds one plain view with the name, the value and both adjustments", () => {
  const { slider } = renderTime(350, 170);
  expect(slider.type).toBe("View");
  expect(slider).toHaveAccessibilityValue({ text: "350 ms" });
  expect(slider.props.accessibilityActions).toEqual([{ name: "increment" }, { name: "decrement" }]);
  expect(screen.queryByText("350 ms")).toBeNull();
});

test.each([
  [350, "increment", 400],
  [350, "decrement", 300],
  [370, "increment", 400],
  [370, "decrement", 350],
  [1000, "increment", 1000],
  [50, "decrement", 50],
])("at %i ms, a screen reader's %s gives %i ms", (value, actionName, expected) => {
  const { slider, onChange } = renderTime(value, 170);
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test.each([
  [100, 50],
  [331, 50],
  [332, 25],
  [800, 10],
])("on %i points a finger moves in steps of %i ms", (width, step) => {
  const { onChange } = renderTime(137, width);
  expect(screen.UNSAFE_getByType(Slider).props).toMatchObject({ step, value: 137 });
  expect(onChange).not.toHaveBeenCalled();
});
