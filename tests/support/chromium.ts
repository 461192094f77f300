import { existsSync } from "node:fs";
import path from "node:path";

const onPath = (program: string): string | undefined =>
  process.env.PATH?.split(path.delimiter)
    .map((folder: string) => path.join(folder, program))
    .find((file: string) => existsSync(file));

/** The system's Chromium, kept off the network. Without one, Playwright launches its own. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
};
