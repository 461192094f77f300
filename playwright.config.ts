import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./tests/support/chromium";
import { PHONE } from "./tests/support/web-app/guitarPage";

const PORT = Number(process.env.E2E_PORT ?? 8197);

export default defineConfig({
  testDir: "tests/e2e",
  forbidOnly: true,
  // The tests record sound in real time, which needs the processor to itself.
  workers: 1,
  timeout: 60_000,
  reporter: "list",
  use: { ...PHONE, baseURL: `http://127.0.0.1:${PORT}`, launchOptions: chromiumLaunchOptions },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${PORT} --dev --quiet`, port: PORT },
});
