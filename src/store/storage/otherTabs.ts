import { noop } from "es-toolkit";

/** Only browsers have other tabs; see the web twin. */
export function watchOtherTabs(_key: string, _onWrite: (text?: string) => void): () => void {
  return noop;
}
