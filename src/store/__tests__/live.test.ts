import { voiceOn } from "../live";

/** The voices of string 0, the oldest first, beside one that rings on string 1. */
function movingVoice(...states) {
  const voices = states.map((state, id) => ({ id, state, stringIndex: 0 }));
  return voiceOn({ voices: [...voices, { id: 9, state: "sustain", stringIndex: 1 }] }, 0)?.id;
}

test("a string moves with its newest ringing voice, even while a newer one fades", () => {
  expect(movingVoice("sustain", "attack", "release")).toBe(1);
});

test("with none ringing it moves with its newest fading voice, and with none at all it rests", () => {
  expect([movingVoice("release", "release"), movingVoice()]).toEqual([1, undefined]);
});
