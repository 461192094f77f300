import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { AudioManager } from "react-native-audio-api";
import { engine } from "@/audio";
import { Board } from "@/components/Fingerboard/Board";
import { Marks } from "@/components/Fingerboard/Marks";
import { Ruler } from "@/components/Fingerboard/Ruler";
import { SvgLabel } from "@/components/Fingerboard/SvgLabel";
import { Segmented } from "@/components/ui/Segmented";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { useLive } from "@/store/live";
import { showNotice } from "@/store/notices";
import {
  saveInstrument,
  selectInstrument,
  updateEffects,
  updateSession,
  useSaved,
} from "@/store/saved";
import { backListeners, launch, press, setAppState, sounding, touch, wait } from "./support";

let mockVolume = 1;
let mockAwake = false;
jest.mock("../../modules/media-volume", () => ({ readMediaVolume: () => mockVolume }));
jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    require("react").useEffect(() => {
      mockAwake = true;
      return () => void (mockAwake = false);
    }, []),
}));

test("a failed start shows Retry, which starts the audio", async () => {
  engine.driver.failNextStart = true;
  await launch();
  expect(screen.getByText("Audio could not start.")).toBeOnTheScreen();
  await press("Retry");
  expect(screen.queryByText("Audio could not start.")).toBeNull();
  await touch("onTouchesDown", "cell-1-5");
  expect(sounding()).toEqual([69]);
});

test("the gesture ends itself after the last lift, which iOS would not do", async () => {
  await launch();
  await touch("onTouchesDown", "strum-1");
  expect((await touch("onTouchesUp", "strum-1")).fail).toHaveBeenCalled();
  expect((await touch("onTouchesCancelled", "strum-1")).fail).toHaveBeenCalled();
  await wait(500);
  expect(sounding()).toEqual([64]);
});

test.each(["background", "inactive"])(
  "going %s lets go of everything, and play recovers",
  async (state) => {
    await launch();
    await touch("onTouchesDown", "cell-1-5");
    await touch("onTouchesDown", "strum-6", 1);
    engine.calls.length = 0;
    await setAppState(state);
    expect(engine.calls).toContainEqual({ name: "releaseAll" });
    expect([sounding(), useLive.getState().held.cells]).toEqual([[], []]);
    expect(engine.isRunning()).toBe(state === "inactive");
    expect(
      JSON.parse(await AsyncStorage.getItem("configurable-guitar:v1:session")).lastNote.midi,
    ).toBe(40);

    await setAppState("active");
    await touch("onTouchesDown", "strum-1");
    expect(sounding()).toEqual([64]);
  },
);

test("“Volume is muted” shows once per launch", async () => {
  mockVolume = 0;
  await launch();
  expect(screen.getByText("Volume is muted")).toBeOnTheScreen();
  await wait(6000);
  act(() => AudioManager.addSystemEventListener.mock.lastCall[1]({ value: 0 }));
  await setAppState("background");
  await setAppState("active");
  expect(screen.queryByText("Volume is muted")).toBeNull();
});

