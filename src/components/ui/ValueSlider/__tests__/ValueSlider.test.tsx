import { render, screen } from "@testing-library/react-native";
import { ValueSlider } from "..";

test("the native slider gets its name and value in the props that phones read", () => {
  render(
    <ValueSlider
      label="Time"
      name="Echo time"
      value={350}
      valueText="350 ms"
      limits={{ min: 50, max: 1000 }}
      step={10}
      idle={false}
      onChange={() => {}}
    />,
  );
  expect(screen.getByLabelText("Echo time").props).toMatchObject({
    accessibilityLabel: "Echo time",
    accessibilityValue: { text: "350 ms" },
  });
});
