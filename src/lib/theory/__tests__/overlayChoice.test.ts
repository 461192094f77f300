import { DEFAULT_SESSION, sessionSchema } from "@/lib/instrument/schemas";
import { chooseOverlay } from "../overlayChoice";

/** What is on show after each press, such as "scale" or "scale blues". */
function shownAfter(session, ...presses) {
  return presses.map((press) => {
    session = chooseOverlay(session, ...press.split(" "));
    return `${session.overlayMode} ${session.overlayTypeId}`;
  });
}

test("Scale and Chord each apply at once, with major at first", () => {
  expect(shownAfter(DEFAULT_SESSION, "scale", "chord", "off")).toEqual([
    "scale major",
    "chord major",
    "off null",
  ]);
});

test("each returns to its own last type, also through Off", () => {
  const presses = ["scale blues", "chord minor-7", "scale", "off", "off", "chord", "scale"];
  expect(shownAfter(DEFAULT_SESSION, ...presses).slice(2)).toEqual([
    "scale blues",
    "off null",
    "off null",
    "chord minor-7",
    "scale blues",
  ]);
});

test("an id that both lists have stays with its own mode", () => {
  expect(shownAfter(DEFAULT_SESSION, "scale diminished", "chord")[1]).toBe("chord major");
});

test.each([
  ["scale", "blues", "off"],
  ["scale", "blues", "chord"],
  ["chord", "minor-7", "off"],
  ["chord", "minor-7", "scale"],
])("a session stored with only %s %s keeps it through %s", (overlayMode, overlayTypeId, away) => {
  const stored = sessionSchema.parse({ overlayMode, overlayTypeId });
  expect(shownAfter(stored, away, overlayMode)[1]).toBe(`${overlayMode} ${overlayTypeId}`);
});

test("an unknown id gives way to the last known type, or to major", () => {
  const stored = {
    overlayMode: "scale",
    overlayTypeId: "bebop",
    lastScaleId: "dorian",
    lastChordId: "blues",
  };
  expect(shownAfter(stored, "scale", "chord")).toEqual(["scale dorian", "chord major"]);
});
