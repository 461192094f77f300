export const RECORDING_PAGE = require.resolve("../../support/browser-engine/record.ts");

export const fromBase64 = (text) =>
  new Float32Array(Uint8Array.from(Buffer.from(text, "base64")).buffer);
