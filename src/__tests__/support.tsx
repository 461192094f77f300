// The app as phones run it, on the silent engine: what a browser cannot show.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, BackHandler, Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { engine } from "@/audio";
import { useLive } from "@/store/live";
import { useNotices } from "@/store/notices";
import { useSaved } from "@/store/saved";
import App from "../../App";

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));

const appStateListeners = new Set();
export const backListeners = [];
export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const press = async (name, role = "button") => {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(50);
};
export const sounding = () => engine.activeVoices.map(({ midi }) => midi);

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait(200);
}

export async function launch() {
  render(<App />);
  await wait(50);
}

export async function touch(handler, testID, id = 0) {
  const { left, top, width, height } = screen.getByTestId(testID).props.style;
  const neck = screen.getByTestId("fingerboard").props.style;
  const changedTouches = [{ id, x: neck.left + left + width / 2, y: neck.top + top + height / 2 }];
  const manager = { fail: jest.fn() };
  getByGestureTestId("neck").handlers[handler]({ changedTouches, numberOfTouches: 0 }, manager);
  await wait(50);
  return manager;
}

beforeAll(() => {
  jest.useFakeTimers();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  BackHandler.addEventListener = (_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  };
});

beforeEach(async () => {
  AppState.currentState = "active";
  engine.stop();
  await jest.advanceTimersByTimeAsync(1000);
  await AsyncStorage.clear();
  useSaved.setState(useSaved.getInitialState());
  useLive.setState(useLive.getInitialState());
  useNotices.setState(useNotices.getInitialState());
  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
});
