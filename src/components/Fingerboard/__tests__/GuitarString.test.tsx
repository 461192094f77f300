import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { getAnimatedStyle } from "react-native-reanimated";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { NeckGeometry } from "@/lib/playing/neckGeometry";
import { useLive } from "@/store/live";
import { GuitarString } from "../GuitarString";

const geometry = new NeckGeometry(STANDARD_GUITAR, { width: 726, height: 317 });
const onRender = jest.fn();
const drawn = () => getAnimatedStyle(screen.getByTestId("string-6"));

async function show(live) {
  act(() => useLive.setState(live));
  await act(() => jest.advanceTimersByTimeAsync(50));
}
const hold = (held) => show({ held: { ...useLive.getInitialState().held, ...held } });

beforeEach(() => {
  jest.useFakeTimers();
  useLive.setState(useLive.getInitialState());
  render(
    <Profiler id="string" onRender={onRender}>
      <GuitarString geometry={geometry} stringIndex={0} />
    </Profiler>,
  );
  onRender.mockClear();
});

test("a string is dim for as long as it is muted, without a render", async () => {
  await hold({ mutedStrings: [0] });
  expect(drawn().opacity).toBe(0.3);
  await hold({});
  expect(drawn().opacity).toBe(1);
  expect(onRender).not.toHaveBeenCalled();
});

test("a string follows a bend and comes back, without a render", async () => {
  const angle = () => parseFloat(drawn().transform[0].rotate);
  await hold({ bends: { 0: { fret: 7, push: -40 } } });
  expect(angle()).toBeCloseTo(0.1, 1);
  await hold({});
  expect(angle()).toBe(0);
  expect(onRender).not.toHaveBeenCalled();
});

test("a note starts, slides and ends without a render", async () => {
  const voice = { id: 1, stringIndex: 0, strength: 1, startedAt: 0, endsAt: 4000 };
  await show({ voices: [{ ...voice, state: "attack", fretFromCapo: 3 }] });
  await show({ voices: [{ ...voice, state: "release", fretFromCapo: 5 }] });
  await show({ voices: [] });
  expect(onRender).not.toHaveBeenCalled();
});
