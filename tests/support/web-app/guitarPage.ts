import type { CDPSession, Locator, Page } from "@playwright/test";
import type { Instrument } from "@/lib/instrument/instrument";
import { centreOf, type Point, type Rect } from "@/lib/playing/neckGeometry";
import { STANDARD_GUITAR } from "@/lib/instrument/presets";
import { DEFAULT_SESSION, type Session } from "@/lib/instrument/schemas";

export const PHONE = { viewport: { width: 844, height: 390 }, hasTouch: true };

/** A fingertip. Chromium moves a touch of this size to a button nearby, and a mere point never. */
const FINGERTIP = { radiusX: 14, radiusY: 14 };

export const INSTRUMENTS_KEY = "configurable-guitar:v1:instruments";
export const SESSION_KEY = "configurable-guitar:v1:session";

export interface Stored {
  /** The first is made active. */
  instruments?: Partial<Instrument>[];
  session?: Partial<Session>;
  /** By storage key, as text. */
  raw?: Record<string, string>;
}

export const ownInstrument = (changes: Partial<Instrument>, index = 0): Instrument => ({
  ...STANDARD_GUITAR,
  id: `own-${index}`,
  name: `Own ${index}`,
  builtIn: false,
  stringCount: (changes.tuning ?? STANDARD_GUITAR.tuning).length,
  ...changes,
});

/** Plays the web build as a person would, with real multitouch events. */
export class GuitarPage {
  private readonly fingers = new Map<number, Point>();

  private constructor(
    readonly page: Page,
    readonly devtools: CDPSession,
  ) {}

  static async on(page: Page): Promise<GuitarPage> {
    return new GuitarPage(page, await page.context().newCDPSession(page));
  }

  /** Fills storage once, before the next launch; a reload finds what the app has written since. */
  async store({ instruments, session, raw }: Stored): Promise<void> {
    const own = instruments?.map(ownInstrument);
    const active = own?.[0] && { activeInstrumentId: own[0].id };
    const entries = {
      ...(own && { [INSTRUMENTS_KEY]: JSON.stringify(own) }),
      ...((own || session) && {
        [SESSION_KEY]: JSON.stringify({ ...DEFAULT_SESSION, ...active, ...session }),
      }),
      ...raw,
    };
    await this.page.addInitScript((texts) => {
      if (sessionStorage.filled) return;
      sessionStorage.filled = true;
      Object.assign(localStorage, texts);
    }, entries);
  }

  async open(stored: Stored = {}): Promise<void> {
    await this.store(stored);
    await this.page.goto("/");
    await this.page.getByTestId("strum-1").waitFor();
  }

  async reload(): Promise<void> {
    await this.page.reload();
    await this.page.getByTestId("strum-1").waitFor();
  }

  /** As on a phone with a notch at its side and a home bar. */
  async addNotch(): Promise<void> {
    await this.devtools.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { left: 59, right: 59, bottom: 21 },
    });
  }

  button(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  choice(name: string): Locator {
    return this.page.getByRole("radio", { name, exact: true });
  }

  async centre(testId: string): Promise<Point> {
    return centreOf((await this.page.getByTestId(testId).boundingBox())!);
  }

  /** The centre of a control, once it stands still and nothing covers it. */
  async placeOf(control: Locator): Promise<Point> {
    await control.hover({ trial: true });
    return centreOf((await control.boundingBox())!);
  }

  /** The bounds of anything, once it stands still. */
  async boxOf(part: Locator): Promise<Rect> {
    await part.scrollIntoViewIfNeeded();
    return (await part.boundingBox())!;
  }

  /** Lands or moves fingers, all in one event. Each is placed by a test id or a point. */
  async touch(places: Record<number, string | Point>): Promise<void> {
    const moving = Object.keys(places).every((id) => this.fingers.has(Number(id)));
    for (const [id, place] of Object.entries(places)) {
      this.fingers.set(Number(id), typeof place === "string" ? await this.centre(place) : place);
    }
    await this.send(moving ? "touchMove" : "touchStart", [...this.fingers.keys()]);
  }

  /** With no ids, every finger. */
  async lift(...ids: number[]): Promise<void> {
    await this.send("touchEnd", ids);
    for (const id of ids.length ? ids : [...this.fingers.keys()]) this.fingers.delete(id);
  }

  async cancelTouches(): Promise<void> {
    await this.send("touchCancel", []);
    this.fingers.clear();
  }

  async tap(place: string | Point, finger = 15): Promise<void> {
    await this.touch({ [finger]: place });
    await this.lift(finger);
  }

  /** A fast stroke. Its events bear their own times, so that it is as fast on a slow machine. */
  async flick(from: Point, to: Point): Promise<void> {
    const start = Date.now() / 1000;
    const types = ["touchStart", ...Array(6).fill("touchMove"), "touchEnd"];
    for (const [index, type] of types.entries()) {
      const share = Math.min(index / 6, 1);
      const place = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
      const timestamp = start + index * 0.008;
      await this.devtools.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: [{ ...place, ...FINGERTIP }],
        timestamp,
      });
    }
  }

  private async send(
    type: "touchStart" | "touchMove" | "touchEnd" | "touchCancel",
    ids: number[],
  ): Promise<void> {
    const touchPoints = ids.map((id) => ({ id, ...this.fingers.get(id)!, ...FINGERTIP }));
    await this.devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
