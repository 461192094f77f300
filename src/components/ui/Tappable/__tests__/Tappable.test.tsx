import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { centreOf, NeckGeometry } from "@/lib/playing/neckGeometry";
import { player } from "@/player";
import { SIZE } from "../../../../../tests/support/fingers";
import { Tappable } from "..";
import { TapShield } from "../../TapShield";
import { countFingers } from "../fingers";

const onPress = jest.fn();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function show(props) {
  render(
    <>
      <Tappable onPress={onPress} {...props} />
      <TapShield />
    </>,
  );
}

const land = (fingers) =>
  countFingers(false).onTouchStart({ nativeEvent: { touches: Array(fingers) } });

function strum() {
  land(3);
  const geometry = new NeckGeometry(STANDARD_GUITAR, SIZE);
  const touch = {
    id: 0,
    ...centreOf(geometry.cellRect({ stringIndex: 0, fret: geometry.strumColumn })),
  };
  player.onNeck(geometry, "two").handle("down", [touch], 0);
}

/** A phone tells both Gesture Handler and `Pressable` of a touch; `Pressable` may miss it. */
async function tap({
  fingers = 1,
  x = 100,
  drift = 0,
  heldMs = 50,
  pressable = true,
  meanwhile,
} = {}) {
  const { handlers } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  const at = (absoluteX) => ({ changedTouches: [{ absoluteX, absoluteY: 20 }] });
  land(fingers);
  handlers.onTouchesDown(at(x));
  await wait(heldMs);
  meanwhile?.();
  handlers.onTouchesUp(at(x + drift), { fail() {} });
  const nativeEvent = { touches: Array(fingers - 1), pageX: x + drift, pageY: 20 };
  if (pressable) fireEvent.press(screen.getByRole("button"), { nativeEvent });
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
  ["a barre that lands first, and is strummed", 0, { meanwhile: strum }],
  ["a barre that lands last, and is strummed", 0, { fingers: 3, meanwhile: strum }],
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
