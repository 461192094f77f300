import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { player } from "@/player";
import { useLive } from "@/store/live";
import { Notices } from "..";

jest.mock("@/player", () => ({ player: { lifeCycle: { retry: jest.fn(async () => false) } } }));

test("every Retry that fails shows that it tried", async () => {
  jest.useFakeTimers();
  useLive.setState({ audioFailed: true });
  render(<Notices place="above" />);
  for (const tries of [1, 2]) {
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByText("Trying to start audio…")).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByText("Audio still could not start.")).toBeOnTheScreen();
    expect(player.lifeCycle.retry).toHaveBeenCalledTimes(tries);
  }
});
