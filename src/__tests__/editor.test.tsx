// The phones' own ways to leave the editor, and their keyboard.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform, ScrollView } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import { useSaved } from "@/store/saved";
import { backListeners, launch, press, wait } from "./support";

const nameField = () => screen.getByLabelText("Name");
const question = () => screen.queryByText("Discard your changes?");
const heading = (name) => screen.getByRole("heading", { name });
const topScreen = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
const form = () => topScreen().findByType(ScrollView);

/** As React Native does it: the newest listener first, until one takes the press. */
const pressBack = () => backListeners.findLast((listener) => listener());

/** As react-native-screens does it: a screen that forbids the swipe springs back, and reports it. */
function swipeBack() {
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = topScreen().props;
  const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  report({ nativeEvent: { dismissCount: 1 } });
}

const [way, gesture] = Platform.select({
  android: ["Android's Back", pressBack],
  ios: ["the back swipe", swipeBack],
});

async function goBack(by = gesture) {
  act(() => void by());
  await wait(50);
}

async function type(name) {
  fireEvent(nameField(), "focus");
  fireEvent.changeText(nameField(), name);
  await wait(50);
}

async function moveKeyboard(event, height) {
  const endCoordinates = { screenX: 0, screenY: 390 - height, width: 844, height };
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));
}

beforeEach(async () => {
  await launch();
  await press("Instrument");
  await press("New");
  jest.spyOn(Keyboard, "dismiss").mockClear();
});

describe(way, () => {
  test("leaves at once when every edit has been taken back", async () => {
    await press("Decrease strings");
    await press("Lower string 1 by a semitone");
    await press("Raise string 1 by a semitone");
    await press("Increase strings");
    expect(topScreen().props.preventNativeDismiss).toBeFalsy();
    await goBack();
    expect(heading("Instruments")).toBeOnTheScreen();
  });

  test("asks first, and Keep editing keeps the name and the tuning for Save", async () => {
    await type("Drop D");
    await press("Lower string 6 by a semitone");
    await press("Lower string 6 by a semitone");
    expect(topScreen().props.preventNativeDismiss).toBe(true);
    await goBack();
    await press("Keep editing");
    await press("Save");
    expect(heading("Drop D")).toBeOnTheScreen();
    expect(useSaved.getState().instruments).toMatchObject([{ tuning: [38, 45, 50, 55, 59, 64] }]);
  });

  test("asks first, and Discard returns to the list with nothing saved", async () => {
    await type("Tenor");
    await goBack();
    await press("Discard");
    expect(heading("Instruments")).toBeOnTheScreen();
    expect(useSaved.getState().instruments).toEqual([]);
  });

  test("never discards, however often it is repeated", async () => {
    await type("Tenor");
    for (let times = 0; times < 3; times++) await goBack();
    await press("Keep editing");
    expect(nameField()).toHaveDisplayValue("Tenor");
  });
});

test("Back closes the note picker, keeps its note, and only then asks", async () => {
  await press("String 6 tuning: E2");
  await press("D", "radio");
  await goBack(pressBack);
  expect([screen.queryByText("Octave"), question()]).toEqual([null, null]);
  expect(screen.getByRole("button", { name: "String 6 tuning: D2" })).toBeOnTheScreen();
  await goBack(pressBack);
  expect(question()).toBeOnTheScreen();
});

describe("the keyboard", () => {
  test.each([
    ["the question", () => goBack(), "Discard"],
    ["the note picker", () => press("String 1 tuning: E4"), "Done"],
  ])("is put away for %s, whose buttons it would cover", async (_, open, button) => {
    await type("Tenor");
    expect(Keyboard.dismiss).not.toHaveBeenCalled();
    await open();
    expect(screen.getByRole("button", { name: button })).toBeOnTheScreen();
    expect(Keyboard.dismiss).toHaveBeenCalled();
  });

  test("takes its room from the editor, so that every field can scroll clear of it", async () => {
    const [show, hide] = Platform.select({
      android: ["keyboardDidShow", "keyboardDidHide"],
      ios: ["keyboardWillShow", "keyboardWillHide"],
    });
    const editor = screen.getByTestId("editor");
    const layout = { x: 0, y: 0, width: 844, height: 390 };
    fireEvent(editor, "layout", { nativeEvent: { layout }, persist() {} });

    await moveKeyboard(show, 200);
    expect(editor).toHaveStyle({ paddingBottom: 200 });
    expect(within(editor).getByRole("button", { name: "Test string 6" })).toBeOnTheScreen();
    await moveKeyboard(hide, 0);
    expect(editor).toHaveStyle({ paddingBottom: 0 });
  });

  test("costs no control its first tap, and Save cannot scroll away", async () => {
    await type("Tenor");
    expect(form().props.keyboardShouldPersistTaps).toBe("handled");
    expect(within(form()).queryByRole("button", { name: "Save" })).toBeNull();
    await press("Decrease frets");
    expect(screen.getByTestId("frets-value")).toHaveTextContent("11");
    expect(Keyboard.dismiss).not.toHaveBeenCalled();
  });

  test("stays for a refused name, which is scrolled back into view with its error", async () => {
    await type(" ");
    const scrollTo = jest.spyOn(form().instance, "scrollTo").mockClear();
    await press("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Name required");
    expect(scrollTo).toHaveBeenCalledWith({ y: 0 });
    expect(Keyboard.dismiss).not.toHaveBeenCalled();
  });
});
