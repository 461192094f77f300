import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { expect, expectPitches, nthNote, test, unlockAudio } from "./support";

const FOLDER = "/music/guitar";

// A server of its own, with nothing outside the folder. A request that fails logs an error.
test.use({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  baseURL: async ({}, run) => {
    const serve = sirv("dist", { dev: true });
    const server = createServer((request, response) => {
      if (!request.url.startsWith(`${FOLDER}/`)) return response.writeHead(404).end();
      request.url = request.url.slice(FOLDER.length);
      serve(request, response);
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    await run(`http://127.0.0.1:${server.address().port}`);
    server.close();
  },
});

test("the exported site plays from a folder, in its own fonts", async ({ guitar, page }) => {
  await page.goto(`${FOLDER}/`);
  await expect(page.getByRole("heading")).toHaveText("Standard guitar");
  const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(["loaded", "loaded"]);
  const icon = await page.locator("link[rel~=icon]").evaluate(({ href }) => href);
  await expect(await page.request.get(icon)).toBeOK();

  await guitar.button("Instrument").click();
  await guitar.choice("Ukulele").click();
  await expect(page).toHaveURL(`${FOLDER}/`);
  await unlockAudio(guitar);
  await guitar.tap("strum-1");
  await expectPitches(page, await nthNote(page, 1), [69]);
});
