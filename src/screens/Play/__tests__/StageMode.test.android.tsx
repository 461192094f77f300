import { render } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { StageMode } from "../StageMode";

jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setHidden: jest.fn() } }));

test("Android's navigation bar hides for playing, and returns after", () => {
  const { unmount } = render(<StageMode />);
  expect(NavigationBar.setHidden.mock.calls).toEqual([[true]]);
  unmount();
  expect(NavigationBar.setHidden.mock.calls).toEqual([[true], [false]]);
});
