import { noop } from "es-toolkit";

/** Only browsers have other tabs; see the web twin. */
export const watchOtherTabs = (_key: string, _onWrite: () => void): (() => void) => noop;
