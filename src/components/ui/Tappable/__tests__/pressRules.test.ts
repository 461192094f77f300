import { PressRules } from "../pressRules";

const MIDDLE = { x: 100, y: 26 };
const LOWER_EDGE = { x: 100, y: 44 };

let rules;
let shield;

beforeEach(() => {
  shield = undefined;
  rules = new PressRules((centre) => (shield = centre));
});

/** Which of the two ways take one finger's touch for a tap. */
function touch({ place = MIDDLE, fingers = 1, heldMs = 80, drift = 0, meanwhile } = {}) {
  rules.fingerDown(place, fingers, 5000);
  const landing = rules.landingAt(place, 5000);
  meanwhile?.();
  const ways = {
    lone: rules.isLoneTap(5000 + heldMs),
    extra: rules.isExtraTap(landing, { ...place, x: place.x + drift }, 5000 + heldMs),
  };
  return Object.keys(ways).filter((way) => ways[way]);
}

const anotherLands = () => rules.fingerDown({ x: 300, y: 200 }, 2, 5010);
const interrupt = () => rules.interrupt();

describe("a tap", () => {
  test.each([
    ["a lone finger", ["lone"], {}],
    ["a lone finger, however slow", ["lone"], { heldMs: 5000 }],
    ["a second finger", ["extra"], { fingers: 2, heldMs: 1000, drift: 11 }],
    ["a finger that another joins", ["extra"], { meanwhile: anotherLands }],
    ["a palm that rests", [], { fingers: 2, heldMs: 1001 }],
    ["a palm that drifts", [], { fingers: 2, drift: 12 }],
    ["a lone finger that is interrupted", [], { meanwhile: interrupt }],
    ["a second finger that is interrupted", [], { fingers: 2, meanwhile: interrupt }],
  ])("by %s is found as %j", (_, ways, how) => expect(touch(how)).toEqual(ways));

  test("counts again after an interruption, or a chord", () => {
    touch({ fingers: 3, meanwhile: interrupt });
    expect([touch({ fingers: 2 }), touch()]).toEqual([["extra"], ["lone"]]);
  });
});

describe("where barres may stray", () => {
  test.each([
    ["a quick finger", ["lone"], { place: LOWER_EDGE, heldMs: 300 }],
    ["a quick second finger", ["extra"], { place: LOWER_EDGE, heldMs: 300, fingers: 2 }],
    ["a rest", [], { place: LOWER_EDGE, heldMs: 301 }],
    ["a rest in a chord", [], { place: LOWER_EDGE, heldMs: 301, fingers: 4 }],
    ["a rest further up", ["lone"], { heldMs: 900 }],
  ])("%s is found as %j", (_, ways, how) => {
    rules.expectBarresFrom(36);
    expect(touch(how)).toEqual(ways);
  });

  test("no longer, a rest taps again", () => {
    const end = rules.expectBarresFrom(36);
    end();
    expect(touch({ place: LOWER_EDGE, heldMs: 900 })).toEqual(["lone"]);
  });
});

test("fingers beneath a sheet count until they lift, where its events omit them", () => {
  expect(rules.countFingers(2, false)).toBe(2);
  expect(rules.countFingers(1, true)).toBe(3);
  expect(rules.countFingers(0, true)).toBe(2);
  expect(rules.countFingers(0, false)).toBe(0);
  expect(rules.countFingers(1, true)).toBe(1);
});

describe("a press", () => {
  test("shields 24 points around it, from repeatable controls too, but not from keys", () => {
    expect(rules.admit(MIDDLE, false)).toBe(true);
    expect(shield).toEqual(MIDDLE);
    expect(rules.admit({ x: 124, y: 2 }, false)).toBe(false);
    expect(rules.admit(MIDDLE, true)).toBe(false);
    expect(rules.admit({ x: 125, y: 26 }, true)).toBe(true);
    expect(rules.admit({ x: 100, y: 51 }, true)).toBe(true);
    expect(rules.admit(undefined, false)).toBe(true);
    expect(shield).toEqual(MIDDLE);
  });

  test("counts in the same place once the shield has expired", () => {
    rules.admit(MIDDLE, false);
    rules.expireShield();
    expect(shield).toBeUndefined();
    expect(rules.admit(MIDDLE, false)).toBe(true);
  });

  test("stays shielded until both its time is up and no finger is on the shield", () => {
    rules.admit(MIDDLE, false);
    for (const isTouched of [true, false, true]) rules.touchShield(isTouched);
    rules.expireShield();
    expect(shield).toEqual(MIDDLE);
    rules.touchShield(false);
    expect(shield).toBeUndefined();
  });

  test.each([
    ["on a repeatable control", MIDDLE, true],
    ["by a key", undefined, false],
  ])("%s raises no shield", (_, place, repeatable) => {
    expect([rules.admit(place, repeatable), rules.admit(place, repeatable)]).toEqual([true, true]);
    expect(shield).toBeUndefined();
  });

  test("spoils another finger's tap, unless it is repeatable", () => {
    const beside = (repeatable) =>
      touch({ fingers: 2, meanwhile: () => rules.admit({ x: 300, y: 26 }, repeatable) });
    expect([beside(true), beside(false)]).toEqual([["extra"], []]);
  });
});
