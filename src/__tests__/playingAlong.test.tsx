import { act, screen } from "@testing-library/react-native";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { useLive } from "@/store/live";
import { saveInstrument, selectInstrument, updateSession } from "@/store/saved";
import { launch, press, setAppState, sounding, touch, wait } from "./support";

const A_BLUES = { overlayMode: "scale", overlayRoot: 9, overlayTypeId: "blues" };
const drawn = (pattern) => screen.queryAllByTestId(pattern, { includeHiddenElements: true });
const idsOf = (pattern) =>
  drawn(pattern)
    .map(({ props }) => props.testID)
    .sort();

async function startListening(overlay = A_BLUES) {
  act(() => updateSession(overlay));
  await press("Listen");
  await wait(200);
  expect(sounding()).toContain(45);
}

beforeEach(launch);

test.each([
  ["Stop", () => press("Stop")],
  [
    "a touch of the neck",
    async () => (await touch("onTouchesDown", "cell-1-1"), touch("onTouchesUp", "cell-1-1")),
  ],
  ["a change of root", async () => act(() => updateSession({ overlayRoot: 2 }))],
  [
    "a change of instrument",
    async () => act(() => updateSession({ activeInstrumentId: "ukulele" })),
  ],
  ["leaving the screen", () => press("Instrument")],
  ["the background", () => setAppState("background")],
])("Listen stops on %s", async (_, interrupt) => {
  await startListening();
  await interrupt();
  await wait(1500);
  expect([sounding(), useLive.getState().performer]).toEqual([[], "player"]);
});

test("Listen lets a chord ring on, but not a scale", async () => {
  await startListening();
  await wait(1200);
  expect(sounding()).toEqual([50]);
  await startListening({ ...A_BLUES, overlayMode: "chord", overlayTypeId: "major" });
  await wait(1700);
  expect(sounding()).toEqual(expect.arrayContaining([52, 57]));
});

test("under a capo, Listen lights the cell that it plays", async () => {
  act(() => {
    saveInstrument("capo", { ...STANDARD_GUITAR, name: "Capo", capo: 2 });
    selectInstrument("capo");
  });
  await startListening();
  expect(idsOf(/^lit-/)).toEqual(["lit-6-5"]);
});
