import { fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../../../App";

jest.mock("../../../../modules/media-volume", () => ({ readMediaVolume: () => 1 }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("../../InstrumentList", () => ({
  InstrumentList() {
    throw new Error("broken screen");
  },
}));

test("a screen that throws leaves a message, and a way back to the guitar", async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(<App />);
  fireEvent.press(await screen.findByRole("button", { name: "Instrument" }));
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back to the guitar" }));
  expect(await screen.findByText("Standard guitar")).toBeOnTheScreen();
});
