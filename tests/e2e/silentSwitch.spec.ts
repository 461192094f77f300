import { expect, nthNote, test, unlockAudio } from "./support";

/** Runs in the page. Gives it Safari's audio session, and notes its type as each context is made. */
function installAudioSession() {
  Object.defineProperty(navigator, "audioSession", { value: { type: "auto" } });
  window.sessionTypes = [];
  window.AudioContext = class extends AudioContext {
    constructor(...args) {
      super(...args);
      window.sessionTypes.push(navigator.audioSession.type);
    }
  };
}

test("a browser with an audio session is asked to play through the silent switch", async ({
  guitar,
  page,
}) => {
  await page.addInitScript(installAudioSession);
  await guitar.open();
  await unlockAudio(guitar);
  await guitar.touch({ 0: "cell-1-5" });
  await nthNote(page, 1);
  expect(await page.evaluate(() => window.sessionTypes[0])).toBe("playback");
});
