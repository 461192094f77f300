import path from "node:path";
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import { sumBy } from "es-toolkit";
import { chromiumLaunchOptions } from "../chromium";

const ROOT = path.join(__dirname, "../../..");
/** Never reached: every request is answered from this process. */
const ORIGIN = "https://engine.test";
/** An isolated page gets a clock of 5 microseconds rather than 100. */
export const ISOLATION = {
  "Cross-Origin-Opener-Policy": "same-origin",
  "Cross-Origin-Embedder-Policy": "require-corp",
};

type Functions<Module> = Record<keyof Module, (...args: never[]) => unknown>;

export interface BrowserModule<Module extends Functions<Module>> {
  /** Calls one of the module's exports in the page. */
  call<Name extends keyof Module>(
    name: Name,
    ...args: Parameters<Module[Name]>
  ): Promise<Awaited<ReturnType<Module[Name]>>>;
  /** The CPU time so far of all the page's threads. */
  cpuMs(): Promise<number>;
  /** The CPU time so far of the page's main thread. */
  mainThreadMs(): Promise<number>;
}

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    globalName: "bundled",
    resolveExtensions: [".web.ts", ".web.js", ".ts", ".js"],
    alias: { "react-native": "react-native-web" },
    // The audio library's player controls come with it, and the fake timers ask for util in Node.
    loader: { ".js": "jsx", ".png": "empty" },
    external: ["util"],
    define: { global: "globalThis", __DEV__: "false" },
  });
  return outputFiles[0].text;
}

/** Bundles a module for the web, loads it in Chromium beside the samples, and lends it to `task`. */
export async function inChromium<Module extends Functions<Module>, Outcome>(
  entry: string,
  task: (module: BrowserModule<Module>) => Promise<Outcome>,
): Promise<Outcome> {
  const content = await bundle(entry);
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage();
    await page.route("**", (route) =>
      route.fulfill({ contentType: "text/html", headers: ISOLATION }),
    );
    await page.route("**/*.flac", (route) =>
      route.fulfill({
        path: path.join(ROOT, "assets/samples", path.basename(route.request().url())),
      }),
    );
    await page.goto(ORIGIN);
    await page.addScriptTag({ content });
    const session = await browser.newBrowserCDPSession();
    const pageSession = await page.context().newCDPSession(page);
    await pageSession.send("Performance.enable");
    return await task({
      async mainThreadMs() {
        const { metrics } = await pageSession.send("Performance.getMetrics");
        return metrics.find(({ name }) => name === "ThreadTime")!.value * 1000;
      },
      call: (name, ...args) => page.evaluate(`bundled.${String(name)}(...${JSON.stringify(args)})`),
      async cpuMs() {
        const { processInfo } = await session.send("SystemInfo.getProcessInfo");
        return sumBy(processInfo, ({ type, cpuTime }) =>
          type === "renderer" ? cpuTime * 1000 : 0,
        );
      },
    });
  } finally {
    await browser.close();
  }
}
