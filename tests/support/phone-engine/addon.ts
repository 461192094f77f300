import path from "node:path";

export interface PhoneEngineAddon {
  setProxyMaker(make: (target: object) => object): void;
  hostGet(host: object, key: string): unknown;
  hostSet(host: object, key: string, value: unknown): void;
  createAudioContext: unknown;
  createAudioBuffer: unknown;
  createAudioDecoder: unknown;
  createEmitter(): unknown;
  /** Makes the driver's next `count` starts fail. */
  failStarts(count: number): void;
  /** Stops the driver, as an alarm or a Bluetooth change does. */
  stopDriver(): void;
  /** Delivers promise results and `onEnded` events. */
  drain(): void;
  /** Renders `count` blocks from block `first` on; `blockMs` gets each block's wall time. */
  pull(
    left: ArrayBufferLike,
    right: ArrayBufferLike,
    blockMs: ArrayBufferLike,
    first: number,
    count: number,
  ): void;
}

export const addon: PhoneEngineAddon = require(
  path.join(__dirname, "../../../build/phone-engine/phone_engine.node"),
);
