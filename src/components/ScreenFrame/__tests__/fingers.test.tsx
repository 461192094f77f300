// Fingers on the neck and on controls together, in the whole app.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { launch, touch, wait } from "@/__tests__/support";
import { Sheet } from "../../ui/Sheet";
import { gestureOf, landOnScreen, nativeTouch, touchAt } from "../../ui/Tappable/__tests__/support";
import { presses } from "../../ui/Tappable/presses";

jest.mock("../../../../modules/media-volume", () => ({ readMediaVolume: () => 1 }));

const HIDDEN = { includeHiddenElements: true };
const openSheets = () => screen.UNSAFE_queryAllByType(Sheet).map(({ props }) => props.name);

async function press(...names) {
  act(() => names.forEach((name) => fireEvent.press(screen.getByRole("button", { name }))));
  await wait(50);
}

beforeEach(launch);

test("a sheet counts a finger on the neck until it lifts, though iOS leaves it out", async () => {
  const neck = screen.getByTestId("fingerboard");
  landOnScreen(neck, 1);
  await press("Effects");
  const close = screen.getByRole("button", { name: "Close" });
  landOnScreen(close, Platform.OS === "ios" ? 1 : 2);
  expect(presses.isLoneTap(performance.now())).toBe(false);
  fireEvent(neck, "touchEnd", nativeTouch(0));
  landOnScreen(close, 1);
  expect(presses.isLoneTap(performance.now())).toBe(true);
});

test("no gesture root holds both the neck and a slider, whose drag would cancel it", async () => {
  await press("Effects");
  const contents = screen.UNSAFE_getAllByType(GestureHandlerRootView).map((root) => ({
    necks: within(root).queryAllByTestId("fingerboard", HIDDEN).length,
    sliders: within(root).queryAllByRole("adjustable").length,
  }));
  expect(contents).toEqual([
    { necks: 1, sliders: 0 },
    { necks: 0, sliders: 6 },
  ]);
});

test("a second button, pressed before the sheet covers it, opens nothing", async () => {
  await press("Effects", "Scale/Chord");
  expect(openSheets()).toEqual(["Effects"]);
});

const strum = () => touch("onTouchesDown", "strum-6");
const rest = () => wait(400);
const tap = () => wait(50);

test.each([
  ["is strummed in a chord", "Two hands", [], 3, strum],
  ["taps beside a chord", "Two hands", ["Effects"], 3, tap],
  ["rests in a chord", "Two hands", [], 3, rest],
  ["rests alone", "Two hands", [], 1, rest],
  ["rests alone", "One hand", ["Effects"], 1, rest],
])("a finger low on a button that %s in %s opens %j", async (_, hands, sheets, fingers, stay) => {
  fireEvent.press(screen.getByRole("radio", { name: hands }));
  const effects = screen.getByRole("button", { name: "Effects" });
  const place = { x: 700, y: 44 };
  landOnScreen(effects, fingers, place);
  gestureOf(effects).onTouchesDown(touchAt(place));
  await wait(20);
  await stay();
  gestureOf(effects).onTouchesUp(touchAt(place), { fail() {} });
  fireEvent.press(effects, nativeTouch(fingers - 1, place));
  fireEvent(effects, "touchEnd", nativeTouch(0));
  await wait(50);
  expect(openSheets()).toEqual(sheets);
  // Until the shield is gone.
  await wait(500);
});

test("in Two hands, a slow press on a sheet counts", async () => {
  fireEvent.press(screen.getByRole("radio", { name: "Two hands" }));
  await press("Effects");
  const close = screen.getByRole("button", { name: "Close" });
  landOnScreen(close, 1);
  await rest();
  fireEvent.press(close, nativeTouch(0));
  await wait(500);
  expect(openSheets()).toEqual([]);
});
