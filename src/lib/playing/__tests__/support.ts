import { SilentEngine } from "@/audio/silentEngine";
import { guitar } from "@/lib/instrument/__tests__/support";
import { pitchName } from "@/lib/theory/spelling";
import { fingersOn } from "../../../../tests/support/fingers";

export { BARRE, SIZE, STRUM } from "../../../../tests/support/fingers";

/** Fingers on the silent engine. Needs fake timers. */
export async function player(instrument = guitar(), hands = "one") {
  const engine = new SilentEngine();
  await engine.start();
  const onStrum = jest.fn();
  const sounds = (calls) => calls.filter(({ name, wasRinging }) => name === "noteOn" || wasRinging);
  const nameOf = ({ name, midi, options: { bendCents } }) =>
    (name === "noteOn" ? "" : "~") +
    pitchName(midi) +
    (bendCents ? `+${Math.round(bendCents)}` : "");

  return {
    engine,
    onStrum,
    ...fingersOn(engine.player, instrument, hands, () => Date.now(), onStrum),
    wait: (ms) => jest.advanceTimersByTime(ms),
    notes: () => sounds(engine.calls),
    /** What has sounded since the last look: ~ marks a change with no pluck, + a bend in cents. */
    heard: () => sounds(engine.calls.splice(0)).map(nameOf).join(" "),
    ringing(afterMs = 400) {
      jest.advanceTimersByTime(afterMs);
      return engine.activeVoices.map(({ midi }) => pitchName(midi)).join(" ");
    },
  };
}

/** Finger 0 has just landed on D4, at string 3 and fret 7. `push` moves it, in points up and right. */
export async function onD4(hands = "one", landsUp = 0) {
  const p = await player(guitar(), hands);
  const place = (up, fret = 7, right = 0) => [3, fret, up / p.geometry.rowHeight, right];
  p.down(0, ...place(landsUp));
  p.heard();
  return { ...p, push: (...to) => p.move(0, ...place(...to)) };
}
