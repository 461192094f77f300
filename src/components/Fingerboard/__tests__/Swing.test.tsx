import { act, render, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { useLive } from "@/store/live";
import { Swing } from "../Swing";

const VOICE = { id: 1, stringIndex: 0, strength: 1, startedAt: 0, endsAt: 4000 };
const show = (state) => act(() => useLive.setState({ voices: [{ ...VOICE, state }] }));

async function widestOver(ms) {
  let widest = 0;
  for (let passed = 0; passed < ms; passed += 10) {
    await act(() => jest.advanceTimersByTimeAsync(10));
    const [{ scaleY }] = getAnimatedStyle(screen.root).transform;
    widest = Math.max(widest, Math.abs(scaleY));
  }
  return widest;
}

test("the arc of a note that was held fades over its release", async () => {
  jest.useFakeTimers();
  render(<Swing stringIndex={0} string={6} width={600} reach={8} thickness={2} />);
  // Reanimated takes a start at time 0 for none.
  jest.advanceTimersByTime(10);
  show("attack");
  await widestOver(500);
  show("release");
  await widestOver(100);
  expect(await widestOver(100)).toBeGreaterThan(0.25);
  expect(await widestOver(140)).toBeLessThan(0.2);
  expect(await widestOver(100)).toBe(0);
});
