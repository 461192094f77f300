import { createInstance } from "i18next";
import en from "./locales/en/common.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text itself, and instrument names must show as typed.
  interpolation: { escapeValue: false },
});

/** There is one language, so no component has to follow a change of it. */
export const t = i18n.t;
