import { renderHook } from "@testing-library/react-native";
import { engine } from "@/audio";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { centreOf, NeckGeometry } from "@/lib/playing/neckGeometry";
import { useNeckGesture } from "../useNeckGesture";

test("beside a notch and under the top bar, a touch plays the cell that it is on", async () => {
  jest.useFakeTimers();
  await engine.start();
  const origin = { x: 59, y: 52 };
  const geometry = new NeckGeometry(STANDARD_GUITAR, { width: 726, height: 317 });
  const { result } = renderHook(() => useNeckGesture(geometry, origin, "one", true));
  const { x, y } = centreOf(geometry.cellRect({ stringIndex: 2, fret: 5 }));
  const changedTouches = [{ id: 0, x: origin.x + x, y: origin.y + y }];
  result.current.gesture.handlers.onTouchesDown({ changedTouches });
  await jest.advanceTimersByTimeAsync(50);
  expect(engine.activeVoices).toMatchObject([{ stringIndex: 2, fretFromCapo: 5, midi: 55 }]);
});
