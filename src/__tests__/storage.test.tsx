// A phone's storage answers later, or not at all, which a browser's never does.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  fail,
  holdNextWrite,
  INSTRUMENTS,
  never,
  put,
  read,
  SESSION,
  stored,
  storedNames,
  tenor,
  write,
} from "@/store/__tests__/fakeDisk";
import { useLive } from "@/store/live";
import { useNotices } from "@/store/notices";
import { useSaved } from "@/store/saved";
import { launch, press, sounding, touch, wait } from "./support";

const G4_ON_TENOR = { activeInstrumentId: tenor.id, lastNote: { midi: 67, string: 1, fret: 3 } };
const expectPlaying = (name) => expect(screen.getByRole("heading", { name })).toBeOnTheScreen();

async function create(name) {
  await press("Instrument");
  await press("New");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await press("Save");
}

/** With no warning, as when the system ends the app. */
async function relaunch() {
  screen.unmount();
  for (const store of [useSaved, useLive, useNotices]) store.setState(store.getInitialState());
  await launch();
}

beforeEach(() => put({ [INSTRUMENTS]: [tenor], [SESSION]: G4_ON_TENOR }));

describe("while reads hang", () => {
  beforeEach(async () => {
    AsyncStorage.getItem.mockImplementation(never);
    await launch();
    await wait(2000);
  });
  const recover = async () => {
    AsyncStorage.getItem.mockImplementation(read);
    await wait(2000);
  };

  test("the app opens with a message, and the player's instrument and note return", async () => {
    expect(screen.getByText(/not available yet/)).toBeOnTheScreen();
    expectPlaying("Standard guitar");
    await recover();
    expectPlaying("Tenor");
    expect(screen.getByTestId("readout")).toHaveTextContent(/G4/);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test("the neck plays, and a late answer neither cuts the note nor swaps the guitar", async () => {
    await touch("onTouchesDown", "cell-6-5");
    await recover();
    expect(sounding()).toEqual([45]);
    expectPlaying("Standard guitar");
    await touch("onTouchesUp", "cell-6-5");
    await press("Instrument");
    expect(screen.getByRole("radio", { name: "Tenor" })).toBeOnTheScreen();
  });

  test("a new instrument can be played, and is later stored beside the old", async () => {
    await create("Bass");
    expectPlaying("Bass");
    await wait(2000);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    await recover();
    await relaunch();
    expectPlaying("Bass");
    expect(storedNames()).toEqual(["Tenor", "Bass"]);
  });
});

test.each(["never answers", "lands late"])(
  "after a write that %s, later instruments and settings are there at the next launch",
  async (fault) => {
    await launch();
    const answer = holdNextWrite("late");
    await create("Bass");
    await press("Two hands", "radio");
    expect(stored(SESSION).hands).toBe("two");
    await wait(2000);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    await create("Alto");
    if (fault === "lands late") answer();
    await wait(50);

    await relaunch();
    expectPlaying("Alto");
    expect(screen.getByRole("radio", { name: "Two hands" })).toBeChecked();
    expect(storedNames()).toEqual(["Tenor", "Bass", "Alto"]);
  },
);

test("a refused save goes out by itself while the player plays on", async () => {
  await launch();
  AsyncStorage.setItem.mockImplementation(fail);
  await create("Bass");
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  AsyncStorage.setItem.mockImplementation(write);
  await touch("onTouchesDown", "strum-1");
  await wait(2000);
  await relaunch();
  expectPlaying("Bass");
});

test("Standard guitar stands in for a missing instrument, without that one's last note", async () => {
  put({ [INSTRUMENTS]: [] });
  await launch();
  expectPlaying("Standard guitar");
  expect(screen.getByTestId("readout")).toHaveTextContent("Touch a string to play");
});

test("a first launch on storage that refuses everything says only that it is not available", async () => {
  AsyncStorage.getItem.mockImplementation(fail);
  AsyncStorage.setItem.mockImplementation(fail);
  await launch();
  expect(screen.getByText(/^Storage is not available/)).toBeOnTheScreen();
  await touch("onTouchesDown", "strum-1");
  expect(sounding()).toEqual([64]);
  await wait(6000);
  expect(screen.queryByRole("alert")).toBeNull();
});
