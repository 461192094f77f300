// Takes the manual's pictures by playing the web build.
import path from "node:path";
import { openSettled, withWebBuild } from "../bench/app/open";
import { DEFAULT_EFFECTS } from "@/lib/instrument/effectSettings";
import type { GuitarPage, Stored } from "../tests/support/web-app/guitarPage";

interface Scene extends Stored {
  play(guitar: GuitarPage): Promise<void>;
}

const IMAGES = path.resolve(__dirname, "../docs/images");
const PIXELS_PER_POINT = 2;
/** For a sheet to slide in, or a bend to settle. */
const SETTLE_MS = 500;
const FULL_BEND_POINTS = 66;
const STRUMMING_FINGER = 9;

async function strumOver(guitar: GuitarPage, held: string[]): Promise<void> {
  await guitar.touch({ ...held });
  await guitar.touch({ [STRUMMING_FINGER]: "strum-6" });
  await guitar.touch({ [STRUMMING_FINGER]: "strum-1" });
}

const SCENES: Record<string, Scene> = {
  "first-note": { play: (guitar) => guitar.touch({ 0: "cell-2-1" }) },
  "first-chord": {
    session: { hands: "two" },
    play: (guitar) => strumOver(guitar, ["cell-5-0", "cell-3-2", "cell-2-3", "cell-1-2"]),
  },
  barre: {
    session: {
      hands: "two",
      overlayMode: "scale",
      overlayRoot: 11,
      overlayTypeId: "natural-minor",
    },
    play: (guitar) =>
      strumOver(guitar, ["barre-2", "cell-6-0", "cell-4-4", "cell-3-4", "cell-2-3"]),
  },
  bend: {
    async play(guitar) {
      const { x, y } = await guitar.centre("cell-3-7");
      await guitar.touch({ 0: { x, y } });
      await guitar.touch({ 0: { x, y: y - FULL_BEND_POINTS } });
    },
  },
  listen: {
    session: { overlayMode: "scale", overlayRoot: 9, overlayTypeId: "pentatonic" },
    async play(guitar) {
      await guitar.button("Listen").tap();
      await guitar.page.getByTestId("lit-5-7").waitFor();
    },
  },
  effects: {
    session: { effects: { ...DEFAULT_EFFECTS, echoOn: true } },
    play: (guitar) => guitar.button("Effects").tap(),
  },
  editor: {
    instruments: [{ name: "Capo on 2", capo: 2 }],
    async play(guitar) {
      await guitar.button("Instrument").tap();
      await guitar.button("Edit Capo on 2").tap();
    },
  },
};

void withWebBuild(async (newApp) => {
  for (const [name, { play, ...stored }] of Object.entries(SCENES)) {
    const { guitar } = await openSettled(() => newApp(PIXELS_PER_POINT), stored);
    await play(guitar);
    await guitar.page.waitForTimeout(SETTLE_MS);
    await guitar.page.screenshot({ path: path.join(IMAGES, `${name}.png`) });
  }
});