test("a notice waits for the app to return to the front", async () => {
  await launch();
  await setAppState("background");
  act(() => showNotice("writeFailed"));
  await wait(8000);
  await setAppState("active");
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test("choosing Two hands says how mute and barre are held, in place of the hint to choose it", async () => {
  await launch();
  act(() => showNotice("tryTwoHands"));
  await press("Two hands", "radio");
  expect(screen.getByText(/^Hold .* barre, .* mute/)).toBeOnTheScreen();
  await press("One hand", "radio");
  expect(screen.queryByText(/barre/)).toBeNull();
});

test("the screen stays awake only on Play", async () => {
  await launch();
  expect(mockAwake).toBe(true);
  await press("Instrument");
  expect(mockAwake).toBe(false);
  await press("Back");
  expect(mockAwake).toBe(true);
});

test("a screen reader can play a cell", async () => {
  await launch();
  await press("String 5, Fret 3, C3");
  expect(sounding()).toEqual([48]);
  await wait(1200);
  expect(sounding()).toEqual([]);
});

test("VoiceOver's double tap plays a cell, and the neck can be played directly", async () => {
  await launch();
  fireEvent(screen.getByTestId("cell-5-3"), "accessibilityTap");
  await wait(50);
  expect(sounding()).toEqual([48]);
  const roles = screen
    .queryAllByLabelText("Play the neck directly")
    .map(({ props }) => props.accessibilityRole);
  expect(roles).toEqual(Platform.OS === "ios" ? ["allowsDirectInteraction"] : []);
});

test("a cell played just before the background does not reopen audio", async () => {
  await launch();
  await press("String 5, Fret 3, C3");
  await touch("onTouchesDown", "cell-1-5");
  await setAppState("background");
  await touch("onTouchesUp", "cell-1-5");
  await wait(2000);
  expect(engine.isRunning()).toBe(false);
});

test("a note does not wake the saved store", async () => {
  await launch();
  const woken = jest.fn();
  const unsubscribe = useSaved.subscribe(woken);
  await touch("onTouchesDown", "cell-1-5");
  await wait(1000);
  unsubscribe();
  expect(screen.getByTestId("readout")).toHaveTextContent(/A4/);
  expect(woken).not.toHaveBeenCalled();
});

test("a note renders neither the board nor its dots again", async () => {
  await launch();
  act(() => updateSession({ overlayMode: "scale", overlayRoot: 9, overlayTypeId: "blues" }));
  const drawn = () =>
    [Board, Marks].map(({ type }) => screen.UNSAFE_getByType(type).children[0].props);
  const before = drawn();
  await touch("onTouchesDown", "cell-1-5");
  expect(screen.getByTestId("lit-1-5", { includeHiddenElements: true })).toBeOnTheScreen();
  await touch("onTouchesUp", "cell-1-5");
  await wait(500);
  drawn().forEach((props, i) => expect(props).toBe(before[i]));
});

test("the engine follows the effects and the instrument after launch", async () => {
  await launch();
  act(() => updateEffects({ echoOn: true, echoTimeMs: 500 }));
  const { settings } = engine.calls.findLast(({ name }) => name === "setEffects");
  expect(settings).toMatchObject({ echoOn: true, echoTimeMs: 500 });
  await press("Instrument");
  await press("Ukulele", "radio");
  await touch("onTouchesDown", "cell-1-3");
  expect(engine.activeVoices).toMatchObject([{ midi: 72, sound: "classical" }]);
});

test("under a capo, the fret numbers count from it", async () => {
  await launch();
  act(() => {
    saveInstrument("capo", { ...STANDARD_GUITAR, name: "Capo", fretCount: 5, capo: 2 });
    selectInstrument("capo");
  });
  const labels = screen.UNSAFE_getByType(Ruler).findAllByType(SvgLabel);
  expect(labels.map(({ props }) => props.children).join(" ")).toBe("1 Capo +1 +2 +3 Strum");
});

test("large system text turns the top bar's words into icons", async () => {
  await launch();
  expect(screen.getByText("Scale/Chord")).toBeOnTheScreen();
  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 2 } }));
  expect(screen.queryByText("Scale/Chord")).toBeNull();
  expect(screen.getByRole("button", { name: "Scale/Chord" })).toBeOnTheScreen();
  expect(screen.getByText("Standard guitar").props.maxFontSizeMultiplier).toBe(1.3);
  act(() => Dimensions.set({ window: { width: 568, height: 320, scale: 2, fontScale: 2 } }));
  expect(screen.getByText("Standard guitar").props.maxFontSizeMultiplier).toBe(1);
});

describe("the editor", () => {
  const goBack = async () => {
    act(() => void backListeners.findLast((listener) => listener()));
    await wait(50);
  };
  beforeEach(async () => {
    await launch();
    await press("Instrument");
    await press("New");
  });

  test("keeps Android's full-screen keyboard editor off", () => {
    expect(screen.getByLabelText("Name").props.disableFullscreenUI).toBe(true);
  });

  test("tests a string with the draft's sound", async () => {
    fireEvent(screen.UNSAFE_getByType(Segmented), "change", "electric");
    await press("Test string 6");
    expect(engine.activeVoices).toMatchObject([{ midi: 40, sound: "electric" }]);
  });

  test("leaves by the back button at once if nothing was edited", async () => {
    await goBack();
    expect(screen.queryByText("New instrument")).toBeNull();
  });

  test("asks before the back button discards an edit", async () => {
    await press("Decrease frets");
    await goBack();
    await press("Keep editing");
    expect(screen.getByTestId("frets-value")).toHaveTextContent("11");
    await goBack();
    await press("Discard");
    expect([screen.queryByText("New instrument"), useSaved.getState().instruments]).toEqual([
      null,
      [],
    ]);
  });
});
