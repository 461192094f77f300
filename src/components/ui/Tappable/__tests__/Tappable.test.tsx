import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { Tappable } from "..";
import { TapShield } from "../../TapShield";
import { watchFingers } from "../presses";
import { gestureOf, landOnScreen, nativeTouch, touchAt } from "./support";

const onPress = jest.fn();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function show(props) {
  render(
    <View {...watchFingers(false)} testID="screen">
      <Tappable onPress={onPress} {...props} />
      <TapShield />
    </View>,
  );
}

/** `Pressable` may miss it. */
async function tap({ fingers = 1, x = 100, drift = 0, heldMs = 50, pressable = true } = {}) {
  const button = screen.getByRole("button");
  const [landing, lift] = [x, x + drift].map((at) => ({ x: at, y: 20 }));
  landOnScreen(screen.getByTestId("screen"), fingers, landing);
  gestureOf(button).onTouchesDown(touchAt(landing));
  await wait(heldMs);
  gestureOf(button).onTouchesUp(touchAt(lift), { fail() {} });
  if (pressable) fireEvent.press(button, nativeTouch(fingers - 1, lift));
  await wait(50);
}

beforeAll(() => jest.useFakeTimers());
afterEach(async () => {
  await wait(500);
  onPress.mockClear();
});

test.each([
  ["a lone finger", 1, {}],
  ["a second finger, which Android sends to the neck", 1, { fingers: 2, pressable: false }],
  ["a second finger, which iOS sends to the button", 1, { fingers: 2 }],
  ["a palm that drifts", 0, { fingers: 2, drift: 30 }],
  ["a palm that rests", 0, { fingers: 2, heldMs: 3000 }],
])("%s presses %i times", async (_, presses, touch) => {
  show({ repeatable: true });
  await tap(touch);
  expect(onPress).toHaveBeenCalledTimes(presses);
});

test("a second finger does not press a disabled control", async () => {
  show({ disabled: true });
  await tap({ fingers: 2, pressable: false });
  expect(onPress).not.toHaveBeenCalled();
});

test("a second tap counts only elsewhere, or a moment later", async () => {
  show();
  await tap();
  await tap({ x: 110 });
  expect(onPress).toHaveBeenCalledTimes(1);
  await tap({ x: 150 });
  await wait(400);
  await tap({ x: 150 });
  expect(onPress).toHaveBeenCalledTimes(3);
});

test("a shield whose screen goes from under a finger does not stay for good", async () => {
  show();
  await tap();
  landOnScreen(screen.getByTestId("tap-shield"), 1);
  screen.unmount();
  show();
  await wait(400);
  expect(screen.queryByTestId("tap-shield")).toBeNull();
});
