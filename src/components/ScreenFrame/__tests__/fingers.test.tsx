// A finger on the neck while a sheet opens over it, in the whole app.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { launch, wait } from "@/__tests__/support";
import { Sheet } from "../../ui/Sheet";
import { severalFingers } from "../../ui/Tappable/fingers";

jest.mock("../../../../modules/media-volume", () => ({ readMediaVolume: () => 1 }));

const HIDDEN = { includeHiddenElements: true };
const send = (view, type, fingers) =>
  fireEvent(view, type, { nativeEvent: { touches: Array(fingers) } });

async function press(...names) {
  act(() => names.forEach((name) => fireEvent.press(screen.getByRole("button", { name }))));
  await wait(50);
}

beforeEach(launch);

test("a sheet counts a finger on the neck until it lifts, though iOS leaves it out", async () => {
  const neck = screen.getByTestId("fingerboard");
  send(neck, "touchStart", 1);
  await press("Effects");
  const close = screen.getByRole("button", { name: "Close" });
  send(close, "touchStart", Platform.OS === "ios" ? 1 : 2);
  expect(severalFingers()).toBe(true);
  send(neck, "touchEnd", 0);
  send(close, "touchStart", 1);
  expect(severalFingers()).toBe(false);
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
  expect(screen.UNSAFE_getAllByType(Sheet).map(({ props }) => props.name)).toEqual(["Effects"]);
});
